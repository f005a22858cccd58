import fc from 'fast-check'

import { createTestStore } from '../../../test/fakes/index.js'
import { logArbitrary } from '../../../test/transfer/logArbitrary.js'
import { clearLog, exportText, importText } from '../../../test/transfer/storeTransfer.js'
import { decodeRecord } from '../db/index.js'
import { getStats, getStatsBySessionId } from '../stats/index.js'

/** Every stored column, derived metrics included, and the statistics. Only shot ids are not exported. */
async function readLog ({ database }) {
  const [firearms, sessions, runs] = await Promise.all(['firearms', 'sessions', 'runs']
    .map(tableName => database.query(`SELECT * FROM ${tableName} ORDER BY id`)))
  const filters = [{}, ...sessions.map(({ firearmId, drillKey, mode }) => ({ firearmId, drillKey, mode }))]
  return {
    firearms,
    sessions,
    runs: runs.map(run => ({ ...run, shots: decodeRecord('run', run).shots.map(({ id, ...shot }) => shot) })),
    stats: await Promise.all(filters.map(filter => getStats(database, filter))),
    sessionStats: await getStatsBySessionId(database, sessions.map(session => session.id))
  }
}

test('any log survives export and import into an empty account, and adds nothing to an account that has it', async () => {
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
  }), { seed: 7, numRuns: 40 })
})
