// The drawing receives only this content, so a session's location and notes cannot reach the card.

import { minIndex } from 'd3-array'

import { formatStatistic, getStatisticLabel, getLeadingResult } from '../../../domain/leadingResult.js'
import { getWallClockDate } from '../../../domain/sessionDay.js'
import { formatDate } from '../../../tools/dates.js'
import { joinDetails } from '../../../tools/text.js'

/** `sourceStatistics` are as in getLeadingResult, and the first is the headline. Falsy `notes` are omitted. */
function createCommonContent (session, sourceStatistics, notes, t) {
  const [headline, ...statistics] = sourceStatistics.map(statistic => ({
    label: getStatisticLabel(statistic, t),
    value: formatStatistic(statistic),
    isTime: statistic.timeMs !== undefined
  }))
  return {
    drillType: session.drillType,
    firearmName: session.firearm?.name ?? null,
    mode: t(`common.modeLong.${session.mode}`),
    date: joinDetails([session.isGuest && t('result.guest'), formatDate(getWallClockDate(session))]),
    note: joinDetails(notes),
    headline,
    statistics
  }
}

/** The chart of `values`, in seconds or as hit factors, with a ring at `markedIndex` unless that is null. */
function createChart (metric, values, markedIndex, t) {
  const divisor = metric === 'hitFactor' ? 1 : 1000
  return { title: t(`shareCard.chartTitle.${metric}`), values: values.map(value => value / divisor), markedIndex }
}

function getChartValue (run, metric) {
  if (metric !== 'par') return run.result.metrics[metric]
  return run.status === 'aborted' ? null : run.parMs
}

/** The card of a session, or null if it has no result. */
export function createSessionCardContent ({ session, stats, runs }, t) {
  const { metric, statistics } = getLeadingResult(stats)
  const values = runs
    .filter(run => metric !== 'total' || run.result.comparison.shotCount === stats.comparedShotCount)
    .flatMap(run => getChartValue(run, metric) ?? [])
  if (!session || values.length === 0) return null

  const runCount = { name: 'runCount', count: stats.runCount + (metric === 'par' ? stats.parOnlyRunCount : 0) }
  const [headline, ...otherStatistics] = statistics.filter(statistic => statistic.name !== 'repetitionCount')
  const headlineIndex = minIndex(values, value => Math.abs(value - (headline.timeMs ?? headline.hitFactor)))
  return {
    ...createCommonContent(session, [headline, runCount, ...otherStatistics], [], t),
    chart: createChart(metric, values, headline.name === 'averageTotal' ? null : headlineIndex, t)
  }
}

function getRunStatistics ({ result, isStartEstimated: isEstimated }) {
  const { kind, score, totalMs, firstShotMs, shotCount, drillShotCount, requiredShotCount } = result
  const isScored = Boolean(score) && score.hitFactor !== null
  const shots = kind === 'short' ? { count: drillShotCount, totalCount: requiredShotCount } : { count: shotCount }
  return [
    isScored && { name: 'hitFactor', hitFactor: score.hitFactor, isEstimated },
    totalMs !== null && totalMs !== firstShotMs && { name: 'total', timeMs: totalMs, isEstimated },
    firstShotMs !== null && { name: 'firstShot', timeMs: firstShotMs, isEstimated },
    isScored ? { name: 'points', count: score.points } : shotCount > 0 && { name: 'shotCount', ...shots }
  ].filter(Boolean)
}

/** The chart of the session's `runs` with a ring at `run`, which is included even if statistics exclude it. */
function createRunChart (run, runs, t) {
  const { firstShotMs, totalMs } = run.result
  const metric = totalMs === null || totalMs === firstShotMs ? 'firstShot' : 'total'
  const chartRuns = runs.filter(other => other === run || getChartValue(other, metric) !== null)
  return createChart(metric, chartRuns.map(({ result }) => result[`${metric}Ms`]), chartRuns.indexOf(run), t)
}

/** The card of one run, with its `splits` or else a `chart`; null if the run has no time. */
export function createRunCardContent ({ session, runs, runId }, t) {
  const run = runs.find(({ id }) => id === runId)
  if (!session || !run || !hasRunCard(run)) return null

  const { kind, intervals, attempt } = run.result
  const content = createCommonContent(session, getRunStatistics(run), [
    attempt.stringCount > 1
      ? t('shareCard.string', { number: run.stringIndex + 1, stringCount: attempt.stringCount })
      : t('common.run.title', { number: run.number }),
    kind !== 'full' && t(`shareCard.runKinds.${kind}`)
  ], t)
  if (intervals.length < 2) return { ...content, chart: createRunChart(run, runs, t) }
  const splits = intervals.map(({ type, durationMs }) => ({
    label: t(`run.interval.${type === 'unlabeled' ? 'split' : type}`),
    value: formatStatistic({ timeMs: durationMs, isEstimated: type === 'draw' && run.isStartEstimated }),
    isEmphasized: ['draw', 'transition', 'reload'].includes(type)
  }))
  return { ...content, splits }
}

export const hasRunCard = ({ result }) => (result.totalMs ?? result.firstShotMs) !== null

/** The card's text for screen readers. */
export function describeCard ({ drillType, firearmName, mode, date, note, headline, statistics, splits = [] }) {
  const valueTexts = [headline, ...statistics, ...splits].map(({ label, value }) => `${label} ${value}`)
  return [drillType, firearmName, mode, date, note, ...valueTexts].filter(Boolean).join(', ')
}
