import { HIT_TYPES, LIMITS } from '@beepmark/protocol'

import { getCellText } from './cells/cellTypes.js'
import { TIME_COLUMN_KEYS } from './columns.js'
import { CsvError } from './csvError.js'
import { isFilledCell } from './tableLayout.js'

const MAX_QUOTED_LENGTH = 40
// A time that was rounded or cut to hundredths still agrees with its shot.
const ROUNDING_TOLERANCE_MS = 10
const SUMMARY_LABEL_PATTERN = /^\s*(?:(?:grand |sub)?totals?|sum|averages?|avg|mean|median|best|min|max)\W*$/i

/** Whether the row is a spreadsheet's own total or average, which has a label in its first cell and no date. */
export function isSummaryRow (cells, dateColumnIndex) {
  return !/\d/.test(cells[dateColumnIndex]) && SUMMARY_LABEL_PATTERN.test(cells.find(isFilledCell))
}

// An unquoted decimal comma splits one time into two cells, each of which may be valid by itself.
function assertCellCount ({ delimiter, headerCellCount }, columns, cells) {
  if (cells.length <= headerCellCount) return
  const hasSplitTime =
    delimiter === ',' &&
    columns.some(
      ({ key, columnIndex, unit }) =>
        TIME_COLUMN_KEYS.includes(key) &&
        unit === 's' &&
        /^\s*\d+,\d+(?:\s|s|$)/.test(`${cells[columnIndex]},${cells[columnIndex + 1]}`)
    )
  if (hasSplitTime || cells.slice(headerCellCount).some(isFilledCell)) throw new CsvError('tooManyCells')
}

/** The cell's value, or undefined if it holds none. */
function parseCell (cell, column, isExportedRow) {
  const text = getCellText(cell, column.type, isExportedRow)
  try {
    return text === '' ? undefined : column.type.parse(text, column)
  } catch (error) {
    const value = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text
    if (error instanceof CsvError) Object.assign(error.details, { column: column.header, value })
    throw error
  }
}

/** Returns a function that parses a row's cells into an object by column key, or into null if no cell has a value. */
export function createRowParser (table, columns) {
  const sessionIdIndex = columns.find(column => column.key === 'sessionId')?.columnIndex
  const emptyValues = Object.fromEntries(columns.map(column => [column.key, undefined]))
  // Most cells repeat the one above, and are parsed only once.
  const previousResults = columns.map(() => ({}))

  return function parseCells (cells) {
    assertCellCount(table, columns, cells)
    const isExportedRow = Boolean(cells[sessionIdIndex])
    let values = null
    let emptyShotColumn = null

    columns.forEach((column, index) => {
      const cell = cells[column.columnIndex] ?? ''
      if (previousResults[index].cell !== cell || previousResults[index].isExportedRow !== isExportedRow) {
        previousResults[index] = { cell, isExportedRow, value: parseCell(cell, column, isExportedRow) }
      }
      const { value } = previousResults[index]
      if (column.key === 'shotTimesMs') {
        // Closing the gap would turn a later shot into the first, or two splits into one.
        if (value === undefined) emptyShotColumn ??= column
        else if (emptyShotColumn) throw new CsvError('missingShot', { column: emptyShotColumn.header })
      }
      if (value === undefined) return
      values ??= { ...emptyValues }
      values[column.key] = values[column.key]?.concat(value) ?? value
    })
    return values
  }
}

function getRunTimes ({ firstShotMs = null, totalMs = null, shotTimesMs = [] }) {
  if (shotTimesMs.length === 0) {
    if (firstShotMs !== null && totalMs !== null && totalMs < firstShotMs) throw new CsvError('totalBeforeFirstShot')
    return { firstShotMs, totalMs, shotTimesMs }
  }
  const isMismatch = (timeMs, shotMs) => timeMs !== null && Math.abs(timeMs - shotMs) >= ROUNDING_TOLERANCE_MS
  if (shotTimesMs.some((timeMs, index) => timeMs < shotTimesMs[index - 1])) throw new CsvError('shotsOutOfOrder')
  if (isMismatch(firstShotMs, shotTimesMs[0])) throw new CsvError('firstShotMismatch')
  if (isMismatch(totalMs, shotTimesMs.at(-1))) throw new CsvError('totalMismatch')
  return { firstShotMs: shotTimesMs[0], totalMs: shotTimesMs.at(-1), shotTimesMs }
}

function getScore (values, defaultPowerFactor) {
  if (HIT_TYPES.every(hitType => values[hitType] === undefined)) return null
  const score = { powerFactor: values.powerFactor ?? defaultPowerFactor }
  for (const hitType of HIT_TYPES) score[hitType] = values[hitType] ?? 0
  return score
}

/**
 * Converts a row's values to a run without shot records. Returns null for the row of an exported session that has no
 * runs.
 */
export function createRunDraft (values, defaultPowerFactor) {
  const { firstShotMs, totalMs, shotTimesMs } = getRunTimes(values)
  const { removedShotTimesMs = [], status = 'complete' } = values
  const earliestMs = firstShotMs ?? totalMs

  if (earliestMs === null && values.sessionId && !values.status && !values.runId) return null
  if (earliestMs === null && status === 'complete') throw new CsvError('missingTime')
  // Spreadsheets show 0 for a time that was never entered, and it would become the personal best.
  if (earliestMs === 0 && !values.runId) throw new CsvError('zeroTime')
  if (shotTimesMs.length + removedShotTimesMs.length > LIMITS.shotsPerRun)
    throw new CsvError('tooManyShots', { max: LIMITS.shotsPerRun })

  const isSingleShot = shotTimesMs.length <= 1 && firstShotMs !== null && (totalMs ?? firstShotMs) === firstShotMs
  return {
    id: values.runId ?? null,
    firstShotMs,
    totalMs,
    shotTimesMs,
    removedShotTimesMs,
    status: status === 'noShots' && earliestMs !== null ? 'complete' : status,
    shotMode: values.shotMode ?? (isSingleShot ? 'single' : 'multi'),
    source: values.source ?? 'import',
    score: getScore(values, defaultPowerFactor),
    beepTimeMs: values.beepAt?.timeMs,
    parMs: values.parMs,
    expectedShotCount: values.expectedShotCount,
    reloadShots: values.reloadShots,
    transitionShots: values.transitionShots,
    sensitivity: values.sensitivity,
    startDelayMs: values.startDelayMs,
    isStartEstimated: values.isStartEstimated
  }
}
