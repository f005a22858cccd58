import { MIN_SESSION_COUNT } from '../../domain/progress/samples.js'
import { MAX_VARIABLE_COUNT, createPlaceholders, splitIntoChunks } from '../db/index.js'
import { getLatestSession } from '../sessions/index.js'
import { IS_PRACTICE, SESSION_TOTALS, createStatsFilter } from './metrics.js'

const SUMMARY_COLUMNS = `
  TOTAL(runCount > 0) AS sessionCount,
  TOTAL(savedRunCount) AS savedRunCount,
  TOTAL(runCount) AS runCount,
  TOTAL(unconfirmedRunCount) AS unconfirmedRunCount,
  MIN(minFirstShotMs) AS bestFirstShotMs,
  MIN(minFirstShotMs) IS NOT MIN(minMeasuredFirstShotMs) AS isBestFirstShotEstimated,
  TOTAL(firstShotSumMs) / SUM(firstShotCount) AS averageFirstShotMs,
  TOTAL(splitSumMs) / SUM(splitCount) AS averageSplitMs,
  MIN(minSplitMs) AS bestSplitMs,
  TOTAL(totalCount) AS totalCount,
  MIN(bestTotalMs) AS bestTotalMs,
  TOTAL(totalSumMs) / SUM(totalCount) AS averageTotalMs,
  MAX(maxHitFactor) AS maxHitFactor,
  MAX(comparedShotCount) AS comparedShotCount,
  MIN(minParMs) AS minParMs,
  MAX(maxParMs) AS maxParMs,
  TOTAL(parRunCount) AS parRunCount,
  TOTAL(parMadeCount) AS parMadeCount,
  TOTAL(parOnlyRunCount) AS parOnlyRunCount,
  TOTAL(reportedRunCount) AS reportedRunCount,
  TOTAL(reportedMadeCount) AS reportedMadeCount`

// sessionCount counts the sessions with a complete run, runCount the complete runs, and savedRunCount the runs of any
// status. parRunCount and parMadeCount cover timed runs; reported* cover the par-only ones that have a result.
const EMPTY_SUMMARY = {
  sessionCount: 0,
  savedRunCount: 0,
  runCount: 0,
  unconfirmedRunCount: 0,
  bestFirstShotMs: null,
  isBestFirstShotEstimated: false,
  averageFirstShotMs: null,
  averageSplitMs: null,
  bestSplitMs: null,
  totalCount: 0,
  bestTotalMs: null,
  averageTotalMs: null,
  maxHitFactor: null,
  comparedShotCount: null,
  minParMs: null,
  maxParMs: null,
  parRunCount: 0,
  parMadeCount: 0,
  parOnlyRunCount: 0,
  reportedRunCount: 0,
  reportedMadeCount: 0
}

const decodeSummary = row => ({ ...row, isBestFirstShotEstimated: Boolean(row.isBestFirstShotEstimated) })

/** The statistics of the sessions that match `filter`, with the fields of EMPTY_SUMMARY. */
export async function getStats (database, filter) {
  const { condition, parameters } = createStatsFilter(filter)
  const [row] = await database.query(`SELECT ${SUMMARY_COLUMNS} FROM ${SESSION_TOTALS} WHERE ${condition}`, parameters)
  return decodeSummary(row)
}

/** The statistics of `getStats` for each of `sessionIds`. */
export async function getStatsBySessionId (database, sessionIds) {
  const statsBySessionId = Object.fromEntries(sessionIds.map(sessionId => [sessionId, EMPTY_SUMMARY]))
  for (const chunk of splitIntoChunks(sessionIds, MAX_VARIABLE_COUNT)) {
    // The unary plus keeps the planner on the primary key instead of an index that starts with `deleted`.
    const rows = await database.query(`
      SELECT id, ${SUMMARY_COLUMNS} FROM ${SESSION_TOTALS}
      WHERE +deleted = 0 AND id IN (${createPlaceholders(chunk)}) GROUP BY id`, chunk)
    for (const { id, ...row } of rows) statsBySessionId[id] = decodeSummary(row)
  }
  return statsBySessionId
}

export async function getSessionStats (database, sessionId) {
  return (await getStatsBySessionId(database, [sessionId]))[sessionId]
}

/**
 * The mode that Stats opens on: the latest session's if that mode has enough sessions, otherwise null for both modes.
 */
export async function getDefaultMode (database, nowMs) {
  const session = await getLatestSession(database, nowMs)
  if (!session) return null
  const { condition, parameters } = createStatsFilter({ mode: session.mode })
  const rows = await database.query(
    `SELECT 1 FROM ${SESSION_TOTALS} WHERE ${condition} AND ${IS_PRACTICE} LIMIT ${MIN_SESSION_COUNT}`,
    parameters
  )
  return rows.length === MIN_SESSION_COUNT ? session.mode : null
}
