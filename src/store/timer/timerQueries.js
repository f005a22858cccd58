import { startOfMonth } from 'date-fns/startOfMonth'
import { subMonths } from 'date-fns/subMonths'

import { getDrillKey } from '../../domain/drillNames.js'
import { defineQuery } from '../db/index.js'

const PAR_HISTORY_MONTH_COUNT = 3

/** `{ date, utcOffsetMinutes, parMs }` of the first comparable par-only run in the months before a session, or null. */
async function getEarlierPar (database, sessionId) {
  const { drillType, mode, date, setup, isGuest } = await database.getRecord('session', sessionId)
  if (isGuest) return null
  const endDate = startOfMonth(date)
  const [row = null] = await database.query(`
    SELECT sessions.date, sessions.utcOffsetMinutes, runs.parMs
    FROM sessions CROSS JOIN runs ON runs.sessionId = sessions.id
    WHERE sessions.deleted = 0 AND sessions.drillKey = ? AND sessions.mode = ? AND sessions.isGuest = 0
      AND sessions.date >= ? AND sessions.date < ?
      AND runs.deleted = 0 AND runs.isParOnly = 1
      AND IFNULL(runs.expectedShotCount, 0) = CAST(? AS INTEGER) AND IFNULL(runs.distance, 0) = CAST(? AS INTEGER)
    ORDER BY sessions.date, runs.beepAt LIMIT 1`, [
    getDrillKey(drillType),
    mode,
    subMonths(endDate, PAR_HISTORY_MONTH_COUNT).toISOString(),
    endDate.toISOString(),
    // Android binds a null SELECT parameter as '', so 0 stands for null.
    setup.expectedShotCount ?? 0,
    setup.distance ?? 0
  ])
  return row
}

export const useEarlierParQuery = defineQuery('earlierPar', getEarlierPar)
