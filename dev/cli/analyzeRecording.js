import { applyShots } from '../../src/domain/shots.js'
import { convertMsToSamples } from '../../src/timer/detection/units.js'
import { buildCalibration, createRunEngine } from '../../src/timer/index.js'

const BUFFER_MS = 100

/** Returns the engine's result for a recording. With `beepRequestMs` null, time zero is the first sample. */
function timeRecording ({ samples, sampleRate }, { beepRequestMs = null, ...options }) {
  const engine = createRunEngine({ sampleRate, shotMode: 'multi', ...options })
  if (beepRequestMs === null) engine.startWithoutBeep()
  else engine.setBeepRequest(convertMsToSamples(beepRequestMs, sampleRate))

  const bufferLength = convertMsToSamples(BUFFER_MS, sampleRate)
  for (let offset = 0; offset < samples.length; offset += bufferLength) {
    engine.processSamples(samples.subarray(offset, offset + bufferLength))
  }
  engine.endStream()

  const result = engine.getResult()
  if (!result) throw new Error(`the recording ends before the beep requested at beepRequestMs=${beepRequestMs}`)
  return result
}

/** Returns the result of `buildCalibration` for recordings of calibration runs. */
export function calibrateFromRecordings (recordings, { mode, beepRequestMs }) {
  const runs = recordings.map(recording => timeRecording(recording, { mode, beepRequestMs, isCalibration: true }))
  return buildCalibration({ mode, runs })
}

/**
 * Times a recording as a Multi Shot run. Returns `{ beepMs, shots, ignoredSounds }`, plus those of `isStartEstimated`,
 * `needsShotConfirmation` and `isCalibrationMismatch` that are true.
 */
export function analyzeRecording (recording, options) {
  const { zeroIndex, shots, ignoredSounds, ...result } = timeRecording(recording, options)
  return {
    beepMs: Number((zeroIndex * 1000 / recording.sampleRate).toFixed(1)),
    ...Object.fromEntries(Object.entries(result).filter(([, value]) => value === true)),
    shots: applyShots({}, shots).shots.map(({ timeMs, splitMs, peakDb }) => ({ timeMs, splitMs, peakDb })),
    ignoredSounds: ignoredSounds.map(({ timeMs, peakDb }) => ({ timeMs, peakDb }))
  }
}
