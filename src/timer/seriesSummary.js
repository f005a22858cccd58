import { greatest, groups, least, mean } from 'd3-array'

import { annotateRuns } from '../domain/runResult.js'

function summarizeMetric (runs, metric, bestCandidates) {
  const getTimeMs = run => run.result.metrics[metric]
  const bestRun = least(bestCandidates, getTimeMs) ?? least(runs, getTimeMs)
  if (!bestRun) return null
  return {
    bestRunId: bestRun.id,
    best: { timeMs: getTimeMs(bestRun), isEstimated: bestRun.isStartEstimated },
    average: { timeMs: mean(runs, getTimeMs), isEstimated: runs.some(run => run.isStartEstimated) }
  }
}

/** The runs with a total of the most frequent shot count above 1. */
function selectComparableRuns (runs) {
  const totalRuns = runs.filter(({ result }) => result.metrics.total !== null && result.comparison.shotCount > 1)
  const runGroups = groups(totalRuns, run => run.result.comparison.shotCount)
  return (
    greatest(runGroups, ([countA, runsA], [countB, runsB]) => runsA.length - runsB.length || countA - countB)?.[1] ??
    []
  )
}

/**
 * Summarizes a series of repetitions, oldest first. `parRunCount` includes the kinds 'short' and 'noShots', and
 * 'parOnly' once reportedParResult is set. `firstShot` and `total` are null without a value.
 */
export function summarizeSeries (seriesRuns) {
  const runs = annotateRuns(seriesRuns).filter(run => run.result.kind !== 'aborted')
  const countRuns = predicate => runs.filter(predicate).length
  const countKind = kind => countRuns(run => run.result.kind === kind)
  const firstShotRuns = runs.filter(run => run.result.metrics.firstShot !== null)
  const totalRuns = selectComparableRuns(runs)
  return {
    finishedCount: countRuns(run => run.result.attempt.isLastString),
    shortCount: countKind('short'),
    noShotsCount: countKind('noShots'),
    parOnlyCount: countKind('parOnly'),
    parRunCount: countRuns(({ parMs, result }) => result.par || (parMs && result.kind === 'noShots')),
    parMadeCount: countRuns(run => run.result.par?.isMade),
    firstShot: summarizeMetric(firstShotRuns, 'firstShot', firstShotRuns),
    total: summarizeMetric(totalRuns, 'total', totalRuns.filter(run => run.result.isBestEligible))
  }
}
