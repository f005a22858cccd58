import {
  buildFirearm,
  buildSession,
  chooseOption,
  expect,
  fillField,
  getPicker,
  getVisibleText,
  pressButton,
  test
} from '../support/index.js'

async function submitFirearmForm (page) {
  await fillField(page, 'Name', 'Test Pistol')
  await fillField(page, 'Caliber', '9mm')
  await chooseOption(page, 'Production')
  await pressButton(page, 'Save')
}

const getFirearmOptions = page => getPicker(page, 'Firearm').getByRole('option')

test('acceptance 2: an empty app prompts for a firearm, and has no history and no stats', async ({ page }) => {
  await expect(getVisibleText(page, 'Add your first firearm')).toBeVisible()
  await expect(getVisibleText(page, 'Start a session')).toBeVisible()
  await pressButton(page, 'History')
  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible()
  await pressButton(page, 'Back')
  await pressButton(page, 'Stats')
  await expect(getVisibleText(page, 'Not enough data yet')).toBeVisible()
})

test('acceptance 3: an added firearm appears in the list and in the New Session picker', async ({ page }) => {
  await pressButton(page, 'Firearms')
  await pressButton(page, 'Add firearm')
  await submitFirearmForm(page)
  await expect(page.getByRole('button', { name: /Test Pistol/ })).toContainText('9mm · Production')

  await pressButton(page, 'Back')
  await pressButton(page, 'New Session')
  await expect(getFirearmOptions(page)).toHaveText(['No firearm', 'Test Pistol'])
})

test('acceptance 12: a firearm in use can only be archived, and is then hidden', async ({ device, page }) => {
  const firearm = buildFirearm()
  await device.insertRecords({ firearms: [firearm], sessions: [buildSession({ firearmId: firearm.id })] })
  await pressButton(page, 'Firearms')
  await pressButton(page, /^Test Pistol/)
  await pressButton(page, 'Delete')
  await expect(page.getByRole('dialog', { name: 'Can’t delete this firearm' }).getByRole('button')).toHaveText([
    '',
    'Cancel',
    'Archive'
  ])
  await pressButton(page, 'Archive')
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible()

  await pressButton(page, 'Back')
  await pressButton(page, 'New Session')
  await expect(getFirearmOptions(page)).toHaveText(['No firearm'])
  await pressButton(page, 'Back')
  await pressButton(page, 'Stats')
  await pressButton(page, /^Filters/)
  await expect(getFirearmOptions(page)).toContainText(['Test Pistol (archived)'])
})

test('an archived firearm can be unarchived, and an unused one deleted', async ({ device, page }) => {
  await device.insertRecords({ firearms: [buildFirearm({ archived: true })] })
  await pressButton(page, 'Firearms')
  await pressButton(page, /^Test Pistol/)
  await pressButton(page, 'Unarchive')
  await expect.poll(() => device.findRecords('firearm')).toMatchObject([{ archived: false }])

  await pressButton(page, /^Test Pistol/)
  await pressButton(page, 'Delete')
  await pressButton(page, 'Delete')
  await expect(getVisibleText(page, 'No firearms yet')).toBeVisible()
})

test('a firearm added from New Session is selected, and the form keeps its values', async ({ device, page }) => {
  await pressButton(page, 'New Session')
  await fillField(page, 'Drill', ' Doubles ')
  await fillField(page, 'Location (optional)', 'Bay 3')
  await chooseOption(page, 'Dry')
  await chooseOption(page, 'Single Shot')
  await pressButton(page, 'Add firearm')
  await submitFirearmForm(page)
  await pressButton(page, 'Start')

  await expect(page.getByRole('slider', { name: 'Sensitivity' })).toHaveAttribute('aria-valuenow', '10')
  const [firearm] = await device.findRecords('firearm')
  expect(await device.findRecords('session')).toMatchObject([
    { firearmId: firearm.id, drillType: 'Doubles', location: 'Bay 3', mode: 'dry', setup: { shotMode: 'single' } }
  ])
})
