// "A run's result" in docs/statistics.md, one function per sentence. It imports nothing from the app.
// `runs` are the saved runs of the session, oldest first.

import { pairs, sum } from 'd3-array'

const roundTime = timeMs => Math.round(timeMs / 10) * 10
const getShots = run => run.shots.filter(shot => !shot.removed)
const getLabels = run => getShots(run).slice(1).map(shot => run.shotLabels[shot.id])

/** The shots that are not make-up shots, or null if the run does not say. */
function getDrillShotCount (run) {
  if (getShots(run).length > 0) return 1 + getLabels(run).filter(label => label !== 'makeUp').length
  return run.totalMs !== null && run.firstShotMs === run.totalMs ? 1 : null
}

const getRequiredCount = run => run.expectedShotCount ?? getDrillShotCount(run) ?? (run.shotMode === 'single' ? 1 : 0)
const getMissingCount = run => Math.max(0, getRequiredCount(run) - (getDrillShotCount(run) ?? Infinity))
const getUndetectedCount = run => run.hasUndetectedShots ? getMissingCount(run) : 0
const isShort = run => getMissingCount(run) > 0 && !run.hasUndetectedShots
const getTime = (run, name) => run[name] ?? (getRequiredCount(run) === 1 ? run.firstShotMs ?? run.totalMs : null)

export const isParOnly = run => run.status === 'noShots' && run.parMs !== null && run.isParOnly !== false
export const getSplits = run => pairs(getShots(run), (a, b) => roundTime(b.timeMs) - roundTime(a.timeMs))

export function getRoundCount (run) {
  const typedCount = run.status === 'complete' ? getDrillShotCount(run) ?? getRequiredCount(run) : 0
  return (getShots(run).length || typedCount) + getUndetectedCount(run)
}

/** For a complete run: true, false, or null if it is not judged. */
export function isParMade (run) {
  if (run.parMs === null || getTime(run, 'totalMs') === null) return null
  return !isShort(run) && roundTime(getTime(run, 'totalMs')) <= run.parMs
}

/** A missing string is undefined. */
function getStrings (run, runs) {
  if (run.attemptId === null) return [run]
  const candidates = [...runs.filter(other => other.status === 'complete' && other.attemptId === run.attemptId), run]
  return run.course.stringShotCounts.map((count, index) => candidates.findLast(other => other.stringIndex === index))
}

export function getComparison (run, runs) {
  return {
    shotCount: sum(getStrings(run, runs), (string, index) =>
      string ? getRequiredCount(string) : run.course.stringShotCounts[index]),
    distance: run.distance === null ? '' : `${run.distance} ${run.distanceUnit}`
  }
}

export function isBestEligible (run, runs) {
  const strings = getStrings(run, runs).filter(Boolean)
  return !strings.some(getUndetectedCount) && strings.every(({ isStartEstimated, needsShotConfirmation, score }) =>
    !isStartEstimated && !needsShotConfirmation && (score === null || score.miss + score.noShoot === 0))
}

function getTotals (run, runs) {
  const strings = getStrings(run, runs)
  const isFull = strings.every(string =>
    string && !string.needsShotConfirmation && !isShort(string) && getTime(string, 'totalMs') !== null)
  return isFull && strings.at(-1) === run ? [sum(strings, string => roundTime(getTime(string, 'totalMs')))] : []
}

function getPoints (run, runs) {
  if (run.score === null) return run.reportedPoints
  const { powerFactor, alpha, charlie, delta, steel, miss, noShoot, procedural } = run.score
  const extraShotCount = sum(getStrings(run, runs), string =>
    Math.max(0, getRoundCount(string) - getRequiredCount(string))
  )
  const penaltyCount = miss + noShoot + procedural + (run.course?.scoringMethod === 'virginia' ? extraShotCount : 0)
  const majorBonus = powerFactor === 'major' ? charlie + delta : 0
  return Math.max(0, 5 * (alpha + steel) + 3 * charlie + delta + majorBonus - 10 * penaltyCount)
}

function getIntervalTypes (run) {
  const { reloadShots, transitionShots } = run
  const isAmbiguous =
    getDrillShotCount(run) !== getRequiredCount(run) && [...reloadShots, ...transitionShots].length > 0
  return getLabels(run).map((label, index, labels) => {
    if (label || isAmbiguous) return label
    const shotNumber = 2 + labels.slice(0, index).filter(other => other !== 'makeUp').length
    if (reloadShots.includes(shotNumber)) return 'reload'
    return transitionShots.includes(shotNumber) ? 'transition' : 'split'
  })
}

/** The values that a complete run adds to `metric`. */
export function getMetricValues (run, runs, metric) {
  if (run.needsShotConfirmation) return []
  if (metric === 'firstShot') return [getTime(run, 'firstShotMs')].filter(timeMs => timeMs !== null)
  if (metric === 'total') return getTotals(run, runs)
  if (metric !== 'hitFactor') return getSplits(run).filter((splitMs, index) => getIntervalTypes(run)[index] === metric)
  return getTotals(run, runs)
    .filter(() => getPoints(run, runs) !== null)
    .map(totalMs => 1000 * getPoints(run, runs) / totalMs)
}
