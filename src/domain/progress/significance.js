import { range } from 'd3-array'

// Two-sided p = 0.004 per test, so that all tests of Home, Stats and a drill's page together stay under 0.05.
const CRITICAL_Z = 2.88
const MAX_PROJECTED_DAY_COUNT = 4

/** The degrees of freedom below which day-to-day noise is not estimated. */
export const MIN_DEGREES_OF_FREEDOM = 2

/** Tests Student's `tStatistic` through Wallace's normal approximation, which is conservative for small samples. */
export function isSignificant (tStatistic, degreesOfFreedom) {
  const scale = (8 * degreesOfFreedom + 1) / (8 * degreesOfFreedom + 3)
  return scale * Math.sqrt(degreesOfFreedom * Math.log1p(tStatistic ** 2 / degreesOfFreedom)) >= CRITICAL_Z
}

/**
 * The fewest further days, from 0 to MAX_PROJECTED_DAY_COUNT, with which `getTStatistic(dayCount)` is significant, or
 * null if no such count exists.
 */
export function findMissingDayCount (getTStatistic, degreesOfFreedom) {
  return range(MAX_PROJECTED_DAY_COUNT + 1)
    .find(dayCount => isSignificant(getTStatistic(dayCount), degreesOfFreedom + dayCount)) ?? null
}

/** Classifies a `difference` of milliseconds or hit factors by the result of findMissingDayCount. */
export function getChangeStatus (difference, missingDayCount, isTime) {
  if (missingDayCount === null || Math.round(Math.abs(difference) * (isTime ? 0.1 : 100)) === 0) return 'unchanged'
  if (missingDayCount > 0) return 'undecided'
  if (isTime) return difference < 0 ? 'faster' : 'slower'
  return difference < 0 ? 'lower' : 'higher'
}
