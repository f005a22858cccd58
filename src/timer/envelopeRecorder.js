import { LIMITS } from '@beepmark/protocol'

import { convertAmplitudeToLevel } from './levels.js'

/** An envelope stores each level in one byte. */
export const MAX_ENVELOPE_LEVEL = 255

const BASE_BIN_MS = 10
const MAX_BIN_COUNT = 600
const MAX_CANDIDATE_COUNT = 30
const TRAILING_MS = 1000

/** Records peak levels and near-miss impulses from time zero, in constant memory. It retains no audio. */
export function createEnvelopeRecorder ({ sampleRate }) {
  const basePeaks = new Float32Array(LIMITS.maxRunMs / BASE_BIN_MS)
  const candidates = []
  const binLength = BASE_BIN_MS * sampleRate / 1000

  /** Adds the peak amplitude of a frame that starts `sampleOffset` samples after time zero. */
  function addPeak (sampleOffset, peak) {
    const binIndex = Math.floor(sampleOffset / binLength)
    if (peak > basePeaks[binIndex]) basePeaks[binIndex] = peak
  }

  /** Adds `{ timeMs, peakDb }`. Beyond MAX_CANDIDATE_COUNT, the lowest peak is dropped. */
  function addCandidate (candidate) {
    if (candidates.push(candidate) > MAX_CANDIDATE_COUNT) candidates.sort((a, b) => b.peakDb - a.peakDb).pop()
  }

  /** Returns `{ binMs, levels, candidates }` up to `endMs`, without the silence that follows the last impulse. */
  function getEnvelope ({ endMs, lastShotMs }) {
    const runCandidates = candidates.filter(candidate => candidate.timeMs <= endMs).sort((a, b) => a.timeMs - b.timeMs)
    const lastImpulseMs = Math.max(lastShotMs ?? endMs, ...runCandidates.map(candidate => candidate.timeMs))
    const baseBinCount = Math.floor(Math.min(endMs, lastImpulseMs + TRAILING_MS) / BASE_BIN_MS)
    const mergeCount = Math.max(1, Math.ceil(baseBinCount / MAX_BIN_COUNT))
    const levels = new Uint8Array(Math.ceil(baseBinCount / mergeCount))
    for (let index = 0; index < baseBinCount; index++) {
      const mergedIndex = Math.floor(index / mergeCount)
      levels[mergedIndex] = Math.max(
        levels[mergedIndex],
        Math.round(MAX_ENVELOPE_LEVEL * convertAmplitudeToLevel(basePeaks[index]))
      )
    }
    return { binMs: mergeCount * BASE_BIN_MS, levels, candidates: runCandidates }
  }

  return { addPeak, addCandidate, getEnvelope }
}
