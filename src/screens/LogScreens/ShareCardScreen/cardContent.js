// The drawing receives only this content, so a session's location and notes cannot reach the card.

import { minIndex } from 'd3-array'

import { formatStatistic, getStatisticLabel, getLeadingResult } from '../../../domain/leadingResult.js'
import { getAttemptRuns } from '../../../domain/runResult.js'
import { getWallClockDate } from '../../../domain/sessionDay.js'
import { formatDate } from '../../../tools/dates.js'
import { joinDetails } from '../../../tools/text.js'
import { isSameDisplayedTime } from '../../../tools/time.js'
import { describePercentage } from '../../RunScreens/resultText.js'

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

/** The intervals of `runs`, or null if a run has none or there is only one in all. */
function createSplits (runs, t) {
  const splits = runs.flatMap(run => run.result.intervals.map(({ type, durationMs }) => ({
    label: t(`run.interval.${type === 'unlabeled' ? 'split' : type}`),
    value: formatStatistic({ timeMs: durationMs, isEstimated: type === 'draw' && run.isStartEstimated }),
    isEmphasized: ['draw', 'transition', 'reload'].includes(type)
  })))
  return splits.length > 1 && runs.every(run => run.result.intervals.length > 0) ? splits : null
}

/** The card of a session, or null if it has no result. The `splits` of a run replace a `chart` of that run alone. */
export function createSessionCardContent ({ session, stats, runs }, t) {
  const { metric, statistics } = getLeadingResult(stats)
  const chartRuns = runs
    .filter(run => metric !== 'total' || run.result.comparison.shotCount === stats.comparedShotCount)
    .filter(run => metric !== null && getChartValue(run, metric) !== null)
  if (!session || chartRuns.length === 0) return null

  const values = chartRuns.map(run => getChartValue(run, metric))
  const runCount = { name: 'runCount', count: stats.runCount + (metric === 'par' ? stats.parOnlyRunCount : 0) }
  const [headline, ...otherStatistics] = statistics.filter(statistic => statistic.name !== 'repetitionCount')
  const headlineIndex = minIndex(values, value => Math.abs(value - (headline.timeMs ?? headline.hitFactor)))
  const headlineRun = chartRuns[headlineIndex]
  const notes = [metric === 'hitFactor' && describePercentage(headlineRun.result.score, t)]
  const content = createCommonContent(session, [headline, runCount, ...otherStatistics], notes, t)
  const hasOneAttempt = chartRuns.length === 1 && headlineRun.result.attempt.isFull
  const splits = hasOneAttempt && createSplits(getAttemptRuns(headlineRun, runs), t)
  if (splits) return { ...content, splits }
  return { ...content, chart: createChart(metric, values, headline.name === 'averageTotal' ? null : headlineIndex, t) }
}

const hasHitFactor = ({ score }) => Boolean(score) && score.hitFactor !== null

/** `cardRuns` is one run, or the strings of a scored attempt. */
function getRunStatistics (cardRuns) {
  const { result } = cardRuns.at(-1)
  const { kind, score, shotCount, drillShotCount, requiredShotCount } = result
  const isScored = hasHitFactor(result)
  const { totalMs } = isScored ? result.attempt : result
  const { firstShotMs } = cardRuns[0].result
  const isEstimated = cardRuns.some(run => run.isStartEstimated)
  const shots = kind === 'short' ? { count: drillShotCount, totalCount: requiredShotCount } : { count: shotCount }
  return [
    isScored && { name: 'hitFactor', hitFactor: score.hitFactor, isEstimated },
    totalMs !== null && !isSameDisplayedTime(totalMs, firstShotMs) && { name: 'total', timeMs: totalMs, isEstimated },
    firstShotMs !== null && { name: 'firstShot', timeMs: firstShotMs, isEstimated },
    isScored ? { name: 'points', count: score.points } : shotCount > 0 && { name: 'shotCount', ...shots }
  ].filter(Boolean)
}

/** The chart of the session's `runs` with a ring at `run`, which is included even if statistics exclude it. */
function createRunChart (run, runs, t) {
  const { firstShotMs, totalMs } = run.result
  const metric = totalMs === null || totalMs === firstShotMs ? 'firstShot' : 'total'
  const chartRuns = runs.filter(other => other === run || getChartValue(other, metric) !== null)
  const values = chartRuns.map(other => getChartValue(other, metric) ?? other.result[`${metric}Ms`])
  return createChart(metric, values, chartRuns.indexOf(run), t)
}

/**
 * The card of one run, with its `splits` or else a `chart`; null without a confirmed time. A hit factor covers every
 * string of an attempt, and so does the card of a scored one.
 */
export function createRunCardContent ({ session, runs, runId }, t) {
  const run = runs.find(({ id }) => id === runId)
  if (!session || !run || !hasRunCard(run)) return null

  const attemptRuns = getAttemptRuns(run, runs)
  const { result } = attemptRuns.at(-1) ?? run
  const isScored = hasHitFactor(result) && (run.status === 'complete' || run === attemptRuns.at(-1))
  const cardRuns = isScored ? attemptRuns : [run]
  const excludedKind = cardRuns.find(string => string.result.kind !== 'full')?.result.kind
  const content = createCommonContent(session, getRunStatistics(cardRuns), [
    attemptRuns.length > 1
      ? t(`shareCard.${isScored ? 'strings' : 'string'}`, { number: run.stringIndex + 1, count: attemptRuns.length })
      : t('common.run.title', { number: run.number }),
    excludedKind ? t(`shareCard.runKinds.${excludedKind}`) : isScored && describePercentage(result.score, t)
  ], t)
  const splits = createSplits(cardRuns, t)
  return splits ? { ...content, splits } : { ...content, chart: createRunChart(cardRuns.at(-1), runs, t) }
}

export const hasRunCard = ({ result }) => result.attempt.isConfirmed && (result.totalMs ?? result.firstShotMs) !== null

/** The card's text for screen readers. */
export function describeCard ({ drillType, firearmName, mode, date, note, headline, statistics, splits = [] }) {
  const valueTexts = [headline, ...statistics, ...splits].map(({ label, value }) => `${label} ${value}`)
  return [drillType, firearmName, mode, date, note, ...valueTexts].filter(Boolean).join(', ')
}
