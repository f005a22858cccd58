// Step 1 of an import: detects `rowKind`, which is whether a row is a run, a shot or a series of runs.

import { groups, mean, pairs as getPairs, range } from 'd3-array'

import { matchSeries } from './seriesLayout.js'
import {
  findColumns, getSampleTimes, getSampleValues, hasDecimals, isDittoCell, isDurationColumn, isSameTime
} from './table/samples.js'

export const ROW_KINDS = ['run', 'shot', 'series']

// Times in random order increase over this many consecutive pairs with a probability of at most 1/32.
const MIN_CONCLUSIVE_PAIR_COUNT = 5
const MIN_CONCLUSIVE_FRACTION = 0.9
const LABEL_KEYS = ['date', 'runNumber', 'drillType', 'firearmName', 'mode', 'distance']

const isUnknownTextColumn = column => column.ranks.size === 0 && !isDurationColumn(column)
const findTimeColumns = table =>
  findColumns(table, 'shotTimesMs', 'totalMs').filter(
    column => !column.ranks.has('shotCount') && isDurationColumn(column)
  )
const findSplitColumns = table => findColumns(table, 'splitsMs').filter(isDurationColumn)
const getShotNumbers = column => getSampleValues(column, 'shotNumber')

/** The index of each sample row with that of the next one, or of the next one with the same text in `runColumn`. */
function getAdjacentPairs (table, runColumn) {
  return groups(range(table.sampleRowCount), index => runColumn?.texts[index]).flatMap(([, rows]) => getPairs(rows))
}

/** For `pairs` of sample row indexes, `[earlierTimesMs, laterTimesMs]` in `column`. */
export function getPairTimes (column, pairs) {
  const timesMs = getSampleTimes(column)
  return [0, 1].map(side => pairs.map(pair => timesMs[pair[side]]))
}

/** The fraction of `pairs` with two times in which the later one is greater, or undefined if there is none. */
function getRisingFraction (column, pairs) {
  const [earlierTimesMs, laterTimesMs] = getPairTimes(column, pairs)
  return mean(laterTimesMs, (timeMs, index) => Math.max(0, Math.sign(timeMs - earlierTimesMs[index])))
}

export const isRisingColumn = (column, pairs) => getRisingFraction(column, pairs) > 0.5
const hasRisingTimes = (table, pairs) =>
  findTimeColumns(table).some(column => getRisingFraction(column, pairs) >= MIN_CONCLUSIVE_FRACTION)

/** The pairs of rows between which `numbers` counts up, or down if the latest shot comes first. */
function getCountedPairs (table, numbers) {
  // A sorted table interleaves its runs.
  const runColumn = findColumns(table, 'runNumber')
    .find(({ texts }) => texts.every(text => text && !isDittoCell(text)) && new Set(texts).size < texts.length)
  const adjacentPairs = getAdjacentPairs(table, runColumn)
  const [ascendingPairs, descendingPairs] = [adjacentPairs, adjacentPairs.map(([a, b]) => [b, a])]
    .map(pairs => pairs.filter(([earlier, later]) => numbers[later] === numbers[earlier] + 1))
  return numbers[0] > 1 && descendingPairs.length >= ascendingPairs.length ? descendingPairs : ascendingPairs
}

/** Returns a predicate for two sample rows having the same date, drill and other labels. */
function createLabelComparer (table, { ignoresTimeOfDay }) {
  const timeColumns = findTimeColumns(table)
  const labelColumns = table.columns.filter(column =>
    LABEL_KEYS.some(key => column.ranks.has(key)) ? !timeColumns.includes(column) : isUnknownTextColumn(column))
  const getLabel = text => ignoresTimeOfDay ? text.replace(/\d\d?:\d\d.*/, '') : text
  return ([earlier, later]) => labelColumns.every(
    ({ texts }) => !texts[later] || isDittoCell(texts[later]) || getLabel(texts[later]) === getLabel(texts[earlier])
  )
}

