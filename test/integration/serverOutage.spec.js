import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'

import { createFakeClock } from '../fakes/index.js'
import { buildJpegBytes, interruptPush, startDatabaseProxy, startTestServer, waitUntil } from '../server/index.js'
import { createTestDevice } from '../sync/index.js'
import { assertConverged, readServerLog } from './simulation/invariants.js'

describe('a server outage in the middle of a push', () => {
  let server, databaseProxy, replica

  async function startReplica () {
    replica = await server.startReplica({ DATABASE_URL: databaseProxy.url })
  }

  before(async () => {
    server = await startTestServer()
    databaseProxy = await startDatabaseProxy(server.databaseUrl)
    await startReplica()
  })
  after(async () => {
    await replica.stop()
    await databaseProxy.stop()
    await server.close()
  })

  // A restarted replica has another port, which this hides as a reverse proxy would.
  const fetchFromReplica = (url, init) => fetch(url.replace(new URL(url).origin, replica.url), init)

  async function assertRecovery ({ startOutage, endOutage, expectedErrorCode }) {
    const email = `${randomUUID()}@example.com`
    const apiClient = await server.createClient(email)
    const { clock, timers } = createFakeClock()
    const device = await createTestDevice(
      { ...server, clock, timers, fetch: fetchFromReplica },
      { email, hasTriggers: true }
    )
    await device.syncNow()
    const { session, runs } = await device.addSession({ runCount: 3 })
    const bytes = buildJpegBytes()
    const photo = await device.addPhoto(session.id, bytes)

    await interruptPush(server.database, device.syncNow, startOutage)
    assert.equal(device.getSyncState().failure.errorCode, expectedErrorCode)
    assert.deepEqual(await device.getSyncSummary(), {
      pendingCount: 5,
      errorCount: 0,
      itemFailures: [],
      hasUnreadableRecords: false
    })
    assert.deepEqual(await apiClient.pullChanges(), [])

    await endOutage()
    await waitUntil(async () => {
      // The fake clock does not advance during a cycle, whose real requests would otherwise time out.
      if (!device.getSyncState().isSyncing) await clock.advanceTime(1000)
      return (await device.getSyncSummary()).pendingCount === 0 && device.getSyncState().failure === null
    })
    const serverLog = await readServerLog(apiClient)
    await assertConverged(device, serverLog)
    assert.deepEqual(serverLog.run.map(run => run.id), runs.map(run => run.id).sort())
    assert.deepEqual((await apiClient.sendRequest('GET', `/photos/${photo.id}/content`)).body, bytes)
  }

  it('is reported and recovers without data loss when the server is killed', () =>
    assertRecovery({
      startOutage: () => replica.stop('SIGKILL'),
      endOutage: startReplica,
      expectedErrorCode: 'network_failure'
    }))

  it('is reported and recovers without data loss when the database connections drop', () =>
    assertRecovery({
      startOutage: databaseProxy.stop,
      endOutage: databaseProxy.start,
      expectedErrorCode: 'unavailable'
    }))
})
