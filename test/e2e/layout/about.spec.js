import { checkLayout, expect, pressButton, test } from '../support/index.js'

test('About shows the version and the license of a library', async ({ page }) => {
  await pressButton(page, 'Settings')
  await pressButton(page, 'About')
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible()
  await checkLayout(page, 'about')

  await pressButton(page, 'abort-controller')
  await expect(page.getByText(/^Permission is hereby granted/)).toBeVisible()
  await checkLayout(page, 'about-license')

  await pressButton(page, 'Done')
  await expect(page.getByRole('dialog')).toBeHidden()
})
