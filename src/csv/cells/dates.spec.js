import { convertToTimeMs, matchDate } from './dates.js'

function parseDate (text) {
  const { days, timeOfDay } = matchDate(text)
  return days.map(day => new Date(convertToTimeMs(day, timeOfDay)))
}

test.each([
  '2026-03-25',
  '2026/3/25',
  '2026.03.25',
  '2026. 03. 25.',
  '20260325',
  '25/03/2026',
  '3/25/2026',
  '3/25/26',
  '25.3.2026',
  '25.03.26',
  '25-03-2026',
  '25 Mar 2026',
  '25-Mar-26',
  '25MAR2026',
  'March 25, 2026',
  'Mar. 25th, 2026',
  '25th of March 2026',
  '2026-Mar-25',
  'Wednesday, March 25, 2026',
  'Wed 3/25/2026',
  '2026-03-25 (Wed)',
  "Mar 25 '26",
  '46106',
  '２０２６-０３-２５',
  '2026–03–25'
])('%s is noon of that local day', text => {
  expect(parseDate(text)).toEqual([new Date(2026, 2, 25, 12)])
})

test.each([
  ['2026-03-25 18:30', new Date(2026, 2, 25, 18, 30)],
  ['2026-03-25T18:30:15.25', new Date(2026, 2, 25, 18, 30, 15, 250)],
  ['3/25/2026, 6:30\u202fPM', new Date(2026, 2, 25, 18, 30)],
  ['3/25/2026 12:05 a.m.', new Date(2026, 2, 25, 0, 5)],
  ['Sept 25, 2026 at 6pm', new Date(2026, 8, 25, 18)],
  ['46106,75', new Date(2026, 2, 25, 18)],
  ['1774463400', new Date('2026-03-25T18:30:00Z')],
  ['1774463400250', new Date('2026-03-25T18:30:00.250Z')],
  ['2026-03-25T18:30:00Z', new Date('2026-03-25T18:30:00Z')],
  ['2026-03-25 18:30:00 -0330', new Date('2026-03-25T22:00:00Z')]
])('%s keeps its time of day', (text, expectedDate) => {
  expect(parseDate(text)).toEqual([expectedDate])
})

test('a date is ambiguous only if swapping day and month gives another valid day', () => {
  expect(parseDate('03/04/2026')).toEqual([new Date(2026, 3, 3, 12), new Date(2026, 2, 4, 12)])
  expect(parseDate('04/04/99')).toEqual([new Date(1999, 3, 4, 12)])
})

test.each([
  '2026-02-30',
  '13/13/2026',
  'March 2026',
  '1.25',
  '1250',
  '25/03/202',
  '1969-12-31',
  '2026-03-25 25:00',
  '25 Max 2026',
  '25 Marching 2026',
  'yesterday'
])('rejects the invalid date %s', text => {
  expect(matchDate(text)).toBeNull()
})

test.each(['25-Mar', 'Mar 25', 'Wed 3/25', '25.3.', '25 Mar 18:30'])('%s is a date without a year', text => {
  expect(matchDate(text)).toMatchObject({ isYearMissing: true, days: [{ monthIndex: 2, day: 25 }] })
})
