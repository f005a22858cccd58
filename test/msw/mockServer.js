import { randomUUID } from 'node:crypto'

import { getResponse } from 'msw'

import { createFakeClock } from '../fakes/fakeClock.js'
import { createMockAuth } from './mockAuth.js'
import { MOCK_API_URL, createErrorResponse } from './responses.js'
import { createSyncHandlers } from './syncHandlers.js'

export const PULL_ROUTE = 'GET /sync/pull'
export const PUSH_ROUTE = 'POST /sync/push'

/**
 * The API in memory, on a fake clock. Its `fetch` goes into the platform object, so no global is patched.
 * A route is a method and a path, as in 'POST /sync/push'.
 */
export function createMockServer () {
  const { clock, timers } = createFakeClock()
  const { handlers: authHandlers, requireDevice, controls } = createMockAuth(clock)
  const photoBytesById = new Map()
  const requests = []
  let faults = []
  let syncEpoch = randomUUID()
  const handlers = [
    ...authHandlers,
    ...createSyncHandlers({ requireDevice, photoBytesById, getSyncEpoch: () => syncEpoch })
  ]

  async function fetchResponse (url, init = {}) {
    const request = new Request(url, { ...init, signal: null })
    const route = `${request.method} ${new URL(url).pathname}`
    requests.push({ route, url, timeMs: clock.getMonotonicTime(), ...init })

    const forwardRequest = async () => await getResponse(handlers, request) ?? createErrorResponse('not_found')
    const fault = faults.find(candidate => candidate.route === route && candidate.remainingCount > 0)
    if (fault) fault.remainingCount--
    const response = await (fault ? fault.applyFault({ forwardRequest, timers, body: init.body }) : forwardRequest())
    if (response.type === 'error') throw new Error('Network request failed')
    return response
  }

  return {
    ...controls,
    url: MOCK_API_URL,
    fetch: fetchResponse,
    clock,
    timers,
    photoBytesById,
    /** Every request so far, or those of `route`. */
    getRequests: route => requests.filter(request => !route || request.route === route),
    /** Applies a fault from faults.js to the next `requestCount` requests of `route`. */
    addFault: (route, applyFault, requestCount = Infinity) =>
      faults.push({ route, applyFault, remainingCount: requestCount }),
    clearFaults () {
      faults = []
    },
    rotateSyncEpoch () {
      syncEpoch = randomUUID()
    }
  }
}
