// A template holds the fields that a new session inherits from earlier ones.
import { DEFAULT_DRILL_TYPE, getDrillKey } from '../../domain/drillNames.js'
import { createRememberedFields } from '../../domain/drills.js'
import { getMaxSessionDate, isSessionToday } from '../../domain/sessionDay.js'
import { defineQuery } from '../db/index.js'
import { findDrill } from '../drills/index.js'
import { getLastPracticedSession, getLatestSession, getRunActivity, getSession } from './sessionQueries.js'

/** `{ sessionId, usedAt }` of the session that this device last started or timed. Schema version 1 has no `usedAt`. */
export const LAST_QUICK_START_PROPERTY = 'lastQuickStart'

const IS_NOT_IMPORTED_SQL = "NOT EXISTS (SELECT 1 FROM runs WHERE sessionId = sessions.id AND source = 'import')"

/** isFlashEnabled depends on the mode's hearing protection, not on the drill, so the next drill inherits it. */
export async function inheritFlashOption (database, { setup, mode }, nowMs) {
  const session = await getLatestSession(database, nowMs, 'mode = ?', [mode])
  return { ...setup, isFlashEnabled: session?.setup.isFlashEnabled ?? false }
}

/** The latest session of a drill in `mode`: under `drillType`, or else under a name that `drill` had before. */
async function findPreviousSession (database, { drill, drillType, mode }, nowMs) {
  const findSession = (condition, value) =>
    getLatestSession(database, nowMs, `${condition} AND mode = ? AND ${IS_NOT_IMPORTED_SQL}`, [value, mode])
  const session = await findSession('drillKey = ?', getDrillKey(drillType))
  return session || !drill?.id ? session : findSession('INSTR(drillSnapshot, ?)', drill.id)
}

/** The `setup`, `course` and `drillSnapshot` with which the drill named `drillType` starts in `mode`. */
export async function getRememberedFields (database, { drillType, mode }, nowMs) {
  const drill = await findDrill(database, drillType)
  const fields = createRememberedFields(drill, await findPreviousSession(database, { drill, drillType, mode }, nowMs))
  return { ...fields, setup: await inheritFlashOption(database, { setup: fields.setup, mode }, nowMs) }
}

/**
 * The session last started or timed on this device, or the latest session if that is more recent.
 * A session without runs qualifies only for the rest of the day.
 */
export async function getLastUsedSession (database, nowMs) {
  const lastUse = database.getProperty(LAST_QUICK_START_PROPERTY)
  const [usedSession, latestSession] =
    await Promise.all([getSession(database, lastUse?.sessionId), getLatestSession(database, nowMs)])
  const fallbackSession = latestSession && isSessionToday(latestSession, nowMs)
    ? latestSession
    : await getLastPracticedSession(database, nowMs)
  if (!usedSession || usedSession.isGuest) return fallbackSession

  const usedAt = lastUse.usedAt ?? usedSession.date
  if (fallbackSession && (fallbackSession.date > usedAt || usedAt > getMaxSessionDate(nowMs))) return fallbackSession
  const isQualified =
    isSessionToday({ date: usedAt }, nowMs) || (await getRunActivity(database, usedSession.id)).runCount > 0
  return isQualified ? usedSession : fallbackSession
}

/** The template that repeats `session`, which may be null, with `drillType`. An archived firearm is left out. */
export async function getSessionTemplate (database, { session, drillType, mode = session?.mode ?? 'live' }, nowMs) {
  const firearm = session?.firearm?.archived === false ? session.firearm : null
  const rememberedFields = await getRememberedFields(database, { drillType, mode }, nowMs)
  return { firearm, firearmId: firearm?.id ?? null, drillType, mode, ...rememberedFields }
}

/** The current name of the drill of `session`, or DEFAULT_DRILL_TYPE if that drill is deleted. */
async function getCurrentDrillType (database, { drillType, drillSnapshot }) {
  if (!drillSnapshot?.id) return drillType
  const drill = (await database.getRecord('drill', drillSnapshot.id)) ?? (await findDrill(database, drillType))
  return drill?.name ?? DEFAULT_DRILL_TYPE
}

/** The template of Quick Start, with the session that it repeats, or null, as `sourceSession`. */
export async function getQuickStartTemplate (database, nowMs) {
  const session = await getLastUsedSession(database, nowMs)
  const drillType = session ? await getCurrentDrillType(database, session) : DEFAULT_DRILL_TYPE
  return { ...await getSessionTemplate(database, { session, drillType }, nowMs), sourceSession: session }
}

export const loadRememberedFields = drillAndMode => (dispatch, getState, { databaseManager, platform }) =>
  getRememberedFields(databaseManager.getDatabase(), drillAndMode, platform.clock.getTime())

export const useQuickStartTemplateQuery = defineQuery('quickStartTemplate', (database, argument, { platform }) =>
  getQuickStartTemplate(database, platform.clock.getTime()))
export const useRememberedFieldsQuery = defineQuery('rememberedFields', (database, drillAndMode, { platform }) =>
  getRememberedFields(database, drillAndMode, platform.clock.getTime()))
