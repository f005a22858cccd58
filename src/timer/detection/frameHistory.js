import { getFrameLength } from './frameSplitter.js'

// A power of two, so that a bit mask maps any frame index, negative ones too, to its slot.
const HISTORY_FRAME_COUNT = 256
// The power of 16-bit quantization noise. It keeps ratios finite in digital silence.
const MIN_POWER = 1e-10
const NO_TONE = { power: 0, treblePower: 0 }

/**
 * Keeps the last HISTORY_FRAME_COUNT frames of a stream in ring buffers. Each getter takes a range of frame indexes
 * whose end is exclusive. Frames before the start of the stream read as silence.
 */
export function createFrameHistory ({ sampleRate }) {
  const frameLength = getFrameLength(sampleRate)
  const sampleRing = new Float32Array(HISTORY_FRAME_COUNT * frameLength)
  const createRing = () => new Float64Array(HISTORY_FRAME_COUNT)
  const peaks = createRing()
  const tones = new Array(HISTORY_FRAME_COUNT).fill(NO_TONE)
  // Running totals up to each frame's start, so that the sum over any range is one subtraction.
  const peakTotals = createRing()
  const slopeTotals = createRing()
  const unclippedTotals = createRing()
  const slotMask = HISTORY_FRAME_COUNT - 1
  let frameCount = 0

  /** Appends a measured frame of `frameLength` samples. */
  function addFrame ({ samples, peak, slopeEnergy, unclippedCount, tone = NO_TONE }) {
    const slot = frameCount & slotMask
    const nextSlot = ++frameCount & slotMask
    sampleRing.set(samples, slot * frameLength)
    peaks[slot] = peak
    tones[slot] = tone
    peakTotals[nextSlot] = peakTotals[slot] + peak * peak
    slopeTotals[nextSlot] = slopeTotals[slot] + slopeEnergy
    unclippedTotals[nextSlot] = unclippedTotals[slot] + unclippedCount
  }

  function getPeakPower (startFrame, endFrame) {
    return (peakTotals[endFrame & slotMask] - peakTotals[startFrame & slotMask]) / (endFrame - startFrame) + MIN_POWER
  }

  function getSlopePower (startFrame, endFrame) {
    const startSlot = startFrame & slotMask
    const endSlot = endFrame & slotMask
    return (
      (slopeTotals[endSlot] - slopeTotals[startSlot]) / (unclippedTotals[endSlot] - unclippedTotals[startSlot] || 1) +
      MIN_POWER
    )
  }

  function getUnclippedRatio (startFrame, endFrame) {
    const unclippedCount = unclippedTotals[endFrame & slotMask] - unclippedTotals[startFrame & slotMask]
    return Math.round(unclippedCount) / ((endFrame - Math.max(0, startFrame)) * frameLength) || 1
  }

  function getPeak (startFrame, endFrame) {
    let peak = 0
    for (let frame = startFrame; frame < endFrame; frame++) {
      if (peaks[frame & slotMask] > peak) peak = peaks[frame & slotMask]
    }
    return peak
  }

  /** Returns `{ power, treblePower }` of a par tone that dominates the whole range, or zeros. */
  function getTone (startFrame, endFrame) {
    let weakestTone = tones[startFrame & slotMask]
    for (let frame = startFrame + 1; frame < endFrame; frame++) {
      if (tones[frame & slotMask].power < weakestTone.power) weakestTone = tones[frame & slotMask]
    }
    return weakestTone
  }

  function getSamples (startFrame, endFrame) {
    const samples = new Float32Array((endFrame - startFrame) * frameLength)
    for (let frame = startFrame; frame < endFrame; frame++) {
      const offset = (frame & slotMask) * frameLength
      samples.set(sampleRing.subarray(offset, offset + frameLength), (frame - startFrame) * frameLength)
    }
    return samples
  }

  const getFrameCount = () => frameCount

  return {
    sampleRate,
    frameLength,
    addFrame,
    getFrameCount,
    getPeakPower,
    getSlopePower,
    getUnclippedRatio,
    getPeak,
    getTone,
    getSamples
  }
}
