// The comparisons of a drill's page. Each takes `rows`, oldest first: one drill's sessions at one shot count and
// distance, as `{ sessionId, day, mode, firearmId, runCount }` with each metric's value and `${metric}RunCount`.

import { greatest, least, range, union } from 'd3-array'
import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'

import { MIN_RUN_COUNT, compareSamples } from './compareSamples.js'
import { PART_NAMES } from './findWeakness.js'
import { countRuns } from './samples.js'

const PERIOD_DAY_COUNT = 30
const NOISE_PERIOD_COUNT = 12
// Three periods before the current one, or the nearest period that has MIN_RUN_COUNT runs.
const BASELINE_PERIOD_INDEXES = [3, 4, 2, 5, 1]
const OVERLAP_DAY_COUNT = 90
const CHART_DAY_COUNT = 120
const MIN_CHART_POINT_COUNT = 24

const shiftDay = (day, dayCount) => formatISO(addDays(parseISO(day), dayCount), { representation: 'date' })
const selectDays = (rows, { firstDay, lastDay }) => rows.filter(row => row.day >= firstDay && row.day <= lastDay)
const selectFirearm = (rows, firearmId) => rows.filter(row => row.firearmId === firearmId)
const selectMetric = (rows, metric) => rows.filter(row => row[metric] !== null)
const listFirearmIds = rows => [...union(rows.map(row => row.firearmId).reverse())]

export const selectMode = (rows, mode) => rows.filter(row => row.mode === mode)

export function getSamples (rows, metric) {
  return selectMetric(rows, metric).map(row => ({
    sessionId: row.sessionId,
    day: row.day,
    mode: row.mode,
    stratum: row.mode + row.firearmId,
    runCount: row[`${metric}RunCount`],
    value: row[metric]
  }))
}

/** The rows with `metric` of the last CHART_DAY_COUNT days, or the latest MIN_CHART_POINT_COUNT if those are more. */
export function selectChartRows (rows, metric, today) {
  const firstDay = shiftDay(today, 1 - CHART_DAY_COUNT)
  return selectMetric(rows, metric)
    .filter((row, index, { length }) => row.day >= firstDay || index >= length - MIN_CHART_POINT_COUNT)
}

/** Limits `rowGroups` to the firearm that the first two share most, if it has MIN_RUN_COUNT runs in both. */
function selectSharedFirearm (rowGroups) {
  const [rows, baselineRows] = rowGroups
  const countSharedRuns = id => Math.min(countRuns(selectFirearm(rows, id)), countRuns(selectFirearm(baselineRows, id)))
  const firearmId = greatest(listFirearmIds(rows), countSharedRuns)
  if (countSharedRuns(firearmId) < MIN_RUN_COUNT) return rowGroups
  return rowGroups.map(groupRows => selectFirearm(groupRows, firearmId))
}

/**
 * Compares the last 30 days of one mode's `rows` with the baseline period, in each time that they have. Returns that
 * period's `firstDay` and `lastDay`, the compared `firearmIds`, and `changes` (compareSamples' results with `metric`).
 */
export function comparePeriods (rows, today) {
  const periods = range(NOISE_PERIOD_COUNT).map(index => ({
    firstDay: shiftDay(today, 1 - (index + 1) * PERIOD_DAY_COUNT),
    lastDay: shiftDay(today, -index * PERIOD_DAY_COUNT)
  }))
  const timedRows = rows.filter(row => row.runCount > 0)
  const periodRows = periods.map(period => selectDays(timedRows, period))
  const baselineIndex =
    BASELINE_PERIOD_INDEXES.find(index => countRuns(periodRows[index]) >= MIN_RUN_COUNT) ?? BASELINE_PERIOD_INDEXES[0]
  const rowGroups = selectSharedFirearm([...union([0, baselineIndex], periods.keys())].map(index => periodRows[index]))

  const changes = [...PART_NAMES, 'total'].map(metric => {
    const [samples, baselineSamples, ...otherGroups] = rowGroups.map(groupRows => getSamples(groupRows, metric))
    return { metric, ...compareSamples(samples, baselineSamples, { otherGroups }) }
  })
  return {
    ...periods[baselineIndex],
    firearmIds: listFirearmIds([...rowGroups[1], ...rowGroups[0]]),
    changes: changes.filter(change => change.value !== null)
  }
}

/**
 * Limits two non-empty groups to the days around the earlier of their last sessions, so that the other group's later
 * progress does not confound the comparison.
 */
function selectOverlap (rowGroups) {
  const endDay = least(rowGroups.map(rows => rows.at(-1).day))
  const days = { firstDay: shiftDay(endDay, 1 - OVERLAP_DAY_COUNT), lastDay: shiftDay(endDay, PERIOD_DAY_COUNT) }
  return rowGroups.map(rows => selectDays(rows, days))
}

function compareRows (rowGroups, metric) {
  const [samples, baselineSamples] = rowGroups.map(rows => getSamples(rows, metric))
  const days = rowGroups.flat().map(row => row.day).sort()
  return {
    ...compareSamples(samples, baselineSamples, { isTime: metric !== 'hitFactor' }),
    metric,
    runCount: countRuns(samples),
    baselineRunCount: countRuns(baselineSamples),
    firearmIds: listFirearmIds(rowGroups.flat()),
    firstDay: days[0],
    lastDay: days.at(-1)
  }
}

/** Compares dry fire with live fire in the first of `metrics` that both have, or returns null. */
export function compareModes (rows, metrics) {
  const splitByMode = metric => ['dry', 'live'].map(mode => selectMode(selectMetric(rows, metric), mode))
  const metric = metrics.find(name => splitByMode(name).every(modeRows => modeRows.length > 0))
  return metric ? compareRows(selectSharedFirearm(selectOverlap(splitByMode(metric))), metric) : null
}

/** Compares the latest firearm with each other one, in the first of `modes` in which two have `metric`. */
export function compareFirearms (rows, metric, modes) {
  for (const mode of modes) {
    const modeRows = selectMode(selectMetric(rows, metric), mode)
    const [firearmId, ...otherIds] = listFirearmIds(modeRows).filter(Boolean)
    if (otherIds.length === 0) continue
    return otherIds.map(baselineFirearmId => {
      const rowGroups = selectOverlap([firearmId, baselineFirearmId].map(id => selectFirearm(modeRows, id)))
      return { ...compareRows(rowGroups, metric), mode, firearmId, baselineFirearmId }
    })
  }
  return []
}
