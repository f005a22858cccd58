import {
  buildFirearm,
  buildRun,
  buildSession,
  checkLayout,
  expect,
  getPicker,
  pressButton,
  test
} from '../support/index.js'
import { chooseCsvFile, openImport } from '../transfer/transferPage.js'

const FIREARM_NAME = 'Česká zbrojovka Shadow 2 Orange, backup'
const TEXT = `Range day,Gun,Draw,Time,A,C,Weather and wind at the firing line
03/04/2026,"${FIREARM_NAME}",1.25,119.99,5,1,Sunny
10/04/2026,"${FIREARM_NAME}",1.18,2.41,6,0,Light rain with gusts from the left
10/04/2026,P320,fumbled,3.10,,,
31/02/2026x,P320,1.31,2.95,,,`

test('the steps of an import', async ({ page }) => {
  async function checkStep (name, text) {
    await expect(page.getByText(text)).toBeVisible()
    await checkLayout(page, `import-${name}`)
  }

  await openImport(page)
  await checkStep('file', 'Bring your times along')
  await chooseCsvFile(page, Buffer.from([0xFF, 0xFE]))
  await checkStep('refused', 'Can’t import this file')
  await chooseCsvFile(page, TEXT)
  await checkStep('columns', 'Choose the column that holds the date.')
  await getPicker(page, 'Range day').selectOption({ label: 'Date' })
  await pressButton(page, 'Continue')
  await checkStep('dates', 'Which day is 03/04/2026?')
  await pressButton(page, /Day first/)
  await checkStep('preview', 'Import 2 runs')
  await pressButton(page, /^Drill, if a row has none/)
  await checkLayout(page, 'import-drill')
  await pressButton(page, 'Cancel')
  await page.getByRole('heading', { name: 'Rows left out' }).scrollIntoViewIfNeeded()
  await checkStep('errors', '“fumbled” is not a time')
  await pressButton(page, 'Import 2 runs')
  await checkStep('result', '2 runs imported')
  await pressButton(page, 'Done')
  await pressButton(page, 'Import from a spreadsheet')
  await checkStep('earlier', 'Earlier imports')
  await pressButton(page, 'Undo import of range log.csv')
  await checkStep('undo', 'Undo this import?')
  await pressButton(page, 'Undo')
  await expect(page.getByText('Earlier imports')).toBeHidden()
})

test('the column and year steps, and a preview with several runs in the viewport', async ({ page }) => {
  await openImport(page)
  await chooseCsvFile(page, 'Date,Drill,Time,Total\n4-Mar,Bill Drill,2.50,28\n,,2.40,26\n,,2.30,30')
  await expect(page.getByText('“Total” and “Time” hold different times.')).toBeVisible()
  await checkLayout(page, 'import-question')
  await getPicker(page, 'Total').selectOption({ label: 'Points' })
  await pressButton(page, 'Continue')
  await expect(page.getByText('Which year is 4-Mar in?')).toBeVisible()
  await checkLayout(page, 'import-year')
  await pressButton(page, 'Continue')

  await page.setViewportSize({ width: 360, height: 640 })
  await expect(page.getByText('Hit factor 10.8333')).toBeInViewport({ ratio: 1 })
})

test('the question for a row of several runs', async ({ page }) => {
  await openImport(page)
  await chooseCsvFile(page, 'Date,Drill,Times\n2026-03-14,Bill Drill,"2.41, 2.55, 2.72"')
  await expect(page.getByText('could be several runs')).toBeVisible()
  await checkLayout(page, 'import-series')
  await pressButton(page, 'Continue')
  await expect(page.getByText('Import 3 runs')).toBeVisible()
})

test('Export, empty and filtered', async ({ page, device }) => {
  await pressButton(page, 'Settings')
  await pressButton(page, 'Export to CSV')
  await expect(page.getByText('Nothing to export')).toBeVisible()
  await checkLayout(page, 'export-empty')

  const firearm = buildFirearm({ name: FIREARM_NAME })
  const session = buildSession({ firearmId: firearm.id })
  await device.insertRecords({ firearms: [firearm], sessions: [session], runs: [buildRun({ sessionId: session.id })] })
  await pressButton(page, 'Back')
  await pressButton(page, 'Back')
  await pressButton(page, 'History')
  await pressButton(page, /^Filters/)
  await getPicker(page, 'Firearm').selectOption({ label: FIREARM_NAME })
  await pressButton(page, 'Done')
  await pressButton(page, 'Export these sessions')
  await expect(page.getByText('Photos are not included.')).toBeVisible()
  await checkLayout(page, 'export')
})
