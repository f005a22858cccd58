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
  const hasSplitTime = delimiter === ',' && columns.some(({ key, columnIndex, unit }) =>
    TIME_COLUMN_KEYS.includes(key) && unit === 's' && /^\s*\d+,\d+(?:\s|s|$)/.test(`${cells[columnIndex]},${cells[columnIndex + 1]}`))
  if (hasSplitTime || cells.slice(headerCellCount).some(isFilledCell)) throw new CsvError('tooManyCells')
}

/** Parses a row's non-empty cells into an object by column key. */
export function parseCells (table, columns, cells) {
  assertCellCount(table, columns, cells)
  const isExportedRow = columns.some(({ key, columnIndex }) => key === 'sessionId' && cells[columnIndex])
  const values = {}
  let emptyShotColumn = null
  for (const column of columns) {
    const text = getCellText(cells[column.columnIndex] ?? '', column.type, isExportedRow)
    if (column.key === 'shotTimesMs') {
      // Closing the gap would turn a later shot into the first, or two splits into one.
      if (text === '') emptyShotColumn ??= column
      else if (emptyShotColumn) throw new CsvError('missingShot', { column: emptyShotColumn.header })
    }
    if (text === '') continue
    try {
      const value = column.type.parse(text, column)
      values[column.key] = values[column.key]?.concat(value) ?? value
    } catch (error) {
      const value = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text
      if (error instanceof CsvError) Object.assign(error.details, { column: column.header, value })
      throw error
    }
  }
  return values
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
  if (!HIT_TYPES.some(hitType => hitType in values)) return null
  const hitCounts = Object.fromEntries(HIT_TYPES.map(hitType => [hitType, values[hitType] ?? 0]))
  return { powerFactor: values.powerFactor ?? defaultPowerFactor, ...hitCounts }
}

/** Converts a row's values to a run without shot records. Returns null for the row of an exported session that has no runs. */
export function createRunDraft (values, defaultPowerFactor) {
  const { firstShotMs, totalMs, shotTimesMs } = getRunTimes(values)
  const { removedShotTimesMs = [], status = 'complete' } = values
  const earliestMs = firstShotMs ?? totalMs

  if (earliestMs === null && values.sessionId && !values.status && !values.runId) return null
  if (earliestMs === null && status === 'complete') throw new CsvError('missingTime')
  // Spreadsheets show 0 for a time that was never entered, and it would become the personal best.
  if (earliestMs === 0 && !values.runId) throw new CsvError('zeroTime')
  if (shotTimesMs.length + removedShotTimesMs.length > LIMITS.shotsPerRun) throw new CsvError('tooManyShots', { max: LIMITS.shotsPerRun })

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
