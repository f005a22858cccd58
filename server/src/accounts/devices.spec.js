import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'

import { decodeJwt, UnsecuredJWT } from 'jose'

import {
  assertError,
  assertPush,
  buildDelete,
  buildJpegBytes,
  buildLinkedUpserts,
  dumpDatabase,
  getTimestamp,
  listPhotoFiles,
  sendPhoto,
  sendRequest,
  startTestServer,
  TEST_TOKEN_SECRET
} from '../../../test/server/index.js'
import { createSigner } from '../signer.js'

const server = await startTestServer()
after(server.close)

const sendRefresh = ({ refreshToken }) => sendRequest('POST', `${server.url}/auth/refresh`, { json: { refreshToken } })
const sendPull = ({ accessToken }) => sendRequest('GET', `${server.url}/sync/pull`, { accessToken })

async function assertRefresh (tokens) {
  const { status, body } = await sendRefresh(tokens)
  assert.equal(status, 200)
  return body
}

describe('tokens', () => {
  test('an access token lasts 15 minutes', async t => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
    const tokens = await server.signIn()
    t.mock.timers.tick(899_000)
    assert.equal((await sendPull(tokens)).status, 200)
    t.mock.timers.tick(1000)
    assertError(await sendPull(tokens), 'unauthorized')
    assert.equal((await sendPull(await assertRefresh(tokens))).status, 200)
  })

  test('an unsigned token, another secret\'s token and an upload token grant no access', async () => {
    const claims = decodeJwt((await server.signIn()).accessToken)
    const signToken = async (secret, audience) =>
      (await createSigner(secret)).signToken({ audience, lifetime: '1 hour' }, claims)
    assert.equal((await sendPull({ accessToken: await signToken(TEST_TOKEN_SECRET, 'access') })).status, 200)

    const invalidTokens = [
      new UnsecuredJWT(claims).encode(),
      await signToken('other', 'access'),
      await signToken(TEST_TOKEN_SECRET, 'upload')
    ]
    for (const accessToken of invalidTokens) assertError(await sendPull({ accessToken }), 'unauthorized')
  })

  test('a refresh token stays valid until a successor is used, so a lost response causes no sign-out', async () => {
    const original = await server.signIn()
    const receivedSuccessor = await assertRefresh(original)
    const lostSuccessor = await assertRefresh(original)

    await assertRefresh(receivedSuccessor)
    assertError(await sendRefresh(original), 'unauthorized')
    assertError(await sendRefresh(lostSuccessor), 'unauthorized')
  })

  test('repeating one refresh keeps a bounded number of successors', async () => {
    const original = await server.signIn()
    await Promise.all(Array.from({ length: 15 }, () => assertRefresh(original)))
    const { rowCount } = await server.database.query('SELECT FROM refresh_tokens WHERE device_id = $1', [
      decodeJwt(original.accessToken).deviceId
    ])
    assert.equal(rowCount, 11)
  })

  test('a sign-in expires after 180 idle days, counted from the last refresh', async () => {
    const tokens = await server.signIn()
    const advanceDays = dayCount =>
      server.database.query(
        'UPDATE devices SET expires_at = expires_at - make_interval(days => $2) WHERE user_id = $1',
        [tokens.user.id, dayCount]
      )
    for (const dayCount of [179, 179]) {
      await advanceDays(dayCount)
      await assertRefresh(tokens)
    }
    await advanceDays(181)
    assertError(await sendRefresh(tokens), 'unauthorized')
  })

  test('sign-out revokes both tokens of that device only', async () => {
    const client = await server.createClient()
    const otherDevice = await server.signIn(client.user.email)
    assert.equal((await client.sendRequest('DELETE', '/auth/session')).status, 204)

    assertError(await sendPull(client), 'unauthorized')
    assertError(await sendRefresh(client), 'unauthorized')
    assert.equal((await sendPull(await assertRefresh(otherDevice))).status, 200)
  })
})

describe('account deletion', () => {
  async function createPopulatedAccount () {
    const client = await server.createClient()
    const items = buildLinkedUpserts()
    await assertPush(client, [...Object.values(items), buildDelete(buildLinkedUpserts().run, getTimestamp(1))])
    assert.equal((await client.uploadPhoto(items.photo.payload, buildJpegBytes())).status, 204)
    return { client, items }
  }

  test("deletes the user's records, email address and files, and none of another user's", async () => {
    const { client, items } = await createPopulatedAccount()
    const other = await createPopulatedAccount()
    await sendRequest('POST', `${server.url}/auth/code`, { json: { email: client.user.email } })
    await assertPush(client, [buildDelete(buildLinkedUpserts().photo, getTimestamp(1))])
    const { uploadUrl } = await client.requestUploadUrl(items.photo.payload)

    assert.equal((await client.sendRequest('DELETE', '/account')).status, 204)
    assertError(await sendPhoto(uploadUrl, buildJpegBytes()), 'not_found')

    const dump = await dumpDatabase(server)
    const identifiers = [client.user.id, client.user.email, ...Object.values(items).map(item => item.entityId)]
    assert.deepEqual(identifiers.filter(identifier => dump.includes(identifier)), [])
    const otherChanges = await other.client.pullChanges()
    assert.equal(otherChanges.length, 7)
    assert.deepEqual(await listPhotoFiles(server), [otherChanges.at(-1).payload.remoteKey])
  })

  test('gives account_deleted to the user\'s other devices, and never to an unknown token', async () => {
    const client = await server.createClient()
    const otherDevice = await server.signIn(client.user.email)
    await client.sendRequest('DELETE', '/account')
    const newAccount = await server.signIn(client.user.email)

    assert.notEqual(newAccount.user.id, client.user.id)
    assertError(await sendPull(otherDevice), 'account_deleted')
    assertError(await sendRefresh(otherDevice), 'account_deleted')
    assertError(await sendRefresh({ refreshToken: 'unknown' }), 'unauthorized')
  })

  test('leaves no row when it races with pushes', async () => {
    const client = await server.createClient()
    const sendPush = () => client.sendRequest('POST', '/sync/push', { json: Object.values(buildLinkedUpserts()) })
    const responses = await Promise.all([
      sendPush(),
      sendPush(),
      client.sendRequest('DELETE', '/account'),
      sendPush(),
      sendPush()
    ])

    for (const response of responses.filter(({ status }) => status > 204)) assertError(response, 'account_deleted')
    assert.ok(!(await dumpDatabase(server)).includes(client.user.id))
  })
})
