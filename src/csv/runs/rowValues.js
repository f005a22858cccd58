import { getCellText } from '../cells/cellTypes.js'
import { COLUMNS_BY_KEY, LIST_COLUMN_KEYS, TIME_COLUMN_KEYS } from '../columns.js'
import { CsvError } from '../csvError.js'
import { isFilledCell } from '../table/headerRow.js'

const MAX_QUOTED_LENGTH = 40

/** The assigned columns with their `key` and `type`. Numbered columns of one key are in the order of their numbers. */
export function getAssignedColumns (table, columnKeys) {
  return [...new Set(columnKeys)].filter(Boolean).flatMap(key => {
    const { type, header } = COLUMNS_BY_KEY[key]
    const columns = table.columns
      .filter(column => columnKeys[column.index] === key)
      .map(column => ({ ...column, key, type, header: column.header || header }))
    return columns.every(column => column.number !== null) ? columns.sort((a, b) => a.number - b.number) : columns
  })
}

// An unquoted decimal comma splits one time into two cells, each of which may be valid by itself.
function hasTooManyCells ({ delimiter, headerCellCount }, columns, cells) {
  if (cells.length <= headerCellCount) return false
  const isSplitTime = ({ key, index, unit }) =>
    TIME_COLUMN_KEYS.includes(key) &&
    unit !== 'ms' &&
    /^\s*\d+,\d+(?:\s|s|$)/.test(`${cells[index]},${cells[index + 1]}`)
  return (delimiter === ',' && columns.some(isSplitTime)) || cells.slice(headerCellCount).some(isFilledCell)
}

/** A reader keeps its column's latest result, because most cells repeat the one above. */
function createColumnReader (column, index, columns) {
  const { key, index: cellIndex } = column
  const continuesList = LIST_COLUMN_KEYS.includes(key) && columns[index - 1]?.key === key
  return { column, key, cellIndex, continuesList, cell: '', value: undefined, error: null }
}

/** Sets `reader.value` or `reader.error` from `cell`. The value of a cell that holds none is undefined. */
function parseCell (reader, cell, isExportedRow) {
  const { column } = reader
  const text = getCellText(cell, column.type, isExportedRow)
  reader.cell = cell
  reader.value = undefined
  reader.error = null
  // Timers write 0 where no par was set.
  if (text === '' || (column.key === 'parMs' && /^0(?:[.,]0+)?$/.test(text))) return
  try {
    reader.value = column.type.parse(text, column)
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const value = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text
    reader.error = { code: error.code, details: { ...error.details, column: column.header, value } }
  }
}

/**
 * Returns a function that parses a row's cells into `{ values, error }`. `values` has a property for each assigned key,
 * or is null if no cell holds anything. `error` is `{ code, details }` of the first invalid cell, or null.
 */
export function createRowParser (table, columns) {
  const sessionIdIndex = columns.find(column => column.key === 'sessionId')?.index
  const emptyValues = Object.fromEntries(columns.map(column => [column.key, undefined]))
  const [sheetReaders, exportReaders] = [false, true].map(() => columns.map(createColumnReader))

  return function parseCells (cells) {
    const isExportedRow = sessionIdIndex !== undefined && Boolean(cells[sessionIdIndex])
    const readers = isExportedRow ? exportReaders : sheetReaders
    const values = { ...emptyValues }
    let error = hasTooManyCells(table, columns, cells) ? { code: 'tooManyCells', details: {} } : null
    let hasValue = false

    for (let index = 0; index < readers.length; index++) {
      const reader = readers[index]
      const cell = cells[reader.cellIndex] ?? ''
      if (reader.cell !== cell) parseCell(reader, cell, isExportedRow)
      if (cell === '') continue
      if (reader.value === undefined) {
        error ??= reader.error
        continue
      }
      const { key } = reader
      hasValue = true
      if (!reader.continuesList) {
        values[key] = reader.value
        continue
      }
      // Closing a gap would turn a later shot into the first, or two splits into one.
      if (readers[index - 1].value === undefined && key !== 'runNumber' && reader.value.some(Boolean)) {
        error ??= { code: 'missingShot', details: { column: readers[index - 1].column.header } }
      }
      values[key] = (values[key] ?? []).concat(reader.value)
    }
    return { values: hasValue || error ? values : null, error }
  }
}
