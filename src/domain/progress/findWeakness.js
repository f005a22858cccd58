import { greatest, mean, sort, sum } from 'd3-array'

import { CRITICAL_Z } from './significance.js'

export const PART_NAMES = ['firstShot', 'split', 'transition', 'reload']
export const MAX_WEAKNESS_RUN_COUNT = 80

const MIN_RUN_COUNT = 20

/**
 * Each run's times minus the mean of the earlier runs of its day, or of all earlier runs for a day's first run. These
 * contrasts are uncorrelated within a day, and a day's form enters only one of them.
 */
function createContrasts (runs, names) {
  return runs.slice(1).map((run, index) => {
    const dayStartIndex = runs.findIndex(other => other.day === run.day)
    const earlierRuns = runs.slice(dayStartIndex > index ? 0 : dayStartIndex, index + 1)
    return Object.fromEntries(names.map(name => [name, run[name] - mean(earlierRuns, other => other[name])]))
  })
}

/** Tests whether `part` adds more than `otherPart` to slow runs, and takes more from fast ones. */
function isLossLarger (contrasts, part, otherPart) {
  const scores = contrasts.map(contrast => (contrast[part] - contrast[otherPart]) * Math.sign(contrast.total))
  return sum(scores) > CRITICAL_Z * Math.hypot(...scores)
}

/**
 * Finds the part in which the average of `runs` loses most time against their fastest quarter. A run, oldest first, is
 * its `day`, its `total` and the milliseconds that it spent in each of PART_NAMES.
 *
 * Returns `{ status: 'found', part, lossMs }`, `{ status: 'balanced', lossMs }` with the whole run's loss if no part
 * leads every other by more than noise, or `{ status: 'undecided', missingRunCount }`.
 */
export function findWeakness (runs) {
  if (runs.length < MIN_RUN_COUNT) return { status: 'undecided', missingRunCount: MIN_RUN_COUNT - runs.length }
  const bestRuns = sort(runs, run => run.total).slice(0, Math.round(runs.length / 4))
  const getLossMs = name => mean(runs, run => run[name]) - mean(bestRuns, run => run[name])
  const parts = PART_NAMES.filter(name => runs.some(run => run[name] > 0))
  const part = greatest(parts, getLossMs)
  const contrasts = createContrasts(runs, [...parts, 'total'])
  return parts.every(otherPart => otherPart === part || isLossLarger(contrasts, part, otherPart))
    ? { status: 'found', part, lossMs: getLossMs(part) }
    : { status: 'balanced', lossMs: getLossMs('total') }
}
