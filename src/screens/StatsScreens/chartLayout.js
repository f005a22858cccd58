import { extent, groups, least, max, mean, sort } from 'd3-array'

import { clampOutliers, createAxis, createLinearScale, fitTrendLine } from '../../tools/chartScales.js'
import { clampNumber } from '../../tools/numbers.js'

const PLOT_TOP = 14
const DATE_AXIS_HEIGHT = 42
const POINT_INSET = 10
// The advance of a Roboto digit at 20 pt.
const AXIS_CHARACTER_WIDTH = 11.3
const MAX_CONNECTED_POINT_COUNT = 24
const MAX_AVERAGE_POINT_COUNT = 16
const MIN_POINTS_PER_AVERAGE = 5
const HIT_RADIUS = 24
const MAX_CANDIDATE_COUNT = 5

function averageAdjacentPoints (points) {
  const groupCount = Math.min(MAX_AVERAGE_POINT_COUNT, Math.floor(points.length / MIN_POINTS_PER_AVERAGE))
  const getBoundary = index => Math.round(index * points.length / groupCount)
  return Array.from({ length: groupCount }, (_, index) => points.slice(getBoundary(index), getBoundary(index + 1)))
    .map(group => ({ x: mean(group, point => point.x), y: mean(group, point => point.y) }))
}

/**
 * Positions at least two `points` (`[{ value, mode }]`) evenly across `width`, with one line per mode. A line of more
 * than MAX_CONNECTED_POINT_COUNT points follows the averages of adjacent points. `trendPoints` needs `hasTrendLine`.
 */
export function createChartLayout ({ points, isTime, hasTrendLine, width, height }) {
  const values = points.map(point => isTime ? point.value / 1000 : point.value)
  const clampedValues = clampOutliers(values, isTime)
  const trendValues = hasTrendLine ? fitTrendLine(clampedValues).map(value => Math.max(0, value)) : []
  const { domain, ticks } = createAxis(extent([...clampedValues, ...trendValues]))

  const plotLeft = max(ticks, tick => tick.label.length) * AXIS_CHARACTER_WIDTH + 6
  const plotBottom = height - DATE_AXIS_HEIGHT
  const getX = createLinearScale([0, points.length - 1], [plotLeft + POINT_INSET, width - POINT_INSET])
  const getY = createLinearScale(domain, [plotBottom, PLOT_TOP])
  const plottedPoints = points.map((point, index) => {
    const unclampedY = getY(values[index])
    const y = clampNumber(unclampedY, PLOT_TOP, plotBottom)
    return { ...point, x: getX(index), y, isOffScale: Math.abs(y - unclampedY) > 1 }
  })

  return {
    width,
    height,
    plotLeft,
    isDense: points.length > MAX_CONNECTED_POINT_COUNT,
    ticks: ticks.map(({ value, label }) => ({ y: getY(value), label })),
    points: plottedPoints,
    lines: groups(plottedPoints, point => point.mode).map(([mode, linePoints]) => ({
      mode,
      points: linePoints.length > MAX_CONNECTED_POINT_COUNT ? averageAdjacentPoints(linePoints) : linePoints
    })),
    trendPoints: trendValues.map((value, index) => ({ x: getX(index * (points.length - 1)), y: getY(value) }))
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
