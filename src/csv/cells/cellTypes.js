// A cell type has `parse(text, options)`, which receives non-empty text and throws a CsvError, and `format(value,
// locale)`.

import { DISTANCE_UNITS, LIMITS, idSchema, timerSetupSchema } from '@beepmark/protocol'
import { parseISO } from 'date-fns/parseISO'

import { formatHitFactor } from '../../domain/scoring.js'
import { compileSchema } from '../../tools/compileSchema.js'
import { CsvError } from '../csvError.js'
import { isSupportedTime, matchDate, matchTimeOfDay } from './dates.js'
import { formatDuration, parseDuration, parseDurationList } from './durations.js'
import { collapseSpaces, escapeText, normalizeKeyword, unescapeText } from './text.js'

const PLACEHOLDER_PATTERN = /^(?:[-–—?`]*|#?n\/?a|nan|null|none)$/i
// Most cells are numbers, dates and ids that need no cleaning. Each word of PLACEHOLDER_PATTERN starts with n.
const CLEAN_CELL_PATTERN = /^(?!n)\w+(?:[ .:-]\w+)*$/i
// The one format that every engine's Date parses, many times faster than parseISO.
const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/
const MIN_MAJOR_POWER_FACTOR = 165
const DEFAULT_SETUP = timerSetupSchema.parse({})

/** Returns the text to parse, which is empty if the cell holds no value. Text in an exported row is taken exactly. */
export function getCellText (cell, type, isExportedRow = false) {
  if (cell === '' || (type.isText && isExportedRow) || CLEAN_CELL_PATTERN.test(cell)) return cell
  const text = cell.trim()
  if (PLACEHOLDER_PATTERN.test(text)) return ''
  if (type.isVerbatim) return text
  // A no-break or double space in a name would create a duplicate firearm or drill.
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
    isVerbatim: isMultiline,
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
  const formatWords = value => value[0].toUpperCase() + value.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase()
  const texts = Object.fromEntries(values.map(value => [value, formatWords(value)]))
  return {
    ...createMatchedType(errorCode, text => {
      const keyword = normalizeKeyword(text)
      return values.find(value => patterns[value].test(keyword))
    }),
    format: value => texts[value]
  }
}

export function createIntegerType (min, max) {
  return {
    parse (text) {
      const value = /^-?\d+(?:[.,](?:00?|0{4,}))?$/.test(text) ? Number.parseInt(text) : NaN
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
export const idType = createMatchedType('invalidValue', text => compileSchema(idSchema).safeParse(text).data)

/** An ISO 8601 timestamp, parsed to `{ timeMs, text }`. The text preserves the local time at which it was exported. */
export const timestampType = createMatchedType('invalidValue', text => {
  const timeMs = (UTC_TIMESTAMP_PATTERN.test(text) ? new Date(text) : parseISO(text)).getTime()
  return isSupportedTime(timeMs) ? { timeMs, text } : null
})

export const booleanType = {
  ...createMatchedType('invalidFlag', text => {
    if (/^(?:y|yes|true|1|x|[✓✔✅☑]\uFE0F?|ja|oui|s[ií])$/i.test(text)) return true
    return /^(?:n|no|false|0|nein|non)$/i.test(text) ? false : null
  }),
  format: isSet => isSet ? 'Yes' : 'No'
}

/** A boolean whose default, false, is written as an empty cell. */
export const flagType = { ...booleanType, format: isSet => isSet ? 'Yes' : '' }

const powerFactorNameType = createKeywordType('invalidPowerFactor', { minor: /^min(?:or)?$/, major: /^maj(?:or)?$/ })

/** Minor, Major, or a chronographed value such as 132.5. */
export const powerFactorType = {
  ...powerFactorNameType,
  parse (text) {
    if (!/^[1-4]\d\d(?:[.,]\d+)?$/.test(text)) return powerFactorNameType.parse(text)
    return Number.parseInt(text) >= MIN_MAJOR_POWER_FACTOR ? 'major' : 'minor'
  }
}

/** Parsed to `{ value, tolerance }`, where `tolerance` covers rounding or truncation to the written decimals. */
export const hitFactorType = {
  ...createMatchedType('invalidHitFactor', text => {
    const [match, fraction = ''] = /^(?=.*\d)\d{0,3}(?:[.,](\d+))?$/.exec(text) ?? []
    return match && { value: Number(text.replace(',', '.')), tolerance: Math.min(0.05, 10 ** -fraction.length) }
  }),
  format: (hitFactor, { decimalSeparator }) => formatHitFactor(hitFactor).replace('.', decimalSeparator)
}

/** Parsed to `{ distance, unit }`. `unit` is that of the cell or the header, or undefined. */
export const distanceType = {
  parse (text, column) {
    const [, digits, yards, meters] = /^(\d+)(?:[.,]00?)? ?(?:(yds?|yards?|y)|(m|meters?|metres?))?$/i.exec(text) ?? []
    if (!(digits >= 1 && digits <= LIMITS.maxDistance)) throw new CsvError('invalidDistance')
    const headerUnit = DISTANCE_UNITS.find(unit => unit === column.unit)
    return { distance: Number(digits), unit: (yards && 'yd') ?? (meters && 'm') ?? headerUnit }
  },
  format: String
}

export function createJsonType (schema) {
  return {
    isVerbatim: true,
    parse (text) {
      try {
        return compileSchema(schema).parse(JSON.parse(text))
      } catch {
        throw new CsvError('invalidValue')
      }
    },
    format: value => JSON.stringify(value)
  }
}

/** The Timer's options that differ from the defaults, as JSON. */
export const timerSetupType = {
  ...createJsonType(timerSetupSchema),
  format (setup) {
    const entries = Object.entries(setup).filter(([name, value]) => String(value) !== String(DEFAULT_SETUP[name]))
    return entries.length > 0 ? JSON.stringify(Object.fromEntries(entries)) : ''
  }
}
