import { extent, least, max, mean, sort } from 'd3-array'

import { createAxis, createLinearScale, fitTrendLine, getInlierExtent } from '../../../tools/chartScales.js'
import { clampNumber } from '../../../tools/numbers.js'

export const CHART_HEIGHT = 180

const PLOT_TOP = 14
const PLOT_BOTTOM = CHART_HEIGHT - 42
const POINT_INSET = 10
// The advance of a Roboto digit at 20 pt.
const AXIS_CHARACTER_WIDTH = 11.3
const MAX_CONNECTED_POINT_COUNT = 24
const MAX_AVERAGE_POINT_COUNT = 16
const MIN_POINTS_PER_AVERAGE = 5
const HIT_RADIUS = 24
const MAX_CANDIDATE_COUNT = 5

/**
 * The trend line's `[start, end]` values. An outlier counts as the nearest ordinary value, so that it
 * cannot reverse the trend.
 */
export function getTrend (values) {
  const [minValue, maxValue] = getInlierExtent(values)
  return fitTrendLine(values.map(value => clampNumber(value, minValue, maxValue)))
}

function averageAdjacentPoints (points) {
  const groupCount = Math.min(MAX_AVERAGE_POINT_COUNT, Math.floor(points.length / MIN_POINTS_PER_AVERAGE))
  const getBoundary = index => Math.round(index * points.length / groupCount)
  return Array.from({ length: groupCount }, (_, index) => points.slice(getBoundary(index), getBoundary(index + 1)))
    .map(group => ({ x: mean(group, point => point.x), y: mean(group, point => point.y) }))
}

/**
 * Positions at least two `points` (`[{ value }]`) evenly across `width`. The axis shows `value / unitSize`.
 * A dense chart's line follows the averages of adjacent points instead of every point.
 */
export function createChartLayout ({ points, unitSize, width }) {
  const values = points.map(point => point.value / unitSize)
  const trendValues = getTrend(values).map(value => Math.max(0, value))
  const { domain, ticks } = createAxis(extent([...getInlierExtent(values), ...trendValues]))

  const plotLeft = max(ticks, tick => tick.label.length) * AXIS_CHARACTER_WIDTH + 6
  const getX = createLinearScale([0, points.length - 1], [plotLeft + POINT_INSET, width - POINT_INSET])
  const getY = createLinearScale(domain, [PLOT_BOTTOM, PLOT_TOP])
  const plottedPoints = points.map((point, index) => {
    const unclampedY = getY(values[index])
    const y = clampNumber(unclampedY, PLOT_TOP, PLOT_BOTTOM)
    return { ...point, x: getX(index), y, isOffScale: Math.abs(y - unclampedY) > 1 }
  })
  const isDense = points.length > MAX_CONNECTED_POINT_COUNT

  return {
    width,
    plotLeft,
    isDense,
    ticks: ticks.map(({ value, label }) => ({ y: getY(value), label })),
    points: plottedPoints,
    linePoints: isDense ? averageAdjacentPoints(plottedPoints) : plottedPoints,
    trendPoints: [0, points.length - 1].map((pointIndex, index) => ({
      x: getX(pointIndex),
      y: getY(trendValues[index])
    }))
  }
}

/**
 * The points that a tap at `position` selects, newest first: the closest few within HIT_RADIUS, else the closest one.
 * A keyboard gives a null `position`, which selects the latest points.
 */
export function findTappedPoints (points, position) {
  if (!position) return points.slice(-MAX_CANDIDATE_COUNT).reverse()
  const getDistance = point => Math.hypot(point.x - position.x, point.y - position.y)
  const coveredPoints = sort(
    points.filter(point => getDistance(point) <= HIT_RADIUS),
    getDistance
  ).slice(0, MAX_CANDIDATE_COUNT)
  return coveredPoints.length > 0 ? sort(coveredPoints, point => -point.x) : [least(points, getDistance)]
}
