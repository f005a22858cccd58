import { LIMITS } from '@beepmark/protocol'

import { createComparableSessionFilter } from './comparableSessions.js'
import { COMPLETE_RUNS, METRICS } from './runMetricSql.js'

export const PERSONAL_BEST_METRICS = ['firstShot', 'total', 'hitFactor']

// Ranks a run by the digits that the shooter sees, lowest first, so that an invisible gain is a tie.
function createRankSql (metric) {
  const { value, isHigherBetter } = METRICS[metric]
  return isHigherBetter ? `-ROUND(${value} * 10000)` : `(${value} + 5) / 10`
}

/** The metrics in which a run beats every earlier run of the same drill, firearm and mode. */
export async function getPersonalBestsForRun (database, runId) {
  const [run] = await database.query(`
    SELECT drillType, firearmId, mode, beepAt, shotCount,
      ${PERSONAL_BEST_METRICS.map(metric => `${createRankSql(metric)} AS ${metric}Rank`).join(', ')}
    FROM ${COMPLETE_RUNS}
    WHERE sessions.id = (SELECT sessionId FROM runs WHERE id = ?) AND sessions.deleted = 0 AND runs.id = ? AND isStartEstimated = 0`,
  [runId, runId])
  if (!run) return []

  const { condition, parameters } = createComparableSessionFilter(run)
  async function hasEarlierRun (runCondition, operand) {
    const rows = await database.query(`
      SELECT 1 FROM ${COMPLETE_RUNS}
      WHERE ${condition} AND ${runCondition} AND (beepAt < ? OR (beepAt = ? AND runs.id < ?))
      ORDER BY sessions.date DESC LIMIT 1`, [...parameters, operand, run.beepAt, run.beepAt, runId])
    return rows.length > 0
  }

  async function isPersonalBest (metric) {
    const rank = run[`${metric}Rank`]
    if (rank === null || await hasEarlierRun(`${createRankSql(metric)} <= CAST(? AS REAL)`, rank)) return false
    // Without an expected shot count, a total is shorter merely because the run has fewer shots than every earlier one.
    const maxShotCount = metric === 'total' && run.shotCount > 0 ? run.shotCount : LIMITS.shotsPerRun
    return hasEarlierRun(`${createRankSql(metric)} IS NOT NULL AND shotCount <= ?`, maxShotCount)
  }

  const results = await Promise.all(PERSONAL_BEST_METRICS.map(isPersonalBest))
  return PERSONAL_BEST_METRICS.filter((metric, index) => results[index])
}
