// A microphone may clip below digital full scale, so the running peak is used as clipAmplitude once it exceeds this.
const MIN_CLIP_AMPLITUDE = 0.5
const CLIP_FRACTION = 0.98
// A step into or out of clipping contains the slope for only this fraction of its sample interval.
const CLIP_EDGE_WEIGHT = 1 / 3
// Bounds the overload correction at 17 dB.
const MIN_UNCLIPPED_RATIO = 0.02

/**
 * Returns a function that measures consecutive frames of one stream as
 * `{ samples, peak, slopeEnergy, unclippedCount }`. The slope is the first difference, which attenuates wind and
 * emphasizes the high frequencies that decay first in reverberation. The slope between unclipped samples is exact, so
 * `slopeEnergy / unclippedCount` still increases with the sound level when `peak` saturates.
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
    return count + MIN_UNCLIPPED_RATIO * (samples.length - count)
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
    if (CLIP_FRACTION * peak > clipAmplitude) clipAmplitude = CLIP_FRACTION * peak
    const unclippedCount = peak > clipAmplitude ? countUnclippedSteps(samples) : length
    lastSample = previous
    return { samples, peak, slopeEnergy, unclippedCount }
  }
}
