import { getDateBounds } from './dateRanges.js'

const NOW = new Date(2026, 2, 10, 15, 30)

test.each([
  [{ preset: 'all' }, {}],
  [{ preset: 'week' }, { firstDay: '2026-03-04', lastDay: '2026-03-10' }],
  [
    { preset: 'custom', firstDay: new Date(2026, 2, 8, 18), lastDay: new Date(2026, 2, 8, 6) },
    { firstDay: '2026-03-08', lastDay: '2026-03-08' }
  ]
])('the range %j covers whole local days, its last one included', (range, expectedBounds) => {
  expect(getDateBounds(range, NOW)).toEqual(expectedBounds)
})
