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
  // Deleted rows count, because Undo needs their session.
  const childRows = await transaction.query(
    'SELECT id FROM runs WHERE sessionId = ?1 UNION ALL SELECT id FROM photos WHERE sessionId = ?1 LIMIT 1',
    [session.id]
  )
  if (childRows.length === 0 && session.notes === '') await transaction.deleteRecordsIndirectly('session', [session.id])
  clearProvisionalMark(transaction, session.id)
}

export const discardProvisionalSession = () => runTransaction(deleteUnusedProvisionalSession)
