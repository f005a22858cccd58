import { createSessionFilter } from '../sessions/index.js'
import { SESSION_TOTALS } from './metrics.js'

/** `{ dayCount, liveRounds }` within `filter`. `liveRounds` is `[{ firearmId, roundCount }]`, highest first. */
export async function getPracticeVolume (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  const [dateRows, liveRounds] = await Promise.all([
    database.query(
      `SELECT date FROM ${SESSION_TOTALS} WHERE ${condition} AND runCount + parOnlyRunCount > 0`,
      parameters
    ),
    database.query(
      `
      SELECT firearmId, SUM(roundCount) AS roundCount FROM ${SESSION_TOTALS}
      WHERE ${condition} AND mode = 'live' AND totals.roundCount > 0 GROUP BY firearmId ORDER BY 2 DESC, firearmId`,
      parameters
    )
  ])
  // Days are derived here and not with SQLite's 'localtime', so that they use the time zone of every displayed date.
  const localMidnights = new Set(dateRows.map(row => new Date(row.date).setHours(0, 0, 0, 0)))
  return { dayCount: localMidnights.size, liveRounds }
}
