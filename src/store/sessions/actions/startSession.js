import { getDrillKey } from '../../../domain/drillNames.js'
import { createDateFields, isSessionToday } from '../../../domain/sessionDay.js'
import { runTransaction } from '../../db/index.js'
import { createSessionFilter } from '../sessionFilter.js'
import { getLatestSession, getRunActivity } from '../sessionQueries.js'
import {
  LAST_QUICK_START_PROPERTY,
  getLastUsedSession,
  getQuickStartTemplate,
  getRememberedFields,
  getSessionTemplate
} from '../templateQueries.js'
import { addProvisionalMark, deleteUnusedProvisionalSessions } from './provisionalSession.js'

/** Makes `session` the one that Quick Start repeats, unless it is a guest's. */
export function markSessionUsed (transaction, session, nowMs) {
  if (session.isGuest) return
  transaction.setProperty(LAST_QUICK_START_PROPERTY, { sessionId: session.id, usedAt: new Date(nowMs).toISOString() })
}

/** Creates a provisional session from `template`, at the location of today's latest session in the same mode. */
export async function insertProvisionalSession (transaction, template, nowMs) {
  const { firearmId, drillType, mode, setup, course, drillSnapshot, isGuest } = template
  const latestSession = await getLatestSession(transaction, nowMs, 'mode = ?', [mode])
  const location = latestSession && isSessionToday(latestSession, nowMs) ? latestSession.location : ''
  const session = await transaction.saveRecord('session', {
    firearmId, drillType, mode, setup, course, drillSnapshot, isGuest, location, ...createDateFields(nowMs)
  })
  addProvisionalMark(transaction, session)
  return session
}

/** Creates a session. `fields.date` defaults to now, and `fields.setup` overrides the drill's remembered set-up. */
export const startSession = fields => runTransaction(async (transaction, { platform }) => {
  const nowMs = platform.clock.getTime()
  await deleteUnusedProvisionalSessions(transaction)
  const rememberedFields = await getRememberedFields(transaction, fields, nowMs)
  const session = await transaction.saveRecord('session', {
    ...rememberedFields,
    ...fields,
    ...createDateFields(fields.date ?? nowMs),
    setup: { ...rememberedFields.setup, ...fields.setup }
  })
  markSessionUsed(transaction, session, nowMs)
  return session
})

/** Repeats the last used session with the current version of its drill. Today's is reused while it has no runs. */
export const startQuickSession = () => runTransaction(async (transaction, { platform }) => {
  const nowMs = platform.clock.getTime()
  const { sourceSession: session, ...template } = await getQuickStartTemplate(transaction, nowMs)
  const isReusable =
    session?.firearmId === template.firearmId &&
    isSessionToday(session, nowMs) &&
    (await getRunActivity(transaction, session.id)).runCount === 0
  if (!isReusable) return insertProvisionalSession(transaction, template, nowMs)
  const hasEditableDrill = Boolean(template.drillSnapshot?.id ?? session.drillSnapshot?.id)
  return hasEditableDrill ? transaction.saveRecord('session', { ...template, id: session.id }) : session
})

/** Starts `drillType` with its remembered set-up. `mode` and `firearmId` default to those of its latest session. */
export const startDrill = ({ drillType, mode, firearmId }) => runTransaction(async (transaction, { platform }) => {
  const nowMs = platform.clock.getTime()
  const { condition, parameters } = createSessionFilter({ drillKey: getDrillKey(drillType), mode })
  const session =
    (await getLatestSession(transaction, nowMs, condition, parameters)) ??
    (await getLastUsedSession(transaction, nowMs))
  const template = await getSessionTemplate(transaction, { session, drillType, mode: mode ?? undefined }, nowMs)
  const firearm = await transaction.getRecord('firearm', firearmId)
  const firearmFields = firearm?.archived === false && { firearmId }
  return insertProvisionalSession(transaction, { ...template, ...firearmFields }, nowMs)
})
