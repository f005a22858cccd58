import {
  buildFirearm,
  buildRun,
  buildSession,
  chooseFiles,
  createTargetPhoto,
  expect,
  fillField,
  getPicker,
  getTile,
  getVisibleText,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'

async function openSessionWithRuns (device) {
  const session = buildSession()
  const runs = [[1500, 1750], [1100, 1400]]
    .map((timesMs, index) => buildRun({ sessionId: session.id, timesMs, beepAt: new Date(index).toISOString() }))
  await device.insertRecords({ sessions: [session], runs })
  await openLastSession(device.page)
}

test('notes typed just before Back are saved, and stay on screen while the disk is full', async ({ device, page }) => {
  await openSessionWithRuns(device)
  await fillField(page, 'Notes', 'Grip harder')
  await pressButton(page, 'Back')
  await openLastSession(page)
  expect(await device.findRecords('session')).toMatchObject([{ notes: 'Grip harder' }])

  await device.configure({ isDiskFull: true })
  await fillField(page, 'Notes', 'Grip harder, see the dot')
  await pressButton(page, 'Back')
  await pressButton(page, 'Keep editing')
  await expect(getVisibleText(page, 'Your notes were not saved.')).toBeVisible()

  await device.configure({ isDiskFull: false })
  await pressButton(page, 'Back')
  await expect.poll(() => device.findRecords('session')).toMatchObject([{ notes: 'Grip harder, see the dot' }])
})

test('the statistics of a session follow a deleted, restored and typed run', async ({ device, page }) => {
  async function expectStatistics (best, average) {
    await expect(getTile(page, 'Best first shot')).toContainText(best)
    await expect(getTile(page, 'Avg first shot')).toContainText(average)
  }
  await openSessionWithRuns(device)
  await pressButton(page, /^Run 2/)
  await pressButton(page, 'Delete run')
  await expectStatistics('1.50', '1.50')
  await pressButton(page, 'Undo')
  await expectStatistics('1.10', '1.30')

  await pressButton(page, 'Type in a run')
  await fillField(page, 'First shot', ',7')
  await pressButton(page, 'Save')
  await expectStatistics('0.70', '1.10')
})

test('a session can be edited, and deleted with its runs', async ({ device, page }) => {
  await openSessionWithRuns(device)
  await pressButton(page, 'Edit session')
  await fillField(page, 'Location (optional)', '<b>Bay 3</b> & co')
  await pressButton(page, 'Save')
  await expect(page.getByRole('button', { name: '<b>Bay 3</b> & co' })).toBeVisible()

  await pressButton(page, 'Delete session')
  await pressButton(page, 'Delete')
  await expect(getVisibleText(page, 'Start a session')).toBeVisible()
  expect(await device.findRecords('run')).toEqual([])
})

test('a photo is resized, kept after a restart and deleted; a text file is refused', async ({ device, page }) => {
  await openSessionWithRuns(device)
  const textFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') }
  await chooseFiles(page, 'Library', [textFile, await createTargetPhoto(page, { width: 1800, height: 2400 })])
  await expect(getVisibleText(page, 'The photo was not added.')).toBeVisible()

  await device.restartApp()
  await openLastSession(page)
  await pressButton(page, 'Photo 1')
  await expect(getVisibleText(page, 'Photo 1 of 1')).toBeVisible()
  await expect
    .poll(() =>
      page
        .locator('img')
        .last()
        .evaluate(image => [image.naturalWidth, image.naturalHeight])
    )
    .toEqual([1536, 2048])

  await pressButton(page, 'Delete')
  await pressButton(page, 'Delete')
  await expect(getVisibleText(page, 'Add your targets')).toBeVisible()
})

test('History loads older pages while scrolling, and filters by firearm and drill', async ({ device, page }) => {
  const firearm = buildFirearm()
  const sessions = Array.from({ length: 60 }, (_, index) =>
    buildSession({
      drillType: `Stage ${index}`,
      firearmId: index < 2 ? firearm.id : null,
      date: new Date(Date.UTC(2026, 0, 1 + index)).toISOString()
    })
  )
  await device.insertRecords({ firearms: [firearm], sessions })
  await pressButton(page, 'History')
  const rows = page.getByRole('button', { name: /^Stage/ })
  await expect(rows.first()).toContainText('Stage 59')

  await rows.first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    await expect(rows.filter({ hasText: 'Stage 0' })).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })

  for (const [pickerName, label, expectedRows] of [
    ['Firearm', 'Test Pistol', [/Stage 1/, /Stage 0/]],
    ['Drill', 'Stage 0', [/Stage 0/]]
  ]) {
    await pressButton(page, /^Filters/)
    await getPicker(page, pickerName).selectOption({ label })
    await pressButton(page, 'Done')
    await expect(rows).toHaveText(expectedRows)
  }
})

test('Home relabels Today as Yesterday when the app resumes on the next day', async ({ device, page }) => {
  const date = '2027-01-07T18:00:00.000Z'
  await page.clock.setFixedTime(date)
  await device.insertRecords({ sessions: [buildSession({ date })] })
  await expect(getVisibleText(page, 'Last session · Today')).toBeVisible()

  await device.configure({ isInBackground: true })
  await page.clock.setFixedTime('2027-01-08T09:00:00.000Z')
  await device.configure({ isInBackground: false })
  await expect(getVisibleText(page, 'Last session · Yesterday')).toBeVisible()
})
