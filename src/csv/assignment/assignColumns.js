// Step 2 of an import: assigns a key to each column. The header gives candidate keys, and the sampled cells validate
// them.

import { HIT_TYPES } from '@beepmark/protocol'

import { COLUMNS, COLUMNS_BY_KEY, LIST_COLUMN_KEYS, RUN_TIME_KEYS, TIME_COLUMN_KEYS } from '../columns.js'
import { findSeriesColumns } from '../seriesLayout.js'
import {
  getFilledTexts, getSampleValues, isBuiltInDrillName, isClockColumn, isDurationColumn, isTrueOfMostRows
} from '../table/samples.js'
import { assignRunRowTimes } from './runRowTimes.js'
import { assignPoints } from './scoreColumns.js'
import { assignShotRowTimes } from './shotRowTimes.js'

const ARITHMETIC_KEYS = [...TIME_COLUMN_KEYS, 'points', 'shotNumber', 'runNumber', 'timerEvent']
const HEADER_KEYS = COLUMNS.map(column => column.key).filter(key => !ARITHMETIC_KEYS.includes(key))

// By column key, the cell pattern that identifies the column regardless of its header.
const CONTENT_PATTERNS = {
  date: /\d{4}\D\d\d?\D\d|\D\d\d?\D+\d{4}|[a-z]{3}.*\d{4}/i,
  mode: /^(?:live|dry)/i,
  powerFactor: /^(?:minor|major)$/i
}
const DRY_FIRE_PATTERN = /(?:^|[([])dry(?:$|[)\]])|\bdry\W?(?:fir|practice)/i
const SHOOTER_NAME_PATTERN = /^(?:shooter|competitor|student|athlete)(?:name)?$|^(?:1st|last)name$/

const isWeatherColumn = column => /weather|condition|ground|surface/.test(column.name)
const countValidCells = (column, key) => getSampleValues(column, key).filter(value => value !== undefined).length

function isContentPlausible (column, key) {
  const cellCount = getFilledTexts(column).length
  const isOwnHeader = column.ranks.get(key) === 0
  // In match results, "Place" is a rank.
  if (column.name === 'place') return !isDurationColumn(column)
  if (cellCount === 0 || COLUMNS_BY_KEY[key].type.isText) return true
  // A required column is accepted by its own header alone, since row errors are more specific than a missing column.
  if (TIME_COLUMN_KEYS.includes(key)) return isOwnHeader || isDurationColumn(column)
  if (key === 'date' && isOwnHeader) return true
  if (column.ranks.has('totalMs') || column.ranks.has('shotTimesMs')) {
    if (key === 'timeOfDay') return isClockColumn(column)
    if (key === 'date' && isDurationColumn(column) && column.name !== 'timestamp') return false
  }
  const validCount = countValidCells(column, key)
  // distance is optional, so an invalid cell such as "7-15" unassigns the column instead of rejecting its row.
  if (key === 'distance') return validCount === cellCount
  return isOwnHeader ? validCount > 0 : validCount >= cellCount / 2
}

/** The state that the steps of `assignColumns` share. */
function createAssignment ({ columns }) {
  const result = { columnKeys: columns.map(() => null), question: null }
  const getColumns = key => columns.filter(column => result.columnKeys[column.index] === key)

  return {
    result,
    getColumns,
    /** The unassigned columns that can hold `key`, by rank of header. Empty ones count only if there is no other. */
    findCandidates (key) {
      const candidates = getColumns(null)
        .filter(column => column.ranks.has(key) && isContentPlausible(column, key))
        .sort((a, b) => a.ranks.get(key) - b.ranks.get(key))
      const filledCandidates = candidates.filter(column => column.number !== null || getFilledTexts(column).length > 0)
      return filledCandidates.length > 0 ? filledCandidates : candidates
    },
    /** Skips undefined elements of `assignedColumns`. */
    assignKey (key, ...assignedColumns) {
      for (const column of assignedColumns.filter(Boolean)) result.columnKeys[column.index] = key
    },
    setQuestion (code, column, otherColumn) {
      result.question ??= { code, details: { column: column?.header, otherColumn: otherColumn?.header } }
    }
  }
}

