import { least, mean } from 'd3-array'

import { getParResult } from '../domain/scoring.js'
import { getCountedShots, getShotCountDifference } from '../domain/shots.js'

function summarizeField (runs, fieldName) {
  const getTimeMs = run => run[fieldName]
  const bestRun = least(runs, getTimeMs)
  if (!bestRun) return null
  return {
    bestRunId: bestRun.id,
    best: { timeMs: getTimeMs(bestRun), isEstimated: bestRun.isStartEstimated },
    average: { timeMs: mean(runs, getTimeMs), isEstimated: runs.some(run => run.isStartEstimated) }
  }
}

/**
 * Summarizes a series of repetitions. `firstShot` is null without a timed run, and `total` without a full multi-shot
 * run.
 */
export function summarizeSeries (runs) {
  const timedRuns = runs.filter(run => run.status === 'complete')
  const multiShotRuns = timedRuns.filter(run => getCountedShots(run).length > 1 && getShotCountDifference(run) >= 0)
  const parResults = timedRuns.map(getParResult).filter(Boolean)
  return {
    finishedCount: runs.filter(run => run.status !== 'aborted').length,
    parRunCount: parResults.length,
    parMadeCount: parResults.filter(result => result.isMade).length,
    firstShot: summarizeField(timedRuns, 'firstShotMs'),
    total: summarizeField(multiShotRuns, 'totalMs')
  }
}
