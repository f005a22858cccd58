import fc from 'fast-check'

import { createTestStore } from '../../../test/fakes/index.js'
import { batchArbitrary, filterArbitrary } from '../../../test/stats/changeArbitraries.js'
import {
  computeMetricStats, computePersonalBests, computePersonalBestsForSession, computePracticeVolume, computeSessionStats,
  computeStats, getRank
} from '../../../test/stats/referenceStats.js'
import { mergeChanges } from '../sync/mergeChanges.js'
import {
  METRIC_NAMES,
  getMetricStats,
  getPersonalBests,
  getPersonalBestsForSession,
  getPracticeVolume,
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

async function expectFilteredFigures (database, log, filter) {
  expect(await getStats(database, filter)).toEqual(computeStats(log, filter))
  expect(await getPracticeVolume(database, filter)).toEqual(computePracticeVolume(log, filter))

  for (const metric of METRIC_NAMES) {
    const { points, consistency } = computeMetricStats(log, { filter, metric })
    expect(await getMetricStats(database, { filter, metric })).toMatchObject({
      metric,
      consistency,
      points: points.map(point => ({ ...point, value: expect.closeTo(point.value, 6) }))
    })
  }

  const bests = (await getPersonalBests(database, filter)).flatMap(entry =>
    entry.bests.map(({ metric, shotCount, value, day }) => [
      [entry.drillKey, entry.firearmId, entry.mode, entry.distance, metric, shotCount].join(),
      { rank: getRank(metric, value), day }
    ])
  )
  expect(Object.fromEntries(bests)).toEqual(computePersonalBests(log, filter))
}

async function expectRecordFigures (database, log) {
  for (const session of log.sessions) {
    expect(await getSessionStats(database, session.id)).toEqual(computeSessionStats(log, session))
    expect(await getPersonalBestsForSession(database, session.id)).toEqual(computePersonalBestsForSession(log, session))
  }
}

test('every figure equals the reference under every filter, after any local and pulled changes', async () => {
  const { database } = await createTestStore()
  const steps = fc.array(fc.tuple(batchArbitrary, filterArbitrary), { minLength: 2, maxLength: 5 })

  await fc.assert(fc.asyncProperty(steps, async history => {
    await database.runTransaction(({ executeSql }) =>
      database.tableNames.forEach(name => executeSql(`DELETE FROM ${name}`))
    )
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
      await expectFilteredFigures(database, log, {})
      await expectFilteredFigures(database, log, filter)
      await expectRecordFigures(database, log)
    }
  }), { seed: 3, numRuns: 25, endOnFailure: true })
})
