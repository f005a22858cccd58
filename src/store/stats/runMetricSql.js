// CROSS JOIN fixes the loop order: sessions are filtered first, and their runs are read from the covering index
// runMetricsBySession. The join also excludes runs whose session is deleted or has not been pulled yet.
export const SAVED_RUNS = 'sessions CROSS JOIN runs ON runs.sessionId = sessions.id AND runs.deleted = 0'
export const COMPLETE_RUNS = `${SAVED_RUNS} AND runs.status = 'complete'`

function defineRunMetric (value, { isHigherBetter = false } = {}) {
  return { value, average: `AVG(${value})`, isHigherBetter }
}

// A run has several intervals of one type, so the average weights intervals, not runs.
function defineIntervalMetric (columnPrefix) {
  return {
    value: `1.0 * ${columnPrefix}SumMs / ${columnPrefix}Count`,
    average: `TOTAL(${columnPrefix}SumMs) / SUM(${columnPrefix}Count)`,
    isHigherBetter: false
  }
}

/**
 * SQL expressions by metric: `value` for one run, and the aggregate `average`. Both are NULL without a value,
 * because SQLite's division by zero is NULL.
 */
export const METRICS = {
  firstShot: defineRunMetric('firstShotMs'),
  split: defineIntervalMetric('sameTarget'),
  transition: defineIntervalMetric('transition'),
  reload: defineIntervalMetric('reload'),
  total: defineRunMetric('CASE WHEN hasTooFewShots = 0 THEN totalMs END'),
  hitFactor: defineRunMetric('hitFactor', { isHigherBetter: true })
}

/** The mean of every interval after a first shot, reloads and transitions included. */
export const AVERAGE_SPLIT = defineIntervalMetric('split').average
