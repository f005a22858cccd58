import { IS_PRACTICE, SESSION_TOTALS, createStatsFilter } from './metrics.js'

/** `sessionCount`, `dayCount` and `liveRounds` (`[{ firearmId, roundCount }]`, highest first) within `filter`. */
export async function getPracticeVolume (database, filter) {
  const { condition, parameters } = createStatsFilter(filter)
  const [[counts], liveRounds] = await Promise.all([
    database.query(`
      SELECT COUNT(*) AS sessionCount, COUNT(DISTINCT day) AS dayCount FROM ${SESSION_TOTALS}
      WHERE ${condition} AND ${IS_PRACTICE}`, parameters),
    database.query(`
      SELECT firearmId, SUM(roundCount) AS roundCount FROM ${SESSION_TOTALS}
      WHERE ${condition} AND mode = 'live' AND totals.roundCount > 0
      GROUP BY firearmId ORDER BY 2 DESC, firearmId`, parameters)
  ])
  return { ...counts, liveRounds }
}

/** Each practiced drill as `{ drillKey, drillType, sessionCount, lastDay }`, the latest first. */
export function getPracticedDrills (database) {
  const { condition } = createStatsFilter()
  // Beside a single MAX(), SQLite takes the other columns from the row that holds the maximum.
  return database.query(`
    SELECT drillKey, drillType, sessionCount, lastDay FROM (
      SELECT drillKey, drillType, COUNT(*) AS sessionCount, day AS lastDay, MAX(date) AS lastDate
      FROM ${SESSION_TOTALS} WHERE ${condition} AND ${IS_PRACTICE} GROUP BY drillKey
    ) ORDER BY lastDate DESC`)
}
