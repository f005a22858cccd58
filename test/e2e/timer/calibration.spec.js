import { randomUUID } from 'node:crypto'

import { createAimedClicks, createDrawClicks } from '../../fakes/dryFireScripts.js'
import { buildRoutine, buildRun, buildSession, checkLayout, expect, pressButton, test } from '../support/index.js'
import {
  NO_DELAY_SETTINGS,
  advanceUntilVisible,
  locateTimer,
  openCalibration,
  openTimer
} from '../support/timerPage.js'

const SMALL_VIEWPORT = { width: 360, height: 640 }
const DRAW_SESSION = { drillType: 'Draw', mode: 'dry', setup: { shotMode: 'single', expectedShotCount: 1 } }

const createScripts = (createClicks, timesMs) => timesMs.map(timeMs => ({ clicks: createClicks(timeMs) }))

async function chooseShot (page, seconds) {
  await page.getByRole('radio', { name: `Sound at ${seconds} s` }).click()
  await pressButton(page, 'Count 1 shot')
}

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS, viewport: SMALL_VIEWPORT } })

test('a calibration from the prompt ignores holster noise, also after a restart', async ({
  device, page
}) => {
  await device.queueScripts(createScripts(createAimedClicks, [700, 900, 800]))
  await page.clock.install()
  const timer = await openTimer(device, DRAW_SESSION)
  const offer = timer.getButton('Calibrate in 25 seconds')
  await expect(offer).toBeInViewport({ ratio: 1 })
  await offer.click()
  await checkLayout(page, 'calibration')
  await timer.getButton(/^Calibrate Takes/).click()
  await device.configure({ isDiskFull: true })
  await advanceUntilVisible(page.getByText('Not saved'))
  await device.configure({ isDiskFull: false })
  await timer.getButton('Save again').click()
  await expect(page.getByText('Calibrated')).toBeVisible()
  await checkLayout(page, 'calibration-saved')
  await timer.getButton('Done').click()
  await expect(timer.startButton).toBeVisible()
  await expect(offer).toBeHidden()

  await device.restartApp()
  await openTimer(device)
  await device.setScript({ clicks: createDrawClicks(1200) })
  await timer.startButton.click()
  await expect(timer.getButton('Run 1')).toContainText('1 other sound ignored')
  await expect(timer.time).toHaveText('1.20')

  await openCalibration(timer)
  await checkLayout(page, 'calibration-again')
  await timer.getButton('Forget calibration').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Forget calibration' }).click()
  await timer.getButton('Back').click()
  await expect(offer).toBeVisible()
})

test('a calibration with only one click, or an interrupted one, shows the reason', async ({ device, page }) => {
  await device.setScript({})
  await device.queueScripts(createScripts(createAimedClicks, [700]))
  await page.clock.install()
  const timer = await openTimer(device, DRAW_SESSION)
  await openCalibration(timer)
  await timer.getButton(/^Calibrate Takes/).click()
  await advanceUntilVisible(page.getByRole('img', { name: 'Beep 1: heard' }))
  await checkLayout(page, 'calibration-running')
  await advanceUntilVisible(page.getByText('Not enough heard'))
  await expect(timer.getButton('Try again')).toBeEnabled()
  await checkLayout(page, 'calibration-failed')

  await timer.getButton('Try again').click()
  await device.configure({ isInBackground: true })
  await expect(page.getByText('A call or another app took the microphone.')).toBeVisible()
  await checkLayout(page, 'calibration-interrupted')
})

test('an uncalibrated draw is a personal best only after its shot is confirmed', async ({
  device, page
}) => {
  await device.queueScripts(createScripts(createDrawClicks, [1300, 1200, 1100]))
  const timer = await openTimer(device, DRAW_SESSION)
  const question = timer.getButton('Which was the shot?')
  const personalBest = page.getByRole('status', { name: 'Personal best' })
  await timer.startButton.click()
  await expect(question).toContainText('0.60 · 1.30 · 2.00 s')
  await timer.startButton.click()
  await expect(question).toContainText('0.60 · 1.20 · 1.90 s')
  await expect(timer.sensitivity).toBeInViewport({ ratio: 1 })
  await expect(timer.getButton('Run 1')).toContainText('Unconfirmed')
  await checkLayout(page, 'timer-question')
  await expect(personalBest).toBeHidden()

  await question.click()
  await page.getByRole('radio', { name: 'Sound at 1.90 s' }).click()
  await checkLayout(page, 'timer-question-sounds')
  await chooseShot(page, '1.20')
  await expect(timer.time).toHaveText('1.20')
  await expect(personalBest).toBeVisible()
  await expect(timer.getButton('Run 1')).toContainText('1.30')

  await timer.startButton.click()
  await expect(timer.getButton('Run 3')).toContainText('1.10')
  await expect(page.getByText('Unconfirmed')).toBeHidden()
})

