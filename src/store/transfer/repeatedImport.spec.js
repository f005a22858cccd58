import fc from 'fast-check'

import { buildFirearm, buildRun, buildSession, createTestStore } from '../../../test/fakes/index.js'
import { createMockServer } from '../../../test/msw/index.js'
import { createTestDevice, syncDevices } from '../../../test/sync/index.js'
import { clearLog, exportText, importText } from '../../../test/transfer/storeTransfer.js'
import { IMPORT_DEFAULTS } from '../../csv/index.js'
import { deleteRun } from '../runs/index.js'
import { deleteSession, updateSession } from '../sessions/index.js'
import { undoImport } from './index.js'

const TEXT = 'Date,Gun,Draw,Time,Notes\n2026-03-25,P320,1.2,3,windy\n2026-03-25,P320,1.2,3,\n2026-03-25,P320,,0.5,\n'
const DRY_OPTIONS = { defaults: { ...IMPORT_DEFAULTS, mode: 'dry' } }
const SCORE = { powerFactor: 'minor', alpha: 6 }

let device
beforeAll(async () => {
  device = await createTestStore()
})
beforeEach(() => clearLog(device))

const findRecords = (entity, clause) => device.database.findRecords(entity, clause)
const countNewRuns = async (text, options) => (await importText(device, text, options)).runCount
const addColumn = (text, header, cell) => text.replaceAll('\n2', `\n${cell},2`).replace('Date', `${header},Date`)

describe('a second import', () => {
  beforeEach(() => importText(device, TEXT))

  test.each([
    ['the same file', TEXT, {}],
    ['another default mode', TEXT, DRY_OPTIONS],
    ['another order and format', 'time;draw;gun;date\n0,5;;p320;25.3.26\n3;1,20;P320;25.3.26\n3;1,2;P320;25.3.26', {}],
    ['an added Drill column', addColumn(TEXT, 'Drill', 'Pair'), {}],
    ['an added time of day', addColumn(TEXT, 'Clock', '10:30'), {}],
    ['the firearm renamed in the file', TEXT.replaceAll('P320', 'SIG'), {}],
    ['another column choice', TEXT, { columnKeys: ['date', 'drillType', null, 'totalMs', null] }]
  ])('with %s adds and changes nothing', async (description, text, options) => {
    const outbox = await device.database.query('SELECT * FROM outbox')
    expect(await importText(device, text, options)).toMatchObject({ isEmpty: true, existingRunCount: 3 })
    expect(await device.database.query('SELECT * FROM outbox')).toEqual(outbox)
  })

  test('of an extended file adds its new rows to the edited session and the renamed firearm', async () => {
    const [[session], [firearm], [run]] = await Promise.all(
      ['session', 'firearm', 'run'].map(name => findRecords(name))
    )
    await device.dispatch(updateSession(session.id, { drillType: 'Pair', notes: '' }))
    await device.saveRecord('firearm', { id: firearm.id, name: 'SIG P320' })
    await device.saveRecord('run', { id: run.id, totalMs: 9000 })
    const [editedSession] = await findRecords('session')

    expect(await importText(device, `${TEXT}${'2026-03-25,P320,1,2,windy\n'.repeat(4)}2026-03-26,P320,1,4,`))
      .toMatchObject({ runCount: 5, newFirearmNames: [] })
    expect(await findRecords('session', '1 ORDER BY date')).toMatchObject([editedSession, { firearmId: firearm.id }])
    expect(await findRecords('run', 'totalMs = 2000 LIMIT 1')).toMatchObject([{ expectedShotCount: 2 }])
  })

  test('creates another session for rows with new notes, and changes no stored record', async () => {
    const text = `${TEXT}2026-03-25,P320,1.2,3,wind`
    expect([await countNewRuns(text), await countNewRuns(text)]).toEqual([1, 0])
    expect(await findRecords('session', '1 ORDER BY notes')).toMatchObject([{ notes: 'wind' }, { notes: 'windy' }])
  })

  test.each([
    ['default mode', 'P320', DRY_OPTIONS],
    ['firearm', 'G17', {}]
  ])(
    'of a sheet with another %s keeps rows that only coincide with imported ones',
    async (name, firearmName, options) => {
      const text = `Date,Gun,Draw,Time\n2026-03-25,${firearmName},1.2,3\n,,1.1,2.9`
      expect([await countNewRuns(text, options), await countNewRuns(text, options)]).toEqual([2, 0])
      expect(await countNewRuns(`${text}\n,,,0.5\n,,1,2`, options)).toBe(2)
    }
  )

  test('restores no deleted session, even for a new row of its day, without addsDeleted', async () => {
    const [session] = await findRecords('session')
    await device.dispatch(deleteSession(session.id))
    expect(await importText(device, `${TEXT}2026-03-25,P320,1,2,`)).toMatchObject({ runCount: 1, deletedRunCount: 3 })
    expect(await findRecords('session')).toMatchObject([{ id: expect.not.stringContaining(session.id), notes: '' }])

    const options = { addsDeleted: true }
    expect([await countNewRuns(TEXT, options), await countNewRuns(TEXT, options)]).toEqual([3, 0])
  })
})

