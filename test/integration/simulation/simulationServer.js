import { connectDatabase } from '../../../server/src/index.js'
import { TABLE_NAMES } from '../../../src/store/db/index.js'
import { createTestDatabase, startTestServer } from '../../server/index.js'

/** Loads `dumpSql`, and shadows clock_timestamp() and now(), the server's sources of sync time, with a sequence. */
async function prepareDatabase (databaseUrl, dumpSql) {
  const database = connectDatabase(databaseUrl)
  const databaseName = new URL(databaseUrl).pathname.slice(1)
  await database.query(`
    ${dumpSql}
    CREATE SEQUENCE simulated_time_ms;
    CREATE FUNCTION public.clock_timestamp() RETURNS timestamptz LANGUAGE sql
      AS $$ SELECT timestamptz 'epoch' + last_value * interval '1 millisecond' FROM simulated_time_ms $$;
    CREATE FUNCTION public.now() RETURNS timestamptz LANGUAGE sql STABLE AS $$ SELECT public.clock_timestamp() $$;
    ALTER DATABASE "${databaseName}" SET search_path = public, pg_catalog;
    ALTER DATABASE "${databaseName}" SET synchronous_commit = off
  `).finally(() => database.close())
}

/** The real server on a temporary database whose clock the caller sets, so that a seed's history is deterministic. */
export async function startSimulationServer ({ dumpSql = '' } = {}) {
  const testDatabase = await createTestDatabase()
  await prepareDatabase(testDatabase.url, dumpSql)
  const server = await startTestServer({ databaseUrl: testDatabase.url, logging: { level: 'silent' } })
  const { query } = server.database
  const tableNames = Object.values(TABLE_NAMES)

  /**
   * Copies one user's records. Returns the function that restores them and rotates the sync epoch, as an operator
   * would.
   */
  async function backUpRecords (userId) {
    const results = await Promise.all(tableNames.map(tableName =>
      query(`SELECT json_agg(${tableName})::text AS rows_json FROM ${tableName} WHERE user_id = $1`, [userId])))

    return async function restoreBackup () {
      for (const tableName of tableNames.toReversed()) {
        await query(`DELETE FROM ${tableName} WHERE user_id = $1`, [userId])
      }
      for (const [index, tableName] of tableNames.entries()) {
        await query(`INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(null::${tableName}, $1)`, [
          results[index].rows[0].rows_json
        ])
      }
      await server.rotateSyncEpoch()
    }
  }

  return {
    ...server,
    backUpRecords,
    setTime: timeMs => query("SELECT setval('simulated_time_ms', $1)", [timeMs]),
    close: () => server.close().finally(testDatabase.drop)
  }
}
