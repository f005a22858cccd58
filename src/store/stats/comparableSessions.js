import { getDrillKey } from '../../domain/drillNames.js'
import { NO_FIREARM } from '../sessions/index.js'
import { SESSION_TOTALS, createStatsFilter } from './metrics.js'

/** The WHERE condition for the sessions with the same drill, firearm and mode as `session`. */
export function createComparableSessionFilter (session) {
  return createStatsFilter({
    drillKey: getDrillKey(session.drillType),
    firearmId: session.firearmId ?? NO_FIREARM,
    mode: session.mode
  })
}

/** The average first shot of the latest comparable session before `sessionId` at the same distance, or null. */
export async function getPreviousAverageFirstShotMs (database, sessionId) {
  const session = await database.getRecord('session', sessionId)
  if (!session || session.isGuest) return null
  const { condition, parameters } = createComparableSessionFilter(session)
  const [row] = await database.query(`
    SELECT 1.0 * firstShotSumMs / firstShotCount AS averageMs FROM ${SESSION_TOTALS}
    WHERE ${condition} AND date || id < ? AND firstShotCount > 0
      AND comparedDistance = (SELECT comparedDistance FROM sessionTotals WHERE sessionId = ?)
    ORDER BY day DESC, date DESC, id DESC LIMIT 1`, [...parameters, session.date + session.id, session.id])
  return row?.averageMs ?? null
}
