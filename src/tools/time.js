const SECONDS_PATTERN = /^(\d*)(?:[.,](\d*))?\s*(?:s|secs?|seconds?)?$/i

/** Rounds to the hundredths that a shot timer reports. Comparisons of displayed times use this value. */
export function getCentiseconds (timeMs) {
  return Math.round(timeMs / 10)
}

/** The displayed value of `timeMs`, in milliseconds: 1245 gives 1250. */
export function roundToCentiseconds (timeMs) {
  return Math.round(timeMs / 10) * 10
}

export function isSameDisplayedTime (timeMs, otherTimeMs) {
  return getCentiseconds(timeMs) === getCentiseconds(otherTimeMs)
}

/** Formats a time as seconds with two decimals: 1245 gives '1.25'. */
export function formatSeconds (timeMs) {
  return (getCentiseconds(timeMs) / 100).toFixed(2)
}

/** Parses seconds as typed ('1.25', '1,25', '.9', '2 s') into whole milliseconds, or returns null. */
export function parseSeconds (text) {
  const [, integerPart, fraction] = SECONDS_PATTERN.exec(text.trim()) ?? []
  if (!integerPart && !fraction) return null
  return Math.round(Number(`${integerPart || 0}.${fraction || 0}e3`))
}
