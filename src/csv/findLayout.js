// Step 1 of an import: what a row of the table stands for.

import { groups, mean, pairs as getPairs, range } from 'd3-array'

import { getSampleTimes, getSampleValues, isDittoCell, isDurationColumn, isSameTime } from './table/samples.js'

export const ROW_KINDS = ['run', 'shot']

// Times in random order rise this many times in a row with a probability of at most 1 in 32.
const MIN_CONCLUSIVE_PAIR_COUNT = 5
const MIN_CONCLUSIVE_FRACTION = 0.9
const LABEL_KEYS = ['date', 'runNumber', 'drillType', 'firearmName', 'mode', 'distance']

const isUnknownTextColumn = column => column.ranks.size === 0 && !isDurationColumn(column)
const findColumns = (table, ...keys) => table.columns.filter(column => keys.some(key => column.ranks.has(key)))
const findTimeColumns = table =>
  findColumns(table, 'shotTimesMs', 'totalMs').filter(
    column => !column.ranks.has('shotCount') && isDurationColumn(column)
  )
const findSplitColumns = table => findColumns(table, 'splitsMs').filter(isDurationColumn)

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

/** A header names a shot number. */
function matchShotNumbers (table) {
  const numbers = findColumns(table, 'shotNumber')
    .map(column => getSampleValues(column, 'shotNumber'))
    .find(values => values.some(number => number <= 1))
  const [timeColumns, splitColumns] = [findTimeColumns(table), findSplitColumns(table)]
  if (!numbers || timeColumns.length + splitColumns.length === 0) return null

  const shotPairs = getCountedPairs(table, numbers)
  const isConclusive = splitColumns.length > 0 ||
    !numbers.some(number => number > 1) ||
    timeColumns.some(column => getRisingFraction(column, shotPairs) >= MIN_CONCLUSIVE_FRACTION)
  return { shotPairs, isConclusive }
}

/** A column with an unknown header, such as "#", counts from 1 more than once, and the times rise with it. */
function matchUnnamedCounter (table) {
  const shotPairs = table.columns
    .filter(({ ranks, texts }) => ranks.size === 0 && texts[0] === '1' && texts.lastIndexOf('1') > 1)
    .map(column => getSampleValues(column, 'shotNumber'))
    .filter(numbers => numbers.every((number, index) => number === 1 || number === numbers[index - 1] + 1))
    .map(numbers => getCountedPairs(table, numbers))
    .find(pairs => findTimeColumns(table).some(column => getRisingFraction(column, pairs) >= MIN_CONCLUSIVE_FRACTION))
  return shotPairs && { shotPairs, isConclusive: shotPairs.length >= MIN_CONCLUSIVE_PAIR_COUNT }
}

/** A row's split is its time minus the time of the row above. */
function matchSplitDifferences (table) {
  for (const timesMs of findTimeColumns(table).map(getSampleTimes)) {
    for (const splitsMs of findSplitColumns(table).map(getSampleTimes)) {
      const pairs = getAdjacentPairs(table).filter(
        ([, later]) => splitsMs[later] > 0 && splitsMs[later] < timesMs[later]
      )
      const shotPairs = pairs.filter(([earlier, later]) =>
        isSameTime(timesMs[later] - timesMs[earlier], splitsMs[later], 2)
      )
      const hasFirstShotRow = splitsMs.some((splitMs, index) => !splitMs || isSameTime(splitMs, timesMs[index]))
      if (hasFirstShotRow && shotPairs.length > pairs.length / 2) return { shotPairs, isConclusive: true }
    }
  }
  return null
}

/** Rows repeat a run number, or a header says "Shot time", and the times rise until a label changes. */
function matchRepeatedLabels (table) {
  const runColumns = findColumns(table, 'runNumber').filter(column => column.texts.some(Boolean))
  const timeColumns = findTimeColumns(table)
  const labelColumns = table.columns.filter(column =>
    LABEL_KEYS.some(key => column.ranks.has(key)) ? !timeColumns.includes(column) : isUnknownTextColumn(column))
  // With a run number, each shot may have its own time of day.
  const getLabel = text => runColumns.length > 0 ? text.replace(/\d\d?:\d\d.*/, '') : text
  const shotPairs = getAdjacentPairs(table).filter(([earlier, later]) => labelColumns.every(
    ({ texts }) => !texts[later] || isDittoCell(texts[later]) || getLabel(texts[later]) === getLabel(texts[earlier])
  ))
  const risingColumn = timeColumns.find(column => isRisingColumn(column, shotPairs))
  if (!risingColumn) return null

  const hasShotHeader = risingColumn.ranks.get('shotTimesMs') > 0 && risingColumn.number === null
  const isAlwaysRising = getRisingFraction(risingColumn, shotPairs) >= MIN_CONCLUSIVE_FRACTION
  // A session's rows may be its runs, sorted by time.
  const hasRunHeader = runColumns.some(column => !column.name.startsWith('session'))
  const isConclusive = isAlwaysRising &&
    (hasRunHeader || (hasShotHeader && (runColumns.length > 0 || shotPairs.length >= MIN_CONCLUSIVE_PAIR_COUNT)))
  const isPossible = hasShotHeader || (runColumns.length > 0 && isAlwaysRising && shotPairs.length > 1)
  return isConclusive || isPossible ? { shotPairs, isConclusive } : null
}

/** Whether an empty cell follows a value at least as often as the same value does. */
function isWrittenOncePerBlock ({ texts }) {
  const countFollowers = predicate => texts.filter((text, index) => texts[index - 1] && predicate(text, index)).length
  return countFollowers(text => text === '') >= countFollowers((text, index) => text === texts[index - 1])
}

/**
 * Returns `{ rowKind, isAmbiguous, shotPairs, blockColumnIndexes }`. `shotPairs` holds the sample row indexes of
 * consecutive shots of one run. In a column of `blockColumnIndexes`, an empty cell repeats the value above it.
 */
export function findLayout (table) {
  const match =
    matchShotNumbers(table) ?? matchSplitDifferences(table) ?? matchUnnamedCounter(table) ?? matchRepeatedLabels(table)
  return {
    rowKind: match?.isConclusive ? 'shot' : 'run',
    isAmbiguous: match?.isConclusive === false,
    shotPairs: match?.shotPairs ?? [],
    blockColumnIndexes: table.columns.filter(isWrittenOncePerBlock).map(column => column.index)
  }
}
