import { cumsum } from 'd3-array'
import fc from 'fast-check'

import { createTestStore } from '../../../test/fakes/index.js'
import { batchArbitrary, filterArbitrary } from '../../../test/stats/changeArbitraries.js'
import { computeDrillProgress, computeTrend } from '../../../test/stats/referenceProgress.js'
import {
  computeMetricStats, computePersonalBests, computePersonalBestsForSession, computePracticeVolume, computeSessionStats,
  computePracticedDrills, computeStats, getRank
} from '../../../test/stats/referenceStats.js'
import { saveSessions } from '../../../test/stats/sessionBuilders.js'
import { DRILL_FIELDS, TODAY, generateSessions } from '../../../test/stats/simulatedShooter.js'
import { mergeChanges } from '../sync/mergeChanges.js'
import {
  METRIC_NAMES,
  getDrillProgress,
  getMetricStats,
  getPersonalBests,
  getPersonalBestsForSession,
  getPracticeVolume,
  getPracticedDrills,
  getSessionStats,
  getStats
} from './index.js'

async function writeLocalChanges (transaction, changes) {
  for (const { entity, record, isDelete } of changes) {
    await (isDelete ? transaction.deleteRecordById(entity, record.id) : transaction.saveRecord(entity, record))
  }
  // A record with an outbox item would win against the next pull.
  transaction.executeSql('DELETE FROM outbox')
}

function writePulledChanges (transaction, changes) {
  return mergeChanges(transaction, changes.map(({ entity, record, isDelete }) =>
    ({ entity, entityId: record.id, record: { ...record, deleted: isDelete } })))
}

function allowRoundingErrors (expected) {
  if (typeof expected === 'number') return expect.closeTo(expected, 6)
  if (Array.isArray(expected)) return expected.map(allowRoundingErrors)
  if (expected === null || typeof expected !== 'object') return expected
  return Object.fromEntries(Object.entries(expected).map(([name, value]) => [name, allowRoundingErrors(value)]))
}

function clearTables (database) {
  return database.runTransaction(({ executeSql }) =>
    database.tableNames.forEach(name => executeSql(`DELETE FROM ${name}`)))
}

async function expectDrillStats (database, log, argument) {
  for (const variant of (await getDrillProgress(database, argument)).variants) {
    const progress = await getDrillProgress(database, { ...argument, variantKey: variant.key })
    const { mode, metric } = progress.timed ?? {}
    const expected = computeDrillProgress(log, { ...argument, variant, mode, metric })
    expect(progress).toMatchObject(allowRoundingErrors(expected))
  }
}

async function expectFilteredStats (database, log, filter) {
  expect(await getStats(database, filter)).toEqual(computeStats(log, filter))
  expect(await getPracticeVolume(database, filter)).toEqual(computePracticeVolume(log, filter))

  for (const metric of METRIC_NAMES) {
    const { points, strata, consistency, best, average } = computeMetricStats(log, { filter, metric })
    const hasComparison = points.length > 0 && ['total', 'hitFactor', 'par'].includes(metric)
    expect(await getMetricStats(database, { filter, metric })).toMatchObject(allowRoundingErrors({
      metric,
      consistency,
      points,
      comparison: hasComparison ? { best, average } : null,
      trend: points.length > 0
        ? computeTrend(points.map((point, index) => ({ ...point, stratum: strata[index] })), metric)
        : null
    }))
  }

  const bests = (await getPersonalBests(database, filter)).flatMap(entry =>
    entry.bests.map(({ metric, shotCount, value, day }) => [
      [entry.drillKey, entry.firearmId, entry.mode, entry.distance, metric, shotCount].join(),
      { rank: getRank(metric, value), day }
    ])
  )
  expect(Object.fromEntries(bests)).toEqual(computePersonalBests(log, filter))
}

async function expectRecordStats (database, log) {
  const drills = computePracticedDrills(log)
  expect(await getPracticedDrills(database)).toEqual(drills)
  for (const { drillKey } of drills) await expectDrillStats(database, log, { drillKey, today: '2026-04-10' })
  for (const session of log.sessions) {
    expect(await getSessionStats(database, session.id)).toEqual(computeSessionStats(log, session))
    expect(await getPersonalBestsForSession(database, session.id)).toEqual(computePersonalBestsForSession(log, session))
  }
}

test('every statistic equals the reference under every filter, after any local and pulled changes', async () => {
  const { database } = await createTestStore()
  const steps = fc.array(fc.tuple(batchArbitrary, filterArbitrary), { minLength: 2, maxLength: 5 })

  await fc.assert(fc.asyncProperty(steps, async history => {
    await clearTables(database)
    const recordsByEntity = { session: new Map(), run: new Map() }

    for (const [{ isPulled, changes }, filter] of history) {
      await database.runTransaction(transaction =>
        (isPulled ? writePulledChanges : writeLocalChanges)(transaction, changes)
      )
      for (const { entity, record, isDelete } of changes) {
        if (isDelete) recordsByEntity[entity].delete(record.id)
        else recordsByEntity[entity].set(record.id, record)
      }

      const log = { sessions: [...recordsByEntity.session.values()], runs: [...recordsByEntity.run.values()] }
      await expectFilteredStats(database, log, {})
      await expectFilteredStats(database, log, filter)
      await expectRecordStats(database, log)
    }
  }), { seed: 3, numRuns: 25, endOnFailure: true })
})

test('every comparison of a drill equals the reference on logs of five months', async () => {
  const { database } = await createTestStore()
  const shooterOptions = fc.record({
    dayInterval: fc.constantFrom(6, 11, 25),
    minRunCount: fc.constant(1),
    maxRunCount: fc.constantFrom(4, 9),
    isMixed: fc.boolean(),
    gain: fc.constantFrom(-0.2, 0, 0.12, 0.3),
    weakPart: fc.constantFrom(null, 'reload', 'split'),
    weaknessMs: fc.constant(600)
  })
  const metrics = fc.constantFrom('total', 'split', 'hitFactor')

  await fc.assert(fc.asyncProperty(fc.nat(), shooterOptions, metrics, async (seed, options, metric) => {
    await clearTables(database)
    const log = await saveSessions(database, generateSessions(seed, options).map(({ day, runs, ...fields }) => ({
      ...fields,
      date: `${day}T12:00:00.000Z`,
      utcOffsetMinutes: 0,
      runs: runs.map(intervalsMs => ({ ...DRILL_FIELDS, reportedPoints: 52, timesMs: [...cumsum(intervalsMs)] }))
    })))
    await expectDrillStats(database, log, { drillKey: 'bill drill', today: TODAY, metric })
  }), { seed: 3, numRuns: 12, endOnFailure: true })
})
