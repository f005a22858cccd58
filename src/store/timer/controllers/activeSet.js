import { getNextString } from '../../../domain/runFields.js'
import { applyShots } from '../../../domain/shots.js'
import { planRun } from '../../../timer/index.js'
import { selectSettings, updateSettings } from '../../settings/index.js'
import { saveTimedRun } from '../actions/saveTimedRun.js'
import { getSetProgress } from '../setProgress.js'
import { selectReferenceShots, selectSessionSet, timerSlice } from '../timerSlice.js'
import { startActiveRun } from './activeRun.js'
import { startCountdown } from './countdown.js'

const { addReferenceShots, enterStandby, updateRunProgress } = timerSlice.actions

const omitFeatures = ({ timeMs, peakDb }) => ({ timeMs, peakDb })

/** Adds the engine's progress or result, which is null before the beep, to the planned `fields` of a run. */
function addMeasuredFields (fields, measurement, { beepAt, isAborted }) {
  const { shots = [], ignoredSounds = [], isStartEstimated = false, needsShotConfirmation = false } = measurement ?? {}
  return {
    ...fields,
    beepAt,
    shots: shots.map(omitFeatures),
    ignoredSounds: ignoredSounds.map(omitFeatures),
    isStartEstimated: isStartEstimated && !fields.isParOnly,
    needsShotConfirmation,
    ...(isAborted && { status: 'aborted' })
  }
}

/**
 * Times and saves the remaining runs of the session's set in the Redux state, or one run if there is no set.
 *
 * `onEnd({ reason, failure, parDelayMs })` is called once. `reason` is 'finished', 'stopped' or 'paused'; `failure` is
 * null, 'interrupted', 'restInterrupted' or 'toneFailed'; `parDelayMs` is the time until the last run's par tone.
 */
export const startActiveSet = ({ session, runs, sensitivity, leadInMs, toneCache, onEnd }) =>
  (dispatch, getState, { platform }) => {
    const sessionRuns = [...runs]
    const getRunIds = () => selectSessionSet(getState(), session.id)?.runIds
    const getProgress = () => getSetProgress(session, sessionRuns, getRunIds() ?? [])
    const isRepetition = Boolean(getRunIds())
    let activeRun = null
    let cancelCountdown = null
    let requestedEndReason = null

    function finishSet (reason, { failure = null, parDelayMs = 0 } = {}) {
      cancelCountdown?.()
      onEnd({ reason, failure, parDelayMs })
    }

    function handleProgress (fields, progress) {
      const { zeroTimeMs, isFinishing, isResultShown, isComplete, beepAt } = progress
      const measuredFields = addMeasuredFields(fields, progress, { beepAt, isAborted: !isComplete })
      const { shots } = measuredFields
      const checkpoint = shots.length > 0 ? { fields: measuredFields, session } : null
      dispatch(updateRunProgress({ zeroTimeMs, shots, isFinishing, isResultShown, checkpoint }))
    }

    function saveEndedRun (plannedFields, { result, isComplete, zeroTimeMs, beepAt, failure }) {
      const isInterrupted = failure === 'interrupted'
      const isCutRepetition = isRepetition && !isComplete
      const isAborted = isInterrupted || (isCutRepetition && requestedEndReason === 'paused')
      const isDiscarded = isInterrupted
        ? isRepetition && zeroTimeMs === null
        : !result || (isCutRepetition && result.shots.length === 0)
      if (isDiscarded) return
      const fields = addMeasuredFields(plannedFields, result, { beepAt, isAborted })
      sessionRuns.push(applyShots(fields, fields.shots))
      dispatch(saveTimedRun({ fields, envelope: fields.isParOnly ? undefined : result?.envelope, session }))
      if (isAborted) return
      dispatch(addReferenceShots({ sessionId: session.id, shots: result.shots }))
      if (result.latencyMs !== null) dispatch(updateSettings({ beepLatencyMs: result.latencyMs }))
    }

    function handleRunEnd (fields, outcome) {
      const { failure, zeroTimeMs } = outcome
      activeRun = null
      saveEndedRun(fields, outcome)
      if (failure) return finishSet('paused', { failure })

      // A run can end on its last shot, before the par tone.
      const parDelayMs = Math.max(0, zeroTimeMs + (fields.parMs ?? 0) - platform.clock.getMonotonicTime())
      const isFinished = !isRepetition || getProgress().isFinished
      if (requestedEndReason) finishSet(isFinished ? 'stopped' : requestedEndReason)
      else if (isFinished) finishSet('finished', { parDelayMs })
      else cancelCountdown = dispatch(startCountdown('resting', parDelayMs + session.setup.restMs, startRun))
    }

    function startRun () {
      const plan = planRun({
        session,
        string: getNextString(session, sessionRuns, platform.createId),
        settings: selectSettings(getState()),
        sensitivity,
        repetitionIndex: getProgress().finishedCount,
        isRepetition
      })
      const fields = { id: platform.createId(), ...plan.fields }
      activeRun = startActiveRun(platform, {
        options: { ...plan.options, referenceShots: selectReferenceShots(getState(), session.id) },
        loadTones: toneCache.loadTones,
        onProgress: progress => handleProgress(fields, progress),
        onEnd: outcome => handleRunEnd(fields, outcome)
      })
      dispatch(enterStandby(fields))
    }

    /** `reason` is 'stopped' or 'paused'. A run in progress is first cut at `touchTimeMs`, drained and saved. */
    function requestEnd (reason, touchTimeMs) {
      if (requestedEndReason) return
      requestedEndReason = reason
      toneCache.stopTones()
      if (activeRun) activeRun.stopRun(touchTimeMs)
      else finishSet(reason)
    }

    function interruptSet (cause) {
      requestedEndReason ??= 'paused'
      if (activeRun) activeRun.interruptRun(cause)
      else finishSet('paused', { failure: 'restInterrupted' })
    }

    if (isRepetition && leadInMs > 0) cancelCountdown = dispatch(startCountdown('leadIn', leadInMs, startRun))
    else startRun()
    return { processBuffer: buffer => activeRun?.processBuffer(buffer), requestEnd, interruptSet }
  }
