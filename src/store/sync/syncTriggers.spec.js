import { buildFirearm } from '../../../test/fakes/index.js'
import { PULL_ROUTE, PUSH_ROUTE, createMockServer, delayResponse } from '../../../test/msw/index.js'
import { DEFAULT_EMAIL, createTestDevice } from '../../../test/sync/index.js'
import { timerSlice } from '../timer/index.js'

let server, device

beforeEach(async () => {
  server = createMockServer()
  device = await createTestDevice(server, { hasTriggers: true })
})

const getRequestTimes = route => server.getRequests(route).map(request => request.timeMs)

describe('sync triggers', () => {
  it('syncs at launch and every 60 s in the foreground', async () => {
    await server.clock.advanceTime(150_000)
    expect(getRequestTimes(PULL_ROUTE)).toEqual([0, 60_000, 120_000])
  })

  it('writes nothing during a cycle without changes, so that idle screens do not reload', async () => {
    await server.clock.advanceTime(1000)
    device.platform.sqlite.onStatement = jest.fn()
    await server.clock.advanceTime(150_000)
    expect(device.platform.sqlite.onStatement).not.toHaveBeenCalled()
  })

  it('pushes a burst of writes together, 2 s after the first', async () => {
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(1500)
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(10_000)
    expect(getRequestTimes(PUSH_ROUTE)).toEqual([2000])
    expect(await device.readTable('outbox')).toEqual([])
  })

  it('pushes on leaving the foreground, stays idle in the background, and syncs on return', async () => {
    await device.saveRecord('firearm', buildFirearm())
    device.platform.appState.setActive(false)
    await server.clock.advanceTime(600_000)
    device.platform.appState.setActive(true)
    await server.clock.advanceTime(0)
    expect(getRequestTimes(PUSH_ROUTE)).toEqual([0])
    expect(getRequestTimes(PULL_ROUTE)).toEqual([0, 0, 600_000])
  })

  it('counts no attempts offline, also across a launch, and syncs on reconnect', async () => {
    device.platform.connectivity.setOnline(false)
    const firearm = await device.saveRecord('firearm', buildFirearm())
    await device.restartApp()
    await server.clock.advanceTime(8 * 3600_000)
    await device.syncNow()
    expect(getRequestTimes(PULL_ROUTE)).toEqual([0])
    expect(await device.readTable('outbox')).toMatchObject([{ attempts: 0, state: 'pending' }])

    device.platform.connectivity.setOnline(true)
    await server.clock.advanceTime(0)
    expect(server.getAccount(DEFAULT_EMAIL).getRecord(firearm.id)).toMatchObject(firearm)
  })

  it('counts no attempt for a request that was in flight when the phone went offline', async () => {
    server.addFault(PUSH_ROUTE, delayResponse(60_000))
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(3000)
    device.platform.connectivity.setOnline(false)
    await server.clock.advanceTime(120_000)
    expect(await device.readTable('outbox')).toMatchObject([{ attempts: 0 }])
  })

  it('cancels the cycle when a timed run starts, and starts none until it has ended', async () => {
    server.addFault(PUSH_ROUTE, delayResponse(5000), 1)
    await device.saveRecord('firearm', buildFirearm())
    await server.clock.advanceTime(3000)
    device.dispatch(timerSlice.actions.enterStandby({ repetitionIndex: 0, parMs: null }))
    const requestCount = server.getRequests().length
    await server.clock.advanceTime(120_000)
    expect(server.getRequests(PUSH_ROUTE)[0].signal.aborted).toBe(true)
    expect(server.getRequests()).toHaveLength(requestCount)
    expect(await device.readTable('outbox')).toMatchObject([{ attempts: 0 }])

    device.dispatch(timerSlice.actions.enterIdle())
    await server.clock.advanceTime(2000)
    expect(await device.readTable('outbox')).toEqual([])
  })

  it('runs one cycle at a time, and one more for all the requests made meanwhile', async () => {
    server.addFault(PULL_ROUTE, delayResponse(1000))
    device.syncNow()
    await server.clock.advanceTime(500)
    device.syncNow()
    device.syncNow()
    await server.clock.advanceTime(10_000)
    expect(getRequestTimes(PULL_ROUTE)).toEqual([0, 0, 1000])
  })
})
