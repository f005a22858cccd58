// A header's name is its lowercase words without separators: `First shot (ms)` and `firstShotMillis` are `1stshot`.

import { DISTANCE_UNITS } from '@beepmark/protocol'
import { group } from 'd3-array'

import { COLUMNS, getMissingColumnCode } from '../columns.js'

const MAX_HEADER_LENGTH = 100
// A remark in brackets is ignored, unless it makes the column another quantity, as in `Time (goal)` or `Points (down)`.
const QUALIFIERS = 'goal|target|par|limit|max|maximum|possible|available|down|dropped|lost|avg|average|mean'
const REMARK_PATTERN = new RegExp(String.raw`[([](?!(?:${QUALIFIERS})\b|1/10)[^)\]]*[)\]]`, 'gi')
const ORDINALS = new Map(
  Object.entries({ first: '1st', second: '2nd', third: '3rd', fourth: '4th', fifth: '5th', sixth: '6th' })
)
const UNIT_PATTERNS = {
  ms: /^(?:ms|msecs?|millis|millisecs?|milliseconds?)$/,
  s: /^(?:s|secs?|sek|seconds)$/,
  yd: /^(?:yds?|yards?)$/,
  m: /^(?:m|meters?|metres?)$/,
  unsupported: /^(?:mins?|minutes?|h|hrs?|hours?|cs|hundredths|us|micros|nanos|%|percent|pct|ft|feet)$/
}
const FILLER_WORD_PATTERN = /^(?:the|of|is|was|name|used|no|nr|num|number|count|hits?|zone|utc|iso|local|list)$/
// Forms use questions as headers: `Which gun?`, `What drill did you run?`.
const QUESTION_WORDS_PATTERN = /^(?:which|what)(?: is| was)?(?: your)? | did you .*/g
const RUN_WORD = '(?:run|attempt|try|rep|string|trial|lauf|stage|round|time|total|r|t)'
const SERIES_PATTERNS = {
  shotTimesMs: /^(?:timeto)?(?:(?:shot|schuss)(?:time)?(\d+)|(?!1st)(\d+)(?:st|nd|rd|th)shot)(?:time)?$/,
  splitsMs: /^(?:(?:split|interval|sp|s)(?:time)?(\d+)|(\d+)(?:st|nd|rd|th)?split)(?:time)?$/,
  firstShotMs: /^draw(?:time)?(\d+)(?:time)?$/,
  totalMs: new RegExp(String.raw`^(?:${RUN_WORD}(?:time)?(\d\d?)|(\d+)(?:st|nd|rd|th)${RUN_WORD})(?:time)?$`)
}

function splitWords (header) {
  const text = header.normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(QUESTION_WORDS_PATTERN, '')
    .replace(/(shot|times?|total|draw|par|splits?)(ms|msecs?|millis|milliseconds|secs?|seconds)\b/, '$1 $2')
    // `Split 1-2` is split 1.
    .replace(/(\d) ?(?:-|–|to|>|→) ?\d+/, '$1')
  return (text.match(/\d+(?:(?:st|nd|rd|th)(?![a-z]))?|[a-z]+|%/g) ?? []).map(word => ORDINALS.get(word) ?? word)
}

const COLUMN_RANKS_BY_NAME = group(
  COLUMNS.flatMap(({ key, header, synonyms }) =>
    [splitWords(header).join(''), ...synonyms].map((name, rank) => ({ name, key, rank }))),
  entry => entry.name
)

const getUnit = word => Object.keys(UNIT_PATTERNS).find(unit => UNIT_PATTERNS[unit].test(word))

/** The names that `words` can stand for, most likely first: `Time (s)` is `time` before it is `times`. */
function getNames (words) {
  const unitlessWords = words.filter(word => word !== 'in' && !getUnit(word))
  const coreWords = unitlessWords.filter(word => !FILLER_WORD_PATTERN.test(word))
  const wordLists = [unitlessWords, words, unitlessWords.filter(word => !/^(?:count|hits)$/.test(word)), coreWords]
  return [...wordLists, [...coreWords].reverse()].map(list => list.join(''))
}

function matchName (name) {
  const ranks = new Map(COLUMN_RANKS_BY_NAME.get(name)?.map(({ key, rank }) => [key, rank]))
  for (const [key, pattern] of Object.entries(SERIES_PATTERNS)) {
    const match = pattern.exec(name)
    if (match) return { name, ranks: ranks.set(key, 1), number: Number(match[1] ?? match[2]) }
  }
  const [, intervalName] = /^(reload|transition|trans)\d+$/.exec(name) ?? []
  return intervalName ? matchName(intervalName) : { name, ranks, number: null }
}

function isUnitAllowed (key, { name, unit }) {
  if (name === 'm') return true
  if (DISTANCE_UNITS.includes(unit)) return key === 'distance'
  return unit !== 'unsupported' && !(key === 'distance' && name === 'range') && (unit !== 'ms' || /Ms$|date/.test(key))
}

/**
 * Returns `{ name, ranks, number, unit }`. `ranks` maps each column key that `header` can name to 0 for that column's
 * own header, or to the position of the synonym. `number` is 2 for `Shot 2`, `Split 2` and `Run 2`.
 */
export function describeHeader (header) {
  const text = header.length > MAX_HEADER_LENGTH ? '' : header
  // A format such as (m/d/y) or (h:m) names no unit.
  const words = splitWords(text.replace(/\b[dmyhs]+(?:[/:.-][dmyhs]+)+\b/gi, ''))
  const matches = [...getNames(words), ...getNames(splitWords(text.replace(REMARK_PATTERN, '')))].map(matchName)
  const unit = words.map(getUnit).findLast(Boolean)
  const match = { ...matches.find(({ ranks }) => ranks.size > 0) ?? matches[0], unit }
  return { ...match, ranks: new Map([...match.ranks].filter(([key]) => isUnitAllowed(key, match))) }
}

/** Whether `cells` name a date column and a time column, as the header of a table of runs does. */
export function isHeaderRow (cells) {
  const keyLists = cells.map(cell => [...describeHeader(cell).ranks.keys()]).filter(keys => keys.length > 0)
  return keyLists.length > 1 && getMissingColumnCode(keyLists.flat()) === null
}

/** The date order that a header such as `Date (dd/mm/yyyy)` states, or null. */
export function getHeaderDateOrder (header) {
  if (/\bd+\W?m+\W?y+\b/i.test(header)) return 'dayFirst'
  return /\bm+\W?d+\W?y+\b/i.test(header) ? 'monthFirst' : null
}
