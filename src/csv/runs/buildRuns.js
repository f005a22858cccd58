// Step 3 of an import: the runs that the rows describe, grouped into session drafts.

import { HIT_TYPES } from '@beepmark/protocol'
import { max, sum } from 'd3-array'
import { millisecondsInDay } from 'date-fns/constants'

import { DEFAULT_DRILL_TYPE } from '../../domain/drillNames.js'
import { BUILT_IN_DRILLS } from '../../domain/drills.js'
import { processItems, scaleProgress } from '../batches.js'
import { getMissingColumnCode } from '../columns.js'
import { CsvError } from '../csvError.js'
import { CSV_LIMITS } from '../limits.js'
import { getFilledTexts } from '../table/samples.js'
import { parseRows } from './parseRows.js'
import { getAssignedColumns } from './rowValues.js'
import { getExportedScore, getSheetScore } from './runScore.js'
import { getRunTimes } from './runTimes.js'
import { addRowToSession, createRowLocator } from './sessionDrafts.js'
import { createShotRowGrouper } from './shotRows.js'

const NO_SHOT_TIMES = new Uint32Array()
const MAX_DATE_LEAD_MS = 366 * millisecondsInDay

export const IMPORT_DEFAULTS = { mode: 'live', drillType: DEFAULT_DRILL_TYPE, powerFactor: 'minor', distanceUnit: 'yd' }

/** As `getRunTimes`. If the run has more shots than the sheet has columns for, the last listed one is not its total. */
function getDraftTimes (values, drill, { startsAtSecondShot, maxShotNumber }) {
  const times = getRunTimes(values, startsAtSecondShot)
  if (times.shotTimesMs.length !== maxShotNumber || !(values.totalMs > times.totalMs)) return times
  const { shotCount, alpha, charlie, delta, steel, totalMs } = values
  const firedShotCount = shotCount || max([drill?.expectedShotCount, sum([alpha, charlie, delta, steel])])
  return firedShotCount > maxShotNumber ? { ...times, totalMs, shotTimesMs: [] } : times
}

/** The shot count of a row with fewer shots than `drill` (a short run or a single string), otherwise null. */
function getPartShotCount ({ shotCount, runNumber }, drill) {
  const stringShotCounts = drill?.course?.stringShotCounts ?? []
  const partShotCount = shotCount || stringShotCounts[(runNumber?.[0] - 1) % stringShotCounts.length]
  return partShotCount < drill?.expectedShotCount ? partShotCount : null
}

/** Returns null for the row of an exported session that has no runs. */
function createRunDraft ({ number, rowNumbers, otherNumbers, values }, position, runOptions) {
  const { timeMs, minuteOfDay, context } = position
  const { defaults } = runOptions
  const times = getDraftTimes(values, context.drill, runOptions)
  // Only runs with equal shot counts are compared, so a partial run cannot be a best of the full drill.
  const partShotCount = times.shotTimesMs.length === 0 && getPartShotCount(values, context.drill)
  if (partShotCount) values.expectedShotCount ??= partShotCount
  const hasTime = times.firstShotMs !== null || times.totalMs !== null
  const { status = 'complete' } = values
  if (!hasTime && values.sessionId && !values.status && !values.runId) return null
  if (!hasTime && status === 'complete') throw new CsvError('missingTime')

  const { score, reportedPoints } = values.runId
    ? getExportedScore(values, defaults.powerFactor)
    : getSheetScore(values, times, partShotCount ? values : context.drill, defaults.powerFactor)
  return {
    exportedId: values.runId ?? null,
    rowNumber: number,
    rowCount: rowNumbers?.length ?? 1,
    index: 0,
    firstShotMs: times.firstShotMs,
    totalMs: times.totalMs,
    shotTimesMs: times.shotTimesMs.length > 0 ? new Uint32Array(times.shotTimesMs) : NO_SHOT_TIMES,
    timeMs,
    minuteOfDay,
    status: status === 'noShots' && hasTime ? 'complete' : status,
    score,
    reportedPoints,
    distance: values.distance?.distance ?? null,
    distanceUnit: values.distanceUnit ?? (values.distance && (values.distance.unit ?? defaults.distanceUnit)),
    otherNumbers,
    values,
    context
  }
}

/** The keys of IMPORT_DEFAULTS that some of `runs` needed. */
function findDefaultedKeys (runs) {
  const predicates = {
    mode: ({ context }) => !context.stated.mode,
    drillType: ({ context }) => !context.stated.drillType,
    powerFactor: ({ score, values }) => score && !values.powerFactor,
    distanceUnit: ({ values }) => values.distance && !values.distance.unit && !values.distanceUnit
  }
  return Object.keys(predicates).filter(key => runs.some(predicates[key]))
}

