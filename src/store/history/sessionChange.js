import { compareSamples } from '../../domain/progress/compareSamples.js'
import { createComparisonOrder } from '../db/derivedDataSql.js'
import { createComparableSessionFilter } from '../stats/index.js'
import { COMPARISON_TOTALS, METRICS } from '../stats/metrics.js'

const BASELINE_SESSION_COUNT = 20

/**
 * The result of compareSamples for a session's average of `metric`, against the sessions of earlier days with its
 * drill, firearm, mode, shot count and distance. It is null for a guest, and if the session lacks the metric.
 */
export async function getSessionChange (database, { sessionId, metric }) {
  const { value, runCount, isTime } = METRICS[metric]
  const columns = `day, ${runCount} AS runCount, ${value} AS value`
  const [sample] = await database.query(`
    SELECT ${columns}, drillType, firearmId, mode, comparedShotCount, comparedDistance FROM ${COMPARISON_TOTALS}
    WHERE id = ? AND NOT isGuest AND ${runCount} > 0 ORDER BY ${createComparisonOrder(runCount)} LIMIT 1`, [sessionId])
  if (!sample) return null

  const { condition, parameters } = createComparableSessionFilter(sample)
  const baselineSql = `
    SELECT ${columns} FROM ${COMPARISON_TOTALS}
    WHERE ${condition} AND day < ? AND comparedShotCount = ? AND comparedDistance = ? AND ${runCount} > 0
    ORDER BY day DESC, date DESC, id DESC LIMIT ${BASELINE_SESSION_COUNT}`
  const baselineParameters = [...parameters, sample.day, sample.comparedShotCount, sample.comparedDistance]
  return compareSamples([sample], await database.query(baselineSql, baselineParameters), { isTime })
}
