import { MODES } from '@beepmark/protocol'
import { groups, sum, union } from 'd3-array'

import {
  compareFirearms, compareModes, comparePeriods, getSamples, selectChartRows, selectMode
} from '../../domain/progress/drillComparisons.js'
import { MAX_WEAKNESS_RUN_COUNT, findWeakness } from '../../domain/progress/findWeakness.js'
import { MIN_SESSION_COUNT } from '../../domain/progress/samples.js'
import { testTrend } from '../../domain/progress/testTrend.js'
import { createComparisonOrder } from '../db/derivedDataSql.js'
import { createPlaceholders } from '../db/index.js'
import { COMPARISON_TOTALS, IS_PRACTICE, METRICS, PRACTICE_RUN_COUNT, createStatsFilter } from './metrics.js'
import { findLatestComparison } from './metricStats.js'

const CHART_METRICS = ['total', 'firstShot', 'split', 'transition', 'reload', 'hitFactor']

const METRIC_COLUMNS = Object.entries(METRICS)
  .map(([name, { value, runCount }]) => `${value} AS ${name}, ${runCount} AS ${name}RunCount`).join(', ')

const getVariantKey = row => `${row.shotCount} ${row.distance}`
const getVariant = row => ({ key: getVariantKey(row), shotCount: row.shotCount, distance: row.distance })
const hasIntervals = row => row.total !== null && row.splitRunCount + row.transitionRunCount + row.reloadRunCount > 0

async function findDrillRows (database, drillKey) {
  const { condition, parameters } = createStatsFilter({ drillKey })
  const rows = await database.query(`
    SELECT sessionId, day, mode, firearmId, comparedShotCount AS shotCount, comparedDistance AS distance,
      runCount, reportedRunCount, reportedMadeCount, ${METRIC_COLUMNS}
    FROM ${COMPARISON_TOTALS} WHERE ${condition} AND ${IS_PRACTICE}
    ORDER BY day, date, id, ${createComparisonOrder(PRACTICE_RUN_COUNT)}`, parameters)
  // The total of one shot is its first shot.
  return rows.map(row => row.shotCount === 1 ? { ...row, total: null, totalRunCount: 0 } : row)
}

/** The latest MAX_WEAKNESS_RUN_COUNT full attempts among `rows` whose every interval is labeled, for findWeakness. */
async function findLatestAttempts (database, rows) {
  const sessionIds = rows.slice(-MAX_WEAKNESS_RUN_COUNT).map(row => row.sessionId)
  const attempts = await database.query(`
    SELECT day, SUM(validFirstShotMs) AS firstShot, SUM(sameTargetSumMs) AS split, SUM(transitionSumMs) AS transition,
      SUM(reloadSumMs) AS reload, SUM(validTotalMs) AS total
    FROM sessions CROSS JOIN runs ON sessionId = sessions.id AND runs.deleted = 0 AND status = 'complete'
    WHERE sessions.id IN (${createPlaceholders(sessionIds)}) AND comparedShotCount = ? AND comparedDistance = ?
    GROUP BY sessionId, attemptId, CASE WHEN attemptId IS NULL THEN runs.id END
    HAVING COUNT(validTotalMs) = 1
      AND COUNT(validFirstShotMs) + SUM(sameTargetCount + transitionCount + reloadCount) >= comparedShotCount
      AND (attemptId IS NULL OR COUNT(*) = COUNT(DISTINCT stringIndex))
    ORDER BY day DESC, MAX(beepAt || runs.id) DESC LIMIT ${MAX_WEAKNESS_RUN_COUNT}`,
  [...sessionIds, rows[0].shotCount, rows[0].distance])
  return attempts.reverse()
}

/** findWeakness for the latest firearm of one mode's `rows`, or null if no run has intervals. */
async function getWeakness (database, rows) {
  const intervalRows = rows.filter(hasIntervals)
  if (intervalRows.length === 0) return null
  const { firearmId } = intervalRows.at(-1)
  return findWeakness(await findLatestAttempts(database, intervalRows.filter(row => row.firearmId === firearmId)))
}

function getParProgress (rows, today) {
  const parRows = selectChartRows(rows, 'par', today)
  if (parRows.length === 0) return null
  const modeRows = selectMode(parRows, parRows.at(-1).mode)
  const reportedRows = modeRows.filter(row => row.reportedRunCount > 0)
  return {
    points: getSamples(modeRows, 'par'),
    reports: reportedRows.map(row => ({ runCount: row.reportedRunCount, madeCount: row.reportedMadeCount }))
  }
}

async function getTimedProgress (database, rows, options) {
  const countSessions = name => sum(rows, row => row[name] !== null)
  const metrics = CHART_METRICS.filter(countSessions)
  if (metrics.length === 0) return null
  const metric = metrics.includes(options.metric)
    ? options.metric
    : metrics.find(name => countSessions(name) >= MIN_SESSION_COUNT) ?? metrics[0]
  const modes = MODES.filter(name => rows.some(row => row.mode === name))
  const mode = modes.includes(options.mode) ? options.mode : rows.at(-1).mode
  const points = getSamples(selectChartRows(rows, metric, options.today), metric)
  return {
    metrics,
    metric,
    modes,
    mode,
    points,
    trend: testTrend(points, METRICS[metric]),
    modeGap: compareModes(rows, [metric, ...metrics]),
    periods: comparePeriods(selectMode(rows, mode), options.today),
    firearmGaps: compareFirearms(rows, metric, union([mode], modes)),
    weakness: await getWeakness(database, selectMode(rows, mode))
  }
}

/**
 * The statistics of a drill's page on the day `today`, or null without practice. They cover one variant (a shot count
 * and distance): `variantKey`, else that of `sessionId`, else the latest. `mode` and `metric` apply if it has such
 * runs. `isParOnly` describes that session, or the latest in `mode`. `timed` and `par` are null without such runs.
 */
export async function getDrillProgress (database, { drillKey, today, sessionId, variantKey, mode, metric }) {
  const drillRows = await findDrillRows(database, drillKey)
  if (drillRows.length === 0) return null
  const sessionRow = drillRows.find(row => row.sessionId === sessionId)
  const variant = getVariant(drillRows.find(row => getVariantKey(row) === variantKey) ?? sessionRow ??
    await findLatestComparison(database, { drillKey }, PRACTICE_RUN_COUNT))
  const rows = drillRows.filter(row => getVariantKey(row) === variant.key)
  const timedRows = rows.filter(row => row.runCount > 0)
  const leadRow = (mode ? selectMode(rows, mode) : rows.filter(row => row === sessionRow)).at(-1) ?? rows.at(-1)
  return {
    mode: leadRow.mode,
    isParOnly: leadRow.runCount === 0,
    variant,
    variants: groups(drillRows, getVariantKey).map(([, [row]]) => getVariant(row)),
    timed: await getTimedProgress(database, timedRows, { today, metric, mode: leadRow.mode }),
    par: getParProgress(rows, today)
  }
}
