import { HIT_TYPES, LIMITS } from '@beepmark/protocol'

import { clampNumber } from '../tools/numbers.js'
import { getShotCountDifference } from './shots.js'
import { toCentiseconds } from '../tools/time.js'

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

/** Points divided by the time to two decimals, or null if the run has no score or no time. */
export function getHitFactor ({ score, totalMs }) {
  const centiseconds = toCentiseconds(totalMs ?? 0)
  return score && centiseconds > 0 ? getPoints(score) * 100 / centiseconds : null
}

export function formatHitFactor (hitFactor) {
  return hitFactor.toFixed(4)
}

/**
 * Compares the displayed total with the par. Returns `{ isMade, marginMs }` with marginMs >= 0, or null without both.
 * It is also null for a Multi Shot run that is within the par but has fewer shots than expected.
 */
export function getParResult (run) {
  const { parMs, totalMs, status, shotMode } = run
  if (parMs === null || totalMs === null || status !== 'complete') return null
  const differenceMs = (toCentiseconds(totalMs) - toCentiseconds(parMs)) * 10
  const isMade = differenceMs <= 0
  if (isMade && shotMode === 'multi' && getShotCountDifference(run) < 0) return null
  return { isMade, marginMs: Math.abs(differenceMs) }
}

// Each of these replaces an A hit. The other penalties are additional to the hits.
const ALPHA_ALTERNATIVES = ['charlie', 'delta', 'steel', 'miss']

/** Sets one count of `score`. A C, D, steel or miss is taken from the A hits, and returns to them. */
export function setHitCount (score, hitType, count) {
  const alphaChange = ALPHA_ALTERNATIVES.includes(hitType) ? score[hitType] - count : 0
  return { ...score, alpha: clampNumber(score.alpha + alphaChange, 0, LIMITS.shotsPerRun), [hitType]: count }
}
