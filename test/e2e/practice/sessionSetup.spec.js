import {
  VIEWPORTS,
  buildFirearm,
  buildRun,
  buildSession,
  checkScreen,
  chooseOption,
  expect,
  fillField,
  getPicker,
  getVisibleText,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'

test.use({ deviceOptions: { viewport: VIEWPORTS.small, timezoneId: 'Europe/Berlin' } })

async function insertSessionWithRun (device, fields) {
  const session = buildSession(fields)
  const run = buildRun({ sessionId: session.id, beepAt: session.date, parMs: 3000 })
  await device.insertRecords({ sessions: [session], runs: [run] })
  await openLastSession(device.page)
}

async function fillDate (page, text) {
  await pressButton(page, /^Date:/)
  await page.getByLabel('Date and time').fill(text)
  await pressButton(page, 'Done')
}

test('an unused Quick Start session is deleted', async ({ device, page }) => {
  await pressButton(page, /^Quick Start/)
  await pressButton(page, 'Back')
  await expect.poll(() => device.findRecords('session')).toEqual([])
})

test('New Session left open overnight starts today, with the set-up of the typed drill', async ({ device, page }) => {
  await page.clock.setFixedTime('2027-01-06T21:00:00Z')
  await pressButton(page, 'New Session')
  await fillField(page, 'Drill', 'four aces')
  await expect(getVisibleText(page, '4 shots · 7 yd · Par 4.00 s')).toBeVisible()
  await page.getByRole('switch', { name: 'Guest session' }).click()
  await page.clock.setFixedTime('2027-01-07T08:00:00Z')
  await pressButton(page, /^Start/)

  await expect.poll(() => device.findRecords('session')).toMatchObject([
    { date: '2027-01-07T08:00:00.000Z', utcOffsetMinutes: 60, isGuest: true, setup: { parMs: 4000 } }
  ])
})

test("More runs on an earlier day's session are saved in a session dated today", async ({ device, page }) => {
  await device.updateSettings({ delayMinMs: 0, delayMaxMs: 0 })
  await device.setScript({ clapTimesMs: [500] })
  const startDate = new Date().toISOString()
  await insertSessionWithRun(device, { date: '2026-06-01T10:00:00.000Z', setup: { shotMode: 'single' } })
  for (const name of ['More runs', /^Start/]) await pressButton(page, name)

  await expect.poll(() => device.findRecords('run')).toHaveLength(2)
  const [todaySession] = await device.findRecords('session', 'date >= ?', [startDate])
  expect(await device.findRecords('run', 'sessionId = ?', [todaySession.id])).toHaveLength(1)
})

test('a future date is refused, and each submit scrolls to the error', async ({ device, page }) => {
  await pressButton(page, 'New Session')
  await fillDate(page, '2099-01-01T10:00')
  for (let submitCount = 0; submitCount < 2; submitCount++) {
    await getPicker(page, 'Firearm').scrollIntoViewIfNeeded()
    await pressButton(page, 'Start')
    await expect(getVisibleText(page, 'That is in the future.')).toBeInViewport({ ratio: 1 })
  }
  expect(await device.findRecords('session')).toEqual([])
})

test('Edit session keeps the time zone of the session and offers the par of a new drill', async ({ device, page }) => {
  await insertSessionWithRun(device, { date: '2026-12-02T03:30:00.000Z', utcOffsetMinutes: -480 })
  await pressButton(page, 'Edit session')
  await expect(page.getByRole('button', { name: 'Date: Dec 1, 2026, 7:30 PM' })).toBeVisible()
  await fillDate(page, '2026-11-30T18:00')
  await fillField(page, 'Drill', 'Pair')
  await pressButton(page, 'Save')
  await checkScreen(page, 'apply-drill', '2 shots · 7 yd · Par 1.80 s')
  await pressButton(page, 'Use them')

  await expect.poll(() => device.findRecords('run')).toMatchObject([{ expectedShotCount: 2, parMs: 1800 }])
  expect(await device.findRecords('session')).toMatchObject([{ date: '2026-12-01T02:00:00.000Z' }])
})

test('Next drill skips an archived firearm, and equal firearm names get distinct labels', async ({ device, page }) => {
  const firearms = [{ name: 'Sold', archived: true }, {}, { caliber: '.22 LR' }].map(buildFirearm)
  await device.insertRecords({ firearms })
  await insertSessionWithRun(device, { firearmId: firearms[0].id })
  await pressButton(page, 'Next drill')

  await expect(getPicker(page, 'Firearm').getByRole('option', { selected: true })).toHaveText('No firearm')
  expect((await getPicker(page, 'Firearm').getByRole('option').allTextContents()).sort())
    .toEqual(['No firearm', 'Test Pistol · .22 LR', 'Test Pistol · 9mm'])
})

test('a mode change in Timer setup applies to the next runs only', async ({ device, page }) => {
  await device.setScript({ clapTimesMs: [500] })
  await insertSessionWithRun(device, { date: new Date().toISOString() })
  await pressButton(page, 'More runs')
  await pressButton(page, 'Timer setup')
  for (const [mode, sessionCount] of [['Dry', 2], ['Live', 1], ['Dry', 2]]) {
    await chooseOption(page, mode)
    await expect(page.getByRole('radio', { name: mode })).toBeChecked()
    await expect.poll(() => device.findRecords('session')).toHaveLength(sessionCount)
  }
  await chooseOption(page, 'Single Shot')
  await page.getByRole('switch', { name: 'Instant start' }).click()
  await pressButton(page, 'Distance: 7')
  await fillField(page, 'Distance', '2500')
  await pressButton(page, 'Save')
  await checkScreen(page, 'integer-dialog', 'Enter a whole number from 0 to 1000.')
  await fillField(page, 'Distance', '25')
  await pressButton(page, 'Save')
  await pressButton(page, 'Back')
  await pressButton(page, /^Start/)

  await expect.poll(() => device.findRecords('run')).toHaveLength(2)
  const [drySession] = await device.findRecords('session', "mode = 'dry'")
  expect(await device.findRecords('run', 'sessionId = ?', [drySession.id])).toMatchObject([{ startDelayMs: 0 }])
  expect(drySession.setup.distance).toBe(25)
})

test('the Guide ends with Done when the microphone is already allowed', async ({ page }) => {
  for (const name of ['Settings', 'Show guide', 'Next', 'Next', 'Done']) await pressButton(page, name)
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
})
