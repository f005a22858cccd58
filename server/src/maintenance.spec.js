import assert from 'node:assert/strict'
import { utimes, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { after, mock, test } from 'node:test'

import {
  assertError,
  assertPush,
  buildDelete,
  buildEdit,
  buildJpegBytes,
  buildLinkedUpserts,
  getTimestamp,
  listPhotoFiles,
  sendRequest,
  startTestServer,
  waitUntil
} from '../../test/server/index.js'
import { runMaintenance } from './maintenance.js'
import { createFilePhotoStore } from './photos/filePhotoStore.js'

const server = await startTestServer()
after(server.close)

const { database } = server
const services = {
  database,
  photoStore: await createFilePhotoStore(server.photoDirectory),
  log: { error: ({ err }) => assert.fail(err) }
}

const hasFile = async name => (await listPhotoFiles(server)).some(filePath => filePath.includes(name))
const countRows = async table => (await database.query(`SELECT FROM ${table}`)).rowCount

async function createDeletedPhoto () {
  const client = await server.createClient()
  const { firearm, session, photo } = buildLinkedUpserts()
  await assertPush(client, [firearm, session, photo])
  await client.uploadPhoto(photo.payload, buildJpegBytes())
  assert.ok(await hasFile(photo.entityId))
  await assertPush(client, [buildDelete(photo, getTimestamp(1))])
  return { client, photo }
}

test('a deleted photo is unreadable at once, and any replica\'s maintenance removes its file', async t => {
  const { client, photo } = await createDeletedPhoto()
  assertError(await client.sendRequest('GET', `/photos/${photo.entityId}/content`), 'not_found')

  const replica = await server.startDevReplica()
  t.after(replica.close)
  await waitUntil(async () => await countRows('photo_removals') === 0)
  assert.equal(await hasFile(photo.entityId), false)
})

test('a photo that is restored and uploaded again survives its queued removal', async () => {
  const { client, photo } = await createDeletedPhoto()
  const [{ record }] = await assertPush(client, [buildEdit(photo, getTimestamp(2))])
  assert.equal(record.remoteKey, null)
  const bytes = buildJpegBytes()
  await client.uploadPhoto(photo.payload, bytes)

  await runMaintenance(services)
  assert.deepEqual((await client.sendRequest('GET', `/photos/${photo.entityId}/content`)).body, bytes)
})

test('a failed removal is retried later and does not block the queue', async () => {
  const photoIds = [(await createDeletedPhoto()).photo.entityId, (await createDeletedPhoto()).photo.entityId]
  const removeKey = key =>
    key.includes(photoIds[0]) ? Promise.reject(new Error('EIO')) : services.photoStore.removeKey(key)
  const log = { error: mock.fn() }

  await runMaintenance({ database, log, photoStore: { ...services.photoStore, removeKey } })
  assert.deepEqual(await Promise.all(photoIds.map(hasFile)), [true, false])
  assert.equal(log.error.mock.callCount(), 1)

  await database.query('UPDATE photo_removals SET next_attempt_at = next_attempt_at - interval \'5 minutes\'')
  await runMaintenance(services)
  assert.equal(await hasFile(photoIds[0]), false)
})

test('a temporary file is removed after an hour, when no replica can still be writing it', async () => {
  const getPath = name => path.join(server.photoDirectory, 'staging', name)
  await Promise.all(['abandoned', 'active'].map(name => writeFile(getPath(name), buildJpegBytes())))
  const modifiedAt = new Date(Date.now() - 61 * 60_000)
  await utimes(getPath('abandoned'), modifiedAt, modifiedAt)

  await runMaintenance(services)
  assert.deepEqual([await hasFile('abandoned'), await hasFile('active')], [false, true])
})

test('expired devices, tokens, challenges and counters are deleted, and unexpired ones stay', async () => {
  async function createRows () {
    const { user } = await server.signIn()
    await sendRequest('POST', `${server.url}/auth/code`, { json: { email: user.email } })
  }
  await createRows()
  await database.query(
    'INSERT INTO throttle_counters SELECT int4send(index), 1, now() FROM generate_series(1, 2500) index'
  )
  for (const table of ['devices', 'sign_in_challenges', 'throttle_counters']) {
    await database.query(`UPDATE ${table} SET expires_at = now()`)
  }
  await createRows()

  await runMaintenance(services)
  assert.deepEqual(
    await Promise.all(['devices', 'refresh_tokens', 'sign_in_challenges', 'throttle_counters'].map(countRows)),
    [1, 1, 1, 4]
  )
})
