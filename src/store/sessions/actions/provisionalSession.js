// A session that starts without a form is provisional: it is deleted if the shooter leaves it empty and unedited.
import { runTransaction } from '../../db/index.js'

/** The provisional session as it was created. */
export const PROVISIONAL_SESSION_PROPERTY = 'provisionalSession'

// A remote edit does not clear the provisional mark, so these fields are compared. The app itself changes the others.
const SHOOTER_FIELDS = ['firearmId', 'drillType', 'location', 'notes', 'isGuest']

export function clearProvisionalMark (transaction, sessionId) {
  if (transaction.getProperty(PROVISIONAL_SESSION_PROPERTY)?.id === sessionId) {
    transaction.setProperty(PROVISIONAL_SESSION_PROPERTY, null)
  }
}

export async function deleteUnusedProvisionalSession (transaction) {
  const createdSession = transaction.getProperty(PROVISIONAL_SESSION_PROPERTY)
  const session = await transaction.getRecord('session', createdSession?.id)
  if (!session) return
  // Deleted records count, because Undo needs their session.
  const selects = ['runs', 'photos', 'tombstones'].map(tableName => `SELECT id FROM ${tableName} WHERE sessionId = ?1`)
  const childRows = await transaction.query(`${selects.join(' UNION ALL ')} LIMIT 1`, [session.id])
  const isUnedited = SHOOTER_FIELDS.every(field => session[field] === createdSession[field])
  if (childRows.length === 0 && isUnedited) await transaction.deleteRecordsIndirectly('session', [session.id])
  clearProvisionalMark(transaction, session.id)
}

export const discardProvisionalSession = () => runTransaction(deleteUnusedProvisionalSession)
