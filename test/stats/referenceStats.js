// The statistics of docs/statistics.md over plain arrays. A log is `{ sessions, runs }` without its deleted records.
// It imports nothing from the app.

import { groups, least, max, mean, min, quantile, sort, sum } from 'd3-array'

import {
  getComparison, getMetricValues, getRoundCount, getSplits, isBestEligible, isParMade, isParOnly
} from './referenceRun.js'

const BEST_METRICS = ['firstShot', 'total', 'hitFactor']

const isWholeDrill = metric => ['total', 'hitFactor', 'par'].includes(metric)
export const getDrillKey = session => session.drillType.trim().toLowerCase()

function getDay ({ date, utcOffsetMinutes }) {
  const offsetMinutes = utcOffsetMinutes ?? -new Date(date).getTimezoneOffset()
  return new Date(Date.parse(date) + offsetMinutes * 60_000).toISOString().slice(0, 10)
}

function attachRuns (log, session) {
  const savedRuns = sort(log.runs.filter(run => run.sessionId === session.id), run => run.beepAt + run.id)
  return { ...session, day: getDay(session), savedRuns, runs: savedRuns.filter(run => run.status === 'complete') }
}

/** The sessions that match, guests included, oldest first, each with its `day`, `savedRuns` and complete `runs`. */
export function filterSessions (log, { firearmId, drillKey, mode, firstDay, lastDay } = {}) {
  return sort(log.sessions.map(session => attachRuns(log, session)), ({ day, date, id }) => day + date + id)
    .filter(session => !firearmId || firearmId === (session.firearmId ?? 'none'))
    .filter(session => (!drillKey || drillKey === getDrillKey(session)) && (!mode || mode === session.mode))
    .filter(session => (!firstDay || session.day >= firstDay) && (!lastDay || session.day <= lastDay))
}

/** As filterSessions, without guest sessions. */
export const selectSessions = (log, filter) => filterSessions(log, filter).filter(session => !session.isGuest)

/** `{ session, run, values, shotCount, distance, key }` for each run that has a value of `metric`. */
export function getSamples (session, metric) {
  return (metric === 'par' ? session.savedRuns.filter(isParOnly) : session.runs).map(run => {
    const { shotCount, distance } = getComparison(run, session.savedRuns)
    const values = metric === 'par' ? [run.parMs] : getMetricValues(run, session.savedRuns, metric)
    return { session, run, values, shotCount, distance, key: [getDrillKey(session), shotCount, distance].join() }
  }).filter(sample => sample.values.length > 0)
}

/** The samples by shot count and distance, the most frequent last. */
function groupSamples (session, metric) {
  const sampleGroups = groups(getSamples(session, metric), sample => sample.key).map(([, samples]) => samples)
  return sort(sampleGroups, group => group.length, group => group[0].shotCount, group => group[0].distance)
}

const getModalSamples = (session, metric) => groupSamples(session, metric).at(-1) ?? []

function getModalComparison (session) {
  const comparisons = session.savedRuns.map(run => getComparison(run, session.savedRuns))
  return getModalSamples(session, 'total')[0] ??
    sort(comparisons, ({ shotCount }) => shotCount, ({ distance }) => distance).at(-1)
}

function getModalKey (session) {
  const { shotCount, distance } = getModalComparison(session)
  return [getDrillKey(session), shotCount, distance].join()
}

function isBestCandidate ({ session, run, shotCount }, metric) {
  return isBestEligible(run, session.savedRuns) && !(metric === 'total' && shotCount === 1)
}

function summarizeSessions (sessions) {
  const getValues = metric => sessions.flatMap(session => getSamples(session, metric)).flatMap(sample => sample.values)
  const savedRuns = sessions.flatMap(session => session.savedRuns)
  const runs = sessions.flatMap(session => session.runs)
  const confirmedRuns = runs.filter(run => !run.needsShotConfirmation)
  const totals = sessions.flatMap(session => getModalSamples(session, 'total'))
  const firstShots = sessions.flatMap(session => getSamples(session, 'firstShot'))
  const bestFirstShotMs = min(getValues('firstShot')) ?? null
  const parOnlyRuns = savedRuns.filter(isParOnly)
  return {
    sessionCount: sessions.filter(session => session.runs.length > 0).length,
    savedRunCount: savedRuns.length,
    runCount: runs.length,
    unconfirmedRunCount: savedRuns.filter(run => run.status !== 'aborted' && run.needsShotConfirmation).length,
    bestFirstShotMs,
    isBestFirstShotEstimated: bestFirstShotMs !== null &&
      firstShots.every(({ run, values }) => values[0] !== bestFirstShotMs || run.isStartEstimated),
    averageFirstShotMs: mean(getValues('firstShot')) ?? null,
    averageSplitMs: mean(confirmedRuns.flatMap(getSplits)) ?? null,
    bestSplitMs: min(confirmedRuns.flatMap(getSplits)) ?? null,
    totalCount: totals.length,
    bestTotalMs: min(totals.filter(sample => isBestCandidate(sample, 'total')), sample => sample.values[0]) ?? null,
    averageTotalMs: mean(totals, sample => sample.values[0]) ?? null,
    maxHitFactor: max(getValues('hitFactor')) ?? null,
    comparedShotCount: max(sessions, session => getModalComparison(session)?.shotCount) ?? null,
    maxParMs: max(savedRuns.filter(run => run.status !== 'aborted'), run => run.parMs) ?? null,
    minParMs: min(savedRuns.filter(run => run.status !== 'aborted'), run => run.parMs) ?? null,
    parRunCount: confirmedRuns.filter(run => isParMade(run) !== null).length,
    parMadeCount: confirmedRuns.filter(isParMade).length,
    parOnlyRunCount: parOnlyRuns.length,
    reportedRunCount: parOnlyRuns.filter(run => run.reportedParResult !== null).length,
    reportedMadeCount: parOnlyRuns.filter(run => run.reportedParResult === 'made').length
  }
}

