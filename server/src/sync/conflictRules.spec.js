import assert from 'node:assert/strict'
import { after, beforeEach, describe, test } from 'node:test'

import {
  assertPush, buildDelete, buildEdit, buildLinkedUpserts, buildUpsert, dumpDatabase, getTimestamp, startTestServer
} from '../../../test/server/index.js'

const FUTURE_TIMESTAMP = '2999-01-01T00:00:00.000Z'

const server = await startTestServer()
after(server.close)

let client, firearm, drill, session, run, photo
beforeEach(async () => {
  client = await server.createClient()
  ;({ firearm, drill, session, run, photo } = buildLinkedUpserts())
  await assertPush(client, [firearm, drill, session, run, photo])
})

const pullRecord = async item => (await client.pullChanges()).find(change => change.entityId === item.entityId).payload
const buildDeletes = (items, second) => items.map(item => buildDelete(item, getTimestamp(second)))

describe('updatedAt', () => {
  test('the newer edit wins, and an older or tied one gets the stored record', async () => {
    await assertPush(client, [buildEdit(session, getTimestamp(5), { notes: 'Newer' })])
    for (const updatedAt of [getTimestamp(4), getTimestamp(5), '2020-01-01T02:00:05+02:00']) {
      const [result] = await assertPush(client, [buildEdit(session, updatedAt, { notes: 'Other' })], ['stale'])
      assert.equal(result.record.notes, 'Newer')
    }
    assert.equal((await pullRecord(session)).notes, 'Newer')
  })

  test('changing a child leaves its parent unchanged, so it cannot override an edit of the parent', async () => {
    const { nextSince } = await client.pullPage()
    await assertPush(client, [buildEdit(run, getTimestamp(1), { sensitivity: 7 }), buildDelete(photo, getTimestamp(1))])
    assert.deepEqual((await client.pullChanges(nextSince)).map(change => change.entity), ['run', 'photo'])
  })

  test('a future timestamp is capped at the server\'s clock, so it cannot block later edits', async () => {
    const { body } = await client.sendRequest('POST', '/sync/push', {
      json: [buildEdit(session, FUTURE_TIMESTAMP, { notes: 'Ahead' })]
    })
    assert.equal(body.results[0].record.updatedAt, body.serverTime)
    await assertPush(client, [
      buildEdit(session, new Date(Date.parse(body.serverTime) + 1).toISOString(), { notes: 'Later' })
    ])
  })

  test('the comparison precedes the cap, and every write increases the stored value', async () => {
    const storedUpdatedAt = '2500-01-01T00:00:00.000Z'
    await server.database.query('UPDATE sessions SET updated_at = $2 WHERE id = $1', [
      session.entityId,
      storedUpdatedAt
    ])
    const [{ record }] = await assertPush(client, [buildEdit(session, FUTURE_TIMESTAMP, { notes: 'Ahead' })])
    assert.deepEqual([record.notes, record.updatedAt], ['Ahead', '2500-01-01T00:00:00.001Z'])
  })

  test('of two future duplicates in one request the newer wins, although both exceed the cap', async () => {
    const edits = [
      buildEdit(session, FUTURE_TIMESTAMP, { notes: 'Newer' }),
      buildEdit(session, '2998-01-01T00:00:00.000Z', { notes: 'Older' })
    ]
    await assertPush(client, edits, ['applied', 'stale'])
  })
})

