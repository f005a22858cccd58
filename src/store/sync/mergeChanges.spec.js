import { buildFirearm, buildRun } from '../../../test/fakes/index.js'
import { PUSH_ROUTE } from '../../../test/msw/index.js'
import { ARRIVAL_ORDERS, createDevicePair } from '../../../test/sync/devicePair.js'
import { DEFAULT_EMAIL, createTestDevice, syncDevices } from '../../../test/sync/index.js'
import { deleteFirearm } from '../firearms/index.js'
import { deleteRun, restoreRun, saveRun } from '../runs/index.js'
import { deleteSession } from '../sessions/index.js'

const ONE_DAY_MS = 24 * 3600_000

let pair, server, first, second

beforeEach(async () => {
  pair = await createDevicePair()
  ;({ server, first, second } = pair)
})

async function editNotes (device, session, notes) {
  await device.saveRecord('session', { id: session.id, notes })
  await server.clock.advanceTime(1000)
}

describe.each(ARRIVAL_ORDERS)('conflicts when %s', (title, deliverChanges) => {
  it('keeps the newer of two edits', async () => {
    const { session } = await pair.shareSession()
    await editNotes(first, session, 'Older')
    await editNotes(second, session, 'Newer')
    await deliverChanges(pair)
    expect((await pair.readConvergedLog()).session).toMatchObject([{ notes: 'Newer' }])
  })

  it('keeps a deleted session and its notes for runs that the deleting device had not pulled', async () => {
    const { session } = await pair.shareSession({ notes: 'Grip' })
    const newRun = await second.saveRecord('run', buildRun({ sessionId: session.id }))
    await server.clock.advanceTime(1000)
    await first.dispatch(deleteSession(session.id))
    await deliverChanges(pair)
    expect(await pair.readConvergedLog())
      .toMatchObject({ session: [{ id: session.id, notes: 'Grip' }], run: [newRun] })
  })

  it('deletes a session whose run was edited before the delete', async () => {
    const { session, runs } = await pair.shareSession()
    await second.saveRecord('run', { id: runs[0].id, parMs: 2000 })
    await server.clock.advanceTime(1000)
    await first.dispatch(deleteSession(session.id))
    await deliverChanges(pair)
    expect(await pair.readConvergedLog()).toMatchObject({ session: [], run: [] })
  })

  it('archives a deleted firearm that the other device has used', async () => {
    const firearm = await first.saveRecord('firearm', buildFirearm())
    await syncDevices(first, second)
    await second.addSession({ firearmId: firearm.id })
    await first.dispatch(deleteFirearm(firearm.id))
    await deliverChanges(pair)
    expect(await pair.readConvergedLog()).toMatchObject({
      firearm: [{ name: firearm.name, archived: true }],
      session: [{ firearmId: firearm.id }]
    })
  })
})

describe('tombstones', () => {
  it('keeps device-only data while its record changes, and purges it with the record', async () => {
    const firearm = await first.saveRecord('firearm', buildFirearm())
    const { session } = await first.addSession({ runCount: 0, firearmId: firearm.id })
    const envelope = { binMs: 10, levels: new Uint8Array(4), candidates: [] }
    const run = await first.dispatch(saveRun(buildRun({ sessionId: session.id }), { envelope }))
    await first.getDatabase().runTransaction(transaction =>
      transaction.replaceRows('calibrations', [{ firearmId: firearm.id, mode: 'live', sensitivity: 4 }]))
    const countRows = async () =>
      (await Promise.all(['firearms', 'sessions', 'runs', 'runEnvelopes', 'calibrations'].map(first.readTable))).map(
        rows => rows.length
      )

    await syncDevices(first, second)
    await second.saveRecord('run', { id: run.id, parMs: 2000 })
    await syncDevices(second, first)
    expect(await countRows()).toEqual([1, 1, 1, 1, 1])

    await second.dispatch(deleteSession(session.id))
    await second.dispatch(deleteFirearm(firearm.id))
    await syncDevices(second, first)
    expect(await countRows()).toEqual([0, 0, 0, 0, 0])
  })

  it('restores a run by Undo after its delete has synced', async () => {
    const { runs } = await pair.shareSession()
    const run = await first.dispatch(deleteRun(runs[0].id))
    await syncDevices(first, second)
    await server.clock.advanceTime(1000)
    await first.dispatch(restoreRun(run))
    expect((await pair.readConvergedLog()).run).toMatchObject([{ id: run.id, shots: run.shots }])
  })
})

describe('a server that was restored from a backup', () => {
  it('receives the later edits and deletes, also from a device that only pulled them', async () => {
    const { session } = await pair.shareSession()
    const { session: deletedSession } = await pair.shareSession()
    const restoreBackup = server.getAccount(DEFAULT_EMAIL).createBackup()
    await editNotes(second, session, 'Grip')
    await second.dispatch(deleteSession(deletedSession.id))
    const log = await pair.readConvergedLog()

    restoreBackup()
    server.rotateSyncEpoch()
    const newDevice = await createTestDevice(server)
    await syncDevices(first, newDevice)
    expect(await newDevice.readLog()).toEqual(log)
  })

  it('gets the whole record after an edit of one that it lacks, even before the epoch is rotated', async () => {
    const restoreBackup = server.getAccount(DEFAULT_EMAIL).createBackup()
    const { session } = await pair.shareSession({ location: 'Bay 2' })
    restoreBackup()
    await editNotes(second, session, 'Grip')
    await second.syncNow()
    expect(server.getAccount(DEFAULT_EMAIL).getRecord(session.id)).toMatchObject({ location: 'Bay 2', notes: 'Grip' })
  })
})

describe('clock skew', () => {
  it.each([ONE_DAY_MS, -ONE_DAY_MS])(
    'orders offline edits by server time when one clock is off by %d ms',
    async clockSkewMs => {
      first.clockSkewMs = clockSkewMs
      const { session } = await pair.shareSession()
      for (const [olderDevice, newerDevice, notes] of [[first, second, 'Second'], [second, first, 'First']]) {
        await editNotes(olderDevice, session, 'Older')
        await editNotes(newerDevice, session, notes)
        expect((await pair.readConvergedLog()).session).toMatchObject([{ notes }])
      }
    }
  )

  it('resets a queued timestamp more than 60 s ahead to the server time', async () => {
    await first.syncNow()
    first.clockSkewMs = ONE_DAY_MS
    await first.saveRecord('firearm', buildFirearm())
    await first.syncNow()
    const [item] = JSON.parse(server.getRequests(PUSH_ROUTE)[0].body)
    expect(Date.parse(item.updatedAt)).toBe(server.clock.getTime())
  })
})
