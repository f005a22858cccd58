import { formatSeconds } from '../tools/time.js'
import { formatHitFactor } from './scoring.js'

// By leading metric, the figures of a session in order of importance.
const FIGURE_NAMES = {
  hitFactor: ['bestHitFactor', 'bestTotal', 'bestFirstShot', 'averageFirstShot', 'bestSplit'],
  total: ['bestTotal', 'bestFirstShot', 'averageTotal', 'averageFirstShot', 'bestSplit'],
  firstShot: ['bestFirstShot', 'averageFirstShot', 'bestSplit'],
  par: ['par', 'madeCount', 'bestFirstShot', 'averageFirstShot', 'bestSplit']
}

function getLeadingMetric (stats) {
  if (stats.maxHitFactor !== null) return 'hitFactor'
  if (stats.parOnlyRunCount > stats.runCount) return 'par'
  if (stats.averageTotalMs !== null && stats.comparedShotCount !== 1) return 'total'
  return stats.bestFirstShotMs === null ? null : 'firstShot'
}

function createFigures (stats) {
  const isEstimated = stats.isBestFirstShotEstimated
  // Totals cover one shot count. If other runs exist, one of them can show a lower time, so the label names the count.
  const shotCount = stats.totalCount < stats.runCount ? stats.comparedShotCount : null
  const bestTotal = { name: 'bestTotal', timeMs: stats.bestTotalMs, shotCount }
  // bestTotalMs is null if no run is best-eligible, as when every start is estimated. The average then replaces it.
  const hasBestTotal = stats.bestTotalMs !== null
  const averageTotal =
    { name: 'averageTotal', timeMs: stats.averageTotalMs, shotCount, isEstimated: isEstimated && !hasBestTotal }
  return {
    bestHitFactor: { name: 'bestHitFactor', hitFactor: stats.maxHitFactor },
    bestTotal: hasBestTotal ? bestTotal : averageTotal,
    averageTotal,
    bestFirstShot: { name: 'bestFirstShot', timeMs: stats.bestFirstShotMs, isEstimated },
    averageFirstShot: { name: 'averageFirstShot', timeMs: stats.averageFirstShotMs },
    bestSplit: { name: 'bestSplit', timeMs: stats.bestSplitMs },
    par: { name: stats.minParMs < stats.maxParMs ? 'lowestPar' : 'par', timeMs: stats.minParMs },
    madeCount: stats.reportedRunCount > 0
      ? { name: 'madeCount', count: stats.reportedMadeCount, totalCount: stats.reportedRunCount }
      : { name: 'repetitionCount', count: stats.parOnlyRunCount }
  }
}

/**
 * The result of a session with the figures `stats` of getSessionStats. `metric` is 'hitFactor', 'par', 'total',
 * 'firstShot', or null without a result. `figures` holds those that exist, the leading one first; each is
 * `{ name, isEstimated }` with `timeMs`, `hitFactor`, or `count` and an optional `totalCount`.
 */
export function getLeadingResult (stats) {
  const metric = getLeadingMetric(stats)
  if (metric === null) return { metric, figures: [] }
  const figuresByName = createFigures(stats)
  // The total of a one-shot drill repeats its first shot.
  const names = FIGURE_NAMES[metric].filter(name => name !== 'bestTotal' || stats.comparedShotCount !== 1)
  const figures = new Set(names.map(name => figuresByName[name]))
  return { metric, figures: [...figures].filter(figure => figure.timeMs !== null) }
}

export function getFigureLabel ({ name, shotCount }, t) {
  return t(`result.${shotCount ? 'figuresOfShotCount' : 'figures'}.${name}`, { shotCount })
}

/** Formats the value of a figure. `isCompact` rounds a hit factor to two decimals, the width of a time. */
export function formatFigure ({ timeMs, hitFactor, count, totalCount, isEstimated }, { isCompact } = {}) {
  if (count !== undefined) return totalCount ? `${count}/${totalCount}` : String(count)
  const prefix = isEstimated ? '≈' : ''
  if (timeMs !== undefined) return prefix + formatSeconds(timeMs)
  return prefix + (isCompact ? hitFactor.toFixed(2) : formatHitFactor(hitFactor))
}
