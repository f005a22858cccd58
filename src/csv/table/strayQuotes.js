import { matchDate } from '../cells/dates.js'

// Bounds the work per quotation mark. A longer line is never taken for a typed row.
const MAX_LINE_LENGTH = 1000

function getLineCells (text, index, delimiter) {
  const before = text.slice(Math.max(0, index - MAX_LINE_LENGTH), index)
  const [after] = text.slice(index, index + MAX_LINE_LENGTH).split('\n', 1)
  return (before.slice(before.lastIndexOf('\n') + 1) + after).split(delimiter)
}

/**
 * Quotes each cell that starts with a quotation mark without being a quoted cell: `"Fast" run`, `"unclosed`, or a ditto
 * mark. Papa Parse would join it with all cells up to the next closing mark. `cellCount` is that of the header.
 */
export function escapeStrayQuotes (text, delimiter, cellCount) {
  const boundary = `[${delimiter}\\n]`
  const quotedCellPattern = new RegExp(`"[^"]*(?:""[^"]*)*" *(?=${boundary}|$)`, 'y')
  const plainCellPattern = new RegExp(`[^${delimiter}\\n]*`, 'y')

  function matchAt (pattern, index) {
    pattern.lastIndex = index
    return pattern.exec(text)?.[0]
  }

  /** Whether a well-formed `quotedCell` is two stray marks that happen to pair up. */
  function isAccidentalPair (quotedCell, plainCell, index) {
    const newlineIndex = quotedCell.indexOf('\n')
    if (plainCell !== '"' && newlineIndex < 0) return false
    const cells = getLineCells(text, index, delimiter)
    if (cells.length !== cellCount) return false
    if (newlineIndex < 0) return true
    const nextCells = getLineCells(text, index + newlineIndex + 1, delimiter)
    return nextCells.length === cellCount && (plainCell === '"' || nextCells.some(matchDate))
  }

  const parts = []
  let copiedLength = 0
  for (let index = text.indexOf('"'); index >= 0; index = text.indexOf('"', index + 1)) {
    if (index > 0 && text[index - 1] !== delimiter && text[index - 1] !== '\n') continue
    const quotedCell = matchAt(quotedCellPattern, index)
    const plainCell = matchAt(plainCellPattern, index)
    if (quotedCell && !isAccidentalPair(quotedCell, plainCell, index)) {
      index += quotedCell.length
    } else {
      parts.push(text.slice(copiedLength, index), plainCell === '"' ? '""""' : `"${plainCell.replaceAll('"', '""')}"`)
      index += plainCell.length
      copiedLength = index
    }
  }
  return parts.join('') + text.slice(copiedLength)
}
