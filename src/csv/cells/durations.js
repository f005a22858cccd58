import { LIMITS } from '@beepmark/protocol'

import { parseSeconds } from '../../tools/time.js'
import { CsvError } from '../csvError.js'

const MILLISECONDS_SUFFIX_PATTERN = /\s*(?:ms|msecs?|milliseconds?)$/i
const DIGIT_GROUPS_PATTERN = /^[1-9]\d{0,2}[.,'’\s]\d{3}(?:[.,]\d+)?$/
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?e[+-]?\d\d?$/i
const STOPWATCH_PATTERN = /^(?:(\d\d?):)?(\d\d?):([0-5]\d(?:[.,]\d+)?)$/

function parseMilliseconds (text) {
  const scaledValue = parseSeconds(DIGIT_GROUPS_PATTERN.test(text) ? text.replace(/\D/, '') : text)
  return scaledValue === null ? null : Math.round(scaledValue / 1000)
}

function matchDuration (text, unit) {
  if (EXPONENT_PATTERN.test(text)) return Math.round(Number(text.replace(',', '.')) * (unit === 'ms' ? 1 : 1000))
  if (MILLISECONDS_SUFFIX_PATTERN.test(text)) return parseMilliseconds(text.replace(MILLISECONDS_SUFFIX_PATTERN, ''))
  const [, hours = 0, minutes, seconds] = STOPWATCH_PATTERN.exec(text) ?? []
  if (seconds) return (hours * 60 + Number(minutes)) * 60_000 + parseSeconds(seconds)
  return unit === 'ms' && /\d$/.test(text)
    ? parseMilliseconds(text)
    : parseSeconds(text.replace(/(?:"|([a-z])\.)$/i, '$1'))
}

/** Parses `1.25`, `1,25 s`, `1250 ms` or `0:01.25` into milliseconds. `unit` ('s' or 'ms') applies to a bare number. */
export function parseDuration (text, { unit, minMs, maxMs }) {
  const timeMs = matchDuration(text, unit)
  if (timeMs === null) throw new CsvError('invalidTime')
  if (timeMs < minMs || timeMs > maxMs) throw new CsvError('timeOutOfRange', { min: minMs / 1000, max: maxMs / 1000 })
  return timeMs
}

/** Parses times that are separated by spaces, semicolons, bars, slashes or commas. */
export function parseDurationList (text, options) {
  // A comma without a space separates times only where it cannot be a decimal or thousands separator.
  const hasCommaSeparators = options.unit === 'ms' ? /\d{4},|,\d{4}/.test(text) : /\.\d+[a-z]*,/i.test(text)
  const items = text.replace(/\s(?=[a-z])/gi, '').split(hasCommaSeparators ? /[\s;|/,]+/ : /,?[\s;|/]+/).filter(Boolean)
  if (items.length > LIMITS.shotsPerRun) throw new CsvError('tooManyShots', { max: LIMITS.shotsPerRun })
  return items.map(item => parseDuration(item, options))
}

/** Formats seconds without losing a millisecond: 1250 gives `1.25`, and 1253 gives `1.253`. */
export function formatDuration (timeMs, { decimalSeparator }) {
  return (timeMs / 1000).toFixed(timeMs % 10 === 0 ? 2 : 3).replace('.', decimalSeparator)
}
