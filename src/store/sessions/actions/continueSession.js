import { createDateFields, isSessionToday } from '../../../domain/sessionDay.js'
import { SERVER_OFFSET_PROPERTY, runTransaction } from '../../db/index.js'
import { getRunActivity } from '../sessionQueries.js'
import { LAST_QUICK_START_PROPERTY, getLastUsedSession, getRememberedFields } from '../templateQueries.js'
import { insertProvisionalSession, markSessionUsed } from './startSession.js'

/** The id of the session of the current step of the routine in progress. */
export const ROUTINE_SESSION_PROPERTY = 'routineSessionId'

// Exceeds any break within a practice, and is below an overnight gap.
const MAX_IDLE_MS = 4 * 3_600_000

async function resolveCurrentSession (transaction, session, nowMs) {
  if (isSessionToday(session, nowMs)) return session
  const { lastBeepAt } = await getRunActivity(transaction, session.id)
  // Using createdAt instead of date keeps a newly backdated session from counting as idle. It is in server time.
  const createdAtMs = Date.parse(session.createdAt) - (transaction.getProperty(SERVER_OFFSET_PROPERTY) ?? 0)
  const lastActivityMs = lastBeepAt ? Date.parse(lastBeepAt) : createdAtMs
  if (Math.abs(nowMs - lastActivityMs) < MAX_IDLE_MS) return session

  const photos = await transaction.findRecords('photo', 'sessionId = ? LIMIT 1', [session.id])
  const isEmpty = !lastBeepAt && photos.length === 0 && session.notes === ''
  return isEmpty
    ? transaction.saveRecord('session', { id: session.id, ...createDateFields(nowMs) })
    : insertProvisionalSession(transaction, session, nowMs)
}

async function isMarkedUsed (transaction, sessionId, nowMs) {
  return transaction.getProperty(LAST_QUICK_START_PROPERTY)?.sessionId === sessionId &&
    (await getLastUsedSession(transaction, nowMs))?.id === sessionId
}

/**
 * Resolves with the session of a run that starts now on the Timer of `session`. A session of another day that has been
 * idle for MAX_IDLE_MS is continued in a copy, or redated if it is empty. A failed write must not block the run, and
 * resolves with `session`.
 */
export const continueSession = session => dispatch => dispatch(runTransaction(async (transaction, { platform }) => {
  const nowMs = platform.clock.getTime()
  // The caller's copy can predate an edit in Timer setup.
  const storedSession = await transaction.getRecord('session', session.id)
  const currentSession = await resolveCurrentSession(transaction, storedSession ?? session, nowMs)
  if (currentSession.id !== session.id && transaction.getProperty(ROUTINE_SESSION_PROPERTY) === session.id) {
    transaction.setProperty(ROUTINE_SESSION_PROPERTY, currentSession.id)
  }
  if (!await isMarkedUsed(transaction, currentSession.id, nowMs)) markSessionUsed(transaction, currentSession, nowMs)
  return currentSession
})).catch(() => session)

/**
 * Resolves with the session that continues `session` in `mode`, with the drill's remembered set-up for that mode.
 * Runs keep the mode in which they were shot, so a session that has any is continued in a new one.
 */
export const changeSessionMode = (session, mode) => runTransaction(async (transaction, { platform }) => {
  const nowMs = platform.clock.getTime()
  const fields = { mode, ...await getRememberedFields(transaction, { drillType: session.drillType, mode }, nowMs) }
  const { runCount } = await getRunActivity(transaction, session.id)
  return runCount === 0
    ? transaction.saveRecord('session', { id: session.id, ...fields })
    : insertProvisionalSession(transaction, { ...session, ...fields }, nowMs)
})
