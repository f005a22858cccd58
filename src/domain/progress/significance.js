// Two-sided p = 0.003 per test, so that the ten tests of Home, Stats and a drill's page together stay under 0.05.
export const CRITICAL_Z = 2.97

/** The degrees of freedom below which day-to-day noise is not estimated. */
export const MIN_DEGREES_OF_FREEDOM = 2

/** Tests Student's `tStatistic` through Wallace's normal approximation, which is conservative for small samples. */
export function isSignificant (tStatistic, degreesOfFreedom) {
  const scale = (8 * degreesOfFreedom + 1) / (8 * degreesOfFreedom + 3)
  return scale * Math.sqrt(degreesOfFreedom * Math.log1p(tStatistic ** 2 / degreesOfFreedom)) >= CRITICAL_Z
}

/** The status of a significant `difference` of times in milliseconds, or of hit factors. */
export function getChangeStatus (difference, isTime) {
  if (Math.round(Math.abs(difference) * (isTime ? 0.1 : 100)) === 0) return 'unchanged'
  if (isTime) return difference < 0 ? 'faster' : 'slower'
  return difference < 0 ? 'lower' : 'higher'
}
