// Assigns the time columns of a table with one row per shot.

import { getPairTimes, isRisingColumn } from '../findLayout.js'
import { isDittoCell, isSameTime, isTrueOfMostRows } from '../table/samples.js'
import { checkTimeConflict } from './runRowTimes.js'

export function assignShotRowTimes (assignment, { shotPairs }, scoredTimeColumn) {
  const { getColumns, findCandidates, assignKey, setQuestion } = assignment

  const isConstantInRuns = ({ texts }) => !isTrueOfMostRows([shotPairs], ([earlier, later]) =>
    texts[earlier] && texts[later] && !isDittoCell(texts[later]) && texts[earlier] !== texts[later])
  const isDifferenceOf = (splitColumn, timeColumn) => isTrueOfMostRows(
    [...getPairTimes(timeColumn, shotPairs), getPairTimes(splitColumn, shotPairs)[1]],
    (earlierMs, laterMs, splitMs) => isSameTime(laterMs - earlierMs, splitMs, 2)
  )

  if (getColumns('shotNumber').length === 0) assignKey('shotNumber', findCandidates('shotNumber')[0])
  assignKey(null, ...getColumns('shotCount').filter(column => !isConstantInRuns(column)))
  assignKey('runNumber', ...findCandidates('runNumber').filter(isConstantInRuns))
  assignKey('firstShotMs', findCandidates('firstShotMs').find(isConstantInRuns))

  const timeColumns = [...findCandidates('shotTimesMs'), ...findCandidates('totalMs')]
  const candidates = [...timeColumns, ...findCandidates('splitsMs')]
  const splitCandidates = [...candidates, ...getColumns(null).filter(column => column.ranks.size === 0)]
  const findSplitColumn = timeColumn => splitCandidates.find(column => isDifferenceOf(column, timeColumn))
  const risingColumns = timeColumns.filter(column => isRisingColumn(column, shotPairs))
  const confirmedColumn = candidates.find(column => isRisingColumn(column, shotPairs) && findSplitColumn(column))
  const [splitColumn] = findCandidates('splitsMs')

  if (confirmedColumn) {
    assignKey('splitsMs', findSplitColumn(confirmedColumn))
    assignKey('shotTimesMs', confirmedColumn)
  } else if (risingColumns.length > 0) {
    assignKey('shotTimesMs', risingColumns[0])
    checkTimeConflict(assignment, risingColumns)
  } else if (splitColumn && (shotPairs.length > 0 || timeColumns.length === 0)) {
    assignKey('splitsMs', splitColumn)
  } else {
    assignKey('shotTimesMs', timeColumns[0])
    if (shotPairs.length > 0) setQuestion('shotsOrSplits', timeColumns[0])
  }

  const totalColumns = findCandidates('totalMs').filter(isConstantInRuns)
  assignKey('totalMs', totalColumns.includes(scoredTimeColumn) ? scoredTimeColumn : totalColumns[0])
}
