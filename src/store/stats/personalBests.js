import { LIMITS } from '@beepmark/protocol'
import { groups, max, sort } from 'd3-array'

import { createSessionFilter } from '../sessions/index.js'
import { createComparableSessionFilter } from './comparableSessions.js'
import { JOIN_COMPLETE_RUNS, METRICS, METRIC_NAMES, SESSION_TOTALS } from './metrics.js'

const PERSONAL_BEST_METRICS = METRIC_NAMES.filter(metric => METRICS[metric].best)

// Ranks by the digits that the shooter sees, lowest first, so that an invisible gain is a tie.
function createRankSql (metric, fieldName) {
  const { isTime, [fieldName]: value } = METRICS[metric]
  return isTime ? `(${value} + 5) / 10` : `-ROUND(${value} * 10000)`
}

/** The metrics among 'firstShot', 'total' and 'hitFactor' in which a run beats every earlier run of its drill, firearm and mode. */
export async function getPersonalBestsForRun (database, runId) {
  const rankColumns = PERSONAL_BEST_METRICS.map(metric => `${createRankSql(metric, 'runValue')} AS ${metric}Rank`)
  const [run] = await database.query(`
    SELECT drillType, firearmId, mode, beepAt, shotCount, ${rankColumns.join(', ')} FROM sessions ${JOIN_COMPLETE_RUNS}
    WHERE sessions.id = (SELECT sessionId FROM runs WHERE id = ?) AND sessions.deleted = 0
      AND runs.id = ? AND isStartEstimated = 0`, [runId, runId])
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
    const isEqualOrBetter = ['best', 'runValue'].map(name => `${createRankSql(metric, name)} <= CAST(? AS REAL)`).join(' AND ')
    if (rank === null || await hasEarlierRun(isEqualOrBetter, [rank, rank])) return false
    // Even without an expected shot count, a run with fewer shots than every earlier one has too few for a best total.
    const maxShotCount = metric === 'total' && run.shotCount > 0 ? run.shotCount : LIMITS.shotsPerRun
    return hasEarlierRun(`${METRICS[metric].runValue} IS NOT NULL AND shotCount <= ?`, [maxShotCount])
  }

  const results = await Promise.all(PERSONAL_BEST_METRICS.map(isPersonalBest))
  return PERSONAL_BEST_METRICS.filter((metric, index) => results[index])
}

/**
 * The bests within `filter` as `[{ drillKey, drillType, firearmId, mode, bests }]`, the most recently improved first.
 * `bests` is `[{ metric, value, isEstimated, sessionId, date }]`.
 */
export async function getPersonalBests (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  const rowSets = await Promise.all(PERSONAL_BEST_METRICS.map(metric => {
    const { isTime, best, isBestEstimated } = METRICS[metric]
    // Beside a single MIN(), SQLite takes the other columns from the row that holds the minimum. A measured start wins a tie.
    return database.query(`
      SELECT '${metric}' AS metric, drillKey, drillType, firearmId, mode, sessionId, date, ${best} AS value,
        ${isBestEstimated} AS isEstimated, MIN(${isTime ? `2 * ${best} + ${isBestEstimated}` : `-${best}`})
      FROM ${SESSION_TOTALS} WHERE ${condition} AND ${best} IS NOT NULL GROUP BY drillKey, firearmId, mode`, parameters)
  }))

  const entries = groups(rowSets.flat(), row => `${row.mode} ${row.firearmId} ${row.drillKey}`).map(([, rows]) => {
    const [{ drillKey, drillType, firearmId, mode }] = rows
    const bests = rows.map(({ metric, value, isEstimated, sessionId, date }) =>
      ({ metric, value, isEstimated: Boolean(isEstimated), sessionId, date }))
    return { drillKey, drillType, firearmId, mode, bests }
  })
  return sort(entries, entry => max(entry.bests, best => best.date)).reverse()
}
