import { getWallClockDate } from '../../../domain/sessionDay.js'
import { formatDate } from '../../../tools/dates.js'
import { formatSeconds } from '../../../tools/time.js'

const TIME_NAMES = {
  firstShot: ['bestFirstShot', 'averageFirstShot', 'bestSplit', 'bestTotal'],
  total: ['bestTotal', 'averageTotal']
}

/**
 * Everything that the card shows, or null if the session has no time. The drawing receives nothing else, so the
 * session's location and notes cannot reach it.
 */
export function createCardContent ({ session, stats, runs }, t) {
  // An imported or typed-in session may have total times only.
  const hasFirstShots = stats.bestFirstShotMs !== null
  const metric = hasFirstShots ? 'firstShot' : 'total'
  const [headline, ...timeFigures] = TIME_NAMES[metric]
    .filter(name => stats[`${name}Ms`] !== null)
    .map(name => ({ label: t(`stats.${name}`), value: formatSeconds(stats[`${name}Ms`]) }))
  if (!session || !headline) return null

  return {
    drillType: session.drillType,
    firearmName: session.firearm?.name ?? null,
    mode: t(`common.modeLong.${session.mode}`),
    date: formatDate(getWallClockDate(session)),
    headline: { ...headline, value: `${stats.isBestFirstShotEstimated ? '≈' : ''}${headline.value}` },
    figures: [{ label: t('stats.runs'), value: String(stats.runCount) }, ...timeFigures],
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
