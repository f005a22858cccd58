import { randomBytes } from 'node:crypto'

import { dropDatabase, ensureDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../dev/server/devDatabase.js'

/** Creates an empty database with a random name on the PostgreSQL server of DATABASE_URL. Returns `{ url, drop }`. */
export async function createTestDatabase () {
  const url = replaceDatabaseName(getDevDatabaseUrl(), `beepmark_test_${randomBytes(8).toString('hex')}`)
  await ensureDatabase(url)
  return { url, drop: () => dropDatabase(url) }
}
