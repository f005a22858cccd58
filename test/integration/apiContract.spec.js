import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, beforeEach, describe, it } from 'node:test'

import {
  buildPullPath, codeResponseSchema, pullResponseSchema, pushResponseSchema, refreshResponseSchema, signInResponseSchema
} from '@beepmark/protocol'

import { createApiClient } from '../../src/store/account/apiClient.js'
import { sendRequest } from '../../src/store/account/index.js'
import { fetchPhotoBytes, sendPhotoBytes } from '../../src/store/sync/photos/photoTransfer.js'
import { createFakePlatform } from '../fakes/index.js'
import { createMockServer } from '../msw/index.js'
import {
  buildDelete,
  buildEdit,
  buildJpegBytes,
  buildLinkedUpserts,
  buildUpsert,
  getTimestamp,
  startTestServer
} from '../server/index.js'

const describeResult = ({ status, error }) => error ? `${status} ${error.code}` : status

for (const [serverName, startServer] of [['mock server', createMockServer], ['real server', startTestServer]]) {
  describe(`API contract: ${serverName}`, () => {
    let server, platform, client, items

    const postJson = (path, json, responseSchema) =>
      sendRequest(platform, { method: 'POST', path, body: JSON.stringify(json), responseSchema })
    const refreshTokens = ({ refreshToken }) => postJson('/auth/refresh', { refreshToken }, refreshResponseSchema)
    const pullPage = since =>
      client.sendRequest({ method: 'GET', path: buildPullPath({ since }), responseSchema: pullResponseSchema })
    const pushItems = async (...batch) =>
      (
        await client.sendRequest({
          method: 'POST',
          path: '/sync/push',
          body: JSON.stringify(batch),
          responseSchema: pushResponseSchema
        })
      ).results
    const uploadPhoto = ({ payload }, bytes) =>
      sendPhotoBytes({ platform, client, signals: [] }, { photoId: payload.id, sessionId: payload.sessionId }, bytes)

    before(async () => {
      server = await startServer()
      platform = createFakePlatform({ apiUrl: server.url, fetch: server.fetch ?? fetch })
    })
    after(() => server.close?.())

    beforeEach(async () => {
      client = createApiClient({ platform, credentials: await server.signIn() })
      items = buildLinkedUpserts()
      await pushItems(...Object.values(items))
    })

    it('signs in with the emailed code, which is single-use', async () => {
      const localPart = randomUUID()
      const { challengeId } = await postJson('/auth/code', { email: ` ${localPart}@Example.com ` }, codeResponseSchema)
      const code = await server.readSignInCode(`${localPart}@example.com`)
      const submitCode = text => postJson('/auth/session', { challengeId, code: text }, signInResponseSchema)

      await assert.rejects(submitCode(code.replace(/\d/, digit => (Number(digit) + 1) % 10)), {
        code: 'code_incorrect',
        status: 400
      })
      assert.equal((await submitCode(code)).user.displayName, localPart)
      await assert.rejects(submitCode(code), { code: 'code_expired', status: 400 })
    })

    it('accepts a refresh token until its successor is used', async () => {
      await refreshTokens(client.getCredentials())
      await refreshTokens(await refreshTokens(client.getCredentials()))
      await assert.rejects(refreshTokens(client.getCredentials()), { code: 'unauthorized', status: 401 })
    })

    it('revokes both tokens on sign-out', async () => {
      await client.sendRequest({ method: 'DELETE', path: '/auth/session' })
      await assert.rejects(pullPage(), { code: 'sign_in_expired' })
    })

    it('returns account_deleted for both tokens of a deleted account', async () => {
      await client.sendRequest({ method: 'DELETE', path: '/account' })
      await assert.rejects(pullPage(), { code: 'account_deleted', status: 401 })
      await assert.rejects(refreshTokens(client.getCredentials()), { code: 'account_deleted', status: 401 })
    })

    it('returns pushed records unchanged, to their owner only', async () => {
      assert.deepEqual(
        (await pullPage()).changes,
        Object.values(items).map(item => ({ ...item, payload: { ...item.payload, deleted: false } }))
      )
      client = createApiClient({ platform, credentials: await server.signIn() })
      assert.deepEqual((await pullPage()).changes, [])
    })

    it('pages by 500 on server time, and leaves the cursor unchanged at the end', async () => {
      const { nextSince } = await pullPage()
      await pushItems(...Array.from({ length: 501 }, () => buildUpsert('firearm')))
      const pages = [await pullPage(nextSince)]
      while (pages.length < 3) pages.push(await pullPage(pages.at(-1).nextSince))
      assert.deepEqual(pages.map(page => [page.changes.length, page.hasMore]), [[500, true], [1, false], [0, false]])
      assert.equal(pages[2].nextSince, pages[1].nextSince)
    })

    it('keeps the newer updatedAt, and the stored record on a tie', async () => {
      const results = []
      for (const [second, name] of [[5, 'Newer'], [4, 'Older'], [5, 'Tied']]) {
        results.push(...await pushItems(buildEdit(items.firearm, getTimestamp(second), { name })))
      }
      assert.deepEqual(
        results.map(({ status, record }) => `${status} ${record.name}`),
        ['applied Newer', 'stale Newer', 'stale Newer']
      )
    })

    it('caps a future updatedAt at the server time', async () => {
      const [{ record }] = await pushItems(buildEdit(items.firearm, '2999-01-01T00:00:00.000Z'))
      assert.ok(record.updatedAt <= (await pullPage()).serverTime)
    })

    it('rejects only the invalid item, and returns retry for an unknown parent', async () => {
      const results = await pushItems(
        buildEdit(items.firearm, getTimestamp(1), { name: '' }),
        buildUpsert('drill'),
        buildUpsert('run', { sessionId: randomUUID() })
      )
      assert.deepEqual(results.map(describeResult), ['rejected invalid_item', 'applied', 'retry parent_unknown'])
    })

    it('deletes a session only after its children, and accepts new ones only after it is restored', async () => {
      const [deleteRun, deletePhoto, deleteSession] = [items.run, items.photo, items.session].map(item =>
        buildDelete(item, getTimestamp(1))
      )
      const newRun = buildUpsert('run', { sessionId: items.session.entityId })
      assert.deepEqual((await pushItems(deleteRun, deleteSession)).map(describeResult), ['applied', 'stale'])
      const [, { record: tombstone }] = await pushItems(deletePhoto, deleteSession)
      assert.deepEqual(tombstone, { id: items.session.entityId, updatedAt: getTimestamp(1), deleted: true })
      assert.deepEqual((await pushItems(newRun)).map(describeResult), ['retry parent_deleted'])
      assert.deepEqual((await pushItems(buildEdit(items.session, getTimestamp(2)), newRun)).map(describeResult), [
        'applied',
        'applied'
      ])
    })

    it('archives a deleted firearm that a session references', async () => {
      const [{ record }] = await pushItems(buildDelete(items.firearm, getTimestamp(1)))
      assert.deepEqual(record, { ...items.firearm.payload, archived: true, deleted: false, updatedAt: getTimestamp(1) })
    })

    it('stores a photo\'s bytes, and announces its remoteKey without changing updatedAt', async () => {
      const { nextSince } = await pullPage()
      const bytes = buildJpegBytes()
      await assert.rejects(fetchPhotoBytes(client, items.photo.entityId), { code: 'not_found', status: 404 })
      const remoteKey = await uploadPhoto(items.photo, bytes)
      assert.deepEqual(Buffer.from(await fetchPhotoBytes(client, items.photo.entityId)), bytes)
      assert.deepEqual(
        (await pullPage(nextSince)).changes.map(change => change.payload),
        [{ ...items.photo.payload, remoteKey, deleted: false }]
      )
    })

    it('refuses an upload that has no record or is not a JPEG', async () => {
      await assert.rejects(
        uploadPhoto(buildUpsert('photo', { sessionId: items.session.entityId }), buildJpegBytes()),
        { code: 'not_found' }
      )
      await assert.rejects(uploadPhoto(items.photo, Buffer.from('not a JPEG')), { code: 'invalid_photo', status: 400 })
    })

    it('changes syncEpoch when the operator rotates it', async () => {
      const { syncEpoch } = await pullPage()
      await server.rotateSyncEpoch()
      assert.notEqual((await pullPage()).syncEpoch, syncEpoch)
    })
  })
}
