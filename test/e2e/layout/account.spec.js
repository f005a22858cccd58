import { randomUUID } from 'node:crypto'

import { LIMITS } from '@beepmark/protocol'

import { setSignedOut } from '../../../src/store/account/accountSlice.js'
import { updateSyncState } from '../../../src/store/sync/syncSlice.js'
import {
  buildRun,
  buildSession,
  checkScreen,
  chooseFiles,
  createTargetPhoto,
  expect,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'
import {
  corruptPushedSessions, expectSyncStatus, interceptRequests, openAccountSection, pushOutbox, reconnectDevice,
  removePhotoFiles, submitCode, submitEmail
} from '../sync/interactions.js'

const createLongestEmail = () =>
  `${randomUUID().padEnd(64, 'w')}@${'practical-shooting-association.'.repeat(7)}`.slice(0, LIMITS.emailLength - 8) +
  '.example'

// A captive portal's answer has the longest error message.
const simulateCaptivePortal = (device, path) =>
  interceptRequests(device, path, route =>
    route.fulfill({
      contentType: 'text/html',
      headers: { 'access-control-allow-origin': '*' },
      body: '<h1>Range Wi-Fi</h1>'
    })
  )

test('the sign-in screens', async ({ openDevice }) => {
  const device = await openDevice({ isSignedIn: false, email: createLongestEmail() })
  const { page } = device
  await checkScreen(page, 'sign-in', 'Works offline')
  await device.dispatch(setSignedOut('account_deleted'))
  await checkScreen(page, 'sign-in-deleted', 'were deleted')
  await device.dispatch(setSignedOut('sign_in_expired'))
  await checkScreen(page, 'sign-in-expired', 'has expired')

  await pressButton(page, 'Continue with account')
  const restoreNetwork = await simulateCaptivePortal(device, '/auth/code')
  await submitEmail(page, device.email)
  await checkScreen(page, 'sign-in-email', 'login page')
  await restoreNetwork()
  await pressButton(page, 'Send code')
  await simulateCaptivePortal(device, '/auth/session')
  await submitCode(page, '8888 8888')
  await checkScreen(page, 'sign-in-code-long', 'login page')

  await pressButton(page, 'Back')
  await submitEmail(page, 'shooter@example.com')
  await pressButton(page, 'Send a new code')
  await checkScreen(page, 'sign-in-code', 'on its way')
})

test('a synced account and its dialogs', async ({ openDevice }) => {
  const device = await openDevice({ email: createLongestEmail() })
  const { page } = device
  await expectSyncStatus(page, 'Synced')
  await openAccountSection(page)
  await checkScreen(page, 'account-long', 'Last synced')
  await pressButton(page, 'Sign out')
  await checkScreen(page, 'sign-out-dialog', 'It stays in your account')
  await pressButton(page, 'Cancel')

  await simulateCaptivePortal(device, '/account')
  await pressButton(page, 'Delete account')
  await pressButton(page, 'Delete everything')
  await checkScreen(page, 'delete-account-dialog', 'isn’t confirmed')
})

test('the states of unsynced changes', async ({ device, page }) => {
  await expectSyncStatus(page, 'Synced')
  await device.insertRecords({ sessions: [buildSession()] })
  await pushOutbox(device)
  await device.configure({ isAirplaneMode: true })
  await openLastSession(page)
  await chooseFiles(page, 'Library', [await createTargetPhoto(page, { width: 60, height: 80 })])
  await expect(page.getByRole('button', { name: 'Photo 1' }).locator('img')).toHaveJSProperty('naturalWidth', 60)
  await pressButton(page, 'Back')
  await removePhotoFiles(device)
  const session = buildSession({
    drillType: 'Wide Championship Warm-up With Movement, Bay Eight',
    date: '2027-01-06T10:00:00.000Z'
  })
  await device.insertRecords({ sessions: [session], runs: [buildRun({ sessionId: session.id })] })
  await openAccountSection(page)
  await checkScreen(page, 'sync-offline', '3 changes are waiting')

  const restoreNetwork = await simulateCaptivePortal(device, '/sync')
  await reconnectDevice(device)
  await checkScreen(page, 'sync-failed', 'login page')

  await corruptPushedSessions(device)
  await restoreNetwork()
  await pressButton(page, 'Sync now')
  await checkScreen(page, 'sync-error', 'file is missing')
  await pressButton(page, 'Sign out')
  await checkScreen(page, 'sign-out-warning', 'That includes 1 photo.')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Back')
  await pressButton(page, 'History')
  await checkScreen(page, 'history-sync-error', 'refused a change')
})

test('the progress of a long sync', async ({ device, page }) => {
  await expectSyncStatus(page, 'Synced')
  await device.dispatch(updateSyncState({ progress: { phase: 'pull', completedCount: 420_000, totalCount: null } }))
  await checkScreen(page, 'sync-progress-pull', 'Loading your log')
  await device.dispatch(updateSyncState({ progress: { phase: 'push', completedCount: 180_000, totalCount: 420_000 } }))
  await checkScreen(page, 'sync-progress-push', 'Backing up your log')
})
