// Statistics read these sums, one row per session, instead of every run. Each column aggregates the columns that
// derivedData.js takes from getRunResult. A change to either needs a migration that rebuilds the derived data.

/** By metric, a run's value if it can be a personal best, else NULL. The total of one shot is its first shot. */
export const BEST_CANDIDATE_SQL = {
  firstShot: 'CASE WHEN isBestEligible THEN validFirstShotMs END',
  total: 'CASE WHEN isBestEligible AND comparedShotCount <> 1 THEN validTotalMs END',
  hitFactor: 'CASE WHEN isBestEligible THEN hitFactor END'
}

const INTERVAL_PREFIXES = ['sameTarget', 'transition', 'reload']

// The times of an unconfirmed run can be those of handling noise.
const IS_CONFIRMED = "(status = 'complete' AND NOT needsShotConfirmation)"

const createConfirmedSum = sql => `SUM((${sql}) * ${IS_CONFIRMED})`
const createIntervalSums = prefixes => Object.fromEntries(
  prefixes.flatMap(prefix => [`${prefix}Count`, `${prefix}SumMs`]).map(name => [name, createConfirmedSum(name)]))

const COMPARISON_KEY_COLUMNS = {
  sessionId: 'sessionId',
  comparedShotCount: 'comparedShotCount',
  comparedDistance: 'comparedDistance'
}

const SHARED_TOTALS_COLUMNS = {
  runCount: "SUM(status = 'complete')",
  firstShotCount: 'COUNT(validFirstShotMs)',
  firstShotSumMs: 'SUM(validFirstShotMs)',
  ...createIntervalSums(INTERVAL_PREFIXES),
  ...Object.fromEntries(INTERVAL_PREFIXES.map(name => [`${name}RunCount`, createConfirmedSum(`${name}Count > 0`)])),
  parOnlyRunCount: "SUM(resultKind = 'parOnly')",
  reportedRunCount: "SUM(resultKind = 'parOnly' AND isParMade IS NOT NULL)",
  reportedMadeCount: "SUM(resultKind = 'parOnly' AND isParMade IS 1)"
}

// One row for each shot count and distance among a session's runs.
const COMPARISON_TOTALS_COLUMNS = {
  ...COMPARISON_KEY_COLUMNS,
  bestFirstShotMs: `MIN(${BEST_CANDIDATE_SQL.firstShot})`,
  bestTotalMs: `MIN(${BEST_CANDIDATE_SQL.total})`,
  bestHitFactor: `MAX(${BEST_CANDIDATE_SQL.hitFactor})`,
  totalCount: 'COUNT(validTotalMs)',
  totalSumMs: 'SUM(validTotalMs)',
  hitFactorCount: 'COUNT(hitFactor)',
  hitFactorSum: 'SUM(hitFactor)',
  minParOnlyMs: "MIN(CASE resultKind WHEN 'parOnly' THEN parMs END)",
  ...SHARED_TOTALS_COLUMNS
}

const createValueList = hundredthsSql =>
  `GROUP_CONCAT(CASE WHEN ${IS_CONFIRMED} THEN CAST(${hundredthsSql} + 0.5 AS INTEGER) END)`

// The same rows, with each run's value in hundredths as comma-separated text, for quartiles. A run's intervals of one
// type count as their mean; SQLite's division by zero is NULL.
const COMPARISON_VALUES_COLUMNS = {
  ...COMPARISON_KEY_COLUMNS,
  firstShotValues: createValueList('validFirstShotMs / 10.0'),
  totalValues: createValueList('validTotalMs / 10.0'),
  hitFactorValues: createValueList('hitFactor * 100'),
  ...Object.fromEntries(INTERVAL_PREFIXES.map(prefix =>
    [`${prefix}Values`, createValueList(`${prefix}SumMs / (10.0 * ${prefix}Count)`)]))
}

// One row for each session that has a run.
const SESSION_TOTALS_COLUMNS = {
  sessionId: 'sessionId',
  lastBeepAt: 'MAX(beepAt)',
  savedRunCount: 'COUNT(*)',
  unconfirmedRunCount: "SUM(status <> 'aborted' AND needsShotConfirmation)",
  roundCount: 'SUM(shotCount)',
  minFirstShotMs: 'MIN(validFirstShotMs)',
  minMeasuredFirstShotMs: 'MIN(CASE WHEN NOT isStartEstimated THEN validFirstShotMs END)',
  minSplitMs: `MIN(CASE WHEN ${IS_CONFIRMED} THEN bestSplitMs END)`,
  maxHitFactor: 'MAX(hitFactor)',
  ...createIntervalSums(['split']),
  minParMs: "MIN(CASE WHEN status <> 'aborted' THEN parMs END)",
  maxParMs: "MAX(CASE WHEN status <> 'aborted' THEN parMs END)",
  parRunCount: createConfirmedSum('isParMade IS NOT NULL'),
  parMadeCount: createConfirmedSum('isParMade IS 1'),
  ...SHARED_TOTALS_COLUMNS
}

function createAggregateSql (columns, groupColumnNames) {
  const expressions = Object.entries(columns).map(([name, sql]) => `${sql} AS ${name}`)
  return `SELECT ${expressions.join(', ')} FROM runs WHERE sessionId IN staleSessions AND deleted = 0
    GROUP BY ${groupColumnNames}`
}

function createComparisonRefresh (tableName, columns) {
  return [
    `DELETE FROM ${tableName} WHERE sessionId IN staleSessions`,
    `INSERT INTO ${tableName} (${Object.keys(columns).join(', ')})
      ${createAggregateSql(columns, Object.keys(COMPARISON_KEY_COLUMNS).join(', '))}`
  ]
}

/** Sorts a session's rows of comparisonTotals so that the one that represents it in `countColumn` comes first. */
export const createComparisonOrder = countColumn => `${countColumn} DESC, comparedShotCount DESC, comparedDistance DESC`

export const REFRESH_TOTALS_STATEMENTS = [
  ...createComparisonRefresh('comparisonTotals', COMPARISON_TOTALS_COLUMNS),
  ...createComparisonRefresh('comparisonValues', COMPARISON_VALUES_COLUMNS),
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
