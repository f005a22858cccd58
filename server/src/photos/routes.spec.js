import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import path from 'node:path'
import { PassThrough, Readable } from 'node:stream'
import { after, beforeEach, test } from 'node:test'

import { LIMITS } from '@beepmark/protocol'

import {
  assertError,
  assertPush,
  buildDelete,
  buildEdit,
  buildJpegBytes,
  buildUpsert,
  createApiClient,
  getTimestamp,
  listPhotoFiles,
  sendPhoto,
  sendRequest,
  startTestServer,
  waitUntil
} from '../../../test/server/index.js'
import { createFilePhotoStore } from './filePhotoStore.js'

const PHOTO_QUOTA = { photoCount: 22, photoByteCount: LIMITS.photoByteCount + 500 }

const server = await startTestServer({ quota: PHOTO_QUOTA, logging: { level: 'silent' } })
after(server.close)

let client, session, photo
beforeEach(async () => {
  client = await server.createClient()
  session = buildUpsert('session')
  photo = buildPhoto()
  await assertPush(client, [session, photo])
})

const buildPhoto = () => buildUpsert('photo', { sessionId: session.entityId })
const downloadPhoto = () => client.sendRequest('GET', `/photos/${photo.entityId}/content`)
const listFiles = async pathPart => (await listPhotoFiles(server)).filter(filePath => filePath.includes(pathPart))

async function assertUpload (bytes = buildJpegBytes(), item = photo) {
  assert.equal((await client.uploadPhoto(item.payload, bytes)).status, 204)
  return bytes
}

async function startPartialUpload () {
  const body = new PassThrough()
  body.write(buildJpegBytes())
  const response = client.uploadPhoto(photo.payload, body)
  await waitUntil(async () => (await listFiles('staging')).length === 1)
  return { body, response }
}

test('an upload sets remoteKey without changing updatedAt, and a second device downloads the same bytes', async () => {
  const secondDevice = await server.createClient(client.user.email)
  const { nextSince } = await secondDevice.pullPage()
  assertError(await downloadPhoto(), 'not_found')

  const bytes = buildJpegBytes(300_000)
  const { remoteKey, uploadUrl } = await client.requestUploadUrl(photo.payload)
  assert.equal((await sendPhoto(uploadUrl, bytes)).status, 204)

  assert.deepEqual(
    (await secondDevice.pullChanges(nextSince)).map(change => change.payload),
    [{ ...photo.payload, remoteKey, deleted: false }]
  )
  const { headers, body } = await secondDevice.sendRequest('GET', `/photos/${photo.entityId}/content`)
  assert.deepEqual([headers.get('content-type'), headers.get('cache-control')], ['image/jpeg', 'no-store'])
  assert.deepEqual(body, bytes)
})

test('a later push cannot clear or redirect remoteKey', async () => {
  const bytes = await assertUpload()
  for (const [index, remoteKey] of [null, '../other.jpg'].entries()) {
    await assertPush(client, [buildEdit(photo, getTimestamp(index + 1), { remoteKey })])
    assert.deepEqual((await downloadPhoto()).body, bytes)
  }
})

test('an upload URL requires a pushed photo of that session, and the JPEG content type', async () => {
  const json = { photoId: photo.entityId, sessionId: session.entityId, contentType: 'image/jpeg' }
  const requestUrl = fields => client.sendRequest('POST', '/photos/upload-url', { json: { ...json, ...fields } })
  assertError(await requestUrl({ photoId: randomUUID() }), 'not_found')
  assertError(await requestUrl({ sessionId: randomUUID() }), 'not_found')
  assertError(await requestUrl({ contentType: 'image/png' }), 'invalid_request')
})

test('an upload URL is valid for one photo and 15 minutes', async t => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const otherPhoto = buildPhoto()
  await assertPush(client, [otherPhoto])
  const { uploadUrl } = await client.requestUploadUrl(photo.payload)
  assertError(
    await sendPhoto(uploadUrl.replace(photo.entityId, otherPhoto.entityId), buildJpegBytes()),
    'upload_url_invalid'
  )
  assertError(
    await sendPhoto(uploadUrl.replace(/token=.*/, `token=${client.accessToken}`), buildJpegBytes()),
    'upload_url_invalid'
  )

  t.mock.timers.tick(899_000)
  assert.equal((await sendPhoto(uploadUrl, buildJpegBytes())).status, 204)
  t.mock.timers.tick(1000)
  assertError(await sendPhoto(uploadUrl, buildJpegBytes()), 'upload_url_invalid')
})

