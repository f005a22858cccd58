import { once } from 'node:events'
import net from 'node:net'
import { pipeline } from 'node:stream'
import { setTimeout } from 'node:timers/promises'

import pg from 'pg'

export async function waitUntil (checkCondition, timeoutMs = 30_000) {
  const deadlineMs = performance.now() + timeoutMs
  while (!await checkCondition()) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${checkCondition}`)
    await setTimeout(10)
  }
}

/**
 * Calls `sendPush`, whose items must include a photo, and calls `interrupt` while its transaction is open with
 * every other entity written. Returns the result of `sendPush`.
 */
export async function interruptPush (database, sendPush, interrupt) {
  let response
  await database.runTransaction(async transaction => {
    await transaction.query('LOCK TABLE photos IN SHARE MODE')
    response = sendPush()
    response.catch(() => {})
    const findBlockedBackend = async () => (await database.query(`
      SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'beepmark' AND wait_event_type = 'Lock'
    `)).rows[0]
    await waitUntil(findBlockedBackend)
    await interrupt((await findBlockedBackend()).pid)
  })
  return response
}

/** A loopback TCP proxy to the database, which simulates a PostgreSQL restart. Returns `{ url, start, stop }`. */
export async function startDatabaseProxy (databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl })
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true }
  const sockets = []
  const proxy = net.createServer({ noDelay: true }, socket => {
    sockets.push(socket)
    pipeline(socket, net.connect(target), socket, () => {})
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  const proxyPort = proxy.address().port

  const url = new URL(databaseUrl)
  url.searchParams.set('host', '127.0.0.1')
  url.searchParams.set('port', proxyPort)
  return {
    url: url.href,
    start: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
    stop () {
      for (const socket of sockets.splice(0)) socket.destroy()
      return once(proxy.close(), 'close')
    }
  }
}
