import { expect, fillField, pressButton } from '../support/index.js'

/** Chromium's log line for a request that failed or got an error status. */
export const FAILED_REQUEST_PATTERN = /^Failed to load resource/

/** Waits until Home's status button reports `statusText`. */
export function expectSyncStatus (page, statusText) {
  return expect(page.getByRole('button', { name: `Sync status: ${statusText}`, exact: true })).toBeVisible()
}

/** Opens the account section of Settings from Home. */
export const openAccountSection = page => pressButton(page, /^Sync status/)

export async function submitEmail (page, email) {
  await fillField(page, 'Email address', email)
  await pressButton(page, 'Send code')
}

export async function submitCode (page, code) {
  await fillField(page, 'Code', code)
  await pressButton(page, 'Sign in')
}

export async function readEmailedCode (device) {
  await expect(device.page.getByRole('heading', { name: 'Check your email' })).toBeVisible()
  return (await device.fetchSignInCode(device.email)).code
}

/** Signs in through the screens, from Sign-in. */
export async function signIn (device) {
  await pressButton(device.page, 'Continue with account')
  await submitEmail(device.page, device.email)
  await submitCode(device.page, await readEmailedCode(device))
}

/** Starts a sync cycle without touching the screen, by reconnecting. */
export async function reconnectDevice (device) {
  await device.configure({ isAirplaneMode: true })
  await device.configure({ isAirplaneMode: false })
}

export async function pushOutbox (device) {
  await reconnectDevice(device)
  await expect.poll(() => device.queryDatabase('SELECT id FROM outbox')).toEqual([])
}

/** Passes the device's requests under `path` to Playwright's `handleRoute`. Returns the function that ends this. */
export async function interceptRequests (device, path, handleRoute) {
  const matchUrl = url => url.href.startsWith(device.apiUrl + path)
  device.allowConsoleError(FAILED_REQUEST_PATTERN)
  await device.page.route(matchUrl, handleRoute)
  return () => device.page.unroute(matchUrl)
}

export const dropRequests = (device, path) => interceptRequests(device, path, route => route.abort())

/** Removes every photo's file and leaves its record. */
export async function removePhotoFiles (device) {
  const paths = (await device.queryDatabase('SELECT localUri FROM photoFiles')).map(row => row.localUri)
  await device.page.evaluate(paths => Promise.all(paths.map(window.beepmarkDev.platform.files.remove)), paths)
}

/** Empties drillType of each session in a push request, so that the server rejects the item. */
export const corruptPushedSessions = device => interceptRequests(device, '/sync/push', route =>
  route.continue({ postData: route.request().postData().replace(/"drillType":"[^"]*"/g, '"drillType":""') }))
