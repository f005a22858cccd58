import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import {
  assertError,
  assertPush,
  buildJpegBytes,
  buildLinkedUpserts,
  createApiClient,
  interruptPush,
  requestJson,
  sendRequest,
  startTestServer,
  TEST_TOKEN_SECRET,
  waitUntil
} from '../../test/server/index.js'
import { REFUSED_EMAIL, startSmtpListener } from '../../test/server/smtpListener.js'

const server = await startTestServer()
const smtpListener = await startSmtpListener()
const production = await server.startReplica({
  SMTP_URL: smtpListener.url,
  PUBLIC_URL: 'https://api.example.com/',
  TRUSTED_PROXIES: '127.0.0.1'
})
after(() => Promise.all([production.stop().finally(server.close), smtpListener.close()]))

const requestCode = (email, headers) => sendRequest('POST', `${production.url}/auth/code`, { json: { email }, headers })

async function signInByMail (email) {
  const { challengeId } = (await requestCode(email)).body
  const message = smtpListener.messages.at(-1)
  const [, code] = /^Your Beepmark sign-in code is (\d{8})\r$/m.exec(message.text)
  const credentials = await requestJson('POST', `${production.url}/auth/session`, { json: { challengeId, code } })
  return { client: createApiClient(production.url, credentials), message, code, challengeId }
}

test('the sign-in code arrives as a plain-text mail through SMTP and signs the user in', async () => {
  const { client, message } = await signInByMail(' Shooter+range@Example.com')
  assert.equal(client.user.email, 'shooter+range@example.com')
  assert.deepEqual([message.sender, message.recipients], ['sign-in@example.com', [client.user.email]])
  assert.match(message.text, /^Subject: Your Beepmark sign-in code\r$/m)
  assert.match(message.text, /^Content-Type: text\/plain/m)
  assert.match(message.text, /within 10 minutes/)
})

test('the production server has no test login and allows no other origin', async () => {
  assertError(await sendRequest('POST', `${production.url}/dev/test-login`, { json: {} }), 'not_found')
  assertError(await sendRequest('GET', `${production.url}/dev/sign-in-code`), 'not_found')
  const { headers } = await sendRequest('GET', `${production.url}/health`, {
    headers: { origin: 'http://localhost:5173' }
  })
  assert.equal(headers.get('access-control-allow-origin'), null)
})

test('logs are JSON lines with no token, code, email address, IP address, upload URL or record text', async () => {
  const { client, code, challengeId } = await signInByMail('logged@example.com')
  const items = buildLinkedUpserts()
  await assertPush(client, Object.values(items))
  const { uploadUrl } = await client.requestUploadUrl(items.photo.payload)
  assert.ok(uploadUrl.startsWith('https://api.example.com/photos/'))
  assert.equal((await client.uploadPhoto(items.photo.payload, buildJpegBytes())).status, 204)
  const { refreshToken } = await requestJson('POST', `${production.url}/auth/refresh`, {
    json: { refreshToken: client.refreshToken }
  })

  assertError(await client.sendRequest('POST', `/unknown${new URL(uploadUrl).search}`), 'not_found')
  assertError(await client.sendRequest('PUT', `/photos/%zz/content${new URL(uploadUrl).search}`), 'invalid_request')
  assertError(await requestCode(REFUSED_EMAIL, { 'x-forwarded-for': '192.0.2.44' }), 'email_refused')
  // PostgreSQL quotes the address in the message of the error that this constraint raises.
  await server.database.query(
    'ALTER TABLE sign_in_challenges ADD CONSTRAINT failing_check CHECK (email::integer = 0) NOT VALID'
  )
  const response = await requestCode('logged@example.com')
  await server.database.query('ALTER TABLE sign_in_challenges DROP CONSTRAINT failing_check')
  assertError(response, 'internal_error')
  assert.doesNotMatch(response.body.message, /logged/)
  await waitUntil(() => production.getOutput().includes('"statusCode":500'))

  const output = production.getOutput()
  const entries = output.trim().split('\n').map(line => JSON.parse(line))
  assert.ok(entries.some(entry => entry.req?.route === '/photos/:id/content' && entry.res.statusCode === 204))
  assert.ok(entries.some(entry => entry.err?.code === '22P02'))
  const jwtPrefix = 'eyJ'
  const secrets = [
    code,
    challengeId,
    jwtPrefix,
    client.refreshToken,
    refreshToken,
    TEST_TOKEN_SECRET,
    'example.com',
    '127.0.0.1',
    '192.0.2.44',
    items.firearm.payload.name
  ]
  assert.deepEqual(secrets.filter(secret => output.includes(secret)), [])
})

test('a server killed mid-push stores none of it, and the repeated push stores all of it once', async () => {
  const replica = await server.startReplica()
  const client = await server.createClient()
  const items = Object.values(buildLinkedUpserts())

  const sendPush = () => createApiClient(replica.url, client).pushItems(items)
  await assert.rejects(interruptPush(server.database, sendPush, () => replica.stop('SIGKILL')), /fetch failed/)
  assert.deepEqual(await client.pullChanges(), [])

  await assertPush(client, items)
  assert.equal((await client.pullChanges()).length, items.length)
})

test('the server refuses to start with a short secret or an unusable database, naming the variable', async () => {
  const missingDatabaseUrl = server.databaseUrl.replace('beepmark_test_', 'beepmark_missing_')
  await Promise.all([
    assert.rejects(
      server.startReplica({ TOKEN_SECRET: 'short' }),
      /status 1:\nTOKEN_SECRET is invalid: it must be at least 32 characters/
    ),
    assert.rejects(server.startReplica({ DATABASE_URL: missingDatabaseUrl }), /status 1:\n.*DATABASE_URL/)
  ])
})

test('SIGTERM lets a push in progress finish, then the server exits with status 0', async () => {
  const client = createApiClient(production.url, await server.signIn())
  let exit
  await interruptPush(server.database, () => assertPush(client, Object.values(buildLinkedUpserts())), async () => {
    exit = production.stop('SIGTERM')
    await waitUntil(() => production.getOutput().includes('shutting down'))
    // npm and a process manager may both forward the signal.
    production.stop('SIGTERM')
  })
  assert.equal(await exit, 0)
})
