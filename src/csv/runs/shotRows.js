// Joins the rows of a table with one row per shot into the values of runs.

import { HIT_TYPES } from '@beepmark/protocol'
import { sum } from 'd3-array'

import { isSameTime } from '../table/samples.js'

const MAX_SHOT_POINTS = 5

function getRunKey ({ date, runNumber, firearmName, drillType, mode }) {
  const day = date ? `${date.day.year}-${date.day.monthIndex}-${date.day.day}` : ''
  return `${day}\n${runNumber}\n${firearmName}\n${drillType}\n${mode}`.normalize().toLowerCase()
}

const getClockMs = values => (values.timeOfDay ?? values.date?.timeOfDay)?.clockMs

/** Whether `values` starts another run after `run`, whose day, run number and labels it shares. */
function startsRun (run, values, isLatestShotFirst) {
  const previousValues = run.rows.at(-1).values
  if ('shotNumber' in values) {
    return (
      run.shotNumbers.has(values.shotNumber) || (isLatestShotFirst && values.shotNumber > previousValues.shotNumber)
    )
  }
  const [timeMs, splitMs] = [values.shotTimesMs?.[0], values.splitsMs?.[0]]
  if ('splitsMs' in values && timeMs !== undefined) return !splitMs || isSameTime(splitMs, timeMs)
  if (timeMs <= previousValues.shotTimesMs?.[0]) return true
  return !values.runNumber && getClockMs(values) - getClockMs(previousValues) > (timeMs ?? splitMs) + 1000
}

/** Hits and points are summed over the rows. Any other field takes its first defined value. */
function mergeValues (valueList) {
  const mergedValues = { ...valueList[0] }
  for (const key of Object.keys(mergedValues)) {
    mergedValues[key] ??= valueList.find(values => values[key] !== undefined)?.[key]
  }
  for (const key of ['shotTimesMs', 'splitsMs']) mergedValues[key] &&= valueList.flatMap(values => values[key] ?? 0)
  mergedValues.notes &&= [...new Set(valueList.map(values => values.notes))].filter(Boolean).join('\n')

  const isScoredPerShot = valueList.every(({ alpha, charlie, delta, steel, miss, points = 0 }) =>
    sum([alpha, charlie, delta, steel, miss]) <= 1 && points <= MAX_SHOT_POINTS)
  for (const key of isScoredPerShot && !mergedValues.hitFactor ? [...HIT_TYPES, 'points'] : []) {
    if (mergedValues[key] !== undefined) mergedValues[key] = sum(valueList, values => values[key])
  }
  return mergedValues
}

/** The first error that prevents `rows`, in shot order, from being the complete shots of one run. */
function findError (rows) {
  const firstNumber = Math.min(1, rows[0].values.shotNumber)
  for (const [index, { number, values, error }] of rows.entries()) {
    const hasTime = 'shotTimesMs' in values ? values.shotTimesMs : values.splitsMs || index === 0
    if (error) return { ...error, row: number }
    if (!hasTime) return { code: 'missingTime', details: {}, row: number }
    if ('shotNumber' in values && values.shotNumber !== firstNumber + index) {
      return { code: 'missingShotRow', details: {}, row: number }
    }
  }
  return null
}

function mergeRows (fileRows) {
  const rows = [...fileRows].sort((a, b) => a.values.shotNumber - b.values.shotNumber || 0)
  const error = findError(rows)
  // Some timers log the beep as shot 0.
  const hasBeepRow = rows.length > 1 && rows[0].values.shotNumber === 0 && rows[0].values.shotTimesMs?.[0] === 0
  return {
    number: fileRows[0].number,
    rowNumbers: fileRows.map(row => row.number),
    otherNumbers: rows.at(-1).otherNumbers,
    values: mergeValues(rows.slice(Number(hasBeepRow)).map(row => row.values)),
    error
  }
}

/**
 * Collects parsed rows with `addRow`. `getMergedRows` returns one per run, which has the `error` of any of its
 * `rowNumbers`: without that shot, the run would have a false total or split.
 */
export function createShotRowGrouper ({ shotPairs }) {
  const isLatestShotFirst = shotPairs.some(([earlier, later]) => earlier > later)
  const runs = []
  const openRunsByKey = new Map()
  let startError = null

  function addEventRow ({ values: { timerEvent, shotTimesMs } }) {
    if (timerEvent !== 'other') openRunsByKey.clear()
    // The time of a start row may be the delay before the beep, or an offset that each shot time includes.
    if (timerEvent === 'start') startError = shotTimesMs?.[0] > 0 ? { code: 'startNotZero', details: {} } : null
  }

  function addRow (row) {
    if (row.values.timerEvent && row.values.timerEvent !== 'shot') return addEventRow(row)
    row.error ??= startError
    const { values, error } = row
    const key = getRunKey(values)
    // A mistyped or invalid cell, or midnight, changes the key of a row that belongs to the run above it.
    const followsLatestRun = values.shotNumber > 1 ? !isLatestShotFirst : error && values.shotNumber === undefined
    const openRun = openRunsByKey.get(key) ?? (followsLatestRun ? runs.at(-1) : null)
    const isShot = !('shotNumber' in values) || values.shotNumber !== undefined || values.shotTimesMs || error
    const continuesRun = isShot && openRun && !startsRun(openRun, values, isLatestShotFirst)
    const run = continuesRun ? openRun : { rows: [], shotNumbers: new Set() }
    if (!continuesRun) runs.push(run)
    if (isShot) openRunsByKey.set(key, run)
    run.rows.push(row)
    run.shotNumbers.add(values.shotNumber)
  }

  return { addRow, getMergedRows: () => runs.map(run => mergeRows(run.rows)) }
}
