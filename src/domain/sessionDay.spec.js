import { getSessionDay, getWallClockDate } from './sessionDay.js'

it.each([
  [-480, '2027-01-05', 19],
  [60, '2027-01-06', 4]
])('returns the day and hour at utcOffsetMinutes %d', (utcOffsetMinutes, expectedDay, expectedHour) => {
  const session = { date: '2027-01-06T03:30:00.000Z', utcOffsetMinutes }
  expect([getSessionDay(session), getWallClockDate(session).getHours()]).toEqual([expectedDay, expectedHour])
})
