import { formatSeconds } from '../tools/time.js'
import { formatHitFactor } from './scoring.js'

// By leading metric, the statistics of a session in order of importance.
const STATISTIC_NAMES = {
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

function createStatistics (stats) {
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
 * The result of a session with the statistics `stats` of getSessionStats. `metric` is 'hitFactor', 'par', 'total',
 * 'firstShot', or null without a result. `statistics` holds those that exist, the leading one first; each is
 * `{ name, isEstimated }` with `timeMs`, `hitFactor`, or `count` and an optional `totalCount`.
 */
export function getLeadingResult (stats) {
  const metric = getLeadingMetric(stats)
  if (metric === null) return { metric, statistics: [] }
  const statisticsByName = createStatistics(stats)
  // The total of a one-shot drill repeats its first shot.
  const names = STATISTIC_NAMES[metric].filter(name => name !== 'bestTotal' || stats.comparedShotCount !== 1)
  const statistics = new Set(names.map(name => statisticsByName[name]))
  return { metric, statistics: [...statistics].filter(statistic => statistic.timeMs !== null) }
}

/** The text that replaces the result of a session that has runs but no leading metric. */
export function describeMissingResult ({ unconfirmedRunCount }, t) {
  return t(unconfirmedRunCount > 0 ? 'result.unconfirmed' : 'result.noTimes')
}

export function getStatisticLabel ({ name, shotCount }, t) {
  return t(`result.${shotCount ? 'statisticsOfShotCount' : 'statistics'}.${name}`, { shotCount })
}

/** Formats the value of a statistic. `isCompact` rounds a hit factor to two decimals, the width of a time. */
export function formatStatistic ({ timeMs, hitFactor, count, totalCount, isEstimated }, { isCompact } = {}) {
  if (count !== undefined) return totalCount ? `${count}/${totalCount}` : String(count)
  const prefix = isEstimated ? '≈' : ''
  if (timeMs !== undefined) return prefix + formatSeconds(timeMs)
  return prefix + (isCompact ? hitFactor.toFixed(2) : formatHitFactor(hitFactor))
}
