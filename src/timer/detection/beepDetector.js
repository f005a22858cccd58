import { START_TONE } from '../tones.js'
import { convertMsToSamples } from './units.js'

const FRAME_MS = 2
const MIN_TONE_FRAME_COUNT = 30
const MIN_PURITY = 0.5

/** Finds the start beep. `processSamples` returns its onset index once it is confirmed, and null until then. */
export function createBeepDetector ({ sampleRate }) {
  const frameLength = convertMsToSamples(FRAME_MS, sampleRate)
  const coefficient = 2 * Math.cos(2 * Math.PI * START_TONE.frequencyHz / sampleRate)
  let [state1, state2, energy, sampleCount, toneFrameCount] = [0, 0, 0, 0, 0]
  let onsetIndex = null

  function processSamples (samples) {
    for (let index = 0; index < samples.length && onsetIndex === null; index++) {
      const state = samples[index] + coefficient * state1 - state2
      state2 = state1
      state1 = state
      energy += samples[index] ** 2
      if (++sampleCount % frameLength > 0) continue
      const toneEnergy = 2 * (state1 ** 2 + state2 ** 2 - coefficient * state1 * state2) / frameLength
      toneFrameCount = toneEnergy > MIN_PURITY * energy ? toneFrameCount + 1 : 0
      if (toneFrameCount === MIN_TONE_FRAME_COUNT) onsetIndex = sampleCount - toneFrameCount * frameLength
      state1 = state2 = energy = 0
    }
    return onsetIndex
  }

  return { processSamples }
}
