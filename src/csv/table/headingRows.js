// A heading row, such as `Drill: Pair` or a lone date, gives the rows below it a value for which they have no column.

import { matchDate } from '../cells/dates.js'
import { describeHeader } from './headers.js'

const LABELED_VALUE_PATTERN = /^([^:\d]+):[: ]*(.+)$/
const NUMBER_PATTERN = /^\d+[.,]?\d*$/

const getNameCell = text => !NUMBER_PATTERN.test(text) && !matchDate(text) && text

// By column key, a function that gives the cell for a heading's text, or a falsy value if the text is no such value.
const CELL_GETTERS = {
  date: text => !NUMBER_PATTERN.test(text) && matchDate(text) && text,
  mode: text => !/live.*dry|dry.*live/i.test(text) && /\b(?:live|dry)\W?fire|^(?:live|dry)$/i.exec(text)?.[0],
  firearmName: getNameCell,
  drillType: getNameCell
}
const UNLABELED_KEYS = ['date', 'mode']

/** Returns `{ key, text }` if `cells` are a heading row, or undefined. */
export function matchHeading (cells) {
  const texts = cells.map(cell => cell.trim()).filter(Boolean)
  if (texts.length > 2 || !cells[0].trim()) return undefined
  const [, label, text = texts[0]] = LABELED_VALUE_PATTERN.exec(texts.join(':')) ?? []
  if (!label && texts.length > 1) return undefined
  const keys = label ? [...describeHeader(label).ranks.keys()] : UNLABELED_KEYS
  return keys.map(key => ({ key, text: CELL_GETTERS[key]?.(text) })).find(heading => heading.text)
}

/** The column keys for which `rows` have a heading row and no column. */
export function findHeadingKeys (rows, headerCells) {
  const tableCells = rows.filter(cells => !matchHeading(cells)).flat()
  const hasColumn = key => key === 'date'
    ? tableCells.some(matchDate) || headerCells.some(cell => describeHeader(cell).name.includes('date'))
    : headerCells.some(cell => describeHeader(cell).ranks.has(key)) ||
      (key === 'mode' && tableCells.some(cell => /^\s*(?:live|dry)\b/i.test(cell)))
  return [...new Set(rows.filter(cells => cells !== headerCells).map(cells => matchHeading(cells)?.key))]
    .filter(key => key && !hasColumn(key))
}
