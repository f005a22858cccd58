import { START_TONE } from '../../src/timer/tones.js'
import { getSampleCount } from '../signals/index.js'

const FREQUENCY_WINDOW_MS = 100
const FREQUENCY_TOLERANCE_HZ = 100

/** Returns the index at which `samples` begins with the start tone, or -1 for any other sound. */
export function findStartToneOnset (samples, sampleRate) {
  const onsetIndex = samples.findIndex(sample => Math.abs(sample) > 0.001)
  const toneSamples = samples.subarray(onsetIndex, onsetIndex + getSampleCount(FREQUENCY_WINDOW_MS, sampleRate))
  const cycleCount = toneSamples.filter((sample, index) => sample >= 0 && toneSamples[index - 1] < 0).length
  return Math.abs((cycleCount * 1000) / FREQUENCY_WINDOW_MS - START_TONE.frequencyHz) < FREQUENCY_TOLERANCE_HZ
    ? onsetIndex
    : -1
}
