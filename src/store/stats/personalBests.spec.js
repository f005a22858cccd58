import { createTestStore } from '../../../test/fakes/index.js'
import { describeTypedRun, saveSessions } from '../../../test/stats/sessionBuilders.js'
import { deleteRun, setShotRemoved } from '../runs/index.js'
import { getPersonalBests, getPersonalBestsForRun } from './index.js'

const SCORE = { powerFactor: 'minor', alpha: 3 }
const FIREARM_ID = '00000000-0000-4000-8000-00000000000f'

async function getBestValues (database) {
  const [{ bests }] = await getPersonalBests(database)
  return Object.fromEntries(bests.map(({ metric, value }) => [metric, value]))
}

describe.each([3, null])('after a run of 1.00, 1.50 and 2.00 s, with expectedShotCount %s', expectedShotCount => {
  test.each([
    ['a faster draw', { timesMs: [900, 1500, 2100] }, { firstShot: 900 }],
    [
      'a faster total with the same hits',
      { timesMs: [1100, 1300, 1500], score: SCORE },
      { total: 1500, hitFactor: 10 }
    ],
    [
      'a faster total with a miss',
      { timesMs: [1100, 1300, 1500], score: { ...SCORE, alpha: 2, miss: 1 } },
      { total: 1500 }
    ],
    ['a typed-in total', describeTypedRun({ totalMs: 1900 }), { total: 1900 }],
    ['a gain that two decimals do not show', { timesMs: [996, 1500, 1996], score: SCORE }, {}],
    ['too few shots', { timesMs: [900, 1200], score: SCORE }, { firstShot: 900 }],
    ['an estimated start', { timesMs: [500, 700, 900], score: SCORE, isStartEstimated: true }, {}],
    ['an interruption', { timesMs: [500, 700, 900], status: 'aborted' }, {}]
  ])('the Timer announces and Stats lists the same bests for %s', async (description, fields, expectedBests) => {
    const { database } = await createTestStore()
    const { runs } = await saveSessions(database, [
      { ageInDays: 1, runs: [{ timesMs: [1000, 1500, 2000], score: SCORE, expectedShotCount }] },
      { runs: [{ timesMs: [2000, 3000, 4000], expectedShotCount }, { ...fields, expectedShotCount }] }
    ])

    expect(await getPersonalBestsForRun(database, runs[2].id)).toEqual(Object.keys(expectedBests))
    expect(await getBestValues(database)).toEqual({ firstShot: 1000, total: 2000, hitFactor: 7.5, ...expectedBests })
  })
})

test.each([
  ['the first run of a drill has nothing to beat', [], [900, 1100], []],
  ['a single shot is a first shot and not also a total', [[1000]], [900], ['firstShot']],
  ['a short run that opens a session is no best total', [[1000, 1500, 2000]], [1100, 1300], []],
  [
    'an earlier short run does not block a best total',
    [
      [1000, 1500, 2000],
      [1000, 1200]
    ],
    [1100, 1400, 1700],
    ['total']
  ],
  [
    'an earlier estimated time does not block a best',
    [[1000], { timesMs: [500], isStartEstimated: true }],
    [900],
    ['firstShot']
  ]
])('%s', async (description, earlierRuns, timesMs, expectedMetrics) => {
  const { database } = await createTestStore()
  const { runs } = await saveSessions(database, [{ ageInDays: 1, runs: earlierRuns }, { runs: [timesMs] }])
  expect(await getPersonalBestsForRun(database, runs.at(-1).id)).toEqual(expectedMetrics)
})

test('bests are kept per drill, firearm and mode, the most recently improved first', async () => {
  const { database } = await createTestStore()
  const { sessions, runs } = await saveSessions(database, [
    { ageInDays: 5, runs: [[1500]] },
    { ageInDays: 4, mode: 'dry', runs: [[800]] },
    { ageInDays: 3, firearmId: FIREARM_ID, runs: [[900]] },
    { ageInDays: 2, drillType: 'Draw', runs: [[1000]] },
    { ageInDays: 1, drillType: 'bill DRILL', runs: [[1400]] }
  ])

  expect(await getPersonalBestsForRun(database, runs[4].id)).toEqual(['firstShot'])
  expect((await getPersonalBests(database)).map(entry => entry.bests[0].sessionId)).toEqual(
    [4, 3, 2, 1].map(index => sessions[index].id)
  )
})

test('removing a false shot or deleting a run gives the best back', async () => {
  const { database, dispatch } = await createTestStore()
  const { runs: [, run] } = await saveSessions(database, [{ runs: [[1200, 1500], [400, 1100, 1400]] }])

  await dispatch(setShotRemoved(run.id, run.shots[0].id, true))
  expect(await getBestValues(database)).toEqual({ firstShot: 1100, total: 1400 })
  await dispatch(deleteRun(run.id))
  expect(await getBestValues(database)).toEqual({ firstShot: 1200, total: 1500 })
})
