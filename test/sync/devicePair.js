import assert from 'node:assert/strict'

import { PULL_ROUTE, createMockServer, runBeforeResponse } from '../msw/index.js'
import { createTestDevice, syncDevices } from './testDevice.js'

async function syncBetweenPullAndPush (server, outerDevice, innerDevice) {
  server.addFault(PULL_ROUTE, runBeforeResponse(innerDevice.syncNow), 1)
  await outerDevice.syncNow()
}

/** Each order in which the changes of a device pair can reach the server, as `[title, deliverChanges(pair)]`. */
export const ARRIVAL_ORDERS = [
  ['first syncs before second', ({ first, second }) => syncDevices(first, second)],
  ['second syncs before first', ({ first, second }) => syncDevices(second, first)],
  ["first syncs between second's pull and push", pair => syncBetweenPullAndPush(pair.server, pair.second, pair.first)],
  ["second syncs between first's pull and push", pair => syncBetweenPullAndPush(pair.server, pair.first, pair.second)]
]

/** Two devices of one account on a mock server. */
export async function createDevicePair () {
  const server = createMockServer()
  const first = await createTestDevice(server)
  const second = await createTestDevice(server)

  return {
    server,
    first,
    second,
    /** As addSession, on both devices. */
    async shareSession (fields) {
      const records = await first.addSession(fields)
      await syncDevices(first, second)
      await server.clock.advanceTime(1000)
      return records
    },
    async readConvergedLog () {
      await syncDevices(first, second, first)
      const log = await first.readLog()
      assert.deepEqual(await second.readLog(), log)
      assert.deepEqual([...await first.readTable('outbox'), ...await second.readTable('outbox')], [])
      return log
    }
  }
}
