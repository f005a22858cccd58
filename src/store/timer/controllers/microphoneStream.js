import {
  convertAmplitudeToLevel,
  createMuteDetector,
  createStreamClock,
  getPeakAmplitude
} from '../../../timer/index.js'
import { selectSettings, updateSettings } from '../../settings/index.js'

const BUFFER_TIMEOUT_MS = 1000
const FIRST_BUFFER_TIMEOUT_MS = 3000
// After a stall of the JavaScript thread, an expired timer can run before the buffers that queued meanwhile.
const TIMEOUT_RECHECK_MS = 200
const REOPEN_DELAY_MS = 1000

/** Returns a mute detector that keeps `hasNoiseGate` in the settings, so that a device's gate is detected only once. */
export const createPersistentMuteDetector = () => (dispatch, getState) => {
  const detector = createMuteDetector(selectSettings(getState()).hasNoiseGate)

  function addBuffer (durationMs, peakAmplitude) {
    const wasGated = detector.isGated()
    detector.addBuffer(durationMs, peakAmplitude)
    if (detector.isGated() !== wasGated) dispatch(updateSettings({ hasNoiseGate: !wasGated }))
  }

  return { ...detector, addBuffer }
}

/**
 * Keeps the microphone open and the screen on, in the foreground, until `close()`. It reopens after an interruption.
 *
 * `onStatusChange` receives 'open', 'denied', 'muted' or 'failed'. `onBuffer` receives `{ samples, sampleRate,
 * streamClock }`, `onLevel` the buffer's peak from 0 to 1, and `onInterruption` 'background' or 'noAudio'.
 */
export function openMicrophoneStream (platform, { muteDetector, onStatusChange, onLevel, onBuffer, onInterruption }) {
  const { appState, clock, keepAwake, microphone, timers } = platform
  let connection = null
  let timerId = null
  let hasRequestedPermission = false
  let status = 'open'

  function setStatus (nextStatus) {
    if (nextStatus !== status) onStatusChange(nextStatus)
    status = nextStatus
  }

  function setTimer (callback, delayMs) {
    timers.clearTimeout(timerId)
    timerId = timers.setTimeout(callback, delayMs)
  }

  function closeConnection () {
    timers.clearTimeout(timerId)
    connection?.handle?.close()
    connection = null
    onLevel(0)
  }

  function handleMissingAudio () {
    const hasFailed = !connection.streamClock
    closeConnection()
    if (hasFailed) setStatus('failed')
    setTimer(openConnection, hasFailed ? REOPEN_DELAY_MS : 0)
    onInterruption('noAudio')
  }

  function checkBufferTimeout (expiredDeadlineMs) {
    const { deadlineMs } = connection
    const remainingMs = deadlineMs - clock.getMonotonicTime()
    if (remainingMs > 0) setTimer(checkBufferTimeout, Math.ceil(remainingMs))
    else if (deadlineMs === expiredDeadlineMs) handleMissingAudio()
    else setTimer(() => checkBufferTimeout(deadlineMs), TIMEOUT_RECHECK_MS)
  }

  // A muted buffer does not extend deadlineMs, so the stream is reopened periodically during a call.
  function handleMutedBuffer () {
    if (status === 'muted') return
    setStatus('muted')
    onInterruption('noAudio')
  }

  function handleBuffer ({ samples, sampleRate }) {
    const arrivalMs = clock.getMonotonicTime()
    const peakAmplitude = getPeakAmplitude(samples)
    connection.sampleRate ??= sampleRate
    connection.streamClock ??= createStreamClock({ sampleRate })
    if (connection.sampleRate !== sampleRate) return handleMissingAudio()
    connection.streamClock.addBuffer(samples.length, arrivalMs)
    muteDetector.addBuffer(samples.length * 1000 / sampleRate, peakAmplitude)
    if (muteDetector.isMuted()) return handleMutedBuffer()

    connection.deadlineMs = arrivalMs + BUFFER_TIMEOUT_MS
    setStatus('open')
    onLevel(convertAmplitudeToLevel(peakAmplitude))
    onBuffer({ samples, sampleRate, streamClock: connection.streamClock })
  }

  // Android's permission dialog backgrounds the app, so asking on each return to the foreground would loop.
  async function obtainPermission () {
    const permission = await microphone.getPermission()
    if (permission !== 'undetermined' || hasRequestedPermission) return permission
    hasRequestedPermission = true
    return microphone.requestPermission()
  }

  async function openConnection () {
    const attempt = {}
    connection = attempt
    try {
      const permission = await obtainPermission()
      if (connection !== attempt) return
      if (permission !== 'granted') return onStatusChange('denied')
      onStatusChange(status)

      attempt.handle = await microphone.open(buffer => connection === attempt && handleBuffer(buffer))
      if (connection !== attempt) return attempt.handle.close()
      attempt.deadlineMs = clock.getMonotonicTime() + FIRST_BUFFER_TIMEOUT_MS
      setTimer(checkBufferTimeout, BUFFER_TIMEOUT_MS)
    } catch {
      if (connection === attempt) handleMissingAudio()
    }
  }

  const unsubscribe = appState.subscribe(isActive => {
    closeConnection()
    if (isActive) openConnection()
    else onInterruption('background')
  })
  keepAwake.activate()
  if (appState.isActive()) openConnection()

  return {
    close () {
      unsubscribe()
      closeConnection()
      keepAwake.deactivate()
    }
  }
}
