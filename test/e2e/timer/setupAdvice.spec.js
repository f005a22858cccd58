import { checkLayout, expect, pressButton, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, advanceUntilVisible, openTimer } from '../support/timerPage.js'

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS } })

test('a dry set with one click per repetition offers Par only', async ({ device, page }) => {
  await device.setScript({ clicks: [{ timeMs: 1200, part: 'hammer', peakDb: -22 }] })
  await page.clock.install()
  const setup = { expectedShotCount: 6, parMs: 1500, repetitionCount: 2, restMs: 1000 }
  const timer = await openTimer(device, { drillType: 'Bill Drill', mode: 'dry', setup })
  await timer.startButton.click()
  await advanceUntilVisible(timer.getButton('Switch to Par only'))
  await checkLayout(page, 'timer-summary-advice')

  await timer.getButton('Switch to Par only').click()
  await expect(page.getByText('Par only is on')).toBeVisible()
  await pressButton(page, 'Again')
  await advanceUntilVisible(timer.getGroup('How many did you make?'))
})
