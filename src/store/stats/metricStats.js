import { bisectRight, cumsum } from 'd3-array'

import { createSessionFilter } from '../sessions/index.js'
import { JOIN_COMPLETE_RUNS, METRICS, SESSION_TOTALS } from './metrics.js'

/** Each session's average of `metric` as `[{ sessionId, date, mode, drillKey, value }]`, oldest first. */
function getSessionAverages (database, { filter, metric }) {
  const { sum, count } = METRICS[metric]
  const { condition, parameters } = createSessionFilter(filter)
  return database.query(`
    SELECT sessionId, date, mode, drillKey, 1.0 * ${sum} / ${count} AS value FROM ${SESSION_TOTALS}
    WHERE ${condition} AND ${count} > 0 ORDER BY date, id`, parameters)
}

/**
 * The quartiles of the runs' values rounded to two decimals, or null without a value. SQLite counts the runs of each
 * value.
 */
async function getConsistency (database, { filter, metric }) {
  const { isTime, runValue } = METRICS[metric]
  const { condition, parameters } = createSessionFilter(filter)
  const bins = await database.query(
    `
    SELECT CAST(${runValue} ${isTime ? '/ 10.0' : '* 100'} + 0.5 AS INTEGER) AS hundredths, COUNT(*) AS runCount
    FROM sessions ${JOIN_COMPLETE_RUNS} WHERE ${condition} AND ${runValue} IS NOT NULL GROUP BY hundredths ORDER BY hundredths`,
    parameters
  )
  if (bins.length === 0) return null

  const cumulativeCounts = cumsum(bins, bin => bin.runCount)
  const runCount = cumulativeCounts[bins.length - 1]
  const getSortedValue = index => bins[bisectRight(cumulativeCounts, index)].hundredths

  function getQuantile (probability) {
    const position = (runCount - 1) * probability
    const [lowerValue, upperValue] = [Math.floor(position), Math.ceil(position)].map(getSortedValue)
    const hundredths = Math.round(lowerValue + (upperValue - lowerValue) * (position % 1))
    return isTime ? hundredths * 10 : hundredths / 100
  }

  const [lowerQuartile, median, upperQuartile] = [0.25, 0.5, 0.75].map(getQuantile)
  return { runCount, median, lowerQuartile, upperQuartile, spread: upperQuartile - lowerQuartile }
}

/** The chart's `points` and the `consistency` of `argument.metric` in the sessions that match `argument.filter`. */
export async function getMetricStats (database, argument) {
  const [points, consistency] = await Promise.all([
    getSessionAverages(database, argument),
    getConsistency(database, argument)
  ])
  return { metric: argument.metric, points, consistency }
}
