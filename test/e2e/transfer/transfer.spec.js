import {
  buildFirearm,
  buildRun,
  buildSession,
  chooseOption,
  expect,
  fillField,
  getPicker,
  getTile,
  pressButton,
  test
} from '../support/index.js'
import { chooseCsvFile, downloadSharedFile, openImport } from './transferPage.js'

const IRREGULAR_CSV_TEXT = [
  '\uFEFFRange log 2026;;;',
  '',
  'DATE; Gun ;Draw (s);Whole string',
  '03/04/2026;Česká 75;1,60 s;3,1',
  '03/04/2026;Česká 75;1,40;2,9',
  ';;;',
  '03/04/2026;Česká 75;slow;2,9',
  '10/04/2026;česká 75;1,20;2,5',
  '10/04/2026;Česká 75;1,20;2,5',
  '10/04/2026;Česká 75;;0,9'
].join('\r\n')

async function expectImportedStats (page) {
  await expect(getTile(page, 'Best first shot')).toContainText('1.20')
  await expect(getTile(page, 'Avg first shot')).toContainText('1.35')
  await expect(getTile(page, 'Runs')).toContainText('5')
}

test('an irregular file shows in Stats on two devices without duplicates', async ({ page, device, openDevice }) => {
  async function answerQuestions (page) {
    await openImport(page)
    await chooseCsvFile(page, IRREGULAR_CSV_TEXT)
    await pressButton(page, /Apr 3, 2026/)
    await pressButton(page, /Not imported: Whole string/)
    await getPicker(page, 'Whole string').selectOption({ label: 'Total' })
    await pressButton(page, 'Continue')
  }

  await answerQuestions(page)
  await chooseOption(page, 'Dry')
  await pressButton(page, /^Drill, if a row has none/)
  await fillField(page, 'Drill', 'Bill Drill')
  await pressButton(page, 'Done')
  await page.getByRole('heading', { name: 'Rows left out' }).scrollIntoViewIfNeeded()
  await expect(page.getByText('Row 7', { exact: true })).toBeVisible()
  await expect(page.getByText('“slow” is not a time')).toBeVisible()
  expect(await device.findRecords('run')).toEqual([])

  await pressButton(page, 'Import 5 runs')
  await pressButton(page, 'See Stats')
  await expectImportedStats(page)

  await expect.poll(() => device.queryDatabase('SELECT id FROM outbox')).toEqual([])
  const secondDevice = await openDevice({ email: device.email })
  await pressButton(secondDevice.page, 'Stats')
  await expectImportedStats(secondDevice.page)
  expect(await secondDevice.findRecords('session', '1 ORDER BY date')).toMatchObject(
    ['2026-04-03', '2026-04-10'].map(day => ({ date: `${day}T12:00:00.000Z`, mode: 'dry', drillType: 'Bill Drill' })))

  await pressButton(secondDevice.page, 'Back')
  await answerQuestions(secondDevice.page)
  await expect(secondDevice.page.getByText('There is nothing new in this file.')).toBeVisible()
})

test('an import is undone from its result, and repeated with another mode', async ({ page, device }) => {
  const text = 'Date,Gun,Shot #,Time\n2026-03-14,P320,1,1.50\n2026-03-14,P320,2,1.80'
  await openImport(page)
  await chooseCsvFile(page, text)
  await expect(page.getByText('2 shots · First shot 1.50')).toBeVisible()
  await pressButton(page, 'Import 1 run')
  await pressButton(page, 'Undo import')
  await pressButton(page, 'Undo')
  await expect(page.getByText('1 run removed')).toBeVisible()
  expect(await device.findRecords('firearm')).toEqual([])

  await expect.poll(() => device.queryDatabase('SELECT id FROM outbox')).toEqual([])
  await chooseCsvFile(page, text)
  await chooseOption(page, 'Dry')
  await pressButton(page, 'Import 1 run')
  await expect(page.getByText('1 run imported')).toBeVisible()
  await expect.poll(() => device.queryDatabase('SELECT id FROM outbox')).toEqual([])
  expect(await device.findRecords('session')).toMatchObject([{ mode: 'dry' }])
  expect(await device.findRecords('run')).toMatchObject([{ firstShotMs: 1500, totalMs: 1800 }])
})

test('a refused file and a failed save show errors, and the import can be retried', async ({ page, device }) => {
  const text = 'Date,Drill,Total\n2026-03-25,El Présidente,9.5'
  await openImport(page)
  await chooseCsvFile(page, Buffer.from(text, 'latin1'))
  await expect(page.getByText(/not UTF-8.*Save As/)).toBeVisible()

  await chooseCsvFile(page, text)
  await device.configure({ isDiskFull: true })
  await pressButton(page, 'Import 1 run')
  await expect(page.getByRole('alert')).toContainText('Nothing was imported')

  await device.configure({ isDiskFull: false })
  await pressButton(page, 'Import 1 run')
  await expect(page.getByText('1 run imported')).toBeVisible()
  expect(await device.findRecords('session')).toMatchObject([{ drillType: 'El Présidente' }])
})

test('a shared export restores the log in another time zone', async ({ page, device, openDevice }) => {
  const firearm = buildFirearm({ name: 'Česká 75' })
  const sessions = [
    buildSession({ firearmId: firearm.id, notes: '=1+1' }),
    buildSession({ drillType: 'Draw', date: '2026-12-31T23:30:00.000Z' })
  ]
  await device.insertRecords({
    firearms: [firearm],
    sessions,
    runs: sessions.map(session => buildRun({ sessionId: session.id }))
  })

  await pressButton(page, 'History')
  await pressButton(page, /^Filters/)
  await getPicker(page, 'Firearm').selectOption({ label: 'Česká 75' })
  await pressButton(page, 'Done')
  await pressButton(page, 'Export these sessions')
  await expect(page.getByText('Photos are not included.')).toBeVisible()
  await pressButton(page, 'Share CSV file')
  const { fileName, text } = await downloadSharedFile(page)
  expect(fileName).toMatch(/^beepmark-\d{4}-\d\d-\d\d\.csv$/)
  expect(text.split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFDate,Mode,Firearm,Drill,First shot,Total,Shot times,/),
    expect.stringContaining("2027-01-07 10:00:00,Live,Česká 75,Bill Drill,1.20,1.70,1.20 1.45 1.70,,'=1+1,"),
    ''
  ])

  await chooseOption(page, 'Everything')
  await pressButton(page, 'Share CSV file')
  const fullExport = await downloadSharedFile(page)
  const otherAccount = await openDevice({ timezoneId: 'Pacific/Auckland' })
  await openImport(otherAccount.page)
  await chooseCsvFile(otherAccount.page, fullExport.text)
  await pressButton(otherAccount.page, 'Import 2 runs')
  await expect.poll(() => otherAccount.findRecords('session', '1 ORDER BY date DESC')).toMatchObject(sessions)
})
