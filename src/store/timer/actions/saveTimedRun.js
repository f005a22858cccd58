import { updateQueryResult } from '../../db/index.js'
import { saveRun } from '../../runs/index.js'
import { selectPendingSaves, timerSlice } from '../timerSlice.js'

const { addPendingSave, removePendingSave, updatePendingSave } = timerSlice.actions

// The Timer shows a pending run until the list has it, so the list is updated without waiting for its refetch.
const appendToRunList = run => updateQueryResult('sessionRuns', run.sessionId, runs => {
  if (runs.every(({ id }) => id !== run.id)) runs.push({ ...run, number: runs.length + 1 })
})

const attemptSave = ({ fields, envelope, session }) => async dispatch => {
  dispatch(updatePendingSave({ runId: fields.id, isSaving: true }))
  try {
    dispatch(appendToRunList(await dispatch(saveRun(fields, { envelope, session }))))
    dispatch(removePendingSave(fields.id))
    return true
  } catch {
    dispatch(updatePendingSave({ runId: fields.id, isSaving: false, hasFailed: true }))
    return false
  }
}

/** Tries each failed save again, and resolves to whether all succeeded. */
export const retryFailedSaves = () => async (dispatch, getState) => {
  const failedSaves = selectPendingSaves(getState()).filter(save => save.hasFailed && !save.isSaving)
  return (await Promise.all(failedSaves.map(save => dispatch(attemptSave(save))))).every(Boolean)
}

/**
 * Saves an ended run (see `startActiveRun`), after any whose save failed earlier. On failure it stays in
 * `pendingSaves`.
 */
export const saveTimedRun = ({ runId, session, options, result, beepAt, isAborted }) => dispatch => {
  const { shotMode, sensitivity, startDelayMs, expectedShotCount, reloadShots, transitionShots, parMs, isParOnly } =
    options
  const fields = {
    id: runId,
    sessionId: session.id,
    shotMode,
    sensitivity,
    startDelayMs,
    beepAt,
    expectedShotCount,
    reloadShots,
    transitionShots,
    parMs,
    shots: result?.shots ?? [],
    isStartEstimated: Boolean(result?.isStartEstimated) && !isParOnly,
    ...(isAborted && { status: 'aborted' })
  }
  const pendingSave = { fields, envelope: isParOnly ? undefined : result?.envelope, session }
  dispatch(retryFailedSaves())
  dispatch(addPendingSave(pendingSave))
  return dispatch(attemptSave(pendingSave))
}
