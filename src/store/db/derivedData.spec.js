import { TEST_USER, buildRun, buildSession, createFakePlatform, createTestStore } from '../../../test/fakes/index.js'
import { deleteRun, setShotTime } from '../runs/index.js'
import { getPersonalBests, getSessionStats } from '../stats/index.js'
import { getDatabaseName } from './database.js'
import { migrateDatabase } from './migrateDatabase.js'
import { MIGRATIONS } from './migrations/index.js'
import { createReplaceStatements } from './sql.js'

const TIMESTAMP = '2027-01-05T12:00:00.000Z'
const METRIC_COLUMNS = Object.fromEntries(['split', 'sameTarget', 'transition', 'reload']
  .flatMap(prefix => [[`${prefix}Count`, 0], [`${prefix}SumMs`, 0]]))

it('rebuilds the derived data of a version 1 database with more runs than one page', async () => {
  const session = {
    ...buildSession({ drillType: 'Draw', drillKey: 'draw', date: TIMESTAMP, location: '', notes: '', deleted: 0 }),
    setup: JSON.stringify({ distance: 7, distanceUnit: 'yd' }),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP
  }
  const runs = Array.from({ length: 1001 }, (_, index) => ({
    ...buildRun({ sessionId: session.id, timesMs: [], expectedShotCount: 1, source: 'manual', ...METRIC_COLUMNS }),
    ...{ status: 'complete', totalMs: 1000 + index, shotCount: 0, isStartEstimated: 0, deleted: 0 },
    ...{ shots: '[]', reloadShots: '[]', transitionShots: '[]', updatedAt: TIMESTAMP }
  }))
  const platform = createFakePlatform()
  const connection = await platform.sqlite.open(getDatabaseName(TEST_USER.id))
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1))
  await connection.executeBatch(createReplaceStatements('sessions', [session]))
  await connection.executeBatch(createReplaceStatements('runs', runs))
  await connection.close()

  const { database } = await createTestStore(platform)
  expect(await getSessionStats(database, session.id))
    .toMatchObject({ runCount: 1001, averageFirstShotMs: 1500, bestTotalMs: null })
  expect(await getPersonalBests(database, { firstDay: '2027-01-04' }))
    .toMatchObject([{ distance: '7 yd', bests: [{ metric: 'firstShot', value: 1000 }] }])
  expect(await database.query("SELECT name FROM sqlite_master WHERE type = 'trigger'")).toEqual([])
})

it('recomputes the hit factor of an attempt when an earlier string changes', async () => {
  const { database, dispatch, saveRecord } = await createTestStore()
  const { id: sessionId } = await saveRecord('session', buildSession())
  const fields = { sessionId, attemptId: sessionId, course: { stringShotCounts: [1, 1] }, expectedShotCount: 1 }
  const getHitFactor = async () => (await getSessionStats(database, sessionId)).maxHitFactor

  await saveRecord('run', buildRun({ ...fields, stringIndex: 1, timesMs: [1000], reportedPoints: 10 }))
  const run = await saveRecord('run', buildRun({ ...fields, stringIndex: 0, timesMs: [1000] }))
  expect(await getHitFactor()).toBe(5)
  await dispatch(setShotTime(run.id, run.shots[0].id, 1500))
  expect(await getHitFactor()).toBe(4)
  await dispatch(deleteRun(run.id))
  expect(await getHitFactor()).toBeNull()
})
