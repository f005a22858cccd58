import { getCalibration, getReferenceShots } from '../../calibrations/index.js'
import { getSessionRuns } from '../../runs/index.js'
import { continueSession } from '../../sessions/index.js'
import { selectSettings } from '../../settings/index.js'
import { preloadTimer } from '../actions/preloadTimer.js'
import { appendPendingRuns, getSetProgress } from '../setProgress.js'
import { selectPendingSaves, selectSessionSet, timerSlice } from '../timerSlice.js'
import { startActiveSet } from './activeSet.js'
import { createPersistentMuteDetector, openMicrophoneStream } from './microphoneStream.js'
import { createRoutineRunner } from './routineRunner.js'
import { createToneCache } from './toneCache.js'

const { beginSet, clearSet, endSet, enterIdle } = timerSlice.actions

// Time from the start of the last par tone to the end tones.
const END_TONE_DELAY_MS = 500

/** Returns the engine's `profile` and `referenceShots` for `session`. */
async function loadKnownSounds (database, session) {
  const { profile } = await getCalibration(database, session)
  const needsReference = !profile && session.mode === 'live'
  return { profile, referenceShots: needsReference ? await getReferenceShots(database, session.id) : [] }
}

/**
 * Opens the microphone and returns the Timer's controller.
 *
 * `onSessionChange(sessionId)` reports that the Timer continues in another session. `onFailure` receives a `failure` of
 * `startActiveSet`, or 'stepFailed'. `onStatusChange` and `onLevel` are those of `openMicrophoneStream`.
 */
export const openTimer = ({ onStatusChange, onLevel, onSessionChange, onFailure }) =>
  (dispatch, getState, { databaseManager, platform }) => {
    const { timers } = platform
    const toneCache = createToneCache(platform.tonePlayer)
    let activeSet = null
    // `{ isCancelled }` while a start waits for the database.
    let pendingStart = null
    let lastSensitivity = null
    let endToneTimerId = null
    let isClosed = false

    const routineRunner = dispatch(createRoutineRunner({
      onBreakEnd: () => startNextStep({ sensitivity: lastSensitivity, leadInMs: 0 })
    }))

    const stream = openMicrophoneStream(platform, {
      muteDetector: dispatch(createPersistentMuteDetector()),
      onStatusChange,
      onLevel,
      onBuffer: buffer => activeSet?.processBuffer(buffer),
      onInterruption (cause) {
        cancelScheduledWork()
        // A player that is paused by backgrounding would resume its tone in the foreground.
        toneCache.releaseTones()
        activeSet?.interruptSet(cause)
      }
    })

    function cancelScheduledWork () {
      if (pendingStart) pendingStart.isCancelled = true
      timers.clearTimeout(endToneTimerId)
      routineRunner.cancelBreak()
    }

    function releaseDevices () {
      toneCache.releaseTones()
      stream.close()
    }

    const playEndTones = name => toneCache.playEndTones(name, selectSettings(getState()).beepVolume)

    function handleSetEnd (session, { reason, failure, parDelayMs }) {
      activeSet = null
      if (reason !== 'paused') dispatch(endSet())
      dispatch(enterIdle())
      if (isClosed) releaseDevices()
      if (failure) {
        toneCache.releaseTones()
        onFailure(failure)
      } else if (reason === 'finished' && selectSessionSet(getState(), session.id)) {
        const endToneName = routineRunner.finishStep(session) ? 'routine' : 'set'
        endToneTimerId = timers.setTimeout(() => playEndTones(endToneName), Math.round(parDelayMs) + END_TONE_DELAY_MS)
      }
    }

    /** Returns the ids of the runs that the next set already has: those of a paused set, or of an unfinished step. */
    function getResumedRunIds (session, runs) {
      const set = selectSessionSet(getState(), session.id)
      const runIds = set?.runIds ?? (routineRunner.isHandsFree(session) ? runs.map(run => run.id) : [])
      return set?.hasEnded || getSetProgress(session, runs, runIds).isFinished ? [] : runIds
    }

    function runSet ({ session, knownSounds, runs, sensitivity, leadInMs = selectSettings(getState()).leadInMs }) {
      const isSet = session.setup.repetitionCount > 1 || routineRunner.isHandsFree(session)
      dispatch(isSet ? beginSet({ sessionId: session.id, runIds: getResumedRunIds(session, runs) }) : clearSet())
      lastSensitivity = sensitivity
      const onEnd = outcome => handleSetEnd(session, outcome)
      activeSet = dispatch(startActiveSet({ session, knownSounds, runs, sensitivity, leadInMs, toneCache, onEnd }))
    }

    /** Reads the database, because the screen's list lags behind a save or a deletion. */
    async function loadRuns (database, sessionId) {
      // pendingSaves is read first, so that a run whose save completes during the query is in one of the two.
      const pendingSaves = selectPendingSaves(getState())
      return appendPendingRuns(await getSessionRuns(database, sessionId), pendingSaves, sessionId)
    }

    /** Shows the session of `resolveSession`, and calls `onReady({ session, knownSounds, runs })` unless cancelled. */
    async function prepareSession (previousSessionId, resolveSession, onReady) {
      if (activeSet || pendingStart || isClosed) return
      cancelScheduledWork()
      pendingStart = { isCancelled: false }
      try {
        const session = await resolveSession()
        if (session.id !== previousSessionId) {
          await dispatch(preloadTimer(session.id))
          if (!isClosed) onSessionChange(session.id)
        }
        const database = databaseManager.getDatabase()
        const [knownSounds, runs] =
          await Promise.all([loadKnownSounds(database, session), loadRuns(database, session.id)])
        if (!pendingStart.isCancelled) onReady({ session, knownSounds, runs })
      } finally {
        pendingStart = null
      }
    }

    /** Starts a run or a set, or resumes a paused set. */
    function startTimer ({ session, sensitivity }) {
      const resolveSession = () => dispatch(continueSession(session))
      return prepareSession(session.id, resolveSession, sessionData => runSet({ ...sessionData, sensitivity }))
    }

    /** Opens the routine's next step, and starts it if the routine is dry. */
    function startNextStep (setOptions) {
      return prepareSession(null, routineRunner.createNextSession, sessionData => {
        if (routineRunner.isHandsFree(sessionData.session)) runSet({ ...setOptions, ...sessionData })
      }).catch(() => onFailure('stepFailed'))
    }

    function requestEnd (reason, touchTimeMs) {
      cancelScheduledWork()
      if (activeSet) activeSet.requestEnd(reason, touchTimeMs)
      else if (reason === 'stopped') dispatch(endSet())
    }

    return {
      startTimer,
      startNextStep,
      /** Call both from onPressIn, with the event's timestamp. Pausing a single run stops it. */
      stopTimer: touchTimeMs => requestEnd('stopped', touchTimeMs),
      pauseTimer: touchTimeMs => requestEnd('paused', touchTimeMs),
      /** Pauses, and closes the microphone once a run in progress is saved. */
      close () {
        isClosed = true
        if (!activeSet) releaseDevices()
        requestEnd('paused')
      }
    }
  }
