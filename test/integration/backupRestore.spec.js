import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'

import { deleteAccount, requestSignInCode, selectSignOutReason, signIn } from '../../src/store/account/index.js'
import { runTransaction } from '../../src/store/db/index.js'
import { buildJpegBytes, createBackup, dumpDatabase, startTestServer } from '../server/index.js'
import { createTestDevice } from '../sync/index.js'

const server = await startTestServer()
after(server.close)

const createEmail = () => `${randomUUID()}@example.com`

async function signInAfterRestore (device, email) {
  await device.syncNow()
  assert.equal(selectSignOutReason(device.store.getState()), 'sign_in_expired')
  await device.restartApp()
  await device.dispatch(requestSignInCode(email))
  await device.dispatch(signIn(await server.readSignInCode(email)))
  await device.syncNow()
}

async function listServerRecordIds (email) {
  const changes = await (await server.createClient(email)).pullChanges()
  return changes.filter(change => change.op === 'upsert').map(change => change.entityId).sort()
}

test('after each restore older than the account the log is uploaded again, and deletion erases it', async () => {
  const restoreBackup = await createBackup(server)
  const email = createEmail()
  const device = await createTestDevice(server, { email })
  const { session, runs } = await device.addSession({ runCount: 2 })
  const photoBytes = buildJpegBytes()
  const photo = await device.addPhoto(session.id, photoBytes)
  await device.syncNow()

  for (let restoreCount = 0; restoreCount < 2; restoreCount++) {
    await restoreBackup()
    await signInAfterRestore(device, email)
    assert.deepEqual(await listServerRecordIds(email), [session, ...runs, photo].map(record => record.id).sort())
    const client = await server.createClient(email)
    assert.deepEqual((await client.sendRequest('GET', `/photos/${photo.id}/content`)).body, photoBytes)
    await device.restartApp()
  }

  await device.dispatch(deleteAccount())
  assert.deepEqual([device.platform.sqlite.databases.size, device.platform.files.contents.size], [0, 0])
  assert.equal(await device.platform.settingsStorage.getItem(`retainedLogId:${email}`), null)
  assert.ok(!(await dumpDatabase(server)).includes(session.id))
})

test('the log is uploaded to a new user id even if the epoch was not rotated', async () => {
  const email = createEmail()
  const { syncEpoch } = await (await server.createClient()).pullPage()
  const restoreBackup = await createBackup(server)
  const device = await createTestDevice(server, { email })
  const { session } = await device.addSession({ runCount: 0 })
  await device.syncNow()

  await restoreBackup()
  await server.database.query('UPDATE sync_state SET epoch = $1', [syncEpoch])
  await signInAfterRestore(device, email)
  assert.deepEqual(await listServerRecordIds(email), [session.id])
})

test('a record deleted after the backup is deleted again by the device with its tombstone', async () => {
  const email = createEmail()
  const device = await createTestDevice(server, { email })
  const { session, runs: [run] } = await device.addSession()
  await device.syncNow()
  const restoreBackup = await createBackup(server)
  await device.dispatch(runTransaction(transaction => transaction.deleteRecordById('run', run.id)))
  await device.syncNow()

  await restoreBackup()
  await signInAfterRestore(device, email)
  assert.deepEqual(await listServerRecordIds(email), [session.id])
  assert.equal(await device.getRecord('run', run.id), null)
})
