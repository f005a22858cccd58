import { createSessionFilter } from '../sessions/index.js'
import { SESSION_TOTALS, createStatsFilter } from '../stats/metrics.js'

/**
 * The totals of the shooter's own sessions that match `filter`, for each day that has a run, oldest first.
 * `firearmName` is null unless every one of those sessions has it.
 */
export async function getDayTotals (database, filter) {
  const { condition, parameters } = createStatsFilter(filter)
  const rows = await database.query(`
    SELECT day, COUNT(DISTINCT drillKey) AS drillCount, SUM(savedRunCount) AS runCount,
      SUM(roundCount * (mode = 'live')) AS liveRoundCount, MAX(totals.runCount + parOnlyRunCount) AS isPracticeDay,
      CASE MIN(IFNULL(firearms.name, '')) WHEN MAX(firearms.name) THEN MAX(firearms.name) END AS firearmName
    FROM ${SESSION_TOTALS} LEFT JOIN firearms ON firearms.id = firearmId
    WHERE ${condition} GROUP BY day ORDER BY day`, parameters)
  return rows.map(row => ({ ...row, isPracticeDay: Boolean(row.isPracticeDay) }))
}

/** The days ('yyyy-MM-dd') that have a session matching `filter`, guest and empty sessions included, oldest first. */
export async function getSessionDays (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  const rows = await database.query(`SELECT DISTINCT day FROM sessions WHERE ${condition} ORDER BY day`, parameters)
  return rows.map(row => row.day)
}

/** As getSessionDays, for months ('yyyy-MM'). */
export async function getSessionMonths (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  // The recursion seeks from one month to the next, where DISTINCT would read every session.
  const rows = await database.query(`
    SELECT month FROM (
      WITH RECURSIVE months (month) AS (
        SELECT '' UNION ALL
        SELECT (SELECT SUBSTR(day, 1, 7) FROM sessions WHERE ${condition} AND day > month || '-31' ORDER BY day LIMIT 1)
        FROM months WHERE month IS NOT NULL
      ) SELECT month FROM months
    ) WHERE month <> ''`, parameters)
  return rows.map(row => row.month)
}
