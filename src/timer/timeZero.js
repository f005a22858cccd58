import { clampNumber } from '../tools/numbers.js'
import { createBeepLocator } from './beepLocator.js'
import { convertMsToSamples } from './detection/units.js'
import { START_TONE } from './tones.js'

/** Assumed delay from the beep request to the beep in the stream, until one has been measured. */
export const DEFAULT_LATENCY_MS = 100

const BEEP_TIMEOUT_MS = 900
const BEEP_MASK_MS = START_TONE.durationMs + 100
// requestIndex comes from the stream clock, which overestimates it for one window after a lost buffer.
const REQUEST_TOLERANCE_MS = 150

/**
 * Finds time zero of one run. Every sample of `processSamples` reaches `onSamples` in order, but samples that may
 * contain the beep are queued until `onStart({ zeroIndex, beepIndex, maskMs })`, which is called once. `beepIndex` is
 * null if the stream has no beep. No shot counts within `maskMs` of `zeroIndex`.
 */
export function createTimeZeroFinder ({ sampleRate, latencyMs = DEFAULT_LATENCY_MS, onStart, onSamples }) {
  const beepLocator = createBeepLocator({ sampleRate })
  const pendingBuffers = []
  let receivedCount = 0
  let requestIndex = Infinity
  let stopIndex = Infinity
  let zeroIndex = null
  let isStartEstimated = false

  const getSampleCount = durationMs => convertMsToSamples(durationMs, sampleRate)

  function setTimeZero (index, { beepIndex = null, maskMs = BEEP_MASK_MS } = {}) {
    zeroIndex = index
    onStart({ zeroIndex, beepIndex, maskMs })
    pendingBuffers.splice(0).forEach(samples => onSamples(samples))
  }

  function estimateTimeZero () {
    isStartEstimated = true
    setTimeZero(requestIndex + getSampleCount(latencyMs))
  }

  function processSamples (samples) {
    if (zeroIndex !== null) return onSamples(samples)
    const minOnsetIndex = requestIndex - getSampleCount(REQUEST_TOLERANCE_MS)
    const earlyCount = clampNumber(minOnsetIndex - receivedCount, 0, samples.length)
    receivedCount += samples.length
    if (earlyCount > 0) onSamples(samples.subarray(0, earlyCount))
    if (earlyCount < samples.length) pendingBuffers.push(samples.slice(earlyCount))

    const maxOnsetIndex = Math.min(requestIndex + getSampleCount(BEEP_TIMEOUT_MS), stopIndex)
    const beepIndex = beepLocator.findBeep(samples, minOnsetIndex)
    if (beepIndex !== null && beepIndex <= maxOnsetIndex) setTimeZero(beepIndex, { beepIndex })
    else if (beepIndex !== null || receivedCount >= maxOnsetIndex + getSampleCount(START_TONE.durationMs))
      estimateTimeZero()
  }

  return {
    processSamples,
    /** Records that the beep was due at the speaker at `index`. */
    setBeepRequest (index) {
      requestIndex = index
    },
    /** Makes the first sample time zero, for a recording that has no beep. */
    startWithoutBeep () {
      requestIndex = 0
      setTimeZero(0, { maskMs: 0 })
    },
    setStop (index) {
      stopIndex = Math.min(stopIndex, index)
    },
    /** Calls `onStart`, if it is still pending, from the samples received so far. */
    endStream () {
      if (zeroIndex === null) estimateTimeZero()
    },
    isStoppedBeforeRequest: () => stopIndex < requestIndex,
    /** Returns whether time zero precedes Stop. Without a beep, only `hasShots` or the beep timeout proves it. */
    hasStarted (hasShots) {
      if (zeroIndex === null) return false
      if (!isStartEstimated) return stopIndex >= zeroIndex
      return hasShots || stopIndex > requestIndex + getSampleCount(BEEP_TIMEOUT_MS)
    },
    /** Can become true after `onStart`. */
    isEstimated: () => isStartEstimated,
    /** Returns the delay from the request to the beep, or null unless it was measured. */
    getLatencyMs: () =>
      isStartEstimated ? null : Math.max(0, Math.round((zeroIndex - requestIndex) * 1000 / sampleRate))
  }
}
