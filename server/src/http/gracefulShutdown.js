const GRACE_PERIOD_MS = 20_000

/** Makes `server.close()` wait for the requests in progress, but no longer than the grace period. */
export function registerGracefulShutdown (server) {
  let graceTimer

  server.addHook('preClose', async () => {
    graceTimer = setTimeout(() => server.server.closeAllConnections(), GRACE_PERIOD_MS)
  })
  // Node closes only the connections that are idle at close(); the others would stay open for keep-alive.
  server.addHook('onResponse', (request, reply, done) => {
    if (graceTimer) server.server.closeIdleConnections()
    done()
  })
  server.addHook('onClose', async () => clearTimeout(graceTimer))
}
