import { millisecondsInDay } from 'date-fns/constants'

import { DEFAULT_DRILL_TYPE } from '../domain/drillNames.js'
import { processItems, scaleProgress } from './batches.js'
import { convertToTimeMs } from './cells/dates.js'
import { CsvError } from './csvError.js'
import { createDateColumnType } from './dateColumn.js'
import { getImportedColumns, getMissingColumnCode, isHeaderRow } from './headers.js'
import { createRowParser, createRunDraft, isSummaryRow } from './parseRow.js'
import { addRowToSession } from './sessionDrafts.js'

const MAX_DATE_LEAD_MS = 366 * millisecondsInDay

export const IMPORT_DEFAULTS = { mode: 'live', drillType: DEFAULT_DRILL_TYPE, powerFactor: 'minor' }

/**
 * Parses a table's rows into `{ sessions, errors, defaultedKeys }`: session drafts with their runs, `{ row, code,
 * details }` for each bad row, and the keys of `defaults` that some row needed. Rejects with a CsvError if a required
 * column is not assigned, or if day and month are ambiguous and `dateOrder` is not given.
 */
export async function parseTable (table, { columnKeys, dateOrder, nowMs, defaults = IMPORT_DEFAULTS }, onProgress) {
  const missingColumnCode = getMissingColumnCode(columnKeys)
  if (missingColumnCode) throw new CsvError(missingColumnCode)

  const columns = getImportedColumns(table, columnKeys)
  const dateColumn = columns.find(column => column.key === 'date')
  dateColumn.type = await createDateColumnType(table, dateColumn, dateOrder, scaleProgress(onProgress, 0, 0.2))

  const parseCells = createRowParser(table, columns)
  const sessionsByKey = new Map()
  const defaultedKeys = new Set()
  const errors = []
  let otherHeaderRow = null

  function addRow ({ number, cells }) {
    // Below a different header the columns have other meanings, although their cells may still parse.
    if (!/\d\d/.test(cells[dateColumn.columnIndex]) && isHeaderRow(cells)) otherHeaderRow ??= number
    if (otherHeaderRow) throw new CsvError('otherTable', { row: otherHeaderRow })
    const values = isSummaryRow(cells, dateColumn.columnIndex) ? null : parseCells(cells)
    if (!values) return
    if (!values.date) throw new CsvError('missingDate')
    if (!values.sessionId && convertToTimeMs(values.date.day) > nowMs + MAX_DATE_LEAD_MS)
      throw new CsvError('futureDate')
    const run = createRunDraft(values, defaults.powerFactor)
    if (run) run.rowNumber = number
    addRowToSession(sessionsByKey, values, run, defaults)
    if (!values.mode) defaultedKeys.add('mode')
    if (!values.drillType) defaultedKeys.add('drillType')
    if (run?.score && !values.powerFactor) defaultedKeys.add('powerFactor')
  }

  await processItems(table.rows, row => {
    try {
      addRow(row)
    } catch (error) {
      if (!(error instanceof CsvError)) throw error
      errors.push({ row: row.number, code: error.code, details: error.details })
    }
  }, scaleProgress(onProgress, 0.2, 1))

  return { sessions: [...sessionsByKey.values()], errors, defaultedKeys: [...defaultedKeys] }
}
