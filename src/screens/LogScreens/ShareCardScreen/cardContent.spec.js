import { createTestStore } from '../../../../test/fakes/index.js'
import { describeTypedRun, saveSessions } from '../../../../test/stats/sessionBuilders.js'
import { i18n } from '../../../i18n/index.js'
import { getSessionRuns } from '../../../store/runs/index.js'
import { getSessionStats } from '../../../store/stats/index.js'
import { createRunCardContent, createSessionCardContent } from './cardContent.js'

const createScore = hits => ({ powerFactor: 'minor', ...hits })
const formatValues = statistics => statistics.map(({ label, value }) => `${label} ${value}`).join(', ')

async function loadContent (createContent, description) {
  const { database } = await createTestStore()
  const { sessions: [session] } = await saveSessions(database, [description])
  const runs = await getSessionRuns(database, session.id)
  const stats = await getSessionStats(database, session.id)
  return createContent({ session, runs, stats, runId: runs.at(-1)?.id }, i18n.t)
}

test.each([createSessionCardContent, createRunCardContent])('%p excludes an unconfirmed run', async createContent => {
  expect(await loadContent(createContent, { runs: [{ timesMs: [600], needsShotConfirmation: true }] })).toBeNull()
})

describe("a session's card", () => {
  it.each([
    [
      'scored runs',
      [[2000, { alpha: 2 }], [1600, { alpha: 1, miss: 1 }]]
        .map(([totalMs, hits]) => ({ timesMs: [1400, totalMs], score: createScore(hits) })),
      'Best hit factor 5.0000, Runs 2, Best total 2.00, Best first shot 1.40, Avg first shot 1.40, Best split 0.20',
      [5, 0]
    ],
    [
      'a scored draw',
      [{ timesMs: [1000], score: createScore({ alpha: 1 }) }],
      'Best hit factor 5.0000, Runs 1, Best first shot 1.00, Avg first shot 1.00',
      [5]
    ],
    [
      'several shots',
      [[1080, 1300], [], { timesMs: [500], status: 'aborted' }, [1340, 1520]],
      'Best total 1.30, Runs 2, Best first shot 1.08, Avg total 1.41, Avg first shot 1.21, Best split 0.18',
      [1.3, 1.52]
    ],
    [
      'estimated starts only',
      [1200, 1400].map(totalMs => ({ timesMs: [1000, totalMs], isStartEstimated: true })),
      'Avg total ≈1.30, Runs 2, Best first shot ≈1.00, Avg first shot 1.00, Best split 0.20',
      [1.2, 1.4]
    ],
    [
      'draws',
      [{ timesMs: [900], isStartEstimated: true }, [1100]],
      'Best first shot ≈0.90, Runs 2, Avg first shot 1.00',
      [0.9, 1.1]
    ],
    [
      'short runs only',
      [{ timesMs: [900, 1100], expectedShotCount: 6 }],
      'Best first shot 0.90, Runs 1, Avg first shot 0.90, Best split 0.20',
      [0.9]
    ],
    [
      'totals only',
      [9500, 8500].map(totalMs => describeTypedRun({ totalMs })),
      'Best total 8.50, Runs 2, Avg total 9.00',
      [9.5, 8.5]
    ],
    [
      'reported par-only runs',
      ['made', 'missed'].map(reportedParResult => ({ parMs: 2600, reportedParResult })),
      'Par 2.60, Runs 2, Made 1/2',
      [2.6, 2.6]
    ],
    [
      'a stepped par and one timed run',
      [{ parMs: 1500 }, { parMs: 1400 }, [1300]],
      'Lowest par 1.40, Runs 3, Best first shot 1.30, Avg first shot 1.30',
      [1.5, 1.4]
    ]
  ])('leads with the result of %s', async (description, runs, expectedStatistics, expectedValues) => {
    const { headline, statistics, chart } = await loadContent(createSessionCardContent, { runs })
    expect(formatValues([headline, ...statistics])).toBe(expectedStatistics)
    expect(chart.values).toEqual(expectedValues)
  })

  it.each([[[]], [[[], { timesMs: [900], status: 'aborted' }]]])('is null for the runs %j', async runs => {
    expect(await loadContent(createSessionCardContent, { runs })).toBeNull()
  })

  it('names and charts only the most frequent shot count, and marks its best eligible run', async () => {
    const runs = [[900], { timesMs: [900, 1100], isStartEstimated: true }, [1000, 1300], [1000, 1200]]
    expect(await loadContent(createSessionCardContent, { runs })).toMatchObject({
      headline: { label: 'Best, 2 shots', value: '1.20' },
      chart: { values: [1.1, 1.3, 1.2], markedIndex: 2 }
    })
  })

  it('marks a guest', async () => {
    expect((await loadContent(createSessionCardContent, { isGuest: true, runs: [[900]] })).date).toMatch(/^Guest · /)
  })
})

describe("a run's card", () => {
  it.each([
    [
      { timesMs: [1004, 1206, 2500], reloadShots: [3], score: createScore({ alpha: 3 }) },
      'Run 1: Hit factor 6.0000, Total 2.50, First shot 1.00, Points 15, Draw 1.00, Split 0.21, Reload 1.29'
    ],
    [
      { timesMs: [1000, 1200], expectedShotCount: 6, isStartEstimated: true },
      'Run 1 · Short run: Total ≈1.20, First shot ≈1.00, Shots 2/6, Draw ≈1.00, Split 0.20'
    ],
    [describeTypedRun({ totalMs: 9500 }), 'Run 1: Total 9.50']
  ])('shows the statistics and splits of %j', async (run, expectedText) => {
    const { note, headline, statistics, splits = [] } = await loadContent(createRunCardContent, { runs: [run] })
    expect(`${note}: ${formatValues([headline, ...statistics, ...splits])}`).toBe(expectedText)
  })

  it("marks a run without splits in the session's chart", async () => {
    const runs = [[1100], [], { timesMs: [900], status: 'aborted' }]
    expect(await loadContent(createRunCardContent, { runs }))
      .toMatchObject({ note: 'Run 3 · Interrupted', chart: { values: [1.1, 0.9], markedIndex: 1 } })
  })

  it('is null for a par-only run', async () => {
    expect(await loadContent(createRunCardContent, { runs: [{ parMs: 1500 }] })).toBeNull()
  })
})

it.each([createSessionCardContent, createRunCardContent])('%p covers every string of a classifier', async create => {
  const course = { stringShotCounts: [2, 2], highHitFactor: 8 }
  const fields = { course, attemptId: '00000000-0000-4000-8000-000000000001', expectedShotCount: 2 }
  const { note, headline, statistics, splits } = await loadContent(create, {
    runs: [
      { ...fields, stringIndex: 0, timesMs: [1200, 1500] },
      { ...fields, stringIndex: 1, timesMs: [2000, 2500], score: createScore({ alpha: 4 }) }
    ]
  })
  expect(note).toMatch(/62\.50%$/)
  expect(headline.value).toBe('5.0000')
  expect(statistics.find(statistic => statistic.isTime).value).toBe('4.00')
  expect(formatValues(splits)).toBe('Draw 1.20, Split 0.30, Draw 2.00, Split 0.50')
})
