// "Faster or slower" and "A drill's page" of docs/statistics.md, from single runs. It imports nothing from the app.

import { greatest, groups, max, mean, min, quantile, range, sort, sum } from 'd3-array'

import { getComparison, getMetricValues, isParOnly } from './referenceRun.js'
import { createPoint, getSamples, selectSessions } from './referenceStats.js'

const PARTS = ['firstShot', 'split', 'transition', 'reload']

const getAge = (day, endDay) => (Date.parse(endDay) - Date.parse(day)) / 86_400_000
const groupBy = (items, getKey) => groups(items, getKey).map(([, group]) => group)
const selectWithMetric = (sessions, metric) => sessions.filter(session => getSamples(session, metric).length > 0)
const countRuns = sessions => sum(sessions, session => session.runs.length)

const exceedsNoise = (squaredT, degreesOfFreedom) =>
  (1 - 2 / (8 * degreesOfFreedom + 3)) ** 2 * degreesOfFreedom * Math.log(1 + squaredT / degreesOfFreedom) >= 2.88 ** 2

function getDirection (metric, hundredths) {
  const names = metric === 'hitFactor' ? ['lower', 'unchanged', 'higher'] : ['faster', 'unchanged', 'slower']
  return names[Math.sign(hundredths) + 1]
}

function compareSessions (sessionGroups, metric) {
  const dayGroups = sessionGroups.map(sessions => groupBy(selectWithMetric(sessions, metric), session => session.day)
    .map(day => day.flatMap(session => {
      const { runCount, value } = createPoint(getSamples(session, metric), metric)
      return Array(runCount).fill(value)
    })))
  const [days, baselineDays] = dayGroups
  const [value = null, baselineValue = null] = dayGroups.map(group => mean(group.flat()))
  const residuals = dayGroups.flatMap(group =>
    group.map(day => ({ runCount: day.length, square: ((mean(day) / mean(group.flat()) - 1) || 0) ** 2 })))
  const degreesOfFreedom = residuals.length - dayGroups.filter(group => group.length > 0).length
  const runsPerDay = Math.ceil(days.flat().length / days.length)

  function isDifferent (extraDayCount) {
    const sizeGroups = [
      [...days.map(day => day.length), ...Array(extraDayCount).fill(runsPerDay)],
      baselineDays.map(day => day.length)
    ]
    return [
      sum(residuals, ({ square }) => square) * sum(sizeGroups, sizes => sum(sizes, size => (size / sum(sizes)) ** 2)),
      sum(residuals, ({ square, runCount }) => square * runCount) * sum(sizeGroups, sizes => 1 / sum(sizes))
    ].every(scaledVariance => exceedsNoise(
      ((value - baselineValue) / mean([value, baselineValue])) ** 2 * degreesOfFreedom / scaledVariance,
      degreesOfFreedom + extraDayCount
    ))
  }

  function getStatus () {
    if (baselineDays.flat().length < 5) return ['noBaseline', 5 - baselineDays.flat().length]
    if (days.flat().length < 5) return ['undecided', 5 - days.flat().length]
    if (degreesOfFreedom < 2) return ['undecided', (2 - degreesOfFreedom) * runsPerDay]
    const scale = metric === 'hitFactor' ? 100 : 0.1
    const hundredths = Math.round(value * scale) - Math.round(baselineValue * scale)
    const extraDayCount = hundredths === 0 ? -1 : range(5).findIndex(isDifferent)
    if (extraDayCount > 0) return ['undecided', extraDayCount * runsPerDay]
    return [getDirection(metric, extraDayCount === 0 ? hundredths : 0), 0]
  }

  const [status, missingRunCount] = getStatus()
  return { metric, value, baselineValue, status, missingRunCount }
}

