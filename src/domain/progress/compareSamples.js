import { range, rollups, sum } from 'd3-array'

import { mergeSamples } from './samples.js'
import { MIN_DEGREES_OF_FREEDOM, getChangeStatus, isSignificant } from './significance.js'

export const MIN_RUN_COUNT = 5

const MAX_PROJECTED_DAY_COUNT = 4

/** Runs of one day are correlated, so each day is one observation. Its residual is relative to the group's value. */
function summarizeGroup (samples) {
  const { runCount, value } = mergeSamples(samples)
  const days = rollups(samples, mergeSamples, sample => sample.day).map(([, day]) => day)
  const getSquaredResidual = day => value === 0 ? 0 : (day.value / value - 1) ** 2
  return {
    value,
    runCount,
    dayCount: days.length,
    squaredRunCountSum: sum(days, day => day.runCount ** 2),
    residualSum: sum(days, getSquaredResidual),
    weightedResidualSum: sum(days, day => day.runCount * getSquaredResidual(day))
  }
}

function estimateNoise (groups) {
  const degreesOfFreedom = sum(groups, group => Math.max(0, group.dayCount - 1))
  return {
    degreesOfFreedom,
    dayVariance: sum(groups, group => group.residualSum) / degreesOfFreedom,
    runVariance: sum(groups, group => group.weightedResidualSum) / degreesOfFreedom
  }
}

/** Uses the larger variance of two models: all noise is between days, or all noise is between runs. */
function areGroupsDifferent (groups, { degreesOfFreedom, dayVariance, runVariance }) {
  const variance = Math.max(
    dayVariance * sum(groups, group => group.squaredRunCountSum / group.runCount ** 2),
    runVariance * sum(groups, group => 1 / group.runCount)
  )
  const [first, second] = groups.map(group => group.value)
  return isSignificant(2 * (first - second) / (first + second) / Math.sqrt(variance), degreesOfFreedom)
}

const getRunsPerDay = group => Math.ceil(group.runCount / group.dayCount)

/** The further runs of `current` that would make the observed difference significant, or 0 if too many are needed. */
function projectMissingRunCount (current, baseline, noise) {
  const runsPerDay = getRunsPerDay(current)
  const missingDayCount = range(1, MAX_PROJECTED_DAY_COUNT + 1).find(dayCount => {
    const projected = {
      value: current.value,
      runCount: current.runCount + dayCount * runsPerDay,
      squaredRunCountSum: current.squaredRunCountSum + dayCount * runsPerDay ** 2
    }
    return areGroupsDifferent([projected, baseline], { ...noise, degreesOfFreedom: noise.degreesOfFreedom + dayCount })
  })
  return (missingDayCount ?? 0) * runsPerDay
}

/**
 * Tests whether two groups of samples (`{ day, runCount, value }`, a session's average) differ by more than noise.
 * `otherGroups` are further groups of like samples, which only improve the estimate of the noise.
 *
 * Returns `{ status, value, baselineValue, difference, missingRunCount }`. `status` is that of getChangeStatus,
 * 'undecided' (it takes about `missingRunCount` more runs) or 'noBaseline' (fewer than MIN_RUN_COUNT baseline runs).
 */
export function compareSamples (samples, baselineSamples, { isTime = true, otherGroups = [] } = {}) {
  const groups = [samples, baselineSamples, ...otherGroups].map(summarizeGroup)
  const [current, baseline] = groups
  const noise = estimateNoise(groups)
  const roundValue = value => isTime ? Math.round(value / 10) * 10 : Math.round(value * 100) / 100
  const hasValues = current.runCount > 0 && baseline.runCount > 0
  const difference = hasValues ? roundValue(current.value) - roundValue(baseline.value) : null
  const createResult = (status, missingRunCount = 0) =>
    ({ status, value: current.value, baselineValue: baseline.value, difference, missingRunCount })

  if (baseline.runCount < MIN_RUN_COUNT) return createResult('noBaseline', MIN_RUN_COUNT - baseline.runCount)
  if (current.runCount < MIN_RUN_COUNT) return createResult('undecided', MIN_RUN_COUNT - current.runCount)
  const missingDayCount = MIN_DEGREES_OF_FREEDOM - noise.degreesOfFreedom
  if (missingDayCount > 0) return createResult('undecided', missingDayCount * getRunsPerDay(current))
  if (difference === 0 || areGroupsDifferent([current, baseline], noise)) {
    return createResult(getChangeStatus(difference, isTime))
  }
  const missingRunCount = projectMissingRunCount(current, baseline, noise)
  return createResult(missingRunCount > 0 ? 'undecided' : 'unchanged', missingRunCount)
}
