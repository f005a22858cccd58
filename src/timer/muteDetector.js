const MIN_ZERO_MS = 500
const MIN_NOISE_FLOOR_MS = 1000
// A noise gate also delivers zeros, so a stream that has had them must show a much longer noise floor.
const MIN_GATED_NOISE_FLOOR_MS = 30_000

/**
 * Detects that the system has muted the stream, as Android does in a call: exact zeros replace a continuous noise
 * floor.
 */
export function createMuteDetector ({ sampleRate }) {
  let signalMs = 0
  let zeroMs = 0
  let isGated = false

  function addBuffer (frameCount, peakAmplitude) {
    const durationMs = frameCount * 1000 / sampleRate
    if (peakAmplitude === 0) {
      zeroMs += durationMs
      return
    }
    // A few zero buffers before the first signal are only the microphone starting.
    if (zeroMs > 0 && (signalMs > 0 || zeroMs >= MIN_ZERO_MS)) {
      isGated = true
      signalMs = 0
    }
    zeroMs = 0
    signalMs += durationMs
  }

  function isMuted () {
    return zeroMs >= MIN_ZERO_MS && signalMs >= (isGated ? MIN_GATED_NOISE_FLOOR_MS : MIN_NOISE_FLOOR_MS)
  }

  return { addBuffer, isMuted }
}