/** `points` are a chart's, each with a `stratum`. */
export function computeTrend (points, metric) {
  const strata = groupBy(points, point => point.stratum).filter(stratum => stratum.length > 1)
  const observations = strata.flatMap(stratum => {
    const values = stratum.map(point => point.value)
    const [lower, upper] = [quantile(values, 0.25), quantile(values, 0.75)]
    const isOutlier = value => values.length >= 8 &&
      (metric === 'hitFactor' ? lower - value : value - upper) > Math.max(3 * (upper - lower), upper / 2)
    const limit = (metric === 'hitFactor' ? min : max)(values.filter(value => !isOutlier(value)))
    const getValue = point => isOutlier(point.value) ? limit : point.value
    const level = mean(stratum, getValue)
    const center = mean(stratum, point => points.indexOf(point))
    return stratum.map(point =>
      ({ day: point.day, level, x: points.indexOf(point) - center, y: (getValue(point) / level - 1) || 0 }))
  })
  const days = groupBy(observations, ({ day }) => day).map(day => [mean(day, ({ x }) => x), mean(day, ({ y }) => y)])
  const degreesOfFreedom = Math.min(days.length - 2, observations.length - strata.length - 1)
  if (degreesOfFreedom < 2) return { status: 'undecided' }
  const [xx, xy, yy] = [[0, 0], [0, 1], [1, 1]].map(([first, second]) => sum(days, day => day[first] * day[second]))
  const difference = xy / xx * (points.length - 1) * mean(observations, ({ level }) => level)
  const squaredT = degreesOfFreedom * xy ** 2 / Math.max(0, xx * yy - xy ** 2)
  const hundredths = Math.round(difference * (metric === 'hitFactor' ? 100 : 0.1))
  if (hundredths === 0 || !exceedsNoise(squaredT * (1 + 4 / days.length), degreesOfFreedom + 4)) {
    return { status: 'unchanged' }
  }
  return {
    difference,
    status: exceedsNoise(squaredT, degreesOfFreedom) ? getDirection(metric, hundredths) : 'undecided'
  }
}

function limitToSharedFirearm (sessionGroups) {
  const candidates = sessionGroups[0].toReversed()
    .map(({ firearmId }) => sessionGroups.map(sessions => sessions.filter(session => session.firearmId === firearmId)))
  const countShared = ([first, second]) => Math.min(countRuns(first), countRuns(second))
  return greatest(candidates.filter(candidate => countShared(candidate) >= 5), countShared) ?? sessionGroups
}

function limitToOverlap (sessionGroups) {
  const endDay = min(sessionGroups, sessions => max(sessions, session => session.day))
  return sessionGroups.map(group => group.filter(({ day }) => getAge(day, endDay) < 90 && getAge(day, endDay) >= -30))
}

function computePeriodChanges (sessions, today) {
  const periods = range(12).map(index => sessions.filter(({ day }) => Math.floor(getAge(day, today) / 30) === index))
  const baseline = [3, 4, 2, 5, 1].map(index => periods[index]).find(period => countRuns(period) >= 5) ?? periods[3]
  const sessionGroups = limitToSharedFirearm([...new Set([periods[0], baseline, ...periods])])
  return [...PARTS, 'total'].map(metric => compareSessions(sessionGroups, metric)).filter(({ value }) => value !== null)
}

function listAttempts (session, shotCount) {
  return groupBy(session.runs, run => run.attemptId ?? run).flatMap(runs => {
    const getValues = metric => runs.flatMap(run => getMetricValues(run, session.savedRuns, metric))
    const isLabeled = getValues('total').length === 1 && PARTS.flatMap(getValues).length >= shotCount &&
      new Set(runs.map(run => run.stringIndex)).size === runs.length
    const times = Object.fromEntries([...PARTS, 'total'].map(metric => [metric, sum(getValues(metric))]))
    return isLabeled ? [{ ...times, day: session.day, order: session.day + runs.at(-1).beepAt + runs.at(-1).id }] : []
  })
}

