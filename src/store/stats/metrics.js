import { createSessionFilter } from '../sessions/index.js'

// CROSS JOIN fixes the loop order, so that sessions are filtered first. Starting from sessions also excludes the runs
// whose session is deleted or has not been pulled yet.
export const SESSION_TOTALS = 'sessions CROSS JOIN sessionTotals AS totals ON totals.sessionId = sessions.id'
export const COMPARISON_TOTALS = 'sessions CROSS JOIN comparisonTotals AS totals ON totals.sessionId = sessions.id'
export const COMPLETE_RUNS =
  "sessions CROSS JOIN runs ON runs.sessionId = sessions.id AND runs.deleted = 0 AND runs.status = 'complete'"

/** As createSessionFilter, without guest sessions. Every figure that spans sessions uses it. */
export function createStatsFilter (filter) {
  const { condition, parameters } = createSessionFilter(filter)
  return { condition: `${condition} AND NOT sessions.isGuest`, parameters }
}

// A run has several intervals of one type; its value is their mean. SQLite's division by zero is NULL.
function defineIntervalMetric (prefix) {
  return {
    isTime: true,
    runValue: `1.0 * runs.${prefix}SumMs / runs.${prefix}Count`,
    sum: `${prefix}SumMs`,
    count: `${prefix}Count`
  }
}

/**
 * SQL by metric. `runValue` is an expression on `runs`, NULL for a run without the value. `best` is a column of
 * comparisonTotals; `sum` and `count` are too if `isWholeDrill`, and otherwise of sessionTotals. A time is in
 * milliseconds and better when lower; a hit factor is better when higher.
 */
export const METRICS = {
  firstShot: {
    isTime: true,
    runValue: 'validFirstShotMs',
    sum: 'firstShotSumMs',
    count: 'firstShotCount',
    best: 'bestFirstShotMs'
  },
  split: defineIntervalMetric('sameTarget'),
  transition: defineIntervalMetric('transition'),
  reload: defineIntervalMetric('reload'),
  total: {
    isTime: true,
    isWholeDrill: true,
    runValue: 'validTotalMs',
    sum: 'totalSumMs',
    count: 'totalCount',
    best: 'bestTotalMs'
  },
  hitFactor: {
    isTime: false,
    isWholeDrill: true,
    runValue: 'hitFactor',
    sum: 'hitFactorSum',
    count: 'hitFactorCount',
    best: 'bestHitFactor'
  }
}

export const METRIC_NAMES = Object.keys(METRICS)

export const isTimeMetric = metric => METRICS[metric].isTime
export const isWholeDrillMetric = metric => METRICS[metric].isWholeDrill
