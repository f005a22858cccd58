import { PAR_TONE } from '../tones.js'
import { REFRACTORY_MS, getThresholdDb } from './thresholds.js'
import { convertAmplitudeToDb, convertMsToSamples } from './units.js'

export const MAX_DETECTION_LATENCY_MS = 60

const BEFORE_FRAME_COUNT = 40
const AFTER_FRAME_COUNT = 10
const MIN_ENERGY_RATIO = 5

/** Finds shots. `processSamples` returns `[{ onsetIndex, peakDb, isShot }]`; nothing counts before `setStart`. */
export function createShotDetector ({ sampleRate, mode, sensitivity }) {
  const frameLength = convertMsToSamples(1, sampleRate)
  const frames = []
  let [previous, energy, peak, sampleCount] = [0, 0, 0, 0]
  let nextShotIndex = Infinity
  let nextCandidateIndex = 0
  let secondPrevious = 0
  const notchCoefficient = 2 * Math.cos(2 * Math.PI * PAR_TONE.frequencyHz / sampleRate)
  let notchedEnergy = 0

  function detectImpulse () {
    const before = frames.slice(0, -AFTER_FRAME_COUNT)
    const after = frames.slice(-AFTER_FRAME_COUNT)
    const onsetIndex = sampleCount - AFTER_FRAME_COUNT * frameLength
    const getMeanEnergy = items => items.reduce((sum, frame) => sum + frame.energy, 0) / items.length
    const isRising = Math.min(after[0].energy, getMeanEnergy(after)) > MIN_ENERGY_RATIO * getMeanEnergy(before)
    const peakDb = convertAmplitudeToDb(Math.max(...after.map(frame => frame.peak)))
    if (after.reduce((sum, frame) => sum + frame.notchedEnergy, 0) < 0.05 * after.length * getMeanEnergy(after)) return []
    if (onsetIndex < nextShotIndex || !isRising || peakDb <= getThresholdDb(sensitivity) - 6) return []
    if (peakDb <= getThresholdDb(sensitivity)) {
      if (onsetIndex < nextCandidateIndex) return []
      nextCandidateIndex = onsetIndex + convertMsToSamples(REFRACTORY_MS[mode], sampleRate)
      return [{ onsetIndex, peakDb, isShot: false }]
    }
    nextShotIndex = onsetIndex + convertMsToSamples(REFRACTORY_MS[mode], sampleRate)
    return [{ onsetIndex, peakDb, isShot: true }]
  }

  function processSamples (samples) {
    const impulses = []
    for (const sample of samples) {
      energy += (sample - previous) ** 2
      peak = Math.max(peak, Math.abs(sample))
      notchedEnergy += (sample - notchCoefficient * previous + secondPrevious) ** 2
      secondPrevious = previous
      previous = sample
      if (++sampleCount % frameLength > 0) continue
      if (frames.push({ energy, peak, notchedEnergy }) > BEFORE_FRAME_COUNT + AFTER_FRAME_COUNT) frames.shift()
      energy = peak = notchedEnergy = 0
      impulses.push(...detectImpulse())
    }
    return impulses
  }

  function setStart ({ countFromIndex }) {
    nextShotIndex = countFromIndex
  }

  return { processSamples, setStart }
}