test('a set prompts once in its summary, and again after a calibration mismatch', async ({ device, page }) => {
  await device.queueScripts(createScripts(createDrawClicks, [1000, 1300, 1150]))
  await device.setScript({ clicks: [{ timeMs: 900, part: 'slide', peakDb: -14 }] })
  await page.clock.install()
  const setup = { expectedShotCount: 1, repetitionCount: 3, restMs: 1000 }
  const timer = await openTimer(device, { ...DRAW_SESSION, setup })
  await timer.startButton.click()
  await advanceUntilVisible(page.getByText('3 repetitions · 3 unconfirmed'))
  await checkLayout(page, 'timer-summary-question')
  await timer.getButton('Which was the shot?').click()
  await chooseShot(page, '1.15')
  await expect(timer.getGroup('Best first shot')).toContainText('1.00')
  await expect(timer.getGroup('Avg first shot')).toContainText('1.15')
  await expect(timer.getButton('Which was the shot?')).toBeHidden()

  await timer.getButton(/^Again$/).click()
  await advanceUntilVisible(page.getByText('Calibration may no longer fit'))
  await expect(page.getByText('3 repetitions · 3 unconfirmed')).toBeVisible()
  await checkLayout(page, 'timer-summary-mismatch')
  await timer.getButton('Close').click()
  await expect(timer.getButton('Calibrate again')).toBeInViewport({ ratio: 1 })
  await checkLayout(page, 'timer-mismatch')
  await timer.getButton('Pick the shots').click()
  await chooseShot(page, '0.90')
  await expect(timer.time).toHaveText('0.90')
})

test('a routine continues unconfirmed, and opening a later prompt pauses it', async ({ device, page }) => {
  const parOnlySetup = { parMs: 900, isParOnly: true }
  const steps = [['Draw', DRAW_SESSION.setup], ['Pair', parOnlySetup], ['Four Aces', parOnlySetup]]
    .map(([drillType, setup]) => ({ id: randomUUID(), drillType, setup }))
  await device.insertRecords({ routines: [buildRoutine({ name: 'Evening', breakMs: 15_000, steps })] })
  await device.setScript({ clicks: createDrawClicks(1200) })
  await page.clock.install()
  await pressButton(page, 'Routines')
  await pressButton(page, /^Start Evening$/)
  await advanceUntilVisible(page.getByRole('heading', { name: 'Four Aces' }))

  await locateTimer(page).getButton('Which was the shot?').click()
  await expect(page.getByRole('dialog')).toContainText('Draw, run 1.')
  await expect(page.getByText(/^Next in/)).toBeHidden()
  await chooseShot(page, '1.20')
  await expect.poll(() => device.findRecords('run', '1 ORDER BY beepAt'))
    .toMatchObject([{ totalMs: 1200, needsShotConfirmation: false }, { isParOnly: true }])
})

test('a run from another device is confirmed in Run Detail, without learning', async ({ device, page }) => {
  const { id: sessionId } = buildSession()
  const timer = await openTimer(device, { id: sessionId, mode: 'dry' })
  const ignoredSounds = [1900, 2300, 3100].map(timeMs => ({ timeMs, peakDb: -20 }))
  const fields = { sessionId, timesMs: [600, 1200], expectedShotCount: 2, ignoredSounds, needsShotConfirmation: true }
  await device.insertRecords({ runs: [buildRun(fields)] })
  await timer.getButton('Run 1').click()
  await checkLayout(page, 'run-unconfirmed')

  await pressButton(page, /^Which were the shots/)
  for (const seconds of ['0.60', '2.30']) await page.getByRole('checkbox', { name: `Sound at ${seconds} s` }).click()
  await expect(page.getByRole('dialog')).not.toContainText('teaches')
  await checkLayout(page, 'run-unconfirmed-sounds')
  await pressButton(page, 'Count 2 shots')
  await expect.poll(() => device.findRecords('run'))
    .toMatchObject([{ firstShotMs: 1200, totalMs: 2300, needsShotConfirmation: false }])
  expect(await device.queryDatabase('SELECT * FROM calibrations')).toEqual([])
})
