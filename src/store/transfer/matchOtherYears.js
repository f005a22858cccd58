// Matches a sheet with dates such as `4-Mar` that was imported with a different `year` option.

import { group, sum } from 'd3-array'

import { getDayDigits, getIdPrefix, getYearCode, hasFingerprint, shiftYear } from './fingerprints.js'
import { MIN_FOUND_FRACTION } from './matchRevisedRows.js'

// The sheets of two years can share fewer rows than this by chance.
const MIN_FOUND_ROW_COUNT = 3

/** The `[row, run]` pairs that are equal if each of `rows` is `yearCount` years later. */
function pairRows (rows, runs, yearCount) {
  const runsByPrefix = group(runs, run => getIdPrefix(run.id))
  return rows.map(row => [row, runsByPrefix.get(shiftYear(row.idPrefix, yearCount))?.pop()]).filter(([, run]) => run)
}

/** Adds to `knownRunsByRow` the rows without a stated year that match nearly all runs of their days in another year. */
export async function matchOtherYears (allRows, knownRuns, knownRunsByRow, onProgress) {
  const rows = allRows.filter(row => row.idPrefix && row.context.stated.day.isYearAnswered)
  if (rows.length === 0) return
  const pairedRuns = new Set(knownRunsByRow.values())
  const unpairedRuns = knownRuns.filter(run => hasFingerprint(run.id) && !pairedRuns.has(run))
  const runsByDay = group(unpairedRuns, run => getDayDigits(run.id))
  const rowDays = [...new Set(rows.map(row => getDayDigits(row.idPrefix)))]
  const [runYears, rowYears] = [[...runsByDay.keys()], rowDays].map(days => [...new Set(days.map(getYearCode))])

  const pairLists = []
  for (const yearCount of new Set(runYears.flatMap(runYear => rowYears.map(rowYear => runYear - rowYear)))) {
    const runs = rowDays.flatMap(day => runsByDay.get(shiftYear(day, yearCount)) ?? [])
    const pairs = pairRows(rows.filter(row => !knownRunsByRow.has(row)), runs, yearCount)
    if (pairs.length >= MIN_FOUND_FRACTION * runs.length) pairLists.push(pairs)
    await onProgress?.(1)
  }

  const proposedRunsByRow = new Map(pairLists.flat())
  const foundCount = sum(rows, row => knownRunsByRow.has(row) || proposedRunsByRow.has(row))
  if (foundCount >= Math.min(MIN_FOUND_ROW_COUNT, rows.length / 2)) {
    proposedRunsByRow.forEach((run, row) => knownRunsByRow.set(row, run))
  }
}
