import Papa from 'papaparse'

import { collapseSpaces } from './cells/text.js'
import { CsvError } from './csvError.js'
import { CSV_LIMITS, assertByteCount } from './limits.js'
import { detectTableLayout, isFilledCell } from './tableLayout.js'

const CHUNK_LENGTH = 256 * 1024
const UNIT_CELL_PATTERN = /^\W{0,4}(?:(s|secs?|seconds|ms|milliseconds|yds?|yards|m|[dmy]+\W[dm]+\W[dy]+)\W{0,4})?$/i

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

/** Calls `onRow(cells, index)` for every row, and awaits `onProgress` between chunks. */
function parseInChunks (text, delimiter, onRow, onProgress) {
  let rowCount = 0

  async function handleChunk ({ data, errors, meta }, parser) {
    parser.pause()
    // An error past the chunk's complete rows belongs to a partial row, which the next chunk parses again.
    const quoteError = errors.find(error => error.row < data.length)
    if (quoteError) throw new CsvError('unbalancedQuote', { row: rowCount + quoteError.row + 1 })
    for (const cells of data) onRow(cells, rowCount++)
    await onProgress?.(meta.cursor / text.length)
    parser.resume()
  }

  return new Promise((resolve, reject) => Papa.parse(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk: (results, parser) => handleChunk(results, parser).catch(reject),
    complete: resolve
  }))
}

/**
 * Reads a file into `{ delimiter, headers, headerCellCount, rows }`, or rejects with a CsvError. Each row is
 * `{ number, cells }`, numbered as a spreadsheet shows it. Titles, empty rows and repeated headers are left out,
 * and a row of units below the header becomes part of `headers`.
 */
export async function readTable (bytes, onProgress) {
  assertByteCount(bytes.length)
  const text = decodeText(bytes).replace(/\r\n?/g, '\n')
  // UTF-16 without a byte order mark is valid UTF-8 in which every other character is NUL.
  if (text.slice(0, 16).includes('\0')) throw new CsvError('notUtf8')

  const { delimiter, headerIndex, isPadded } = detectTableLayout(text)
  // Papa Parse takes a quotation mark after a space as part of the cell.
  const tableText = isPadded ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text
  const rows = []
  let headerCells = []
  let columnCount = 0

  const isHeader = cells =>
    headerCells.length > 0 && headerCells.every((header, index) => header === (cells[index] ?? '').trim())

  await parseInChunks(tableText, delimiter, (cells, index) => {
    if (index < headerIndex || !cells.some(isFilledCell) || isHeader(cells)) return
    if (cells.length > columnCount) columnCount = Math.max(columnCount, cells.findLastIndex(isFilledCell) + 1)
    if (columnCount > CSV_LIMITS.columnCount) throw new CsvError('tooManyColumns', { max: CSV_LIMITS.columnCount })
    if (index === headerIndex) headerCells = cells.map(cell => cell.trim())
    else rows.push({ number: index + 1, cells })
    if (rows.length > CSV_LIMITS.rowCount) throw new CsvError('tooManyRows', { max: CSV_LIMITS.rowCount })
  }, onProgress)

  const unitCells = rows[0]?.cells.every(cell => UNIT_CELL_PATTERN.test(cell)) ? rows.shift().cells : []
  if (rows.length === 0) throw new CsvError('noRows')
  const headers = Array.from({ length: columnCount }, (_, index) => formatHeader(headerCells[index], unitCells[index]))
  return { delimiter, headers, headerCellCount: headerCells.length || rows[0].cells.length, rows }
}
