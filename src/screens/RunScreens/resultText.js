import { formatSeconds } from '../../tools/time.js'

/** How the hit factor of `run` (from useRunQuery) is computed, one line for each rule that applies. */
export function describeScoring ({ course, attemptRuns }, { attempt, score }, t) {
  return [
    attempt.stringCount > 1 && attempt.totalMs !== null && t('run.score.stringSum', {
      times: attemptRuns.map(run => formatSeconds(run.result.totalMs)).join(' + '),
      seconds: formatSeconds(attempt.totalMs)
    }),
    course?.scoringMethod === 'virginia' && t('run.score.virginia', { count: score.extraShotPenaltyCount })
  ].filter(Boolean)
}

export const describePercentage = ({ percentage }, t) =>
  percentage !== null && t('run.score.percentage', { percentage: percentage.toFixed(2) })
