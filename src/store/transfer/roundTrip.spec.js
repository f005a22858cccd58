import { readFileSync } from 'node:fs'

import { ENTITIES, RECORD_SCHEMAS } from '@beepmark/protocol'
import fc from 'fast-check'

import { createTestStore } from '../../../test/fakes/index.js'
import { logArbitrary } from '../../../test/transfer/logArbitrary.js'
import { clearLog, exportText, importText } from '../../../test/transfer/storeTransfer.js'
import { getStats, getStatsBySessionId } from '../stats/index.js'

const PROPERTY_OPTIONS = { seed: 7, numRuns: 25 }

// What an export leaves out. The Export screen and docs/csv.md name each part that a shooter can see.
const OMITTED_PATH_PATTERNS = [
  /^photo\b/,
  /\.(?:createdAt|updatedAt|peakDb)$/,
  /^run\.shots\.id$/,
  /^session\.drillSnapshot\b/
]
const isOmitted = path => OMITTED_PATH_PATTERNS.some(pattern => pattern.test(path))

function removeOmittedFields (value, path) {
  if (Array.isArray(value)) return value.map(item => removeOmittedFields(item, path))
  if (value === null || typeof value !== 'object') return value
  return Object.fromEntries(Object.entries(value)
    .filter(([name]) => !isOmitted(`${path}.${name}`))
    .map(([name, item]) => [name, removeOmittedFields(item, `${path}.${name}`)]))
}

/** Every exported field of every record, and the statistics. */
async function readLog ({ database }) {
  const log = {}
  for (const entity of ENTITIES) log[entity] = await database.findRecords(entity, '1 ORDER BY id')
  log.run = log.run.map(run => ({ ...run, shotLabels: run.shots.map(shot => run.shotLabels[shot.id] ?? null) }))
  const filters = [{}, ...log.session.map(({ firearmId, mode }) => ({ firearmId, mode }))]
  return {
    records: ENTITIES.map(entity => removeOmittedFields(log[entity], entity)),
    stats: await Promise.all(filters.map(filter => getStats(database, filter))),
    sessionStats: await getStatsBySessionId(database, log.session.map(session => session.id))
  }
}

/** The paths of the fields in `schema`, nested ones included, that have fewer than two values among `records`. */
function findConstantPaths (schema, records, path) {
  const { innerType, element, shape } = schema.def
  if (innerType) return findConstantPaths(innerType, records, path)
  if (element) return findConstantPaths(element, records.flat(), path)
  if (!shape) return new Set(records.map(value => JSON.stringify(value))).size > 1 ? [] : [path]
  return Object.entries(shape).flatMap(([name, fieldSchema]) =>
    findConstantPaths(fieldSchema, records.filter(Boolean).map(record => record[name]), `${path}.${name}`))
}

test('each protocol field either varies in the round trip below, or is explicitly omitted', () => {
  const logs = fc.sample(logArbitrary, PROPERTY_OPTIONS)
  const paths = ENTITIES.flatMap(entity =>
    findConstantPaths(RECORD_SCHEMAS[entity], logs.flatMap(log => log[entity] ?? []), entity))
  expect(paths.filter(path => !isOmitted(path))).toEqual([])
})

test('any export restores its log in an empty account, and adds nothing to an account that has it', async () => {
  const [source, target] = [await createTestStore(), await createTestStore()]

  await fc.assert(fc.asyncProperty(logArbitrary, fc.constantFrom('.', ','), async (log, decimalSeparator) => {
    await Promise.all([source, target].map(clearLog))
    source.platform.locale = { decimalSeparator }
    await source.database.runTransaction(transaction => {
      for (const [entity, records] of Object.entries(log)) transaction.insertRecords(entity, records)
    })
    const expectedLog = await readLog(source)
    const text = await exportText(source)

    expect(await importText(target, text)).toMatchObject({
      errors: [],
      runCount: log.run.length,
      sessionCount: log.session.length
    })
    for (const device of [source, target]) {
      expect(await importText(device, text)).toMatchObject({
        runCount: 0,
        sessionCount: 0,
        existingRunCount: log.run.length
      })
      expect(await readLog(device)).toEqual(expectedLog)
    }
  }), PROPERTY_OPTIONS)
}, 60_000)

test('an export of version 1, as release 1.0 wrote it, imports without loss', async () => {
  const device = await createTestStore()
  const text = readFileSync('test/transfer/exportVersion1.csv', 'utf8')
  expect(await importText(device, text)).toMatchObject({ errors: [], runCount: 4, sessionCount: 2 })

  const structure = { expectedShotCount: 4, reloadShots: [3], parMs: 4000, distance: 10, distanceUnit: 'm' }
  const [firearm] = await device.database.findRecords('firearm')
  expect(firearm).toMatchObject({ name: 'Česká 75', caliber: '.40', division: 'Standard', archived: true })
  expect(await device.database.findRecords('session', '1 ORDER BY date')).toMatchObject([
    {
      firearmId: firearm.id,
      drillType: 'Four Aces',
      date: '2026-03-14T09:30:15.250Z',
      location: 'Bay 2',
      notes: '=1+1\nWindy, "cold"',
      setup: structure
    },
    { firearmId: null, drillType: '2-2-2', mode: 'dry', date: '2026-03-15T18:00:00.000Z' }
  ])
  expect(await device.database.findRecords('run', '1 ORDER BY beepAt')).toMatchObject([
    {
      ...structure,
      beepAt: '2026-03-14T09:31:00.000Z',
      sensitivity: 5,
      startDelayMs: 2000,
      isStartEstimated: true,
      score: { powerFactor: 'major', alpha: 3, charlie: 1, procedural: 1 },
      shots: [1253, 1450, 1600, 2900, 3100].map(timeMs => ({ timeMs, removed: timeMs === 1600 }))
    },
    { source: 'manual', firstShotMs: null, totalMs: 3400, score: null },
    { status: 'noShots', parMs: 4000, isParOnly: null },
    { status: 'aborted', totalMs: 1300 }
  ])
})
