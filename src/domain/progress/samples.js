import { sum } from 'd3-array'

/** The number of sessions that Stats needs to show its statistics and a trend. */
export const MIN_SESSION_COUNT = 2

export const countRuns = samples => sum(samples, sample => sample.runCount)

/** The pooled `{ runCount, value }` of `samples`; `value` is null if runCount is 0. */
export function mergeSamples (samples) {
  const runCount = countRuns(samples)
  return { runCount, value: runCount > 0 ? sum(samples, sample => sample.value * sample.runCount) / runCount : null }
}
