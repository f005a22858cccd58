import fc from 'fast-check'

import { formatSeconds, parseSeconds } from './time.js'

describe('parseSeconds', () => {
  it.each([
    ['1.25', 1250], ['1,25', 1250], ['.9', 900], ['2.', 2000], [' 2 s ', 2000], ['1.005', 1005], ['99999', 99_999_000]
  ])('reads %p as %i ms', (text, expectedMs) => {
    expect(parseSeconds(text)).toBe(expectedMs)
  })

  it.each(['', '.', 's', '-1', '1.2.3', '1e3', '1 25', 'fast'])('rejects %p', text => {
    expect(parseSeconds(text)).toBeNull()
  })
})

describe('formatSeconds', () => {
  it.each([
    [0, '0.00'],
    [900, '0.90'],
    [1004, '1.00'],
    [1005, '1.01'],
    [119_995, '120.00']
  ])('shows %i ms as %s', (timeMs, expectedText) => {
    expect(formatSeconds(timeMs)).toBe(expectedText)
  })

  it('is inverted by parseSeconds for every hundredth of a second', () => {
    fc.assert(fc.property(fc.nat(12_000), centiseconds => {
      expect(parseSeconds(formatSeconds(centiseconds * 10))).toBe(centiseconds * 10)
    }), { seed: 1 })
  })
})
