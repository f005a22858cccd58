import { processItems } from './batches.js'
import { dateType, getCellText } from './cells/cellTypes.js'
import { DATE_ORDERS, convertToTimeMs, matchDate } from './cells/dates.js'
import { CsvError } from './csvError.js'
import { getHeaderDateOrder } from './headers.js'

/**
 * Reads a whole date column and returns a cell type that parses its cells to `{ day, timeOfDay }`. An ambiguous date
 * follows the unambiguous dates with the same separator if those agree, else `dateOrder`. Without one, this rejects
 * with 'ambiguousDate'.
 */
export async function createDateColumnType (table, { columnIndex, header }, dateOrder, onProgress) {
  const matches = new Map()
  const provenOrders = new Set()

  await processItems(table.rows, row => {
    const text = getCellText(row.cells[columnIndex] ?? '', dateType)
    if (matches.has(text)) return
    const match = matchDate(text)
    matches.set(text, match && { ...match, rowNumber: row.number })
    if (match?.dateOrder) provenOrders.add(match.separator + match.dateOrder)
  }, onProgress)

  function selectDay (text, { days, separator, rowNumber }) {
    if (days.length === 1) return days[0]
    const orders = DATE_ORDERS.filter(order => provenOrders.has(separator + order))
    const order = orders.length === 1 ? orders[0] : dateOrder ?? getHeaderDateOrder(header)
    if (order) return days[DATE_ORDERS.indexOf(order)]
    const [dayFirst, monthFirst] = days.map(day => convertToTimeMs(day))
    throw new CsvError('ambiguousDate', { row: rowNumber, value: text, timesMs: { dayFirst, monthFirst } })
  }

  const dates = new Map(
    [...matches].map(([text, match]) => [text, match && { day: selectDay(text, match), timeOfDay: match.timeOfDay }])
  )
  return { parse: text => dates.get(text) ?? dateType.parse(text) }
}
