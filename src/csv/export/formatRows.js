import { millisecondsInMinute } from 'date-fns/constants'
import Papa from 'papaparse'

import { getRunResult } from '../../domain/runResult.js'
import { getUtcOffsetMinutes } from '../../domain/sessionDay.js'
import { EXPORT_COLUMNS } from '../columns.js'

const BYTE_ORDER_MARK = '\uFEFF'
const NEWLINE = '\r\n'
const EMPTY_CELLS = EXPORT_COLUMNS.map(() => '')
const COLUMN_INDEXES = new Map(EXPORT_COLUMNS.map(({ key }, index) => [key, index]))

// LibreOffice splits on commas, semicolons and tabs by default, which would start a new cell, or a formula, inside a
// number or a text.
const QUOTED_TEXT_PATTERN = /[,;\t"\r\n\uFEFF]|^ | $/

const getDecimalSeparator = locale => locale.decimalSeparator === ',' ? ',' : '.'

// Excel expects semicolons wherever the comma is the decimal separator.
const joinCells = (cells, locale) => cells.join(getDecimalSeparator(locale) === ',' ? ';' : ',') + NEWLINE

/** A copy of `cells` with each of `values` formatted into the column of its key. Other keys are ignored. */
function writeCells (cells, locale, ...valueSets) {
  const numberLocale = { decimalSeparator: getDecimalSeparator(locale) }
  const nextCells = cells.slice()
  for (const values of valueSets) {
    for (const key in values) {
      const index = (values[key] ?? null) === null ? undefined : COLUMN_INDEXES.get(key)
      if (index === undefined) continue
      const text = EXPORT_COLUMNS[index].type.format(values[key], numberLocale)
      nextCells[index] = QUOTED_TEXT_PATTERN.test(text) ? Papa.unparse([[text]], { quotes: true }) : text
    }
  }
  return nextCells
}

/** The first line of a file. Excel reads UTF-8 only after a byte order mark. */
export function formatHeaderLine (locale) {
  return BYTE_ORDER_MARK + joinCells(EXPORT_COLUMNS.map(column => column.header), locale)
}

/** The session's start as ISO 8601, in the time zone where it was shot. */
function formatSessionTimestamp ({ date, utcOffsetMinutes }) {
  const offsetMs = (utcOffsetMinutes ?? getUtcOffsetMinutes(date)) * millisecondsInMinute
  const offsetText = (offsetMs < 0 ? '-' : '+') + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)
  return new Date(Date.parse(date) + offsetMs).toISOString().replace('Z', offsetText)
}

/** The values of the columns that are not fields of `run` or of its score. */
function getDerivedValues (run, sessionRuns) {
  const countedShots = run.shots.filter(shot => !shot.removed)
  const removedShots = countedShots.length < run.shots.length ? run.shots.filter(shot => shot.removed) : []
  const labelEntries = Object.keys(run.shotLabels).length === 0 ? [] : [...countedShots, ...removedShots]
    .map((shot, index) => [index + 1, run.shotLabels[shot.id]])
    .filter(([, label]) => label)
  const score = run.score || run.reportedPoints !== null ? getRunResult(run, sessionRuns).score : null
  const getTimes = sounds => sounds.length > 0 ? sounds.map(sound => sound.timeMs) : null
  return {
    runId: run.id,
    shotTimesMs: getTimes(countedShots),
    removedShotTimesMs: getTimes(removedShots),
    ignoredSoundTimesMs: getTimes(run.ignoredSounds),
    labelsByShotNumber: labelEntries.length > 0 ? Object.fromEntries(labelEntries) : null,
    stringNumber: run.stringIndex === null ? null : run.stringIndex + 1,
    points: score?.points ?? run.reportedPoints,
    hitFactor: score?.hitFactor
  }
}

/**
 * One line per run, or one line for a session without runs. Long values are written on the first line only, which keeps
 * a large log within the import limit.
 */
export function formatSessionLines ({ session, firearm, runs }, locale) {
  const sessionTimestamp = formatSessionTimestamp(session)
  const repeatedCells = writeCells(EMPTY_CELLS, locale, {
    date: sessionTimestamp.slice(0, 19).replace('T', ' '),
    mode: session.mode,
    firearmName: firearm?.name,
    drillType: session.drillType,
    location: session.location,
    caliber: firearm?.caliber,
    division: firearm?.division,
    isGuest: session.isGuest,
    sessionId: session.id
  })
  const firstCells = writeCells(repeatedCells, locale, {
    notes: session.notes,
    setup: session.setup,
    sessionCourse: session.course,
    utcOffsetMinutes: session.utcOffsetMinutes,
    sessionTimestamp,
    firearmId: firearm?.id,
    isFirearmArchived: firearm?.archived
  })
  if (runs.length === 0) return [joinCells(firstCells, locale)]
  return runs.map((run, index) => {
    const sessionCells = index === 0 ? firstCells : repeatedCells
    return joinCells(writeCells(sessionCells, locale, run, run.score, getDerivedValues(run, runs)), locale)
  })
}

/** The line of a drill, a routine or a firearm without sessions. */
export function formatCatalogLine (entity, { createdAt, updatedAt, ...fields }, locale) {
  return joinCells(writeCells(EMPTY_CELLS, locale, { catalogRecord: { entity, ...fields } }), locale)
}
