import { getCellText } from './cells/cellTypes.js'
import { matchTimeOfDay } from './cells/dates.js'
import { normalizeKeyword } from './cells/text.js'
import { COLUMNS, COLUMNS_BY_KEY, TIME_COLUMN_KEYS } from './columns.js'
import { CsvError } from './csvError.js'

const SAMPLE_ROW_COUNT = 200
const MAX_HEADER_LENGTH = 100
const BRACKETS_PATTERN = /[([][^)\]]*[)\]]/g
const UNIT_SUFFIX_PATTERN = /(?:in)?(?:milliseconds|msecs?|ms|seconds|secs?|s)$/
const NUMBERED_SHOT_PATTERN = /^shot\d+(?:time)?$/
// As a run time, 03:00 or more would exceed the limit of two minutes.
const MIN_UNAMBIGUOUS_CLOCK_MS = 3 * 3_600_000

const COLUMN_NAMES = COLUMNS.map(column => [column, [normalizeKeyword(column.header), ...column.synonyms]])

/** The header's normalized names, with and without its unit. */
function getHeaderNames (header) {
  if (header.length > MAX_HEADER_LENGTH || /[([](?:min(?:ute)?s?|h|hours?|yds?|yards|m|meters)[)\]]/i.test(header))
    return []
  const name = normalizeKeyword(header.replace(BRACKETS_PATTERN, ''))
  return [name, name.replace(UNIT_SUFFIX_PATTERN, '')]
}

/**
 * The columns that `header` can name, as `{ column, rank }`. Rank 0 is the column's own header, and synonyms follow.
 */
export function findHeaderCandidates (header) {
  return (
    getHeaderNames(header)
      .map(name =>
        COLUMN_NAMES.map(([column, names]) => ({ column, rank: names.indexOf(name) })).filter(({ rank }) => rank >= 0)
      )
      .find(candidates => candidates.length > 0) ?? []
  )
}

/** Whether `cells` name a date column and a time column, as the header of a table of runs does. */
export function isHeaderRow (cells) {
  const keys = cells.flatMap(findHeaderCandidates).map(({ column }) => column.key)
  return getMissingColumnCode(keys) === null
}

function getHeaderUnit (header) {
  return /(?:[^a-z]|shot|time|times|total|draw|par)(?:ms|msecs?|milliseconds?)[^a-z]*$/i.test(header) ? 'ms' : 's'
}

/** The date order that a header such as `Date (dd/mm/yyyy)` states, or null. */
export function getHeaderDateOrder (header) {
  if (/\bd+\W?m+\W?y+\b/i.test(header)) return 'dayFirst'
  return /\bm+\W?d+\W?y+\b/i.test(header) ? 'monthFirst' : null
}

/** The first non-empty cells of a column. */
export function getSampleCells (table, columnIndex) {
  return table.rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells[columnIndex]?.trim()).filter(Boolean)
}

function isParsable (text, type) {
  try {
    type.parse(text, { unit: 's' })
    return true
  } catch (error) {
    if (error instanceof CsvError) return false
    throw error
  }
}

function isClockColumn (texts) {
  return (
    texts.every(text => /[:m]/i.test(text)) &&
    texts.some(text => matchTimeOfDay(text)?.clockMs >= MIN_UNAMBIGUOUS_CLOCK_MS)
  )
}

// A synonym can mean something else: "Time" may hold the time of day, and "Draw" the start position.
function isContentPlausible (table, columnIndex, { key, type }) {
  const texts = getSampleCells(table, columnIndex).map(cell => getCellText(cell, type)).filter(Boolean)
  if (texts.length === 0 || type.isText) return true
  if (key.endsWith('Ms')) return texts.some(text => /\d/.test(text)) && !isClockColumn(texts)
  return texts.some(text => isParsable(text, type))
}

/**
 * Assigns the table's columns by their headers. `columnKeys` holds a column key or null for each. `duplicateHeader`
 * names a date or time header that occurs twice, which the user has to resolve.
 */
export function matchHeaders (table) {
  const numberedShotFlags = table.headers.map(header =>
    getHeaderNames(header).some(name => NUMBERED_SHOT_PATTERN.test(name))
  )
  const hasShotColumns = numberedShotFlags.filter(Boolean).length > 1
  const columnKeys = numberedShotFlags.map(isNumberedShot => hasShotColumns && isNumberedShot ? 'shotTimesMs' : null)

  const candidates = table.headers
    .flatMap((header, columnIndex) => findHeaderCandidates(header).map(candidate => ({ ...candidate, columnIndex })))
    .filter(({ column, rank, columnIndex }) => rank === 0 || isContentPlausible(table, columnIndex, column))
    .sort((a, b) => a.rank - b.rank || a.columnIndex - b.columnIndex)

  const assignedRanks = new Map()
  let duplicateHeader = null
  for (const { column: { key }, rank, columnIndex } of candidates) {
    if (columnKeys[columnIndex]) continue
    if (!columnKeys.includes(key)) {
      columnKeys[columnIndex] = key
      assignedRanks.set(key, rank)
    } else if (assignedRanks.get(key) === rank && ['date', ...TIME_COLUMN_KEYS].includes(key)) {
      duplicateHeader = table.headers[columnIndex]
    }
  }
  return { columnKeys, duplicateHeader }
}

/** Returns `columnKeys` with `key` moved to `columnIndex`. Only shot times may come from several columns. */
export function assignColumn (columnKeys, columnIndex, key) {
  return columnKeys.map((currentKey, index) => {
    if (index === columnIndex) return key
    return currentKey === key && key !== 'shotTimesMs' ? null : currentKey
  })
}

/** The error code for a required column that `columnKeys` lacks, or null. */
export function getMissingColumnCode (columnKeys) {
  if (!columnKeys.includes('date')) return 'missingDateColumn'
  return TIME_COLUMN_KEYS.some(key => columnKeys.includes(key)) ? null : 'missingTimeColumn'
}

/** The assigned columns that import reads, as `{ key, type, columnIndex, header, unit }`. */
export function getImportedColumns (table, columnKeys) {
  return columnKeys.flatMap((key, columnIndex) => {
    const column = COLUMNS_BY_KEY[key]
    const header = table.headers[columnIndex]
    return column?.type.parse
      ? [{ key, type: column.type, columnIndex, header: header || column.header, unit: getHeaderUnit(header) }]
      : []
  })
}
