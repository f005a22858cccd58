import { getHeaderPowerFactor } from '../cells/keywordTypes.js'
import { isFilledCell } from '../table/headerRow.js'
import { isDittoCell } from '../table/samples.js'

const BLOCK_KEYS = ['mode', 'firearmName', 'drillType', 'powerFactor', 'distance', 'runNumber']
// In a row with its own date, an empty cell in these columns means "No" or "unknown" and is not inherited.
const DATELESS_BLOCK_KEYS = ['isDry', 'isLive', 'isGuest', 'timeOfDay']

const getDayText = dateCell => dateCell.replace(/\d\d?:\d\d.*/, '').trim()

/**
 * Returns a function that mutates a row's inherited cells to the previous row's values: a ditto mark in any column, and
 * an empty date or label within one day. That function returns whether the date was inherited.
 */
export function createBlockFiller (columns, { blockColumnIndexes }) {
  const findIndex = key => columns.find(column => column.key === key)?.index
  const [dateIndex, drillIndex] = ['date', 'drillType'].map(findIndex)
  const blockColumns = columns
    .filter(({ key }) => BLOCK_KEYS.includes(key) || DATELESS_BLOCK_KEYS.includes(key))
    .map(column => ({
      ...column,
      spansDates: BLOCK_KEYS.includes(column.key) && blockColumnIndexes.includes(column.index) &&
        !getHeaderPowerFactor(column)
    }))
  let previousCells = []

  return function fillCells (cells) {
    const isEmpty = index => !isFilledCell(cells[index] ?? '')
    const hasOwnDate = !isEmpty(dateIndex) && !isDittoCell(cells[dateIndex])
    for (const { index } of columns) {
      if (previousCells[index] && isDittoCell(cells[index])) cells[index] = previousCells[index]
    }
    if (!hasOwnDate) cells[dateIndex] = previousCells[dateIndex] ?? ''

    for (const { key, index, spansDates } of blockColumns.filter(column => isEmpty(column.index))) {
      const isSameBlock = !hasOwnDate ||
        (spansDates && getDayText(cells[dateIndex]) === getDayText(previousCells[dateIndex] ?? ''))
      const isOtherDrill = !isEmpty(drillIndex) && cells[drillIndex] !== previousCells[drillIndex]
      if (isSameBlock && !(key === 'distance' && isOtherDrill)) cells[index] = previousCells[index] ?? ''
    }
    previousCells = cells
    return !hasOwnDate
  }
}
