import fc from 'fast-check'

import { createTestStore } from '../../../test/fakes/index.js'
import { batchArbitrary, filterArbitrary } from '../../../test/stats/changeArbitraries.js'
import {
  computeMetricStats, computePersonalBests, computePersonalBestsForRun, computePracticeVolume, computeStats
} from '../../../test/stats/referenceStats.js'
import { clearLog } from '../../../test/transfer/storeTransfer.js'
import { mergeChanges } from '../sync/mergeChanges.js'
import {
  METRIC_NAMES,
  getMetricStats,
  getPersonalBests,
  getPersonalBestsForRun,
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
    entry.bests.map(({ metric, value, date }) => [
      [entry.drillKey, entry.firearmId, entry.mode, metric].join(),
      { value, date }
    ])
  )
  expect(Object.fromEntries(bests)).toEqual(computePersonalBests(log, filter))
}

async function expectRecordFigures (database, log) {
  for (const session of log.sessions)
    expect(await getSessionStats(database, session.id)).toEqual(computeStats({ ...log, sessions: [session] }))
  for (const run of log.runs)
    expect(await getPersonalBestsForRun(database, run.id)).toEqual(computePersonalBestsForRun(log, run))
}

test('after any local and pulled inserts, edits and deletes, every figure equals the reference under every filter', async () => {
  const device = await createTestStore()
  const { database } = device
  const steps = fc.array(fc.tuple(batchArbitrary, filterArbitrary), { minLength: 2, maxLength: 5 })

  await fc.assert(fc.asyncProperty(steps, async history => {
    await clearLog(device)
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
  }), { seed: 3, numRuns: 25 })
})
