// Prints the runs and the bad rows that the app's import finds in a file.

import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { formatISO } from 'date-fns/formatISO'
import i18next from 'i18next'

import {
  CsvError, DATE_ORDERS, assertByteCount, assignColumns, buildRuns, createRunRecord, findLayout, readTable
} from '../../src/csv/index.js'
import { getRunResult } from '../../src/domain/runResult.js'
import { formatHitFactor } from '../../src/domain/scoring.js'

const USAGE = `Usage: npm run --silent parse-csv -- FILE [--date-order ${DATE_ORDERS.join('|')}] [--year YYYY]`

const translation = JSON.parse(await readFile(new URL('../../src/i18n/resources/en/transfer.json', import.meta.url)))
const t = await i18next.init({ lng: 'en', resources: { en: { translation } }, interpolation: { escapeValue: false } })

const formatError = ({ code, details }) => t(`errors.${code}`, details)

function parseArguments () {
  const options = { 'date-order': { type: 'string' }, year: { type: 'string' } }
  const { values: { 'date-order': dateOrder, year }, positionals } = parseArgs({ options, allowPositionals: true })
  const hasInvalidOption = (dateOrder && !DATE_ORDERS.includes(dateOrder)) || (year && !/^\d{4}$/.test(year))
  if (positionals.length !== 1 || hasInvalidOption) throw new Error(USAGE)
  // npm runs scripts in the package's root, and records the caller's directory in INIT_CWD.
  return { filePath: path.resolve(process.env.INIT_CWD ?? '.', positionals[0]), dateOrder, year: year && Number(year) }
}

function describeRuns ({ timeMs, mode, firearmName, drillType, runs }) {
  const date = formatISO(timeMs)
  const courseRuns = runs.filter(run => run.values.attemptId).map(run => createRunRecord(run))
  return runs.map(run => {
    const { rowNumber, firstShotMs, totalMs } = run
    const hitFactor = getRunResult(createRunRecord(run), courseRuns).score?.hitFactor ?? null
    const roundedHitFactor = hitFactor && Number(formatHitFactor(hitFactor))
    return [rowNumber, { date, mode, firearmName, drillType, firstShotMs, totalMs, hitFactor: roundedHitFactor }]
  })
}

async function parseFile ({ filePath, ...answers }) {
  assertByteCount((await stat(filePath)).size)
  const table = await readTable(await readFile(filePath))
  const layout = findLayout(table)
  const { columnKeys, question } = assignColumns(table, layout)
  if (question) throw new CsvError(question.code, question.details)

  const options = { ...answers, layout, columnKeys, nowMs: Date.now() }
  const { sessions, errors, skippedColumns } = await buildRuns(table, options)
  return {
    runs: sessions.flatMap(describeRuns).sort(([a], [b]) => a - b).map(([, run]) => run),
    errors: errors.map(error => ({ row: error.row, message: formatError(error) })),
    notImported: skippedColumns.map(({ header, index }) => header || t('columns.unnamed', { number: index + 1 }))
  }
}

try {
  console.log(JSON.stringify(await parseFile(parseArguments()), null, 2))
} catch (error) {
  console.error(error instanceof CsvError ? `${error.code}: ${formatError(error)}` : error.message)
  process.exitCode = 1
}
