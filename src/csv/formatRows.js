import { format } from 'date-fns/format'
import Papa from 'papaparse'

import { getHitFactor, getPoints } from '../domain/scoring.js'
import { EXPORT_COLUMNS } from './columns.js'

const BYTE_ORDER_MARK = '\uFEFF'
const NEWLINE = '\r\n'

// LibreOffice splits on all three by default, which would start a new cell, or a formula, inside a number or a text.
const isQuotingRequired = cell => /[,;\t]/.test(cell)

function formatLine (cells, { decimalSeparator }) {
  // Excel expects semicolons wherever the comma is the decimal separator.
  return Papa.unparse([cells], { delimiter: decimalSeparator === ',' ? ';' : ',', quotes: isQuotingRequired }) + NEWLINE
}

/** The first line of a file. Excel reads UTF-8 only after a byte order mark. */
export function formatHeaderLine (locale) {
  return BYTE_ORDER_MARK + formatLine(EXPORT_COLUMNS.map(column => column.header), locale)
}

const getShotTimes = (run, isRemoved) => run.shots.filter(shot => shot.removed === isRemoved).map(shot => shot.timeMs)

function getDerivedValues (run) {
  return {
    runId: run.id,
    shotTimesMs: getShotTimes(run, false),
    removedShotTimesMs: getShotTimes(run, true),
    points: run.score && getPoints(run.score),
    hitFactor: getHitFactor(run)
  }
}

/**
 * Returns a function that formats the session's next line from a run, or from null for a session without runs.
 * Long values are written on the first line only, which keeps a large log within the import limit.
 */
export function createSessionFormatter (session, firearm, locale) {
  const numberLocale = { decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.' }
  const formatCell = (type, value = null) => value === null ? '' : type.format(value, numberLocale)
  const formatCells = values => EXPORT_COLUMNS.map(({ key, type }) => formatCell(type, values[key]))

  const repeatedValues = {
    date: format(session.date, 'yyyy-MM-dd HH:mm:ss'),
    mode: session.mode,
    firearmName: firearm?.name,
    drillType: session.drillType,
    location: session.location,
    caliber: firearm?.caliber,
    division: firearm?.division,
    sessionId: session.id
  }
  const repeatedCells = formatCells(repeatedValues)
  let sessionCells = formatCells({
    ...repeatedValues,
    notes: session.notes,
    setup: session.setup,
    sessionTimestamp: format(session.date, "yyyy-MM-dd'T'HH:mm:ss.SSSXXX"),
    firearmId: firearm?.id,
    isFirearmArchived: firearm?.archived
  })

  function addRunCells (run) {
    const derivedValues = getDerivedValues(run)
    return EXPORT_COLUMNS.map(
      ({ key, type }, index) =>
        sessionCells[index] || formatCell(type, run[key] ?? derivedValues[key] ?? run.score?.[key])
    )
  }

  return function formatRunLine (run) {
    const line = formatLine(run ? addRunCells(run) : sessionCells, locale)
    sessionCells = repeatedCells
    return line
  }
}
