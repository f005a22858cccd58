import { original } from '@reduxjs/toolkit'

import { annotateRuns } from '../../../domain/runResult.js'
import { updateQueryResult } from '../../db/index.js'
import { saveRun } from '../../runs/index.js'
import { selectPendingSaves, timerSlice } from '../timerSlice.js'

const { addPendingSave, removePendingSave, updatePendingSave } = timerSlice.actions

// The Timer shows a pending run until the list has it, so the list is updated without waiting for its refetch.
const appendToRunList = run => updateQueryResult('sessionRuns', run.sessionId, runs => {
  if (runs.every(({ id }) => id !== run.id)) runs.push(annotateRuns([...original(runs), run]).at(-1))
})

const attemptSave = pendingSave => async (dispatch, getState, { databaseManager }) => {
  const { fields, detection, envelope, session, isRecovered } = pendingSave
  dispatch(updatePendingSave({ runId: fields.id, isSaving: true }))
  try {
    // The process can be killed between the commit and the journal update.
    const isSaved = isRecovered && await databaseManager.getDatabase().getRecord('run', fields.id)
    if (!isSaved) dispatch(appendToRunList(await dispatch(saveRun(fields, { detection, envelope, session }))))
    dispatch(removePendingSave(fields.id))
    return true
  } catch {
    dispatch(updatePendingSave({ runId: fields.id, isSaving: false, hasFailed: true }))
    return false
  }
}

/** Retries each failed or recovered save, and resolves to whether all succeeded. */
export const retryFailedSaves = () => async (dispatch, getState) => {
  const failedSaves = selectPendingSaves(getState()).filter(save => !save.isSaving)
  return (await Promise.all(failedSaves.map(save => dispatch(attemptSave(save))))).every(Boolean)
}

/** Saves `{ fields, envelope, session }` after any run whose save failed. On failure it stays in `pendingSaves`. */
export const saveTimedRun = pendingSave => dispatch => {
  dispatch(retryFailedSaves())
  dispatch(addPendingSave(pendingSave))
  return dispatch(attemptSave(pendingSave))
}
