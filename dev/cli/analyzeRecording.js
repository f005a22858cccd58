import { convertMsToSamples } from '../../src/timer/detection/units.js'
import { createRunEngine } from '../../src/timer/index.js'
import { applyShots } from '../../src/domain/shots.js'

const BUFFER_MS = 100

/**
 * Feeds a recording to the Timer's engine as a Multi Shot run and returns `{ beepMs, shots }`, plus
 * `isStartEstimated` if the beep was not found. With `beepRequestMs` null, time zero is the first sample.
 */
export function analyzeRecording ({ samples, sampleRate }, { mode, sensitivity, beepRequestMs = null, parMs = null }) {
  const engine = createRunEngine({ sampleRate, mode, sensitivity, parMs, shotMode: 'multi' })
  if (beepRequestMs === null) engine.startWithoutBeep()
  else engine.setBeepRequest(convertMsToSamples(beepRequestMs, sampleRate))

  const bufferLength = convertMsToSamples(BUFFER_MS, sampleRate)
  for (let offset = 0; offset < samples.length; offset += bufferLength) {
    engine.processSamples(samples.subarray(offset, offset + bufferLength))
  }
  engine.endStream()

  const result = engine.getResult()
  if (!result) throw new Error(`the recording ends before the beep requested at beepRequestMs=${beepRequestMs}`)
  const { zeroIndex, isStartEstimated, shots } = result
  return {
    beepMs: Number((zeroIndex * 1000 / sampleRate).toFixed(1)),
    ...(isStartEstimated && { isStartEstimated }),
    shots: applyShots({}, shots).shots.map(({ timeMs, splitMs, peakDb }) => ({ timeMs, splitMs, peakDb }))
  }
}
