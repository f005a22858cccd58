import { getDateBounds } from './dateRanges.js'

const NOW = new Date(2026, 2, 10, 15, 30)
const getMidnight = dayOfMarch => new Date(2026, 2, dayOfMarch).toISOString()

test.each([
  [{ preset: 'all' }, {}],
  [{ preset: 'week' }, { fromDate: getMidnight(4), toDate: getMidnight(11) }],
  [
    { preset: 'custom', firstDay: new Date(2026, 2, 8, 18), lastDay: new Date(2026, 2, 8, 6) },
    { fromDate: getMidnight(8), toDate: getMidnight(9) }
  ]
])('the range %j covers whole local days, its last one included', (range, expectedBounds) => {
  expect(getDateBounds(range, NOW)).toEqual(expectedBounds)
})
