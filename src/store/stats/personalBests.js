import { LIMITS } from '@beepmark/protocol'
import { groups, max, sort } from 'd3-array'

import { BEST_CANDIDATE_SQL } from '../db/migrations/version1Totals.js'
import { createSessionFilter } from '../sessions/index.js'
import { createComparableSessionFilter } from './comparableSessions.js'
import { JOIN_COMPLETE_RUNS, METRICS, SESSION_TOTALS } from './metrics.js'

const PERSONAL_BEST_METRICS = Object.keys(BEST_CANDIDATE_SQL)

// Ranks by the digits that the shooter sees, lowest first, so that an invisible gain is a tie.
function createRankSql (metric, valueSql) {
  return METRICS[metric].isTime ? `(${valueSql} + 5) / 10` : `-ROUND(${valueSql} * 10000)`
}

/**
 * The metrics among 'firstShot', 'total' and 'hitFactor' in which a run beats every earlier run of its drill, firearm
 * and mode.
 */
export async function getPersonalBestsForRun (database, runId) {
  const rankColumns = PERSONAL_BEST_METRICS.map(
    metric => `${createRankSql(metric, BEST_CANDIDATE_SQL[metric])} AS ${metric}Rank`
  )
  const [run] = await database.query(
    `
    SELECT drillType, firearmId, mode, beepAt, shotCount, ${rankColumns.join(', ')} FROM ${SESSION_TOTALS} ${JOIN_COMPLETE_RUNS}
    WHERE sessions.id = (SELECT sessionId FROM runs WHERE id = ?) AND sessions.deleted = 0 AND runs.id = ?`,
    [runId, runId]
  )
  if (!run) return []

  const { condition, parameters } = createComparableSessionFilter(run)
  async function hasEarlierRun (runCondition, operands) {
    const rows = await database.query(`
      SELECT 1 FROM ${SESSION_TOTALS} ${JOIN_COMPLETE_RUNS}
      WHERE ${condition} AND ${runCondition} AND (beepAt < ? OR (beepAt = ? AND runs.id < ?))
      ORDER BY date DESC LIMIT 1`, [...parameters, ...operands, run.beepAt, run.beepAt, runId])
    return rows.length > 0
  }

  async function isPersonalBest (metric) {
    const rank = run[`${metric}Rank`]
    // The condition on the session's best skips the runs of every session that cannot hold an equal or better one.
    const isEqualOrBetter = [METRICS[metric].best, BEST_CANDIDATE_SQL[metric]]
      .map(valueSql => `${createRankSql(metric, valueSql)} <= CAST(? AS REAL)`).join(' AND ')
    if (rank === null || await hasEarlierRun(isEqualOrBetter, [rank, rank])) return false
    // The first run of a session sets its usualShotCount, so a total also needs an earlier run without more shots.
    const maxShotCount = metric === 'total' && run.shotCount > 0 ? run.shotCount : LIMITS.shotsPerRun
    return hasEarlierRun(`${BEST_CANDIDATE_SQL[metric]} IS NOT NULL AND shotCount <= ?`, [maxShotCount])
  }

  const results = await Promise.all(PERSONAL_BEST_METRICS.map(isPersonalBest))
  return PERSONAL_BEST_METRICS.filter((metric, index) => results[index])
}

/**
 * The bests within `filter` as `[{ drillKey, drillType, firearmId, mode, bests }]`, the most recently improved first.
 * `bests` is `[{ metric, value, sessionId, date }]`.
 */
export async function getPersonalBests (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  const rowSets = await Promise.all(PERSONAL_BEST_METRICS.map(metric => {
    const { best } = METRICS[metric]
    // Beside a single MIN(), SQLite takes the other columns from the row that holds the minimum.
    // A Julian day is below 1e7, so it only gives a tie to the earlier session.
    return database.query(`
      SELECT '${metric}' AS metric, drillKey, drillType, firearmId, mode, sessionId, date, ${best} AS value,
        MIN(${createRankSql(metric, best)} * 1e7 + JULIANDAY(date))
      FROM ${SESSION_TOTALS} WHERE ${condition} AND ${best} IS NOT NULL GROUP BY drillKey, firearmId, mode`, parameters)
  }))

  const entries = groups(rowSets.flat(), row => `${row.mode} ${row.firearmId} ${row.drillKey}`).map(([, rows]) => {
    const [{ drillKey, drillType, firearmId, mode }] = rows
    const bests = rows.map(({ metric, value, sessionId, date }) => ({ metric, value, sessionId, date }))
    return { drillKey, drillType, firearmId, mode, bests }
  })
  return sort(entries, entry => max(entry.bests, best => best.date)).reverse()
}
