import { buildFirearm, buildRun, buildSession, createFakePlatform, createTestStore } from '../../../test/fakes/index.js'
import { exportText, importText } from '../../../test/transfer/storeTransfer.js'
import { deleteRun } from '../runs/index.js'
import { getExportSummary } from './index.js'

const SESSION_DATE = new Date(2026, 2, 25, 18, 30, 15, 250).toISOString()

async function createDevice (decimalSeparator = '.') {
  const device = await createTestStore(createFakePlatform({ locale: { decimalSeparator } }))
  const firearm = await device.saveRecord('firearm', buildFirearm({ name: 'Česká' }))
  const session = await device.saveRecord(
    'session',
    buildSession({ firearmId: firearm.id, date: SESSION_DATE, location: 'a;=b', notes: '=1+1' })
  )
  const score = { powerFactor: 'minor', alpha: 10, charlie: 2 }
  await device.saveRecord('run', buildRun({ sessionId: session.id, timesMs: [1253, 6500], parMs: 7000, score }))
  return { ...device, firearm, session }
}

const getLines = text => text.split('\r\n').slice(0, -1)

test('the file starts with a byte order mark and the documented columns, and formulas stay text', async () => {
  const [header, line] = getLines(await exportText(await createDevice()))
  expect(header).toMatch(/^\uFEFFDate,Mode,Firearm,Drill,First shot,Total,Shot times,/)
  expect(line).toContain(
    '2026-03-25 18:30:15,Live,Česká,Bill Drill,1.253,6.50,1.253 6.50,"a;=b",\'=1+1,9mm,Production,' +
    '7.00,Minor,10,2,0,0,0,0,0,56,8.6154,'
  )
})

test('a decimal-comma locale gets semicolons for Excel, and quoted numbers for LibreOffice', async () => {
  expect(await exportText(await createDevice(','))).toContain(';Bill Drill;"1,253";"6,50";"1,253 6,50";')
})

test('a filter limits the file and its summary to the matching sessions, without deleted runs', async () => {
  const device = await createDevice()
  await device.saveRecord('session', buildSession({ drillType: 'Draw' }))
  await device.dispatch(deleteRun((await device.saveRecord('run', buildRun({ sessionId: device.session.id }))).id))
  const filter = { firearmId: device.firearm.id, drillKey: 'bill drill' }

  expect(getLines(await exportText(device))).toHaveLength(3)
  expect(getLines(await exportText(device, filter))).toHaveLength(2)
  expect(await getExportSummary(device.database, filter)).toMatchObject({ sessionCount: 1, runCount: 1 })
})

describe('an export that was edited in a spreadsheet', () => {
  test('adds nothing to its own account without its id columns', async () => {
    const device = await createDevice()
    const text = getLines(await exportText(device)).map(line => line.split(',').slice(0, 7)).join('\n')
    expect(await importText(device, text)).toMatchObject({ runCount: 0, sessionCount: 0, existingRunCount: 1 })
  })

  test('adds copied rows once, although they repeat the ids of the original', async () => {
    const device = await createDevice()
    const [header, line] = getLines(await exportText(device))
    const text = [header, line.replace('2026-03-25', '2026-03-26').replace('Česká', 'P320'), line, line].join('\n')

    expect(await importText(device, text)).toMatchObject({
      runCount: 2,
      existingRunCount: 1,
      newFirearmNames: ['P320']
    })
    expect(await importText(device, text)).toMatchObject({ runCount: 0 })
    expect(await device.database.findRecords('run', 'sessionId = ?', [device.session.id])).toHaveLength(2)
  })

  test.each([
    [
      'rewritten by Excel keeps the exact time',
      text => text.replace('2026-03-25 18:30:15', '3/25/2026 18:30'),
      SESSION_DATE
    ],
    [
      'changed by the user moves the session',
      text => text.replace('2026-03-25 18:30:15', '2026-04-01'),
      new Date(2026, 3, 1, 12).toISOString()
    ],
    [
      'written in another time zone keeps the instant',
      text => text.replace(/15\.250[^,]+/, '15.250+09:00'),
      '2026-03-25T09:30:15.250Z'
    ]
  ])('with a date %s', async (description, editText, date) => {
    const target = await createTestStore()
    await importText(target, editText(await exportText(await createDevice())))
    expect(await target.database.findRecords('session')).toMatchObject([{ date }])
  })
})
