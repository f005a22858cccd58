import { buildFirearm, createTestStore } from '../../../test/fakes/index.js'
import { clearLog, importText, previewText } from '../../../test/transfer/storeTransfer.js'
import { CSV_LIMITS, IMPORT_DEFAULTS } from '../../csv/index.js'
import { getSessionRuns } from '../runs/index.js'
import { deleteSession, updateSession } from '../sessions/index.js'
import { getMetricStats, getStats } from '../stats/index.js'
import { importSessions, readImportFile } from './index.js'

const TEXT = 'Date,Gun,Draw,Time,Notes\n2026-03-25,P320,1.2,3,windy\n2026-03-25,P320,1.2,3,\n2026-03-25,P320,,0.5,\n'
const DRY_OPTIONS = { defaults: { ...IMPORT_DEFAULTS, mode: 'dry' } }

let device
beforeAll(async () => {
  device = await createTestStore()
})
beforeEach(() => {
  device.platform.sqlite.onStatement = null
  return clearLog(device)
})

const selectIds = (tableName, { database } = device) => database.query(`SELECT id FROM ${tableName} ORDER BY id`)
const countRows = () =>
  Promise.all(['firearms', 'sessions', 'runs', 'outbox'].map(async name => (await selectIds(name)).length))

test('equal rows are separate runs in file order, and each record is queued for sync', async () => {
  expect(await importText(device, TEXT)).toMatchObject({ runCount: 3, sessionCount: 1, newFirearmNames: ['P320'] })
  const [session] = await selectIds('sessions')

  expect(await countRows()).toEqual([1, 1, 3, 5])
  expect(await device.database.findRecords('firearm')).toMatchObject([{ caliber: 'Unknown', division: 'Unknown' }])
  expect(await getSessionRuns(device.database, session.id)).toMatchObject(
    [3000, 3000, 500].map(totalMs => ({ totalMs, source: 'import', status: 'complete', sensitivity: null, shots: [] })))
})

test('a row with only a total adds nothing to the first-shot or split statistics', async () => {
  await importText(device, TEXT)
  expect(await getStats(device.database, {})).toMatchObject({
    runCount: 3,
    bestFirstShotMs: 1200,
    averageFirstShotMs: 1200,
    averageSplitMs: null
  })
})

test('rows that name a known drill get its reload, and one with too few shots is no best total', async () => {
  await importText(device, 'Date,Drill,Shot times\n2026-03-25,four aces,1 1.2 2.6 2.8\n2026-03-26,four aces,1 1.2')
  expect(await getMetricStats(device.database, { metric: 'reload' })).toMatchObject({ points: [{ value: 1400 }] })
  expect(await getStats(device.database)).toMatchObject({ bestTotalMs: 2800, parRunCount: 0 })
  expect((await device.database.findRecords('session'))[0].setup).toMatchObject({
    expectedShotCount: 4,
    reloadShots: [3],
    parMs: null
  })
})

test('a firearm of the catalog is reused whatever its letter case', async () => {
  const firearm = await device.saveRecord('firearm', buildFirearm({ name: 'p320' }))
  await importText(device, TEXT)
  expect(await device.database.findRecords('firearm')).toEqual([firearm])
  expect(await device.database.findRecords('session')).toMatchObject([{ firearmId: firearm.id }])
})

test.each(['P320', 'p320'])(
  'of two firearms that differ only in letter case, a row that names %s gets that one',
  async name => {
    for (const storedName of ['P320', 'p320']) await device.saveRecord('firearm', buildFirearm({ name: storedName }))
    await importText(device, TEXT.replaceAll('P320', name))
    const [{ firearmId }] = await device.database.findRecords('session')
    expect(await device.database.getRecord('firearm', firearmId)).toMatchObject({ name })
  }
)

test('a year that is mistyped into the future is a bad row, since it would stay the last session', async () => {
  expect(await importText(device, `${TEXT}2062-03-25,P320,1,2,`)).toMatchObject({
    runCount: 3,
    errors: [{ row: 5, code: 'futureDate' }]
  })
})

