import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

const ROTATE_EPOCH_PATH = fileURLToPath(new URL('../../server/src/rotateEpoch.js', import.meta.url))

/** Copies every table. Returns a function that restores the copy, runs `rotate-epoch` and resolves to its output. */
export async function createBackup ({ database, databaseUrl }) {
  const { rows } = await database.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
  const tableNames = rows.map(row => row.tablename)
  await database.query(`
    DROP SCHEMA IF EXISTS backup CASCADE;
    CREATE SCHEMA backup;
    ${tableNames.map(name => `CREATE TABLE backup.${name} AS TABLE ${name}`).join(';')}
  `)

  return async function restoreBackup () {
    // One statement inserts into all tables, so that foreign keys are checked after the last row.
    await database.query(`
      TRUNCATE ${tableNames.join()};
      WITH ${tableNames.map(name => `restored_${name} AS (INSERT INTO ${name} TABLE backup.${name})`).join()} SELECT
    `)
    const env = { ...process.env, DATABASE_URL: databaseUrl }
    return (await promisify(execFile)(process.execPath, [ROTATE_EPOCH_PATH], { env })).stdout
  }
}
