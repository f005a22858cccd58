import { createFrameMeter } from './frameMeter.js'
import { getFrameLength } from './frameSplitter.js'
import { createParToneFilter } from './parToneFilter.js'

// A power of two, so that a bit mask maps any frame index, negative ones too, to its slot.
const HISTORY_FRAME_COUNT = 256
// The power of 16-bit quantization noise. It keeps ratios finite in digital silence.
const MIN_POWER = 1e-10
// The par tone dominates a frame when its filter leaves less than this share of the peak.
const MAX_TONE_RESIDUAL_SHARE = 0.6

/**
 * Keeps the last HISTORY_FRAME_COUNT frames of a stream in ring buffers. Each getter takes a range of frame indexes whose
 * end is exclusive. Frames before the start of the stream read as silence.
 */
export function createFrameHistory ({ sampleRate }) {
  const frameLength = getFrameLength(sampleRate)
  const measureFrame = createFrameMeter()
  const measureFilteredFrame = createFrameMeter()
  const removeParTone = createParToneFilter({ sampleRate })
  const sampleRing = new Float32Array(HISTORY_FRAME_COUNT * frameLength)
  const createRing = () => new Float64Array(HISTORY_FRAME_COUNT)
  const peaks = createRing()
  const tonePeaks = createRing()
  // Running totals up to each frame's start, so that the sum over any range is one subtraction.
  const peakTotals = createRing()
  const slopeTotals = createRing()
  const unclippedTotals = createRing()
  const slotMask = HISTORY_FRAME_COUNT - 1
  let frameCount = 0
  let parToneStartFrame = 0
  let parToneEndFrame = 0

  function storeFrame (samples, { peak, slopeEnergy, unclippedCount }, tonePeak) {
    const slot = frameCount & slotMask
    const nextSlot = ++frameCount & slotMask
    sampleRing.set(samples, slot * frameLength)
    peaks[slot] = peak
    tonePeaks[slot] = tonePeak
    peakTotals[nextSlot] = peakTotals[slot] + peak * peak
    slopeTotals[nextSlot] = slopeTotals[slot] + slopeEnergy
    unclippedTotals[nextSlot] = unclippedTotals[slot] + unclippedCount
  }

  /** Appends `frameLength` samples. A frame that the par tone dominates is measured without it; any other is left as it is. */
  function addFrame (samples) {
    const frame = measureFrame(samples)
    if (frameCount >= parToneStartFrame && frameCount < parToneEndFrame) {
      const filteredSamples = removeParTone(samples)
      const filteredFrame = measureFilteredFrame(filteredSamples)
      if (filteredFrame.peak < MAX_TONE_RESIDUAL_SHARE * frame.peak) {
        storeFrame(filteredSamples, { ...filteredFrame, unclippedCount: frame.unclippedCount }, frame.peak)
        return
      }
    }
    storeFrame(samples, frame, 0)
  }

  /** Sets the sample indexes between which the par tone may sound. */
  function setParToneRange (startIndex, endIndex) {
    parToneStartFrame = startIndex / frameLength
    parToneEndFrame = endIndex / frameLength
  }

  function getPeakPower (startFrame, endFrame) {
    return (peakTotals[endFrame & slotMask] - peakTotals[startFrame & slotMask]) / (endFrame - startFrame) + MIN_POWER
  }

  function getSlopePower (startFrame, endFrame) {
    const startSlot = startFrame & slotMask
    const endSlot = endFrame & slotMask
    return (slopeTotals[endSlot] - slopeTotals[startSlot]) / (unclippedTotals[endSlot] - unclippedTotals[startSlot] || 1) + MIN_POWER
  }

  function getPeak (startFrame, endFrame) {
    let peak = 0
    for (let frame = startFrame; frame < endFrame; frame++) peak = Math.max(peak, peaks[frame & slotMask])
    return peak
  }

  /** Returns the peak of a par tone that dominates the whole range, or 0. */
  function getTonePeak (startFrame, endFrame) {
    let peak = Infinity
    for (let frame = startFrame; frame < endFrame; frame++) peak = Math.min(peak, tonePeaks[frame & slotMask])
    return peak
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

  return { sampleRate, frameLength, addFrame, setParToneRange, getFrameCount, getPeakPower, getSlopePower, getPeak, getTonePeak, getSamples }
}
