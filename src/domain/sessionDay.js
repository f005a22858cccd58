const MINUTE_MS = 60_000
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS

/** Local time minus UTC at `date`, in the device's time zone. */
export function getUtcOffsetMinutes (date) {
  return 0 - new Date(date).getTimezoneOffset()
}

function getWallClockText ({ date, utcOffsetMinutes }) {
  const offsetMs = (utcOffsetMinutes ?? getUtcOffsetMinutes(date)) * MINUTE_MS
  return new Date(new Date(date).getTime() + offsetMs).toISOString().slice(0, -1)
}

/** The local day on which `session` was shot, as 'yyyy-MM-dd'. `getSessionDay({ date: nowMs })` is today. */
export function getSessionDay (session) {
  return getWallClockText(session).slice(0, 10)
}

/** A Date for formatting: in the device's time zone it shows the day and time at which `session` was shot. */
export function getWallClockDate (session) {
  return new Date(getWallClockText(session))
}

/** A session's `date` and `utcOffsetMinutes` for the instant `date` in the device's time zone. */
export function createDateFields (date) {
  return { date: new Date(date).toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(date) }
}

/** The inverse of getWallClockDate: the timestamp at which a clock at `utcOffsetMinutes` shows `wallClockDate`. */
export function getTimestampAtOffset (wallClockDate, utcOffsetMinutes) {
  const deviceOffsetMinutes = getUtcOffsetMinutes(wallClockDate)
  const shiftMs = (deviceOffsetMinutes - (utcOffsetMinutes ?? deviceOffsetMinutes)) * MINUTE_MS
  return new Date(new Date(wallClockDate).getTime() + shiftMs).toISOString()
}

export function isSessionToday (session, nowMs) {
  return getSessionDay(session) === getSessionDay({ date: nowMs })
}

/** The latest session date that is not in the future, allowing for the clock skew between two devices. */
export function getMaxSessionDate (nowMs) {
  return new Date(nowMs + MAX_CLOCK_SKEW_MS).toISOString()
}
