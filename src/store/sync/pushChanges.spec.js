import { buildFirearm, buildRun } from '../../../test/fakes/index.js'
import { PUSH_ROUTE, createMockServer, dropRequest, dropResponse, runBeforeResponse } from '../../../test/msw/index.js'
import { DEFAULT_EMAIL, createTestDevice } from '../../../test/sync/index.js'
import { deleteFirearm } from '../firearms/index.js'
import { deleteRun } from '../runs/index.js'
import { deleteSession } from '../sessions/index.js'
import { timerSlice } from '../timer/index.js'

let server, device

beforeEach(async () => {
  server = createMockServer()
  device = await createTestDevice(server, { hasTriggers: true })
})

const getServerRecord = id => server.getAccount(DEFAULT_EMAIL).getRecord(id)
const getBatches = () => server.getRequests(PUSH_ROUTE).map(request => JSON.parse(request.body))

describe('push', () => {
  it('sends upserts parents first, then deletes children first, whatever the order of the edits', async () => {
    const { session: deletedSession } = await device.addSession()
    await device.dispatch(deleteSession(deletedSession.id))
    const { session } = await device.addSession()
    const firearm = await device.saveRecord('firearm', buildFirearm())
    await device.saveRecord('session', { id: session.id, firearmId: firearm.id })
    await device.syncNow()
    expect(getBatches().flat().map(item => `${item.op} ${item.entity}`))
      .toEqual(['upsert firearm', 'upsert session', 'upsert run', 'delete run', 'delete session'])
  })

  it('limits a request to 500 items and to 256 KB of UTF-8', async () => {
    const { session } = await device.addSession({ runCount: 510 })
    await device.dispatch(deleteSession(session.id))
    await device.syncNow()
    for (let index = 0; index < 30; index++) await device.addSession({ runCount: 0, notes: '的'.repeat(4000) })
    await device.syncNow()
    expect(getBatches().map(items => items.length)).toEqual([500, 11, 20, 10])
    expect(
      Math.max(...server.getRequests(PUSH_ROUTE).map(request => Buffer.byteLength(request.body)))
    ).toBeLessThanOrEqual(256 * 1024)
  })

  it('keeps an edit made while its record is being pushed', async () => {
    const { id } = await device.saveRecord('firearm', buildFirearm())
    server.addFault(PUSH_ROUTE, runBeforeResponse(() => device.saveRecord('firearm', { id, name: 'Renamed' })), 1)
    await device.syncNow()
    expect(await device.getRecord('firearm', id)).toMatchObject({ name: 'Renamed' })
    expect(getServerRecord(id)).toMatchObject({ name: 'Renamed' })
  })

  it('does not rewrite a record that the server stored unchanged, so that no screen reloads it', async () => {
    await device.addSession()
    const statements = []
    device.platform.sqlite.onStatement = sql => statements.push(sql)
    await device.syncNow()
    expect(statements).toEqual(['BEGIN', ...Array(2).fill(expect.stringMatching(/^DELETE FROM outbox/)), 'COMMIT'])
  })

  it('saves and sends a run whose save had failed when the user taps Sync now', async () => {
    const { session } = await device.addSession({ runCount: 0 })
    const fields = buildRun({ sessionId: session.id })
    device.dispatch(timerSlice.actions.addPendingSave({ fields, session }))
    device.dispatch(timerSlice.actions.updatePendingSave({ runId: fields.id, isSaving: false, hasFailed: true }))
    await device.syncNow()
    expect(getServerRecord(fields.id)).toMatchObject({ totalMs: fields.totalMs })
  })

  it('confirms a push whose response was lost by the next pull', async () => {
    await device.addSession()
    const log = await device.readLog()
    server.addFault(PUSH_ROUTE, dropResponse, 1)
    await server.clock.advanceTime(10_000)
    expect(getBatches()).toHaveLength(1)
    expect(await device.readLog()).toEqual(log)
    expect(await device.readTable('outbox')).toEqual([])
  })

  it("defers the deletes of a session and its firearm while a run's delete backs off", async () => {
    const firearm = await device.saveRecord('firearm', buildFirearm())
    const { session, runs } = await device.addSession({ firearmId: firearm.id })
    await device.syncNow()
    server.addFault(PUSH_ROUTE, dropRequest, 1)
    await device.dispatch(deleteRun(runs[0].id))
    await server.clock.advanceTime(2000)
    await device.dispatch(deleteSession(session.id))
    await device.dispatch(deleteFirearm(firearm.id))
    await server.clock.advanceTime(10_000)
    expect([session, firearm].map(record => getServerRecord(record.id).deleted)).toEqual([true, true])
  })

  it('queues a parent that is missing on the server', async () => {
    const { session, runs } = await device.addSession({ notes: 'Grip' })
    await device
      .getDatabase()
      .runTransaction(transaction => transaction.executeSql("DELETE FROM outbox WHERE entity = 'session'"))
    await server.clock.advanceTime(10_000)
    expect(getServerRecord(session.id)).toMatchObject(session)
    expect(getServerRecord(runs[0].id)).toMatchObject(runs[0])
  })

  it('gives a run that was saved under a purged session a new parent', async () => {
    const { session } = await device.addSession()
    await device.dispatch(deleteSession(session.id))
    await device.syncNow()
    const run = await device.saveRecord('run', buildRun({ sessionId: session.id }))
    await server.clock.advanceTime(10_000)
    expect(getServerRecord(run.id)).toMatchObject(run)
    expect(await device.getRecord('session', session.id)).toMatchObject({ drillType: 'Practice', date: run.beepAt })
  })

  it('syncs a session that was saved with a purged firearm, without that firearm', async () => {
    const firearm = await device.saveRecord('firearm', buildFirearm())
    await device.dispatch(deleteFirearm(firearm.id))
    await device.syncNow()
    const { session } = await device.addSession({ firearmId: firearm.id })
    await server.clock.advanceTime(10_000)
    expect(getServerRecord(session.id)).toMatchObject({ firearmId: null, deleted: false })
    expect(await device.readTable('outbox')).toEqual([])
  })
})
