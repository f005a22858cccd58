// Parses and classifies the sampled cells of a column. Each array has one element per sampled row.

import { BUILT_IN_DRILLS, findDrillByName } from '../../domain/drills.js'
import { getCellText, shotTimesType } from '../cells/cellTypes.js'
import { matchDate, matchTimeOfDay } from '../cells/dates.js'
import { ROUNDING_TOLERANCE_MS, matchDuration, splitDurationList } from '../cells/durations.js'
import { COLUMNS_BY_KEY } from '../columns.js'
import { CsvError } from '../csvError.js'

// As a run time, 03:00 or more would exceed the limit of two minutes.
const MIN_UNAMBIGUOUS_CLOCK_MS = 3 * 3_600_000
const MAX_TIME_LIST_LENGTH = 2000
const DITTO_PATTERN = /^\s*(?:["“”„″〃^]|''|,,|-+ ?(?:"|\|\||\/\/) ?-+|ditto|same|same as above)\s*$/i

/** The columns whose header can name one of `keys`. */
export const findColumns = (table, ...keys) => table.columns.filter(column => keys.some(key => column.ranks.has(key)))

export const isDittoCell = cell => DITTO_PATTERN.test(cell)

/** The column's cells that hold a value of their own. */
export function getFilledTexts (column) {
  return column.texts.filter(text => getCellText(text, shotTimesType) && !isDittoCell(text))
}

/** The cells parsed as column `key`. An empty or invalid cell gives undefined. */
export function getSampleValues (column, key) {
  const { type } = COLUMNS_BY_KEY[key]
  return column.texts.map(cell => {
    const text = getCellText(cell, type)
    try {
      return text ? type.parse(text, column) : undefined
    } catch (error) {
      if (error instanceof CsvError) return undefined
      throw error
    }
  })
}

/** The times in each cell, without range checks. An empty or invalid cell gives an empty array. */
function getSampleTimeLists ({ texts, unit }) {
  return texts.map(cell => {
    if (cell === '' || cell.length > MAX_TIME_LIST_LENGTH) return []
    const items = splitDurationList(getCellText(cell, shotTimesType), unit)
    const timesMs = items.map(item => matchDuration(item, unit))
    return timesMs.includes(null) ? [] : timesMs
  })
}

/** The time in each cell that holds exactly one, else undefined. */
export function getSampleTimes (column) {
  return getSampleTimeLists(column).map(timesMs => timesMs.length === 1 ? timesMs[0] : undefined)
}

/** Each sampled row's non-zero times in `columns`, or undefined if it has none. */
export function getSeriesTimes (columns) {
  const listsByColumn = columns.map(getSampleTimeLists)
  return listsByColumn[0].map((_, index) => {
    const timesMs = listsByColumn.flatMap(lists => lists[index]).filter(Boolean)
    return timesMs.length > 0 ? timesMs : undefined
  })
}

export const isBuiltInDrillName = text => Boolean(findDrillByName(BUILT_IN_DRILLS, text))

export const hasDecimals = column => getFilledTexts(column).some(text => /[.,]\d*[1-9]/.test(text))

export function isClockColumn (column) {
  const texts = getFilledTexts(column)
  return texts.every(text => /[:m]/i.test(text)) &&
    texts.some(text => matchTimeOfDay(text)?.clockMs >= MIN_UNAMBIGUOUS_CLOCK_MS)
}

/** Whether the column holds durations, and not words, times of day or Unix times. */
export function isDurationColumn (column) {
  return getSampleTimeLists(column).some(timesMs => timesMs.length > 0) &&
    !isClockColumn(column) &&
    !getFilledTexts(column).every(text => /^\d{10}|\//.test(text) && matchDate(text))
}

/** `roundingCount` is the number of rounded values whose sum or difference is compared. */
export function isSameTime (timeMs, otherTimeMs, roundingCount = 1) {
  return Math.abs(timeMs - otherTimeMs) < ROUNDING_TOLERANCE_MS * roundingCount
}

/**
 * Whether `predicate(...values)` is true for more than half of the rows in which each of `valueLists` has a value.
 */
export function isTrueOfMostRows (valueLists, predicate) {
  const rows = valueLists[0]
    .map((_, index) => valueLists.map(values => values[index]))
    .filter(values => !values.includes(undefined))
  return rows.filter(values => predicate(...values)).length > rows.length / 2
}
