import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { after, before, describe, it } from 'node:test'

import { createFakeClock } from '../fakes/index.js'
import { createTestDevice, syncDevices } from '../sync/index.js'
import { EXPECTED, createReleasedStorage, readFixture } from '../upgrade/releasedDevice.js'
import { startSimulationServer } from './simulation/simulationServer.js'

const RELEASED_MIGRATION_URL = new URL('../../server/migrations/1799355600000_create-tables.sql', import.meta.url)
const RELEASED_MIGRATION_SHA256 = '232d5dd22af77f981170044f43a1999446d714ee9c93e6443a45f854c3fb67e8'
// Later than every timestamp in the fixtures.
const UPGRADE_TIME_MS = Date.UTC(2027, 1, 1)

describe('a server and a phone that upgrade from the first release', () => {
  let server

  before(async () => {
    server = { ...await startSimulationServer({ dumpSql: readFixture('server.sql') }), ...createFakeClock() }
    server.clock.setTime(UPGRADE_TIME_MS)
    await server.setTime(UPGRADE_TIME_MS)
  })
  after(() => server.close())

  it('have the released server migration unchanged', async () => {
    const hash = createHash('sha256').update(await readFile(RELEASED_MIGRATION_URL))
    assert.equal(hash.digest('hex'), RELEASED_MIGRATION_SHA256)
  })

  it('give a new device the stored log, and then the unsent changes', async () => {
    const newDevice = await createTestDevice(server)
    await newDevice.syncNow()
    const storedRuns = (await newDevice.readLog()).run
    assert.deepEqual(storedRuns.map(run => [run.firstShotMs, run.distance]).sort(), [[1200, 10], [400, 10], [900, 10]])

    const upgradedDevice = await createTestDevice(server, await createReleasedStorage())
    await syncDevices(upgradedDevice, newDevice)

    const log = await newDevice.readLog()
    assert.deepEqual(await upgradedDevice.readLog(), log)
    for (const [entity, expectedRecords] of Object.entries(EXPECTED.log)) {
      assert.deepEqual(log[entity], expectedRecords.map((expectedRecord, index) => {
        const record = log[entity][index]
        return { ...record, ...expectedRecord, ...entity === 'photo' && { remoteKey: record.remoteKey } }
      }))
    }
    assert.ok(log.photo.every(photo => photo.remoteKey))
    assert.deepEqual(await upgradedDevice.readTable('outbox'), [])
    assert.equal((await upgradedDevice.readTable('tombstones')).length, 2)
  })
})