test('a body that is not a JPEG or exceeds 10 MB is refused and leaves no file', async () => {
  const { uploadUrl } = await client.requestUploadUrl(photo.payload)
  const oversizedBytes = buildJpegBytes(LIMITS.photoByteCount + 1)
  for (const body of ['', Buffer.from([0xff, 0xd8]), Buffer.alloc(3_000_000, '<svg>')]) {
    assertError(await sendPhoto(uploadUrl, body), 'invalid_photo')
  }
  assertError(await sendPhoto(uploadUrl, oversizedBytes), 'payload_too_large')
  assertError(await sendPhoto(uploadUrl, Readable.from([oversizedBytes])), 'payload_too_large')
  assertError(await sendRequest('PUT', uploadUrl, { json: {} }), 'invalid_photo')
  assert.deepEqual([...await listFiles(client.user.id), ...await listFiles('staging')], [])
})

test('an interrupted upload keeps the previous file and leaves no partial one', async () => {
  const bytes = await assertUpload()
  const { body, response } = await startPartialUpload()
  assert.deepEqual((await downloadPhoto()).body, bytes)

  body.destroy(new Error('Connection lost'))
  await assert.rejects(response)
  await waitUntil(async () => (await listFiles('staging')).length === 0)
  assert.deepEqual((await downloadPhoto()).body, bytes)
})

test('an upload that completes after its photo is deleted leaves no file', async () => {
  const { body, response } = await startPartialUpload()
  await assertPush(client, [buildDelete(photo, getTimestamp(1))])
  body.end()
  assertError(await response, 'not_found')
  assert.deepEqual([...await listFiles(client.user.id), ...await listFiles('staging')], [])
})

test('an upload that completes after its account is deleted leaves no file', async () => {
  const { body, response } = await startPartialUpload()
  await client.sendRequest('DELETE', '/account')
  body.end()
  assertError(await response, 'account_deleted')
  assert.deepEqual([...await listFiles(client.user.id), ...await listFiles('staging')], [])
})

test('a full disk gives a retryable 503, stores nothing and does not affect sync', async t => {
  let isDiskFull = true
  async function* failWhenFull (chunks) {
    for await (const chunk of chunks) {
      yield chunk
      if (isDiskFull) throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' })
    }
  }
  const fileStore = await createFilePhotoStore(server.photoDirectory)
  const photoStore = { ...fileStore, stageFile: chunks => fileStore.stageFile(failWhenFull(chunks)) }
  const replica = await server.startDevReplica({ photoStore })
  t.after(replica.close)
  client = createApiClient(replica.url, client)

  assertError(await client.uploadPhoto(photo.payload, buildJpegBytes(2_000_000)), 'unavailable')
  assert.deepEqual([...await listFiles(client.user.id), ...await listFiles('staging')], [])
  assert.equal((await client.pullChanges()).at(-1).payload.remoteKey, null)

  isDiskFull = false
  const bytes = await assertUpload()
  assert.deepEqual((await downloadPhoto()).body, bytes)
})

test('a file that is missing from storage gives 404, and can be uploaded again', async () => {
  await assertUpload()
  await rm(path.join(server.photoDirectory, (await listFiles(photo.entityId))[0]))
  assertError(await downloadPhoto(), 'not_found')

  const bytes = await assertUpload()
  assert.deepEqual((await downloadPhoto()).body, bytes)
})

test('the photo count is limited per account, not per session', async () => {
  const photos = Array.from({ length: PHOTO_QUOTA.photoCount }, buildPhoto)
  const results = await assertPush(client, photos, [...Array(PHOTO_QUOTA.photoCount - 1).fill('applied'), 'rejected'])
  assert.equal(results.at(-1).error.code, 'quota_exceeded')

  await assertPush(client, [buildEdit(photos[0], getTimestamp(1)), buildDelete(photo, getTimestamp(1))])
  await assertPush(client, [photos.at(-1)])
})

test('the byte quota counts a replaced file once and a deleted file not at all', async () => {
  const otherPhoto = buildPhoto()
  await assertPush(client, [otherPhoto])
  await assertUpload()
  await assertUpload(buildJpegBytes(LIMITS.photoByteCount))
  assertError(await client.uploadPhoto(otherPhoto.payload, buildJpegBytes(501)), 'quota_exceeded')

  await assertPush(client, [buildDelete(photo, getTimestamp(1))])
  await assertUpload(buildJpegBytes(501), otherPhoto)
})
