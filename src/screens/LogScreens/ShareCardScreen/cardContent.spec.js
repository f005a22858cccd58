import { createTestStore } from '../../../../test/fakes/index.js'
import { describeTypedRun, saveSessions } from '../../../../test/stats/sessionBuilders.js'
import { i18n } from '../../../i18n/index.js'
import { getSessionRuns } from '../../../store/runs/index.js'
import { getSessionStats } from '../../../store/stats/index.js'
import { createCardContent } from './cardContent.js'

async function loadContent (description) {
  const { database } = await createTestStore()
  const { sessions: [session] } = await saveSessions(database, [description])
  const runs = await getSessionRuns(database, session.id)
  return createCardContent({ session, runs, stats: await getSessionStats(database, session.id) }, i18n.t)
}

test.each([
  [
    'several shots',
    [[1080, 1300], [], { timesMs: [500], status: 'aborted' }, [1340, 1530]],
    ['Best first shot 1.08', 'Runs 2', 'Avg first shot 1.21', 'Best split 0.19', 'Best total 1.30'],
    [1080, 1340]
  ],
  [
    'single shots',
    [{ timesMs: [900], isStartEstimated: true }, [1100]],
    ['Best first shot ≈0.90', 'Runs 2', 'Avg first shot 1.00'],
    [900, 1100]
  ],
  [
    'totals only',
    [9500, 8500].map(totalMs => describeTypedRun({ totalMs })),
    ['Best total 8.50', 'Runs 2', 'Avg total 9.00'],
    [9500, 8500]
  ],
  [
    'one total and a miss',
    [describeTypedRun({ totalMs: 9500, score: { powerFactor: 'minor', alpha: 11, miss: 1 } })],
    ['Avg total 9.50', 'Runs 1'],
    [9500]
  ]
])(
  'the card of runs with %s shows the figures that exist',
  async (description, runs, expectedFigures, expectedTimesMs) => {
    const { headline, figures, chart } = await loadContent({ runs })
    expect([headline, ...figures].map(({ label, value }) => `${label} ${value}`)).toEqual(expectedFigures)
    expect(chart.timesMs).toEqual(expectedTimesMs)
  }
)

test('a session without a time has no card', async () => {
  expect(await loadContent({ runs: [{ parMs: 1500 }] })).toBeNull()
})
