import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { assertError, dumpDatabase, sendRequest, startTestServer } from '../../../test/server/index.js'

const mailer = { async sendSignInCode () {} }
const throttleLimits = { codesPerMailboxAndNetwork: 2, codesPerMailbox: 3, codesPerNetwork: 4, signInsPerNetwork: 2 }
const directServer = await startTestServer({ mailer, throttleLimits, logging: { level: 'silent' } })
const proxiedServer = await directServer.startDevReplica({ trustedProxies: ['127.0.0.1'] })
const { database } = directServer
after(() => proxiedServer.close().finally(directServer.close))

beforeEach(() => database.query('DELETE FROM throttle_counters'))

function requestCode (server, forwardedFor, email = `${randomUUID()}@example.com`) {
  return sendRequest('POST', `${server.url}/auth/code`, {
    json: { email },
    headers: { 'x-forwarded-for': forwardedFor }
  })
}

async function listStatuses (server, getForwardedFor) {
  const statuses = []
  for (const index of [1, 2, 3, 4, 5]) statuses.push((await requestCode(server, getForwardedFor(index))).status)
  return statuses
}

const THROTTLED_STATUSES = [200, 200, 200, 200, 429]

test('requests from one network cannot exhaust codesPerMailbox', async () => {
  const statuses = []
  while (statuses.length < 4) statuses.push((await requestCode(proxiedServer, '192.0.2.1', 'owner@example.com')).status)
  assert.deepEqual(statuses, [200, 200, 429, 429])
  assertError(await requestCode(proxiedServer, '192.0.2.1', 'owner@example.com'), 'too_many_requests')
  assert.equal((await requestCode(proxiedServer, '192.0.2.2', 'owner@example.com')).status, 200)
})

test('+tag variants share the limit per mailbox and network', async () => {
  for (const email of ['tag@example.com', 'tag+1@example.com']) {
    assert.equal((await requestCode(directServer, '', email)).status, 200)
  }
  assertError(await requestCode(directServer, '', 'tag+2+3@example.com'), 'too_many_requests')
})

test('replicas, networks and +tag variants share the limit per mailbox, which resets after its window', async () => {
  assert.equal((await requestCode(directServer, '192.0.2.1', 'limit@example.com')).status, 200)
  assert.equal((await requestCode(proxiedServer, '192.0.2.2', 'Limit@example.com')).status, 200)
  assert.equal((await requestCode(proxiedServer, '192.0.2.4', 'limit+range@example.com')).status, 200)
  const response = await requestCode(proxiedServer, '192.0.2.3', 'limit@example.com')
  assertError(response, 'too_many_requests')
  assert.match(response.headers.get('retry-after'), /^3\d{3}$/)

  await database.query('UPDATE throttle_counters SET expires_at = expires_at - interval \'1 hour\'')
  assert.equal((await requestCode(directServer, '192.0.2.1', 'limit@example.com')).status, 200)
})

test('without a trusted proxy X-Forwarded-For is ignored, so it cannot evade the limit per IP address', async () => {
  assert.deepEqual(await listStatuses(directServer, index => `192.0.2.${index}`), THROTTLED_STATUSES)
})

test('behind a trusted proxy each client has its own limit, and its address is not stored', async () => {
  assert.deepEqual(await listStatuses(proxiedServer, index => `192.0.2.${index}`), [200, 200, 200, 200, 200])
  assert.ok(!(await dumpDatabase(directServer)).includes('192.0.2.'))
})

test('behind a trusted proxy only the address that the proxy appended counts', async () => {
  assert.deepEqual(await listStatuses(proxiedServer, index => `192.0.2.${index}, 198.51.100.7`), THROTTLED_STATUSES)
})

test('an IPv6 /64 counts as one client, but IPv4-mapped addresses do not', async () => {
  assert.deepEqual(await listStatuses(proxiedServer, index => `2001:db8::${index}`), THROTTLED_STATUSES)
  assert.deepEqual(await listStatuses(proxiedServer, index => `::ffff:192.0.2.${index}`), [200, 200, 200, 200, 200])
})

test('code submissions are limited per IP address across challenges', async () => {
  for (const expectedCode of ['code_expired', 'code_expired', 'too_many_requests']) {
    const json = { challengeId: randomUUID(), code: '12345678' }
    assertError(await sendRequest('POST', `${directServer.url}/auth/session`, { json }), expectedCode)
  }
})

test('retries during a mail outage do not count against the mailbox', async t => {
  const sendMock = t.mock.method(mailer, 'sendSignInCode', () => Promise.reject(new Error('Connection refused')))
  for (let attempt = 1; attempt <= 3; attempt++) {
    assertError(await requestCode(directServer, '', 'outage@example.com'), 'mail_unavailable')
  }

  sendMock.mock.restore()
  assert.equal((await requestCode(directServer, '', 'outage@example.com')).status, 200)
})
