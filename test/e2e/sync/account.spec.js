import { createApiClient } from '../../server/apiClient.js'
import { buildSession, expect, getVisibleText, pressButton, test } from '../support/index.js'
import {
  FAILED_REQUEST_PATTERN, dropRequests, expectSyncStatus, openAccountSection, pushOutbox, reconnectDevice, signIn
} from './interactions.js'

const getLastSessionCard = page => page.getByRole('button', { name: /Last session/ })

test('sign-out warns of unsynced changes, and Sync now keeps them for the next sign-in', async ({ device, page }) => {
  const restoreNetwork = await dropRequests(device, '/sync')
  await device.insertRecords({ sessions: [buildSession()] })
  await reconnectDevice(device)
  await openAccountSection(page)
  await expect(getVisibleText(page, device.email)).toBeVisible()
  await pressButton(page, 'Sign out')
  const dialog = page.getByRole('dialog')
  await expect(dialog).toContainText('1 change is only on this phone.')
  await expect(dialog).toContainText('The server can’t be reached.')

  // The second failed attempt starts a 30 s back-off, so that only the next tap sends the change.
  await pressButton(page, 'Sync now')
  await expect.poll(() => device.queryDatabase('SELECT 1 FROM outbox WHERE attempts >= 2')).toHaveLength(1)
  await restoreNetwork()
  await pressButton(page, 'Sync now')
  await expect(dialog).toContainText('It stays in your account')
  await expect(dialog).toContainText(/Calibrations.* are kept only on this phone/)
  const [response] = await Promise.all([page.waitForResponse(/auth\/session/), pressButton(page, 'Sign out')])
  expect(response.status()).toBe(204)

  await signIn(device)
  await expect(getLastSessionCard(page)).toContainText('Bill Drill')
})

test('a confirmed sign-out erases the unsynced changes', async ({ device, page }) => {
  await device.configure({ isAirplaneMode: true })
  await device.insertRecords({ sessions: [buildSession()] })
  await openAccountSection(page)
  await pressButton(page, 'Sign out')
  await pressButton(page, 'Sign out anyway')
  await expect(page.getByRole('button', { name: 'Continue with account' })).toBeVisible()

  await device.configure({ isAirplaneMode: false })
  await signIn(device)
  await expectSyncStatus(page, 'Synced')
  expect(await device.findRecords('session')).toEqual([])
})

test('an expired sign-in returns to Sign-in and keeps the unsynced changes', async ({ device, page }) => {
  device.allowConsoleError(FAILED_REQUEST_PATTERN)
  await device.configure({ isAirplaneMode: true })
  await device.insertRecords({ sessions: [buildSession()] })
  await createApiClient(device.apiUrl, device.credentials).sendRequest('DELETE', '/auth/session')
  await reconnectDevice(device)
  await expect(page.getByRole('alert')).toContainText('Your sign-in has expired.')

  await signIn(device)
  await expect(getLastSessionCard(page)).toContainText('Bill Drill')
  await expectSyncStatus(page, 'Synced')
})

test('account deletion erases every device only after the server confirms', async ({ device, page, openDevice }) => {
  await device.insertRecords({ sessions: [buildSession()] })
  await pushOutbox(device)
  const secondDevice = await openDevice({ email: device.email })
  secondDevice.allowConsoleError(FAILED_REQUEST_PATTERN)
  await expect(getLastSessionCard(secondDevice.page)).toBeVisible()

  const restoreNetwork = await dropRequests(device, '/account')
  await openAccountSection(page)
  await pressButton(page, 'Delete account')
  await pressButton(page, 'Delete everything')
  await expect(page.getByRole('alert')).toContainText(/The deletion isn’t confirmed.*The server can’t be reached/)
  expect(await device.findRecords('session')).toHaveLength(1)

  await restoreNetwork()
  await pressButton(page, 'Delete everything')
  await expect(getVisibleText(page, 'Your account and its log were deleted.')).toBeVisible()
  await reconnectDevice(secondDevice)
  await expect(getVisibleText(secondDevice.page, 'Your account and its log were deleted.')).toBeVisible()

  await signIn(device)
  await expectSyncStatus(page, 'Synced')
  expect(await device.findRecords('session')).toEqual([])
})
