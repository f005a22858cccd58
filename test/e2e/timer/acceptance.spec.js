import { expect, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, expectShotTimes, openTimer, waitForRuns } from '../support/timerPage.js'

test('acceptance 4: in Single Shot the beep follows a 1.5–3 s delay, and a clap 1.2 s later stops the run', async ({
  device
}) => {
  await device.setScript({ clapTimesMs: [1200, 1500] })
  const timer = await openTimer(device, { setup: { shotMode: 'single' } })
  const startTimeMs = Date.now()
  await timer.startButton.click()

  const [run] = await waitForRuns(device, 1)
  await expect(timer.time).toHaveText('1.20')
  await expect(timer.startButton).toBeEnabled()
  expectShotTimes(run, [1200])
  expect(run).toMatchObject({ status: 'complete', sensitivity: 5, isStartEstimated: false })
  expect(run.startDelayMs).toBeGreaterThanOrEqual(1500)
  expect(run.startDelayMs).toBeLessThanOrEqual(Math.min(3000, Date.parse(run.beepAt) - startTimeMs))
})

test.describe(() => {
  test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS } })

  test('acceptance 5: four claps 0.3 s apart are four shots, and the run ends 10 s after the last', async ({
    device
  }) => {
    await device.setScript({ clapTimesMs: [500, 800, 1100, 1400] })
    const timer = await openTimer(device)
    await timer.startButton.click()
    await expect(timer.shotCount).toHaveText('4')
    await expect(timer.lastSplit).toHaveText('0.30')

    const [run] = await waitForRuns(device, 1)
    expect(Date.now() - Date.parse(run.beepAt)).toBeGreaterThanOrEqual(11_400)
    expectShotTimes(run, [500, 800, 1100, 1400])
    await expect(timer.time).toHaveText('1.40')
    await expect(timer.getButton('Run 1')).toContainText('4 shotsSplits 0.30 0.30 0.30')
  })

  test('acceptance 6: at sensitivity 10 the beep is not a shot, and the run is saved as noShots', async ({
    device
  }) => {
    await device.setScript({})
    const timer = await openTimer(device, { mode: 'dry' })
    await timer.startButton.click()
    await expect(timer.elapsedTime).toHaveValue(/^[1-9]/)
    await timer.stopButton.click()

    expect(await waitForRuns(device, 1)).toMatchObject([
      { status: 'noShots', sensitivity: 10, shots: [], isStartEstimated: false }
    ])
    await expect(timer.getButton('Run 1')).toContainText('No shots')
  })

  test('acceptance 7: removing shot 2 of 3 leaves a split from shot 1 to shot 3, and it can be restored', async ({
    device
  }) => {
    await device.setScript({ clapTimesMs: [500, 700, 1050] })
    const timer = await openTimer(device, { setup: { expectedShotCount: 3, isAutoStopEnabled: true } })
    await timer.startButton.click()
    await timer.getButton('Run 1').click()
    const intervals = timer.getButton(/^Shot \d/).getByTestId('time')

    await timer.getButton('Remove shot 2').click()
    await expect(intervals).toHaveText(['0.50', '0.55'])
    await timer.getButton('Restore the shot').click()
    await expect(intervals).toHaveText(['0.50', '0.20', '0.35'])
  })
})

test('acceptance 8: the Timer shows a notice and disables Start until the microphone is allowed', async ({
  device, page
}) => {
  await device.configure({ permission: 'denied' })
  const timer = await openTimer(device)
  await expect(page.getByText('Microphone needed to detect shots')).toBeVisible()
  await expect(timer.startButton).toBeDisabled()

  await timer.getButton('Open settings').click()
  await timer.getButton('Allow microphone').click()
  await expect(timer.startButton).toBeEnabled()
})
