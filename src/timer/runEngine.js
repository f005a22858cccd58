import { clampNumber } from '../tools/numbers.js'
import { createBeepLocator } from './beepLocator.js'
import { MAX_DETECTION_LATENCY_MS, createShotDetector } from './detection/index.js'
import { convertMsToSamples } from './detection/units.js'
import { createEnvelopeRecorder } from './envelopeRecorder.js'
import { getDeadlineMs, getShotLimit } from './stopRules.js'
import { START_TONE } from './tones.js'

/** Assumed delay from the play request to the beep in the stream, until one has been measured. */
export const DEFAULT_LATENCY_MS = 100

const BEEP_TIMEOUT_MS = 900
const BEEP_MASK_MS = START_TONE.durationMs + 100
// The request's index comes from the stream clock, which is late for a moment after a lost buffer.
const REQUEST_TOLERANCE_MS = 150

/**
 * Times one run. Every index counts samples from the first one passed to `processSamples`.
 *
 * `options` holds `sampleRate`, `mode`, `sensitivity` and `shotMode`, and optionally `parMs`, `isParOnly`,
 * `expectedShotCount`, `isAutoStopEnabled`, `minFirstShotMs`, `isRepetition` and `latencyMs`.
 */
export function createRunEngine (options) {
  const {
    sampleRate,
    mode,
    sensitivity,
    parMs = null,
    minFirstShotMs,
    isParOnly,
    latencyMs = DEFAULT_LATENCY_MS
  } = options
  const beepLocator = createBeepLocator({ sampleRate })
  const shotDetector = createShotDetector({ sampleRate, mode, sensitivity, onFramePeak: recordPeak })
  const envelopeRecorder = createEnvelopeRecorder({ sampleRate })
  const shotLimit = getShotLimit(options)
  const pendingBuffers = []
  let shots = []
  let receivedCount = 0
  let analyzedCount = 0
  let requestIndex = Infinity
  let stopIndex = Infinity
  let zeroIndex = null
  let isStartEstimated = false

  const getSampleCount = durationMs => convertMsToSamples(durationMs, sampleRate)
  const getTimeMs = index => Math.round((index - zeroIndex) * 1000 / sampleRate)
  const getEndMs = () => Math.min(getDeadlineMs(options, shots), getTimeMs(stopIndex))

  function addImpulse ({ onsetIndex, peakDb, isShot }) {
    const impulse = { timeMs: getTimeMs(onsetIndex), peakDb: Math.round(peakDb * 10) / 10 }
    if (impulse.timeMs < 0 || impulse.timeMs > getEndMs() || shots.length >= shotLimit) return
    if (isShot) shots = [...shots, impulse]
    else envelopeRecorder.addCandidate(impulse)
  }

  function recordPeak (index, peak) {
    if (zeroIndex !== null) envelopeRecorder.addPeak(index - zeroIndex, peak)
  }

  function analyzeSamples (samples) {
    if (!isParOnly) shotDetector.processSamples(samples).forEach(addImpulse)
    analyzedCount += samples.length
  }

  function setTimeZero (index, { beepIndex = null, maskMs = BEEP_MASK_MS } = {}) {
    zeroIndex = index
    shotDetector.setStart({
      beepIndex,
      countFromIndex: index + getSampleCount(Math.max(maskMs, minFirstShotMs ?? 0)),
      parMs
    })
    pendingBuffers.splice(0).forEach(analyzeSamples)
  }

  function estimateTimeZero () {
    isStartEstimated = true
    setTimeZero(requestIndex + getSampleCount(latencyMs))
  }

  // The shot detector must know time zero before it sees the beep, so audio that may hold the beep is queued.
  function searchForBeep (samples) {
    const minOnsetIndex = requestIndex - getSampleCount(REQUEST_TOLERANCE_MS)
    const earlyCount = clampNumber(minOnsetIndex - (receivedCount - samples.length), 0, samples.length)
    if (earlyCount > 0) analyzeSamples(samples.subarray(0, earlyCount))
    if (earlyCount < samples.length) pendingBuffers.push(samples.slice(earlyCount))

    const maxOnsetIndex = Math.min(requestIndex + getSampleCount(BEEP_TIMEOUT_MS), stopIndex)
    const beepIndex = beepLocator.findBeep(samples, minOnsetIndex)
    if (beepIndex !== null && beepIndex <= maxOnsetIndex) setTimeZero(beepIndex, { beepIndex })
    else if (beepIndex !== null || receivedCount >= maxOnsetIndex + getSampleCount(START_TONE.durationMs))
      estimateTimeZero()
  }

  function processSamples (samples) {
    if (hasEnded()) return
    receivedCount += samples.length
    if (zeroIndex === null) searchForBeep(samples)
    else analyzeSamples(samples)
  }

  /** Records that playback of the beep was requested at `index`. */
  function setBeepRequest (index) {
    requestIndex = index
  }

  /** Makes the first sample time zero, for a recording that has no beep. */
  function startWithoutBeep () {
    requestIndex = 0
    setTimeZero(0, { maskMs: 0 })
  }

  /** Cuts the run at `index`. It ends once the stream has been analyzed that far. */
  function setStop (index) {
    stopIndex = Math.min(stopIndex, index)
    if (zeroIndex !== null) shots = shots.filter(shot => shot.timeMs <= getTimeMs(stopIndex))
  }

  /** Ends the run on the samples received so far. The padding makes the detector report its last impulse. */
  function endStream () {
    if (hasEnded()) return
    setStop(receivedCount)
    if (hasEnded()) return
    if (zeroIndex === null) estimateTimeZero()
    analyzeSamples(new Float32Array(getSampleCount(2 * MAX_DETECTION_LATENCY_MS)))
  }

  function hasEnded () {
    if (zeroIndex === null) return stopIndex < requestIndex
    return getTimeMs(analyzedCount) > getEndMs() + MAX_DETECTION_LATENCY_MS
  }

  // With no beep in the stream, only a shot or the beep timeout shows that the run had begun.
  function hasStarted () {
    if (zeroIndex === null) return false
    return isStartEstimated
      ? shots.length > 0 || stopIndex > requestIndex + getSampleCount(BEEP_TIMEOUT_MS)
      : stopIndex >= zeroIndex
  }

  /** `shots` keeps its identity until it changes. `isFinishing` means that the run only waits for its last samples. */
  function getProgress () {
    return { zeroIndex, isStartEstimated, shots, isFinishing: stopIndex < Infinity || shots.length >= shotLimit }
  }

  /** Returns the ended run, or null if it was stopped before the beep. `latencyMs` is null unless it was measured. */
  function getResult () {
    if (!hasStarted()) return null
    const endMs = getEndMs()
    return {
      zeroIndex,
      isStartEstimated,
      latencyMs: isStartEstimated ? null : Math.max(0, -getTimeMs(requestIndex)),
      endMs,
      shots,
      envelope: envelopeRecorder.getEnvelope({ endMs, lastShotMs: shots.at(-1)?.timeMs })
    }
  }

  return { processSamples, setBeepRequest, startWithoutBeep, setStop, endStream, hasEnded, getProgress, getResult }
}
