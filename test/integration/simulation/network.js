import assert from 'node:assert/strict'

import { flushPromises } from '../../fakes/index.js'

// Reading this body takes no I/O, so one flushPromises() runs the app up to its next request.
function createBufferedResponse (status, bytes) {
  return {
    ok: status < 300,
    status,
    headers: new Headers({ 'Content-Length': bytes.length }),
    text: async () => bytes.toString(),
    arrayBuffer: async () => Uint8Array.from(bytes).buffer
  }
}

/**
 * A network that delivers a message only in advanceExchange. A request stays in flight after its sender has timed
 * out or been killed, so it can reach the server long after that sender's later requests.
 */
export function createSimulatedNetwork (server, clock) {
  const exchanges = new Set()
  let requestCount = 0

  async function forwardRequest ({ url, init: { method, headers, body } }, isTokenExpired) {
    requestCount++
    await server.setTime(clock.getTime())
    const response = await fetch(url, {
      method,
      body,
      headers: isTokenExpired ? { ...headers, Authorization: 'Bearer expired' } : headers
    })
    if (response.status >= 500) {
      throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`)
    }
    const bytes = Buffer.from(await response.arrayBuffer())
    if (response.ok && url.includes('/sync/')) {
      assert.equal(
        Date.parse(JSON.parse(bytes).serverTime),
        clock.getTime(),
        `${method} ${url} read a clock that is not simulated`
      )
    }
    return createBufferedResponse(response.status, bytes)
  }

  /**
   * Moves a request to the server, or its response to the app. `fault` is 'none', 'loss', 'captivePortal' or
   * 'expiredToken'.
   */
  async function advanceExchange (exchange, fault) {
    if (!exchange.response && (fault === 'none' || fault === 'expiredToken')) {
      exchange.response = await forwardRequest(exchange, fault === 'expiredToken')
      return
    }
    exchanges.delete(exchange)
    if (fault === 'loss') exchange.reject(new Error('Network request failed'))
    else {
      exchange.resolve(
        fault === 'captivePortal' ? createBufferedResponse(200, Buffer.from('<html>')) : exchange.response
      )
    }
    await flushPromises()
  }

  /** Delivers everything in flight, and whatever that causes to be sent, without faults. */
  async function drainExchanges () {
    await flushPromises()
    while (exchanges.size > 0) await advanceExchange([...exchanges][0], 'none')
  }

  return {
    fetch: (url, init) =>
      new Promise((resolve, reject) => exchanges.add({ url, init, resolve, reject, response: null })),
    getExchanges: () => [...exchanges],
    getRequestCount: () => requestCount,
    advanceExchange,
    drainExchanges,
    /** Returns the result of `promise`, which waits on this network. */
    completeOperation: async promise => (await Promise.all([promise, drainExchanges()]))[0]
  }
}
