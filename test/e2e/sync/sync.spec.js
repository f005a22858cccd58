import { createApiClient } from '../../server/apiClient.js'
import { buildUpsert } from '../../server/pushItems.js'
import {
  buildRun,
  buildSession,
  checkLayout,
  chooseFiles,
  createTargetPhoto,
  expect,
  getTile,
  getVisibleText,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'
import { NO_DELAY_SETTINGS, openTimer, waitForRuns } from '../support/timerPage.js'
import {
  corruptPushedSessions,
  dropRequests,
  expectSyncStatus,
  interceptRequests,
  openAccountSection,
  pushOutbox,
  reconnectDevice,
  removePhotoFiles
} from './interactions.js'

const getIcon = (page, name) => page.getByRole('img', { name, exact: true })

async function addPhoto (page) {
  await chooseFiles(page, 'Library', [await createTargetPhoto(page, { width: 600, height: 800 })])
  await expectPhotoVisible(page)
}

function expectPhotoVisible (page) {
  return expect(page.getByRole('button', { name: 'Photo 1' }).locator('img')).toHaveJSProperty('naturalWidth', 600)
}

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS, conditions: { isAirplaneMode: true } } })

test('acceptance 9: offline runs and a photo are pending, sync on reconnect and reach a second device', async ({
  device, page, openDevice
}) => {
  await device.queueScripts([{ clapTimesMs: [700] }, { clapTimesMs: [500] }])
  const timer = await openTimer(device, { setup: { shotMode: 'single' } })
  for (const runCount of [1, 2]) {
    await timer.startButton.click()
    await waitForRuns(device, runCount)
  }
  await pressButton(page, 'End session')
  await addPhoto(page)
  await expect(getIcon(page, 'Waiting to sync')).toBeVisible()

  await device.configure({ isAirplaneMode: false })
  await expect(getIcon(page, 'Synced')).toBeVisible()

  const secondDevice = await openDevice({ email: device.email })
  await openLastSession(secondDevice.page)
  await expect(secondDevice.page.getByRole('button', { name: /^Run 1/ })).toContainText('0.70')
  await expect(secondDevice.page.getByRole('button', { name: /^Run 2/ })).toContainText('0.50')
  await expectPhotoVisible(secondDevice.page)
  for (const entity of ['session', 'run', 'photo']) {
    expect(await secondDevice.findRecords(entity)).toEqual(await device.findRecords(entity))
  }
})

test('a run corrected on one device changes the open screen of another', async ({ device, page, openDevice }) => {
  const session = buildSession()
  await device.insertRecords({
    sessions: [session],
    runs: [buildRun({ sessionId: session.id, timesMs: [400, 1450, 1700] })]
  })
  await pushOutbox(device)
  const secondDevice = await openDevice({ email: device.email })
  await openLastSession(secondDevice.page)
  await expect(getTile(secondDevice.page, 'Best first shot')).toContainText('0.40')

  await openLastSession(page)
  await pressButton(page, /^Run 1/)
  await Promise.all([page.waitForResponse(/sync\/push/), pressButton(page, 'Remove shot 1')])
  await reconnectDevice(secondDevice)
  await expect(getTile(secondDevice.page, 'Best first shot')).toContainText('1.45')
})

test('a full disk during the first sync is explained on Home until the log has loaded', async ({ device, page }) => {
  await createApiClient(device.apiUrl, device.credentials).pushItems([buildUpsert('session')])
  await device.configure({ isDiskFull: true, isAirplaneMode: false })
  await expect(getVisibleText(page, /Your log hasn’t finished loading.*Free up some storage/)).toBeVisible()

  await device.configure({ isDiskFull: false })
  await reconnectDevice(device)
  await expect(page.getByRole('button', { name: /Last session/ })).toBeVisible()
  await expect(page.getByText('hasn’t finished loading')).toBeHidden()
})

test('after an interrupted first sync and an offline restart, each list shows a loading notice', async ({
  device, page
}) => {
  await createApiClient(device.apiUrl, device.credentials).pushItems([buildUpsert('drill'), buildUpsert('session')])
  const restoreNetwork = await interceptRequests(device, '/sync/pull', route => {
    const url = route.request().url()
    return url.includes('since=1970') ? route.continue({ url: url.replace(/limit=\d+/, 'limit=1') }) : route.abort()
  })
  await device.configure({ isAirplaneMode: false })
  await expect.poll(() => device.findRecords('drill')).toHaveLength(1)
  await device.configure({ isAirplaneMode: true })
  await device.restartApp()
  await expect(getVisibleText(page, /Your log hasn’t finished loading/)).toBeVisible()
  await checkLayout(page, 'home-incomplete-log')

  const notice = getVisibleText(page, /Your log is still loading/)
  for (const screenName of ['Firearms', 'Stats', 'History']) {
    await pressButton(page, screenName)
    await expect(notice).toBeVisible()
    await expect(getVisibleText(page, / yet$/)).toBeHidden()
    if (screenName !== 'History') await pressButton(page, 'Back')
  }
  await checkLayout(page, 'history-incomplete-log')

  await restoreNetwork()
  await device.configure({ isAirplaneMode: false })
  await expect(getIcon(page, 'Synced')).toBeVisible()
  await expect(notice).toBeHidden()
})

test('History shows why the server refused a session, until Sync now succeeds', async ({ device, page }) => {
  await device.insertRecords({ sessions: [buildSession()] })
  const endCorruption = await corruptPushedSessions(device)
  await pressButton(page, 'History')
  await expect(getIcon(page, 'Waiting to sync')).toBeVisible()
  await reconnectDevice(device)
  await expect(getIcon(page, 'Sync error')).toBeVisible()
  await expect(page.getByRole('button', { name: /Bill Drill/ })).toContainText('The server refused a change.')

  await endCorruption()
  await pressButton(page, 'Back')
  await openAccountSection(page)
  await expect(getVisibleText(page, '1 change couldn’t be sent.')).toBeVisible()
  await pressButton(page, 'Sync now')
  await pressButton(page, 'Back')
  await expectSyncStatus(page, 'Synced')
})

test('a photo whose file is missing is reported, and deleting it clears the error', async ({ device, page }) => {
  await device.insertRecords({ sessions: [buildSession()] })
  await openLastSession(page)
  await addPhoto(page)
  await removePhotoFiles(device)
  await reconnectDevice(device)
  await expect(
    getVisibleText(page, 'A photo’s file is missing from this phone. Delete the photo and add it again.')
  ).toBeVisible()

  for (const buttonName of ['Photo 1', 'Delete']) await pressButton(page, buttonName)
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await expect(getIcon(page, 'Synced')).toBeVisible()
})

test('a photo whose download failed appears after the next sync on the open screen', async ({ device, page }) => {
  await device.insertRecords({ sessions: [buildSession()] })
  await openLastSession(page)
  await addPhoto(page)
  await reconnectDevice(device)
  await expect(getIcon(page, 'Synced')).toBeVisible()
  await pressButton(page, 'Back')
  await removePhotoFiles(device)

  const restoreNetwork = await dropRequests(device, '/photos')
  await openLastSession(page)
  await expect(getIcon(page, 'Not on this phone yet')).toBeVisible()
  await restoreNetwork()
  for (const isInBackground of [true, false]) await device.configure({ isInBackground })
  await expectPhotoVisible(page)
})
