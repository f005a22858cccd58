import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { ENTITIES, LIMITS, pushResponseSchema } from '@beepmark/protocol'

import {
  assertPush, buildDelete, buildEdit, buildLinkedUpserts, buildPopulatedUpserts, buildUpsert, getTimestamp,
  startTestServer
} from '../../../test/server/index.js'

const server = await startTestServer()
after(server.close)

let client
beforeEach(async () => {
  client = await server.createClient()
})

const pullRecords = async () => (await client.pullChanges()).map(change => change.payload)

test('every field of every entity is stored, and the push result equals the pulled record', async () => {
  const items = buildPopulatedUpserts()
  const { shots } = items.find(item => item.entity === 'run').payload
  Object.assign(shots[0], { peakDb: -12.345678901234567 })
  Object.assign(shots[1], { peakDb: null, removed: true })
  assert.deepEqual(items.map(item => item.entity), ENTITIES)

  const { body } = await client.sendRequest('POST', '/sync/push', { json: items })

  const expectedRecords = items.map(item => ({ ...item.payload, deleted: false }))
  assert.deepEqual(
    pushResponseSchema.parse(body).results,
    expectedRecords.map(record => ({ entityId: record.id, status: 'applied', record }))
  )
  assert.deepEqual(await pullRecords(), expectedRecords)
})

test('results keep the request order even when children precede their parents', async () => {
  const items = Object.values(buildLinkedUpserts()).reverse()
  const results = await assertPush(client, items)
  assert.deepEqual(results.map(result => result.entityId), items.map(item => item.entityId))
})

test('repeating a push after a lost response changes nothing', async () => {
  const items = Object.values(buildLinkedUpserts())
  await assertPush(client, items)
  const { nextSince } = await client.pullPage()

  await assertPush(client, items, items.map(() => 'stale'))
  assert.deepEqual(await client.pullChanges(nextSince), [])
})

test('an unknown parent gives retry, and the same item applies once the parent exists', async () => {
  const { firearm, session, run, photo } = buildLinkedUpserts()
  const results = await assertPush(client, [session, run, photo], ['retry', 'retry', 'retry'])
  assert.deepEqual(results.map(result => result.error.code), ['parent_unknown', 'parent_unknown', 'parent_unknown'])
  assert.deepEqual(await pullRecords(), [])

  await assertPush(client, [firearm, session, run, photo])
})

test('an invalid item is rejected alone, with the field named', async () => {
  const { firearm, session, run } = buildLinkedUpserts()
  const invalidRun = buildEdit(buildUpsert('run', { sessionId: session.entityId }), getTimestamp(1), {
    firstShotMs: 2 ** 31
  })
  const items = [firearm, null, session, invalidRun, { ...run, updatedAt: '2020-02-30T00:00:00Z' }, run]

  const results = await assertPush(client, items, ['applied', 'rejected', 'applied', 'rejected', 'rejected', 'applied'])
  assert.equal(results[1].entityId, null)
  assert.match(results[3].error.message, /^payload\.firstShotMs: /)
  assert.match(results[4].error.message, /^item\.updatedAt: /)
})

test('UUIDs are lowercased, so that letter case never makes a second record', async () => {
  const session = buildUpsert('session')
  const run = buildUpsert('run', { sessionId: session.entityId })
  await assertPush(client, [session])
  const uppercaseRun = {
    ...buildEdit(run, run.updatedAt, { sessionId: session.entityId.toUpperCase() }),
    entityId: run.entityId.toUpperCase()
  }

  const [result] = await assertPush(client, [uppercaseRun, run], ['applied', 'stale'])
  assert.equal(result.entityId, run.entityId)
  assert.deepEqual(result.record, { ...run.payload, deleted: false })
})

test('duplicate ids collapse to the newest valid item, at any index', async () => {
  const firearm = buildUpsert('firearm')
  const edits = [
    [1, 'First'],
    [3, 'Newest'],
    [2, 'Second'],
    [4, '']
  ].map(([second, name]) => buildEdit(firearm, getTimestamp(second), { name }))

  const results = await assertPush(client, edits, ['stale', 'applied', 'stale', 'rejected'])
  assert.deepEqual(results.map(result => result.record?.name), ['Newest', 'Newest', 'Newest', undefined])
  assert.deepEqual((await pullRecords()).map(record => record.name), ['Newest'])
})

test('an upsert and a delete of one id collapse to the newer of the two', async () => {
  const [first, second] = [buildUpsert('drill'), buildUpsert('drill', { updatedAt: getTimestamp(2) })]
  const items = [buildDelete(first, getTimestamp(1)), first, second, buildDelete(second, getTimestamp(1))]
  const results = await assertPush(client, items, ['applied', 'stale', 'applied', 'stale'])
  assert.deepEqual(results.map(result => result.record.deleted), [true, true, false, false])
})

test('NUL is stripped and a lone surrogate replaced, since PostgreSQL stores neither', async () => {
  await assertPush(client, [buildEdit(buildUpsert('session'), getTimestamp(1), { notes: 'a\0b\uD800c🎯' })])
  assert.equal((await pullRecords())[0].notes, 'ab\uFFFDc🎯')
})

test('text that resembles SQL or an array literal is stored as typed', async () => {
  const texts = ['NULL', '', '\'); DROP TABLE runs; --', '{"a",b}', 'back\\slash\\', '$1', '\\u0000']
  await assertPush(client, texts.map(notes => buildUpsert('session', { notes })))
  assert.deepEqual((await pullRecords()).map(record => record.notes), texts)
})