function computeWeakness (allSessions, shotCount) {
  const sessions = selectWithMetric(allSessions, 'total')
    .filter(session => PARTS.slice(1).some(part => getSamples(session, part).length > 0))
  if (sessions.length === 0 || shotCount === 1) return null
  const attempts = sort(sessions.filter(session => session.firearmId === sessions.at(-1).firearmId)
    .flatMap(session => listAttempts(session, shotCount)), attempt => attempt.order).slice(-80)
  if (attempts.length < 20) return { status: 'undecided', missingRunCount: 20 - attempts.length }

  const getExcess = (group, baseline, name) => mean(group, run => run[name]) - mean(baseline, run => run[name])
  const bestQuarter = sort(attempts, run => run.total).slice(0, Math.round(attempts.length / 4))
  const getLoss = name => getExcess(attempts, bestQuarter, name)
  const [part, ...otherParts] = sort(PARTS.filter(name => sum(attempts, run => run[name]) > 0), name => -getLoss(name))
  const isFound = otherParts.every(otherPart => {
    const scores = attempts.map(run => {
      const sameDay = attempts.filter(other => other.day === run.day)
      const getResidual = name =>
        run[name] - quantile(sameDay.length > 2 ? sameDay : attempts, 0.5, other => other[name])
      return Math.sign(getResidual('total')) * (getResidual(part) - getResidual(otherPart))
    })
    return sum(scores) / Math.sqrt(sum(scores, score => score ** 2)) > [2.5, 2.05, 1.8][otherParts.length - 1]
  })
  return isFound ? { status: 'found', part, lossMs: getLoss(part) } : { status: 'balanced', lossMs: getLoss('total') }
}

/** The statistics of a drill's page for one `variant`, `mode` and chart `metric`. */
export function computeDrillProgress (log, { drillKey, today, variant, mode, metric }) {
  const sessions = selectSessions(log, { drillKey }).map(session => {
    const runs = session.savedRuns.filter(run => {
      const { shotCount, distance } = getComparison(run, session.savedRuns)
      return shotCount === variant.shotCount && distance === variant.distance
    })
    return { ...session, runs: runs.filter(run => run.status === 'complete'), parRuns: runs.filter(isParOnly) }
  })
  const limitToChart = group =>
    group.filter(session => getAge(session.day, today) < 120 || group.slice(-24).includes(session))
  const selectMode = (group, name) => group.filter(session => session.mode === name)

  const allParSessions = limitToChart(sessions.filter(session => session.parRuns.length > 0))
  const parSessions = selectMode(allParSessions, allParSessions.at(-1)?.mode)
  const par = parSessions.length === 0 ? null : {
    points: parSessions.map(({ id, parRuns }) => ({ sessionId: id, value: min(parRuns, run => run.parMs) })),
    reports: parSessions.map(({ parRuns }) => parRuns.map(run => run.reportedParResult).filter(Boolean))
      .filter(results => results.length > 0)
      .map(results => ({ runCount: results.length, madeCount: results.filter(result => result === 'made').length }))
  }
  if (!metric) return { par, timed: null }

  const metricSessions = selectWithMetric(sessions, metric)
  const points = limitToChart(metricSessions).map(session =>
    ({ ...createPoint(getSamples(session, metric), metric), stratum: session.mode + session.firearmId }))
  const modeGroups = ['dry', 'live'].map(name => selectMode(metricSessions, name))
  const [firearmSessions, ...otherFirearms] = [mode, 'live', 'dry']
    .map(name => selectMode(metricSessions, name).filter(session => session.firearmId).reverse())
    .map(group => groupBy(group, session => session.firearmId)).find(firearms => firearms.length > 1) ?? []
  const modeSessions = selectMode(sessions, mode).filter(session => session.runs.length > 0)
  const changes = computePeriodChanges(modeSessions, today)
  const timed = {
    points,
    trend: computeTrend(points, metric),
    periods: { changes: changes.filter(change => change.metric !== 'total' || variant.shotCount !== 1) },
    firearmGaps: otherFirearms.map(group => compareSessions(limitToOverlap([firearmSessions, group]), metric)),
    weakness: computeWeakness(modeSessions, variant.shotCount)
  }
  if (modeGroups.every(group => group.length > 0)) {
    timed.modeGap = compareSessions(limitToSharedFirearm(limitToOverlap(modeGroups)), metric)
  }
  return { par, timed }
}
