import { skipRepeats } from '../../../src/platform/skipRepeats.js'

/** Returns the platform's `connectivity` and `fetch`, which both follow airplane mode. */
export function createNetwork ({ simulation }) {
  // navigator.onLine is ignored: the API is on loopback, which works on a computer with no network.
  const isOnline = () => !simulation.getConditions().isAirplaneMode

  function assertOnline () {
    if (!isOnline()) throw new Error('Network request failed')
  }

  return {
    connectivity: {
      subscribe (listener) {
        const notifyListener = skipRepeats(listener)
        notifyListener(isOnline())
        return simulation.subscribe(() => notifyListener(isOnline()))
      }
    },

    async fetch (url, init) {
      assertOnline()
      const response = await window.fetch(url, init)
      // Airplane mode also loses the response to a request in flight.
      assertOnline()
      return response
    }
  }
}
