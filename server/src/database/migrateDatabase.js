import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import pg from 'pg'

import { addDefaultRole } from './databaseUrl.js'

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))

/** Applies the pending migrations and returns their names. Replicas that start together wait on an advisory lock. */
export async function migrateDatabase (databaseUrl) {
  // A connection of its own, because the pool's statement timeout must not apply to a migration.
  const client = new pg.Client({ connectionString: addDefaultRole(databaseUrl), connectionTimeoutMillis: 10_000 })
  // A lost connection also rejects the query in progress; without a listener it would be an uncaught exception.
  client.on('error', () => {})
  await client.connect()
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {}
    })
    return migrations.map(migration => migration.name)
  } finally {
    await client.end()
  }
}
