import { createAccountDeletedError } from '../http/errors.js'
import { buildInsertSql, buildUpsertSql, encodeColumn } from './recordSql.js'
import { TABLES } from './tables.js'

const INSERT_SQL = Object.fromEntries(Object.values(TABLES).map(table => [table.entity, buildInsertSql(table)]))
const UPSERT_SQL = Object.fromEntries(Object.values(TABLES).map(table => [table.entity, buildUpsertSql(table)]))

/**
 * Runs `callback({ query, userId, serverTime, saveRecords })` in a transaction that holds the user's row lock.
 * Every record write goes through saveRecords, so a user's changed_at values are unique and increase
 * in commit order, and a pull cursor never passes a row that is yet to commit.
 *
 * saveRecords resolves once its statement is sent, so that the caller works while PostgreSQL writes.
 * The next statement and the commit wait for that write, and reject if it failed.
 */
export function runUserTransaction (database, userId, callback) {
  return database.runTransaction(async connection => {
    let pendingWrite
    async function runQuery (text, values) {
      await pendingWrite
      return connection.query(text, values)
    }

    // The outer query reads the clock after the lock is granted.
    const { rows: [user] } = await runQuery(
      'SELECT last_changed_at, clock_timestamp() FROM (SELECT last_changed_at FROM users WHERE id = $1 FOR UPDATE) locked_user',
      [userId]
    )
    if (!user) throw createAccountDeletedError()

    let lastChangedAtMs = Math.max(user.clock_timestamp.getTime() - 1, user.last_changed_at.getTime())

    // `areAllNew` says that no record has a row yet, which saves PostgreSQL the conflict check.
    async function saveRecords (entity, records, { areAllNew = false } = {}) {
      if (records.length === 0) return
      const text = areAllNew ? INSERT_SQL[entity] : UPSERT_SQL[entity]
      const columnValues = TABLES[entity].columns.map(column => encodeColumn(records, column))
      await pendingWrite
      pendingWrite = connection.query(text, [userId, new Date(lastChangedAtMs).toISOString(), ...columnValues])
      // Prevents an unhandled rejection before the next `await pendingWrite`.
      pendingWrite.catch(() => {})
      lastChangedAtMs += records.length
    }

    try {
      return await callback({ query: runQuery, userId, serverTime: user.clock_timestamp.toISOString(), saveRecords })
    } finally {
      await pendingWrite
    }
  })
}
