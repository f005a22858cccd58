import { createAccountDeletedError } from '../http/errors.js'
import { buildUpsertQuery } from './recordSql.js'
import { TABLES } from './tables.js'

/**
 * Runs `callback({ query, userId, serverTime, saveRecords })` in a transaction that holds the user's row lock.
 * Every record write goes through saveRecords, so a user's changed_at values are unique and increase
 * in commit order, and a pull cursor never passes a row that is yet to commit.
 */
export function runUserTransaction (database, userId, callback) {
  return database.runTransaction(async ({ query }) => {
    // The outer query reads the clock after the lock is granted.
    const { rows: [user] } = await query(
      'SELECT last_changed_at, clock_timestamp() FROM (SELECT last_changed_at FROM users WHERE id = $1 FOR UPDATE) locked_user',
      [userId]
    )
    if (!user) throw createAccountDeletedError()

    const firstChangedAtMs = Math.max(user.clock_timestamp.getTime(), user.last_changed_at.getTime() + 1)
    const getChangedAt = rowIndex => new Date(firstChangedAtMs + rowIndex).toISOString()
    let changedRowCount = 0

    async function saveRecords (entity, records) {
      if (records.length === 0) return
      const firstChangedAt = getChangedAt(changedRowCount)
      changedRowCount += records.length
      await query(buildUpsertQuery(TABLES[entity], { userId, firstChangedAt, records }))
    }

    const result = await callback({ query, userId, serverTime: user.clock_timestamp.toISOString(), saveRecords })
    if (changedRowCount > 0) {
      await query('UPDATE users SET last_changed_at = $2 WHERE id = $1', [userId, getChangedAt(changedRowCount - 1)])
    }
    return result
  })
}
