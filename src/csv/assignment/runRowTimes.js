// Assigns the time columns of a table with one row per run.

import { LIMITS } from '@beepmark/protocol'

import { matchTimeOfDay } from '../cells/dates.js'
import { convertSplitsToShotTimes } from '../runs/runTimes.js'
import {
  getFilledTexts, getSampleTimes, getSeriesTimes, hasDecimals, isSameTime, isTrueOfMostRows
} from '../table/samples.js'

// A whole number from this value up is ambiguous (minutes, rounds or a time of day), since a timer shows hundredths.
const MIN_AMBIGUOUS_WHOLE_TIME_MS = 10_000
const MAX_COINCIDENCE_PROBABILITY = 1 / 32

const isNamedInterval = column => /^(?:reload|trans)/.test(column.name)
const isRisingList = timesMs => timesMs.every((timeMs, index) => index === 0 || timeMs > timesMs[index - 1])

/** The numbered candidates in order if no number is missing, or else the best candidate without a number. */
function selectSeries (candidates) {
  const columns = candidates.filter(column => column.number !== null).sort((a, b) => a.number - b.number)
  const isComplete =
    columns[0]?.number <= 2 && columns.every(({ number }, index) => number === columns[0].number + index)
  return isComplete ? columns : candidates.filter(column => column.number === null).slice(0, 1)
}

/** The total columns that equal the sum of `columns` as splits (`sumColumn`) and their last value (`lastColumn`). */
function findMatchingTotals ({ getColumns, findCandidates }, columns) {
  const [firstShotTimesMs = []] = getColumns('firstShotMs').map(getSampleTimes)
  const timeLists = getSeriesTimes(columns)
  const rows = timeLists.map((timesMs, index) => timesMs && { timesMs, firstShotMs: firstShotTimesMs[index] })
  const findTotal = predicate => findCandidates('totalMs')
    .find(column => !columns.includes(column) && isTrueOfMostRows([rows, getSampleTimes(column)], predicate))

  return {
    rows,
    hasTotal: Boolean(findTotal(() => true)),
    lastColumn: findTotal(({ timesMs }, totalMs) => isSameTime(timesMs.at(-1), totalMs)),
    sumColumn: findTotal(({ timesMs, firstShotMs }, totalMs) => {
      const shotTimesMs = convertSplitsToShotTimes({ splitsMs: timesMs, firstShotMs, totalMs })
      return isSameTime(shotTimesMs.at(-1), totalMs)
    })
  }
}

/** Assigns columns whose headers name shot times, and returns the total column that agrees with them. */
function assignShotSeries (assignment, columns) {
  const { rows, hasTotal, lastColumn, sumColumn } = findMatchingTotals(assignment, columns)
  const areSplits = !lastColumn && Boolean(sumColumn)
  assignment.assignKey(areSplits ? 'splitsMs' : 'shotTimesMs', ...columns)
  if (lastColumn || sumColumn) return lastColumn ?? sumColumn

  const startsAtSecondShot = columns[0].number === 2
  const timeLists = rows.map(row => row && (startsAtSecondShot ? [row.firstShotMs ?? 0, ...row.timesMs] : row.timesMs))
  const hasOwnHeader = columns[0].ranks.get('shotTimesMs') === 0
  if (!hasOwnHeader && isTrueOfMostRows([timeLists], timesMs => !isRisingList(timesMs))) {
    assignment.setQuestion('shotsOrSplits', columns.at(-1))
  }
  if (hasTotal && !timeLists.some(timesMs => timesMs?.length > 1)) {
    assignment.setQuestion('competingColumns', columns[0], assignment.findCandidates('totalMs')[0])
  }
  return undefined
}

