// Prints the runs and the bad rows that the app's import finds in a file.

import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { formatISO } from 'date-fns/formatISO'
import i18next from 'i18next'

import { CsvError, DATE_ORDERS, assertByteCount, matchHeaders, parseTable, readTable } from '../../src/csv/index.js'

const USAGE = `Usage: npm run --silent parse-csv -- FILE [--date-order ${DATE_ORDERS.join('|')}]`

const translation = JSON.parse(await readFile(new URL('../../src/i18n/resources/en/transfer.json', import.meta.url)))
const t = await i18next.init({ lng: 'en', resources: { en: { translation } }, interpolation: { escapeValue: false } })

const formatError = ({ code, details }) => t(`errors.${code}`, details)

function parseArguments () {
  const { values, positionals } = parseArgs({ options: { 'date-order': { type: 'string' } }, allowPositionals: true })
  const dateOrder = values['date-order']
  if (positionals.length !== 1 || (dateOrder && !DATE_ORDERS.includes(dateOrder))) throw new Error(USAGE)
  // npm runs scripts in the package's root, and records the caller's directory in INIT_CWD.
  return { filePath: path.resolve(process.env.INIT_CWD ?? '.', positionals[0]), dateOrder }
}

async function parseFile ({ filePath, dateOrder }) {
  assertByteCount((await stat(filePath)).size)
  const table = await readTable(await readFile(filePath))
  const { columnKeys, duplicateHeader } = matchHeaders(table)
  if (duplicateHeader) throw new CsvError('duplicateColumn', { column: duplicateHeader })

  const { sessions, errors } = await parseTable(table, { columnKeys, dateOrder, nowMs: Date.now() })
  const runs = sessions
    .flatMap(session => session.runs.map(run => ({ session, run })))
    .sort((a, b) => a.run.rowNumber - b.run.rowNumber)
    .map(({ session: { timeMs, mode, firearmName, drillType }, run: { firstShotMs, totalMs } }) =>
      ({ date: formatISO(timeMs), mode, firearmName, drillType, firstShotMs, totalMs }))
  return { runs, errors: errors.map(error => ({ row: error.row, message: formatError(error) })) }
}

try {
  console.log(JSON.stringify(await parseFile(parseArguments()), null, 2))
} catch (error) {
  console.error(error instanceof CsvError ? `${error.code}: ${formatError(error)}` : error.message)
  process.exitCode = 1
}
