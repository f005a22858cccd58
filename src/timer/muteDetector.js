const MIN_ZERO_MS = 500
// A signal shorter than this between two spans of zeros indicates a noise gate, not two consecutive calls.
const MAX_GATE_OPEN_MS = 1500
// A continuous signal of this duration indicates a noise floor, and resets isGated.
const MIN_NOISE_FLOOR_MS = 30_000

/**
 * Detects that the system has muted the microphone, as Android does in a call: it delivers exact zeros and is not known
 * to have a noise gate. One detector must span every reopening of the stream. `wasGated` is an earlier detector's
 * `isGated()`.
 */
export function createMuteDetector (wasGated = false) {
  let signalMs = 0
  let zeroMs = 0
  let isSignalAfterZeros = false
  let isGated = wasGated

  function addBuffer (durationMs, peakAmplitude) {
    if (peakAmplitude === 0) {
      zeroMs += durationMs
      isGated ||= zeroMs >= MIN_ZERO_MS && isSignalAfterZeros && signalMs < MAX_GATE_OPEN_MS
      return
    }
    if (zeroMs >= MIN_ZERO_MS) {
      isSignalAfterZeros = true
      signalMs = 0
    }
    zeroMs = 0
    signalMs += durationMs
    if (signalMs >= MIN_NOISE_FLOOR_MS) isGated = false
  }

  return { addBuffer, isGated: () => isGated, isMuted: () => zeroMs >= MIN_ZERO_MS && !isGated }
}
