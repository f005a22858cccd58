import { getMaxSessionDate } from '../../domain/sessionDay.js'
import { defineQuery } from '../db/index.js'

export const HAS_RUNS_SQL = 'EXISTS (SELECT 1 FROM runs WHERE runs.sessionId = sessions.id AND runs.deleted = 0)'

/** The `utcOffsetMinutes` of `session`; if that is null, the device's offset at the time its row was written. */
export async function resolveUtcOffset (database, { id, utcOffsetMinutes }) {
  const sql = 'SELECT dayOffsetMinutes FROM sessions WHERE id = ?'
  return utcOffsetMinutes ?? (await database.query(sql, [id]))[0]?.dayOffsetMinutes ?? null
}

async function expandSession (database, session) {
  if (!session) return null
  const [firearm, utcOffsetMinutes] =
    await Promise.all([database.getRecord('firearm', session.firearmId), resolveUtcOffset(database, session)])
  return { ...session, firearm, utcOffsetMinutes }
}

/** The session with its `firearm` (or null), or null if the session is missing or deleted. */
export async function getSession (database, sessionId) {
  return expandSession(database, await database.getRecord('session', sessionId))
}

/** `{ runCount, lastBeepAt }` of a session; `lastBeepAt` is null without runs. */
export async function getRunActivity (database, sessionId) {
  const sql = 'SELECT COUNT(*) AS runCount, MAX(beepAt) AS lastBeepAt FROM runs WHERE sessionId = ? AND deleted = 0'
  return (await database.query(sql, [sessionId]))[0]
}

/** The latest session that matches `condition`, with its `firearm`. Guest and future-dated sessions are excluded. */
export async function getLatestSession (database, nowMs, condition = '1', parameters = []) {
  // The unary plus excludes the index on date, so that SQLite uses the one that matches ORDER BY.
  const clause = `(${condition}) AND isGuest = 0 AND +date <= ? ORDER BY day DESC, date DESC, id DESC LIMIT 1`
  const [session] = await database.findRecords('session', clause, [...parameters, getMaxSessionDate(nowMs)])
  return expandSession(database, session)
}

/** The latest session that has runs, so that one opened by mistake does not replace it; else the latest session. */
export async function getLastPracticedSession (database, nowMs) {
  return (await getLatestSession(database, nowMs, HAS_RUNS_SQL)) ?? getLatestSession(database, nowMs)
}

/** The locations of the latest sessions, most recent first. */
async function getRecentLocations (database) {
  const rows = await database.query('SELECT location FROM sessions WHERE deleted = 0 ORDER BY date DESC LIMIT 100')
  return [...new Set(rows.map(row => row.location).filter(Boolean))]
}

/** Each drill name in use as `{ drillKey, drillType }`, in its latest spelling, most recent first. */
export function getDrillNames (database) {
  // The recursion seeks from one drillKey to the next, where GROUP BY would read every session.
  return database.query(`
    SELECT drillKey, drillType, date AS lastDate FROM sessions WHERE rowid IN (
      WITH RECURSIVE drillKeys (currentKey) AS (
        SELECT '' UNION ALL
        SELECT (SELECT MIN(drillKey) FROM sessions WHERE deleted = 0 AND drillKey > currentKey)
        FROM drillKeys WHERE currentKey IS NOT NULL
      )
      SELECT (
        SELECT rowid FROM sessions WHERE deleted = 0 AND drillKey = currentKey ORDER BY day DESC, date DESC LIMIT 1
      ) FROM drillKeys
    ) ORDER BY date DESC`)
}

export const useSessionQuery = defineQuery('session', getSession)
export const useLastSessionQuery = defineQuery('lastSession', (database, argument, { platform }) =>
  getLastPracticedSession(database, platform.clock.getTime()))
export const useRecentLocationsQuery = defineQuery('recentLocations', getRecentLocations)
export const useDrillNamesQuery = defineQuery('drillNames', getDrillNames)
