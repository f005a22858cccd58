import { greatest } from 'd3-array'
import Papa from 'papaparse'

import { matchDate } from '../cells/dates.js'
import { CSV_LIMITS } from '../limits.js'
import { describeHeader } from './headers.js'
import { findHeadingKeys } from './headingRows.js'
import { escapeStrayQuotes } from './strayQuotes.js'

// A tie goes to the earlier delimiter, because commas also occur inside numbers.
const DELIMITERS = ['\t', ';', '|', ',']
const PREVIEW_LENGTH = 64 * 1024
const PREVIEW_ROW_COUNT = 50

export const isFilledCell = cell => cell.trim() !== ''

function describeRow (cells, index) {
  const filledCells = cells.slice(0, CSV_LIMITS.columnCount).filter(isFilledCell)
  const hasDate = filledCells.some(matchDate)
  const knownHeaderCount = hasDate ? 0 : filledCells.filter(cell => describeHeader(cell).ranks.size > 0).length
  return {
    cells,
    index,
    hasDate,
    knownHeaderCount,
    filledCellCount: filledCells.length,
    isPadded: cells.slice(1).every(cell => cell.startsWith(' '))
  }
}

function evaluateDelimiter (text, delimiter) {
  const rows = Papa.parse(escapeStrayQuotes(text, delimiter), { delimiter, newline: '\n' }).data
    .map((cells, index) => [cells, index])
    .filter(([cells]) => cells.some(isFilledCell))
    .slice(0, PREVIEW_ROW_COUNT)
    .map(([cells, index]) => describeRow(cells, index))
  if (rows.length === 0) return { delimiter, headerIndex: -1, score: 0 }

  const { cells, index, knownHeaderCount, isPadded } = greatest(rows, row => row.knownHeaderCount)
  if (knownHeaderCount > 1) {
    const headingKeys = findHeadingKeys(rows.map(row => row.cells), cells)
    const score = 1 + knownHeaderCount
    return { delimiter, headerIndex: index, cellCount: cells.length, isPadded, headingKeys, score }
  }

  // Without known headers, the header is the last row of several cells above the first date.
  const multiCellRows = rows.filter(row => row.filledCellCount > 1)
  const dataIndex = multiCellRows.findIndex(row => row.hasDate)
  if (dataIndex >= 0) return { delimiter, headerIndex: multiCellRows[dataIndex - 1]?.index ?? -1, score: 2 }
  return { delimiter, headerIndex: (multiCellRows[0] ?? rows[0]).index, score: multiCellRows.length > 0 ? 1 : 0 }
}

/**
 * Finds `{ delimiter, headerIndex, cellCount, isPadded, headingKeys }`. `headerIndex` is -1 without a header, and
 * `isPadded` is set if a space follows each delimiter of the header. The delimiter that gives the most known headers is
 * selected, because Papa Parse's detection compares cell counts and fails on title rows and decimal commas.
 */
export function findHeaderRow (text) {
  return greatest(
    DELIMITERS.map(delimiter => evaluateDelimiter(text.slice(0, PREVIEW_LENGTH), delimiter)),
    result => result.score
  )
}
