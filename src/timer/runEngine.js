import { LIMITS } from '@beepmark/protocol'

import { CALIBRATION_RUN_MS } from './detection/calibration.js'
import { MAX_DETECTION_LATENCY_MS, createImpulseDetector } from './detection/impulseDetector.js'
import { NEAR_MISS_DB, getThresholdDb } from './detection/thresholds.js'
import { convertMsToSamples, roundToTenth } from './detection/units.js'
import { createEnvelopeRecorder } from './envelopeRecorder.js'
import { createRunSounds } from './runSounds.js'
import { getDeadlineMs, getShotLimit } from './stopRules.js'
import { createTimeZeroFinder } from './timeZero.js'

function getCalibrationOptions ({ sampleRate, mode, latencyMs }) {
  return { sampleRate, mode, latencyMs, sensitivity: LIMITS.maxSensitivity, shotMode: 'multi', isCalibration: true }
}

/**
 * Times one run. Every index counts samples from the first one passed to `processSamples`.
 *
 * `options` holds `sampleRate`, `mode`, `sensitivity` and `shotMode`, and optionally `parMs`, `isParOnly`,
 * `expectedShotCount`, `isAutoStopEnabled`, `minFirstShotMs`, `isRepetition`, `latencyMs`, `profile` (from
 * `buildCalibration`) and `referenceShots` (the counted sounds of the session's earlier runs). With `isCalibration`,
 * the run only collects sounds for `buildCalibration`, and needs only `sampleRate` and `mode`.
 */
export function createRunEngine (runOptions) {
  const options = runOptions.isCalibration ? getCalibrationOptions(runOptions) : runOptions
  const { sampleRate, mode, sensitivity, parMs = null, minFirstShotMs, isParOnly, isCalibration, latencyMs } = options
  const thresholdDb = getThresholdDb(sensitivity)
  const minPeakDb = thresholdDb - NEAR_MISS_DB
  const timeZero = createTimeZeroFinder({ sampleRate, latencyMs, onStart: handleStart, onSamples: analyzeSamples })
  const impulseDetector = createImpulseDetector({ sampleRate, mode, minPeakDb, onFramePeak: recordPeak })
  const envelopeRecorder = createEnvelopeRecorder({ sampleRate })
  const shotLimit = getShotLimit(options)
  const runSounds = createRunSounds(options, shotLimit)
  let receivedCount = 0
  let analyzedCount = 0
  let stopIndex = Infinity
  let zeroIndex = null

  const getSampleCount = durationMs => convertMsToSamples(durationMs, sampleRate)
  const getTimeMs = index => Math.round((index - zeroIndex) * 1000 / sampleRate)
  const getEndMs = () => Math.min(getAutomaticEndMs(), getTimeMs(stopIndex))

  function getAutomaticEndMs () {
    return isCalibration ? CALIBRATION_RUN_MS : getDeadlineMs(options, runSounds.getResult().shots)
  }

  function addImpulse ({ onsetIndex, peakDb, features }) {
    const impulse = { timeMs: getTimeMs(onsetIndex), peakDb: roundToTenth(peakDb) }
    if (impulse.timeMs < 0 || impulse.timeMs > getEndMs()) return
    // With isCalibration, near misses are included, so that buildCalibration can return reason 'tooQuiet'.
    if (peakDb > thresholdDb || isCalibration) runSounds.addSound({ ...impulse, features })
    else envelopeRecorder.addCandidate(impulse)
  }

  function recordPeak (index, peak) {
    if (zeroIndex !== null) envelopeRecorder.addPeak(index - zeroIndex, peak)
  }

  function analyzeSamples (samples) {
    if (!isParOnly) impulseDetector.processSamples(samples).forEach(addImpulse)
    analyzedCount += samples.length
  }

  function handleStart (start) {
    zeroIndex = start.zeroIndex
    impulseDetector.setStart({
      beepIndex: start.beepIndex,
      countFromIndex: zeroIndex + getSampleCount(Math.max(start.maskMs, minFirstShotMs ?? 0)),
      parMs
    })
  }

  function processSamples (samples) {
    if (hasEnded()) return
    receivedCount += samples.length
    timeZero.processSamples(samples)
  }

  /** Cuts the run at `index`. It ends once the stream has been analyzed that far. */
  function setStop (index) {
    stopIndex = Math.min(stopIndex, index)
    timeZero.setStop(stopIndex)
    if (zeroIndex !== null) runSounds.removeSoundsAfter(getTimeMs(stopIndex))
  }

  /** Ends the run on the samples received so far. The padding makes the detector report its last impulse. */
  function endStream () {
    if (hasEnded()) return
    setStop(receivedCount)
    if (hasEnded()) return
    timeZero.endStream()
    analyzeSamples(new Float32Array(getSampleCount(2 * MAX_DETECTION_LATENCY_MS)))
  }

  function hasEnded () {
    if (zeroIndex === null) return timeZero.isStoppedBeforeRequest()
    return getTimeMs(analyzedCount) > getEndMs() + MAX_DETECTION_LATENCY_MS
  }

  /**
   * A sound can move between `shots` and `ignoredSounds` until the run ends; each keeps its identity until it changes.
   * `isFinishing` means that the run has been stopped or has its final shot.
   */
  function getProgress () {
    const { shots } = runSounds.getResult()
    const isFinishing = stopIndex < Infinity || shots.length >= shotLimit
    return { zeroIndex, isStartEstimated: timeZero.isEstimated(), ...runSounds.getResult(), isFinishing }
  }

  /** Returns the ended run, or null if it was stopped before the beep. `latencyMs` is null unless it was measured. */
  function getResult () {
    const { shots } = runSounds.getResult()
    if (!timeZero.hasStarted(shots.length > 0)) return null
    const endMs = getEndMs()
    return {
      zeroIndex,
      isStartEstimated: timeZero.isEstimated(),
      latencyMs: timeZero.getLatencyMs(),
      endMs,
      ...runSounds.getResult(),
      envelope: envelopeRecorder.getEnvelope({ endMs, lastShotMs: shots.at(-1)?.timeMs })
    }
  }

  const { setBeepRequest, startWithoutBeep } = timeZero
  return { processSamples, setBeepRequest, startWithoutBeep, setStop, endStream, hasEnded, getProgress, getResult }
}
