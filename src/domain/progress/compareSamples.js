import { rollups, sum } from 'd3-array'

import { roundToCentiseconds } from '../../tools/time.js'
import { mergeSamples } from './samples.js'
import { MIN_DEGREES_OF_FREEDOM, findMissingDayCount, getChangeStatus } from './significance.js'

export const MIN_RUN_COUNT = 5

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

const getRunsPerDay = group => Math.ceil(group.runCount / group.dayCount)

/** `group` after `dayCount` further days of the same size and value. */
function projectGroup (group, dayCount) {
  return {
    value: group.value,
    runCount: group.runCount + dayCount * getRunsPerDay(group),
    squaredRunCountSum: group.squaredRunCountSum + dayCount * getRunsPerDay(group) ** 2
  }
}

/** Uses the larger variance of two models: all noise is between days, or all noise is between runs. */
function getTStatistic (groups, { dayVariance, runVariance }) {
  const variance = Math.max(
    dayVariance * sum(groups, group => group.squaredRunCountSum / group.runCount ** 2),
    runVariance * sum(groups, group => 1 / group.runCount)
  )
  const [first, second] = groups.map(group => group.value)
  return 2 * (first - second) / (first + second) / Math.sqrt(variance)
}

/**
 * Tests whether two groups of samples (`{ day, runCount, value }`, a session's average) differ by more than noise.
 * `otherGroups` are further groups of like samples, which only improve the estimate of the noise.
 *
 * Returns `{ status, value, baselineValue, difference, missingRunCount }`. `status` is that of getChangeStatus
 * ('undecided' takes about `missingRunCount` more runs) or 'noBaseline' (fewer than MIN_RUN_COUNT baseline runs).
 */
export function compareSamples (samples, baselineSamples, { isTime = true, otherGroups = [] } = {}) {
  const groups = [samples, baselineSamples, ...otherGroups].map(summarizeGroup)
  const [current, baseline] = groups
  const noise = estimateNoise(groups)
  const roundValue = value => isTime ? roundToCentiseconds(value) : Math.round(value * 100) / 100
  const hasValues = current.runCount > 0 && baseline.runCount > 0
  const difference = hasValues ? roundValue(current.value) - roundValue(baseline.value) : null
  const createResult = (status, missingRunCount = 0) =>
    ({ status, value: current.value, baselineValue: baseline.value, difference, missingRunCount })

  if (baseline.runCount < MIN_RUN_COUNT) return createResult('noBaseline', MIN_RUN_COUNT - baseline.runCount)
  if (current.runCount < MIN_RUN_COUNT) return createResult('undecided', MIN_RUN_COUNT - current.runCount)

  const { degreesOfFreedom } = noise
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) {
    return createResult('undecided', (MIN_DEGREES_OF_FREEDOM - degreesOfFreedom) * getRunsPerDay(current))
  }
  const missingDayCount =
    findMissingDayCount(dayCount => getTStatistic([projectGroup(current, dayCount), baseline], noise), degreesOfFreedom)
  const status = getChangeStatus(difference, missingDayCount, isTime)
  return createResult(status, status === 'undecided' ? missingDayCount * getRunsPerDay(current) : 0)
}
