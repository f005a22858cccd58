import { pairs, sum } from 'd3-array'
import { isExists } from 'date-fns/isExists'

import { dateType, getCellText } from '../cells/cellTypes.js'
import { DATE_ORDERS, convertToTimeMs, matchDate } from '../cells/dates.js'
import { CsvError } from '../csvError.js'
import { getHeaderDateOrder } from '../table/headers.js'
import { readRows } from '../table/readTable.js'

// A step of at least this many months against the sheet's sort direction is a year rollover.
const MIN_ROLLOVER_MONTH_COUNT = 6
// The rollover threshold for a sheet with too few dates to determine its sort direction.
const MIN_UNDIRECTED_ROLLOVER_MONTH_COUNT = 10

/** Whether a result of `matchDate` depends on the other dates of its column, or on an answer of the user. */
export const isIncompleteDate = match => match.days.length > 1 || match.isYearMissing === true

async function readDates (table, column, onProgress) {
  const matches = new Map()
  const dates = []
  await readRows(table, ({ number, cells }) => {
    const text = getCellText(cells[column.index] ?? '', dateType)
    if (!matches.has(text)) matches.set(text, matchDate(text))
    if (matches.get(text)) dates.push({ row: number, text, match: matches.get(text), day: null })
  }, onProgress)
  return dates
}

/** Gives the first date `firstYear`, and each later one the year that continues the order of the sheet. */
function assignYears (dates, firstYear) {
  const steps = pairs(dates, (a, b) => b.day.monthIndex - a.day.monthIndex + (b.day.day - a.day.day) / 31)
  const direction = Math.sign(sum(steps.filter(step => Math.abs(step) < MIN_ROLLOVER_MONTH_COUNT), Math.sign))
  const isRollover = step => direction === 0
    ? Math.abs(step) >= MIN_UNDIRECTED_ROLLOVER_MONTH_COUNT
    : step * direction <= -MIN_ROLLOVER_MONTH_COUNT
  let year = firstYear
  dates.forEach((date, index) => {
    if (index > 0 && isRollover(steps[index - 1])) year -= Math.sign(steps[index - 1])
    date.day = isExists(year, date.day.monthIndex, date.day.day) ? { ...date.day, year, isYearAnswered: true } : null
  })
}

/**
 * Reads the whole date column, and returns by row number the day of each incomplete date, or null if its year lacks
 * that day. An ambiguous date follows the unambiguous dates with the same separator if those agree, else `dateOrder`.
 * Rejects with 'ambiguousDate' or 'missingYear' if it needs `dateOrder` or `year` and that is undefined.
 */
export async function completeDates (table, column, { dateOrder, year }, onProgress) {
  const dates = await readDates(table, column, onProgress)
  const provenOrders = new Set(dates.map(({ match }) => match.separator + match.dateOrder))

  function selectDay ({ row, text, match: { days, separator, isYearMissing } }) {
    if (days.length === 1) return days[0]
    const orders = DATE_ORDERS.filter(order => provenOrders.has(separator + order))
    const order = orders.length === 1 ? orders[0] : dateOrder ?? getHeaderDateOrder(column.header)
    if (order) return days[DATE_ORDERS.indexOf(order)]
    const [dayFirst, monthFirst] = days.map(day => convertToTimeMs(day))
    throw new CsvError('ambiguousDate', { row, value: text, isYearMissing, timesMs: { dayFirst, monthFirst } })
  }

  const incompleteDates = dates.filter(date => isIncompleteDate(date.match))
  for (const date of incompleteDates) date.day = selectDay(date)
  const yearlessDates = incompleteDates.filter(date => date.match.isYearMissing)
  if (yearlessDates.length > 0 && !year) {
    const [{ row, text, day }] = yearlessDates
    throw new CsvError('missingYear', { row, value: text, monthIndex: day.monthIndex, day: day.day })
  }
  assignYears(yearlessDates, year)
  return new Map(incompleteDates.map(date => [date.row, date.day]))
}
