import { CSV_LIMITS } from './limits.js'
import { readTable } from './readTable.js'

const HEADER = 'Date,Total\n'
const ROW = '2026-03-25,1.5\n'

const readText = text => readTable(Buffer.from(text))

test('rows are numbered as a spreadsheet shows them, with titles and empty rows counted and a multi-line cell as one row', async () => {
  const table = await readText('Log\n\nDate,Total,Notes\n2026-03-25,1.5,"a\nb"\n,,\n2026-03-26,1.6,\n')
  expect(table.rows.map(row => row.number)).toEqual([4, 6])
})

test('quoted cells survive chunk boundaries, and progress rises to 1', async () => {
  const notes = Array.from({ length: 20_000 }, (_, index) => `line "${index}",\nend`)
  const text = `Date,Total,Notes\n${notes.map(note => `2026-03-25,1.5,"${note.replaceAll('"', '""')}" \n`).join('')}`
  const fractions = []
  const table = await readTable(Buffer.from(text), fraction => fractions.push(fraction))

  expect(table.rows.map(row => row.cells[2])).toEqual(notes)
  expect(new Set(fractions).size).toBeGreaterThan(2)
  expect(fractions.at(-1)).toBe(1)
})

test.each([
  ['Windows-1252 text', Buffer.from(`${HEADER}2026-03-25,1.5,Présidente`, 'latin1'), 'notUtf8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${HEADER}${ROW}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 text without a byte order mark', Buffer.from(HEADER + ROW, 'utf16le'), 'notUtf8'],
  ['a workbook', Buffer.from('PK\x03\x04\x14\x00\x06\x00'), 'notUtf8'],
  ['an empty file', Buffer.alloc(0), 'noRows'],
  ['a header alone', Buffer.from(HEADER), 'noRows'],
  ['one byte over the limit', Buffer.alloc(CSV_LIMITS.byteCount + 1), 'fileTooLarge'],
  ['one row over the limit', Buffer.from(HEADER + ROW.repeat(CSV_LIMITS.rowCount + 1)), 'tooManyRows'],
  ['one column over the limit', Buffer.from(HEADER + '1,'.repeat(CSV_LIMITS.columnCount + 1)), 'tooManyColumns']
])('%s is refused', async (description, bytes, code) => {
  await expect(readTable(bytes)).rejects.toMatchObject({ code })
})

test('empty rows do not count against the row limit, because spreadsheets save them unseen', async () => {
  const table = await readText(HEADER + ROW.repeat(CSV_LIMITS.rowCount) + ',\n'.repeat(1000))
  expect(table.rows.length).toBe(CSV_LIMITS.rowCount)
})

test('an unclosed quotation mark refuses the file at its row, instead of swallowing the rows below', async () => {
  await expect(readText(`${HEADER}${ROW}2026-03-26,"1.5\n${ROW}`)).rejects.toMatchObject({
    code: 'unbalancedQuote',
    details: { row: 3 }
  })
})
