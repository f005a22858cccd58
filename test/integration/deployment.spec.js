// The production entry point as docs/server.md deploys it, with the app's store as its client.

import assert from 'node:assert/strict'
import { after, mock, test } from 'node:test'

import { requestSignInCode, signIn } from '../../src/store/account/index.js'
import { downloadPhoto } from '../../src/store/sync/index.js'
import { assertError, buildJpegBytes, sendRequest, startTestServer } from '../server/index.js'
import { startSmtpListener } from '../server/smtpListener.js'
import { createCertificate, createHttpsFetch, startTlsProxy } from '../server/tlsProxy.js'
import { DEFAULT_EMAIL, createTestDevice, syncDevices } from '../sync/index.js'

const SMTP_USER = 'sign-in@example.com'
const SMTP_PASSWORD = 'p@ss:w/rd%?#'

const verifyPassword = ({ username, password }, session, done) =>
  password === SMTP_PASSWORD ? done(null, { user: username }) : done(new Error('Invalid password'))

const buildSmtpUrl = ({ url }, password = SMTP_PASSWORD) =>
  url.replace('//', `//${encodeURIComponent(SMTP_USER)}:${encodeURIComponent(password)}@`)

const certificate = await createCertificate()
const smtpListener = await startSmtpListener({ key: certificate.key, cert: certificate.cert, onAuth: verifyPassword })
const proxy = await startTlsProxy(certificate, () => production.url)
const server = await startTestServer()
const startProductionServer = variables => server.startReplica({
  PUBLIC_URL: proxy.url,
  TRUSTED_PROXIES: '127.0.0.1',
  SMTP_URL: buildSmtpUrl(smtpListener),
  NODE_EXTRA_CA_CERTS: certificate.certificatePath,
  ...variables
})
const production = await startProductionServer()
after(() => Promise.all([
  production.stop().finally(server.close), proxy.close(), smtpListener.close(), certificate.removeFiles()
]))

async function signInDevice () {
  const fetch = createHttpsFetch(certificate)
  const device = await createTestDevice({ url: proxy.url, fetch }, { isSignedIn: false })
  await device.dispatch(requestSignInCode(DEFAULT_EMAIL))
  const { text, isSecure, user } = smtpListener.messages.at(-1)
  assert.deepEqual({ isSecure, user }, { isSecure: true, user: SMTP_USER })
  await device.dispatch(signIn(/code is (\d{8})/.exec(text)[1]))
  return device
}

async function assertMailFails (t, variables) {
  const replica = await startProductionServer(variables)
  t.after(() => replica.stop())
  const json = { email: 'other@example.com' }
  assertError(await sendRequest('POST', `${replica.url}/auth/code`, { json }), 'mail_unavailable')
}

test('two devices sign in with codes sent over STARTTLS, and share records and a photo over HTTPS', async () => {
  const [firstDevice, secondDevice] = [await signInDevice(), await signInDevice()]
  const { session } = await firstDevice.addSession({ runCount: 20 })
  const photoBytes = buildJpegBytes(2_000_000)
  const photo = await firstDevice.addPhoto(session.id, photoBytes)
  await syncDevices(firstDevice, secondDevice)

  assert.deepEqual(await secondDevice.readLog(), await firstDevice.readLog())
  await secondDevice.dispatch(downloadPhoto(photo.id))
  assert.ok(photoBytes.equals(await secondDevice.platform.files.readBytes(secondDevice.getPhotoPath(photo.id))))
})

test('an incorrect SMTP password gives mail_unavailable', t =>
  assertMailFails(t, { SMTP_URL: buildSmtpUrl(smtpListener, 'incorrect') }))

test('an untrusted SMTP certificate gives mail_unavailable', t => assertMailFails(t, { NODE_EXTRA_CA_CERTS: '' }))

test('the password is not sent to an SMTP server that offers no STARTTLS', async t => {
  const onAuth = mock.fn(verifyPassword)
  const plainListener = await startSmtpListener({ disabledCommands: ['STARTTLS'], onAuth })
  t.after(plainListener.close)
  await assertMailFails(t, { SMTP_URL: buildSmtpUrl(plainListener) })
  assert.equal(onAuth.mock.callCount(), 0)
})
