import { buildRun } from '../../test/fakes/recordBuilders.js'
import { summarizeSeries } from './seriesSummary.js'

const summarizeRepetitions = fieldSets => summarizeSeries(
  fieldSets.map(fields => buildRun({ timesMs: [], expectedShotCount: 2, parMs: 3500, isParOnly: false, ...fields }))
)

it('includes late, short and noShots repetitions in parRunCount, but not an aborted one', () => {
  const timeLists = [[1200, 3300], [1200, 4100], [1200, 3200], [1200], []]
  expect(summarizeRepetitions([...timeLists.map(timesMs => ({ timesMs })), { status: 'aborted' }])).toMatchObject({
    finishedCount: 5,
    parMadeCount: 2,
    parRunCount: 5,
    shortCount: 1,
    noShotsCount: 1,
    total: { best: { timeMs: 3200 } }
  })
})

it('includes par-only repetitions in parRunCount once reportedParResult is set', () => {
  const summarizeReports = results =>
    summarizeRepetitions(results.map(reportedParResult => ({ isParOnly: true, reportedParResult })))
  expect(summarizeReports([null, null])).toMatchObject({ parOnlyCount: 2, parRunCount: 0, firstShot: null })
  expect(summarizeReports(['made', 'missed'])).toMatchObject({ parRunCount: 2, parMadeCount: 1 })
})

it('compares only totals of the most frequent shot count', () => {
  const timeLists = [[1000, 1200], [1000, 1300, 1600], [1000, 1400, 1800]]
  const { total } = summarizeRepetitions(timeLists.map(timesMs => ({ timesMs, expectedShotCount: null })))
  expect(total).toMatchObject({ best: { timeMs: 1600 }, average: { timeMs: 1700 } })
})
