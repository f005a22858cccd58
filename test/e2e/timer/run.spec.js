import { buildRun, buildSession, expect, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, expectShotTimes, openTimer, pauseClock, waitForRuns } from '../support/timerPage.js'

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS } })
test.beforeEach(({ device }) => device.setScript({ clapTimesMs: [500] }))

test('a clap is saved when Back is pressed mid-run, and is still there after a reload', async ({ device, page }) => {
  const timer = await openTimer(device)
  await timer.startButton.click()
  await expect(timer.shotCount).toHaveText('1')
  await expect(timer.elapsedTime).toHaveValue(/^(0\.[89]|[1-9])/)
  expect([await device.isMicrophoneOpen(), await device.isKeepAwakeActive()]).toEqual([true, true])
  await timer.getButton('Back').click()
  await waitForRuns(device, 1)
  expect([await device.isMicrophoneOpen(), await device.isKeepAwakeActive()]).toEqual([false, false])

  await device.restartApp()
  await expect(page.getByTestId('time').first()).toHaveText('0.50')
  expectShotTimes((await waitForRuns(device, 1))[0], [500])
})

test('the elapsed time is monotonic when the beep is late, and a long press on Stop starts no run', async ({
  device
}) => {
  await device.configure({ latencyMs: 400 })
  const timer = await openTimer(device)
  await timer.startButton.click()
  const displayedTimes = await timer.elapsedTime.evaluate(async input => {
    const times = [0]
    while (times.at(-1) < 1) times.push(await new Promise(requestAnimationFrame).then(() => Number(input.value)))
    return times
  })
  expect(displayedTimes).toEqual([...displayedTimes].sort((a, b) => a - b))

  await timer.stopButton.click({ delay: 600 })
  expectShotTimes((await waitForRuns(device, 1))[0], [500])
  await expect(timer.startButton).toBeVisible()
  expect(await device.findRecords('run')).toHaveLength(1)
})

test('a call saves the run as aborted with a notice, and the Timer recovers afterwards', async ({ device, page }) => {
  const timer = await openTimer(device)
  await timer.startButton.click()
  await expect(timer.shotCount).toHaveText('1')
  await device.configure({ call: 'ios' })
  await expect(page.getByText('Run interrupted')).toBeVisible()
  const [run] = await waitForRuns(device, 1)
  expect(run.status).toBe('aborted')
  expectShotTimes(run, [500])

  await device.configure({ call: 'none', isInBackground: true })
  await device.configure({ isInBackground: false })
  await device.setScript({ clapTimesMs: [500, 700] })
  await timer.startButton.click()
  await expect(timer.shotCount).toHaveText('2')
})

test('an Android call disables Start and shows the reason until it ends', async ({ device, page }) => {
  await device.configure({ call: 'android' })
  const timer = await openTimer(device)
  await expect(page.getByText('End the call')).toBeInViewport()
  await expect(timer.startButton).toBeDisabled()
  await device.configure({ call: 'none' })
  await expect(timer.startButton).toBeEnabled()
})

test('a complete string shows its time while listening, and is saved after a crash', async ({ device, page }) => {
  await device.setScript({ clapTimesMs: [500, 800] })
  const timer = await openTimer(device, { setup: { expectedShotCount: 2, parMs: 1000 } })
  await timer.startButton.click()
  await expect(timer.time).toHaveText('0.80')
  await expect(page.getByText('Par made by 0.20 s')).toBeVisible()
  await expect(timer.stopButton).toBeVisible()

  await device.restartApp()
  const [run] = await waitForRuns(device, 1)
  expect(run.status).toBe('complete')
  expectShotTimes(run, [500, 800])
})

test('a failed save keeps the run for a retry, also after leaving the Timer', async ({ device, page }) => {
  const timer = await openTimer(device, { setup: { shotMode: 'single' } })
  const notice = page.getByRole('alert').filter({ hasText: '1 run is not saved yet' })
  await device.configure({ isDiskFull: true })
  await timer.startButton.click()
  await expect(notice).toBeVisible()
  await expect(timer.time).toHaveText('0.50')

  await timer.getButton('Back').click()
  await expect(timer.getButton('Quick Start')).toBeVisible()
  await device.configure({ isDiskFull: false })
  await timer.getButton('Save again').click()
  expectShotTimes((await waitForRuns(device, 1))[0], [500])
  await expect(notice).toBeHidden()
})

test('a faster draw is announced as a personal best, but not when its start is estimated', async ({ device, page }) => {
  await device.queueScripts([700, 600, 500].map(timeMs => ({ clapTimesMs: [timeMs] })))
  const timer = await openTimer(device, { setup: { shotMode: 'single' } })
  for (const runCount of [1, 2]) {
    await timer.startButton.click()
    await waitForRuns(device, runCount)
  }
  await expect(page.getByRole('status', { name: 'Personal best: first shot' })).toBeVisible()

  await device.configure({ isBeepMuted: true })
  await timer.startButton.click()
  await expect(page.getByText('The beep was not heard')).toBeVisible()
  await expect(timer.getButton('Run 3').getByRole('img', { name: 'Estimated start' })).toBeVisible()
  await expect(timer.getButton('Run 3').getByText('Personal best')).toBeHidden()
})

test('a double tap acts once on Delete last run, Start and Stop, and Start keeps Undo', async ({ device, page }) => {
  const { id: sessionId } = buildSession()
  await device.updateSettings({ delayMinMs: 6000 })
  await page.clock.install()
  const timer = await openTimer(device, { id: sessionId })
  const runs = [1, 2].map(number =>
    buildRun({ sessionId, timesMs: [number * 1000], beepAt: `2020-01-01T00:00:0${number}.000Z` })
  )
  await device.insertRecords({ runs })
  await expect(timer.getButton('Run 2')).toBeVisible()
  await pauseClock(page)

  // The second tap is sent after the first has replaced the control at that position.
  async function tapTwice (button, result) {
    const { x, y } = await button.boundingBox()
    await page.mouse.click(x + 30, y + 30)
    await expect.poll(() => page.clock.runFor(20).then(() => result.isVisible())).toBe(true)
    await page.clock.runFor(200)
    await page.mouse.click(x + 30, y + 30)
    await page.clock.runFor(600)
    await expect(result).toBeVisible()
  }
  await tapTwice(timer.getButton('Delete last run'), timer.time.filter({ hasText: '1.00' }))
  await tapTwice(timer.startButton, page.getByText('Stand by'))
  await tapTwice(timer.stopButton, timer.startButton)

  await timer.getButton('Undo').click()
  await waitForRuns(device, 2)
})
