import { DateTime } from 'luxon'

import { ApiError } from '../http/errors.js'

// PostgreSQL reads neither year 0 nor the expanded years of Date.prototype.toISOString.
const MAX_CURSOR_MS = Date.UTC(9999, 0, 1)

/** Converts `since`, an ISO 8601 date or date and time, to UTC milliseconds. Without an offset it is read as UTC. */
export function parseCursor (since) {
  // An offset's "+" arrives as a space unless the client percent-encodes it.
  const dateTime = DateTime.fromISO(since.replace(' ', '+'), { zone: 'utc' })
  // Luxon reads a time without a date, such as "12", as today, which would skip all earlier changes.
  if (!dateTime.isValid || !/^[+-]?\d{4}/.test(since)) {
    throw new ApiError(
      'invalid_request',
      'since must be an ISO 8601 date or date and time, such as 2027-01-31T18:00:00Z.'
    )
  }
  return new Date(Math.min(Math.max(dateTime.toMillis(), 0), MAX_CURSOR_MS)).toISOString()
}
