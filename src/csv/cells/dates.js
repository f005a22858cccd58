import { isExists } from 'date-fns/isExists'
import { isValid } from 'date-fns/isValid'
import { parse } from 'date-fns/parse'

import { CsvError } from '../csvError.js'
import { collapseSpaces } from './text.js'

export const DATE_ORDERS = ['dayFirst', 'monthFirst']

const MIN_YEAR = 1970
const MAX_YEAR = 8999
const MAX_OFFSET_HOURS = 14
// A date without a year is validated in a leap year, so that February 29 is valid.
const LEAP_YEAR = '2000'
const MINUTE_MS = 60_000
const DAY_MS = 86_400_000
const UNIX_EPOCH_SERIAL = 25_569

const CLOCK = String.raw`(\d{1,2})(?::(\d\d)(?::(\d\d)(?:[.,](\d+))?)?|(?= ?[ap]\.?m))(?: ?([ap])\.?m\.?)?`
const ZONE = String.raw`(?: ?(z|utc|gmt)?(?:([+-])(\d\d?)(?::?(\d\d))?)?)`
const TIME_OF_DAY_PATTERN = new RegExp(`^${CLOCK}${ZONE}$`)
// A spreadsheet saves 10.30 as the number 10.3. A smaller number than 5 is taken for seconds.
const DECIMAL_CLOCK_PATTERN = /^(0?[5-9]|[12]\d)(?:[.,](\d\d?))?$/
const TIME_SUFFIX_PATTERN = new RegExp(`(?:[t_]|,? (?:at |- )?)${CLOCK}${ZONE}(?: \\([a-z ]+\\))?$`)
const WEEKDAY_PATTERN = /\(?\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\)?\.?,?/
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,](\d+))?$/
const UNIX_TIME_PATTERN = /^([12]\d{9})(?:(\d{3})|[.,]\d+)?$/
// `1.25` is a time, so a day and month that a dot separates need the final dot.
const YEARLESS_PATTERN = /[a-z]{3}|^\d\d?[/-]\d\d?$|^\d\d?\. ?\d\d?\.$/

function createTimeOfDay ([, hours, minutes = 0, seconds = 0, fraction = '', meridiem, ...zoneGroups]) {
  const [zoneName, sign, offsetHours, offsetMinutes = 0] = zoneGroups
  if (offsetHours > MAX_OFFSET_HOURS) return null
  if (hours > (meridiem ? 12 : 23) || minutes > 59 || seconds > 59) return null
  const hourOfDay = meridiem ? (hours % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours)
  const zoneOffsetMs = sign ? Number(`${sign}1`) * (offsetHours * 60 + Number(offsetMinutes)) * MINUTE_MS : 0
  return {
    clockMs:
      (hourOfDay * 60 + Number(minutes)) * MINUTE_MS + seconds * 1000 + Number(fraction.padEnd(3, '0').slice(0, 3)),
    offsetMs: zoneName || sign ? zoneOffsetMs : null
  }
}

function normalizeDateText (text) {
  return collapseSpaces(text.normalize('NFKC')).toLowerCase().replace(/[\u2010-\u2015\u2212]/g, '-').trim()
}

/** Returns `{ clockMs, offsetMs }`, or null. `offsetMs` is null for local time. */
export function matchTimeOfDay (text) {
  const clockText = normalizeDateText(text)
    .replace(DECIMAL_CLOCK_PATTERN, (_, hours, minutes = '') => `${hours}:${minutes.padEnd(2, '0')}`)
  const match = TIME_OF_DAY_PATTERN.exec(clockText)
  return match && createTimeOfDay(match)
}

function createDay (yearText, month, day) {
  if (yearText.length !== 2 && yearText.length !== 4) return null
  const year = Number(yearText) + (yearText.length === 4 ? 0 : yearText < MIN_YEAR % 100 ? 2000 : 1900)
  const isValidDay = year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, Number(day))
  return isValidDay ? { year, monthIndex: month - 1, day: Number(day) } : null
}

function parseMonthName (name) {
  const date = parse(name === 'sept' ? 'sep' : name, 'MMMM', new Date(2000, 0, 1))
  return isValid(date) ? date.getMonth() + 1 : NaN
}

