import { createTestStore } from '../../../test/fakes/index.js'
import { describeTypedRun, saveSessions } from '../../../test/stats/sessionBuilders.js'
import { deleteRun, setShotRemoved } from '../runs/index.js'
import { getPersonalBests, getPersonalBestsForRun } from './index.js'

const SCORE = { powerFactor: 'minor', alpha: 3 }
const FIREARM_ID = '00000000-0000-4000-8000-00000000000f'

async function getBestValues (database, shotCount) {
  const [{ bests }] = await getPersonalBests(database)
  return Object.fromEntries(
    bests.filter(best => (best.shotCount ?? shotCount) === shotCount).map(({ metric, value }) => [metric, value])
  )
}

describe.each([3, null])('after a run of 1.00, 1.50 and 2.00 s, with expectedShotCount %s', expectedShotCount => {
  test.each([
    ['a faster draw', { timesMs: [900, 1500, 2100] }, { firstShot: 900 }],
    [
      'a faster total with the same hits',
      { timesMs: [1100, 1300, 1500], score: SCORE },
      { total: 1500, hitFactor: 10 }
    ],
    ['a miss', { timesMs: [900, 1300, 1500], score: { ...SCORE, alpha: 2, miss: 1 } }, {}],
    ['a no-shoot', { timesMs: [900, 1300, 1500], score: { ...SCORE, noShoot: 1 } }, {}],
    ['unconfirmed shots', { timesMs: [900, 1300, 1500], needsShotConfirmation: true }, {}],
    ['a typed-in total', describeTypedRun({ totalMs: 1900 }), expectedShotCount ? { total: 1900 } : {}],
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
    expect(await getBestValues(database, 3)).toEqual({ firstShot: 1000, total: 2000, hitFactor: 7.5, ...expectedBests })
  })
})

test.each([
  ['the first run of a drill has no previous best', [], [900, 1100], []],
  ['a single shot is a first shot and not also a total', [[1000]], [900], ['firstShot']],
  ['a short run that opens a session is not a best total', [[1000, 1500, 2000]], [1100, 1300], []],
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

test('removing a false shot or deleting a run restores the previous best', async () => {
  const { database, dispatch } = await createTestStore()
  const { runs: [, run] } = await saveSessions(database, [{ runs: [[1200, 1500], [400, 1100, 1400]] }])

  await dispatch(setShotRemoved(run.id, run.shots[0].id, true))
  expect(await getBestValues(database, 2)).toEqual({ firstShot: 1100, total: 1400 })
  await dispatch(deleteRun(run.id))
  expect(await getBestValues(database, 2)).toEqual({ firstShot: 1200, total: 1500 })
})

test('typed times of a one-shot drill compete only as first shots', async () => {
  const { database } = await createTestStore()
  const typedRuns = [{ firstShotMs: 1450, totalMs: 1450 }, { firstShotMs: 1300, totalMs: 1300 }, { totalMs: 950 }]
  const { runs } = await saveSessions(database, [
    { runs: [{ timesMs: [1000] }, ...typedRuns.map(describeTypedRun)].map(run => ({ ...run, expectedShotCount: 1 })) }
  ])
  expect(await Promise.all(runs.map(run => getPersonalBestsForRun(database, run.id)))).toEqual([
    [],
    [],
    [],
    ['firstShot']
  ])
})

test.each([
  [
    'fewer shots than a timed run and a typed total',
    [[1200, 1450, 1700, 1950, 2200, 2450], describeTypedRun({ totalMs: 3000 })],
    { runs: [[1450, 1700]] }
  ],
  [
    'a lower expectedShotCount',
    [{ timesMs: [1000, 1500, 2000], expectedShotCount: 3 }],
    { runs: [{ timesMs: [1200, 1700], expectedShotCount: 2 }] }
  ],
  ['another distance', [{ timesMs: [1500, 2000], distance: 25 }], { runs: [{ timesMs: [900, 1100], distance: 7 }] }],
  ['a guest session', [[1500, 2000]], { isGuest: true, runs: [[1400, 1900], [900, 1100]] }],
  ['a date before that of a faster run', [[1000, 1200]], { ageInDays: 400, runs: [[1500, 1900], [1100, 1400]] }],
  ['a date before that of an equal run', [[1000, 1200]], { ageInDays: 400, runs: [[1500, 1900], [1000, 1200]] }]
])('a run with %s is not a personal best', async (description, otherRuns, session) => {
  const { database } = await createTestStore()
  const { runs } = await saveSessions(database, [{ ageInDays: 1, runs: otherRuns }, session])
  expect(await getPersonalBestsForRun(database, runs.at(-1).id)).toEqual([])
})

test('isLatestDrillOnly skips a later drill without a candidate', async () => {
  const { database } = await createTestStore()
  await saveSessions(database, [
    { ageInDays: 2, runs: [[1000]] },
    { ageInDays: 1, drillType: 'Draw', runs: [[1100]] },
    { drillType: 'Pair', runs: [{ parMs: 1500 }] }
  ])
  expect(await getPersonalBests(database, { isLatestDrillOnly: true })).toMatchObject([{ drillKey: 'draw' }])
})
