// A microphone may clip below digital full scale, so the largest magnitude so far, if it is this high, is taken as its
// limit.
const MIN_CLIP_AMPLITUDE = 0.5
const CLIP_SHARE = 0.98
// A step into or out of clipping shows the slope for only a part of its sample interval.
const CLIP_EDGE_WEIGHT = 1 / 3
// Bounds the overload correction at 17 dB.
const MIN_UNCLIPPED_SHARE = 0.02

/**
 * Returns a function that measures consecutive frames of one stream as `{ samples, peak, slopeEnergy, unclippedCount
 * }`.
 *
 * The slope is the first difference. It suppresses wind and favors the high frequencies, which reverberation loses
 * first. An overloaded signal still has its true slope between the clipped samples, so `slopeEnergy / unclippedCount`
 * keeps growing with the sound after the amplitude has stopped at full scale.
 */
export function createFrameMeter () {
  let lastSample = 0
  let clipAmplitude = MIN_CLIP_AMPLITUDE

  function countUnclippedSteps (samples) {
    let previous = lastSample
    let count = 0
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index]
      const isClipped = sample > clipAmplitude || sample < -clipAmplitude
      const wasClipped = previous > clipAmplitude || previous < -clipAmplitude
      if (!isClipped && !wasClipped) count++
      else if (isClipped !== wasClipped || sample * previous < 0) count += CLIP_EDGE_WEIGHT
      previous = sample
    }
    return count + MIN_UNCLIPPED_SHARE * (samples.length - count)
  }

  // This loop is most of the engine's CPU time, and Hermes interprets it, so it uses only local variables and no calls.
  return function measureFrame (samples) {
    const { length } = samples
    let previous = lastSample
    let max = 0
    let min = 0
    let slopeEnergy = 0
    for (let index = 0; index < length; index++) {
      const sample = samples[index]
      const slope = sample - previous
      slopeEnergy += slope * slope
      if (sample > max) max = sample
      else if (sample < min) min = sample
      previous = sample
    }
    const peak = max > -min ? max : -min
    if (CLIP_SHARE * peak > clipAmplitude) clipAmplitude = CLIP_SHARE * peak
    const unclippedCount = peak > clipAmplitude ? countUnclippedSteps(samples) : length
    lastSample = previous
    return { samples, peak, slopeEnergy, unclippedCount }
  }
}
