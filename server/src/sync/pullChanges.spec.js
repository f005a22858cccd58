import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import {
  buildPullPath, changeSchema, INITIAL_SINCE, LIMITS, pullResponseSchema, SERVER_RECORD_SCHEMAS
} from '@beepmark/protocol'

import {
  assertError, assertPush, buildDelete, buildLinkedUpserts, buildUpsert, createApiClient, getTimestamp, startTestServer
} from '../../../test/server/index.js'

const server = await startTestServer()
after(server.close)

const listIds = changes => changes.map(change => change.entityId)

test('changes match the protocol, and an empty page returns since unchanged', async () => {
  const client = await server.createClient()
  const emptyPage = pullResponseSchema.parse((await client.sendRequest('GET', '/sync/pull')).body)
  assert.deepEqual([emptyPage.changes, emptyPage.nextSince, emptyPage.hasMore], [[], INITIAL_SINCE, false])

  await assertPush(client, [...Object.values(buildLinkedUpserts()), buildDelete(buildUpsert('drill'), getTimestamp(1))])
  const page = await client.pullPage()
  assert.equal(page.changes.length, 7)
  for (const change of page.changes) {
    assert.deepEqual(changeSchema.parse(change), change)
    assert.deepEqual(SERVER_RECORD_SCHEMAS[change.entity].parse(change.payload), change.payload)
    assert.equal(change.updatedAt, change.payload.updatedAt)
  }
  assert.equal((await client.pullPage(page.nextSince)).nextSince, page.nextSince)
})

test('since is server time, so an old edit that is uploaded late is still pulled', async () => {
  const client = await server.createClient()
  await assertPush(client, [buildUpsert('firearm', { updatedAt: getTimestamp(1000) })])
  const { nextSince } = await client.pullPage()

  const lateItem = buildUpsert('firearm', { updatedAt: getTimestamp(1) })
  await assertPush(client, [lateItem])
  assert.deepEqual(listIds(await client.pullChanges(nextSince)), [lateItem.entityId])
})

test('since is accepted in any ISO 8601 form, percent-encoded or not', async () => {
  const client = await server.createClient()
  await server.database.query('UPDATE users SET last_changed_at = $2 WHERE id = $1', [
    client.user.id,
    '2099-12-31T23:59:59.999Z'
  ])
  // Their changed_at values are 2100-01-01T00:00:00.000Z and 1 ms later.
  await assertPush(client, [buildUpsert('drill'), buildUpsert('drill')])
  const sendPull = since => client.sendRequest('GET', `/sync/pull?since=${since}`)

  const sinceValuesByChangeCount = [
    ['2100-01-01T00:00:00.001Z', '2100-01-02', '9999-12-31T23:59:59-12:00'],
    [
      '2100-01-01T00:00:00Z',
      '2100-01-01T00:00:00.000999Z',
      '2100-01-01T00:00:00,0Z',
      '2100-01-01T00:00Z',
      '2100-01-01T00:00:00',
      '2100-01-01T02:00:00%2B02:00',
      '2100-01-01T02:00:00+02:00',
      '2100-01-01T05:30+0530',
      '2099-12-31T19:00-05',
      '2099-12-31T24:00:00Z',
      '21000101T000000Z',
      '2100-01-01',
      '2100-01',
      '2100-001',
      '2099-W53-5'
    ],
    ['', '1970-01-01', '1970-01-01T00:00:00+01:00', '0000-01-01T00:00:00Z']
  ]
  for (const [expectedCount, sinceValues] of sinceValuesByChangeCount.entries()) {
    for (const since of sinceValues) assert.equal((await sendPull(since)).body.changes?.length, expectedCount, since)
  }
  assert.equal((await sendPull('2100-01-02')).body.nextSince, '2100-01-02')
  for (const since of ['yesterday', '12', '12:30', '1700000000000', '2100-02-30']) {
    assertError(await sendPull(since), 'invalid_request')
  }
})

test('changed_at advances 1 ms per row when the database clock has stepped back', async () => {
  const client = await server.createClient()
  const cursor = '2999-01-01T00:00:00.000Z'
  await server.database.query('UPDATE users SET last_changed_at = $2 WHERE id = $1', [client.user.id, cursor])

  await assertPush(client, Object.values(buildLinkedUpserts()))
  await assertPush(client, [buildUpsert('drill'), buildUpsert('drill')])
  const page = await client.pullPage(cursor)
  assert.deepEqual([page.changes.length, page.nextSince], [8, '2999-01-01T00:00:00.008Z'])
})

