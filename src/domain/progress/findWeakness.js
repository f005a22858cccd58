import { greatest, groups, mean, median, sort, sum } from 'd3-array'

export const PART_NAMES = ['firstShot', 'split', 'transition', 'reload']
export const MAX_WEAKNESS_RUN_COUNT = 80

const MIN_RUN_COUNT = 20
const MIN_DAY_RUN_COUNT = 3
// The z statistic must exceed this against every other part. Each value gives a false-positive rate near 0.01.
const CRITICAL_Z_BY_PART_COUNT = { 2: 2.5, 3: 2.05, 4: 1.8 }

/**
 * Each run's times minus the medians of its day, which removes between-day variation. A day of fewer than
 * MIN_DAY_RUN_COUNT runs uses the medians of all runs. With a mean, one outlier would shift every residual.
 */
function getResiduals (runs, names) {
  const mapNames = getValue => Object.fromEntries(names.map(name => [name, getValue(name)]))
  const getMedians = groupRuns => mapNames(name => median(groupRuns, run => run[name]))
  const overallMedians = getMedians(runs)
  return groups(runs, run => run.day).flatMap(([, dayRuns]) => {
    const medians = dayRuns.length < MIN_DAY_RUN_COUNT ? overallMedians : getMedians(dayRuns)
    return dayRuns.map(run => mapNames(name => run[name] - medians[name]))
  })
}

/** The z statistic for `part` contributing more than `otherPart` to the difference between slow and fast runs. */
function getLeadZ (residuals, part, otherPart) {
  const scores = residuals.map(residual => (residual[part] - residual[otherPart]) * Math.sign(residual.total))
  return sum(scores) / Math.hypot(...scores)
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
  const residuals = getResiduals(runs, [...parts, 'total'])
  const criticalZ = CRITICAL_Z_BY_PART_COUNT[parts.length]
  return parts.every(otherPart => otherPart === part || getLeadZ(residuals, part, otherPart) > criticalZ)
    ? { status: 'found', part, lossMs: getLossMs(part) }
    : { status: 'balanced', lossMs: getLossMs('total') }
}
