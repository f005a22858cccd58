// The definitions of docs/statistics.md over plain arrays. A log is `{ sessions, runs }` without its deleted records.
// It shares only the scoring of a single run with the app.

import { groups, least, mean, min, quantile, sort, sum } from 'd3-array'

import { getHitFactor, getParResult } from '../../src/domain/scoring.js'

const BEST_METRICS = ['firstShot', 'total', 'hitFactor']

const getDrillKey = session => session.drillType.trim().toLowerCase()
const getGroupKey = session => [getDrillKey(session), session.firearmId, session.mode].join()
const getShotTimes = run => run.shots.filter(shot => !shot.removed).map(shot => shot.timeMs)
const getSplits = run =>
  getShotTimes(run).flatMap((timeMs, index, timesMs) => (index === 0 ? [] : [timeMs - timesMs[index - 1]]))
const omitNull = values => values.filter(value => value !== null)

/** The sessions that match, oldest first, each with its `savedRuns` and its complete `runs`. */
function selectSessions (log, { firearmId, drillKey, mode, fromDate, toDate } = {}) {
  return sort(log.sessions, session => session.date, session => session.id)
    .filter(session => !firearmId || firearmId === (session.firearmId ?? 'none'))
    .filter(session => (!drillKey || drillKey === getDrillKey(session)) && (!mode || mode === session.mode))
    .filter(session => (!fromDate || session.date >= fromDate) && (!toDate || session.date < toDate))
    .map(session => {
      const savedRuns = log.runs.filter(run => run.sessionId === session.id)
      return { ...session, savedRuns, runs: savedRuns.filter(run => run.status === 'complete') }
    })
}

function getMetricValues (run, metric) {
  const shotCount = getShotTimes(run).length
  if (metric === 'firstShot') return omitNull([run.firstShotMs])
  if (metric === 'hitFactor') return omitNull([getHitFactor(run)])
  if (metric === 'total') return shotCount > 0 && shotCount < run.expectedShotCount ? [] : omitNull([run.totalMs])

  const { reloadShots, transitionShots } = run
  if (reloadShots.length + transitionShots.length > 0 && shotCount !== (run.expectedShotCount ?? shotCount)) return []
  const getType = shotNumber =>
    reloadShots.includes(shotNumber) ? 'reload' : transitionShots.includes(shotNumber) ? 'transition' : 'split'
  return getSplits(run).filter((splitMs, index) => getType(index + 2) === metric)
}

export function computeStats (log, filter) {
  const sessions = selectSessions(log, filter)
  const runs = sessions.flatMap(session => session.runs)
  const bestFirstShotMs = min(runs, run => run.firstShotMs) ?? null
  const parResults = omitNull(runs.map(getParResult))
  return {
    sessionCount: sessions.filter(session => session.runs.length > 0).length,
    savedRunCount: sum(sessions, session => session.savedRuns.length),
    runCount: runs.length,
    bestFirstShotMs,
    isBestFirstShotEstimated:
      bestFirstShotMs !== null && runs.every(run => run.firstShotMs !== bestFirstShotMs || run.isStartEstimated),
    averageFirstShotMs: mean(runs, run => run.firstShotMs) ?? null,
    averageSplitMs: mean(runs.flatMap(getSplits)) ?? null,
    bestSplitMs: min(runs.flatMap(getSplits)) ?? null,
    bestTotalMs: min(getBestCandidates(sessions, 'total'), candidate => candidate.value) ?? null,
    averageTotalMs: mean(runs.flatMap(run => getMetricValues(run, 'total'))) ?? null,
    parRunCount: parResults.length,
    parMadeCount: parResults.filter(result => result.isMade).length
  }
}