test('pages hold at most 500 records across entities, with none repeated or skipped', async () => {
  const client = await server.createClient()
  const batches = ['session', 'firearm', 'session', 'drill'].map(entity =>
    Array.from({ length: 250 }, () => buildUpsert(entity))
  )
  for (const batch of batches) await assertPush(client, batch)

  const firstPage = await client.pullPage()
  const secondPage = await client.pullPage(firstPage.nextSince)
  assert.deepEqual(
    [firstPage.changes.length, firstPage.hasMore, secondPage.hasMore],
    [LIMITS.pullRecordCount, true, false]
  )
  assert.deepEqual(listIds([...firstPage.changes, ...secondPage.changes]), listIds(batches.flat()))
})

test('limit sets the page size, up to 500, and may change between pages', async () => {
  const client = await server.createClient()
  const items = Array.from({ length: 100 }, () => Object.values(buildLinkedUpserts())).flat()
  await assertPush(client, items)

  const pages = []
  for (const limit of [1, 1000, 62, 37]) pages.push(await client.pullPage(pages.at(-1)?.nextSince, limit))
  assert.deepEqual(
    pages.map(page => [page.changes.length, page.hasMore]),
    [[1, true], [500, true], [62, true], [37, false]]
  )
  assert.deepEqual(listIds(pages.flatMap(page => page.changes)).sort(), listIds(items).sort())
  for (const query of ['limit=0', 'limit=1.5', 'limit=all', 'entities=%00']) {
    assertError(await client.sendRequest('GET', `/sync/pull?${query}`), 'invalid_request')
  }
})

test('pull and push responses are compressed as Accept-Encoding allows', async () => {
  const client = await server.createClient()
  const items = Object.values(buildLinkedUpserts())
  for (const [acceptedEncoding, expectedEncoding] of [['gzip', 'gzip'], ['br', 'br'], ['identity', null]]) {
    const headers = { 'accept-encoding': acceptedEncoding }
    const push = await client.sendRequest('POST', '/sync/push', { headers, json: items })
    const pull = await client.sendRequest('GET', buildPullPath(), { headers })
    for (const response of [push, pull]) assert.equal(response.headers.get('content-encoding'), expectedEncoding)
    assert.deepEqual([listIds(push.body.results), listIds(pull.body.changes)], [listIds(items), listIds(items)])
  }
})

test('a page of large records ends near 1 MB, so that a slow link can finish it', async () => {
  const client = await server.createClient()
  const items = Array.from({ length: 120 }, () => buildUpsert('session', { notes: '的'.repeat(LIMITS.notesLength) }))
  await assertPush(client, items)

  const page = await client.pullPage()
  assert.ok(page.hasMore && Buffer.byteLength(JSON.stringify(page)) < 1_100_000)
  assert.deepEqual(listIds(await client.pullChanges()), listIds(items))
})

test('a reader that pulls while four writers push through two server processes misses no row', async t => {
  const replicas = await Promise.all([server.startReplica(), server.startReplica()])
  t.after(() => Promise.all(replicas.map(replica => replica.stop())))
  const credentials = await server.signIn()
  const getClient = index => createApiClient(replicas[index % 2].url, credentials)

  const pushedIds = []
  async function runWriter (writerIndex) {
    for (let batchIndex = 0; batchIndex < 25; batchIndex++) {
      // Mixed sizes let a short transaction start after a long one and, without the user lock, commit before it.
      const groupCount = (batchIndex + writerIndex) % 5 === 0 ? 40 : 1
      const items = Array.from({ length: groupCount }, () => Object.values(buildLinkedUpserts())).flat()
      await assertPush(getClient(writerIndex), items)
      pushedIds.push(...listIds(items))
    }
  }

  const pulledIds = []
  let isWriting = true
  async function runReader () {
    let since
    for (let pullIndex = 0; isWriting; pullIndex++) {
      const page = await getClient(pullIndex).pullPage(since)
      pulledIds.push(...listIds(page.changes))
      since = page.nextSince
    }
    assert.ok(pulledIds.length > 0)
    pulledIds.push(...listIds(await getClient(0).pullChanges(since)))
  }

  const writers = Promise.all([0, 1, 2, 3].map(runWriter)).finally(() => {
    isWriting = false
  })
  await Promise.all([writers, runReader()])
  assert.equal(pushedIds.length, 5280)
  assert.deepEqual(pulledIds.sort(), pushedIds.sort())
})
