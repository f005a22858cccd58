// Detects a table with several runs per row, for findLayout.

import { mean, pairs, sum } from 'd3-array'

import { RUN_TIME_KEYS } from './columns.js'
import { isSummaryLabel } from './table/readTable.js'
import {
  findColumns, getFilledTexts, getSampleValues, getSeriesTimes, hasDecimals, isBuiltInDrillName, isSameTime,
  isTrueOfMostRows
} from './table/samples.js'

const MIN_SPLIT_MS = 100
// Run totals do not increase by MIN_SPLIT_MS in this fraction of this many pairs.
const MIN_RISING_FRACTION = 0.9
const MIN_RISING_PAIR_COUNT = 10
// Other numbered headers, such as "Time 2", may name shots or splits.
const RUN_NAME_PATTERN = /run|attempt|try|rep|string|trial|lauf|draw/

export const hasOrdinalHeader = column => /^\d+(?:st|nd|rd|th)?$/.test(column.name)

/** The columns that would each hold a run of their row: `Run 1`, `Draw 2`, a list under `Times`, or unknown ones. */
export function findSeriesColumns (table) {
  const isUnknown = column => (column.ranks.size === 0 || hasOrdinalHeader(column)) && !isSummaryLabel(column.header)
  return [
    findColumns(table, ...RUN_TIME_KEYS).filter(column => column.number !== null && !column.ranks.has('shotTimesMs')),
    table.columns.filter(column => column.name === 'times'),
    table.columns.filter(column => isUnknown(column) && hasDecimals(column))
  ].find(columns => columns.some(column => column.unit || hasDecimals(column))) ?? []
}

/** Returns `{ rowKind, isConclusive }`, or null if each row holds at most one run. */
export function matchSeries (table) {
  const columns = findSeriesColumns(table)
  // A hit factor is computed from the sum of a course's strings, which is then the run.
  const hasHitFactor = findColumns(table, 'hitFactor').some(column => getFilledTexts(column).length > 0)
  if (columns.length === 0 || hasHitFactor) return null

  const [{ name, number }] = columns
  const drillCount = columns.filter(column => isBuiltInDrillName(column.header)).length
  if (drillCount > 0) return { rowKind: 'series', isConclusive: drillCount === columns.length }
  if (number !== null && RUN_NAME_PATTERN.test(name)) return { rowKind: 'series', isConclusive: true }

  const timeLists = getSeriesTimes(columns).map(timesMs => timesMs?.length > 1 ? timesMs : undefined)
  const matchesColumn = (key, predicate) => findColumns(table, key).some(column =>
    !columns.includes(column) && isTrueOfMostRows([timeLists, getSampleValues(column, key)], predicate))
  const areTimes = number !== null || name === 'times' ||
    matchesColumn('totalMs', (timesMs, totalMs) => isSameTime(sum(timesMs), totalMs))

  const gapsMs = timeLists.flatMap(timesMs => pairs(timesMs ?? [], (earlierMs, laterMs) => laterMs - earlierMs))
  const isRising = mean(gapsMs, gapMs => gapMs >= MIN_SPLIT_MS) >= MIN_RISING_FRACTION
  const isOneRun = matchesColumn('totalMs', (timesMs, totalMs) => isSameTime(timesMs.at(-1), totalMs)) ||
    matchesColumn('firstShotMs', (timesMs, firstShotMs) => timesMs[0] < firstShotMs + MIN_SPLIT_MS) ||
    (isRising && matchesColumn('shotCount', (timesMs, shotCount) => timesMs.length === shotCount)) ||
    (isRising && gapsMs.length >= MIN_RISING_PAIR_COUNT) ||
    // Splits are much shorter than the first shot.
    isTrueOfMostRows([timeLists], timesMs => Math.min(...timesMs) < timesMs[0] / 2)
  return areTimes && gapsMs.length > 0 && !isOneRun ? { rowKind: 'series', isConclusive: false } : null
}