/**
 * Returns the valid readings of a date without a time. There are two, in the order of DATE_ORDERS, only if it is
 * ambiguous.
 */
function matchDay (text) {
  const tokens = (/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+|[a-z]+|[^ ,./'_-]/g) ?? [])
    .filter(token => !/^(?:st|nd|rd|th|of)$/.test(token))
  if (tokens.length === 2 && YEARLESS_PATTERN.test(text)) {
    return { ...matchDay(`${text} ${LEAP_YEAR}`), isYearMissing: true }
  }
  if (tokens.length !== 3) return { days: [] }

  const [first, second, third] = tokens
  const monthName = tokens.find(token => /^[a-z]{3,}$/.test(token))
  if (monthName) {
    const numbers = tokens.filter(token => token !== monthName)
    if (numbers.length !== 2) return { days: [] }
    const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers
    return { days: [createDay(year, parseMonthName(monthName), day)].filter(Boolean) }
  }
  if (first.length === 4) return { days: [createDay(first, second, third)].filter(Boolean) }

  const readings = [createDay(third, second, first), createDay(third, first, second)]
  const days = readings.filter(Boolean)
  if (Number(first) === Number(second)) return { days: days.slice(0, 1) }
  return {
    days,
    separator: /[./-]/.exec(text)?.[0] ?? ' ',
    dateOrder: days.length === 1 ? DATE_ORDERS[readings.indexOf(days[0])] : null
  }
}

function getUtcDay (timeMs) {
  const date = new Date(timeMs)
  return { year: date.getUTCFullYear(), monthIndex: date.getUTCMonth(), day: date.getUTCDate() }
}

function matchSerialDate ([, serial, fraction]) {
  const clockMs = Math.round(Number(`0.${fraction ?? 0}`) * DAY_MS / 1000) * 1000
  return {
    days: [getUtcDay((serial - UNIX_EPOCH_SERIAL) * DAY_MS)],
    timeOfDay: clockMs > 0 ? { clockMs, offsetMs: null } : null
  }
}

function matchUnixTime ([, seconds, milliseconds = 0]) {
  const timeMs = seconds * 1000 + Number(milliseconds)
  return { days: [getUtcDay(timeMs)], timeOfDay: { clockMs: timeMs % DAY_MS, offsetMs: 0 } }
}

/**
 * Reads a date cell as `{ days, timeOfDay, separator, dateOrder, isYearMissing }`, or null. `days` has two entries if
 * day and month are ambiguous. `dateOrder` is set if the text proves an order for the dates that share its `separator`.
 */
export function matchDate (text) {
  if (text.length > 80) return null
  const normalizedText = normalizeDateText(text)
  const serialMatch = SERIAL_PATTERN.exec(normalizedText)
  if (serialMatch) return matchSerialDate(serialMatch)
  const unixTimeMatch = UNIX_TIME_PATTERN.exec(normalizedText)
  if (unixTimeMatch) return matchUnixTime(unixTimeMatch)

  const timeMatch = TIME_SUFFIX_PATTERN.exec(normalizedText)
  const timeOfDay = timeMatch && createTimeOfDay(timeMatch)
  if (timeMatch && !timeOfDay) return null
  const dayMatch = matchDay(normalizedText.slice(0, timeMatch?.index).replace(WEEKDAY_PATTERN, '').trim())
  return dayMatch.days.length > 0 ? { ...dayMatch, timeOfDay } : null
}

export const isSupportedTime = timeMs => timeMs >= 0 && timeMs < Date.UTC(MAX_YEAR, 11, 31)

/** Returns epoch milliseconds. A day without a time is local noon, which stays on that day in nearby time zones. */
export function convertToTimeMs ({ year, monthIndex, day }, timeOfDay) {
  const { clockMs, offsetMs } = timeOfDay ?? { clockMs: DAY_MS / 2, offsetMs: null }
  const timeMs = offsetMs === null
    ? new Date(year, monthIndex, day, 0, 0, 0, clockMs).getTime()
    : Date.UTC(year, monthIndex, day) + clockMs - offsetMs
  if (!isSupportedTime(timeMs)) throw new CsvError('invalidDate')
  return timeMs
}
