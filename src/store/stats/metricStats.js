import { max, min, quantileSorted } from 'd3-array'

import { MIN_SESSION_COUNT, mergeSamples, selectLatestSeries } from '../../domain/progress/samples.js'
import { testTrend } from '../../domain/progress/testTrend.js'
import { createComparisonOrder } from '../db/derivedDataSql.js'
import { COMPARISON_TOTALS, COMPARISON_VALUES, METRICS, SESSION_TOTALS, createStatsFilter } from './metrics.js'

const DEFAULT_METRICS = ['firstShot', 'total', 'par']
const COMPARISON_KEY_SQL = "comparedShotCount || ' ' || comparedDistance || '/' || drillKey"

/**
 * Each session's value of `metric` as `[{ sessionId, day, mode, stratum, runCount, value }]`, oldest first. A metric of
 * the whole drill is limited to one drill, shot count and distance; its points also have `comparisonKey` and `best`.
 */
async function findPoints (database, filter, metric) {
  const { value, runCount, best, isWholeDrill } = METRICS[metric]
  const { condition, parameters } = createStatsFilter(filter)
  const columns = `sessionId, day, mode, ${runCount} AS runCount, ${value} AS value,
    mode || IFNULL(firearmId, '') || ${COMPARISON_KEY_SQL} AS stratum`
  const clause = `WHERE ${condition} AND ${runCount} > 0 ORDER BY day, date, id`
  if (!isWholeDrill) return database.query(`SELECT ${columns} FROM ${SESSION_TOTALS} ${clause}`, parameters)
  const rows = await database.query(`
    SELECT ${columns}, ${COMPARISON_KEY_SQL} AS comparisonKey, ${best} AS best
    FROM ${COMPARISON_TOTALS} ${clause}, ${createComparisonOrder(runCount)}`, parameters)
  return selectLatestSeries(rows, row => row.comparisonKey)
}

/** The first of `metrics` that has a trend, or else the first, with its points. */
async function findSeries (database, filter, metrics) {
  let firstSeries = null
  for (const metric of metrics) {
    const series = { metric, points: await findPoints(database, filter, metric) }
    if (series.points.length >= MIN_SESSION_COUNT) return series
    firstSeries ??= series
  }
  return firstSeries
}

/** `{ drillType, shotCount, distance, best, average }` of the points of a whole-drill metric, otherwise null. */
async function getComparison (database, { metric, points }) {
  const { sessionId, comparisonKey } = points.at(-1) ?? {}
  if (!comparisonKey) return null
  const [names] = await database.query(`
    SELECT drillType, comparedShotCount AS shotCount, comparedDistance AS distance
    FROM ${COMPARISON_TOTALS} WHERE id = ? AND ${COMPARISON_KEY_SQL} = ?`, [sessionId, comparisonKey])
  const best = (METRICS[metric].isTime ? min : max)(points, point => point.best) ?? null
  return { ...names, best, average: mergeSamples(points).value }
}

/** The quartiles of the runs' values rounded to two decimals, or null without a value. */
async function getConsistency (database, filter, { metric, points }) {
  const { isTime, valueList } = METRICS[metric]
  if (!valueList || points.length === 0) return null
  const { condition, parameters } = createStatsFilter(filter)
  const [{ comparisonKey }] = points
  // One text value crosses the native bridge much faster than one row per session.
  const [{ text }] = await database.query(`
    SELECT IFNULL(GROUP_CONCAT(${valueList}), '') AS text FROM ${COMPARISON_VALUES}
    WHERE ${condition} ${comparisonKey ? `AND ${COMPARISON_KEY_SQL} = ?` : ''}`,
  comparisonKey ? [...parameters, comparisonKey] : parameters)

  const sortedHundredths = new Int32Array(JSON.parse(`[${text}]`)).sort()
  const runCount = sortedHundredths.length
  const [lowerQuartile, median, upperQuartile] = [0.25, 0.5, 0.75]
    .map(probability => Math.round(quantileSorted(sortedHundredths, probability)))
    .map(hundredths => isTime ? hundredths * 10 : hundredths / 100)
  return { runCount, median, lowerQuartile, upperQuartile, spread: upperQuartile - lowerQuartile }
}

/**
 * The chart of Stats for the sessions that match `filter`: `{ metric, points, trend, comparison, consistency }`.
 * Without `metric`, it is the first of DEFAULT_METRICS that has a trend.
 */
export async function getMetricStats (database, { filter, metric }) {
  const series = await findSeries(database, filter, metric ? [metric] : DEFAULT_METRICS)
  return {
    ...series,
    trend: series.points.length > 0 ? testTrend(series.points, METRICS[series.metric]) : null,
    comparison: await getComparison(database, series),
    consistency: await getConsistency(database, filter, series)
  }
}
