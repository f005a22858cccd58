import { checkScreen, chooseOption, expect, fillField, getVisibleText, pressButton, test } from '../support/index.js'

test('a classifier is typed in, started, and renamed with its session', async ({ device, page }) => {
  for (const name of ['New Session', 'Browse drills', 'New drill']) await pressButton(page, name)
  await fillField(page, 'Name', 'Classifier')
  await fillField(page, 'Shots', '12')
  await pressButton(page, 'Add a string')
  await pressButton(page, /^First shot after a reload/)
  await page.getByRole('checkbox', { name: '7', exact: true }).click()
  await pressButton(page, 'Done')
  await pressButton(page, /^First shot on a new target/)
  await pressButton(page, 'Two per target')
  await checkScreen(page, 'shot-number-dialog', 'Two per target')
  await pressButton(page, 'Done')
  await chooseOption(page, 'Virginia Count')
  await fillField(page, 'Steel targets (optional)', '2')
  await fillField(page, 'High hit factor (optional)', '11,25')
  await checkScreen(page, 'drill-form-classifier', 'Shots in string 2')
  await pressButton(page, 'Save')
  await pressButton(page, /^Classifier/)
  await expect(getVisibleText(page, '2 strings · 24 shots · Virginia Count')).toBeVisible()
  await pressButton(page, 'Start')

  await expect.poll(() => device.findRecords('session')).toMatchObject([{
    setup: { expectedShotCount: 24, reloadShots: [7], transitionShots: expect.arrayContaining([3, 5, 9, 23]) },
    course: { stringShotCounts: [12, 12], scoringMethod: 'virginia', steelCount: 2, highHitFactor: 11.25 }
  }])

  await expect(page.getByRole('button', { name: 'Timer setup' })).toBeVisible()
  for (const name of ['Back', 'New Session', 'Browse drills', 'Edit Classifier']) await pressButton(page, name)
  await fillField(page, 'Name', 'Qualifier')
  for (const name of ['Save', 'Rename all']) await pressButton(page, name)
  await expect(page.getByRole('button', { name: 'Edit Qualifier' })).toBeVisible()
  await pressButton(page, 'Back')
  await expect(page.getByRole('textbox', { name: 'Drill' })).toHaveValue('Qualifier')
  expect(await device.findRecords('session')).toMatchObject([{ drillType: 'Qualifier' }])
})

test('both of two drills with one name can be edited, and a string can be removed', async ({ device, page }) => {
  const drill = { name: 'Stage', expectedShotCount: 12, course: { stringShotCounts: [2, 4, 6] } }
  await device.insertRecords({ drills: [drill, drill] })
  for (const name of ['Settings', 'Drills']) await pressButton(page, name)
  await expect(getVisibleText(page, 'Another drill has this name')).toBeVisible()

  // The drill that was edited last is listed first, so pressButton opens the other.
  for (const stringNumber of [1, 2]) {
    await pressButton(page, 'Edit Stage')
    await fillField(page, `Shots in string ${stringNumber}`, 'x')
    await pressButton(page, 'Save')
    await expect(getVisibleText(page, 'Enter a whole number from 1 to 100.')).toBeInViewport()
    for (const name of [`Remove string ${stringNumber}`, 'Save']) await pressButton(page, name)
    await expect(getVisibleText(page, '2 strings')).toHaveCount(stringNumber)
  }
  const drills = await device.findRecords('drill', '1 ORDER BY updatedAt')
  expect(drills.map(({ course }) => course.stringShotCounts)).toEqual([[4, 6], [2, 6]])
})
