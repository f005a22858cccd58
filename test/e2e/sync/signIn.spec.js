import { expect, getVisibleText, pressButton, test } from '../support/index.js'
import {
  FAILED_REQUEST_PATTERN, dropRequests, readEmailedCode, signIn, submitCode, submitEmail
} from './interactions.js'

test('acceptance 1: the Guide follows the first sign-in, and later launches open Home', async ({ openDevice }) => {
  const device = await openDevice({ isFreshInstall: true })
  const { page } = device
  await expect(page.getByRole('button')).toHaveText(['Continue with account'])
  await signIn(device)

  await expect(page.getByRole('heading', { name: 'How a run works' })).toBeVisible()
  expect(await device.getSettings()).toMatchObject({ guideSeen: false })
  for (const buttonName of ['Next', 'Next', 'Allow microphone']) await pressButton(page, buttonName)
  await expect(page.getByRole('button', { name: 'Quick Start' })).toBeVisible()

  // A signed-in launch needs no network.
  await device.configure({ isAirplaneMode: true })
  await device.restartApp()
  await expect(page.getByRole('button', { name: 'Quick Start' })).toBeVisible()
  expect(await device.getSettings()).toMatchObject({ guideSeen: true })
})

test('sign-in names each error, keeps the typed text, and retries on a tap', async ({ openDevice }) => {
  const device = await openDevice({ isSignedIn: false })
  const { page } = device
  await pressButton(page, 'Continue with account')
  await submitEmail(page, 'shooter@example')
  await expect(getVisibleText(page, 'Enter an address like name@example.com.')).toBeVisible()

  const restoreNetwork = await dropRequests(device, '/auth/code')
  await submitEmail(page, ` ${device.email.toUpperCase()} `)
  await expect(getVisibleText(page, 'The server can’t be reached.')).toBeVisible()
  await restoreNetwork()
  await pressButton(page, 'Send code')

  const firstCode = await readEmailedCode(device)
  await submitCode(page, firstCode.slice(1))
  await expect(getVisibleText(page, 'Enter all 8 digits.')).toBeVisible()
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await Promise.all([
      page.waitForResponse(/auth\/session/),
      submitCode(
        page,
        firstCode.replace(/\d/, digit => (Number(digit) + 1) % 10)
      )
    ])
    if (attemptCount === 0) await expect(getVisibleText(page, 'That code isn’t right.')).toBeVisible()
  }
  await expect(getVisibleText(page, 'That code no longer works.')).toBeVisible()

  await pressButton(page, 'Send a new code')
  await expect(getVisibleText(page, 'A new code is on its way.')).toBeVisible()
  await submitCode(page, (await readEmailedCode(device)).replace(/\d{4}/, '$& '))
  await expect(page.getByRole('button', { name: 'Quick Start' })).toBeVisible()
})

test('the code screen is restored after a restart, and accepts a superseded code', async ({ openDevice }) => {
  const device = await openDevice({ isSignedIn: false })
  const { page } = device
  device.allowConsoleError(FAILED_REQUEST_PATTERN)
  await pressButton(page, 'Continue with account')
  await submitEmail(page, device.email)
  const firstCode = await readEmailedCode(device)

  await device.restartApp()
  await expect(getVisibleText(page, device.email)).toBeVisible()
  await pressButton(page, 'Change address')
  await submitEmail(page, device.email)
  expect(await readEmailedCode(device)).not.toBe(firstCode)
  await submitCode(page, firstCode)
  await expect(page.getByRole('button', { name: 'Quick Start' })).toBeVisible()
})
