import { group, sum } from 'd3-array'

/** The number of sessions that Stats needs to show its figures and a trend. */
export const MIN_SESSION_COUNT = 2

export const countRuns = samples => sum(samples, sample => sample.runCount)

/** The `{ runCount, value }` of `samples` together; `value` is null without a run. */
export function mergeSamples (samples) {
  const runCount = countRuns(samples)
  return { runCount, value: runCount > 0 ? sum(samples, sample => sample.value * sample.runCount) / runCount : null }
}

/**
 * The `rows` that share a key with the latest session whose key has MIN_SESSION_COUNT rows, or else with the latest
 * session. `rows` are oldest first, and a session's first row represents it.
 */
export function selectLatestSeries (rows, getKey) {
  if (rows.length === 0) return rows
  const rowsByKey = group(rows, getKey)
  const getSeries = row => rowsByKey.get(getKey(row))
  const sessionRows = rows.filter((row, index) => row.sessionId !== rows[index - 1]?.sessionId)
  return getSeries(sessionRows.findLast(row => getSeries(row).length >= MIN_SESSION_COUNT) ?? sessionRows.at(-1))
}
