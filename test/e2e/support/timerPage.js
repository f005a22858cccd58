import { expect } from '@playwright/test'

import { buildSession } from '../../fakes/recordBuilders.js'

const TIME_TOLERANCE_MS = 10

export const NO_DELAY_SETTINGS = { delayMinMs: 0, delayMaxMs: 0, leadInMs: 0 }

/** The Timer's locators. */
export function locateTimer (page) {
  const getButton = name => page.getByRole('button', { name })
  const getGroup = name => page.getByRole('group', { name, exact: true })
  return {
    getButton,
    getGroup,
    startButton: getButton(/^Start( Par| String| Run| \d|$)/),
    stopButton: getButton(/^Stop$/),
    time: getGroup('Time').getByTestId('time'),
    elapsedTime: page.getByRole('textbox', { name: 'Elapsed time' }),
    shotCount: getGroup('Shots').getByText(/^\d+$/),
    lastSplit: getGroup('Last split').getByTestId('time'),
    sensitivity: page.getByRole('slider', { name: 'Sensitivity' })
  }
}

/** Opens the Timer from Home. Quick Start reuses today's session without runs, which `sessionFields` describes. */
export async function openTimer (device, sessionFields) {
  if (sessionFields) {
    await device.insertRecords({ sessions: [buildSession({ date: new Date().toISOString(), ...sessionFields })] })
  }
  const timer = locateTimer(device.page)
  await timer.getButton('Quick Start').click()
  await expect(timer.startButton).toBeVisible()
  return timer
}

export async function openCalibration (timer) {
  await timer.getButton('Timer setup').click()
  await timer.getButton(/^Calibration/).click()
}

/** Pauses the installed clock. The target time must still be in the future when a busy page receives it. */
export async function pauseClock (page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now()) + 20_000)
}

/** Waits until `runCount` runs are saved, and returns them oldest first. */
export async function waitForRuns (device, runCount) {
  const findRuns = () => device.findRecords('run', '1 ORDER BY beepAt')
  await expect.poll(findRuns, { intervals: [100], timeout: 30_000 }).toHaveLength(runCount)
  return findRuns()
}

export function expectShotTimes (run, expectedTimesMs) {
  const snapToExpected = ({ timeMs }, index) =>
    Math.abs(timeMs - expectedTimesMs[index]) <= TIME_TOLERANCE_MS ? expectedTimesMs[index] : timeMs
  expect(run.shots.map(snapToExpected)).toEqual(expectedTimesMs)
}

/** Advances the installed clock in steps below the microphone's timeout until `locator` is visible. */
export async function advanceUntilVisible (locator) {
  while (!await locator.isVisible()) await locator.page().clock.fastForward(630)
}
