// Parses the times of a table with several runs per row.

import { LIMITS } from '@beepmark/protocol'
import { range } from 'd3-array'

import { splitDurationList } from '../cells/durations.js'
import { RUN_TIME_KEYS } from '../columns.js'
import { hasOrdinalHeader } from '../seriesLayout.js'
import { createRowParser } from './rowValues.js'

const NO_TIMES = { firstShotMs: undefined, totalMs: undefined }

/** Returns a function that gives the `{ values, error }` of each run in `timeColumns`, without its row's values. */
function createRunParser (table, timeColumns, { hasLists, hasDrillColumn }) {
  const parseCells = createRowParser(table, timeColumns)
  const [{ index, unit, ranks, header }] = timeColumns
  // A header that names no kind of time names the drill.
  const isDrillHeader = ranks.size === 0 && !hasDrillColumn && !hasOrdinalHeader(timeColumns[0])
  const labels = isDrillHeader && { drillType: header.slice(0, LIMITS.drillNameLength) }
  return cells => (hasLists ? splitDurationList(cells[index]?.trim() ?? '', unit) : [cells[index]])
    .map(text => parseCells(Object.assign([...cells], { [index]: text })))
    .filter(run => run.values)
    .map(({ values, error }) => ({ values: { ...NO_TIMES, ...labels, ...values }, error }))
}

/**
 * As `createRowParser`, adding `runs`: the `{ values, error }` of each run in the row. The nth run has the nth First
 * shot column and the nth Total column. A sole time column may hold a list.
 */
export function createSeriesParser (table, columns) {
  const timeColumnLists = RUN_TIME_KEYS.map(key => columns.filter(column => column.key === key))
  const options = {
    hasLists: timeColumnLists.flat().length === 1,
    hasDrillColumn: columns.some(column => column.key === 'drillType')
  }
  const runParsers = range(Math.max(...timeColumnLists.map(list => list.length))).map(index =>
    createRunParser(table, timeColumnLists.flatMap(list => list[index] ?? []), options))
  const parseSharedCells = createRowParser(table, columns.filter(column => !RUN_TIME_KEYS.includes(column.key)))

  return function parseCells (cells) {
    const row = parseSharedCells(cells)
    const runs = runParsers.flatMap(parseRuns => parseRuns(cells))
    return row.error || runs.length === 0 ? row : { values: { ...runs[0].values, ...row.values }, error: null, runs }
  }
}
