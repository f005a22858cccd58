import { getNextString } from '../../../domain/runFields.js'
import { applyShots, omitFeatures } from '../../../domain/shots.js'
import { checkCalibrationFit, planRun } from '../../../timer/index.js'
import { selectSettings, updateSettings } from '../../settings/index.js'
import { saveTimedRun } from '../actions/saveTimedRun.js'
import { getSetProgress } from '../setProgress.js'
import { selectSessionSet, timerSlice } from '../timerSlice.js'
import { startActiveRun } from './activeRun.js'
import { startCountdown } from './countdown.js'

const { enterStandby, updateRunProgress } = timerSlice.actions

// Above this many sounds, only a run's shots and ignored sounds are stored.
const MAX_STORED_SOUND_COUNT = 200

/** Returns what storeDetection keeps of the engine's progress or result. */
function createDetection ({ sounds, shots, ignoredSounds, isCalibrationMismatch }, options) {
  const { mode, shotMode, expectedShotCount, isAutoStopEnabled, isRepetition } = options
  const isListed = sound => shots.includes(sound) || ignoredSounds.includes(sound)
  return {
    sounds: sounds.length > MAX_STORED_SOUND_COUNT ? sounds.filter(isListed) : sounds,
    options: { mode, shotMode, expectedShotCount, isAutoStopEnabled, isRepetition },
    isCalibrationMismatch
  }
}

/** Returns `{ fields, detection }` from a `plan` and the engine's progress or result, which is null before the beep. */
function measureRun ({ fields, options }, measurement, { beepAt, isAborted }) {
  const { shots = [], ignoredSounds = [], isStartEstimated = false } = measurement ?? {}
  return {
    fields: {
      ...fields,
      beepAt,
      shots: shots.map(omitFeatures),
      ignoredSounds: ignoredSounds.map(omitFeatures),
      isStartEstimated: isStartEstimated && !fields.isParOnly,
      needsShotConfirmation: Boolean(measurement?.needsShotConfirmation || measurement?.isCalibrationMismatch),
      ...(isAborted && { status: 'aborted' })
    },
    detection: measurement && !fields.isParOnly ? createDetection(measurement, options) : undefined
  }
}

/**
 * Times and saves the remaining runs of the session's set in the Redux state, or one run if there is no set.
 *
 * `onEnd({ reason, failure, parDelayMs })` is called once. `reason` is 'finished', 'stopped' or 'paused'; `failure` is
 * null, 'interrupted', 'restInterrupted' or 'toneFailed'; `parDelayMs` is the time until the last run's par tone.
 */
export const startActiveSet = ({ session, knownSounds, runs, sensitivity, leadInMs, toneCache, onEnd }) =>
  (dispatch, getState, { platform }) => {
    const sessionRuns = [...runs]
    const getRunIds = () => selectSessionSet(getState(), session.id)?.runIds
    const getProgress = () => getSetProgress(session, sessionRuns, getRunIds() ?? [])
    const isRepetition = Boolean(getRunIds())
    let { referenceShots } = knownSounds
    let activeRun = null
    let cancelCountdown = null
    let requestedEndReason = null

    function finishSet (reason, { failure = null, parDelayMs = 0 } = {}) {
      cancelCountdown?.()
      onEnd({ reason, failure, parDelayMs })
    }

    function handleProgress (plan, progress) {
      const { zeroTimeMs, isFinishing, isResultShown, isComplete, beepAt } = progress
      const { fields, detection } = measureRun(plan, progress, { beepAt, isAborted: !isComplete })
      const { shots } = fields
      const checkpoint = shots.length > 0 || fields.needsShotConfirmation ? { fields, detection, session } : null
      dispatch(updateRunProgress({ zeroTimeMs, shots, isFinishing, isResultShown, checkpoint }))
    }

    function saveEndedRun (plan, { result, isComplete, zeroTimeMs, beepAt, failure }) {
      const isInterrupted = failure === 'interrupted'
      const isCutRepetition = isRepetition && !isComplete
      const isAborted = isInterrupted || (isCutRepetition && requestedEndReason === 'paused')
      const isDiscarded = isInterrupted
        ? isRepetition && zeroTimeMs === null
        : !result || (isCutRepetition && result.shots.length === 0)
      if (isDiscarded) return
      const measurement = result && checkCalibrationFit(result, plan.options)
      const { fields, detection } = measureRun(plan, measurement, { beepAt, isAborted })
      sessionRuns.push(applyShots(fields, fields.shots))
      dispatch(saveTimedRun({ fields, detection, envelope: fields.isParOnly ? undefined : result?.envelope, session }))
      if (isAborted) return
      if (!fields.needsShotConfirmation) referenceShots = [...referenceShots, ...result.shots]
      if (result.latencyMs !== null) dispatch(updateSettings({ beepLatencyMs: result.latencyMs }))
    }

    function handleRunEnd (plan, outcome) {
      const { failure, zeroTimeMs } = outcome
      activeRun = null
      saveEndedRun(plan, outcome)
      if (failure) return finishSet('paused', { failure })

      // A run can end on its last shot, before the par tone.
      const parDelayMs = Math.max(0, zeroTimeMs + (plan.fields.parMs ?? 0) - platform.clock.getMonotonicTime())
      const isFinished = !isRepetition || getProgress().isFinished
      if (requestedEndReason) finishSet(isFinished ? 'stopped' : requestedEndReason)
      else if (isFinished) finishSet('finished', { parDelayMs })
      else cancelCountdown = dispatch(startCountdown('resting', parDelayMs + session.setup.restMs, startRun))
    }

    function startRun () {
      const { fields, options } = planRun({
        session,
        string: getNextString(session, sessionRuns, platform.createId),
        settings: selectSettings(getState()),
        sensitivity,
        repetitionIndex: getProgress().finishedCount,
        isRepetition
      })
      const plan = {
        fields: { id: platform.createId(), ...fields },
        options: { ...options, profile: knownSounds.profile, referenceShots }
      }
      activeRun = startActiveRun(platform, {
        options: plan.options,
        loadTones: toneCache.loadTones,
        onProgress: progress => handleProgress(plan, progress),
        onEnd: outcome => handleRunEnd(plan, outcome)
      })
      dispatch(enterStandby(plan.fields))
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
