import { MAX_VARIABLE_COUNT, createPlaceholders, splitIntoChunks } from '../db/index.js'
import { createSessionFilter } from '../sessions/index.js'
import { AVERAGE_SPLIT, COMPLETE_RUNS, METRICS, SAVED_RUNS } from './runMetricSql.js'

const SUMMARY_COLUMNS = `
  COUNT(*) AS runCount,
  MIN(firstShotMs) AS bestFirstShotMs,
  MIN(firstShotMs) IS NOT MIN(CASE WHEN isStartEstimated = 0 THEN firstShotMs END) AS isBestFirstShotEstimated,
  ${METRICS.firstShot.average} AS averageFirstShotMs,
  ${AVERAGE_SPLIT} AS averageSplitMs,
  MIN(bestSplitMs) AS bestSplitMs,
  COUNT(isParMade) AS parRunCount,
  TOTAL(isParMade) AS parMadeCount`

const EMPTY_SUMMARY = {
  runCount: 0,
  bestFirstShotMs: null,
  isBestFirstShotEstimated: false,
  averageFirstShotMs: null,
  averageSplitMs: null,
  bestSplitMs: null,
  parRunCount: 0,
  parMadeCount: 0
}

const decodeSummary = row => ({ ...row, isBestFirstShotEstimated: Boolean(row.isBestFirstShotEstimated) })

/** The figures of the complete runs in the sessions that match `filter`, with the fields of EMPTY_SUMMARY. */
export async function getStats (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  const [row] = await database.query(`SELECT ${SUMMARY_COLUMNS} FROM ${COMPLETE_RUNS} WHERE ${condition}`, parameters)
  return decodeSummary(row)
}

/** The figures of `getStats` for each of `sessionIds`, plus `savedRunCount`, which includes noShots and aborted runs. */
export async function getStatsBySessionId (database, sessionIds) {
  const statsBySessionId = Object.fromEntries(sessionIds.map(sessionId => [sessionId, { ...EMPTY_SUMMARY, savedRunCount: 0 }]))
  for (const chunk of splitIntoChunks(sessionIds, MAX_VARIABLE_COUNT)) {
    // The unary plus keeps the planner on the primary key instead of an index that starts with `deleted`.
    const clause = `WHERE +sessions.deleted = 0 AND sessions.id IN (${createPlaceholders(chunk)}) GROUP BY sessions.id`
    const [summaryRows, countRows] = await Promise.all([
      database.query(`SELECT sessions.id AS id, ${SUMMARY_COLUMNS} FROM ${COMPLETE_RUNS} ${clause}`, chunk),
      database.query(`SELECT sessions.id AS id, COUNT(*) AS savedRunCount FROM ${SAVED_RUNS} ${clause}`, chunk)
    ])
    for (const { id, ...figures } of [...summaryRows.map(decodeSummary), ...countRows]) Object.assign(statsBySessionId[id], figures)
  }
  return statsBySessionId
}

export async function getSessionStats (database, sessionId) {
  return (await getStatsBySessionId(database, [sessionId]))[sessionId]
}