test.each([
  [
    'time column',
    'Date,Time,Total\n2026-03-25,6.5,56',
    { columnKeys: ['date', null, 'totalMs'] },
    { columnKeys: ['date', 'totalMs', 'points'] }
  ],
  ['date order', 'Date,Total\n03/04/2026,2\n05/04/2026,3', { dateOrder: 'monthFirst' }, { dateOrder: 'dayFirst' }],
  ['year', 'Date,Total\n4-Mar,2', { year: 2026 }, { year: 2025 }],
  ['first of two years', 'Date,Total\n20-Dec,2\n20-Dec,2\n3-Jan,3', { year: 2025 }, { year: 2023 }],
  [
    'layout',
    'Date,Shot,Time\n2026-03-25,1,1\n,2,2\n,3,3',
    { layout: { blockColumnIndexes: [] }, columnKeys: ['date', null, 'totalMs'] },
    {}
  ]
])('correcting the %s adds nothing', async (name, text, firstOptions, secondOptions) => {
  await importText(device, text, firstOptions)
  expect(await countNewRuns(text, secondOptions)).toBe(0)
})

test('an extended sheet without years adds only its new rows, for any year option', async () => {
  let text = 'Date,Total\n4-Mar,2.1\n5-Mar,2.2'
  await importText(device, text, { year: 2026 })
  for (const year of [2025, 2024, 2023]) {
    text += `\n6-Mar,2.${year % 10}`
    expect(await countNewRuns(text, { year })).toBe(1)
  }
})

test("another year's sheet keeps a row that only coincides with an imported one", async () => {
  await importText(device, 'Date,Total\n4-Mar,2.1\n5-Mar,2.2\n6-Mar,2.3', { year: 2025 })
  expect(await countNewRuns('Date,Total\n4-Mar,2.1\n7-Mar,2\n8-Mar,1.9', { year: 2026 })).toBe(3)
})

test("a row that was added to an export uses the export's unused firearm", async () => {
  const { id } = await device.saveRecord('firearm', buildFirearm({ name: 'P320' }))
  const text = await exportText(device)
  await clearLog(device)
  await importText(device, `${text}2026-03-25,Live,P320,Pair,1,2`)
  expect(await findRecords('firearm')).toMatchObject([{ id }])
})

test('one equal time with another firearm, or at another time of day, is another run', async () => {
  for (const row of ['10:00,P320', '10:00,G17', '15:00,P320']) {
    expect(await countNewRuns(`Date,Gun,Total\n2026-03-25 ${row},2.1`)).toBe(1)
  }
})

test('a sheet that release 1.0 imported is not added twice, whether its runs are edited or deleted', async () => {
  const text = 'Date,Gun,Drill,Mode,Draw,Total,Shot times\n' +
    '2026-03-04,P320,,,1.2,3,\n2026-03-04,P320,,,1.2,3,\n2026-03-04 10:30,-,Pair,Dry,,,1.253 1.5'
  const releasedIds = [
    '1c60da3b-c3c8-5c65-ada5-7dc6e53db39c',
    'f2c09f8c-4396-5d9c-8b8d-9ff109165484',
    'bb2815d8-3229-5292-8093-6c613009803d'
  ]
  const session = await device.saveRecord('session', buildSession())
  for (const id of releasedIds) {
    await device.saveRecord('run', buildRun({ id, sessionId: session.id, source: 'import' }))
  }
  await device.dispatch(deleteRun(releasedIds[0]))
  expect(await importText(device, text)).toMatchObject({ isEmpty: true, existingRunCount: 2, deletedRunCount: 1 })
})

test('a sheet that release 1.0 misread is not added twice', async () => {
  const date = new Date(2026, 2, 14, 12).toISOString()
  const session = await device.saveRecord('session', buildSession({ drillType: 'Practice', date }))
  const run = buildRun({ sessionId: session.id, source: 'import', timesMs: [] })
  await device.saveRecord('run', { ...run, status: 'complete', totalMs: 56_000 })
  expect(await countNewRuns('Date,Time,A,C,Total,HF\n2026-03-14,6.50,10,2,56,8.6154')).toBe(0)
})

