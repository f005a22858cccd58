import { LIMITS } from '@beepmark/protocol'
import { pairs } from 'd3-array'
import fc from 'fast-check'

import { createChartLayout, findTappedPoints } from './chartLayout.js'

const WIDTH = 300
const HEIGHT = 180
const LABEL_HEIGHT = 20

function createLayout (values, { isTime = true, modes = ['live'] } = {}) {
  const points = values.map((value, index) => ({ index, value, mode: modes[index % modes.length] }))
  return createChartLayout({ points, isTime, hasTrendLine: true, width: WIDTH, height: HEIGHT })
}

test('any times give at least two distinct, non-overlapping axis labels and coordinates within the chart', () => {
  const times = fc
    .tuple(fc.nat(LIMITS.maxRunMs / 2), fc.constantFrom(0, 3, 40, 700, LIMITS.maxRunMs / 2))
    .chain(([min, span]) =>
      fc.array(fc.integer({ min, max: min + span }), { minLength: 2, maxLength: 40, size: 'max' })
    )

  fc.assert(fc.property(times, timesMs => {
    const { ticks, points, lines, trendPoints, plotLeft } = createLayout(timesMs)
    return ticks.length >= 2 &&
      pairs(ticks).every(([lower, upper]) => lower.label !== upper.label && lower.y - upper.y >= LABEL_HEIGHT) &&
      [...points, ...lines[0].points, ...trendPoints].every(
        ({ x, y }) => x > plotLeft && x < WIDTH && y > 0 && y < HEIGHT
      )
  }), { seed: 3, numRuns: 500 })
})

test('the line of 2,000 sessions is downsampled to averages of adjacent points', () => {
  const { points, lines } = createLayout(Array.from({ length: 2000 }, (_, index) => 1500 + index % 7 * 30))
  expect([points.length, lines[0].points.length]).toEqual([2000, 16])
})

test('one outlier is drawn off the scale and does not reverse the trend', () => {
  const timesMs = [1600, 1560, 1520, 1480, 1440, 1400, 1360, 1320, 1280, 60_000, 1200]
  const { points, trendPoints } = createLayout(timesMs)
  expect(trendPoints[1].y).toBeGreaterThan(trendPoints[0].y)
  expect(points.filter(point => point.isOffScale)).toMatchObject([{ index: 9 }])
})

test.each([
  ['hit factor', false, [4, 4.1, 4.2, 0, 4.1, 4, 4.2, 4.1, 12]],
  ['time', true, [4000, 4100, 4200, 60_000, 4100, 4000, 4200, 4100, 1000]]
])('only the worst %s is off the scale, never the best', (description, isTime, values) => {
  expect(createLayout(values, { isTime }).points.filter(point => point.isOffScale)).toMatchObject([{ index: 3 }])
})

test('each mode has its own line', () => {
  expect(createLayout([1500, 1200, 1400, 1100], { modes: ['live', 'dry'] }).lines).toMatchObject([
    { mode: 'live', points: [{ index: 0 }, { index: 2 }] },
    { mode: 'dry', points: [{ index: 1 }, { index: 3 }] }
  ])
})

test('a tap selects the points within HIT_RADIUS, else the nearest, and a keyboard selects the latest', () => {
  const { points } = createLayout(Array.from({ length: 20 }, () => 1500))
  const findIndexes = position => findTappedPoints(points, position).map(point => point.index)
  expect(findIndexes(points[10])).toEqual([11, 10, 9])
  expect(findIndexes({ x: points[10].x, y: points[10].y - 50 })).toEqual([10])
  expect(findIndexes(null)).toEqual([19, 18, 17, 16, 15])
})
