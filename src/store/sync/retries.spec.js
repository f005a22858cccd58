import { buildFirearm } from '../../../test/fakes/index.js'
import {
  PULL_ROUTE,
  PUSH_ROUTE,
  createMockServer,
  delayResponse,
  dropRequest,
  refuseRequest,
  respondWithHtml
} from '../../../test/msw/index.js'
import { createTestDevice } from '../../../test/sync/index.js'
import { createCompleteItem, getSyncStatesBySessionId } from '../db/index.js'

const TWO_HOURS_MS = 2 * 3600_000

let server, device

beforeEach(async () => {
  server = createMockServer()
  device = await createTestDevice(server, { hasTriggers: true })
})

async function reconnectDevice () {
  device.platform.connectivity.setOnline(false)
  device.platform.connectivity.setOnline(true)
}

describe('failed attempts', () => {
  it('backs off 5 s, 30 s, 2 min, then 10 min, and marks the item `error` after ten attempts', async () => {
    server.addFault(PUSH_ROUTE, dropRequest)
    const { session } = await device.addSession({ runCount: 0 })
    await server.clock.advanceTime(TWO_HOURS_MS)

    const timesMs = server.getRequests(PUSH_ROUTE).map(request => request.timeMs)
    expect(timesMs.slice(1).map((timeMs, index) => (timeMs - timesMs[index]) / 1000)).toEqual([
      5, 30, 120, 600, 600, 600, 600, 600, 600
    ])
    expect(await getSyncStatesBySessionId(device.getDatabase(), [session.id]))
      .toMatchObject({ [session.id]: { syncState: 'error', errorCode: 'network_failure' } })
  })

  it.each([
    ['dropped', dropRequest],
    ['refused', refuseRequest('invalid_request')]
  ])('keeps lastSyncedAt while pulls succeed and pushes are %s', async (title, fault) => {
    await device.syncNow()
    const { lastSyncedAt } = device.getSyncState()
    server.addFault(PUSH_ROUTE, fault)
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(300_000)
    expect(device.getSyncState().lastSyncedAt).toBe(lastSyncedAt)

    server.clearFaults()
    await device.syncNow()
    expect(device.getSyncState().lastSyncedAt).not.toBe(lastSyncedAt)
  })

  it('times a request out after exactly 15 s', async () => {
    server.addFault(PUSH_ROUTE, delayResponse(20_000))
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(2000 + 14_999)
    expect(await device.readTable('outbox')).toMatchObject([{ attempts: 0 }])
    await server.clock.advanceTime(1)
    expect(await device.readTable('outbox')).toMatchObject([{ attempts: 1, errorCode: 'timeout' }])
  })

  it.each([
    ['a 503', PUSH_ROUTE, refuseRequest('unavailable'), 'unavailable'],
    ['a captive portal\'s 200', PUSH_ROUTE, respondWithHtml(200), 'invalid_response'],
    ['a proxy\'s 403', PUSH_ROUTE, respondWithHtml(403), 'invalid_response'],
    [
      'too few results',
      PUSH_ROUTE,
      () => Response.json({ results: [], serverTime: '2027-01-07T12:00:02.000Z' }),
      'invalid_response'
    ],
    ['a failed pull', PULL_ROUTE, dropRequest, 'network_failure'],
    ['a refused pull', PULL_ROUTE, refuseRequest('invalid_request'), 'invalid_request']
  ])('counts %s as one attempt, since the server has not refused the item', async (title, route, fault, errorCode) => {
    server.addFault(route, fault)
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(3000)
    expect(await device.readTable('outbox')).toMatchObject([{ state: 'pending', attempts: 1, errorCode }])
    expect(device.getSyncState().failure).toMatchObject({ errorCode })
  })

  it.each([
    ['at launch', () => device.restartApp()],
    ['on reconnect', reconnectDevice],
    ['on "Sync now"', () => device.syncNow()]
  ])('sends an exhausted item again %s', async (title, triggerRetry) => {
    server.addFault(PUSH_ROUTE, dropRequest, 10)
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(TWO_HOURS_MS)
    expect(await device.getSyncSummary()).toMatchObject({ errorCount: 1 })

    await triggerRetry()
    await server.clock.advanceTime(0)
    expect(await device.readTable('outbox')).toEqual([])
  })

  it.each([
    ['are dropped', dropRequest],
    ['time out', delayResponse(20_000)],
    ['get a 503', refuseRequest('unavailable')]
  ])('sends an item within 60 s of the end of an outage in which requests %s', async (title, fault) => {
    for (const outageMs of [180_000, 200_000, 220_000, 240_000, TWO_HOURS_MS]) {
      server.addFault(PULL_ROUTE, fault)
      await device.saveRecord('firearm', buildFirearm())
      await server.clock.advanceTime(outageMs)
      server.clearFaults()
      await server.clock.advanceTime(60_000)
      expect(await device.readTable('outbox')).toEqual([])
    }
  })

  it('resets a back-off after the device clock has stepped back', async () => {
    server.addFault(PUSH_ROUTE, dropRequest, 1)
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(3000)
    device.clockSkewMs = -TWO_HOURS_MS
    await server.clock.advanceTime(5000)
    expect(await device.readTable('outbox')).toEqual([])
  })
})

describe('refusals', () => {
  it.each([
    ['an edit', firearm => device.saveRecord('firearm', { id: firearm.id, name: 'Renamed' })],
    ['"Sync now"', () => device.syncNow()]
  ])('marks a refused item `error` at once, and keeps it until %s', async (title, triggerRetry) => {
    server.addFault(PUSH_ROUTE, refuseRequest('invalid_request'), 1)
    const firearm = await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(3000)
    await device.restartApp()
    await reconnectDevice()
    await server.clock.advanceTime(120_000)
    expect(await device.getSyncSummary()).toMatchObject({
      errorCount: 1,
      itemFailures: [{ errorCode: 'invalid_request' }]
    })

    await triggerRetry(firearm)
    await server.clock.advanceTime(3000)
    expect(await device.readTable('outbox')).toEqual([])
  })

  it('sends the rest of a batch when one item is rejected', async () => {
    const { runs } = await device.addSession({ runCount: 3 })
    const invalidItem = createCompleteItem({ ...runs[1], status: 'unknown' })
    await device.getDatabase().runTransaction(transaction => transaction.queueItems('run', 'upsert', [invalidItem]))
    await device.syncNow()
    expect(await device.readTable('outbox')).toMatchObject([
      { entityId: runs[1].id, state: 'error', errorCode: 'invalid_item' }
    ])
  })
})