describe('on a second device', () => {
  let server, first, second
  beforeEach(async () => {
    server = createMockServer()
    first = await createTestDevice(server)
    second = await createTestDevice(server)
  })

  test('a sheet that both import before syncing is in the log once', async () => {
    for (const each of [first, second]) await importText(each, TEXT)
    await syncDevices(first, second, first)
    expect(await first.readLog()).toMatchObject({ firearm: { length: 1 }, session: { length: 1 }, run: { length: 3 } })
  })

  test('an undone sheet imports again, without the run that was deleted', async () => {
    const { importId } = await importText(first, TEXT)
    await syncDevices(first, second)
    await first.deleteRecord('run', (await first.readLog()).run[0])
    await first.dispatch(undoImport(importId))
    await syncDevices(first, second)
    expect(await importText(second, TEXT)).toMatchObject({ runCount: 2, deletedRunCount: 1 })
    await syncDevices(second, first)
    expect(await first.readLog()).toMatchObject({ firearm: { length: 1 }, session: { length: 1 }, run: { length: 2 } })
  })

  test.each(['after', 'before'])("Undo %s a sync retains another device's runs of the same sheet", async order => {
    await importText(first, TEXT)
    await first.saveRecord('run', { id: (await first.readLog()).run[0].id, score: SCORE })
    await first.syncNow()
    await server.clock.advanceTime(1000)
    const expectedLog = await first.readLog()
    const { importId } = await importText(second, `${TEXT}2026-03-26,P320,1,2,`)
    if (order === 'after') await second.syncNow()
    await second.dispatch(undoImport(importId))
    await syncDevices(second, first)
    expect([await first.readLog(), await second.readLog()]).toEqual([expectedLog, expectedLog])
  })

  test('an old export imported before the first pull changes nothing, and neither does its Undo', async () => {
    const { session, runs } = await first.addSession({ runCount: 3 })
    await device.database.runTransaction(transaction => {
      transaction.storeRecords('session', [session])
      transaction.storeRecords('run', runs)
    })
    const text = await exportText(device)
    await first.saveRecord('session', { id: session.id, notes: 'Grip' })
    await first.saveRecord('run', { id: runs[0].id, score: SCORE })
    await first.deleteRecord('run', runs[1])
    await first.syncNow()
    const expectedLog = await first.readLog()

    const { importId } = await importText(second, text)
    await syncDevices(second, first)
    expect([await first.readLog(), await second.readLog()]).toEqual([expectedLog, expectedLog])
    await second.dispatch(undoImport(importId))
    expect(await second.readLog()).toEqual(expectedLog)
  })
})

describe('Undo', () => {
  test('removes the runs, edited or not, and lets the file import again with other columns', async () => {
    const { importId } = await importText(device, TEXT)
    await device.saveRecord('run', { id: (await findRecords('run'))[0].id, score: SCORE })
    expect(await device.dispatch(undoImport(importId))).toEqual({ removedRunCount: 3, retainedRunCount: 0 })
    for (const entity of ['firearm', 'session', 'run']) expect(await findRecords(entity)).toEqual([])
    expect(await countNewRuns(TEXT, { columnKeys: ['date', null, null, 'firstShotMs', null] })).toBe(3)
  })

  test('keeps sessions and firearms that are edited, in use or older than the import', async () => {
    await device.saveRecord('firearm', buildFirearm({ name: 'Own' }))
    const rows = ['Notes', 'Run', 'Renamed', 'Own', 'Unused'].map((name, index) => `2026-03-2${index},${name},2`)
    const { importId } = await importText(device, `Date,Gun,Total\n${rows.join('\n')}`)
    const sessions = await findRecords('session', '1 ORDER BY date')
    await device.saveRecord('session', { id: sessions[0].id, notes: 'Grip' })
    const run = await device.saveRecord('run', buildRun({ sessionId: sessions[1].id }))
    await device.saveRecord('firearm', { id: sessions[2].firearmId, caliber: '9mm' })

    await device.dispatch(undoImport(importId))
    expect(await findRecords('run')).toEqual([run])
    expect(await findRecords('session')).toHaveLength(2)
    expect((await findRecords('firearm', '1 ORDER BY name')).map(({ name }) => name))
      .toEqual(['Notes', 'Own', 'Renamed', 'Run'])
  })

  test('of two imports into one session, oldest first, leaves nothing', async () => {
    const imports = [await importText(device, TEXT), await importText(device, `${TEXT}2026-03-25,P320,1,2,`)]
    await device.dispatch(undoImport(imports[0].importId))
    expect(await findRecords('run')).toMatchObject([{ totalMs: 2000 }])
    await device.dispatch(undoImport(imports[1].importId))
    for (const entity of ['firearm', 'session', 'run']) expect(await findRecords(entity)).toEqual([])
  })
})