test('userId, remoteKey and the device-only fields of a payload are ignored', async () => {
  const items = Object.values(buildLinkedUpserts())
  const extraFields = {
    userId: randomUUID(),
    syncState: 'pending',
    uploadState: 'local',
    localUri: 'a.jpg',
    remoteKey: 'b.jpg'
  }
  await assertPush(client, items.map(item => buildEdit(item, item.updatedAt, extraFields)))
  assert.deepEqual(await pullRecords(), items.map(item => ({ ...item.payload, deleted: false })))
})

test('an omitted field keeps its stored value, and only null clears one', async () => {
  const { firearm, session, run } = buildLinkedUpserts()
  await assertPush(client, [firearm, session, run])
  const updatedAt = getTimestamp(1)

  await assertPush(client, [
    { ...session, updatedAt, payload: { notes: 'Windy' } },
    { ...run, updatedAt, payload: { sensitivity: null } }
  ])
  assert.deepEqual((await pullRecords()).slice(1), [
    { ...session.payload, notes: 'Windy', updatedAt, deleted: false },
    { ...run.payload, sensitivity: null, updatedAt, deleted: false }
  ])
})

test('an upsert with baseUpdatedAt is stale if another version or a tombstone is stored', async () => {
  const drill = buildUpsert('drill')
  const buildItem = (second, baseUpdatedAt) => ({ ...buildEdit(drill, getTimestamp(second)), baseUpdatedAt })
  await assertPush(client, [buildItem(1, null), { ...buildUpsert('drill'), baseUpdatedAt: getTimestamp(0) }])
  await assertPush(client, [buildItem(2, getTimestamp(1))])
  const results = await assertPush(client, [buildItem(3, getTimestamp(1)), buildItem(3, null)], ['stale', 'stale'])
  assert.equal(results[0].record.updatedAt, getTimestamp(2))

  await assertPush(client, [{ ...buildDelete(drill, getTimestamp(4)), baseUpdatedAt: null }])
  await assertPush(client, [buildItem(5, null)], ['stale'])
  await assertPush(client, [buildItem(5, getTimestamp(4))])
})

const PARTIAL_PAYLOADS = {
  firearm: { division: 'Open' },
  drill: { parMs: 1500 },
  routine: { breakMs: 30_000 },
  session: { notes: 'Windy' },
  run: { reportedPoints: 20 },
  photo: { width: 100 }
}

for (const entity of ENTITIES) {
  const buildPatch = (item, second) => ({ ...item, payload: PARTIAL_PAYLOADS[entity], updatedAt: getTimestamp(second) })

  test(`a partial ${entity} payload changes only its fields`, async () => {
    const items = buildLinkedUpserts()
    await assertPush(client, Object.values(items))
    const [{ record }] = await assertPush(client, [buildPatch(items[entity], 1)])

    const { payload } = buildEdit(items[entity], getTimestamp(1), { ...PARTIAL_PAYLOADS[entity], deleted: false })
    assert.deepEqual([record, (await pullRecords()).at(-1)], [payload, payload])
  })

  test(`a partial payload for an unknown or deleted ${entity} gives incomplete_record`, async () => {
    const session = buildUpsert('session')
    const item = buildUpsert(entity, { sessionId: session.entityId })
    const [, unknownResult] = await assertPush(client, [session, buildPatch(item, 1)], ['applied', 'rejected'])
    await assertPush(client, [buildDelete(item, getTimestamp(2))])
    await assertPush(client, [buildPatch(item, 1)], ['stale'])
    const [deletedResult] = await assertPush(client, [buildPatch(item, 3)], ['rejected'])

    for (const { error } of [unknownResult, deletedResult]) assert.equal(error.code, 'incomplete_record')
    await assertPush(client, [buildEdit(item, getTimestamp(3), PARTIAL_PAYLOADS[entity])])
  })
}

test('null empties optional text and lists, and is rejected for a required field', async () => {
  const session = buildUpsert('session', { location: 'Bay 3', notes: 'Windy' })
  const drill = buildUpsert('drill', { reloadShots: [4] })
  await assertPush(client, [session, drill])

  const results = await assertPush(client, [
    buildEdit(session, getTimestamp(1), { location: null, notes: null }),
    buildEdit(drill, getTimestamp(1), { reloadShots: null }),
    buildEdit(drill, getTimestamp(2), { name: null })
  ], ['applied', 'applied', 'rejected'])
  assert.deepEqual([results[0].record.location, results[0].record.notes, results[1].record.reloadShots], ['', '', []])
  assert.match(results[2].error.message, /^payload\.name: /)
})

test('a run\'s shots are replaced as a whole, so two devices\' lists never mix', async () => {
  const { firearm, session, run } = buildLinkedUpserts()
  await assertPush(client, [firearm, session, run])
  const shots = run.payload.shots.slice(0, 1)

  await assertPush(client, [buildEdit(run, getTimestamp(1), { shots })])
  assert.deepEqual((await pullRecords()).at(-1).shots, shots)
})

test('an empty push and a push of the maximum item count are accepted', async () => {
  await assertPush(client, [])
  await assertPush(client, Array.from({ length: LIMITS.pushItemCount }, () => buildUpsert('firearm')))
})
