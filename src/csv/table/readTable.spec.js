import { CSV_LIMITS } from '../limits.js'
import { readRows, readTable } from './readTable.js'

const HEADER = 'Date,Total\n'
const ROW = '2026-03-25,1.5\n'

async function readText (text, onProgress) {
  const rows = []
  await readRows(await readTable(Buffer.from(text)), row => rows.push(row), onProgress)
  return rows
}

test('row numbers count titles and empty rows, and a multi-line cell once', async () => {
  const rows = await readText('Log\n\nDate,Total,Notes\n2026-03-25,1.5,"a\nb"\n,,\n2026-03-26,1.6,\n')
  expect(rows.map(row => row.number)).toEqual([4, 6])
})

test('quoted cells are parsed across chunk boundaries, and progress increases to 1', async () => {
  const notes = Array.from({ length: 20_000 }, (_, index) => `line "${index}",\nend`)
  const text = `Date,Total,Notes\n${notes.map(note => `2026-03-25,1.5,"${note.replaceAll('"', '""')}" \n`).join('')}`
  const fractions = []
  const rows = await readText(text, fraction => fractions.push(fraction))

  expect(rows.map(row => row.cells[2])).toEqual(notes)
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
  ['a row of a million characters', Buffer.from(HEADER + '",'.repeat(500_000)), 'rowTooLong'],
  ['one row over the limit', Buffer.from(HEADER + ROW.repeat(CSV_LIMITS.rowCount + 1)), 'tooManyRows'],
  ['one column over the limit', Buffer.from(HEADER + '1,'.repeat(CSV_LIMITS.columnCount + 1)), 'tooManyColumns']
])('%s is refused', async (description, bytes, code) => {
  await expect(readTable(bytes)).rejects.toMatchObject({ code })
})

test('empty rows, which spreadsheets append, do not count against the row limit', async () => {
  const rows = await readText(HEADER + ROW.repeat(CSV_LIMITS.rowCount) + ',\n'.repeat(1000))
  expect(rows.length).toBe(CSV_LIMITS.rowCount)
})

test.each([
  ['8" plate', 'ok'],
  ['"Fast" run', 'ok'],
  ['"Fast" run', 'the "new" grip'],
  ['"unclosed', 'ok'],
  ['"unclosed', 'group of 3"'],
  ['"', '"']
])('the unquoted notes %j and %j keep their quotation marks and their rows', async (...notes) => {
  const rows = await readText(`Date,Total,Notes\n${notes.map(note => `2026-03-25,1.5,${note}\n`).join('')}`)
  expect(rows.map(row => row.cells[2])).toEqual(notes)
})

test.each([', wet', ',', '\nwet', 'cold\nwet, windy, late'])('the quoted note %j stays one cell', async note => {
  expect(await readText(`Date,Total,Notes\n2026-03-25,1.5,"${note}"\n`))
    .toEqual([{ number: 2, cells: ['2026-03-25', '1.5', note] }])
})
