import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'

import { deleteRun } from '../../src/store/runs/index.js'
import { createFakeClock } from '../fakes/index.js'
import { buildJpegBytes } from '../server/index.js'
import { createTestDevice, syncDevices } from '../sync/index.js'
import { assertConverged, readServerLog } from './simulation/invariants.js'
import { startSimulationServer } from './simulation/simulationServer.js'

describe('sync faults against the real server', () => {
  let server

  before(async () => {
    server = { ...await startSimulationServer(), ...createFakeClock() }
    await server.setTime(server.clock.getTime())
  })
  after(() => server.close())

  async function createAccount () {
    const email = `${randomUUID()}@example.com`
    const apiClient = await server.createClient(email)
    return {
      apiClient,
      device: await createTestDevice(server, { email }),
      otherDevice: await createTestDevice(server, { email })
    }
  }

  async function addPhoto (device, session) {
    const bytes = buildJpegBytes()
    return { ...await device.addPhoto(session.id, bytes), bytes }
  }

  /**
   * Kills the app before the first write or request of a cycle, then in a new account before the second, and so on.
   * After each restart the server must hold the `runs` and the `photo` that `prepareCycle` returned. Returns the
   * cycle's step count.
   */
  async function killAtEveryStep (prepareCycle) {
    for (let stepCount = 0; ; stepCount++) {
      const account = await createAccount()
      const { apiClient, device } = account
      const { runs, photo } = await prepareCycle(account)
      await Promise.race([device.appProcess.killAfterSteps(stepCount), device.syncNow()])
      const wasKilled = device.appProcess.isKilled()
      await device.restartApp()
      await device.syncNow()

      const serverLog = await readServerLog(apiClient)
      await assertConverged(device, serverLog)
      assert.deepEqual(serverLog.run.map(run => run.id), runs.map(run => run.id).sort())
      assert.deepEqual((await apiClient.sendRequest('GET', `/photos/${photo.id}/content`)).body, photo.bytes)
      if (!wasKilled) return stepCount
    }
  }

  it('loses nothing when the app is killed at any step of a pull, a push, an upload or a purge', async () => {
    const stepCount = await killAtEveryStep(async ({ device, otherDevice }) => {
      const { session, runs: [deletedRun] } = await device.addSession()
      const deletedPhoto = await device.addPhoto(session.id)
      const { runs: remoteRuns } = await otherDevice.addSession()
      await syncDevices(device, otherDevice)
      await device.dispatch(deleteRun(deletedRun.id))
      await device.deleteRecord('photo', deletedPhoto)
      const { runs: localRuns } = await device.addSession({ runCount: 2 })
      return { runs: [...remoteRuns, ...localRuns], photo: await addPhoto(device, session) }
    })
    assert.ok(stepCount >= 10, `The cycle had only ${stepCount} steps`)
  })

  it('uploads the log to a restored server, even when the app is killed at any step', async () => {
    const stepCount = await killAtEveryStep(async ({ apiClient, device }) => {
      const restoreBackup = await server.backUpRecords(apiClient.user.id)
      const { session, runs } = await device.addSession({ runCount: 2 })
      const photo = await addPhoto(device, session)
      await device.syncNow()
      await restoreBackup()
      return { runs, photo }
    })
    assert.ok(stepCount >= 10, `The cycle had only ${stepCount} steps`)
  })

  it('keeps the stored pages and the unsent runs when the disk fills up during a pull, and resumes', async () => {
    const { apiClient, device, otherDevice } = await createAccount()
    await otherDevice.addSession({ runCount: 600 })
    await otherDevice.syncNow()
    await device.addSession({ runCount: 2 })
    device.platform.sqlite.onStatement = () => {
      if (device.getSyncState().progress?.completedCount > 0) throw new Error('database or disk is full')
    }
    await device.syncNow()
    assert.equal(device.getSyncState().failure.errorCode, 'storage_failure')
    assert.equal((await device.readLog()).run.length, 499 + 2)

    device.platform.sqlite.onStatement = null
    await device.syncNow()
    const serverLog = await readServerLog(apiClient)
    assert.equal(serverLog.run.length, 602)
    await assertConverged(device, serverLog)
  })

  it('reports a photo whose file is missing, syncs everything else, and recovers when it is deleted', async () => {
    const { apiClient, device } = await createAccount()
    const { session } = await device.addSession()
    const [missingPhoto, photo] = [await addPhoto(device, session), await addPhoto(device, session)]
    await device.platform.files.remove(device.getPhotoPath(missingPhoto.id))
    await device.syncNow()
    const { pendingCount, itemFailures } = await device.getSyncSummary()
    assert.deepEqual([pendingCount, itemFailures.map(failure => failure.errorCode)], [0, ['photo_file_missing']])
    assert.deepEqual((await apiClient.sendRequest('GET', `/photos/${photo.id}/content`)).body, photo.bytes)

    await device.deleteRecord('photo', missingPhoto)
    await device.syncNow()
    await assertConverged(device, await readServerLog(apiClient))
  })

  it('uploads a log of several pages to a restored server', async () => {
    const { apiClient, device } = await createAccount()
    const restoreBackup = await server.backUpRecords(apiClient.user.id)
    await device.addSession({ runCount: 600 })
    await device.syncNow()
    const log = await device.readLog()
    await restoreBackup()
    await device.syncNow()
    assert.deepEqual(await readServerLog(apiClient), log)
  })
})
