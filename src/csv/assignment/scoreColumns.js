import { HIT_TYPES, POWER_FACTORS } from '@beepmark/protocol'

import { getPoints } from '../../domain/scoring.js'
import { createScore, getRawPoints, isHitFactorOf } from '../runs/runScore.js'
import { getSampleTimes, getSampleValues, hasDecimals, isTrueOfMostRows } from '../table/samples.js'

// "Total", "Score" and "Stage points" are ambiguous, so they are assigned only if their values equal the points.
const POINTS_NAME_PATTERN = /^(?:total|net|raw)?(?:points|pts)$/
const PENALTY_NAME_PATTERN = /^(?!nopen).*(?:miss|mike|penalt|pens$|proc|noshoot)|^(?:p|pt|ap|hnt)$/

const hasCounts = column =>
  column.header !== 'm' && !hasDecimals(column) && column.texts.some(text => /[1-9]/.test(text))
const isPenaltyColumn = column => PENALTY_NAME_PATTERN.test(column.name)
const isHitColumn = ({ name, ranks }) => /^(?:b|bravos?)$/.test(name) || HIT_TYPES.some(key => ranks.has(key))

/** For each sampled row with A hits, its possible points: Minor or Major, before or after penalties. */
function getPossiblePoints ({ getColumns }) {
  const countLists = HIT_TYPES.flatMap(key => getColumns(key).map(column => [key, getSampleValues(column, key)]))
  return new Map(countLists).get('alpha')?.map((alpha, index) => {
    if (alpha === undefined) return undefined
    const counts = Object.fromEntries(countLists.map(([key, values]) => [key, values[index]]))
    const scores = POWER_FACTORS.map(powerFactor => createScore(counts, powerFactor))
    return scores.flatMap(score => [getPoints(score), getRawPoints(score)])
  })
}

/** The first of `timeColumns` for which points ÷ time = hit factor. `pointLists` holds each row's possible points. */
function findScoredTime (timeColumns, pointLists, hitFactorColumn) {
  if (!pointLists || !hitFactorColumn) return undefined
  // A hit factor of 0 agrees with any time.
  const hitFactors = getSampleValues(hitFactorColumn, 'hitFactor').map(cell => cell?.value ? cell : undefined)
  return timeColumns.find(column => isTrueOfMostRows(
    [hitFactors, pointLists, getSampleTimes(column)],
    (hitFactor, possiblePoints, timeMs) => possiblePoints.some(points => isHitFactorOf(hitFactor, points, timeMs))
  ))
}

/** Assigns the Points column. Returns the time column that the file's hit factors were computed from, if any. */
export function assignPoints (assignment) {
  const { getColumns, findCandidates, assignKey, setQuestion } = assignment
  const hitColumns = HIT_TYPES.flatMap(getColumns)
  // Without other hit columns, "m" may be meters and "D" a distance.
  if (hitColumns.length === 1 && /^[cdm]$/i.test(hitColumns[0].header)) assignKey(null, hitColumns[0])

  const [hitFactorColumn] = getColumns('hitFactor')
  // If a hit column is unreadable (B hits, or misses written as -10), the remaining ones would give a wrong score.
  const unreadColumns = hitFactorColumn ? [] : getColumns(null).filter(hasCounts)
  const hasUnreadPenalties = unreadColumns.some(isPenaltyColumn)
  if (hasUnreadPenalties || unreadColumns.some(isHitColumn)) assignKey(null, ...hitColumns)
  const candidates = hasUnreadPenalties ? [] : findCandidates('points')
  const hitPoints = getPossiblePoints(assignment)

  function findTimeForPoints (pointsColumn) {
    const pointLists = getSampleValues(pointsColumn, 'points').map(points => points === undefined ? points : [points])
    const timeColumns = findCandidates('totalMs').filter(column => column !== pointsColumn)
    return findScoredTime(timeColumns, pointLists, hitFactorColumn)
  }
  const equalsHitPoints = column => hitPoints &&
    isTrueOfMostRows([hitPoints, getSampleValues(column, 'points')], (pointList, points) => pointList.includes(points))

  const pointsColumn = candidates.find(findTimeForPoints) ??
    candidates.find(column => equalsHitPoints(column) && !(column.name === 'total' && hasDecimals(column))) ??
    candidates.find(column => !hitPoints && POINTS_NAME_PATTERN.test(column.name))
  assignKey('points', pointsColumn)

  const timeColumns = findCandidates('totalMs')
  const scoredTimeColumn = (pointsColumn && findTimeForPoints(pointsColumn)) ??
    findScoredTime(timeColumns, hitPoints, hitFactorColumn)
  const integerTotalColumn = timeColumns.find(column => column.name === 'total' && !hasDecimals(column))
  if (hitFactorColumn && integerTotalColumn && !scoredTimeColumn) setQuestion('timeOrPoints', integerTotalColumn)
  return scoredTimeColumn
}
