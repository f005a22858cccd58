import { createCodedError } from '../../../tools/errors.js'
import { runTransaction } from '../../db/index.js'

/** Creates a firearm, or changes the one with `fields.id`. */
export const saveFirearm = fields => runTransaction(transaction => transaction.saveRecord('firearm', fields))

/** Deletes a firearm. Rejects with code 'firearm_in_use' while a session refers to it. */
export const deleteFirearm = firearmId => runTransaction(async transaction => {
  const sessions = await transaction.findRecords('session', 'firearmId = ? LIMIT 1', [firearmId])
  if (sessions.length > 0) {
    throw createCodedError('firearm_in_use', `Firearm ${firearmId} is referenced by session ${sessions[0].id}`)
  }
  return transaction.deleteRecordById('firearm', firearmId)
})