/** Matches a column that labels some rows as shots and others as timer events, such as "Start" and "Stop". */
function matchEvents (table) {
  for (const column of table.columns.filter(({ ranks }) => !ranks.has('notes') && !ranks.has('drillType'))) {
    const events = getSampleValues(column, 'timerEvent')
    const hasShotLabel = column.ranks.has('shotNumber') || column.texts.some(text => /^shot/i.test(text))
    if (!hasShotLabel || !events.includes('shot') || !events.some(event => event && event !== 'shot')) continue
    const shotPairs = getAdjacentPairs(table).filter(pair => pair.every(index => events[index] === 'shot'))
    return { shotPairs, isConclusive: true, eventIndex: column.index }
  }
  return null
}

/** Matches a shot number column by its header, or by cells such as "Shot 2". */
function matchShotNumbers (table) {
  const column = table.columns
    .filter(({ ranks, texts }) => ranks.has('shotNumber') || texts.some(text => /^shot ?#?\d+$/i.test(text)))
    .find(candidate => getShotNumbers(candidate).some(number => number <= 1))
  const [timeColumns, splitColumns] = [findTimeColumns(table), findSplitColumns(table)]
  if (!column || timeColumns.length + splitColumns.length === 0) return null

  const numbers = getShotNumbers(column)
  const shotPairs = getCountedPairs(table, numbers)
  const isConclusive =
    splitColumns.length > 0 || !numbers.some(number => number > 1) || hasRisingTimes(table, shotPairs)
  return { shotPairs, isConclusive, shotNumberIndex: column.index }
}

/**
 * Matches a column with an unknown header, such as "#", that counts from 0 or 1 within a drill as the times increase.
 */
function matchUnnamedCounter (table) {
  const drillColumns = findColumns(table, 'drillType', 'distance')
  const isSameDrill = ([earlier, later]) =>
    drillColumns.every(({ texts }) => !texts[later] || isDittoCell(texts[later]) || texts[later] === texts[earlier])
  const isCandidate = ({ ranks, texts }) => (ranks.size === 0 || ranks.has('shotCount')) && /^[01]$/.test(texts[0])

  for (const column of table.columns.filter(isCandidate)) {
    const numbers = getShotNumbers(column)
    const shotPairs = getCountedPairs(table, numbers)
    const isCounter = numbers.every((number, index) => number === numbers[0] || number === numbers[index - 1] + 1)
    if (!isCounter || !shotPairs.every(isSameDrill) || !hasRisingTimes(table, shotPairs)) continue
    // A counter that never restarts may be the rank of runs that are sorted by time.
    const isRestarted = numbers.lastIndexOf(numbers[0]) > 1
    const isOneRun =
      shotPairs.length > 1 && getAdjacentPairs(table).every(createLabelComparer(table, { ignoresTimeOfDay: false }))
    // Under "Shot count", the rows may be runs of one, two and three shots.
    const isConclusive = isRestarted && shotPairs.length >= MIN_CONCLUSIVE_PAIR_COUNT && column.ranks.size === 0
    if (isRestarted || isOneRun) return { shotPairs, isConclusive, shotNumberIndex: column.index }
  }
  return null
}

/**
 * Matches a table in which a row's split equals its time minus the previous row's. Signed values compare runs instead.
 */
function matchSplitDifferences (table) {
  const unnamedColumns = table.columns.filter(column => column.ranks.size === 0 && hasDecimals(column))
  const columns = [...findSplitColumns(table), ...unnamedColumns]
    .filter(({ texts }) => !texts.some(text => /^[+−(-][\d.,]/.test(text)))
  const hasSameLabels = createLabelComparer(table, { ignoresTimeOfDay: true })

  for (const timesMs of findTimeColumns(table).map(getSampleTimes)) {
    for (const column of columns) {
      const splitsMs = getSampleTimes(column)
      const pairs = getAdjacentPairs(table).filter(
        ([, later]) => splitsMs[later] > 0 && splitsMs[later] < timesMs[later]
      )
      const shotPairs = pairs.filter(([earlier, later]) =>
        isSameTime(timesMs[later] - timesMs[earlier], splitsMs[later], 2)
      )
      const hasFirstShotRow = splitsMs.some((splitMs, index) => !splitMs || isSameTime(splitMs, timesMs[index]))
      const isConfirmed = unnamedColumns.includes(column)
        ? shotPairs.filter(hasSameLabels).length >= Math.max(2, MIN_CONCLUSIVE_FRACTION * pairs.length)
        : shotPairs.length > pairs.length / 2
      if (hasFirstShotRow && isConfirmed) return { shotPairs, isConclusive: true }
    }
  }
  return null
}

/** Matches a repeated run number or timestamp, or a "Shot time" header, if the times increase until a label changes. */
function matchRepeatedLabels (table) {
  const runColumns = findColumns(table, 'runNumber').filter(column => column.texts.some(Boolean))
  const timeColumns = findTimeColumns(table)
  // With a run number, each shot may have its own time of day.
  const hasSameLabels = createLabelComparer(table, { ignoresTimeOfDay: runColumns.length > 0 })
  const shotPairs = getAdjacentPairs(table).filter(hasSameLabels)
  const risingColumn = timeColumns.find(column => isRisingColumn(column, shotPairs))
  if (!risingColumn) return null

  const hasShotHeader = risingColumn.ranks.get('shotTimesMs') > 0 && risingColumn.number === null
  const isAlwaysRising = getRisingFraction(risingColumn, shotPairs) >= MIN_CONCLUSIVE_FRACTION
  // A session's rows may be its runs, sorted by time.
  const hasRunHeader = runColumns.some(column => !column.name.startsWith('session'))
  const isConclusive = isAlwaysRising &&
    (hasRunHeader || (hasShotHeader && (runColumns.length > 0 || shotPairs.length >= MIN_CONCLUSIVE_PAIR_COUNT)))
  const hasRunKey = runColumns.length > 0 ||
    findColumns(table, 'date', 'timeOfDay').some(({ texts }) => texts.some(text => /\d:\d\d:(?!00)\d\d/.test(text)))
  const startsAtBeep = getSampleTimes(risingColumn)[0] === 0
  const isPossible = hasShotHeader || startsAtBeep || (hasRunKey && isAlwaysRising && shotPairs.length > 1)
  return isConclusive || isPossible ? { shotPairs, isConclusive } : null
}

/** Whether an empty cell follows a value at least as often as the same value does. */
function isWrittenOncePerBlock ({ texts }) {
  const countFollowers = predicate => texts.filter((text, index) => texts[index - 1] && predicate(text, index)).length
  return countFollowers(text => text === '') >= countFollowers((text, index) => text === texts[index - 1])
}

/**
 * Returns `{ rowKind, isAmbiguous, shotPairs, shotNumberIndex, eventIndex, blockColumnIndexes }`. `shotPairs` holds the
 * sample row indexes of consecutive shots of one run. In a column of `blockColumnIndexes`, an empty cell repeats the
 * value above.
 */
export function findLayout (table) {
  const match = matchEvents(table) ?? matchShotNumbers(table) ?? matchSeries(table) ?? matchSplitDifferences(table) ??
    matchUnnamedCounter(table) ?? matchRepeatedLabels(table)
  return {
    rowKind: match?.rowKind ?? (match?.isConclusive ? 'shot' : 'run'),
    isAmbiguous: match?.isConclusive === false,
    shotPairs: match?.shotPairs ?? [],
    shotNumberIndex: match?.shotNumberIndex ?? null,
    eventIndex: match?.eventIndex ?? null,
    blockColumnIndexes: table.columns.filter(isWrittenOncePerBlock).map(column => column.index)
  }
}
