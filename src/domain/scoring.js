import { HIT_TYPES, scoreSchema } from '@beepmark/protocol'

import { clampNumber } from '../tools/numbers.js'

const COMMON_POINTS = { alpha: 5, steel: 5, miss: -10, noShoot: -10, procedural: -10 }
const POINTS_BY_POWER_FACTOR = {
  major: { ...COMMON_POINTS, charlie: 4, delta: 2 },
  minor: { ...COMMON_POINTS, charlie: 3, delta: 1 }
}

/** Points after penalties, never below zero. `addedProceduralCount` is not part of `score`. */
export function getPoints (score, addedProceduralCount = 0) {
  const points = POINTS_BY_POWER_FACTOR[score.powerFactor]
  const scoredPoints = HIT_TYPES.reduce((sum, hitType) => sum + score[hitType] * points[hitType], 0)
  return Math.max(0, scoredPoints + addedProceduralCount * points.procedural)
}

export function formatHitFactor (hitFactor) {
  return hitFactor.toFixed(4)
}

/** The hit types that each account for one required hit. The other penalties are additional. */
export const REQUIRED_HIT_TYPES = ['alpha', 'charlie', 'delta', 'steel', 'miss']

export function getScoredHitCount (score) {
  return REQUIRED_HIT_TYPES.reduce((sum, hitType) => sum + score[hitType], 0)
}

/** The best score that `shotCount` shots give on a course of `hitCount` hits, `steelCount` of them on steel. */
export function createDefaultScore (powerFactor, shotCount, { hitCount, steelCount }) {
  const scoredCount = Math.min(shotCount, hitCount)
  const steel = Math.min(steelCount, scoredCount)
  return scoreSchema.parse({ powerFactor, steel, alpha: scoredCount - steel })
}

/**
 * Sets one count of `score`. While all of `hitCount` hits are scored, a C, D, steel or miss is taken from the A hits
 * (then from the steel) and returns to them; otherwise it changes no other count, so the order of entry is free.
 */
export function setHitCount (score, hitType, count, { hitCount, steelCount }) {
  const newScore = { ...score, [hitType]: count }
  if (hitCount === 0 || hitType === 'alpha' || !REQUIRED_HIT_TYPES.includes(hitType)) return newScore

  const previousCount = getScoredHitCount(score)
  const fullCount = Math.max(hitCount, previousCount)
  const excessCount = getScoredHitCount(newScore) - fullCount
  if (excessCount <= 0 && previousCount < hitCount) return newScore
  const maxAlphaCount = Math.max(score.alpha, fullCount - steelCount - newScore.charlie - newScore.delta)
  newScore.alpha = clampNumber(score.alpha - excessCount, 0, maxAlphaCount)
  if (hitType !== 'steel') newScore.steel = Math.max(0, score.steel - excessCount + score.alpha - newScore.alpha)
  return newScore
}
