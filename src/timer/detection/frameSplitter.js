import { convertMsToSamples } from './units.js'

/** Returns the sample count of a frame. A frame lasts 1 ms, so a duration in milliseconds is also a count of frames. */
export function getFrameLength (sampleRate) {
  return convertMsToSamples(1, sampleRate)
}

/**
 * Returns a function that takes buffers of any size and calls `onFrame` with each complete frame, which it must not
 * change or keep.
 */
export function createFrameSplitter (frameLength, onFrame) {
  const frame = new Float32Array(frameLength)
  let filledCount = 0

  return function splitIntoFrames (samples) {
    for (let offset = 0; offset < samples.length;) {
      const part = samples.subarray(offset, offset + frameLength - filledCount)
      offset += part.length
      if (part.length === frameLength) {
        onFrame(part)
        continue
      }
      frame.set(part, filledCount)
      filledCount = (filledCount + part.length) % frameLength
      if (filledCount === 0) onFrame(frame)
    }
  }
}
