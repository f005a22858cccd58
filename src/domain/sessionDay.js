const MINUTE_MS = 60_000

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
