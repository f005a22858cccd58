import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { after, test } from 'node:test'

import {
  assertError,
  assertPush,
  buildLinkedUpserts,
  createApiClient,
  createTestDatabase,
  interruptPush,
  startDatabaseProxy,
  startTestServer,
  waitUntil
} from '../../../test/server/index.js'
import { connectDatabase } from './connectDatabase.js'
import { migrateDatabase } from './migrateDatabase.js'

const server = await startTestServer({ logging: { level: 'silent' } })
after(server.close)

for (const functionName of ['pg_terminate_backend', 'pg_cancel_backend']) {
  test(`a push interrupted by ${functionName} gets 503, stores nothing and succeeds when repeated`, async () => {
    const client = await server.createClient()
    const items = Object.values(buildLinkedUpserts())

    const response = await interruptPush(
      server.database,
      () => client.sendRequest('POST', '/sync/push', { json: items }),
      backendPid => server.database.query(`SELECT ${functionName}($1)`, [backendPid])
    )
    assertError(response, 'unavailable')
    assert.deepEqual(await client.pullChanges(), [])
    await assertPush(client, items)
  })
}

test('a push whose first or last write fails is never acknowledged and stores nothing', async () => {
  const client = await server.createClient()
  for (const tableName of ['firearms', 'photos']) {
    await server.database.query(`ALTER TABLE ${tableName} ADD CONSTRAINT failing_check CHECK (false) NOT VALID`)
    const response = await client.sendRequest('POST', '/sync/push', { json: Object.values(buildLinkedUpserts()) })
    await server.database.query(`ALTER TABLE ${tableName} DROP CONSTRAINT failing_check`)
    assertError(response, 'internal_error')
    assert.deepEqual(await client.pullChanges(), [])
  }
})

test('routes return 503 and never 401 while PostgreSQL restarts, and recover afterwards', async t => {
  const proxy = await startDatabaseProxy(server.databaseUrl)
  const replica = await server.startDevReplica({ databaseUrl: proxy.url })
  t.after(() => replica.close().finally(proxy.stop))
  const client = createApiClient(replica.url, await server.signIn())
  const items = Object.values(buildLinkedUpserts())
  const sendPush = () => client.sendRequest('POST', '/sync/push', { json: items })
  // Leaves idle connections in the pool, which fail differently from the busy one.
  await Promise.all([client.pullPage(), client.pullPage(), client.pullPage()])

  assertError(await interruptPush(server.database, sendPush, proxy.stop), 'unavailable')
  assertError(await client.sendRequest('GET', '/health'), 'unavailable')
  assertError(await client.sendRequest('GET', '/sync/pull'), 'unavailable')
  assertError(
    await client.sendRequest('POST', '/auth/refresh', { json: { refreshToken: client.refreshToken } }),
    'unavailable'
  )

  await proxy.start()
  assert.equal((await client.sendRequest('GET', '/health')).status, 200)
  await assertPush(client, items)
})

test('a transaction that throws is rolled back, and a constraint violation is not reported as an outage', async () => {
  await assert.rejects(server.database.runTransaction(async transaction => {
    await transaction.query('DELETE FROM sync_state')
    await transaction.query('INSERT INTO sync_state (is_singleton) VALUES (false)')
  }), { code: '23514' })
  assert.equal((await server.database.query('SELECT FROM sync_state')).rowCount, 1)
})

function connectWithParameters (t, parameters) {
  const url = new URL(server.databaseUrl)
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value)
  const database = connectDatabase(url.href)
  t.after(database.close)
  return database
}

test('the URL\'s options apply together with the session settings, and DateStyle is always ISO', async t => {
  const database = connectWithParameters(t, { options: '-c work_mem=7MB -c DateStyle=German' })
  const { rows } = await database.query(`
    SELECT current_setting('work_mem') AS work_mem, current_setting('jit') AS jit, 'epoch'::timestamptz AS date
  `)
  assert.deepEqual(rows, [{ work_mem: '7MB', jit: 'off', date: new Date(0) }])
})

test('timeoutMs replaces both default timeouts until the transaction ends', async t => {
  const database = connectWithParameters(t, { statement_timeout: 500, query_timeout: 1000 })
  await database.runTransaction(({ query }) => query('SELECT pg_sleep($1)', [1.1], { timeoutMs: 60_000 }))
  await assert.rejects(database.query('SELECT pg_sleep($1)', [0.7]), { code: 'unavailable' })
})

test('a migration that loses its connection rejects without an uncaught exception', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl)
  await server.database.runTransaction(async ({ query }) => {
    await query('LOCK TABLE migrations')
    const rejection = assert.rejects(migrateDatabase(proxy.url))
    await waitUntil(async () =>
      (await query("SELECT FROM pg_locks WHERE relation = 'migrations'::regclass AND NOT granted")).rowCount > 0)
    await proxy.stop()
    await rejection
  })
})

test('replicas that start together apply each migration once', async t => {
  const { url, drop } = await createTestDatabase()
  t.after(drop)
  const migrationNames = await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)))
  assert.deepEqual(
    migrationNames.flat().map(name => `${name}.sql`),
    await readdir(new URL('../../migrations', import.meta.url))
  )
})
