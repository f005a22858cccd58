import { formatDateTime, formatRecentDay } from './dates.js'

const NOW = new Date(2027, 0, 7, 0, 10)

describe('formatRecentDay', () => {
  it.each([
    [new Date(2027, 0, 7, 23), 'common.today'],
    [new Date(2027, 0, 6, 23, 55), 'common.yesterday'],
    [new Date(2027, 0, 1, 9), 'Friday'],
    [new Date(2026, 11, 31, 9), 'Dec 31, 2026'],
    [new Date(2027, 0, 9, 9), 'Jan 9, 2027']
  ])('names %p by its local calendar day: %s', (date, expectedText) => {
    expect(formatRecentDay(date, NOW, key => key)).toBe(expectedText)
  })
})

it('formats the time of day by the clock setting of the device', () => {
  const date = new Date(2027, 0, 7, 18, 5)
  expect(formatDateTime(date, { uses24HourClock: true })).toBe('Jan 7, 2027, 18:05')
  expect(formatDateTime(date, { uses24HourClock: false })).toBe('Jan 7, 2027, 6:05 PM')
})
