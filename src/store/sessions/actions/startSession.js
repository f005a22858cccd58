import { isSameDay } from 'date-fns/isSameDay'

import { runTransaction } from '../../db/index.js'
import { LAST_QUICK_START_PROPERTY, getLatestSession, getQuickStartTemplate } from '../sessionQueries.js'

async function saveStartedSession (transaction, fields) {
  const session = await transaction.saveRecord('session', fields)
  transaction.setProperty(LAST_QUICK_START_PROPERTY, { sessionId: session.id })
  return session
}

async function isSessionReusable (transaction, session, template) {
  if (['drillType', 'mode', 'firearmId'].some(name => session[name] !== template[name])) return false
  const runs = await transaction.findRecords('run', 'sessionId = ? LIMIT 1', [session.id])
  return runs.length === 0
}

/** Creates a session and makes it the template for Quick Start. */
export const startSession = fields => runTransaction(transaction => saveStartedSession(transaction, fields))

/**
 * Returns today's latest session if it has no runs and the template's drill, mode and firearm, else a new session from
 * the template.
 */
export const startQuickSession = () => runTransaction(async (transaction, { platform }) => {
  const now = new Date(platform.clock.getTime())
  const [template, latestSession] = await Promise.all([
    getQuickStartTemplate(transaction),
    getLatestSession(transaction)
  ])
  const todaySession = latestSession && isSameDay(latestSession.date, now) ? latestSession : null
  if (todaySession && await isSessionReusable(transaction, todaySession, template)) return todaySession
  const location = todaySession?.mode === template.mode ? todaySession.location : ''
  return saveStartedSession(transaction, { ...template, location, date: now.toISOString() })
})
