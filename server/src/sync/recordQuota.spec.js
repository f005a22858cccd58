import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import {
  assertPush, buildDelete, buildEdit, buildLinkedUpserts, buildUpsert, dumpDatabase, getTimestamp, startTestServer
} from '../../../test/server/index.js'

const RECORD_COUNT = 10
const server = await startTestServer({ quota: { recordCount: RECORD_COUNT } })
after(server.close)

const buildDrills = length => Array.from({ length }, () => buildUpsert('drill'))

async function createFullAccount () {
  const client = await server.createClient()
  const items = [...Object.values(buildLinkedUpserts()), ...buildDrills(RECORD_COUNT)].slice(0, RECORD_COUNT)
  await assertPush(client, items)
  return { client, items }
}

test('concurrent pushes store no more than the quota', async () => {
  const client = await server.createClient()
  const results = (await Promise.all([4, 4, 4, 4].map(length => client.pushItems(buildDrills(length))))).flat()
  const error = { code: 'quota_exceeded', message: 'The account has reached its quota of 10 records.' }
  assert.deepEqual(results.flatMap(result => result.error ?? []), Array(6).fill(error))
  assert.equal((await client.pullChanges()).length, RECORD_COUNT)
})

test('repeated, edited and invalid items do not count', async () => {
  const client = await server.createClient()
  const drills = buildDrills(RECORD_COUNT - 1)
  await client.pushItems([...drills, ...drills.map(drill => buildEdit(drill, getTimestamp(1)))])
  await client.pushItems([...drills, buildEdit(buildUpsert('drill'), getTimestamp(1), { name: '' })])
  await assertPush(client, buildDrills(2), ['applied', 'rejected'])
})

test('unknown keys are dropped at every depth, so that the record quota also bounds bytes', async () => {
  const client = await server.createClient()
  const addPadding = (key, value) => value?.constructor === Object && key !== 'shotLabels'
    ? { ...value, padding: 'x'.repeat(1000) }
    : value
  const items = [...Object.values(buildLinkedUpserts()), buildUpsert('drill', { course: {} })]
  await assertPush(client, JSON.parse(JSON.stringify(items), addPadding))
  assert.ok(!(await dumpDatabase(server)).includes('padding'))
})

test('a full account can edit, delete and restore its records, but add no tombstone', async () => {
  const { client, items } = await createFullAccount()
  await assertPush(client, items.map(item => buildEdit(item, getTimestamp(1))))
  await assertPush(client, items.map(item => buildDelete(item, getTimestamp(2))))
  await assertPush(client, items.map(item => buildEdit(item, getTimestamp(3))))
  await assertPush(client, [buildDelete(buildUpsert('drill'), getTimestamp(1))], ['rejected'])
})

test('a full account is deleted even if a statement exceeds the default timeout', async t => {
  const { client } = await createFullAccount()
  const databaseUrl = new URL(server.databaseUrl)
  databaseUrl.searchParams.set('statement_timeout', 1000)
  const replica = await server.startDevReplica({ databaseUrl: databaseUrl.href })
  t.after(replica.close)
  await server.database.query(`
    CREATE FUNCTION delay_statement() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(1.2); RETURN NULL; END';
    CREATE TRIGGER delay_delete BEFORE DELETE ON runs EXECUTE FUNCTION delay_statement()
  `)

  const headers = { authorization: `Bearer ${client.accessToken}` }
  assert.equal((await fetch(`${replica.url}/account`, { method: 'DELETE', headers })).status, 204)
  assert.ok(!(await dumpDatabase(server)).includes(client.user.id))
})
