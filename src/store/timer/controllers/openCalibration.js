import { CALIBRATION_RUN_COUNT, buildCalibration, getBeepOptions } from '../../../timer/index.js'
import { saveCalibration } from '../../calibrations/index.js'
import { selectSettings } from '../../settings/index.js'
import { startActiveRun } from './activeRun.js'
import { createPersistentMuteDetector, openMicrophoneStream } from './microphoneStream.js'
import { createToneCache } from './toneCache.js'

// With CALIBRATION_RUN_MS after each beep, these delays total 25 s. FIRST_START_DELAY_MS includes the time to reach the
// firing position.
const FIRST_START_DELAY_MS = 5000
const START_DELAY_MS = 2500

/**
 * Opens the microphone and returns the Calibration screen's controller. `onProgress` receives
 * `{ phase, runStates, sensitivity, reason }`, or null after `cancelCalibration`. `phase` is 'standby', 'listening' or
 * 'detected' during a run, and then 'saved' or 'failed'. `runStates` has 'detected' or 'undetected' for each ended run.
 * `reason` is one of buildCalibration, a `failure` of startActiveRun, or 'saveFailed'.
 */
export const openCalibration = ({ onStatusChange, onLevel, onProgress }) => (dispatch, getState, { platform }) => {
  const toneCache = createToneCache(platform.tonePlayer)
  let session = null
  let results = []
  let activeRun = null

  const stream = openMicrophoneStream(platform, {
    muteDetector: dispatch(createPersistentMuteDetector()),
    onStatusChange,
    onLevel,
    onBuffer: buffer => activeRun?.processBuffer(buffer),
    onInterruption () {
      if (activeRun) reportProgress('failed', { reason: 'interrupted' })
      discardRun()
    }
  })

  function reportProgress (phase, fields) {
    onProgress({
      phase,
      runStates: results.map(({ shots }) => (shots.length > 0 ? 'detected' : 'undetected')),
      ...fields
    })
  }

  function discardRun () {
    const discardedRun = activeRun
    activeRun = null
    discardedRun?.interruptRun()
    toneCache.releaseTones()
  }

  /** Stores the calibration from the ended runs. A failure leaves the previous one unchanged. */
  async function saveResults () {
    const { sensitivity, profile, reason } = buildCalibration({ mode: session.mode, runs: results })
    if (reason) return reportProgress('failed', { reason })
    try {
      await dispatch(saveCalibration(session, { sensitivity, profile }))
      reportProgress('saved', { sensitivity })
    } catch {
      reportProgress('failed', { reason: 'saveFailed' })
    }
  }

  function handleRunEnd ({ result, failure }) {
    if (!activeRun) return
    activeRun = null
    if (failure) {
      toneCache.releaseTones()
      return reportProgress('failed', { reason: failure })
    }
    results.push(result)
    if (results.length < CALIBRATION_RUN_COUNT) return startRun(START_DELAY_MS)
    toneCache.playEndTones('set', selectSettings(getState()).beepVolume)
    saveResults()
  }

  function startRun (startDelayMs) {
    const beepOptions = getBeepOptions(selectSettings(getState()))
    activeRun = startActiveRun(platform, {
      options: { ...beepOptions, mode: session.mode, isCalibration: true, parMs: null, startDelayMs },
      loadTones: toneCache.loadTones,
      onProgress: ({ shots }) => reportProgress(shots.length > 0 ? 'detected' : 'listening'),
      onEnd: handleRunEnd
    })
    reportProgress('standby')
  }

  return {
    startCalibration (calibratedSession) {
      if (activeRun) return
      session = calibratedSession
      results = []
      startRun(FIRST_START_DELAY_MS)
    },
    cancelCalibration () {
      discardRun()
      onProgress(null)
    },
    saveResults,
    close () {
      if (activeRun) onProgress(null)
      discardRun()
      stream.close()
    }
  }
}
