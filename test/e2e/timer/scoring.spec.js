import { randomUUID } from 'node:crypto'

import { buildSession, checkLayout, expect, pressButton, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, advanceUntilVisible, locateTimer, openTimer } from '../support/timerPage.js'

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS } })

test('a two-string Virginia Count classifier is scored over both strings, with a procedural per extra shot', async ({
  device, page
}) => {
  const createShotTimes = (shotCount, totalMs) =>
    Array.from({ length: shotCount }, (_, index) => totalMs - 300 * (shotCount - 1 - index))
  const course = { stringShotCounts: [8, 8], scoringMethod: 'virginia', highHitFactor: 12 }
  await page.clock.install()
  const timer = await openTimer(device, { drillType: 'Classifier', setup: { expectedShotCount: 16 }, course })

  async function fireString (stringNumber, shotCount, totalMs) {
    await device.setScript({ clapTimesMs: createShotTimes(shotCount, totalMs) })
    await timer.getButton(`Start String ${stringNumber} of 2`).click()
    await advanceUntilVisible(timer.shotCount.filter({ hasText: String(shotCount) }))
    await page.clock.fastForward(300)
    await timer.stopButton.click()
  }

  async function scoreAttempt (expectedText) {
    await pressButton(page, /^Score$/)
    await pressButton(page, 'Save')
    await expect(timer.getButton('String 2 of 2')).toContainText(expectedText)
  }

  await fireString(1, 8, 3530)
  await expect(timer.getButton(/^Score$/)).toBeDisabled()
  await fireString(2, 8, 3800)
  await scoreAttempt('All strings 7.33 sHit factor 10.9141 · 90.95%')
  await checkLayout(page, 'timer-classifier')

  await fireString(1, 9, 3530)
  await fireString(2, 8, 3800)
  await scoreAttempt('All strings 7.33 sHit factor 9.5498')

  // In an attempt that lacks string 1, the run that ends it is not the one that holds the score.
  const [lastRun] = await device.findRecords('run', '1 ORDER BY beepAt DESC')
  const beepAt = new Date(Date.parse(lastRun.beepAt) + 1).toISOString()
  await device.insertRecords({ runs: [{ ...lastRun, id: randomUUID(), attemptId: randomUUID(), beepAt, score: null }] })
  await expect(timer.getButton(/^Score$/)).toBeDisabled()
  await fireString(1, 8, 4200)
  await pressButton(page, /^Score$/)
  await expect(timer.getGroup('Hit factor')).toContainText('10.0000')
})

test('a guest session is marked, and one C hit is scored in three taps', async ({ device, page }) => {
  await device.setScript({ clapTimesMs: [600, 800] })
  const setup = { expectedShotCount: 2, isAutoStopEnabled: true, minFirstShotMs: 500 }
  const session = buildSession({ drillType: 'Pair', date: new Date().toISOString(), isGuest: true, setup })
  await device.insertRecords({ sessions: [session] })
  const timer = locateTimer(page)
  for (const name of ['History', /Pair/]) await pressButton(page, name)
  await page.getByTestId('primary-action').filter({ visible: true }).click()
  await expect(page.getByRole('heading', { name: 'Guest · Pair' })).toBeVisible()
  await expect(page.getByText(/before 0\.50 s/)).toBeVisible()
  await timer.startButton.click()

  for (const name of [/^Score$/, 'Increase C', 'Save']) await pressButton(page, name)
  await expect(timer.getButton('Run 1')).toContainText('Hit factor 10.0000')
})
