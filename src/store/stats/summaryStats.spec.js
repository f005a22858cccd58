import { createTestStore } from '../../../test/fakes/index.js'
import { describeTypedRun, saveSessions } from '../../../test/stats/sessionBuilders.js'
import { getDefaultMode, getMetricStats, getStats } from './index.js'

let database

beforeEach(async () => {
  ({ database } = await createTestStore())
})

test('averages weigh each run and each split equally, and skip runs that lack the value', async () => {
  await saveSessions(database, [
    {
      runs: [
        [1000, 1200, 1400, 1600],
        [1100],
        describeTypedRun({ totalMs: 300 }),
        [],
        { timesMs: [100, 110], status: 'aborted' }
      ]
    },
    { runs: [[1800, 2400]] }
  ])
  expect(await getStats(database)).toMatchObject({
    sessionCount: 2,
    runCount: 4,
    bestFirstShotMs: 1000,
    averageFirstShotMs: 1300,
    averageSplitMs: 300
  })
})

test('an unconfirmed run counts as practice, and adds no time', async () => {
  await saveSessions(database, [
    { runs: [[1200, 1500], { timesMs: [600, 700], parMs: 1000, needsShotConfirmation: true }] }
  ])
  expect(await getStats(database)).toMatchObject({
    runCount: 2,
    unconfirmedRunCount: 1,
    bestFirstShotMs: 1200,
    averageFirstShotMs: 1200,
    bestSplitMs: 300,
    averageTotalMs: 1500,
    parRunCount: 0
  })
})

test('par success compares displayed times, among the timed runs that have a par', async () => {
  const parRuns = [
    { timesMs: [1400] },
    { timesMs: [1504] },
    { timesMs: [1505] },
    { timesMs: [] },
    { timesMs: [900], status: 'aborted' }
  ]
  await saveSessions(database, [{ runs: [[1000], ...parRuns.map(run => ({ ...run, parMs: 1500 }))] }])
  expect(await getStats(database)).toMatchObject({ parRunCount: 3, parMadeCount: 2 })
})

test('a reload is excluded from the split metric and included in averageSplitMs', async () => {
  await saveSessions(database, [{ runs: [{ timesMs: [1000, 1200, 2600, 2800], reloadShots: [3] }] }])

  expect(await getMetricStats(database, { metric: 'split' })).toMatchObject({ points: [{ value: 200 }] })
  expect(await getMetricStats(database, { metric: 'reload' })).toMatchObject({ points: [{ value: 1400 }] })
  expect(await getStats(database)).toMatchObject({ averageSplitMs: 600 })
})

test('the trend of totals holds one shot count: the latest that has two sessions', async () => {
  const describeSession = (ageInDays, timesMs) => ({
    ageInDays,
    runs: [{ timesMs, expectedShotCount: timesMs.length }]
  })
  const getValues = async () => (await getMetricStats(database, { metric: 'total' })).points.map(point => point.value)

  await saveSessions(database, [describeSession(4, [1000, 1500, 2100]), describeSession(3, [1000, 1500, 2000])])
  await saveSessions(database, [describeSession(2, [1000, 1700])])
  expect(await getValues()).toEqual([2100, 2000])
  await saveSessions(database, [describeSession(1, [1000, 1800])])
  expect(await getValues()).toEqual([1700, 1800])
})

test('consistency returns a median and an interquartile range that one outlier does not change', async () => {
  await saveSessions(database, [{ runs: [[1000], [1100], [1200], [1350], [9000]] }])
  expect(await getMetricStats(database, { metric: 'firstShot' })).toMatchObject({
    consistency: { median: 1200, spread: 250 }
  })
})

test.each([
  [[], null],
  [['live', 'live', 'dry'], null],
  [['dry', 'live', 'dry'], 'dry']
])('after sessions in the modes %j, Stats opens on %s', async (modes, expectedMode) => {
  await saveSessions(database, modes.map((mode, index) => ({ ageInDays: modes.length - index, mode, runs: [[1200]] })))
  expect(await getDefaultMode(database, Date.now())).toBe(expectedMode)
})

test('Stats charts totals, then pars, when fewer than two sessions have a first shot', async () => {
  const getDefaultMetric = async () => (await getMetricStats(database, {})).metric
  await saveSessions(database, [{ runs: [[1200]] }, { runs: [{ parMs: 4000 }] }, { runs: [{ parMs: 2300 }] }])
  expect(await getDefaultMetric()).toBe('par')
  await saveSessions(database, [2500, 2400].map(totalMs => ({ runs: [describeTypedRun({ totalMs })] })))
  expect(await getDefaultMetric()).toBe('total')
})

test('a change to a shorter distance does not produce a trend', async () => {
  await saveSessions(database, [2000, 2040, 2040, 2000, 1200, 1230, 1230, 1200].map((timeMs, index) =>
    ({ ageInDays: 8 - index, runs: [{ timesMs: [timeMs], distance: index < 4 ? 25 : 7 }] })))
  expect((await getMetricStats(database, {})).trend.status).toBe('unchanged')
})
