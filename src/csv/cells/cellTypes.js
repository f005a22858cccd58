// A cell type has `parse(text, options)`, which receives non-empty text and throws a CsvError, and `format(value,
// locale)`.

import { LIMITS, idSchema, timerSetupSchema } from '@beepmark/protocol'
import { parseISO } from 'date-fns/parseISO'

import { CsvError } from '../csvError.js'
import { isSupportedTime, matchDate, matchTimeOfDay } from './dates.js'
import { formatDuration, parseDuration, parseDurationList } from './durations.js'
import { collapseSpaces, escapeText, normalizeKeyword, unescapeText } from './text.js'

const PLACEHOLDER_PATTERN = /^(?:[-–—?`]*|#?n\/?a|nan|null|none)$/i
// Most cells are numbers, dates and ids that need no cleaning.
const CLEAN_CELL_PATTERN = /^\w+(?:[ .:-]\w+)*$/
const DEFAULT_SETUP = timerSetupSchema.parse({})

/** Returns the text to parse, which is empty if the cell holds no value. Text in an exported row is taken exactly. */
export function getCellText (cell, type, isExportedRow = false) {
  if (cell === '' || (type.isText && isExportedRow)) return cell
  const text = cell.trim()
  if (PLACEHOLDER_PATTERN.test(text)) return ''
  if (type.isMultiline || CLEAN_CELL_PATTERN.test(text)) return text
  // A no-break or double space in a typed name would start a second firearm or drill.
  return type.isText ? collapseSpaces(text) : text.replace(/^'|[″”]$/g, '').normalize('NFKC')
}

function createMatchedType (errorCode, matchText) {
  return {
    parse (text) {
      const value = matchText(text) ?? null
      if (value === null) throw new CsvError(errorCode)
      return value
    },
    format: String
  }
}

export function createTextType (maxLength, { isMultiline = false } = {}) {
  return {
    isText: true,
    isMultiline,
    parse (cellText) {
      const text = isMultiline ? unescapeText(cellText) : unescapeText(cellText.trim()).trim()
      if (text.length > maxLength) throw new CsvError('textTooLong', { max: maxLength })
      return text
    },
    format: escapeText
  }
}

/**
 * `patterns` maps each value to the pattern of its normalized spellings. A value is written as words: `noShots` as `No
 * shots`.
 */
export function createKeywordType (errorCode, patterns) {
  const values = Object.keys(patterns)
  return {
    ...createMatchedType(errorCode, text => {
      const keyword = normalizeKeyword(text)
      return values.find(value => patterns[value].test(keyword))
    }),
    format: value => value[0].toUpperCase() + value.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase()
  }
}

export function createIntegerType (min, max) {
  return {
    parse (text) {
      const value = /^\d+(?:[.,]0{1,2})?$/.test(text) ? Number.parseInt(text) : NaN
      if (!(value >= min && value <= max)) throw new CsvError('invalidInteger', { min, max })
      return value
    },
    format: String
  }
}

export function createDurationType (minMs, maxMs) {
  return { parse: (text, { unit }) => parseDuration(text, { unit, minMs, maxMs }), format: formatDuration }
}

export const shotTimesType = {
  parse: (text, { unit }) => parseDurationList(text, { unit, minMs: 0, maxMs: LIMITS.maxRunMs }),
  format: (timesMs, locale) => timesMs.map(timeMs => formatDuration(timeMs, locale)).join(' ')
}

const shotNumberType = createIntegerType(2, LIMITS.shotsPerRun)

export const shotNumbersType = {
  parse (text) {
    const items = text.split(/[\s,;]+/)
    if (items.length > LIMITS.shotsPerRun) throw new CsvError('tooManyShots', { max: LIMITS.shotsPerRun })
    return items.map(shotNumberType.parse)
  },
  format: shotNumbers => shotNumbers.join(' ')
}

export const dateType = createMatchedType('invalidDate', matchDate)
export const timeOfDayType = createMatchedType('invalidTimeOfDay', matchTimeOfDay)
export const idType = createMatchedType('invalidValue', text => idSchema.safeParse(text).data)

/** An ISO 8601 timestamp, parsed to `{ timeMs, text }`. The text preserves the local time at which it was exported. */
export const timestampType = createMatchedType('invalidValue', text => {
  const timeMs = parseISO(text).getTime()
  return isSupportedTime(timeMs) ? { timeMs, text } : null
})

export const flagType = {
  ...createMatchedType('invalidValue', text => /^(?:yes|no)$/i.test(text) ? /^y/i.test(text) : null),
  format: isSet => isSet ? 'Yes' : ''
}

/** The Timer's options that differ from the defaults, as JSON. */
export const timerSetupType = {
  parse (text) {
    try {
      return timerSetupSchema.parse(JSON.parse(text))
    } catch {
      throw new CsvError('invalidValue')
    }
  },
  format (setup) {
    const entries = Object.entries(setup).filter(([name, value]) => String(value) !== String(DEFAULT_SETUP[name]))
    return entries.length > 0 ? JSON.stringify(Object.fromEntries(entries)) : ''
  }
}