describe('any sequence of edits, deletes, undos and imports of a growing sheet', () => {
  // A row's par identifies its date and times. Few distinct times make equal rows common.
  const sheetArbitrary = fc.array(fc.record({
    date: fc.constantFrom('2026-03-25', '2026-03-26'),
    firearmName: fc.constantFrom('P320', 'G17'),
    drillType: fc.constantFrom('Pair', 'Triple'),
    timeIndex: fc.nat(3)
  }), { minLength: 8, maxLength: 8 })
  const importStep = fc.record({
    name: fc.constant('import'),
    addedRowCount: fc.nat(3),
    labelKeys: fc.subarray(['firearmName', 'drillType']),
    timeKeys: fc.constantFrom(['firstShotMs', 'totalMs'], [null, 'totalMs'], ['totalMs', null], ['firstShotMs', null]),
    mode: fc.constantFrom('live', 'dry')
  })
  const EDITS = {
    renameFirearm: ['firearm', ({ id }, number) => device.saveRecord('firearm', { id, name: `Gun ${number}` })],
    changeDrill: ['session', ({ id }) => device.dispatch(updateSession(id, { drillType: 'Bill Drill' }))],
    changeDate: ['session', ({ id }) => device.saveRecord('session', { id, date: '2026-01-01T10:00:00.000Z' })],
    changeTime: ['run', ({ id }) => device.saveRecord('run', { id, totalMs: 9000 })],
    deleteRun: ['run', ({ id }) => device.dispatch(deleteRun(id))],
    deleteSession: ['session', ({ id }) => device.dispatch(deleteSession(id))]
  }
  const otherStep = fc.record({ name: fc.constantFrom('undo', ...Object.keys(EDITS)), number: fc.nat(20) })
  const stepsArbitrary = fc.array(fc.oneof(importStep, otherStep), { minLength: 4, maxLength: 10 })

  function importRows (rows, { labelKeys, timeKeys, mode }) {
    const header = ['Date', ...labelKeys, 'Draw', 'Time', 'Par']
    const lines = rows.map(({ timeIndex, ...row }) => [
      row.date,
      ...labelKeys.map(key => row[key]),
      `1.${timeIndex}`,
      `2.${timeIndex}`,
      getRowKey({ ...row, timeIndex })
    ])
    const options = { columnKeys: ['date', ...labelKeys, ...timeKeys, 'parMs'], defaults: { ...IMPORT_DEFAULTS, mode } }
    return importText(device, [header, ...lines].join('\n'), options)
  }

  const getRowKey = ({ date, timeIndex }) => Number(`${timeIndex}${date.at(-1)}`)
  const readRowKeys = async () => (await findRecords('run')).map(run => run.parMs / 1000)

  async function runOtherStep ({ name, number }) {
    const [entity, editRecord] = EDITS[name] ?? [null, ({ id }) => device.dispatch(undoImport(id))]
    const records = await (entity
      ? findRecords(entity)
      : device.database.query('SELECT id FROM imports ORDER BY rowid'))
    if (records.length > 0) await editRecord(records[number % records.length], number)
  }

  test('leaves each row in the log once, or not at all if it was deleted', async () => {
    await fc.assert(fc.asyncProperty(sheetArbitrary, stepsArbitrary, async (sheet, steps) => {
      await clearLog(device)
      const deletedKeys = []
      let rowCount = 1
      for (const step of steps) {
        if (step.name === 'import') {
          const rows = sheet.slice(0, rowCount += step.addedRowCount)
          await importRows(rows, step)
          expect([...await readRowKeys(), ...deletedKeys].sort()).toEqual(rows.map(getRowKey).sort())
          continue
        }
        const runs = await findRecords('run')
        await runOtherStep(step)
        for (const run of step.name === 'undo' ? [] : runs) {
          if (!await device.database.getRecord('run', run.id)) deletedKeys.push(run.parMs / 1000)
        }
      }
    }), { seed: 16, numRuns: 60 })
  }, 60_000)
})