/** Assigns columns whose headers name splits, if they are all of a run's intervals. Returns the agreeing total. */
function assignSplitSeries (assignment) {
  const candidates = assignment.findCandidates('splitsMs')
  const series = selectSeries(candidates.filter(column => !isNamedInterval(column)))
  const isBetweenSplits = column => column.ranks.size === 0 && hasDecimals(column) &&
    series.some(({ index }) => index < column.index) && series.some(({ index }) => index > column.index)
  const otherIntervals = [...candidates.filter(isNamedInterval), ...assignment.getColumns(null).filter(isBetweenSplits)]
  const intervals = [...series, ...otherIntervals]
  const columnSets = otherIntervals.length > 0 ? [series, intervals.sort((a, b) => a.index - b.index)] : [series]

  for (const columns of columnSets.filter(set => set.length > 0)) {
    const { sumColumn, lastColumn } = findMatchingTotals(assignment, columns)
    if (!sumColumn && !lastColumn) continue
    assignment.assignKey(sumColumn ? 'splitsMs' : 'shotTimesMs', ...columns)
    return sumColumn ?? lastColumn
  }
  if (series.length === 0) return undefined

  const { rows, hasTotal } = findMatchingTotals(assignment, series)
  const timeLists = rows.map(row => row?.timesMs.length > 1 ? [row.firstShotMs ?? 0, ...row.timesMs] : undefined)
  // A lone "Split" that no total confirms is usually the run's average split.
  if (series[0].number === null ? !timeLists.some(Boolean) : !rows.some(Boolean)) return undefined

  if (hasTotal) {
    assignment.setQuestion('splitsDisagree', series[0], assignment.findCandidates('totalMs')[0])
    return undefined
  }
  assignment.assignKey('splitsMs', ...intervals)
  if (otherIntervals.length > 0) assignment.setQuestion('extraInterval', otherIntervals[0])
  if (isTrueOfMostRows([timeLists], timesMs => isRisingList(timesMs.slice(1)) && timesMs[1] >= timesMs[0])) {
    assignment.setQuestion('shotsOrSplits', series.at(-1))
  }
  return undefined
}

/** Asks the user if two of `columns` hold different times. */
export function checkTimeConflict ({ setQuestion }, [column, ...otherColumns]) {
  const otherColumn = otherColumns.find(other => !isTrueOfMostRows([column, other].map(getSampleTimes), isSameTime))
  if (otherColumn) setQuestion('competingColumns', column, otherColumn)
}

function hasOnlyWholeNumbers (column) {
  const timesMs = getSampleTimes(column).filter(timeMs => timeMs <= LIMITS.maxRunMs)
  return !column.unit && timesMs.length > 1 && !column.texts.some(text => /[.,s]/i.test(text)) &&
    isTrueOfMostRows([timesMs], timeMs => timeMs >= MIN_AMBIGUOUS_WHOLE_TIME_MS)
}

/** Whether every cell is a valid time of day, such as 10.30, which run times are with a negligible probability. */
function isDecimalClockColumn (column) {
  const texts = getFilledTexts(column)
  if (column.unit || !texts.every(matchTimeOfDay) || !texts.some(text => /[.,]\d\d/.test(text))) return false
  // Of 100 possible hundredths, 60 are minutes, and 12 are minutes in steps of five. A repeated value is as rare.
  const getProbability = (text, index) => /[.,]\d[^05]/.test(text) && text !== texts[index - 1] ? 0.6 : 0.12
  return texts.map(getProbability).reduce((product, factor) => product * factor) < MAX_COINCIDENCE_PROBABILITY
}

export function assignRunRowTimes (assignment, scoredTimeColumn) {
  const { findCandidates, assignKey } = assignment
  assignKey('runNumber', findCandidates('runNumber').find(column => column.name === 'string'))
  // Without another total, "Time 1", "Time 2", … are the shots of the row's run.
  const hasOwnTotal = findCandidates('totalMs').some(column => column.number === null)
  const numberedTimes = hasOwnTotal || findCandidates('totalMs').length < 2 ? [] : findCandidates('totalMs')
  const series = selectSeries([findCandidates('shotTimesMs'), numberedTimes].find(list => list.length > 0) ?? [])
  // "Shot 1" alone is the first shot.
  const shotColumns = series.length === 1 && series[0].number === 1 ? [] : series

  const firstShotColumns = findCandidates('firstShotMs').filter(column => !shotColumns.includes(column))
  assignKey('firstShotMs', firstShotColumns[0])
  checkTimeConflict(assignment, firstShotColumns.filter(column => column.name === firstShotColumns[0].name))

  const seriesTotalColumn = shotColumns.length > 0
    ? assignShotSeries(assignment, shotColumns)
    : assignSplitSeries(assignment)
  const confirmedColumn = seriesTotalColumn ?? scoredTimeColumn
  // A "Duration" of whole numbers without a unit is a session's length in minutes.
  const totalColumns = findCandidates('totalMs')
    .filter(column => column.number === null || !hasOwnTotal)
    .filter(column => column.name !== 'duration' || column.unit || hasDecimals(column))
  const totalColumn = confirmedColumn ?? totalColumns.find(hasDecimals) ?? totalColumns[0]
  assignKey('totalMs', totalColumn)
  if (confirmedColumn || !totalColumn) return
  checkTimeConflict(assignment, totalColumns)
  if (hasOnlyWholeNumbers(totalColumn)) assignment.setQuestion('wholeNumbers', totalColumn)
  if (totalColumn.ranks.has('timeOfDay') && isDecimalClockColumn(totalColumn)) {
    assignment.setQuestion('clockOrSeconds', totalColumn)
  }
}
