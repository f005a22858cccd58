import { createSessionFilter } from '../sessions/index.js'

// CROSS JOIN fixes the loop order, so that sessions are filtered first. Starting from sessions also excludes the runs
// whose session is deleted or has not been pulled yet.
export const SESSION_TOTALS = 'sessions CROSS JOIN sessionTotals AS totals ON totals.sessionId = sessions.id'
export const COMPARISON_TOTALS = 'sessions CROSS JOIN comparisonTotals AS totals ON totals.sessionId = sessions.id'
export const COMPARISON_VALUES = 'sessions CROSS JOIN comparisonValues ON sessionId = sessions.id'

/** The complete and par-only runs in a row of totals. */
export const PRACTICE_RUN_COUNT = 'totals.runCount + totals.parOnlyRunCount'
export const IS_PRACTICE = `${PRACTICE_RUN_COUNT} > 0`

/** As createSessionFilter, without guest sessions. Every statistic that spans sessions uses it. */
export function createStatsFilter (filter) {
  const { condition, parameters } = createSessionFilter(filter)
  return { condition: `${condition} AND NOT sessions.isGuest`, parameters }
}

function defineAverage (prefix, runCount = `${prefix}Count`) {
  return { isTime: true, value: `1.0 * ${prefix}SumMs / ${prefix}Count`, runCount, valueList: `${prefix}Values` }
}

/**
 * SQL by metric. `value` (a session's) and `runCount` (the runs that have it) are expressions on comparisonTotals, and
 * on sessionTotals too unless `isWholeDrill`. `best` is a column of comparisonTotals and `valueList` one of
 * comparisonValues. A time is in milliseconds and better when lower; a hit factor is better when higher.
 */
export const METRICS = {
  firstShot: { ...defineAverage('firstShot'), best: 'bestFirstShotMs' },
  split: defineAverage('sameTarget', 'sameTargetRunCount'),
  transition: defineAverage('transition', 'transitionRunCount'),
  reload: defineAverage('reload', 'reloadRunCount'),
  total: { ...defineAverage('total'), isWholeDrill: true, best: 'bestTotalMs' },
  hitFactor: {
    isTime: false,
    isWholeDrill: true,
    value: 'hitFactorSum / hitFactorCount',
    runCount: 'hitFactorCount',
    valueList: 'hitFactorValues',
    best: 'bestHitFactor'
  },
  par: { isTime: true, isWholeDrill: true, value: 'minParOnlyMs', runCount: 'parOnlyRunCount', best: 'minParOnlyMs' }
}

export const METRIC_NAMES = Object.keys(METRICS)

export const isTimeMetric = metric => METRICS[metric].isTime
