// The day totals and leading results of docs/statistics.md over plain arrays. It imports nothing from the app.

import { groups, mean, sort, sum } from 'd3-array'

import { getComparison, getMetricValues, getRoundCount, isBestEligible, isParOnly } from './referenceRun.js'
import { filterSessions, getDrillKey } from './referenceStats.js'

/** The sessions that match, guests included, newest first, each with its `day` and all its `runs`. */
export const selectHistory = (log, filter) =>
  filterSessions(log, filter).map(session => ({ ...session, runs: session.savedRuns })).reverse()

export function computeDayTotals (log, filter) {
  const ownSessions = selectHistory(log, filter).filter(session => !session.isGuest && session.runs.length > 0)
  return groups(ownSessions.reverse(), session => session.day).map(([day, sessions]) => {
    const runs = sessions.flatMap(session => session.runs)
    return {
      day,
      drillCount: new Set(sessions.map(getDrillKey)).size,
      runCount: runs.length,
      liveRoundCount: sum(sessions, session => session.mode === 'live' ? sum(session.runs, getRoundCount) : 0),
      isPracticeDay: runs.some(run => run.status === 'complete' || isParOnly(run)),
      firearmName: log.firearms.find(({ id }) => sessions.every(session => session.firearmId === id))?.name ?? null
    }
  })
}

/** `{ shotCount, distance, runs, values }` for each comparison among the complete `runs` that have `metric`. */
function groupRuns (runs, metric) {
  const getValues = run => run.status === 'complete' ? getMetricValues(run, runs, metric) : []
  return groups(runs.filter(run => getValues(run).length > 0), run => JSON.stringify(getComparison(run, runs)))
    .map(([key, group]) => ({ ...JSON.parse(key), runs: group, values: group.flatMap(getValues) }))
}

const getLargestGroup = (runs, metric) =>
  sort(groupRuns(runs, metric), group => group.runs.length, group => group.shotCount, group => group.distance).at(-1)

/** The `[name, value]` that a session with these saved `runs` leads with, or null. */
export function computeLeadingValue (runs) {
  const completeRuns = runs.filter(run => run.status === 'complete')
  const getValues = (selectedRuns, metric) => selectedRuns.flatMap(run => getMetricValues(run, runs, metric))

  const hitFactors = getValues(completeRuns, 'hitFactor')
  if (hitFactors.length > 0) return ['bestHitFactor', Math.max(...hitFactors)]

  if (runs.filter(isParOnly).length > completeRuns.length) {
    const parsMs = runs.filter(run => run.status !== 'aborted').flatMap(run => run.parMs ?? [])
    return [new Set(parsMs).size > 1 ? 'lowestPar' : 'par', Math.min(...parsMs)]
  }

  const largestGroup = getLargestGroup(runs, 'total')
  if (largestGroup && largestGroup.shotCount !== 1) {
    const eligibleTotalsMs = getValues(largestGroup.runs.filter(run => isBestEligible(run, runs)), 'total')
    return eligibleTotalsMs.length > 0
      ? ['bestTotal', Math.min(...eligibleTotalsMs)]
      : ['averageTotal', mean(largestGroup.values)]
  }

  const firstShotsMs = getValues(completeRuns, 'firstShot')
  return firstShotsMs.length > 0 ? ['bestFirstShot', Math.min(...firstShotsMs)] : null
}

/** The two averages that Home compares for `session` (of selectHistory), or null. */
export function computeChangeValues (log, session, metric) {
  const largestGroup = getLargestGroup(session.runs, metric)
  if (!largestGroup || session.isGuest) return null
  const { mode, day } = session
  const filter = { mode, firearmId: session.firearmId ?? 'none', drillKey: session.drillType.trim().toLowerCase() }
  const baselineGroups = selectHistory(log, filter)
    .filter(other => !other.isGuest && other.day < day)
    .flatMap(other => groupRuns(other.runs, metric))
    .filter(group => group.shotCount === largestGroup.shotCount && group.distance === largestGroup.distance)
  return [mean(largestGroup.values), mean(baselineGroups.slice(0, 20).flatMap(group => group.values)) ?? null]
}
