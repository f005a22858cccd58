import { expect, test } from '../support/index.js'

test.use({ deviceOptions: { isSignedIn: false, viewport: { width: 1100, height: 900 } } })

test('the dev panel signs in a test user, loads demo data and sets airplane mode', async ({ device, page }) => {
  const panel = page.getByRole('complementary', { name: 'Dev panel' })
  const fetchPreview = () => page.evaluate(async () => (await window.beepmarkDev.platform.fetch(location.href)).status)
  expect(await page.locator('#app').boundingBox()).toMatchObject({ width: 390, height: 844 })

  await panel.getByRole('button', { name: 'Test login' }).click()
  await expect(page.getByRole('button', { name: /Quick Start/ })).toBeVisible()

  expect(await fetchPreview()).toBe(200)
  await panel.getByLabel('Airplane mode').check()
  await expect(fetchPreview()).rejects.toThrow('Network request failed')

  await panel.getByRole('button', { name: 'Load demo data' }).click()
  await expect.poll(async () => (await device.findRecords('session')).length).toBeGreaterThan(20)
})
