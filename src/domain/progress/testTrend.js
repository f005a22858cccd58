import { groups, mean, sum } from 'd3-array'

import { clampOutliers } from '../../tools/chartScales.js'
import { countRuns } from './samples.js'
import { MIN_DEGREES_OF_FREEDOM, findMissingDayCount, getChangeStatus } from './significance.js'

/** Each point's index and relative value as `x` and `y`, both centered on the mean of the points at `indexes`. */
function centerPoints (points, indexes, isTime) {
  const values = clampOutliers(indexes.map(index => points[index].value), isTime)
  const [meanIndex, meanValue] = [mean(indexes), mean(values)]
  return indexes.map((pointIndex, index) => ({
    day: points[pointIndex].day,
    meanValue,
    x: pointIndex - meanIndex,
    y: meanValue === 0 ? 0 : values[index] / meanValue - 1
  }))
}

/**
 * Tests the least-squares slope of `points` (`[{ day, runCount, value, stratum }]`, oldest first, at least one). Each
 * stratum has its own intercept, so a change of drill, mode or distance is no trend. Each day is one observation.
 * Returns `{ status, difference, missingRunCount }`, as compareSamples does; `difference` spans all points.
 */
export function testTrend (points, { isTime = true } = {}) {
  const strata = groups(points.keys(), index => points[index].stratum).filter(([, indexes]) => indexes.length > 1)
  const centeredPoints = strata.flatMap(([, indexes]) => centerPoints(points, indexes, isTime))
  const days = groups(centeredPoints, point => point.day)
    .map(([, dayPoints]) => ({ x: mean(dayPoints, point => point.x), y: mean(dayPoints, point => point.y) }))

  const runsPerSession = Math.ceil(countRuns(points) / points.length)
  const degreesOfFreedom = Math.min(Math.max(days.length, 1) - 2, centeredPoints.length - strata.length - 1)
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) {
    const missingRunCount = (MIN_DEGREES_OF_FREEDOM - degreesOfFreedom) * runsPerSession
    return { status: 'undecided', difference: null, missingRunCount }
  }

  const squaredIndexSum = sum(days, ({ x }) => x ** 2)
  const slope = sum(days, ({ x, y }) => x * y) / squaredIndexSum
  const slopeVariance = sum(days, ({ x, y }) => (y - slope * x) ** 2) / degreesOfFreedom / squaredIndexSum
  const difference = slope * (points.length - 1) * mean(centeredPoints, point => point.meanValue)
  const missingDayCount =
    findMissingDayCount(dayCount => slope * Math.sqrt((1 + dayCount / days.length) / slopeVariance), degreesOfFreedom)
  const status = getChangeStatus(difference, missingDayCount, isTime)
  return { status, difference, missingRunCount: status === 'undecided' ? missingDayCount * runsPerSession : 0 }
}
