import { max } from 'd3-array'
import Papa from 'papaparse'

import { matchDate } from '../cells/dates.js'
import { collapseSpaces } from '../cells/text.js'
import { COLUMNS_BY_KEY } from '../columns.js'
import { CsvError } from '../csvError.js'
import { CSV_LIMITS, assertByteCount } from '../limits.js'
import { findHeaderRow, isFilledCell } from './headerRow.js'
import { describeHeader } from './headers.js'
import { matchHeading } from './headingRows.js'
import { escapeStrayQuotes } from './strayQuotes.js'

const CHUNK_LENGTH = 64 * 1024
const SAMPLE_ROW_COUNT = 300
const UNIT_CELL_PATTERN = /^\W{0,4}(?:(s|secs?|seconds|ms|milliseconds|yds?|yards|m|[dmy]+\W[dm]+\W[dy]+)\W{0,4})?$/i
// A separator line, or the result of a formula over empty cells.
const BLANK_CELL_PATTERN = /^(?:[\s\-–—=_*`]*|0(?:[.,]0+)?%?|#[A-Z/0]+!|#N\/A)$/
const SUMMARY_LABEL_PATTERN = new RegExp(
  String.raw`^\s*(?:(?:grand|day|daily|session|overall) |sub)?(?:totals?|sum|averages?|avg|mean|median|best|worst|` +
  String.raw`fastest|slowest|min|max|sd|st(?:andar)?d?\.? ?dev(?:iation)?)(?:\.? (?:time|total|draw|split|run)s?)?\W*$`,
  'i'
)

function decodeText (bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new CsvError('notUtf8')
  }
}

function formatHeader (headerCell = '', unitCell = '') {
  const [, unit] = UNIT_CELL_PATTERN.exec(unitCell)
  return collapseSpaces(unit ? `${headerCell} (${unit})` : headerCell)
}

export const isSummaryLabel = cell => SUMMARY_LABEL_PATTERN.test(cell)

/** Whether the row is a spreadsheet's own total or average, which starts with such a label and has no date. */
function isSummaryRow (cells) {
  return isSummaryLabel(cells.find(isFilledCell)) && !cells.some(matchDate)
}

function hasMoreLines (text, maxLineCount) {
  let index = 0
  for (let lineCount = 0; lineCount < maxLineCount && index >= 0; lineCount++) index = text.indexOf('\n', index + 1)
  return index >= 0
}

/**
 * Calls `onRow({ number, cells })` for each data row, numbered as a spreadsheet shows it, until it returns false. Rows
 * are not retained, because their cells take ten times the memory of the text. `cells` starts with the latest heading
 * for each of `headingKeys`. Resolves to the header's cells.
 */
export function readRows ({ text, delimiter, headerIndex, headingKeys, unitRowNumber }, onRow, onProgress) {
  const headingCells = headingKeys.map(() => '')
  let headerCells = []
  let number = 0
  let dataRowCount = 0
  let emptyChunkCount = 0

  const isHeader = cells =>
    headerCells.length > 0 && headerCells.every((header, index) => header === (cells[index] ?? '').trim())

  function handleRow (cells) {
    number++
    if (number === unitRowNumber || cells.every(cell => BLANK_CELL_PATTERN.test(cell)) || isHeader(cells)) return true
    const heading = headingKeys.length > 0 && number !== headerIndex + 1 && matchHeading(cells)
    const headingIndex = headingKeys.indexOf(heading?.key)
    if (headingIndex >= 0) headingCells[headingIndex] = heading.text
    if (headingIndex >= 0 || number <= headerIndex) return true
    if (cells.length > CSV_LIMITS.columnCount && cells.findLastIndex(isFilledCell) >= CSV_LIMITS.columnCount) {
      throw new CsvError('tooManyColumns', { max: CSV_LIMITS.columnCount })
    }
    if (number === headerIndex + 1) {
      headerCells = cells.map(cell => cell.trim())
      return true
    }
    if (++dataRowCount > CSV_LIMITS.rowCount) throw new CsvError('tooManyRows', { max: CSV_LIMITS.rowCount })
    if (isSummaryRow(cells)) return true
    return onRow({ number, cells: headingCells.length > 0 ? [...headingCells, ...cells] : cells }) !== false
  }

  async function handleChunk ({ data, meta }, parser) {
    parser.pause()
    // Papa Parse parses an unfinished row again with each chunk, which takes quadratic time.
    emptyChunkCount = data.length === 0 ? emptyChunkCount + 1 : 0
    if (emptyChunkCount > 1) throw new CsvError('rowTooLong', { row: number + 1 })
    if (!data.every(handleRow)) return parser.abort()
    await onProgress?.(meta.cursor / text.length)
    parser.resume()
  }

  return new Promise((resolve, reject) => Papa.parse(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk: (results, parser) => handleChunk(results, parser).catch(reject),
    complete: () => resolve([...headingKeys.map(key => COLUMNS_BY_KEY[key].header), ...headerCells])
  }))
}

/**
 * Reads a file into a table for `readRows`, or rejects with a CsvError. Each of its `columns` has the fields of
 * `describeHeader` with `index`, `header` and `texts`, its trimmed cells in the first `sampleRowCount` rows. A row of
 * units below the header becomes part of `header`.
 */
export async function readTable (bytes, onProgress) {
  assertByteCount(bytes.length)
  const fileText = decodeText(bytes).replace(/\r\n?/g, '\n')
  // UTF-16 without a byte order mark is valid UTF-8 in which every other character is NUL.
  if (fileText.slice(0, 16).includes('\0')) throw new CsvError('notUtf8')

  const { delimiter, headerIndex, cellCount, isPadded, headingKeys = [] } = findHeaderRow(fileText)
  // Papa Parse takes a quotation mark after a space as part of the cell.
  const unpaddedText = isPadded ? fileText.replaceAll(`${delimiter} "`, `${delimiter}"`) : fileText
  const source = { text: escapeStrayQuotes(unpaddedText, delimiter, cellCount), delimiter, headerIndex, headingKeys }

  const rows = []
  const mayExceedRowLimit = hasMoreLines(source.text, CSV_LIMITS.rowCount)
  const headerCells = await readRows(source, row => {
    if (rows.length < SAMPLE_ROW_COUNT) rows.push(row)
    return rows.length < SAMPLE_ROW_COUNT || mayExceedRowLimit
  }, onProgress)

  const unitRow = rows[0]?.cells.every(cell => UNIT_CELL_PATTERN.test(cell)) ? rows.shift() : null
  if (rows.length === 0) throw new CsvError('noRows')
  const columnCount = max([headerCells, ...rows.map(row => row.cells)], cells => cells.findLastIndex(isFilledCell) + 1)
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const header = formatHeader(headerCells[index], unitRow?.cells[index])
    return { ...describeHeader(header), index, header, texts: rows.map(row => row.cells[index]?.trim() ?? '') }
  })
  return {
    ...source,
    unitRowNumber: unitRow?.number,
    headerCellCount: headerCells.length || rows[0].cells.length,
    sampleRowCount: rows.length,
    columns
  }
}
