import { greatest } from 'd3-array'

import { clampNumber } from '../tools/numbers.js'
import { SAME_SOURCE_POWER_RATIO, TONE_CONFIRMATION_MS, createBeepDetector } from './detection/beepDetector.js'
import { convertMsToSamples } from './detection/units.js'
import { START_TONE } from './tones.js'

/** Assumed delay from the beep request to the beep in the stream, until one has been measured. */
export const DEFAULT_LATENCY_MS = 100

const BEEP_TIMEOUT_MS = 900
const BEEP_MASK_MS = START_TONE.durationMs + 100
// The maximum error of requestIndex. A tone whose onset precedes requestIndex by more is from another timer.
const REQUEST_TOLERANCE_MS = 40
const SEARCH_PREROLL_MS = 100
const SEARCH_BLOCK_MS = 20
// A louder tone within this time of the request replaces an earlier one. No shot is reported meanwhile.
const MAX_TYPICAL_LATENCY_MS = 400

/**
 * Finds time zero of one run. Every sample of `processSamples` reaches `onSamples` in order, but samples that may
 * contain the beep are queued until `onStart({ zeroIndex, beepIndex, maskMs })`, which is called once. `beepIndex` is
 * null if the stream has no beep. No shot counts within `maskMs` of `zeroIndex`.
 */
export function createTimeZeroFinder ({ sampleRate, latencyMs = DEFAULT_LATENCY_MS, onStart, onSamples }) {
  const beepDetector = createBeepDetector({ sampleRate })
  const pendingBuffers = []
  let receivedCount = 0
  let requestIndex = Infinity
  let stopIndex = Infinity
  let searchStartIndex = null
  let beep = null
  let zeroIndex = null
  let isBeepMissing = false

  const getSampleCount = durationMs => convertMsToSamples(durationMs, sampleRate)
  const getIndexAfterRequest = delayMs => requestIndex + getSampleCount(delayMs)

  function setTimeZero (index, { beepIndex = null, maskMs = BEEP_MASK_MS } = {}) {
    zeroIndex = index
    onStart({ zeroIndex, beepIndex, maskMs })
    pendingBuffers.splice(0).forEach(samples => onSamples(samples))
  }

  function estimateTimeZero () {
    isBeepMissing = true
    setTimeZero(requestIndex + getSampleCount(latencyMs))
  }

  function getCandidateTones () {
    const minOnsetIndex = getIndexAfterRequest(-REQUEST_TOLERANCE_MS) - searchStartIndex
    const maxOnsetIndex = Math.min(getIndexAfterRequest(BEEP_TIMEOUT_MS), stopIndex) - searchStartIndex
    return beepDetector.getTones().filter(tone => tone.onsetIndex >= minOnsetIndex && tone.onsetIndex <= maxOnsetIndex)
  }

  /** Takes the loudest candidate as the beep. Unless `isFinal`, it waits until that tone is measured. */
  function selectBeep (isFinal) {
    const loudestTone = greatest(getCandidateTones(), tone => tone.power)
    if (!isFinal && !loudestTone?.isMeasured) return
    if (!loudestTone) return estimateTimeZero()
    beep = loudestTone
    const beepIndex = Math.max(0, searchStartIndex + beep.onsetIndex)
    setTimeZero(beepIndex, { beepIndex })
  }

  // Decisions are made on a fixed grid of blocks, so that they do not depend on the buffer size.
  function searchForBeep (samples, startIndex) {
    const blockLength = getSampleCount(SEARCH_BLOCK_MS)
    const minSelectionIndex = getIndexAfterRequest(Math.max(MAX_TYPICAL_LATENCY_MS, latencyMs) + TONE_CONFIRMATION_MS)
    const searchEndIndex = getIndexAfterRequest(BEEP_TIMEOUT_MS + BEEP_MASK_MS)
    const endIndex = Math.min(startIndex + samples.length, searchEndIndex)
    searchStartIndex ??= startIndex
    for (let index = startIndex; index < endIndex;) {
      const blockEndIndex = Math.min(index - index % blockLength + blockLength, searchEndIndex)
      beepDetector.processSamples(samples.subarray(index - startIndex, blockEndIndex - startIndex))
      index = blockEndIndex
      if (zeroIndex === null && index <= endIndex && index >= minSelectionIndex) {
        selectBeep(index >= Math.min(searchEndIndex, stopIndex + getSampleCount(START_TONE.durationMs)))
      }
    }
  }

  function processSamples (samples) {
    const earlyCount = clampNumber(getIndexAfterRequest(-SEARCH_PREROLL_MS) - receivedCount, 0, samples.length)
    const startIndex = receivedCount + earlyCount
    receivedCount += samples.length
    if (earlyCount > 0) onSamples(samples.subarray(0, earlyCount))
    if (earlyCount === samples.length) return
    if (zeroIndex === null) pendingBuffers.push(samples.slice(earlyCount))
    else onSamples(samples)
    if (zeroIndex === null || beep) searchForBeep(samples.subarray(earlyCount), startIndex)
  }

  function isEstimated () {
    if (!beep) return isBeepMissing
    return Boolean(beep.isOnsetUncertain) ||
      getCandidateTones().some(tone => tone !== beep && tone.power * SAME_SOURCE_POWER_RATIO > beep.power)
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
      if (zeroIndex === null) selectBeep(true)
    },
    isStoppedBeforeRequest: () => stopIndex < requestIndex,
    /** Returns whether time zero precedes Stop. Without a beep, only `hasShots` or the beep timeout proves it. */
    hasStarted (hasShots) {
      if (zeroIndex === null) return false
      if (!isBeepMissing) return stopIndex >= zeroIndex
      return hasShots || stopIndex > requestIndex + getSampleCount(BEEP_TIMEOUT_MS)
    },
    /** True without a beep, or if another tone could be the beep, which can become known after `onStart`. */
    isEstimated,
    /** Returns the delay from the request to the beep, or null unless it was measured. */
    getLatencyMs: () =>
      isEstimated() ? null : Math.max(0, Math.round((zeroIndex - requestIndex) * 1000 / sampleRate))
  }
}
