import { getErrorCode } from '../account/index.js'
import { createPlaceholders } from '../db/index.js'

// A row of either table is due (state 'pending', no nextTryAt), backing off (state 'pending' with nextTryAt),
// exhausted (state 'error' after MAX_ATTEMPT_COUNT attempts) or refused (state 'error' with fewer).
export const QUEUE_TABLES = ['outbox', 'photoFiles']
export const DUE_CONDITION = "state = 'pending' AND nextTryAt IS NULL"
// Unlike IS NOT NULL, the comparison is an index range in old SQLite versions too.
export const BACKOFF_CONDITION = "state = 'pending' AND nextTryAt > ''"

const BACKOFF_DELAYS_MS = [5000, 30_000, 120_000, 600_000]
const MAX_ATTEMPT_COUNT = 10
const CONNECTION_ERROR_CODES = ['network_failure', 'timeout', 'invalid_response', 'unavailable', 'internal_error']

const formatTimestamp = timeMs => new Date(timeMs).toISOString()

export const getBackoffDelayMs = attemptCount => BACKOFF_DELAYS_MS[Math.min(attemptCount, BACKOFF_DELAYS_MS.length) - 1]

/** Counts a failed attempt against the rows of `tableName` that match `condition`. */
export function recordFailedAttempt (transaction, { tableName, condition, parameters = [] }, error, nowMs) {
  const nextTryTimestamps = BACKOFF_DELAYS_MS.map(delayMs => formatTimestamp(nowMs + delayMs))
  const backoffCases = BACKOFF_DELAYS_MS.slice(0, -1)
    .map((delayMs, index) => `WHEN attempts = ${index} THEN ?`)
    .join(' ')
  transaction.executeSql(`
    UPDATE ${tableName} SET
      attempts = attempts + 1,
      state = CASE WHEN attempts + 1 >= ${MAX_ATTEMPT_COUNT} THEN 'error' ELSE 'pending' END,
      nextTryAt = CASE WHEN attempts + 1 >= ${MAX_ATTEMPT_COUNT} THEN NULL ${backoffCases} ELSE ? END,
      errorCode = ?, errorMessage = ?
    WHERE ${condition}`, [...nextTryTimestamps, getErrorCode(error), error.message, ...parameters])
}

/** Marks the matching rows `error` at once. */
export function recordRefusal (transaction, { tableName, condition, parameters }, error) {
  transaction.executeSql(
    `UPDATE ${tableName} SET state = 'error', nextTryAt = NULL, errorCode = ?, errorMessage = ? WHERE ${condition}`,
    [error.code, error.message, ...parameters]
  )
}

/** A table without a matching row is not written, so that no screen reloads. */
async function updateQueueRows (transaction, assignments, condition, parameters = [], tableNames = QUEUE_TABLES) {
  for (const tableName of tableNames) {
    const rows = await transaction.query(`SELECT 1 FROM ${tableName} WHERE ${condition} LIMIT 1`, parameters)
    if (rows.length > 0) transaction.executeSql(`UPDATE ${tableName} SET ${assignments} WHERE ${condition}`, parameters)
  }
}

/** Makes the rows of `tableNames` due, with no attempts, whose last failure was that the server was unreachable. */
export function releaseUnsentRows (transaction, tableNames) {
  return updateQueueRows(
    transaction,
    "state = 'pending', attempts = 0, nextTryAt = NULL, errorCode = NULL, errorMessage = NULL",
    `(state = 'error' OR ${BACKOFF_CONDITION}) AND errorCode IN (${createPlaceholders(CONNECTION_ERROR_CODES)})`,
    CONNECTION_ERROR_CODES,
    tableNames
  )
}

/** Which rows a cycle makes due, in ascending order; each scope includes the previous ones. */
export const RETRY_SCOPES = { elapsed: 0, exhausted: 1, refused: 2 }

export function releaseQueueRows (database, retryScope, nowMs) {
  return database.runTransaction(async transaction => {
    if (retryScope === RETRY_SCOPES.elapsed) {
      // A nextTryAt beyond the longest delay was set before the device clock stepped back.
      const bounds = [nowMs, nowMs + BACKOFF_DELAYS_MS.at(-1)].map(formatTimestamp)
      return updateQueueRows(
        transaction,
        'nextTryAt = NULL',
        "state = 'pending' AND (nextTryAt <= ? OR nextTryAt > ?)",
        bounds
      )
    }
    await updateQueueRows(transaction, 'nextTryAt = NULL', BACKOFF_CONDITION)
    const minAttemptCount = retryScope === RETRY_SCOPES.refused ? 0 : MAX_ATTEMPT_COUNT
    await updateQueueRows(
      transaction,
      "state = 'pending', attempts = 0",
      `state = 'error' AND attempts >= ${minAttemptCount}`
    )
  })
}

/** True if an outbox item is backing off, exhausted or refused. */
export async function hasFailedItems (database) {
  const rows = await database.query(`SELECT 1 FROM outbox WHERE state = 'error' OR ${BACKOFF_CONDITION} LIMIT 1`)
  return rows.length > 0
}

/** The time at which the earliest back-off ends, or Infinity. */
export async function getNextTryTimeMs (database) {
  const results = await Promise.all(QUEUE_TABLES.map(tableName =>
    database.query(`SELECT nextTryAt FROM ${tableName} WHERE ${BACKOFF_CONDITION} ORDER BY nextTryAt LIMIT 1`)))
  return Math.min(...results.flat().map(row => Date.parse(row.nextTryAt)))
}
