// A session that starts without a form is provisional: it is deleted if the shooter leaves it empty and unedited.
import { runTransaction } from '../../db/index.js'

export const PROVISIONAL_SESSION_PROPERTY = 'provisionalSessionId'

export function clearProvisionalMark (transaction, sessionId) {
  if (transaction.getProperty(PROVISIONAL_SESSION_PROPERTY) === sessionId) {
    transaction.setProperty(PROVISIONAL_SESSION_PROPERTY, null)
  }
}

export async function deleteUnusedProvisionalSession (transaction) {
  const session = await transaction.getRecord('session', transaction.getProperty(PROVISIONAL_SESSION_PROPERTY))
  if (!session) return
  // Deleted records count, because Undo needs their session.
  const selects = ['runs', 'photos', 'tombstones'].map(tableName => `SELECT id FROM ${tableName} WHERE sessionId = ?1`)
  const childRows = await transaction.query(`${selects.join(' UNION ALL ')} LIMIT 1`, [session.id])
  if (childRows.length === 0 && session.notes === '') await transaction.deleteRecordsIndirectly('session', [session.id])
  clearProvisionalMark(transaction, session.id)
}

export const discardProvisionalSession = () => runTransaction(deleteUnusedProvisionalSession)
