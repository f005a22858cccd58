import fc from 'fast-check'

import { buildFirearm, createTestStore } from '../../../test/fakes/index.js'
import { batchArbitrary, filterArbitrary } from '../../../test/stats/changeArbitraries.js'
import {
  computeChangeValues, computeDayTotals, computeLeadingValue, selectHistory
} from '../../../test/stats/referenceLog.js'
import { getLeadingResult } from '../../domain/leadingResult.js'
import { getDayTotals, getHistoryPage, getSessionChange, getSessionDays, getSessionMonths } from './index.js'

// The only firearm id of batchArbitrary.
const FIREARM = buildFirearm({ id: '00000000-0000-4000-8000-000000000001' })

/** Replaces the database's contents with the result of `changes`, and returns that result as a log. */
async function writeLog (database, changes) {
  const recordsByEntity = { session: new Map(), run: new Map() }
  await database.runTransaction(async transaction => {
    for (const tableName of database.tableNames) transaction.executeSql(`DELETE FROM ${tableName}`)
    await transaction.saveRecord('firearm', FIREARM)
    for (const { entity, record, isDelete } of changes) {
      await (isDelete ? transaction.deleteRecordById(entity, record.id) : transaction.saveRecord(entity, record))
      if (isDelete) recordsByEntity[entity].delete(record.id)
      else recordsByEntity[entity].set(record.id, record)
    }
  })
  const [sessions, runs] = [recordsByEntity.session, recordsByEntity.run].map(records => [...records.values()])
  return { firearms: [FIREARM], sessions, runs }
}

function getLeadingValue (stats) {
  const [statistic] = getLeadingResult(stats).statistics
  return statistic ? [statistic.name, statistic.timeMs ?? statistic.hitFactor] : null
}

async function expectChangeValues (database, log) {
  const roundValues = values => values?.map(value => value?.toFixed(6))
  for (const session of selectHistory(log, {})) {
    for (const metric of ['firstShot', 'total', 'hitFactor']) {
      const change = await getSessionChange(database, { sessionId: session.id, metric })
      expect(roundValues(change && [change.value, change.baselineValue]))
        .toEqual(roundValues(computeChangeValues(log, session, metric)))
    }
  }
}

test('day totals, dates, leading results and changes equal the reference under every filter', async () => {
  const { database } = await createTestStore()
  const leadingNames = new Set()
  const batchesArbitrary = fc.array(batchArbitrary, { minLength: 2, maxLength: 4 })

  await fc.assert(fc.asyncProperty(batchesArbitrary, filterArbitrary, async (batches, randomFilter) => {
    const log = await writeLog(database, batches.flatMap(batch => batch.changes))
    await expectChangeValues(database, log)
    for (const filter of [{}, randomFilter]) {
      const sessions = selectHistory(log, filter)
      const dayTotals = computeDayTotals(log, filter)
      const getDayPrefixes = length => [...new Set(sessions.map(session => session.day.slice(0, length)))].reverse()
      const rows = await getHistoryPage(database, filter)

      expect(await getDayTotals(database, filter)).toEqual(dayTotals)
      expect(await getSessionDays(database, filter)).toEqual(getDayPrefixes(10))
      expect(await getSessionMonths(database, filter)).toEqual(getDayPrefixes(7))
      expect(rows.map(row => [row.id, row.dayTotals, getLeadingValue(row.stats)])).toEqual(sessions.map(session =>
        [session.id, dayTotals.find(({ day }) => day === session.day) ?? null, computeLeadingValue(session.runs)]))
      for (const row of rows) leadingNames.add(getLeadingValue(row.stats)?.[0] ?? null)
    }
  }), { seed: 5, numRuns: 80, endOnFailure: true })

  expect(leadingNames)
    .toEqual(new Set(['bestHitFactor', 'par', 'lowestPar', 'bestTotal', 'averageTotal', 'bestFirstShot', null]))
})
