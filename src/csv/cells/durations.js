import { LIMITS } from '@beepmark/protocol'

import { parseSeconds } from '../../tools/time.js'
import { CsvError } from '../csvError.js'

/** A time that was rounded or truncated to hundredths differs from its exact value by less than this. */
export const ROUNDING_TOLERANCE_MS = 10

const PLAIN_SECONDS_PATTERN = /^\d+(?:\.\d{1,3})?$/
const PLAIN_LIST_PATTERN = /^[\d.]+(?: [\d.]+)*$/
const MILLISECONDS_SUFFIX_PATTERN = /\s?(?:ms|msecs?|milliseconds?)$/i
const DIGIT_GROUPS_PATTERN = /^[1-9]\d{0,2}[.,'’\s]\d{3}(?:[.,]\d+)?$/
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?e[+-]?\d\d?$/i
const STOPWATCH_PATTERN = /^(?:(\d\d?):)?(\d\d?):([0-5]\d(?:[.,]\d+)?)$/

function parseMilliseconds (text) {
  const scaledValue = parseSeconds(DIGIT_GROUPS_PATTERN.test(text) ? text.replace(/\D/, '') : text)
  return scaledValue === null ? null : Math.round(scaledValue / 1000)
}

/** The milliseconds that `text` states, or null. `unit` is 'ms' if a bare number is not in seconds. */
export function matchDuration (text, unit) {
  if (unit !== 'ms' && PLAIN_SECONDS_PATTERN.test(text)) return Math.round(text * 1000)
  if (EXPONENT_PATTERN.test(text)) return Math.round(Number(text.replace(',', '.')) * (unit === 'ms' ? 1 : 1000))
  if (MILLISECONDS_SUFFIX_PATTERN.test(text)) return parseMilliseconds(text.replace(MILLISECONDS_SUFFIX_PATTERN, ''))
  const [, hours = 0, minutes, seconds] = STOPWATCH_PATTERN.exec(text) ?? []
  if (seconds) return (hours * 60 + Number(minutes)) * 60_000 + parseSeconds(seconds)
  return unit === 'ms' && /\d$/.test(text)
    ? parseMilliseconds(text)
    : parseSeconds(text.replace(/(?:"|([a-z])\.)$/i, '$1'))
}

/** Parses `1.25`, `1,25 s`, `1250 ms` or `0:01.25` into milliseconds. */
export function parseDuration (text, { unit, minMs, maxMs }) {
  const timeMs = matchDuration(text, unit)
  if (timeMs === null) throw new CsvError('invalidTime')
  if (timeMs < minMs || timeMs > maxMs) throw new CsvError('timeOutOfRange', { min: minMs / 1000, max: maxMs / 1000 })
  return timeMs
}

/** Splits a list at spaces, semicolons, bars, slashes or commas. It may stand in square brackets. */
export function splitDurationList (text, unit) {
  if (unit === 'ms' && /^[1-9]\d?\s\d{3}$/.test(text)) return [text]
  if (PLAIN_LIST_PATTERN.test(text)) return text.split(' ')
  // A comma without a space separates times only where it cannot be a decimal or thousands separator.
  const hasCommaSeparators = unit === 'ms' ? /\d{4},|,\d{4}|,\d+,\d/.test(text) : /\.\d+[a-z]*,/i.test(text)
  const separatorPattern = hasCommaSeparators ? /[\s;|/,]+/ : /,?[\s;|/]+/
  return text.replace(/^\[|\]$|\s(?=[a-z])/gi, '').split(separatorPattern).filter(Boolean)
}

export function parseDurationList (text, options) {
  const items = splitDurationList(text, options.unit)
  if (items.length > LIMITS.shotsPerRun) throw new CsvError('tooManyShots', { max: LIMITS.shotsPerRun })
  return items.map(item => parseDuration(item, options))
}

/** Formats seconds without losing a millisecond: 1250 gives `1.25`, and 1253 gives `1.253`. */
export function formatDuration (timeMs, { decimalSeparator }) {
  const text = (timeMs / 1000).toFixed(timeMs % 10 === 0 ? 2 : 3)
  return decimalSeparator === '.' ? text : text.replace('.', decimalSeparator)
}
