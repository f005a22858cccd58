import { buildFirearm, createTestStore } from '../../../test/fakes/index.js'
import { clearLog, importText, previewText } from '../../../test/transfer/storeTransfer.js'
import { CSV_LIMITS } from '../../csv/index.js'
import { getSessionRuns } from '../runs/index.js'
import { getMetricStats, getStats } from '../stats/index.js'
import { importSessions, readImportFile } from './index.js'

const TEXT = 'Date,Gun,Draw,Time,Notes\n2026-03-25,P320,1.2,3,windy\n2026-03-25,P320,1.2,3,\n2026-03-25,P320,,0.5,\n'

let device
beforeAll(async () => {
  device = await createTestStore()
})
beforeEach(() => {
  device.platform.sqlite.onStatement = null
  return clearLog(device)
})

const selectIds = tableName => device.database.query(`SELECT id FROM ${tableName} ORDER BY id`)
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

test('rows of a known drill get its reloadShots, and a short run is not a best total', async () => {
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

test('a date in a future year is a row error, since it would remain the latest session', async () => {
  expect(await importText(device, `${TEXT}2062-03-25,P320,1,2,`)).toMatchObject({
    runCount: 3,
    errors: [{ row: 5, code: 'futureDate' }]
  })
})

describe('nothing is written', () => {
  afterEach(async () => expect(await countRows()).toEqual([0, 0, 0, 0]))

  test('by a preview', async () => {
    expect((await previewText(device, TEXT)).summary).toMatchObject({ runCount: 3 })
  })

  test('if storage fails during the import', async () => {
    device.platform.sqlite.onStatement = sql => {
      if (sql.includes('INTO runs')) throw new Error('database or disk is full')
    }
    await expect(importText(device, TEXT)).rejects.toThrow('disk is full')
  })

  test('if the user cancels', async () => {
    const { file, options } = await previewText(device, TEXT)
    const controller = new AbortController()
    const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() }
    await expect(device.dispatch(importSessions(file, options, taskOptions)))
      .rejects.toMatchObject({ code: 'cancelled' })
  })

  test('or read if the file exceeds the size limit', async () => {
    const document = { byteCount: CSV_LIMITS.byteCount + 1, readBytes: jest.fn() }
    await expect(device.dispatch(readImportFile(document))).rejects.toMatchObject({ code: 'fileTooLarge' })
    expect(document.readBytes).not.toHaveBeenCalled()
  })
})
