import { buildFirearm, createTestStore } from '../../../test/fakes/index.js'
import { describeTypedRun, saveSessions } from '../../../test/stats/sessionBuilders.js'
import { getPracticeVolume } from './index.js'

async function loadVolume (descriptions) {
  const { database } = await createTestStore()
  await saveSessions(database, descriptions)
  return getPracticeVolume(database)
}

test.each([
  ['only par repetitions', [{ parMs: 1500 }, { parMs: 1500 }], 1],
  ['only a typed-in total', [describeTypedRun({ totalMs: 2500 })], 1],
  ['no runs', [], 0],
  ['only a noShots run', [[]], 0],
  ['only an interrupted run', [{ timesMs: [1200], parMs: 1500, status: 'aborted' }], 0]
])('a session with %s gives the expected number of practice days', async (description, runs, dayCount) => {
  expect(await loadVolume([{ runs }])).toMatchObject({ dayCount })
})

test('practice days end at local midnight', async () => {
  const dates = [new Date(2026, 2, 8, 0, 0), new Date(2026, 2, 8, 23, 59), new Date(2026, 2, 9, 0, 0)]
  expect(await loadVolume(dates.map(date => ({ date: date.toISOString(), runs: [[1200]] })))).toMatchObject({
    dayCount: 2
  })
})

test('practice days and day ranges use the time zone in which each session was shot', async () => {
  const { database } = await createTestStore()
  // 23:00 on January 4 and 14:00 on January 5 in Los Angeles are one day in UTC and in Berlin.
  const dates = ['2027-01-05T07:00:00.000Z', '2027-01-05T22:00:00.000Z']
  await saveSessions(database, dates.map(date => ({ date, utcOffsetMinutes: -480, runs: [[1200]] })))
  expect(await getPracticeVolume(database)).toMatchObject({ dayCount: 2 })
  expect(await getPracticeVolume(database, { lastDay: '2027-01-04' })).toMatchObject({ dayCount: 1 })
})

test('live rounds count every shot that was fired, per firearm, and no dry fire', async () => {
  const firearmId = buildFirearm().id
  const { liveRounds } = await loadVolume([
    { runs: [[1200]] },
    { firearmId, runs: [[1200, 1400], { timesMs: [1200], status: 'aborted' }, { expectedShotCount: 6 }] },
    { firearmId, runs: [describeTypedRun({ totalMs: 2500, expectedShotCount: 6 })] },
    { firearmId, mode: 'dry', runs: [[900, 1100]] }
  ])
  expect(liveRounds).toEqual([{ firearmId, roundCount: 9 }, { firearmId: null, roundCount: 1 }])
})
