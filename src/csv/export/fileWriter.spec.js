import { createFileWriter } from './fileWriter.js'
import { formatHeaderLine } from './formatRows.js'

const LOCALE = { decimalSeparator: '.' }
const HEADER_LINE = formatHeaderLine(LOCALE)

test.each([
  ['row', { rowCount: 2, byteCount: Infinity }],
  ['session', { sessionCount: 2, byteCount: Infinity }],
  ['byte', { rowCount: Infinity, byteCount: Buffer.byteLength(HEADER_LINE) + 6 }]
])('a new file with its own header starts at the %s limit, so that every export can be imported', (name, limits) => {
  const writer = createFileWriter(LOCALE, limits)
  for (const line of ['á\n', 'é\n', 'í\n']) writer.addLine(line, `session ${line}`)
  expect(writer.getTexts()).toEqual([`${HEADER_LINE}á\né\n`, `${HEADER_LINE}í\n`])
})
