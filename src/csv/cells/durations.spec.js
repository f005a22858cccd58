import { formatDuration, parseDuration, parseDurationList } from './durations.js'

const createOptions = unit => ({ unit, minMs: 0, maxMs: 120_000 })

test.each([
  ['1.25', 's'],
  ['1,25', 's'],
  ['1,250', 's'],
  ['1.25 s', 's'],
  ['1,25sec.', 's'],
  ['1.25"', 's'],
  ['1250 ms', 's'],
  ['0:01.25', 's'],
  ['00:00:01,250', 's'],
  ['1.25E+00', 's'],
  ['1.2499999999', 's'],
  ['1250', 'ms'],
  ['1,250', 'ms'],
  ['1.250', 'ms'],
  ['1 250', 'ms'],
  ['1250.0', 'ms'],
  ['1.25 s', 'ms']
])('%s in a column of %s is 1250 ms', (text, unit) => {
  expect(parseDuration(text, createOptions(unit))).toBe(1250)
})

test.each([
  ['DNF', 'invalidTime'],
  ['-1.25', 'invalidTime'],
  ['1.2.5', 'invalidTime'],
  ['1.2 1.5', 'invalidTime'],
  ['#DIV/0!', 'invalidTime'],
  ['2 min', 'invalidTime'],
  ['1250', 'timeOutOfRange'],
  ['14:30', 'timeOutOfRange']
])('%s is refused as %s', (text, code) => {
  expect(() => parseDuration(text, createOptions('s'))).toThrow(code)
})

test.each([
  ['1.2 1.45 2', 's'],
  ['1,2  1,45 2', 's'],
  ['1.2, 1.45, 2', 's'],
  ['1,2, 1,45, 2', 's'],
  ['1.2,1.45,2', 's'],
  ['1,2;1,45;2', 's'],
  ['1.2 s / 1.45 s / 2 s', 's'],
  ['1200 1450 2000', 'ms'],
  ['1200,1450,2000', 'ms'],
  ['1,200 1,450 2,000', 'ms']
])('the list %s in a column of %s has three shots', (text, unit) => {
  expect(parseDurationList(text, createOptions(unit))).toEqual([1200, 1450, 2000])
})

test('a list whose commas could be decimal or list separators is refused', () => {
  expect(() => parseDurationList('1,2,1,45', createOptions('s'))).toThrow('invalidTime')
})

test('a time is written with a third decimal only if it needs one', () => {
  expect([1200, 1253].map(timeMs => formatDuration(timeMs, { decimalSeparator: ',' }))).toEqual(['1,20', '1,253'])
})