export function computeMetricStats (log, { filter, metric }) {
  const sessions = selectSessions(log, filter)
  const points = sessions
    .map(session => ({ sessionId: session.id, value: mean(session.runs.flatMap(run => getMetricValues(run, metric))) }))
    .filter(point => point.value !== undefined)

  const runValues = sessions.flatMap(session => session.runs.flatMap(run => mean(getMetricValues(run, metric)) ?? []))
  const hundredths = runValues.map(value => Math.round(metric === 'hitFactor' ? value * 100 : value / 10))
  const [lowerQuartile, median, upperQuartile] = [0.25, 0.5, 0.75]
    .map(probability => Math.round(quantile(hundredths, probability)))
    .map(value => metric === 'hitFactor' ? value / 100 : value * 10)
  const consistency = {
    runCount: runValues.length,
    median,
    lowerQuartile,
    upperQuartile,
    spread: upperQuartile - lowerQuartile
  }
  return { points, consistency: runValues.length > 0 ? consistency : null }
}

export function computePracticeVolume (log, filter) {
  const sessions = selectSessions(log, filter)
  const isPractice = run => run.status === 'complete' || (run.status === 'noShots' && run.parMs !== null)
  const days = sessions
    .filter(session => session.savedRuns.some(isPractice))
    .map(session => new Date(session.date).toDateString())
  const countRounds = run => getShotTimes(run).length || (run.status === 'complete' ? run.expectedShotCount : 0)
  const liveRounds = groups(
    sessions.filter(session => session.mode === 'live'),
    session => session.firearmId
  )
    .map(([firearmId, group]) => ({
      firearmId,
      roundCount: sum(
        group.flatMap(session => session.savedRuns),
        countRounds
      )
    }))
    .filter(entry => entry.roundCount > 0)
  return {
    dayCount: new Set(days).size,
    liveRounds: sort(
      liveRounds,
      entry => -entry.roundCount,
      entry => entry.firearmId ?? ''
    )
  }
}

/** The runs that can be a personal best as `{ run, session, value, rank }`. A lower rank is better. */
function getBestCandidates (sessions, metric) {
  return sessions.flatMap(session => {
    const shotCounts = session.runs.map(run => getShotTimes(run).length).filter(Boolean)
    const usualShotCount = sort(
      shotCounts,
      count => shotCounts.filter(other => other === count).length,
      count => count
    ).at(-1)
    return session.runs.flatMap(run => {
      const shotCount = getShotTimes(run).length
      const hasTooFewShots = shotCount > 0 && shotCount < (run.expectedShotCount ?? usualShotCount)
      if (
        run.isStartEstimated ||
        (metric !== 'firstShot' && hasTooFewShots) ||
        (metric === 'total' && shotCount === 1)
      )
        return []
      return getMetricValues(run, metric).map(value => ({
        run,
        session,
        value,
        rank: metric === 'hitFactor' ? -Math.round(value * 10_000) : Math.round(value / 10)
      }))
    })
  })
}

/** Maps 'drillKey,firearmId,mode,metric' to the best's `{ value, date }`. */
export function computePersonalBests (log, filter) {
  return Object.fromEntries(
    groups(selectSessions(log, filter), getGroupKey).flatMap(([key, sessions]) =>
      BEST_METRICS.flatMap(metric => {
        const candidates = getBestCandidates(sessions, metric)
        const session = least(candidates, candidate => candidate.rank)?.session
        const values = candidates.filter(candidate => candidate.session === session).map(candidate => candidate.value)
        return session
          ? [
              [
                `${key},${metric}`,
                { value: Math[metric === 'hitFactor' ? 'max' : 'min'](...values), date: session.date }
              ]
            ]
          : []
      })
    )
  )
}

export function computePersonalBestsForRun (log, run) {
  const sessions = selectSessions(log)
  const session = sessions.find(({ id }) => id === run.sessionId)
  const comparableSessions = session ? sessions.filter(other => getGroupKey(other) === getGroupKey(session)) : []
  return BEST_METRICS.filter(metric => {
    const candidates = getBestCandidates(comparableSessions, metric)
    const candidate = candidates.find(other => other.run.id === run.id)
    const earlierCandidates = candidates.filter(other => other.run.beepAt + other.run.id < run.beepAt + run.id)
    const maxShotCount = (metric === 'total' && getShotTimes(run).length) || Infinity
    return candidate && earlierCandidates.every(other => other.rank > candidate.rank) &&
      earlierCandidates.some(other => getShotTimes(other.run).length <= maxShotCount)
  })
}
