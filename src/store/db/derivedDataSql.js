// Statistics read these sums, one row per session, instead of every run. Each column aggregates the columns that
// derivedData.js takes from getRunResult. A change to either needs a migration that rebuilds the derived data.

/** By metric, a run's value if it can be a personal best, else NULL. The total of one shot is its first shot. */
export const BEST_CANDIDATE_SQL = {
  firstShot: 'CASE WHEN isBestEligible THEN validFirstShotMs END',
  total: 'CASE WHEN isBestEligible AND comparedShotCount <> 1 THEN validTotalMs END',
  hitFactor: 'CASE WHEN isBestEligible THEN hitFactor END'
}

// One row for each shot count and distance among a session's complete runs.
const COMPARISON_TOTALS_COLUMNS = {
  sessionId: 'sessionId',
  comparedShotCount: 'comparedShotCount',
  comparedDistance: 'comparedDistance',
  totalCount: 'COUNT(validTotalMs)',
  totalSumMs: 'SUM(validTotalMs)',
  hitFactorCount: 'COUNT(hitFactor)',
  hitFactorSum: 'SUM(hitFactor)',
  bestFirstShotMs: `MIN(${BEST_CANDIDATE_SQL.firstShot})`,
  bestTotalMs: `MIN(${BEST_CANDIDATE_SQL.total})`,
  bestHitFactor: `MAX(${BEST_CANDIDATE_SQL.hitFactor})`
}

const SUMMED_COLUMN_NAMES = ['split', 'sameTarget', 'transition', 'reload']
  .flatMap(prefix => [`${prefix}Count`, `${prefix}SumMs`])

// One row for each session that has a run.
const SESSION_TOTALS_COLUMNS = {
  sessionId: 'sessionId',
  lastBeepAt: 'MAX(beepAt)',
  savedRunCount: 'COUNT(*)',
  runCount: "SUM(status = 'complete')",
  roundCount: 'SUM(shotCount)',
  firstShotCount: 'COUNT(validFirstShotMs)',
  firstShotSumMs: 'SUM(validFirstShotMs)',
  minFirstShotMs: 'MIN(validFirstShotMs)',
  minMeasuredFirstShotMs: 'MIN(CASE WHEN NOT isStartEstimated THEN validFirstShotMs END)',
  minSplitMs: "MIN(CASE status WHEN 'complete' THEN bestSplitMs END)",
  maxHitFactor: 'MAX(hitFactor)',
  ...Object.fromEntries(SUMMED_COLUMN_NAMES.map(name => [name, `SUM(${name} * (status = 'complete'))`])),
  minParMs: "MIN(CASE WHEN status <> 'aborted' THEN parMs END)",
  parRunCount: "SUM(status = 'complete' AND isParMade IS NOT NULL)",
  parMadeCount: "SUM(status = 'complete' AND isParMade IS 1)",
  parOnlyRunCount: "SUM(resultKind = 'parOnly')",
  reportedRunCount: "SUM(resultKind = 'parOnly' AND isParMade IS NOT NULL)",
  reportedMadeCount: "SUM(resultKind = 'parOnly' AND isParMade IS 1)"
}

function createAggregateSql (columns, groupColumnNames) {
  const expressions = Object.entries(columns).map(([name, sql]) => `${sql} AS ${name}`)
  return `SELECT ${expressions.join(', ')} FROM runs WHERE sessionId IN staleSessions AND deleted = 0
    GROUP BY ${groupColumnNames}`
}

/** Sorts a session's rows of comparisonTotals so that the one that represents it in `countColumn` comes first. */
export const createComparisonOrder = countColumn => `${countColumn} DESC, comparedShotCount DESC, comparedDistance DESC`

export const REFRESH_TOTALS_STATEMENTS = [
  'DELETE FROM comparisonTotals WHERE sessionId IN staleSessions',
  `INSERT INTO comparisonTotals (${Object.keys(COMPARISON_TOTALS_COLUMNS).join(', ')})
    ${createAggregateSql(COMPARISON_TOTALS_COLUMNS, 'sessionId, comparedShotCount, comparedDistance')}`,
  'DELETE FROM sessionTotals WHERE sessionId IN staleSessions',
  `INSERT INTO sessionTotals (
      ${Object.keys(SESSION_TOTALS_COLUMNS).join(', ')},
      comparedShotCount, comparedDistance, totalCount, totalSumMs, bestTotalMs
    )
    SELECT sums.*, comparedShotCount, comparedDistance, totalCount, totalSumMs, bestTotalMs
    FROM (${createAggregateSql(SESSION_TOTALS_COLUMNS, 'sessionId')}) AS sums
    LEFT JOIN comparisonTotals ON comparisonTotals.rowid = (
      SELECT rowid FROM comparisonTotals WHERE sessionId = sums.sessionId
      ORDER BY ${createComparisonOrder('totalCount')} LIMIT 1
    )`,
  'DELETE FROM staleSessions'
]