describe('a second import', () => {
  beforeEach(() => importText(device, TEXT))

  test.each([
    ['the same file', TEXT, {}],
    ['the same file with other defaults', TEXT, DRY_OPTIONS],
    [
      'the file sorted and saved in another format',
      'time;draw;gun;date\n0,5;;p320;25.3.26\n3;1,20;P320;25.3.26\n3;1,2;P320;25.3.26',
      {}
    ]
  ])('of %s adds nothing', async (description, text, options) => {
    expect(await importText(device, text, options)).toMatchObject({ runCount: 0, sessionCount: 0, existingRunCount: 3 })
    expect(await countRows()).toEqual([1, 1, 3, 5])
  })

  test('keeps the edits made since the first', async () => {
    const [[session], [firearm]] = [await selectIds('sessions'), await selectIds('firearms')]
    const editedSession = await device.dispatch(updateSession(session.id, { drillType: 'Pair', notes: '' }))
    await device.saveRecord('firearm', { id: firearm.id, name: 'SIG P320' })

    expect(await importText(device, `${TEXT}2026-03-26,P320,1,2,`)).toMatchObject({ runCount: 1, newFirearmNames: [] })
    expect(await device.database.getRecord('session', session.id)).toEqual(editedSession)
  })

  test('of a file that has grown adds the new rows and notes to their session', async () => {
    expect(await importText(device, `${TEXT}2026-03-25,P320,1.2,3,tired`)).toMatchObject({
      runCount: 1,
      existingRunCount: 3
    })
    expect(await device.database.findRecords('session')).toMatchObject([{ notes: 'windy\ntired' }])
  })

  test('keeps a new note that is a part of a stored one', async () => {
    await importText(device, `${TEXT}2026-03-25,P320,1.2,3,wind`)
    expect(await device.database.findRecords('session')).toMatchObject([{ notes: 'windy\nwind' }])
  })

  test("starts another session for new rows whose notes would exceed their session's limit", async () => {
    const [session] = await selectIds('sessions')
    const notes = 'x'.repeat(4000)
    await device.dispatch(updateSession(session.id, { notes }))
    const text = `${TEXT}2026-03-25,P320,1.2,3,tired`

    expect(await importText(device, text)).toMatchObject({ runCount: 1 })
    expect(await importText(device, text)).toMatchObject({ runCount: 0 })
    expect(await device.database.findRecords('session', '1 ORDER BY notes')).toMatchObject([
      { notes: 'windy\ntired' },
      { notes }
    ])
  })

  test('of another sheet keeps a row that only coincides with an imported one', async () => {
    const text = 'Date,Gun,Draw,Time\n2026-03-25,P320,1.2,3\n2026-03-25,P320,1.1,2.9'
    expect(await importText(device, text, DRY_OPTIONS)).toMatchObject({ runCount: 2 })
    expect(await importText(device, text, DRY_OPTIONS)).toMatchObject({ runCount: 0 })
    expect(await importText(device, `${text}\n2026-03-25,P320,,0.5\n2026-03-25,P320,1,2`, DRY_OPTIONS)).toMatchObject({
      runCount: 2
    })
    expect(await getStats(device.database, { mode: 'dry' })).toMatchObject({ runCount: 4 })
  })

  test('restores a session that was deleted since', async () => {
    await device.dispatch(deleteSession((await selectIds('sessions'))[0].id))
    await importText(device, TEXT)
    expect(await getStats(device.database, {})).toMatchObject({ runCount: 3 })
    expect(await device.database.query('SELECT DISTINCT op FROM outbox')).toEqual([{ op: 'upsert' }])
  })

  test('on a device that has not synced yet writes the same ids, so sync merges the two', async () => {
    const secondDevice = await createTestStore()
    await importText(secondDevice, TEXT)
    for (const name of ['firearms', 'sessions', 'runs'])
      expect(await selectIds(name, secondDevice)).toEqual(await selectIds(name))
  })
})

describe('nothing is written', () => {
  afterEach(async () => expect(await countRows()).toEqual([0, 0, 0, 0]))

  test('by a preview', async () => {
    expect((await previewText(device, TEXT)).summary).toMatchObject({ runCount: 3 })
  })

  test('if storage fails part of the way', async () => {
    device.platform.sqlite.onStatement = sql => {
      if (sql.includes('INTO runs')) throw new Error('database or disk is full')
    }
    await expect(importText(device, TEXT)).rejects.toThrow('disk is full')
  })

  test('if the user cancels', async () => {
    const { sessions } = await previewText(device, TEXT)
    const controller = new AbortController()
    await expect(
      device.dispatch(importSessions(sessions, { signal: controller.signal, onProgress: () => controller.abort() }))
    ).rejects.toMatchObject({ code: 'cancelled' })
  })

  test('or even read if the file is too large', async () => {
    const document = { byteCount: CSV_LIMITS.byteCount + 1, readBytes: jest.fn() }
    await expect(device.dispatch(readImportFile(document))).rejects.toMatchObject({ code: 'fileTooLarge' })
    expect(document.readBytes).not.toHaveBeenCalled()
  })
})
