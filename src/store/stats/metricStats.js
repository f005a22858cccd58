import { max, min, quantileSorted } from 'd3-array'

import { MIN_SESSION_COUNT, mergeSamples } from '../../domain/progress/samples.js'
import { testTrend } from '../../domain/progress/testTrend.js'
import { createComparisonOrder } from '../db/derivedDataSql.js'
import { COMPARISON_TOTALS, COMPARISON_VALUES, METRICS, SESSION_TOTALS, createStatsFilter } from './metrics.js'

const DEFAULT_METRICS = ['firstShot', 'total', 'par']

/**
 * The latest `{ drillKey, drillType, shotCount, distance }` within `filter` that has runs (`runCountSql` on
 * comparisonTotals) in MIN_SESSION_COUNT sessions, or else in one, or null.
 */
export async function findLatestComparison (database, filter, runCountSql) {
  const { condition, parameters } = createStatsFilter(filter)
  // Beside a single MAX(), SQLite takes the other columns from the row that holds the maximum.
  const [comparison = null] = await database.query(`
    SELECT drillKey, drillType, comparedShotCount AS shotCount, comparedDistance AS distance FROM (
      SELECT drillKey, drillType, comparedShotCount, comparedDistance, ${runCountSql} AS lastRunCount,
        COUNT(*) AS sessionCount, MAX(day || date || id) AS lastSessionKey
      FROM ${COMPARISON_TOTALS} WHERE ${condition} AND ${runCountSql} > 0
      GROUP BY drillKey, comparedShotCount, comparedDistance
    ) ORDER BY sessionCount < ${MIN_SESSION_COUNT}, lastSessionKey DESC, ${createComparisonOrder('lastRunCount')}
    LIMIT 1`, parameters)
  return comparison
}

function createSeriesFilter (filter, comparison) {
  if (!comparison) return createStatsFilter(filter)
  const { condition, parameters } = createStatsFilter({ ...filter, drillKey: comparison.drillKey })
  return {
    condition: `${condition} AND comparedShotCount = ? AND comparedDistance = ?`,
    parameters: [...parameters, comparison.shotCount, comparison.distance]
  }
}

/**
 * Each session's value of `metric` as `points` (`[{ sessionId, day, mode, stratum, runCount, value }]`), oldest first.
 * A metric of the whole drill is limited to one `comparison`, which also holds its `best` and `average`.
 */
async function findSeries (database, filter, metric) {
  const { value, runCount, best, isTime, isWholeDrill } = METRICS[metric]
  const comparison = isWholeDrill ? await findLatestComparison(database, filter, runCount) : null
  const { condition, parameters } = createSeriesFilter(filter, comparison)
  const points = await database.query(`
    SELECT sessionId, day, mode, ${runCount} AS runCount, ${value} AS value, ${isWholeDrill ? `${best} AS best,` : ''}
      mode || IFNULL(firearmId, '') || comparedShotCount || ' ' || comparedDistance || '/' || drillKey AS stratum
    FROM ${isWholeDrill ? COMPARISON_TOTALS : SESSION_TOTALS}
    WHERE ${condition} AND ${runCount} > 0 ORDER BY day, date, id`, parameters)
  if (!comparison) return { metric, points, comparison }
  const bestValue = (isTime ? min : max)(points, point => point.best) ?? null
  return { metric, points, comparison: { ...comparison, best: bestValue, average: mergeSamples(points).value } }
}

/** The series of the first of `metrics` that has a trend, or else of the first. */
async function findFirstTrend (database, filter, metrics) {
  let firstSeries = null
  for (const metric of metrics) {
    const series = await findSeries(database, filter, metric)
    if (series.points.length >= MIN_SESSION_COUNT) return series
    firstSeries ??= series
  }
  return firstSeries
}

/** The quartiles of the runs' values rounded to two decimals, or null without a value. */
async function getConsistency (database, filter, { metric, points, comparison }) {
  const { isTime, valueList } = METRICS[metric]
  if (!valueList || points.length === 0) return null
  const { condition, parameters } = createSeriesFilter(filter, comparison)
  // One text value crosses the native bridge much faster than one row per session.
  const [{ text }] = await database.query(`
    SELECT IFNULL(GROUP_CONCAT(${valueList}), '') AS text FROM ${COMPARISON_VALUES} WHERE ${condition}`, parameters)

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
  const series = await findFirstTrend(database, filter, metric ? [metric] : DEFAULT_METRICS)
  return {
    ...series,
    trend: series.points.length > 0 ? testTrend(series.points, METRICS[series.metric]) : null,
    consistency: await getConsistency(database, filter, series)
  }
}
