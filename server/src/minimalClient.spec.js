// A client of API version 1.0 that shares no code with the app: plain fetch, base fields and its own device-only ones.

import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { buildJpegBytes, buildPopulatedUpserts, buildUpsert, startTestServer } from '../../test/server/index.js'

const CREATED_AT = '2026-05-01T10:00:00.000Z'
const EDITED_AT = '2026-05-01T11:00:00.000Z'
const UNSYNCED_FIELDS = ['userId', 'runId', 'syncState', 'uploadState', 'localUri']

const server = await startTestServer()
after(server.close)

let accessToken, records
beforeEach(async () => {
  const credentials = await server.signIn()
  accessToken = credentials.accessToken
  records = buildRecords(credentials.user.id)
  await assertStatuses(buildItems(record => ({ op: 'upsert', payload: record, updatedAt: CREATED_AT })), 'applied')
})

function buildRecords (userId) {
  const [firearmId, sessionId, runId] = [randomUUID(), randomUUID(), randomUUID()]
  const ownedFields = { userId, createdAt: CREATED_AT, updatedAt: CREATED_AT, deleted: false }
  const shots = [
    [1200, 0],
    [1500, 300]
  ].map(([timeMs, splitMs], index) => ({
    id: randomUUID(),
    runId,
    index,
    timeMs,
    splitMs,
    peakDb: -8.5,
    removed: false
  }))
  const runResult = { firstShotMs: 1200, totalMs: 1500, status: 'complete', shots }
  const photoFile = { localUri: 'file:///target.jpg', remoteKey: null, uploadState: 'local' }
  return {
    firearm: {
      id: firearmId,
      name: 'Test Pistol',
      caliber: '9mm',
      division: 'Production',
      archived: false,
      ...ownedFields
    },
    session: {
      id: sessionId,
      firearmId,
      drillType: 'Draw',
      location: '',
      date: CREATED_AT,
      mode: 'live',
      notes: '',
      syncState: 'pending',
      ...ownedFields
    },
    run: {
      id: runId,
      sessionId,
      shotMode: 'multi',
      sensitivity: 5,
      startDelayMs: 2000,
      beepAt: CREATED_AT,
      ...runResult,
      deleted: false
    },
    photo: {
      id: randomUUID(),
      sessionId,
      width: 2048,
      height: 1536,
      ...photoFile,
      createdAt: CREATED_AT,
      deleted: false
    }
  }
}

function buildItems (getFields) {
  return Object.entries(records).map(([entity, record]) => ({
    entity,
    entityId: record.id,
    updatedAt: EDITED_AT,
    ...getFields(record)
  }))
}

function sendRequest (method, path, body) {
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' }
  return fetch(`${server.url}${path}`, { method, headers, body: JSON.stringify(body) })
}

const requestJson = async (...request) => (await sendRequest(...request)).json()
const pullChanges = async () => (await requestJson('GET', '/sync/pull')).changes

async function assertStatuses (items, expectedStatus) {
  const { results } = await requestJson('POST', '/sync/push', items)
  assert.deepEqual(results.map(result => result.status), items.map(() => expectedStatus))
}

test('a pull without since returns every pushed field except the unsynced ones', async () => {
  const changes = await pullChanges()
  assert.deepEqual(changes.map(change => change.entity), Object.keys(records))
  for (const { entity, payload } of changes) {
    const expectedFields = JSON.parse(
      JSON.stringify(records[entity], (key, value) => (UNSYNCED_FIELDS.includes(key) ? undefined : value))
    )
    assert.deepEqual(payload, { ...payload, ...expectedFields })
    assert.deepEqual(UNSYNCED_FIELDS.filter(field => field in payload), [])
  }
})

