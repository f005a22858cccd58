import { createCalibration } from '../../../timer/index.js'
import { openMicrophoneStream } from './microphoneStream.js'

// The tap that starts a calibration is an impulse too, and louder than a trigger click.
const START_PAUSE_MS = 500
// Racking the slide is far louder than the click, so in dry fire it must not be analyzed.
const RACK_PAUSE_MS = 3000

/**
 * Opens the microphone and returns the Calibration screen's controller. `onProgress` receives each change of
 * `{ phase, shotCount, sensitivity, reason }`, where `phase` is 'paused', 'listening' or 'ended', and null after an
 * interruption. In live fire it listens until `stopListening`, because the first impulses may be a neighbor's.
 */
export const openCalibration = ({ onStatusChange, onLevel, onProgress }) => (dispatch, getState, { platform }) => {
  let attempt = null

  function reportProgress (changes) {
    if (Object.entries(changes).every(([name, value]) => attempt.progress[name] === value)) return
    attempt.progress = { ...attempt.progress, ...changes }
    onProgress(attempt.progress)
  }

  function pauseListening (durationMs) {
    attempt.resumeTimeMs = platform.clock.getMonotonicTime() + durationMs
    reportProgress({ phase: 'paused' })
  }

  function stopListening () {
    if (attempt) reportProgress({ phase: 'ended' })
    attempt = null
  }

  function processBuffer ({ samples, sampleRate }) {
    if (!attempt || platform.clock.getMonotonicTime() < attempt.resumeTimeMs) return
    attempt.calibration ??= createCalibration({ sampleRate, mode: attempt.mode })
    attempt.calibration.processSamples(samples)

    const { shotCount, sensitivity, reason } = attempt.calibration.getResult()
    const hasNewClick = attempt.mode === 'dry' && shotCount > attempt.progress.shotCount
    reportProgress({ phase: 'listening', shotCount, sensitivity, reason })
    if (hasNewClick && reason === 'tooFewShots') pauseListening(RACK_PAUSE_MS)
    else if (hasNewClick) stopListening()
  }

  function startListening (mode) {
    attempt = { mode, progress: { shotCount: 0, sensitivity: null, reason: 'tooFewShots' } }
    pauseListening(START_PAUSE_MS)
  }

  function handleInterruption () {
    if (attempt) onProgress(null)
    attempt = null
  }

  const { close } = openMicrophoneStream(platform, {
    onStatusChange,
    onLevel,
    onBuffer: processBuffer,
    onInterruption: handleInterruption
  })
  return { startListening, stopListening, close }
}
