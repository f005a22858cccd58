import { getWallClockDate } from '../../../domain/sessionDay.js'
import { formatDate } from '../../../tools/dates.js'
import { formatSeconds } from '../../../tools/time.js'

/**
 * Everything that the card shows, or null if the session has no time. The drawing receives nothing else, so the
 * session's location and notes cannot reach it.
 */
export function createCardContent ({ session, stats, runs }, t) {
  // An imported or typed-in session may have total times only.
  const hasFirstShots = stats.bestFirstShotMs !== null
  if (!session || (!hasFirstShots && stats.bestTotalMs === null)) return null
  const metric = hasFirstShots ? 'firstShot' : 'total'
  const timeNames = (hasFirstShots ? ['averageFirstShot', 'bestSplit', 'bestTotal'] : ['averageTotal']).filter(
    name => stats[`${name}Ms`] !== null
  )

  return {
    drillType: session.drillType,
    firearmName: session.firearm?.name ?? null,
    mode: t(`common.modeLong.${session.mode}`),
    date: formatDate(getWallClockDate(session)),
    headline: {
      label: t(hasFirstShots ? 'stats.bestFirstShot' : 'stats.bestTotal'),
      value: `${stats.isBestFirstShotEstimated ? '≈' : ''}${formatSeconds(stats.bestFirstShotMs ?? stats.bestTotalMs)}`
    },
    figures: [
      { label: t('stats.runs'), value: String(stats.runCount) },
      ...timeNames.map(name => ({ label: t(`stats.${name}`), value: formatSeconds(stats[`${name}Ms`]) }))
    ],
    chart: {
      title: t(`shareCard.chartTitle.${metric}Ms`),
      timesMs: runs.flatMap(run => run.result.metrics[metric] ?? [])
    }
  }
}

/** The card's text for screen readers. */
export function describeCard ({ drillType, firearmName, mode, date, headline, figures }) {
  const figureTexts = [headline, ...figures].map(({ label, value }) => `${label} ${value}`)
  return [drillType, firearmName, mode, date, ...figureTexts].filter(Boolean).join(', ')
}
