import { buildFirearm, buildRun, buildSession, checkLayout, expect, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, openTimer } from '../support/timerPage.js'

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS } })

test('the Timer meets the layout rules when empty, with runs, running and after each failure', async ({
  device, page
}) => {
  const firearm = buildFirearm({ name: 'Shadow 2' })
  const { id: sessionId } = buildSession()
  const insertRun = (second, fields) =>
    device.insertRecords({ runs: [buildRun({ sessionId, beepAt: `2020-01-01T00:00:0${second}.000Z`, ...fields })] })
  await device.insertRecords({ firearms: [firearm] })
  const timer = await openTimer(device, { id: sessionId, firearmId: firearm.id })
  await checkLayout(page, 'timer-empty')

  await insertRun(1, { timesMs: [1200, 119_990], isStartEstimated: true })
  await expect(timer.time).toHaveText('119.99')
  await checkLayout(page, 'timer-longest-time')

  await insertRun(2, { timesMs: [1200, 1450, 1700, 1930, 2180, 2410] })
  await insertRun(3, { timesMs: [1120, 1360, 1580, 1810, 2030, 2240], parMs: 2500 })
  await expect(page.getByRole('status', { name: 'Personal best' })).toBeVisible()
  await checkLayout(page, 'timer-runs')

  await device.setScript({ clapTimesMs: Array.from({ length: 30 }, (_, index) => 500 + 3000 * index) })
  await timer.startButton.click()
  await expect(timer.elapsedTime).toBeVisible()
  await checkLayout(page, 'timer-running')

  await device.configure({ isDiskFull: true })
  await device.configure({ permission: 'denied' })
  await expect(timer.getButton('Save again')).toBeVisible()
  await expect(timer.getButton('Open settings')).toBeVisible()
  await expect(page.getByText('Interrupted. Not in your stats.')).toBeVisible()
  await checkLayout(page, 'timer-failures')
})

test('repetitions and their summary meet the layout rules', async ({ device, page }) => {
  await device.queueScripts([{ clapTimesMs: [500, 750] }, { clapTimesMs: [450, 650] }])
  await page.clock.install()
  const setup = { repetitionCount: 100, restMs: 60_000, parMs: 700, expectedShotCount: 2, isAutoStopEnabled: true }
  const timer = await openTimer(device, { setup })
  await device.updateSettings({ delayMinMs: 6000 })
  await timer.startButton.click()
  await device.updateSettings(NO_DELAY_SETTINGS)
  await checkLayout(page, 'timer-standby')

  await page.clock.fastForward(6000)
  await expect(page.getByText(/^Rest \d+$/)).toBeVisible()
  await checkLayout(page, 'timer-rest')

  await page.clock.fastForward(setup.restMs)
  await expect(timer.getButton('Run 2')).toBeVisible()
  await device.configure({ isInBackground: true })
  await expect(page.getByText('Set paused by a call')).toBeVisible()
  await device.configure({ isInBackground: false })
  await checkLayout(page, 'timer-paused')

  await timer.stopButton.click()
  await expect(page.getByText('2 of 100 done')).toBeVisible()
  await checkLayout(page, 'timer-summary')
})

test('at 360×640 a scored result needs no scroll, and a toast covers no time or button', async ({ device, page }) => {
  const { id: sessionId } = buildSession()
  const setup = { parMs: 2000, expectedShotCount: 6 }
  const buildScoredRun = (second, timesMs) => buildRun({
    ...setup,
    sessionId,
    timesMs,
    beepAt: `2020-01-01T00:00:0${second}.000Z`,
    score: { powerFactor: 'minor', alpha: 5, charlie: 1 },
    ignoredSounds: [{ timeMs: 600, peakDb: -20 }]
  })
  const timer = await openTimer(device, { id: sessionId, drillType: 'Bill Drill', setup })
  await device.insertRecords({
    runs: [
      buildScoredRun(1, [1000, 1200, 1400, 1600, 1800, 2010]),
      buildScoredRun(2, [960, 1150, 1330, 1520, 1700, 1890])
    ]
  })
  await expect(timer.getButton('Run 2')).toContainText('6 shots · 1 other sound ignoredHit factor 14.8148')
  await checkLayout(page, 'timer-result')

  await page.setViewportSize({ width: 360, height: 640 })
  await expect(timer.sensitivity).toBeInViewport({ ratio: 1 })
  await timer.getButton('Delete last run').click()
  const toast = page.getByRole('alert').filter({ hasText: 'Run 2 deleted' })
  await toast.hover()
  const [toastBox, timeBox] = await Promise.all([toast.boundingBox(), timer.time.boundingBox()])
  // The top sixth of the time's line box is empty.
  expect(toastBox.y + toastBox.height).toBeLessThan(timeBox.y + timeBox.height / 6)
  expect(toastBox.x + toastBox.width).toBeLessThanOrEqual((await timer.getButton('Timer setup').boundingBox()).x)
})

test('at 360×640 a scored 12-shot classifier needs no scroll', async ({ device, page }) => {
  const { id: sessionId } = buildSession()
  const setup = { parMs: 10_000, expectedShotCount: 12 }
  const course = { stringShotCounts: [12], scoringMethod: 'virginia', highHitFactor: 10.26 }
  const timer = await openTimer(device, { id: sessionId, drillType: 'El Presidente', setup, course })
  const run = buildRun({
    ...setup,
    sessionId,
    course,
    timesMs: [1420, 1640, 1980, 2190, 2520, 2740, 4310, 4530, 4880, 5090, 5440, 5670],
    score: { powerFactor: 'minor', alpha: 10, charlie: 2 },
    ignoredSounds: [700, 3400].map(timeMs => ({ timeMs, peakDb: -20 }))
  })
  await device.insertRecords({ runs: [run] })
  await expect(page.getByText(/^Hit factor 9\.8765 · 96/)).toBeVisible()
  await checkLayout(page, 'timer-long-result')
  await page.setViewportSize({ width: 360, height: 640 })
  await expect(timer.sensitivity).toBeInViewport({ ratio: 1 })
})

test('Timer setup meets the layout rules', async ({ device, page }) => {
  const setup = {
    parMs: 12_500,
    parStepMs: -50,
    repetitionCount: 20,
    restMs: 120_000,
    expectedShotCount: 6,
    minFirstShotMs: 600
  }
  const timer = await openTimer(device, { setup })
  await timer.getButton('Timer setup').click()
  await checkLayout(page, 'timer-setup')

  await timer.getButton('Par time').click()
  await page.getByRole('textbox').fill('99999')
  await timer.getButton('Save').click()
  await expect(page.getByText('Enter a time from 0.40 to 60.00 seconds.')).toBeVisible()
  await checkLayout(page, 'timer-setup-par')
  await timer.getButton('Turn off').click()
})

test('par-only practice meets the layout rules', async ({ device, page }) => {
  const timer = await openTimer(device, { mode: 'dry', setup: { parMs: 500, isParOnly: true } })
  await timer.startButton.click()
  await expect(timer.getButton('Run 1')).toBeVisible()
  await checkLayout(page, 'timer-par-only')
})
