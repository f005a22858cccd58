import { roundToCentiseconds } from '../tools/time.js'
import { getPoints } from './scoring.js'
import { getCountedShots, getDrillIntervalType } from './shots.js'

const isMakeUpShot = (run, shot) => shot.index > 0 && run.shotLabels?.[shot.id] === 'makeUp'

function getKind (run, isShort) {
  if (run.status === 'complete') return isShort ? 'short' : 'full'
  return run.status === 'noShots' && run.parMs && run.isParOnly !== false ? 'parOnly' : run.status
}

/** The part of a result that depends on no other string. */
function measureString (run) {
  const shots = getCountedShots(run)
  // Without shot times the count is unknown (0), unless firstShotMs equals totalMs.
  const knownShotCount = shots.length || Number(run.totalMs !== null && run.totalMs === run.firstShotMs)
  const drillShotCount = knownShotCount - shots.filter(shot => isMakeUpShot(run, shot)).length
  const requiredShotCount = run.expectedShotCount ?? (drillShotCount || Number(run.shotMode === 'single'))
  const oneShotMs = requiredShotCount === 1 ? run.firstShotMs ?? run.totalMs : null
  const missingShotCount = knownShotCount > 0 ? Math.max(0, requiredShotCount - drillShotCount) : 0
  const undetectedShotCount = run.hasUndetectedShots ? missingShotCount : 0
  const firedShotCount = knownShotCount + undetectedShotCount
  return {
    run,
    shots,
    kind: getKind(run, missingShotCount > undetectedShotCount),
    shotCount: firedShotCount || (run.status === 'complete' ? requiredShotCount : 0),
    drillShotCount,
    requiredShotCount,
    undetectedShotCount,
    extraShotCount: Math.max(0, firedShotCount - requiredShotCount),
    firstShotMs: run.firstShotMs ?? oneShotMs,
    totalMs: run.totalMs ?? oneShotMs
  }
}

function labelIntervals ({ run, shots, drillShotCount, requiredShotCount }) {
  // With a missing or an unmarked extra shot, shot numbers do not identify the reloads and transitions.
  const isNumberingValid = drillShotCount === requiredShotCount ||
    !(run.reloadShots?.length || run.transitionShots?.length)
  let drillShotIndex = 0
  let previousTimeMs = 0
  return shots.map(shot => {
    const drillType = isNumberingValid ? getDrillIntervalType(run, drillShotIndex) : 'unlabeled'
    const type = shot.index === 0 ? 'draw' : run.shotLabels?.[shot.id] ?? drillType
    const durationMs = roundToCentiseconds(shot.timeMs) - previousTimeMs
    if (type !== 'makeUp') drillShotIndex++
    previousTimeMs += durationMs
    return { shotId: shot.id, type, durationMs }
  })
}

function getParResult ({ run, kind, totalMs }) {
  if (!run.parMs) return null
  if (kind === 'parOnly' && run.reportedParResult) return { isMade: run.reportedParResult === 'made', marginMs: null }
  if (kind === 'short') return { isMade: false, marginMs: null }
  if (kind !== 'full' || totalMs === null) return null
  const differenceMs = roundToCentiseconds(totalMs) - roundToCentiseconds(run.parMs)
  return { isMade: differenceMs <= 0, marginMs: Math.abs(differenceMs) }
}

/**
 * By string index, the runs of the attempt that `run` belongs to: `run` itself, and otherwise the latest complete run
 * in `sessionRuns`, or null. A drill of one string gives `[run]`.
 */
export function getAttemptRuns (run, sessionRuns) {
  if (!run.attemptId || !run.course?.stringShotCounts[run.stringIndex]) return [run]
  const completeRuns = sessionRuns.filter(other => other.attemptId === run.attemptId && other.status === 'complete')
  return run.course.stringShotCounts.map((shotCount, index) =>
    index === run.stringIndex ? run : completeRuns.findLast(other => other.stringIndex === index) ?? null)
}

function measureAttempt (string, sessionRuns) {
  const { run } = string
  const runs = getAttemptRuns(run, sessionRuns)
  const attempt = {
    stringCount: runs.length,
    isLastString: runs.at(-1) === run,
    isFull: true,
    isConfirmed: true,
    isBestEligible: true,
    requiredShotCount: 0,
    extraShotCount: 0,
    totalMs: 0
  }
  runs.forEach((stringRun, index) => {
    const current = stringRun === run ? string : stringRun && measureString(stringRun)
    const { isStartEstimated, needsShotConfirmation, score } = stringRun ?? {}
    attempt.isFull &&= current?.kind === 'full'
    attempt.isConfirmed &&= !needsShotConfirmation
    attempt.isBestEligible &&= !(isStartEstimated || needsShotConfirmation || score?.miss || score?.noShoot)
    // An undetected shot may have been the last one, which makes totalMs too low.
    attempt.isBestEligible &&= !current?.undetectedShotCount
    attempt.requiredShotCount += current?.requiredShotCount ?? run.course.stringShotCounts[index]
    attempt.extraShotCount += current?.extraShotCount ?? 0
    const hasTotal = attempt.totalMs !== null && current !== null && current.totalMs !== null
    attempt.totalMs = hasTotal ? attempt.totalMs + roundToCentiseconds(current.totalMs) : null
  })
  return attempt
}

function scoreAttempt ({ score, reportedPoints = null, course }, { isLastString, extraShotCount, totalMs }) {
  if (!isLastString || (!score && reportedPoints === null)) return null
  const extraShotPenaltyCount = score && course?.scoringMethod === 'virginia' ? extraShotCount : 0
  const points = score ? getPoints(score, extraShotPenaltyCount) : reportedPoints
  const hitFactor = totalMs ? points * 1000 / totalMs : null
  const percentage = hitFactor !== null && course?.highHitFactor ? 100 * hitFactor / course.highHitFactor : null
  return { points, extraShotPenaltyCount, hitFactor, percentage }
}

/**
 * The derived result of a timed, typed or imported run; docs/statistics.md defines each field. `sessionRuns`, oldest
 * first, is read only for a string of a multi-string course. The result does not depend on the session or its drill.
 */
export function getRunResult (run, sessionRuns = []) {
  const string = measureString(run)
  const attempt = measureAttempt(string, sessionRuns)
  const score = scoreAttempt(run, attempt)
  const isCounted = run.status === 'complete' && !run.needsShotConfirmation
  const hasDrillTotal = attempt.isFull && attempt.isConfirmed && attempt.isLastString
  return {
    kind: string.kind,
    shotCount: string.shotCount,
    drillShotCount: string.drillShotCount,
    requiredShotCount: string.requiredShotCount,
    undetectedShotCount: string.undetectedShotCount,
    extraShotCount: string.extraShotCount,
    firstShotMs: string.firstShotMs,
    totalMs: string.totalMs,
    intervals: labelIntervals(string),
    par: getParResult(string),
    attempt,
    score,
    metrics: {
      firstShot: isCounted ? string.firstShotMs : null,
      total: hasDrillTotal ? attempt.totalMs : null,
      hitFactor: hasDrillTotal ? score?.hitFactor ?? null : null
    },
    isBestEligible: isCounted && attempt.isBestEligible,
    comparison: {
      shotCount: attempt.requiredShotCount,
      distance: run.distance ? `${run.distance} ${run.distanceUnit}` : ''
    }
  }
}

/** A session's `runs`, oldest first, each with its 1-based `number` and its `result`. */
export function annotateRuns (runs) {
  return runs.map((run, index) => ({ ...run, number: index + 1, result: getRunResult(run, runs) }))
}
