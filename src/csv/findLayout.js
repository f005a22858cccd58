// Step 1 of an import: what a row of the table stands for.

import { groups, pairs as getPairs, range } from 'd3-array'

import {
  getSampleTimes,
  getSampleValues,
  isDittoCell,
  isDurationColumn,
  isSameTime,
  isTrueOfMostRows
} from './table/samples.js'

export const ROW_KINDS = ['run', 'shot']

// Times in random order rise this many times in a row with a probability of at most 1 in 32.
const MIN_CONCLUSIVE_PAIR_COUNT = 5

const findColumns = (table, ...keys) => table.columns.filter(column => keys.some(key => column.ranks.has(key)))
const findTimeColumns = table =>
  findColumns(table, 'shotTimesMs', 'totalMs').filter(
    column => !column.ranks.has('shotCount') && isDurationColumn(column)
  )
const findSplitColumns = table => findColumns(table, 'splitsMs').filter(isDurationColumn)

/** The indexes of each sample row and the next one, which is the next with the same run number if every row has one. */
function getAdjacentPairs (table) {
  const runColumn = findColumns(table, 'runNumber')
    .find(({ texts }) => texts.every(text => text && !isDittoCell(text)) && new Set(texts).size < texts.length)
  return groups(range(table.sampleRowCount), index => runColumn?.texts[index]).flatMap(([, rows]) => getPairs(rows))
}

/** For `pairs` of sample row indexes, `[earlierTimesMs, laterTimesMs]` in `column`. */
export function getPairTimes (column, pairs) {
  const timesMs = getSampleTimes(column)
  return [0, 1].map(side => pairs.map(pair => timesMs[pair[side]]))
}

export function isRisingColumn (column, pairs) {
  return isTrueOfMostRows(getPairTimes(column, pairs), (earlierMs, laterMs) => laterMs > earlierMs)
}

/** A shot number counts up, or down if the latest shot comes first. */
function matchShotNumbers (table) {
  const [numbers] = findColumns(table, 'shotNumber')
    .map(column => getSampleValues(column, 'shotNumber'))
    .filter(values => values.some(number => number <= 1))
  const [timeColumns, splitColumns] = [findTimeColumns(table), findSplitColumns(table)]
  if (!numbers || timeColumns.length + splitColumns.length === 0) return null

  const adjacentPairs = getAdjacentPairs(table)
  const [ascendingPairs, descendingPairs] = [adjacentPairs, adjacentPairs.map(([a, b]) => [b, a])]
    .map(pairs => pairs.filter(([earlier, later]) => numbers[later] === numbers[earlier] + 1))
  const shotPairs = numbers[0] > 1 && descendingPairs.length >= ascendingPairs.length ? descendingPairs : ascendingPairs
  const isConclusive = splitColumns.length > 0 ||
    !numbers.some(number => number > 1) ||
    timeColumns.some(column => isRisingColumn(column, shotPairs))
  return { shotPairs, isConclusive }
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
      if (shotPairs.length > pairs.length / 2) return { shotPairs, isConclusive: true }
    }
  }
  return null
}

/** Rows repeat a run number, or a header says "Shot time", and the times rise until a label changes. */
function matchRepeatedLabels (table) {
  const runColumns = findColumns(table, 'runNumber').filter(column => column.texts.some(Boolean))
  const timeColumns = findTimeColumns(table)
  const labelColumns = findColumns(table, 'runNumber', 'drillType', 'firearmName', 'date')
    .filter(column => !timeColumns.includes(column))
  // With a run number, each shot may have its own time of day.
  const getLabel = text => runColumns.length > 0 ? text.replace(/\d\d?:\d\d.*/, '') : text
  const shotPairs = getAdjacentPairs(table).filter(([earlier, later]) => labelColumns.every(
    ({ texts }) => !texts[later] || isDittoCell(texts[later]) || getLabel(texts[later]) === getLabel(texts[earlier])
  ))
  const risingColumn = timeColumns.find(column => {
    const [earlierTimesMs, laterTimesMs] = getPairTimes(column, shotPairs)
    return shotPairs.length > 0 && laterTimesMs.every((timeMs, index) => timeMs > earlierTimesMs[index])
  })
  const hasShotHeader = risingColumn?.ranks.has('shotTimesMs') && risingColumn.ranks.get('shotTimesMs') > 0
  if (!risingColumn || (runColumns.length === 0 && !hasShotHeader)) return null

  // A session's rows may be its runs, sorted by time.
  const hasRunHeader = runColumns.some(column => !column.name.startsWith('session'))
  const isConclusive = hasRunHeader ||
    (hasShotHeader && (runColumns.length > 0 || shotPairs.length >= MIN_CONCLUSIVE_PAIR_COUNT))
  return isConclusive || hasShotHeader || shotPairs.length > 1 ? { shotPairs, isConclusive } : null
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
  const match = matchShotNumbers(table) ?? matchSplitDifferences(table) ?? matchRepeatedLabels(table)
  return {
    rowKind: match?.isConclusive ? 'shot' : 'run',
    isAmbiguous: match?.isConclusive === false,
    shotPairs: match?.shotPairs ?? [],
    blockColumnIndexes: table.columns.filter(isWrittenOncePerBlock).map(column => column.index)
  }
}
