import { runTransaction } from '../../db/index.js'

/** Creates a routine, or changes the one with `fields.id`. */
export const saveRoutine = fields => runTransaction(transaction => transaction.saveRecord('routine', fields))

export const deleteRoutine = routineId =>
  runTransaction(transaction => transaction.deleteRecordById('routine', routineId))
