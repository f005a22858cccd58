import { formatDateTime, formatDayRange, formatRecentDay, getWeekDays } from './dates.js'

const NOW = new Date(2027, 0, 7, 0, 10)

describe('formatRecentDay', () => {
  it.each([
    [new Date(2027, 0, 7, 23), 'common.today'],
    [new Date(2027, 0, 6, 23, 55), 'common.yesterday'],
    [new Date(2027, 0, 1, 9), 'Friday'],
    [new Date(2026, 11, 31, 9), 'Thu, Dec 31, 2026'],
    [new Date(2027, 0, 9, 9), 'Sat, Jan 9, 2027']
  ])('names %p by its local calendar day: %s', (date, expectedText) => {
    expect(formatRecentDay(date, NOW, key => key)).toBe(expectedText)
  })
})

it('formats the time of day by the clock setting of the device', () => {
  const date = new Date(2027, 0, 7, 18, 5)
  expect(formatDateTime(date, { uses24HourClock: true })).toBe('Jan 7, 2027, 18:05')
  expect(formatDateTime(date, { uses24HourClock: false })).toBe('Jan 7, 2027, 6:05 PM')
})

it.each(['2026-12-28', '2027-01-03'])('returns Monday to Sunday across New Year for %s', day => {
  expect(getWeekDays(day, 'DE'))
    .toEqual(['2026-12-28', '2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03'])
})

it.each([
  ['US', '2027-01-03', '2027-01-03'],
  ['US', '2027-01-02', '2026-12-27'],
  ['EG', '2027-01-03', '2027-01-02']
])('starts the week in %s that contains %s on %s', (countryCode, day, expectedDay) => {
  expect(getWeekDays(day, countryCode)[0]).toBe(expectedDay)
})

it.each([
  ['2024-02-29', '2024-02-29', 'Feb 29, 2024'],
  ['2024-02-01', '2024-02-29', 'Feb 2024'],
  ['2024-02-01', '2024-02-28', 'Feb 1, 2024 – Feb 28, 2024']
])('formats the range from %s to %s', (firstDay, lastDay, expectedText) => {
  expect(formatDayRange(firstDay, lastDay)).toBe(expectedText)
})
