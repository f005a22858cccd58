import { PULL_ROUTE, PUSH_ROUTE, createMockServer, limitBandwidth } from '../../../test/msw/index.js'
import { createTestDevice } from '../../../test/sync/index.js'
import { isLogIncomplete } from '../db/index.js'

let server, writer

beforeEach(async () => {
  server = createMockServer()
  writer = await createTestDevice(server, { hasTriggers: true })
})

test('250 runs are sent within 2 min over a 100 kbit/s link', async () => {
  server.addFault(PUSH_ROUTE, limitBandwidth(100))
  await writer.addSession({ runCount: 250 })
  await server.clock.advanceTime(20_000)
  expect(writer.getSyncState().failure).toMatchObject({ errorCode: 'timeout' })

  await server.clock.advanceTime(100_000)
  expect(await writer.getSyncSummary()).toMatchObject({ pendingCount: 0, errorCount: 0 })
})

test('a first sync over a 256 kbit/s link halves its page size after a timeout, and completes', async () => {
  await writer.addSession({ runCount: 600 })
  await writer.syncNow()
  writer.appProcess.killProcess()
  server.addFault(PULL_ROUTE, limitBandwidth(256))
  const requestCount = server.getRequests(PULL_ROUTE).length

  const reader = await createTestDevice(server, { hasTriggers: true })
  await server.clock.advanceTime(120_000)
  const limits = server.getRequests(PULL_ROUTE).map(request => new URL(request.url).searchParams.get('limit'))
  expect(limits.slice(requestCount)).toEqual(['500', '250', '250', '250', '500'])
  expect(await reader.readTable('runs')).toHaveLength(600)
  expect(isLogIncomplete(reader.getDatabase())).toBe(false)
})
