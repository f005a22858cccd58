import { runTransaction } from '../../db/index.js'
import { ROUTINE_PROGRESS_PROPERTY, getRoutineProgress } from '../routineQueries.js'

/** Creates a routine, or changes the one with `fields.id`. */
export const saveRoutine = fields => runTransaction(transaction => transaction.saveRecord('routine', fields))

/** Deletes a routine, and ends it if it is in progress. */
export const deleteRoutine = routineId => runTransaction(transaction => {
  const isInProgress = getRoutineProgress(transaction)?.routine.id === routineId
  if (isInProgress) transaction.setProperty(ROUTINE_PROGRESS_PROPERTY, null)
  return transaction.deleteRecordById('routine', routineId)
})