export const computeStats = (log, filter) => summarizeSessions(selectSessions(log, filter))
export const computeSessionStats = (log, session) => summarizeSessions([attachRuns(log, session)])

/** The samples of each of the chart's points. */
function selectChartSamples (allSessions, metric) {
  const sessions = allSessions.filter(session => getSamples(session, metric).length > 0)
  if (!isWholeDrill(metric)) return sessions.map(session => getSamples(session, metric))
  const charts = sessions.flatMap(session => groupSamples(session, metric)).map(([{ key }]) => sessions
    .map(session => getSamples(session, metric).filter(sample => sample.key === key))
    .filter(samples => samples.length > 0))
  return charts.findLast(chart => chart.length > 1) ?? charts.at(-1) ?? []
}

/** The chart's point for the `samples` of one session. */
export function createPoint (samples, metric) {
  const [{ session: { id, day, mode } }] = samples
  const value = (metric === 'par' ? min : mean)(samples.flatMap(sample => sample.values))
  return { sessionId: id, day, mode, runCount: samples.length, value }
}

export function computeMetricStats (log, { filter, metric }) {
  const chart = selectChartSamples(selectSessions(log, filter), metric)
  const points = chart.map(samples => createPoint(samples, metric))
  const runValues = chart.flat().map(sample => mean(sample.values))
  const hundredths = runValues.map(value => Math.round(metric === 'hitFactor' ? value * 100 : value / 10))
  const [lowerQuartile, median, upperQuartile] = [0.25, 0.5, 0.75]
    .map(probability => Math.round(quantile(hundredths, probability)))
    .map(value => metric === 'hitFactor' ? value / 100 : value * 10)
  const runCount = runValues.length
  const consistency = { runCount, median, lowerQuartile, upperQuartile, spread: upperQuartile - lowerQuartile }
  const candidates = chart.flat().filter(sample => metric === 'par' || isBestCandidate(sample, metric))
  return {
    points,
    strata: chart.map(([{ session, key }]) =>
      [session.mode, session.firearmId, isWholeDrill(metric) ? key : getModalKey(session)].join()),
    best: (metric === 'hitFactor' ? max : min)(candidates, sample => sample.values[0]) ?? null,
    average: mean(points.flatMap(point => Array(point.runCount).fill(point.value))),
    consistency: runCount > 0 && metric !== 'par' ? consistency : null
  }
}

const isPractice = session => session.runs.length > 0 || session.savedRuns.some(isParOnly)

export function computePracticedDrills (log) {
  const sessions = sort(selectSessions(log).filter(isPractice), session => session.date).reverse()
  return groups(sessions, getDrillKey).map(([drillKey, [{ drillType, day }, ...otherCandidates]]) =>
    ({ drillKey, drillType, lastDay: day, sessionCount: otherCandidates.length + 1 }))
}

export function computePracticeVolume (log, filter) {
  const sessions = selectSessions(log, filter)
  const practiceSessions = sessions.filter(isPractice)
  const liveRounds = groups(
    sessions.filter(session => session.mode === 'live'),
    session => session.firearmId
  )
    .map(([firearmId, group]) => ({
      firearmId,
      roundCount: sum(group, session => sum(session.savedRuns, getRoundCount))
    }))
    .filter(entry => entry.roundCount > 0)
  return {
    sessionCount: practiceSessions.length,
    dayCount: new Set(practiceSessions.map(session => session.day)).size,
    liveRounds: sort(liveRounds, entry => -entry.roundCount, entry => entry.firearmId ?? '')
  }
}

/** The displayed digits of `value`; a lower rank is better. */
export const getRank = (metric, value) => metric === 'hitFactor' ? -Math.round(value * 10_000) : Math.round(value / 10)

/** `[key, candidates]` for each set of runs that compete for one best. */
function groupBestCandidates (sessions, metric) {
  const candidates = sessions.flatMap(session => getSamples(session, metric))
    .filter(sample => isBestCandidate(sample, metric))
    .map(sample => ({ ...sample, rank: getRank(metric, sample.values[0]) }))
  return groups(candidates, ({ session, distance, shotCount }) =>
    [getDrillKey(session), session.firearmId, session.mode, distance, metric, metric === 'firstShot' ? null : shotCount]
      .join())
}

/** Maps 'drillKey,firearmId,mode,distance,metric,shotCount' to the best's `{ rank, day }`. */
export function computePersonalBests (log, filter) {
  const sessions = sort(selectSessions(log, filter), session => session.date)
  return Object.fromEntries(BEST_METRICS.flatMap(metric => groupBestCandidates(sessions, metric).map(([key, group]) => {
    const { session, rank } = least(group, candidate => candidate.rank)
    return [key, { rank, day: session.day }]
  })))
}

export function computePersonalBestsForSession (log, { id }) {
  const metricsByRunId = {}
  for (const metric of BEST_METRICS) {
    for (const [, group] of groupBestCandidates(selectSessions(log), metric)) {
      const best = least(group.filter(candidate => candidate.session.id === id), candidate => candidate.rank)
      const otherCandidates = group.filter(
        (candidate, index) => candidate.session.id !== id || index < group.indexOf(best)
      )
      if (best && otherCandidates.length > 0 && otherCandidates.every(other => other.rank > best.rank)) {
        metricsByRunId[best.run.id] = [...metricsByRunId[best.run.id] ?? [], metric]
      }
    }
  }
  return metricsByRunId
}
