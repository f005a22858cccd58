import {
  buildRun,
  buildSession,
  chooseOption,
  expect,
  fillField,
  getShotRows,
  getTile,
  getVisibleText,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'
import { NO_DELAY_SETTINGS, locateTimer, waitForRuns } from '../support/timerPage.js'

async function submitShotTime (page, text) {
  await fillField(page, 'Time in seconds', text)
  await pressButton(page, 'Save')
}

test('an El Presidente shows its reload and transitions, and is scored to a hit factor', async ({ device, page }) => {
  await device.updateSettings(NO_DELAY_SETTINGS)
  await device.setScript({ clapTimesMs: [1200, 1400, 1700, 1900, 2200, 2400, 3800, 4000, 4300, 4500, 4800, 5000] })
  await pressButton(page, 'New Session')
  await pressButton(page, 'Browse drills')
  await pressButton(page, /^El Presidente/)
  await pressButton(page, 'Start')

  const timer = locateTimer(page)
  await timer.sensitivity.waitFor()
  await timer.startButton.click()
  await expect(timer.shotCount).toHaveText('12')
  await timer.stopButton.click()
  await waitForRuns(device, 1)
  await pressButton(page, /Run 1/)
  await expect(getShotRows(page)).toHaveText([
    /Draw1\.20/, /Split.*0\.20/, /Transition.*0\.30/, /Split/, /Transition/, /Split/,
    /Reload.*1\.40/, /Split/, /Transition/, /Split/, /Transition/, /Split/
  ])
  await expect(getVisibleText(page, 'Par made by 5.00 s')).toBeVisible()

  await pressButton(page, 'Score hits')
  await expect(getTile(page, 'Hit factor')).toContainText('12.0000')
  await pressButton(page, 'Increase C')
  await pressButton(page, 'Increase C')
  await expect(getTile(page, 'Hit factor')).toContainText('11.2000')
  await chooseOption(page, 'Major')
  await pressButton(page, 'Save')
  await expect(getTile(page, 'Hit factor')).toContainText('11.600010 A · 2 C · Major · 58 points')
})

test('a corrected run appears on a second device', async ({ device, page, openDevice }) => {
  const session = buildSession()
  await device.insertRecords({
    sessions: [session],
    runs: [buildRun({ sessionId: session.id, timesMs: [400, 1200, 1700] })]
  })
  await openLastSession(page)
  await pressButton(page, /^Run 1/)
  await pressButton(page, 'Remove shot 1')
  await expect(getTile(page, 'First shot')).toContainText('1.20')
  await pressButton(page, 'Remove shot 2')
  await pressButton(page, 'Restore the shot at 1.70 s')

  await pressButton(page, 'Add shot')
  await submitShotTime(page, '99999')
  await expect(getVisibleText(page, 'Enter a time from 0.01 to 120.00 seconds.')).toBeVisible()
  await submitShotTime(page, '1,25')
  await pressButton(page, /^Shot 1/)
  await submitShotTime(page, '.9')

  const expectedRows = [/Draw0\.90/, /at\s1\.25\ss0\.35/, /at\s1\.70\ss0\.45/]
  await expect(getShotRows(page)).toHaveText(expectedRows)
  await expect.poll(() => device.queryDatabase('SELECT id FROM outbox')).toEqual([])

  const { page: secondPage } = await openDevice({ email: device.email })
  await openLastSession(secondPage)
  await pressButton(secondPage, /^Run 1/)
  await expect(getShotRows(secondPage)).toHaveText(expectedRows)
})

test("Next drill keeps the location and mode, and takes an own drill's set-up", async ({ device, page }) => {
  await device.insertRecords({
    sessions: [buildSession({ mode: 'dry', location: 'Garage', date: '2026-01-01T10:00:00.000Z' })]
  })
  await openLastSession(page)
  await pressButton(page, 'Next drill')
  await pressButton(page, 'Browse drills')
  await pressButton(page, 'New drill')
  await fillField(page, 'Name', 'Three-Reload-Three')
  await pressButton(page, /^First shot after a reload/)
  await page.getByRole('checkbox', { name: '4' }).click()
  await pressButton(page, 'Done')
  await pressButton(page, 'Increase Repetitions')
  await pressButton(page, 'Save')
  await pressButton(page, /^Three-Reload-Three/)
  await pressButton(page, 'Start')

  await expect
    .poll(() => device.findRecords('session', "drillType = 'Three-Reload-Three'"))
    .toMatchObject([
      { mode: 'dry', location: 'Garage', setup: { expectedShotCount: 6, reloadShots: [4], repetitionCount: 2 } }
    ])
})
