import { sanitizeText } from '@beepmark/protocol'

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?'

// A spreadsheet evaluates the first pattern as a formula, and converts the others to a number, date or boolean.
const CONVERTED_TEXT_PATTERNS = [
  /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/,
  /^[($€£]?[.,]?\d[\d.,:/ -]*(?:e[+-]?\d+|[ap]m|[%)$€£])?$/i,
  new RegExp(`^(?:\\d+[ ./-]*${MONTH}[\\d ,./-]*|${MONTH}[ ./-]*\\d[\\d ,./-]*)$`, 'i'),
  /^(?:true|false)$/i
]

// A name such as 1911 is displayed and saved unchanged.
const STABLE_INTEGER_PATTERN = /^[1-9]\d{0,10}$/

// Leading apostrophes are skipped so that text which already looks escaped is escaped again, and unescaping is exact.
function isEscapeRequired (text) {
  const content = text.replace(/^'+/, '')
  return !STABLE_INTEGER_PATTERN.test(content) && CONVERTED_TEXT_PATTERNS.some(pattern => pattern.test(content))
}

/** Prefixes an apostrophe to text that a spreadsheet would not keep as text, such as `=1+1`, `.40` or `2-2-2`. */
export function escapeText (text) {
  return isEscapeRequired(text) ? `'${text}` : text
}

export function unescapeText (text) {
  return sanitizeText(text.startsWith("'") && isEscapeRequired(text) ? text.slice(1) : text)
}

export function collapseSpaces (text) {
  return text.replace(/\s+/g, ' ')
}

/** Reduces a header or keyword to lowercase letters and digits without accents. */
export function normalizeKeyword (text) {
  return text.normalize('NFKD').toLowerCase().replace(/[^a-z0-9]/g, '')
}
