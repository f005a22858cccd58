import {
  buildSession,
  chooseFiles,
  createTargetPhoto,
  expect,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'
import { pauseClock } from '../support/timerPage.js'

/**
 * Taps twice near the button's right edge. The page's clock is paused, so that CPU load cannot separate the taps by
 * more than DOUBLE_TAP_TIMEOUT_MS.
 */
async function doubleTapButton (page, name, waitBetweenTaps) {
  const button = page.getByRole('button', { name, exact: true }).last()
  await button.click({ trial: true })
  const { x, y, width, height } = await button.boundingBox()
  await pauseClock(page)
  await page.mouse.click(x + width - 10, y + height / 2)
  await waitBetweenTaps()
  await page.mouse.click(x + width - 10, y + height / 2)
  await page.clock.resume()
}

test('a double tap reaches neither the dialog that it opens nor the screen behind it', async ({ device, page }) => {
  await device.insertRecords({ sessions: [buildSession()] })
  await openLastSession(page)
  await chooseFiles(page, 'Library', await createTargetPhoto(page, { width: 60, height: 80 }))
  await pressButton(page, 'Photo 1')
  const question = page.getByText('Delete this photo?')

  await doubleTapButton(page, 'Delete', () => question.waitFor())
  await expect(question).toBeVisible()

  await doubleTapButton(page, 'Cancel', () => question.waitFor({ state: 'detached' }))
  expect(await device.findRecords('photo')).toHaveLength(1)
  await expect(question).toBeHidden()
})