describe('deletes', () => {
  test('a tombstone keeps no text, in the API or in the database', async () => {
    const text = 'private-marker'
    const textFields = Object.fromEntries(
      ['name', 'caliber', 'division', 'description', 'drillType', 'location', 'notes'].map(key => [key, text])
    )
    await assertPush(client, [firearm, drill, session].map(item => buildEdit(item, getTimestamp(1), textFields)))
    assert.ok((await dumpDatabase(server)).includes(text))

    await assertPush(client, buildDeletes([firearm, drill, session, run, photo], 2))
    assert.deepEqual((await client.pullChanges()).map(change => change.op), Array(5).fill('delete'))
    assert.deepEqual(await pullRecord(session), { id: session.entityId, updatedAt: getTimestamp(2), deleted: true })
    assert.deepEqual(await pullRecord(run), {
      id: run.entityId,
      sessionId: session.entityId,
      updatedAt: getTimestamp(2),
      deleted: true
    })
    assert.ok(!(await dumpDatabase(server)).includes(text))
  })

  test('a delete of an unknown record stores a tombstone, so a delayed upsert cannot create it', async () => {
    const delayedRun = buildUpsert('run', { sessionId: buildUpsert('session').entityId })
    const [{ record }] = await assertPush(client, buildDeletes([delayedRun], 1))
    await assertPush(client, [delayedRun], ['stale'])
    assert.deepEqual(await pullRecord(delayedRun), record)
  })

  test('a delete and an edit are ordered by updatedAt, whichever arrives first', async () => {
    await assertPush(client, buildDeletes([run], 2))
    await assertPush(client, [buildEdit(run, getTimestamp(1))], ['stale'])
    await assertPush(client, [buildEdit(run, getTimestamp(4))])
    await assertPush(client, buildDeletes([run], 3), ['stale'])
    assert.deepEqual(await pullRecord(run), { ...run.payload, updatedAt: getTimestamp(4), deleted: false })
  })
})

describe('a session deleted on one device while another adds a run', () => {
  const listRemainingIds = async () =>
    (await client.pullChanges())
      .filter(change => change.op === 'upsert' && ['session', 'run', 'photo'].includes(change.entity))
      .map(change => change.entityId)

  test('is kept with only the new run when the run arrives first', async () => {
    const newRun = buildUpsert('run', { sessionId: session.entityId })
    await assertPush(client, [newRun])
    const results = await assertPush(client, buildDeletes([run, photo, session], 5), ['applied', 'applied', 'stale'])
    assert.deepEqual(results[2].record, { ...session.payload, deleted: false })
    assert.deepEqual(await listRemainingIds(), [session.entityId, newRun.entityId])
  })

  test('is kept with only the new run when the delete arrives first', async () => {
    const newRun = buildUpsert('run', { sessionId: session.entityId })
    await assertPush(client, buildDeletes([run, photo, session], 5))
    const [result] = await assertPush(client, [newRun], ['retry'])
    assert.equal(result.error.code, 'parent_deleted')

    await assertPush(client, [buildEdit(session, getTimestamp(6)), newRun])
    assert.deepEqual(await listRemainingIds(), [session.entityId, newRun.entityId])
  })

  test('is also kept for a new photo, since deletes never cascade', async () => {
    await assertPush(client, buildDeletes([run, session], 5), ['applied', 'stale'])
    assert.deepEqual(await listRemainingIds(), [session.entityId, photo.entityId])
  })
})

describe('a deleted firearm that a session references', () => {
  test('becomes archived when the session arrives first', async () => {
    const [{ record }] = await assertPush(client, buildDeletes([firearm], 5))
    assert.deepEqual(record, { ...firearm.payload, archived: true, updatedAt: getTimestamp(5), deleted: false })
    assert.deepEqual(await pullRecord(firearm), record)
  })

  for (const isSameRequest of [true, false]) {
    test(`is restored as archived by an upsert in ${isSameRequest ? 'the same' : 'a later'} request`, async () => {
      const otherFirearm = buildUpsert('firearm')
      const otherSession = buildUpsert('session', { firearmId: otherFirearm.entityId })
      await assertPush(client, [otherFirearm])
      await assertPush(client, buildDeletes([otherFirearm], 5))
      await assertPush(client, [otherFirearm], ['stale'])

      if (isSameRequest) {
        await assertPush(client, [otherFirearm, otherSession])
      } else {
        await assertPush(client, [otherSession], ['retry'])
        await assertPush(client, [otherFirearm])
        await assertPush(client, [otherSession])
      }
      assert.deepEqual(await pullRecord(otherFirearm), {
        ...otherFirearm.payload,
        archived: true,
        updatedAt: '2020-01-01T00:00:05.001Z',
        deleted: false
      })
    })
  }

  test('is deleted once no session references it', async () => {
    await assertPush(client, [
      buildDelete(firearm, getTimestamp(2)),
      buildEdit(session, getTimestamp(1), { firearmId: null })
    ])
    assert.equal((await pullRecord(firearm)).deleted, true)
  })
})