function assignByHeader ({ findCandidates, assignKey, setQuestion }) {
  for (const key of HEADER_KEYS) {
    const [column, otherColumn] = findCandidates(key)
    assignKey(key, column)
    const affectsResult = key === 'date' || HIT_TYPES.includes(key)
    if (affectsResult && otherColumn && otherColumn.name === column.name) setQuestion('duplicateColumn', column)
  }
}

function assignByContent ({ getColumns, assignKey }) {
  for (const [key, pattern] of Object.entries(CONTENT_PATTERNS)) {
    if (getColumns(key).length > 0) continue
    const columns = getColumns(null).filter(column => {
      const texts = getFilledTexts(column)
      return texts.length > 0 && !isWeatherColumn(column) &&
        texts.every(text => pattern.test(text)) && countValidCells(column, key) === texts.length
    })
    if (columns.length === 1) assignKey(key, columns[0])
  }
  const hasDrillNames = column => isTrueOfMostRows([getFilledTexts(column)], isBuiltInDrillName)
  if (getColumns('drillType').length === 0) assignKey('drillType', getColumns(null).find(hasDrillNames))
}

/** Assigns the time columns of a table with several runs per row. The row's sum and score belong to none of them. */
function assignSeriesTimes ({ getColumns, assignKey }, table) {
  assignKey(null, ...[...HIT_TYPES, 'hitFactor'].flatMap(getColumns))
  for (const column of findSeriesColumns(table)) {
    assignKey(column.name.startsWith('draw') ? 'firstShotMs' : 'totalMs', column)
  }
}

/** Sets a question for an unassigned mode or shooter column, without which a dry or guest run could be a live best. */
function checkUnassignedColumns ({ getColumns, setQuestion }, table) {
  const hasMode = ['mode', 'isDry', 'isLive'].some(key => getColumns(key).length > 0)
  const modeColumn = table.columns.find(column => DRY_FIRE_PATTERN.test(column.header) && column.texts.some(Boolean)) ??
    getColumns(null).find(column => !isWeatherColumn(column) && column.texts.some(text => DRY_FIRE_PATTERN.test(text)))
  if (modeColumn && !hasMode) setQuestion('unreadMode', modeColumn)

  const hasOtherShooter = texts => new Set(texts).size > 1 || /guest/i.test(texts[0])
  const shooterColumn = getColumns(null)
    .find(column => SHOOTER_NAME_PATTERN.test(column.name) && hasOtherShooter(getFilledTexts(column)))
  if (shooterColumn) setQuestion('severalShooters', shooterColumn)
}

/**
 * Returns `{ columnKeys, question }`: a column key or null for each column of `table`, and `{ code, details }` if the
 * user has to confirm them.
 */
export function assignColumns (table, layout) {
  const assignment = createAssignment(table)
  if (layout.isAmbiguous) assignment.setQuestion(layout.rowKind === 'series' ? 'runsOrShots' : 'ambiguousLayout')
  if (layout.rowKind === 'shot') {
    assignment.assignKey('shotNumber', table.columns[layout.shotNumberIndex])
    assignment.assignKey('timerEvent', table.columns[layout.eventIndex])
  }
  assignByHeader(assignment)
  assignByContent(assignment)

  if (assignment.getColumns('sessionId').length > 0) {
    // In an export, Hit factor spans all strings of a course, so points ÷ time cannot identify a row's columns.
    for (const key of ARITHMETIC_KEYS) {
      assignment.assignKey(key, assignment.getColumns(null).find(column => column.ranks.get(key) === 0))
    }
  } else {
    if (layout.rowKind === 'series') assignSeriesTimes(assignment, table)
    else if (layout.rowKind === 'shot') assignShotRowTimes(assignment, layout, assignPoints(assignment))
    else assignRunRowTimes(assignment, assignPoints(assignment))
    checkUnassignedColumns(assignment, table)
  }
  return assignment.result
}

/** Returns `columnKeys` with `key` at `columnIndex`, and removed from other columns unless they can share it. */
export function reassignColumn (columnKeys, columnIndex, key, rowKind) {
  const isShared = LIST_COLUMN_KEYS.includes(key) || (rowKind === 'series' && RUN_TIME_KEYS.includes(key))
  return columnKeys.map((currentKey, index) => {
    if (index === columnIndex) return key
    return currentKey === key && !isShared ? null : currentKey
  })
}
