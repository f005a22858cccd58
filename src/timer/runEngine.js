import { MAX_DETECTION_LATENCY_MS, createShotDetector } from './detection/index.js'
import { convertMsToSamples } from './detection/units.js'
import { createEnvelopeRecorder } from './envelopeRecorder.js'
import { getDeadlineMs, getShotLimit } from './stopRules.js'
import { createTimeZeroFinder } from './timeZero.js'

/**
 * Times one run. Every index counts samples from the first one passed to `processSamples`.
 *
 * `options` holds `sampleRate`, `mode`, `sensitivity` and `shotMode`, and optionally `parMs`, `isParOnly`,
 * `expectedShotCount`, `isAutoStopEnabled`, `minFirstShotMs`, `isRepetition` and `latencyMs`.
 */
export function createRunEngine (options) {
  const { sampleRate, mode, sensitivity, parMs = null, minFirstShotMs, isParOnly, latencyMs } = options
  const timeZero = createTimeZeroFinder({ sampleRate, latencyMs, onStart: handleStart, onSamples: analyzeSamples })
  const shotDetector = createShotDetector({ sampleRate, mode, sensitivity, onFramePeak: recordPeak })
  const envelopeRecorder = createEnvelopeRecorder({ sampleRate })
  const shotLimit = getShotLimit(options)
  let shots = []
  let receivedCount = 0
  let analyzedCount = 0
  let stopIndex = Infinity
  let zeroIndex = null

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

  function handleStart (start) {
    zeroIndex = start.zeroIndex
    shotDetector.setStart({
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
    if (zeroIndex !== null) shots = shots.filter(shot => shot.timeMs <= getTimeMs(stopIndex))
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

  /** `shots` keeps its identity until it changes. `isFinishing` means that the run only waits for its last samples. */
  function getProgress () {
    const isFinishing = stopIndex < Infinity || shots.length >= shotLimit
    return { zeroIndex, isStartEstimated: timeZero.isEstimated(), shots, isFinishing }
  }

  /** Returns the ended run, or null if it was stopped before the beep. `latencyMs` is null unless it was measured. */
  function getResult () {
    if (!timeZero.hasStarted(shots.length > 0)) return null
    const endMs = getEndMs()
    return {
      zeroIndex,
      isStartEstimated: timeZero.isEstimated(),
      latencyMs: timeZero.getLatencyMs(),
      endMs,
      shots,
      envelope: envelopeRecorder.getEnvelope({ endMs, lastShotMs: shots.at(-1)?.timeMs })
    }
  }

  const { setBeepRequest, startWithoutBeep } = timeZero
  return { processSamples, setBeepRequest, startWithoutBeep, setStop, endStream, hasEnded, getProgress, getResult }
}
