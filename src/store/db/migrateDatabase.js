import { createCodedError } from '../../tools/errors.js'
import { MIGRATIONS } from './migrations/index.js'
import { runSqlTransaction } from './sqlTransaction.js'

export const SYNC_CURSOR_PROPERTY = 'syncCursor'

/** Applies each pending migration in its own transaction, so an interrupted launch resumes at a whole version. */
export async function migrateDatabase (connection, migrations = MIGRATIONS) {
  const [{ user_version: storedVersion }] = await connection.query('PRAGMA user_version', [])
  if (storedVersion > migrations.length) {
    throw createCodedError(
      'database_too_new',
      `Database schema version ${storedVersion} is newer than the supported version ${migrations.length}`
    )
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await runSqlTransaction(connection, async transaction => {
      for (const step of migrations[version - 1]) {
        if (typeof step === 'string') transaction.executeSql(step)
        else await step(transaction)
      }
      // Resets the sync cursor, so that the next pull fetches the fields that the previous schema could not store.
      transaction.executeSql('DELETE FROM properties WHERE name = ?', [SYNC_CURSOR_PROPERTY])
      transaction.executeSql(`PRAGMA user_version = ${version}`)
    })
  }
}
