import { chooseOption, expect, pressButton, test } from '../support/index.js'

async function tapSlider (page, name, fraction) {
  const slider = page.getByRole('slider', { name })
  const { width, height } = await slider.boundingBox()
  await slider.click({ position: { x: width * fraction, y: height / 2 } })
}

test('settings apply immediately and persist across a restart', async ({ device, page }) => {
  await pressButton(page, 'Settings')
  await tapSlider(page, 'Live fire sensitivity', 0.01)
  await tapSlider(page, 'Shortest delay', 0.99)
  await expect(page.getByRole('slider', { name: 'Longest delay' })).toHaveAttribute('aria-valuenow', '6000')
  await tapSlider(page, 'Beep volume', 0.5)
  await pressButton(page, 'Test beep')
  await chooseOption(page, 'Light')
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(0, 0, 0)')

  await device.restartApp()
  expect(await device.getSettings()).toMatchObject({
    delayMinMs: 6000,
    delayMaxMs: 6000,
    beepVolume: 0.5,
    theme: 'light'
  })
  await pressButton(page, /^Quick Start/)
  await expect(page.getByRole('slider', { name: 'Sensitivity' })).toHaveAttribute('aria-valuenow', '1')
})
