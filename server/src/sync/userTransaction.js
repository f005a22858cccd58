import { createAccountDeletedError } from '../http/errors.js'
import { buildUpsertSql, encodeRow } from './recordSql.js'
import { TABLES } from './tables.js'

/**
 * Runs `callback({ query, userId, serverTime, recordCount, saveRecords })` in a transaction that locks the user's row.
 * Every record write goes through saveRecords, so a user's changed_at values are unique and increase
 * in commit order, and a pull cursor never passes a row that is yet to commit.
 */
export function runUserTransaction (database, userId, callback) {
  return database.runTransaction(async ({ query }) => {
    // The outer query reads the clock after the lock is granted.
    const { rows: [user] } = await query(`
      SELECT last_changed_at, record_count, clock_timestamp()
      FROM (SELECT last_changed_at, record_count FROM users WHERE id = $1 FOR UPDATE) locked_user
    `, [userId])
    if (!user) throw createAccountDeletedError()

    let lastChangedAtMs = Math.max(user.clock_timestamp.getTime() - 1, user.last_changed_at.getTime())

    async function saveRecords (entity, records) {
      if (records.length === 0) return
      const table = TABLES[entity]
      const rows = records.map(record => encodeRow(table, record))
      await query(buildUpsertSql(table), [userId, new Date(lastChangedAtMs), rows])
      lastChangedAtMs += records.length
      await query('UPDATE users SET last_changed_at = $2 WHERE id = $1', [userId, new Date(lastChangedAtMs)])
    }

    const serverTime = user.clock_timestamp.toISOString()
    return callback({ query, userId, serverTime, recordCount: user.record_count, saveRecords })
  })
}
