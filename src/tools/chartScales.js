import { bisectLeft, bisectRight, mean, quantileSorted, range, sum, tickStep } from 'd3-array'

// tickStep rounds a step by a factor of at most 1.59, so this count gives two to six ticks.
const TICK_INTERVAL_COUNT = 3.2
const AXIS_PADDING_FRACTION = 0.05
const MIN_AXIS_SPAN_HUNDREDTHS = 3
const MIN_OUTLIER_SAMPLE_SIZE = 8

/** Maps a domain onto a range linearly. An empty domain maps to the middle of the range. */
export function createLinearScale ([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  return value =>
    rangeStart +
    (rangeEnd - rangeStart) * (domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart))
}

/** SVG path data for the line through `points`. */
export function createLinePath (points) {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('')
}

/**
 * Replaces each far outlier of `values` with the nearest ordinary value. Only the worse side has outliers: the high
 * side if `isLowerBetter`, otherwise the low side.
 */
export function clampOutliers (values, isLowerBetter) {
  if (values.length < MIN_OUTLIER_SAMPLE_SIZE) return values
  const sortedValues = new Float64Array(values).sort()
  const [lowerQuartile, upperQuartile] = [0.25, 0.75].map(probability => quantileSorted(sortedValues, probability))
  const margin = Math.max(3 * (upperQuartile - lowerQuartile), upperQuartile / 2)
  const [clamp, limit] = isLowerBetter
    ? [Math.min, sortedValues[bisectRight(sortedValues, upperQuartile + margin) - 1]]
    : [Math.max, sortedValues[bisectLeft(sortedValues, lowerQuartile - margin)]]
  return values.map(value => clamp(value, limit))
}

/**
 * The `domain` of an axis around non-negative `[min, max]`, and the round `ticks` within it as `[{ value, label }]`.
 */
export function createAxis ([min, max]) {
  // Steps of whole hundredths keep the ticks free of rounding errors.
  const span = (max - min) * 100
  const padding = Math.max(span * AXIS_PADDING_FRACTION, (MIN_AXIS_SPAN_HUNDREDTHS - span) / 2)
  const [start, end] = [Math.max(0, min * 100 - padding), max * 100 + padding]
  const step = Math.max(1, tickStep(start, end, TICK_INTERVAL_COUNT))
  const decimalCount = [100, 10].filter(limit => step < limit).length
  const values = range(Math.ceil(start / step), Math.floor(end / step) + 1).map(multiple => multiple * step / 100)
  return {
    domain: [start / 100, end / 100],
    ticks: values.map(value => ({ value, label: value.toFixed(decimalCount) }))
  }
}

/** The least-squares line through at least two evenly spaced `values`, as its values at the first and the last. */
export function fitTrendLine (values) {
  const centerIndex = (values.length - 1) / 2
  const slope =
    sum(values, (value, index) => value * (index - centerIndex)) /
    sum(values, (value, index) => (index - centerIndex) ** 2)
  return [-1, 1].map(direction => mean(values) + direction * slope * centerIndex)
}
