import { LIMITS, POWER_FACTORS } from '@beepmark/protocol'

import { getPoints } from '../../domain/scoring.js'
import { ROUNDING_TOLERANCE_MS } from '../cells/durations.js'
import { CsvError } from '../csvError.js'

const NO_SCORE = { score: null, reportedPoints: null }
const MAX_REPORTED_POINTS = 5 * LIMITS.shotsPerRun

export function createScore (counts, powerFactor) {
  const { alpha = 0, charlie = 0, delta = 0, steel = 0, miss = 0, noShoot = 0, procedural = 0 } = counts
  return { powerFactor, alpha, charlie, delta, steel, miss, noShoot, procedural }
}

/** The points of the hits, before penalties. */
export const getRawPoints = score => getPoints({ ...score, miss: 0, noShoot: 0, procedural: 0 })

/** Whether a Hit factor cell equals `points` ÷ `timeMs`, within the rounding of the cell and of the time. */
export function isHitFactorOf ({ value, tolerance }, points, timeMs) {
  return Math.abs(points * 1000 / timeMs - value) <= tolerance + value * ROUNDING_TOLERANCE_MS / 2 / timeMs
}

/** The row's hits if they account for the whole run, or else null. */
function getCompleteHits (values, drillShotCount, timedShotCount) {
  const hits = createScore(values)
  const otherHitCount = hits.charlie + hits.delta + hits.steel + hits.miss
  const firedShotCount = values.shotCount || timedShotCount
  // Make-up shots add no hits, and a short run has at most firedShotCount hits.
  const shotCount = Math.min(drillShotCount || firedShotCount, firedShotCount || drillShotCount)
  if (drillShotCount && hits.miss > Math.max(drillShotCount, firedShotCount)) {
    throw new CsvError('tooManyMisses', { missCount: hits.miss, shotCount: drillShotCount })
  }

  const hasLowerZones = values.charlie !== undefined || values.delta !== undefined
  if (!('alpha' in values) && hasLowerZones) {
    return shotCount > 0 && shotCount >= otherHitCount ? { ...hits, alpha: shotCount - otherHitCount } : null
  }
  const hasHitCell = hasLowerZones || values.alpha !== undefined || values.steel !== undefined
  const hitCount = hits.alpha + otherHitCount
  const hasUnknownHits = !('charlie' in values) && hitCount < shotCount
  return hasHitCell && hitCount > 0 && !hasUnknownHits ? hits : null
}

/** The points after penalties that the Hit factor cell implies. */
function getImpliedPoints ({ hitFactor, points, totalMs: statedTotalMs }, totalMs) {
  if ([totalMs, statedTotalMs].some(timeMs => isHitFactorOf(hitFactor, points, timeMs))) return points
  const impliedPoints = Math.round(hitFactor.value * totalMs / 1000)
  // Points before penalties exceed the result by a multiple of 10, unless the result is 0.
  const isConsistent = points === undefined || impliedPoints === 0 ||
    (points > impliedPoints && (points - impliedPoints) % 10 === 0)
  if (!isConsistent || !isHitFactorOf(hitFactor, impliedPoints, totalMs)) throw new CsvError('hitFactorMismatch')
  return impliedPoints
}

function createReportedScore (reportedPoints) {
  if (reportedPoints > MAX_REPORTED_POINTS) throw new CsvError('tooManyPoints', { max: MAX_REPORTED_POINTS })
  return { score: null, reportedPoints }
}

/** As `getSheetScore`, for an exported row. Its Points and Hit factor derive from its hits, if it has any. */
export function getExportedScore (values, defaultPowerFactor) {
  if (values.alpha !== undefined || values.steel !== undefined) {
    return { score: createScore(values, values.powerFactor ?? defaultPowerFactor), reportedPoints: null }
  }
  return values.points === undefined ? NO_SCORE : createReportedScore(values.points)
}

/**
 * Returns `{ score, reportedPoints }` of a sheet's run, or throws a CsvError. Both are null unless the row determines
 * the points. The file's own hit factor takes precedence over hits that do not give it, which then lack a column.
 */
export function getSheetScore (values, { totalMs, shotTimesMs }, drill, defaultPowerFactor) {
  const hits = getCompleteHits(values, drill?.expectedShotCount ?? 0, shotTimesMs.length)
  const powerFactors = values.powerFactor ? [values.powerFactor] : [defaultPowerFactor, ...POWER_FACTORS]
  const scores = hits ? powerFactors.map(powerFactor => createScore(hits, powerFactor)) : []
  const hasCountedPenalty = Boolean(values.miss || values.noShoot || values.procedural)

  if (values.hitFactor && totalMs !== null) {
    const points = getImpliedPoints(values, totalMs)
    const score = scores.find(candidate => getPoints(candidate) === points) ??
      scores.find(candidate => isHitFactorOf(values.hitFactor, getPoints(candidate), totalMs))
    if (score) return { score, reportedPoints: null }
    // Timers write 0 for a run that was not scored.
    return points > 0 || values.points > 0 || hits ? createReportedScore(points) : NO_SCORE
  }
  if (hits && values.points !== undefined) {
    const netScore = scores.find(score => getPoints(score) === values.points)
    const score = netScore ?? scores.find(candidate => getRawPoints(candidate) === values.points)
    if (!score && !values.hasPenalty) throw new CsvError('pointsMismatch', { points: getPoints(scores[0]) })
    return score && (hasCountedPenalty || !values.hasPenalty) ? { score, reportedPoints: null } : NO_SCORE
  }
  // A Penalties cell may count points, seconds or faults, and Points may be stated before or after them.
  if (hits) return values.hasPenalty && !hasCountedPenalty ? NO_SCORE : { score: scores[0], reportedPoints: null }
  return values.points > 0 && !values.hasPenalty && !hasCountedPenalty ? createReportedScore(values.points) : NO_SCORE
}
