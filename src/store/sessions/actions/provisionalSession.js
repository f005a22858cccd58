// A session that starts without a form is provisional: it is deleted if the shooter leaves it empty and unedited.
import { runTransaction } from '../../db/index.js'

/** The provisional sessions as they were created. */
const PROVISIONAL_SESSIONS_PROPERTY = 'provisionalSessions'

// A remote edit does not clear the provisional mark, so these fields are compared. The app itself changes the others.
const SHOOTER_FIELDS = ['firearmId', 'drillType', 'location', 'notes', 'isGuest']

const getProvisionalSessions = transaction => transaction.getProperty(PROVISIONAL_SESSIONS_PROPERTY) ?? []

export function addProvisionalMark (transaction, session) {
  transaction.setProperty(PROVISIONAL_SESSIONS_PROPERTY, [...getProvisionalSessions(transaction), session])
}

export function clearProvisionalMark (transaction, sessionId) {
  const sessions = getProvisionalSessions(transaction)
  const otherSessions = sessions.filter(session => session.id !== sessionId)
  if (otherSessions.length < sessions.length) transaction.setProperty(PROVISIONAL_SESSIONS_PROPERTY, otherSessions)
}

async function deleteSessionIfUnused (transaction, createdSession) {
  const session = await transaction.getRecord('session', createdSession.id)
  if (!session) return
  // Deleted records count, because Undo needs their session.
  const selects = ['runs', 'photos', 'tombstones'].map(tableName => `SELECT id FROM ${tableName} WHERE sessionId = ?1`)
  const childRows = await transaction.query(`${selects.join(' UNION ALL ')} LIMIT 1`, [session.id])
  const isUnedited = SHOOTER_FIELDS.every(field => session[field] === createdSession[field])
  if (childRows.length === 0 && isUnedited) await transaction.deleteRecordsIndirectly('session', [session.id])
}

/** Call it only while no Timer is open: a Timer whose session is deleted closes its controller. */
export async function deleteUnusedProvisionalSessions (transaction) {
  for (const session of getProvisionalSessions(transaction)) {
    await deleteSessionIfUnused(transaction, session)
    clearProvisionalMark(transaction, session.id)
  }
}

export const discardProvisionalSession = () => runTransaction(deleteUnusedProvisionalSessions)
