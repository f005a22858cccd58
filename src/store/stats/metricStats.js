import { group, quantileSorted } from 'd3-array'

import { createComparisonOrder } from '../db/derivedDataSql.js'
import { COMPARISON_TOTALS, COMPLETE_RUNS, METRICS, SESSION_TOTALS, createStatsFilter } from './metrics.js'
import { MIN_SESSION_COUNT } from './summaryStats.js'

const getComparisonKey = row => `${row.shotCount} ${row.distance}`

/**
 * Reduces the rows of comparisonTotals to one per session. Those of a single drill are limited to one `comparison`:
 * the latest shot count and distance that has a trend.
 */
function selectComparablePoints (rows) {
  const sessionRows = rows.filter((row, index) => row.sessionId !== rows[index - 1]?.sessionId)
  if (rows.length === 0 || rows.some(row => row.drillKey !== rows[0].drillKey)) {
    return { points: sessionRows, comparison: null }
  }
  const rowsByKey = group(rows, getComparisonKey)
  const getPoints = row => rowsByKey.get(getComparisonKey(row))
  const latestRow = sessionRows.findLast(row => getPoints(row).length >= MIN_SESSION_COUNT) ?? sessionRows.at(-1)
  return { points: getPoints(latestRow), comparison: { shotCount: latestRow.shotCount, distance: latestRow.distance } }
}

/** Each session's average of `metric` as `points` (`[{ sessionId, day, mode, drillKey, value }]`), oldest first. */
async function getSessionAverages (database, { filter, metric }) {
  const { sum, count, isWholeDrill } = METRICS[metric]
  const { condition, parameters } = createStatsFilter(filter)
  const columns = `sessionId, day, mode, drillKey, 1.0 * ${sum} / ${count} AS value`
  const clause = `WHERE ${condition} AND ${count} > 0 ORDER BY day, date, id`
  if (!isWholeDrill) {
    const points = await database.query(`SELECT ${columns} FROM ${SESSION_TOTALS} ${clause}`, parameters)
    return { points, comparison: null }
  }
  return selectComparablePoints(await database.query(`
    SELECT ${columns}, comparedShotCount AS shotCount, comparedDistance AS distance
    FROM ${COMPARISON_TOTALS} ${clause}, ${createComparisonOrder(count)}`, parameters))
}

/** The quartiles of the runs' values rounded to two decimals, or null without a value. */
async function getConsistency (database, { filter, metric }, comparison) {
  const { isTime, runValue } = METRICS[metric]
  const { condition, parameters } = createStatsFilter(filter)
  const comparisonCondition = comparison ? 'AND comparedShotCount = ? AND comparedDistance = ?' : ''
  // One text value crosses the native bridge much faster than one row per run.
  const [{ valueList }] = await database.query(`
    SELECT GROUP_CONCAT(CAST(${runValue} ${isTime ? '/ 10.0' : '* 100'} + 0.5 AS INTEGER)) AS valueList
    FROM ${COMPLETE_RUNS} WHERE ${condition} ${comparisonCondition}`,
  comparison ? [...parameters, comparison.shotCount, comparison.distance] : parameters)
  if (valueList === null) return null

  const sortedHundredths = new Int32Array(JSON.parse(`[${valueList}]`)).sort()
  const runCount = sortedHundredths.length
  const [lowerQuartile, median, upperQuartile] = [0.25, 0.5, 0.75]
    .map(probability => Math.round(quantileSorted(sortedHundredths, probability)))
    .map(hundredths => isTime ? hundredths * 10 : hundredths / 100)
  return { runCount, median, lowerQuartile, upperQuartile, spread: upperQuartile - lowerQuartile }
}

/** The chart's `points` and the `consistency` of `argument.metric` in the sessions that match `argument.filter`. */
export async function getMetricStats (database, argument) {
  const { points, comparison } = await getSessionAverages(database, argument)
  const consistency = await getConsistency(database, argument, comparison)
  return { metric: argument.metric, points, comparison, consistency }
}
