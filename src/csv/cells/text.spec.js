import fc from 'fast-check'

import { escapeText, unescapeText } from './text.js'

test.each([
  '=1+1',
  '+A1',
  '-2+3',
  '@SUM(A1)',
  ' =1+1',
  '\t=1',
  "'=1+1",
  '.40',
  '2-2-2',
  '007',
  '1e5',
  '50%',
  '5 May',
  'TRUE',
  '123456789012345678'
])('%j is escaped, because a spreadsheet would not keep it as text', text => {
  expect(escapeText(text)).toBe(`'${text}`)
})

test.each(['Bill Drill', '1911', '9mm', '.45 ACP', "'quoted", 'Mark 4'])('%j is not escaped', text => {
  expect(escapeText(text)).toBe(text)
})

test('unescaping restores any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@ \t\n.0123ae") })
  fc.assert(fc.property(textArbitrary, text => unescapeText(escapeText(text)) === text), { seed: 7, numRuns: 2000 })
})
