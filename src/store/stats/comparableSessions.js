import { getDrillKey } from '../../domain/drillNames.js'
import { NO_FIREARM, createSessionFilter } from '../sessions/index.js'
import { SESSION_TOTALS } from './metrics.js'
import { getSessionStats } from './summaryStats.js'

/** The WHERE condition for the sessions with the same drill, firearm and mode as `session`. */
export function createComparableSessionFilter (session) {
  return createSessionFilter({
    drillKey: getDrillKey(session.drillType),
    firearmId: session.firearmId ?? NO_FIREARM,
    mode: session.mode
  })
}

/** The average first shot of the latest comparable session before `sessionId` that has one, or null. */
export async function getPreviousAverageFirstShotMs (database, sessionId) {
  const session = await database.getRecord('session', sessionId)
  if (!session) return null
  const { condition, parameters } = createComparableSessionFilter(session)
  const [previousSession] = await database.query(`
    SELECT id FROM ${SESSION_TOTALS} WHERE ${condition} AND date <= ? AND (date < ? OR id < ?) AND firstShotCount > 0
    ORDER BY date DESC, id DESC LIMIT 1`, [...parameters, session.date, session.date, session.id])
  return previousSession ? (await getSessionStats(database, previousSession.id)).averageFirstShotMs : null
}
