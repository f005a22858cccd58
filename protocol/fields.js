import { z } from 'zod'

const MIN_TIMESTAMP_MS = 0
const MAX_TIMESTAMP_MS = Date.UTC(9000, 0, 1)

// With the u flag a valid surrogate pair is one code point, so this matches lone surrogates only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu

/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL stores. */
export function sanitizeText (text) {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD')
}

/** Single-line text without surrounding white space. */
export function createTextSchema (minLength, maxLength) {
  return z.string().overwrite(sanitizeText).trim().min(minLength).max(maxLength)
}

/** Multi-line text, stored as typed. */
export function createLongTextSchema (maxLength) {
  return z.string().overwrite(sanitizeText).max(maxLength)
}

export function createIntegerSchema (min, max) {
  return z.int().min(min).max(max)
}

export const idSchema = z.guid().toLowerCase()

const isNormalizedTimestamp = text => text.length === 'YYYY-MM-DDTHH:mm:ss.sssZ'.length && text.endsWith('Z')

/** An ISO 8601 instant, normalized to UTC milliseconds so that string order is time order. */
export const timestampSchema = z.iso.datetime({ offset: true, abort: true })
  .refine(text => {
    const timeMs = Date.parse(text)
    return timeMs >= MIN_TIMESTAMP_MS && timeMs < MAX_TIMESTAMP_MS
  }, { error: 'Expected a timestamp in the years 1970 to 8999', abort: true })
  .overwrite(text => isNormalizedTimestamp(text) ? text : new Date(text).toISOString())
