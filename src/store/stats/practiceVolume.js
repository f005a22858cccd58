import { SESSION_TOTALS, createStatsFilter } from './metrics.js'

/** `{ dayCount, liveRounds }` within `filter`. `liveRounds` is `[{ firearmId, roundCount }]`, highest first. */
export async function getPracticeVolume (database, filter) {
  const { condition, parameters } = createStatsFilter(filter)
  const [[{ dayCount }], liveRounds] = await Promise.all([
    database.query(`
      SELECT COUNT(DISTINCT day) AS dayCount FROM ${SESSION_TOTALS}
      WHERE ${condition} AND runCount + parOnlyRunCount > 0`, parameters),
    database.query(`
      SELECT firearmId, SUM(roundCount) AS roundCount FROM ${SESSION_TOTALS}
      WHERE ${condition} AND mode = 'live' AND totals.roundCount > 0
      GROUP BY firearmId ORDER BY 2 DESC, firearmId`, parameters)
  ])
  return { dayCount, liveRounds }
}
