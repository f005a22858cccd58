import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { assertError, createBackup, requestJson, sendRequest, startTestServer } from '../../test/server/index.js'

const server = await startTestServer()
after(server.close)

async function assertTokensFail (client, expectedCode) {
  assertError(await client.sendRequest('GET', '/sync/pull'), expectedCode)
  const json = { refreshToken: client.refreshToken }
  assertError(await client.sendRequest('POST', '/auth/refresh', { json }), expectedCode)
}

test('syncEpoch is constant until the command rotates it', async () => {
  const readSyncEpoch = async () => (await (await server.createClient()).pullPage()).syncEpoch
  const syncEpoch = await readSyncEpoch()
  const restoreBackup = await createBackup(server)
  assert.equal(await readSyncEpoch(), syncEpoch)

  const output = await restoreBackup()
  assert.notEqual(await readSyncEpoch(), syncEpoch)
  assert.ok(output.includes(await readSyncEpoch()))
})

test('a token revoked or a code used after the backup stays invalid after the restore', async () => {
  const client = await server.createClient()
  const { email } = client.user
  const { challengeId } = await requestJson('POST', `${server.url}/auth/code`, { json: { email } })
  const json = { challengeId, code: await server.readSignInCode(email) }
  const restoreBackup = await createBackup(server)
  await client.sendRequest('DELETE', '/auth/session')
  await requestJson('POST', `${server.url}/auth/session`, { json })

  await restoreBackup()
  await assertTokensFail(client, 'unauthorized')
  assertError(await sendRequest('POST', `${server.url}/auth/session`, { json }), 'code_expired')
  assert.deepEqual((await server.signIn(email)).user, client.user)
})

test('a device of an account deleted before the backup still gets account_deleted', async () => {
  const client = await server.createClient()
  await client.sendRequest('DELETE', '/account')
  const restoreBackup = await createBackup(server)
  await restoreBackup()
  await assertTokensFail(client, 'account_deleted')
})