/** The columns that are not imported: unassigned ones, and hit, point or shot columns that no run used. */
function findSkippedColumns (table, columnKeys, runs) {
  const hasHits = runs.some(run => run.score)
  const hasPoints = hasHits || runs.some(run => run.reportedPoints !== null)
  const unusedKeys = ['shotCount', 'hasPenalty', ...hasHits ? [] : [...HIT_TYPES, 'powerFactor']]
    .concat(hasPoints ? [] : ['points', 'hitFactor'])
  const hasShots = runs.some(run => run.shotTimesMs.length > 0)
  return table.columns.filter(column => {
    const key = columnKeys[column.index]
    const describesShots = key === 'runNumber' || (key === 'shotTimesMs' && column.number > 1)
    if (key && !unusedKeys.includes(key) && (hasShots || !describesShots)) return false
    return getFilledTexts(column).length > 0 || (!key && column.header !== '')
  })
}

/**
 * Returns `{ sessions, catalogRecords, errors, defaultedKeys, skippedColumns }`. `errors` has `{ row, code, details }`
 * for each bad row. Rejects with a CsvError if a required column is not assigned, if the file exceeds a limit, or if a
 * date needs `options.dateOrder` or `options.year`.
 */
export async function buildRuns (table, options, onProgress) {
  const { layout, columnKeys, nowMs, defaults = IMPORT_DEFAULTS, drills = BUILT_IN_DRILLS } = options
  const missingColumnCode = getMissingColumnCode(columnKeys)
  if (missingColumnCode) throw new CsvError(missingColumnCode)

  const columns = getAssignedColumns(table, columnKeys)
  const shotColumns = columns.filter(({ key }) => key === 'shotTimesMs')
  const [shotColumn] = shotColumns
  const startsAtSecondShot =
    shotColumn?.number === 2 || (shotColumn?.ranks.has('splitsMs') && columnKeys.includes('firstShotMs'))
  const runOptions = { defaults, startsAtSecondShot, maxShotNumber: shotColumns.at(-1)?.number }
  const locateRow = createRowLocator(defaults, drills)
  const sessionsByKey = new Map()
  const catalogRecords = []
  const errors = []
  let shotCount = 0

  function addRun (row) {
    const { values } = row
    if (!values.date) throw new CsvError('missingDate')
    const position = locateRow(values)
    if (!values.sessionId && position.timeMs > nowMs + MAX_DATE_LEAD_MS) throw new CsvError('futureDate')
    const run = createRunDraft(row, position, runOptions)
    addRowToSession(sessionsByKey, values, position, run)
    const { removedShotTimesMs = [], ignoredSoundTimesMs = [] } = values
    if (run) shotCount += run.shotTimesMs.length + removedShotTimesMs.length + ignoredSoundTimesMs.length
    // The draft retains `values`, so these three fields, which it also stores in a smaller form, are released.
    values.date = undefined
    values.shotTimesMs &&= undefined
    values.splitsMs &&= undefined
  }

  function addRowError ({ number, rowNumbers = [number] }, { row = number, code, details }) {
    for (const rowNumber of rowNumbers) {
      errors.push(rowNumber === row ? { row, code, details } : { row: rowNumber, code: 'sameRun', details: { row } })
    }
  }

  function addSeriesRow ({ runs, ...row }) {
    if (!runs) return addRow(row)
    for (const { values, error } of runs) {
      addRow({ ...row, values: { ...row.values, ...values }, error: row.error ?? error })
    }
  }

  function addRow (row) {
    try {
      if (row.error) addRowError(row, row.error)
      else if (row.values.catalogRecord) catalogRecords.push(row.values.catalogRecord)
      else addRun(row)
    } catch (error) {
      if (!(error instanceof CsvError)) throw error
      addRowError(row, error)
    }
    if (sessionsByKey.size > CSV_LIMITS.sessionCount) {
      throw new CsvError('tooManySessions', { max: CSV_LIMITS.sessionCount })
    }
    if (shotCount > CSV_LIMITS.shotCount) throw new CsvError('tooManyFileShots', { max: CSV_LIMITS.shotCount })
  }

  if (layout.rowKind === 'shot') {
    const grouper = createShotRowGrouper(layout)
    await parseRows(table, columns, options, grouper.addRow, scaleProgress(onProgress, 0, 0.7))
    await processItems(grouper.getMergedRows(), addRow, scaleProgress(onProgress, 0.7, 1))
  } else {
    await parseRows(table, columns, options, layout.rowKind === 'series' ? addSeriesRow : addRow, onProgress)
  }

  const sessions = [...sessionsByKey.values()]
  const runs = sessions.flatMap(session => session.runs)
  return {
    sessions,
    catalogRecords,
    errors: errors.sort((a, b) => a.row - b.row),
    defaultedKeys: findDefaultedKeys(runs),
    skippedColumns: findSkippedColumns(table, columnKeys, runs)
  }
}
