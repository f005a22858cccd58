import { createBeepDetector } from './detection/index.js'
import { convertMsToSamples } from './detection/units.js'

const BLOCK_MS = 20

/**
 * Finds this run's beep in the stream and skips earlier tones of the same pitch, such as another
 * shooter's timer. It works on a fixed block grid, so its result does not depend on buffer size.
 */
export function createBeepLocator ({ sampleRate }) {
  const blockLength = convertMsToSamples(BLOCK_MS, sampleRate)
  let detector = createBeepDetector({ sampleRate })
  let detectorStartIndex = 0
  let sampleCount = 0
  let onsetOffset = null

  /** Returns the onset index of a beep at or after `minOnsetIndex` once it is confirmed, and null until then. */
  function findBeep (samples, minOnsetIndex) {
    for (let offset = 0; offset < samples.length;) {
      const block = samples.subarray(offset, offset + blockLength - sampleCount % blockLength)
      onsetOffset ??= detector.processSamples(block)
      offset += block.length
      sampleCount += block.length
      if (onsetOffset === null || sampleCount % blockLength > 0) continue

      const isSkippedToneContinuing = detectorStartIndex > 0 && onsetOffset < blockLength
      if (!isSkippedToneContinuing && detectorStartIndex + onsetOffset >= minOnsetIndex)
        return detectorStartIndex + onsetOffset
      detector = createBeepDetector({ sampleRate })
      detectorStartIndex = sampleCount
      onsetOffset = null
    }
    return null
  }

  return { findBeep }
}
