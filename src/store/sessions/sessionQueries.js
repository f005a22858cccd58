import { timerSetupSchema } from '@beepmark/protocol'

import { DEFAULT_DRILL_TYPE } from '../../domain/drillNames.js'
import { defineQuery } from '../db/index.js'

export const LAST_QUICK_START_PROPERTY = 'lastQuickStart'

async function attachFirearm (database, session) {
  return session ? { ...session, firearm: await database.getRecord('firearm', session.firearmId) } : null
}

/** The session with its `firearm` (or null), or null if the session is missing or deleted. */
export async function getSession (database, sessionId) {
  return attachFirearm(database, await database.getRecord('session', sessionId))
}

export async function getLatestSession (database, condition = '1') {
  const [session] = await database.findRecords('session', `${condition} ORDER BY date DESC, id DESC LIMIT 1`)
  return attachFirearm(database, session)
}

/** The latest session that has runs, so that one opened by mistake does not replace it; else the latest session. */
export async function getLastPracticedSession (database) {
  return (
    (await getLatestSession(database, 'EXISTS (SELECT 1 FROM sessionTotals WHERE sessionId = sessions.id)')) ??
    getLatestSession(database)
  )
}

/** What Quick Start reuses: the set-up of the session last started on this device, else of the latest session. */
export async function getQuickStartTemplate (database) {
  const session =
    (await getSession(database, database.getProperty(LAST_QUICK_START_PROPERTY)?.sessionId)) ??
    (await getLatestSession(database))
  const firearm = session?.firearm?.archived === false ? session.firearm : null
  return {
    firearm,
    firearmId: firearm?.id ?? null,
    drillType: session?.drillType ?? DEFAULT_DRILL_TYPE,
    mode: session?.mode ?? 'live',
    setup: session?.setup ?? timerSetupSchema.parse({})
  }
}

/** The locations of the latest sessions, most recent first. */
export async function getRecentLocations (database) {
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
        SELECT (SELECT MIN(drillKey) FROM sessions WHERE deleted = 0 AND drillKey > currentKey) FROM drillKeys WHERE currentKey IS NOT NULL
      )
      SELECT (SELECT rowid FROM sessions WHERE deleted = 0 AND drillKey = currentKey ORDER BY date DESC LIMIT 1) FROM drillKeys
    ) ORDER BY date DESC`)
}

export const useSessionQuery = defineQuery('session', getSession)
export const useLastSessionQuery = defineQuery('lastSession', getLastPracticedSession)
export const useQuickStartTemplateQuery = defineQuery('quickStartTemplate', getQuickStartTemplate)
export const useRecentLocationsQuery = defineQuery('recentLocations', getRecentLocations)
export const useDrillNamesQuery = defineQuery('drillNames', getDrillNames)
