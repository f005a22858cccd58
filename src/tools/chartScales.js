import { extent, mean, quantile, range, sum, tickStep } from 'd3-array'

const MAX_TICK_COUNT = 5
const MIN_OUTLIER_SAMPLE_SIZE = 8

/** Maps a domain onto a range linearly. An empty domain maps to the middle of the range. */
export function createLinearScale ([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  return value => rangeStart + (rangeEnd - rangeStart) * (domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart))
}

/** SVG path data for the line through `points`. */
export function createLinePath (points) {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('')
}

/** The `[min, max]` of `values` without far outliers, one of which would flatten the rest of a chart. */
export function getInlierExtent (values) {
  if (values.length < MIN_OUTLIER_SAMPLE_SIZE) return extent(values)
  const [lowerQuartile, upperQuartile] = [0.25, 0.75].map(probability => quantile(values, probability))
  const margin = Math.max(3 * (upperQuartile - lowerQuartile), upperQuartile / 2)
  return extent(values.filter(value => value >= lowerQuartile - margin && value <= upperQuartile + margin))
}

/** Two to five round `ticks` that enclose non-negative `[min, max]`, and the `decimalCount` (at most 2) that tells them apart. */
export function getAxisTicks ([min, max]) {
  // Whole hundredths keep the ticks free of rounding errors.
  const start = Math.floor(min * 100 + 1e-6)
  const end = Math.max(start + 1, Math.ceil(max * 100 - 1e-6))
  for (let intervalCount = MAX_TICK_COUNT - 1; ; intervalCount--) {
    const step = Math.max(1, tickStep(start, end, intervalCount))
    const ticks = range(Math.floor(start / step), Math.ceil(end / step) + 1).map(multiple => multiple * step / 100)
    if (ticks.length <= MAX_TICK_COUNT) return { ticks, decimalCount: [100, 10].filter(limit => step < limit).length }
  }
}

/** The least-squares line through at least two evenly spaced `values`, as its values at the first and the last. */
export function fitTrendLine (values) {
  const centerIndex = (values.length - 1) / 2
  const slope = sum(values, (value, index) => value * (index - centerIndex)) / sum(values, (value, index) => (index - centerIndex) ** 2)
  return [-1, 1].map(direction => mean(values) + direction * slope * centerIndex)
}
