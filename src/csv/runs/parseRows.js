import { ABORTED_NAMES } from '../cells/keywordTypes.js'
import { TIME_COLUMN_KEYS } from '../columns.js'
import { isHeaderRow } from '../table/headers.js'
import { isSummaryLabel, readRows } from '../table/readTable.js'
import { isDurationColumn } from '../table/samples.js'
import { createBlockFiller } from './blockValues.js'
import { completeDates, isIncompleteDate } from './dateColumn.js'
import { createRowParser } from './rowValues.js'
import { createSeriesParser } from './runSeries.js'

// After this many dated rows, a last row without a date is a summary row (a sum or an average), not a run.
const MIN_DATED_ROW_COUNT = 3
const ABORTED_PATTERN = new RegExp(String.raw`^\s*(?:${ABORTED_NAMES.join('|')})\s*$`, 'i')
const RUN_VALUE_KEYS = [...TIME_COLUMN_KEYS, 'notes', 'timerEvent']

const isAbortedCell = (cell, { name }) =>
  ABORTED_PATTERN.test(cell) || (ABORTED_NAMES.includes(name) && /^(?:y|yes|true|1|x)$/i.test(cell))
const hasRunValue = values => RUN_VALUE_KEYS.some(key => values[key] !== undefined)

/** The columns of numbers that another choice of columns could have read as the first shot or the total. */
function findNumberColumns (table, columns) {
  const readKeys = ['date', 'firstShotMs', 'shotTimesMs']
  const readIndexes = columns.filter(({ key }) => readKeys.includes(key)).map(({ index }) => index)
  return table.columns.filter(column => !readIndexes.includes(column.index) && isDurationColumn(column))
}

/** The columns that name or number a row. A cell such as `Average` in one of them marks a dated row as a summary. */
function findNameColumns (table, columns) {
  const isCounter = ({ header, ranks }) =>
    /^(?:#|n[or]\.?)$/i.test(header) || ranks.has('runNumber') || ranks.has('shotNumber')
  return [...columns.filter(({ key }) => key === 'drillType'), ...table.columns.filter(isCounter)]
}

/**
 * Calls `onRow({ number, values, error, otherNumbers })` for each row that holds anything, with the values of its block
 * filled in and `values.date.day` set. `otherNumbers` holds its numeric cells, separated by tabs. A row of several runs
 * also has the `runs` of `createSeriesParser`.
 */
export async function parseRows (table, columns, options, onRow, onProgress) {
  const [dateColumn, sessionIdColumn, catalogColumn] = ['date', 'sessionId', 'catalogRecord']
    .map(key => columns.find(column => column.key === key))
  const numberColumns = findNumberColumns(table, columns)
  const nameColumns = findNameColumns(table, columns)
  const remarkColumns = table.columns.filter(({ index }) => (options.columnKeys[index] ?? 'notes') === 'notes')
  const parseCells = (options.layout.rowKind === 'series' ? createSeriesParser : createRowParser)(table, columns)
  const fillCells = createBlockFiller(columns, options.layout)
  let otherHeaderRow = null
  let daysByRow = null
  let blockDay = null
  let datedRowCount = 0
  let hasBlocks = false
  // Each row is buffered until the next one determines whether it is a block heading or the last row.
  let previousRow = null

  function parseRow (number, cells) {
    // Below a different header the columns have other meanings, although their cells may still parse.
    if (/^\D+$/.test(cells[dateColumn.index] ?? '') && isHeaderRow(cells)) otherHeaderRow ??= number
    if (otherHeaderRow) return { number, values: {}, error: { code: 'otherTable', details: { row: otherHeaderRow } } }
    const isExported = Boolean(cells[sessionIdColumn?.index] || cells[catalogColumn?.index])
    if (!isExported && nameColumns.some(({ index }) => isSummaryLabel(cells[index]))) return { values: null }

    const continuesBlock = !isExported && fillCells(cells)
    const { values, error, runs } = parseCells(cells)
    if (!isExported && values && remarkColumns.some(column => isAbortedCell(cells[column.index], column))) {
      values.status = 'aborted'
    }
    const isHeading = !isExported && !error && values !== null && !hasRunValue(values)
    const otherNumbers = isExported
      ? ''
      : numberColumns.map(({ index, unit }) => (cells[index] ?? '') + (unit === 'ms' ? unit : '')).join('\t')
    return { number, values, error, runs, otherNumbers, continuesBlock, isHeading }
  }

  function setDay (row) {
    const { date } = row.values
    if (!isIncompleteDate(date)) {
      date.day ??= date.days[0]
      return
    }
    if (!row.continuesBlock) blockDay = daysByRow.get(row.number)
    row.values.date = blockDay ? { day: blockDay, timeOfDay: date.timeOfDay } : undefined
    if (!blockDay) row.error ??= { code: 'missingLeapDay', details: {} }
  }

  function addRow (row) {
    if (row.values.date) setDay(row)
    if (previousRow) {
      if (!(previousRow.isHeading && !previousRow.continuesBlock && row.continuesBlock)) onRow(previousRow)
      hasBlocks ||= previousRow.continuesBlock
      datedRowCount++
    }
    previousRow = row
  }

  // Most files have complete dates, so the date column is read by itself only once an incomplete date occurs.
  let interruptedRow = null
  function handleRow ({ number, cells }) {
    const row = number <= interruptedRow?.number ? { values: null } : parseRow(number, cells)
    if (!daysByRow && row.values?.date && isIncompleteDate(row.values.date)) interruptedRow = row
    else if (row.values) addRow(row)
    return row !== interruptedRow
  }

  await readRows(table, handleRow, onProgress)
  if (interruptedRow) {
    daysByRow = await completeDates(table, dateColumn, options, () => onProgress?.(0))
    addRow(interruptedRow)
    await readRows(table, handleRow, onProgress)
  }
  if (previousRow?.continuesBlock && !hasBlocks && datedRowCount >= MIN_DATED_ROW_COUNT) {
    previousRow.error ??= { code: 'missingDate', details: {} }
  }
  if (previousRow) onRow(previousRow)
}
