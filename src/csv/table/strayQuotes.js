import { matchDate } from '../cells/dates.js'

// Joining the output in blocks bounds the memory that millions of short strings would take.
const BLOCK_PART_COUNT = 10_000
// Exceeds the quote count of any valid cell, and bounds the regular expression's stack depth.
const MAX_ESCAPED_QUOTE_COUNT = 20_000

/** Returns a function that gives the cells of the line at an index of `text`, if it has `cellCount` without quoting. */
function createLineReader (text, delimiter, cellCount) {
  let lineEnd = -1
  let cells = []
  return function getLineCells (index) {
    if (index > lineEnd) {
      const newlineIndex = text.indexOf('\n', index)
      lineEnd = newlineIndex < 0 ? text.length : newlineIndex
      cells = text.slice(text.lastIndexOf('\n', index - 1) + 1, lineEnd).split(delimiter, cellCount + 1)
    }
    return cells.length === cellCount ? cells : null
  }
}

/**
 * Quotes each cell that starts with a quotation mark without being a quoted cell: `"Fast" run`, `"unclosed`, or a ditto
 * mark. Papa Parse would join it with all cells up to the next closing mark. `cellCount` is that of the header.
 */
export function escapeStrayQuotes (text, delimiter, cellCount = 0) {
  const quotedCellPattern = new RegExp(`"[^"]*(?:""[^"]*){0,${MAX_ESCAPED_QUOTE_COUNT}}" *(?=[${delimiter}\\n]|$)`, 'y')
  const plainCellPattern = new RegExp(`[^${delimiter}\\n]*`, 'y')
  const getLineCells = createLineReader(text, delimiter, cellCount)

  function matchAt (pattern, index) {
    pattern.lastIndex = index
    return pattern.exec(text)?.[0]
  }

  /** Whether the quotation marks of a well-formed `quotedCell` are two unrelated literal characters. */
  function isAccidentalPair (quotedCell, plainCell, index) {
    const newlineIndex = quotedCell.indexOf('\n')
    if (newlineIndex < 0) return plainCell === '"' && getLineCells(index) !== null
    const nextCells = getLineCells(index) && getLineCells(index + newlineIndex + 1)
    return nextCells !== null && (plainCell === '"' || nextCells.some(matchDate))
  }

  const blocks = []
  const parts = []
  let copiedLength = 0
  for (let index = text.indexOf('"'); index >= 0; index = text.indexOf('"', index + 1)) {
    if (index > 0 && text[index - 1] !== delimiter && text[index - 1] !== '\n') continue
    const quotedCell = matchAt(quotedCellPattern, index)
    const plainCell = matchAt(plainCellPattern, index)
    if (quotedCell && !isAccidentalPair(quotedCell, plainCell, index)) {
      index += quotedCell.length
    } else {
      parts.push(text.slice(copiedLength, index), `"${plainCell.split('"').join('""')}"`)
      if (parts.length >= BLOCK_PART_COUNT) blocks.push(parts.splice(0).join(''))
      index += plainCell.length
      copiedLength = index
    }
  }
  return [...blocks, ...parts, text.slice(copiedLength)].join('')
}