for (const entity of ['session', 'run']) {
  test(`a whole ${entity} payload keeps the stored fields that the client does not know`, async () => {
    const item = { entity, entityId: records[entity].id, op: 'upsert' }
    const { updatedAt, ...fields } = buildPopulatedUpserts().find(upsert => upsert.entity === entity).payload
    const unknownFields = Object.fromEntries(Object.entries(fields).filter(([field]) => !(field in records[entity])))
    await assertStatuses([{ ...item, payload: unknownFields, updatedAt: EDITED_AT }], 'applied')
    await assertStatuses([{ ...item, payload: records[entity], updatedAt: '2026-05-01T14:00:00+02:00' }], 'applied')

    const { payload } = (await pullChanges()).at(-1)
    assert.deepEqual(payload, { ...payload, ...unknownFields })
  })
}

test('a new run without distance takes its session\'s, and a null or stored distance is kept', async () => {
  const buildItem = (entity, entityId, payload) => ({ entity, entityId, op: 'upsert', payload, updatedAt: EDITED_AT })
  await assertStatuses([
    buildItem('session', records.session.id, { setup: { distance: 10, distanceUnit: 'm' } }),
    buildItem('run', randomUUID(), records.run)
  ], 'applied')
  await assertStatuses([
    buildItem('run', randomUUID(), records.run),
    buildItem('run', randomUUID(), { ...records.run, distance: null }),
    buildItem('run', records.run.id, records.run)
  ], 'applied')

  assert.deepEqual(
    (await pullChanges()).slice(-4).map(({ payload }) => [payload.distance, payload.distanceUnit]),
    [[10, 'm'], [10, 'm'], [null, 'yd'], [null, 'yd']]
  )
})

test('a pull returns a routine only if entities names it', async () => {
  await assertStatuses([buildUpsert('routine')], 'applied')
  const page = await requestJson('GET', '/sync/pull')
  assert.deepEqual([page.changes.map(change => change.entity), page.hasMore], [Object.keys(records), false])

  const { changes } = await requestJson('GET', '/sync/pull?entities=routine,firearm,unknown')
  assert.deepEqual(changes.map(change => change.entity), ['firearm', 'routine'])
})

const DELETE_FORMS = {
  'a delete without a payload': () => ({ op: 'delete' }),
  'a delete with a null payload': () => ({ op: 'delete', payload: null }),
  'a delete with the whole record': record => ({ op: 'delete', payload: record }),
  'an upsert with deleted: true': record => ({ op: 'upsert', payload: { ...record, deleted: true } })
}
for (const [name, getFields] of Object.entries(DELETE_FORMS)) {
  test(`${name} deletes the record`, async () => {
    await assertStatuses(buildItems(getFields), 'applied')
    assert.deepEqual((await pullChanges()).map(change => change.op), Array(4).fill('delete'))
  })
}

test('an upsert without a payload is rejected, so it cannot win a conflict with no content', async () => {
  await assertStatuses(buildItems(() => ({ op: 'upsert', payload: null })), 'rejected')
})

test('a photo uploads with any Content-Type or none, and its record may then be pushed again', async () => {
  const { id: photoId, sessionId } = records.photo
  const { remoteKey, uploadUrl } = await requestJson('POST', '/photos/upload-url', {
    sessionId,
    photoId,
    contentType: 'image/jpeg'
  })
  for (const headers of [{}, { 'content-type': 'application/octet-stream', authorization: `Bearer ${accessToken}` }]) {
    const body = buildJpegBytes()
    assert.equal((await fetch(uploadUrl, { method: 'PUT', headers, body })).status, 204)
    assert.deepEqual(Buffer.from(await (await sendRequest('GET', `/photos/${photoId}/content`)).arrayBuffer()), body)
  }

  const payload = { ...records.photo, remoteKey, uploadState: 'uploaded' }
  await assertStatuses([{ entity: 'photo', entityId: photoId, op: 'upsert', payload, updatedAt: EDITED_AT }], 'applied')
  assert.equal((await pullChanges()).at(-1).payload.remoteKey, remoteKey)
})

for (const path of ['/auth/session', '/account']) {
  test(`DELETE ${path} accepts a JSON Content-Type without a body`, async () => {
    assert.equal((await sendRequest('DELETE', path)).status, 204)
  })
}
