import { checkScreen, chooseOption, expect, fillField, getVisibleText, pressButton, test } from '../support/index.js'

test('a routine is built, reordered, synced, started and resumed from Home', async ({ device, openDevice, page }) => {
  await pressButton(page, 'Routines')
  await checkScreen(page, 'routines', 'Live · 50 min · 150 rounds')
  await pressButton(page, 'New routine')
  await fillField(page, 'Name', 'Saturday')
  await chooseOption(page, 'Live')
  await pressButton(page, 'Save')
  await expect(getVisibleText(page, 'Add at least one drill.')).toBeVisible()
  for (const drillPattern of [/^Bill Drill/, /^Pair/, /^One-Reload-One/]) {
    await pressButton(page, 'Add drill')
    await pressButton(page, drillPattern)
  }
  for (const name of [/^2\. Pair/, 'Remove drill', 'Move One-Reload-One up', /^2\. Bill/]) await pressButton(page, name)
  await chooseOption(page, '10')
  await checkScreen(page, 'routine-step', 'Par time')
  await pressButton(page, 'Done')
  await checkScreen(page, 'routine-form', '70 rounds')
  await pressButton(page, /^Save/)

  await pressButton(page, 'Start Saturday')
  await expect(page.getByRole('heading', { name: 'One-Reload-One' })).toBeVisible()
  await device.restartApp()
  await checkScreen(page, 'home-routine', '1 of 2 · One-Reload-One')
  await pressButton(page, /^Resume Saturday/)
  await expect(page.getByRole('heading', { name: 'One-Reload-One' })).toBeVisible()

  const secondDevice = await openDevice({ email: device.email })
  await pressButton(secondDevice.page, 'Routines')
  await expect(getVisibleText(secondDevice.page, 'One-Reload-One, Bill Drill')).toBeVisible()
})

test('a past day becomes a routine, which can be deleted', async ({ device, page }) => {
  await pressButton(page, 'Routines')
  await pressButton(page, 'From a past day')
  await expect(getVisibleText(page, 'No practice days yet')).toBeVisible()
  await device.loadDemoData()
  await checkScreen(page, 'past-practices', 'Dry fire')
  await page.getByRole('button', { name: 'Dry fire' }).first().click()
  await fillField(page, 'Name', 'Tuesday')
  await pressButton(page, /^Save/)

  const findRoutines = () => device.findRecords('routine', "name = 'Tuesday'")
  await expect.poll(async () => (await findRoutines())[0]?.steps.at(-1))
    .toMatchObject({ drillType: 'Four Aces', setup: { parMs: 2300, repetitionCount: 10, isParOnly: true } })
  for (const name of ['Edit Tuesday', 'Delete routine', 'Delete']) await pressButton(page, name)
  await expect.poll(findRoutines).toEqual([])
})

test('an edited built-in routine replaces the original, and can be ended from Home', async ({ device, page }) => {
  await pressButton(page, 'Routines')
  for (const drillNames of ['Pair, Draw, Bill Drill', 'Pair, Bill Drill, Draw']) {
    for (const name of ['Edit Range day', 'Move Draw down', /^Save/]) await pressButton(page, name)
    await expect(getVisibleText(page, drillNames)).toBeVisible()
  }
  await page.getByRole('button', { name: 'Start Range day' }).click()
  await expect(page.getByRole('heading', { name: 'Pair' })).toBeVisible()
  for (const name of ['Back', 'End routine', 'End routine']) await pressButton(page, name)

  await expect(getVisibleText(page, 'Resume Range day')).toBeHidden()
  expect(await device.findRecords('session')).toEqual([])
})
