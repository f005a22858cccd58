import { expect, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, expectShotTimes, openTimer, waitForRuns } from '../support/timerPage.js'

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS } })

test('one tap runs twenty hands-free draws against a par of 1.25 that was set without typing', async ({
  device, page
}) => {
  const drawTimesMs = Array.from({ length: 20 }, (_, index) => 1000 + 20 * index)
  // The second sound of each script is the slide, racked during the rest.
  await device.queueScripts(drawTimesMs.map(timeMs => ({ clapTimesMs: [timeMs, 1900], peakDb: -20 })))
  await page.clock.install()
  const timer = await openTimer(device, {
    drillType: 'Draw',
    mode: 'dry',
    setup: { expectedShotCount: 1, restMs: 1000 }
  })

  await timer.getButton('Timer setup').click()
  await timer.getButton('Par time').click()
  await timer.getButton('Subtract 0.1 seconds').click({ clickCount: 2 })
  await timer.getButton('Subtract 0.01 seconds').click({ clickCount: 5 })
  await timer.getButton('Save').click()
  await page.getByRole('radio', { name: '20' }).click()
  expect(await device.isMicrophoneOpen()).toBe(false)
  await timer.getButton('Done').click()
  await expect(timer.startButton).toContainText('Par 1.25 s · 20 reps')

  await timer.startButton.click()
  await expect(timer.getGroup('Repetition')).toContainText('/ 20')
  while (await timer.stopButton.isVisible()) await page.clock.fastForward(630)

  await expect(page.getByText('20 repetitions')).toBeVisible()
  await expect(timer.getGroup('Best first shot')).toBeHidden()
  await timer.getButton('Which was the shot?').click()
  await page.getByRole('radio', { name: 'Sound at 1.38 s' }).click()
  await timer.getButton('Count 1 shot').click()
  await expect(page.getByText('Par made 13 of 20')).toBeVisible()
  await expect(timer.getGroup('Best first shot')).toContainText('1.00')
  await expect(timer.getGroup('Avg first shot')).toContainText('1.19')
  await expect(timer.getButton('Run 20')).toContainText('Par missed by 0.13 s')
  const runs = await waitForRuns(device, 20)
  runs.forEach((run, index) => expectShotTimes(run, [drawTimesMs[index]]))
})

test('the screen flashes on the beep and the par, and the slider keeps its value for the next session', async ({
  device, page
}) => {
  await device.setScript({ clapTimesMs: [1500] })
  const timer = await openTimer(device, { setup: { shotMode: 'single', parMs: 1000, isFlashEnabled: true } })
  const flash = page.getByTestId('beep-flash')
  const opacities = await flash.evaluateHandle(element => {
    const values = []
    new MutationObserver(() => values.push(element.style.opacity)).observe(element, { attributeFilter: ['style'] })
    return values
  })
  await timer.sensitivity.click({ position: { x: 60, y: 32 } })
  await expect(timer.sensitivity).toHaveAttribute('aria-valuenow', '3')
  await timer.startButton.click()
  expect(await waitForRuns(device, 1)).toMatchObject([{ sensitivity: 3 }])
  await expect(flash).toHaveCSS('opacity', '0')
  expect((await opacities.jsonValue()).join(' ')).toMatch(/\b1 (\S+ )*0 (\S+ )*1 /)

  await timer.getButton('Back').click()
  await openTimer(device)
  await expect(timer.sensitivity).toHaveAttribute('aria-valuenow', '3')
})
