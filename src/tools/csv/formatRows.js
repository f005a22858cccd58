import { format } from 'date-fns/format'
import Papa from 'papaparse'

import { getHitFactor, getPoints } from '../scoring.js'
import { EXPORT_COLUMNS } from './columns.js'

const BYTE_ORDER_MARK = '\uFEFF'
const NEWLINE = '\r\n'

// A spreadsheet that splits on another delimiter would otherwise start a new cell, or a formula, inside the text.
const isQuotingRequired = cell => /[,;\t]/.test(cell) && !/^\d+,\d+$/.test(cell)

function formatLine (cells, { decimalSeparator }) {
  // Excel expects semicolons wherever the comma is the decimal separator.
  return Papa.unparse([cells], { delimiter: decimalSeparator === ',' ? ';' : ',', quotes: isQuotingRequired }) + NEWLINE
}

/** The first line of a file. Excel reads UTF-8 only after a byte order mark. */
export function formatHeaderLine (locale) {
  return BYTE_ORDER_MARK + formatLine(EXPORT_COLUMNS.map(column => column.header), locale)
}

function getRunValues (run) {
  const getShotTimes = isRemoved => run.shots.filter(shot => shot.removed === isRemoved).map(shot => shot.timeMs)
  return {
    ...run,
    ...run.score,
    runId: run.id,
    shotTimesMs: getShotTimes(false),
    removedShotTimesMs: getShotTimes(true),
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
  let sessionValues = {
    ...repeatedValues,
    notes: session.notes,
    setup: session.setup,
    sessionTimestamp: format(session.date, "yyyy-MM-dd'T'HH:mm:ss.SSSXXX"),
    firearmId: firearm?.id,
    isFirearmArchived: firearm?.archived
  }

  return function formatRunLine (run) {
    const runValues = run ? getRunValues(run) : {}
    const cells = EXPORT_COLUMNS.map(({ key, type }) => {
      const value = sessionValues[key] ?? runValues[key] ?? null
      return value === null ? '' : type.format(value, numberLocale)
    })
    sessionValues = repeatedValues
    return formatLine(cells, locale)
  }
}
