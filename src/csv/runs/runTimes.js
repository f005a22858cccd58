import { LIMITS } from '@beepmark/protocol'
import { sum } from 'd3-array'

import { CsvError } from '../csvError.js'
import { isSameTime } from '../table/samples.js'

// Below human reaction time. Such a value is an unfilled 0, or a spreadsheet's duration as a fraction of a day.
const MIN_SHEET_TIME_MS = 100
// Without a First shot column, a shorter first interval is a split, and the time of the first shot is unknown.
const MIN_FIRST_INTERVAL_MS = 400

/** Spreadsheets fill the unused columns of a series with 0. */
function trimTrailingZeros (timesMs) {
  return timesMs.at(-1) === 0 ? timesMs.slice(0, timesMs.findLastIndex(Boolean) + 1) : timesMs
}

/** Adds up splits. The list may start with the first shot's time, with a 0 for it, or with the first split. */
export function convertSplitsToShotTimes ({ splitsMs, firstShotMs, totalMs }) {
  const isTotal = timeMs => isSameTime(timeMs, totalMs, 1 + splitsMs.length / 2)
  const includesFirstShot = splitsMs[0] === 0 ||
    (isSameTime(splitsMs[0], firstShotMs) && !isTotal(firstShotMs + sum(splitsMs)))
  const intervalsMs = firstShotMs === undefined ? splitsMs : [firstShotMs, ...splitsMs.slice(Number(includesFirstShot))]
  let timeMs = 0
  const shotTimesMs = intervalsMs.map(intervalMs => timeMs += intervalMs)
  // Each split is rounded separately, so totalMs is more precise than their sum.
  if (isTotal(timeMs) && totalMs > (shotTimesMs.at(-2) ?? Infinity)) shotTimesMs[shotTimesMs.length - 1] = totalMs
  return shotTimesMs
}

function getShotTimes (values, startsAtSecondShot) {
  const { firstShotMs, totalMs, shotTimesMs = [] } = values
  if (values.runId) return shotTimesMs
  const listedTimesMs = trimTrailingZeros(shotTimesMs)
  if (listedTimesMs.length > 0) {
    if (startsAtSecondShot && firstShotMs === undefined) throw new CsvError('missingFirstShot')
    const lacksFirstShot = startsAtSecondShot && !isSameTime(firstShotMs, listedTimesMs[0])
    return lacksFirstShot ? [firstShotMs, ...listedTimesMs] : listedTimesMs
  }
  const splitsMs = trimTrailingZeros(values.splitsMs ?? [])
  if (splitsMs.length === 0) return splitsMs
  const summedTimesMs = convertSplitsToShotTimes({ splitsMs, firstShotMs, totalMs })
  const lastShotMs = summedTimesMs.at(-1)
  if (firstShotMs === undefined && splitsMs[0] < MIN_FIRST_INTERVAL_MS && lastShotMs !== totalMs) {
    throw new CsvError('missingFirstShot')
  }
  // Unless its rows number the shots, a run with a longer total may lack an interval, such as its reload.
  if (totalMs !== undefined && !isSameTime(lastShotMs, totalMs) && values.shotNumber === undefined) {
    throw new CsvError('splitsMismatch')
  }
  if (lastShotMs > LIMITS.maxRunMs) throw new CsvError('runTooLong', { max: LIMITS.maxRunMs / 1000 })
  return summedTimesMs
}

/**
 * Returns `{ firstShotMs, totalMs, shotTimesMs }` from a run's cell values, or throws a CsvError. With
 * `startsAtSecondShot`, `values.shotTimesMs` follows `values.firstShotMs`.
 */
export function getRunTimes (values, startsAtSecondShot) {
  const { firstShotMs = null, totalMs = null } = values
  const shotTimesMs = getShotTimes(values, startsAtSecondShot)
  const earliestMs = shotTimesMs[0] ?? firstShotMs ?? totalMs
  if (earliestMs !== null && earliestMs < MIN_SHEET_TIME_MS && !values.runId) {
    throw new CsvError('timeTooShort', { min: MIN_SHEET_TIME_MS / 1000 })
  }
  if (shotTimesMs.length + (values.removedShotTimesMs?.length ?? 0) > LIMITS.shotsPerRun) {
    throw new CsvError('tooManyShots', { max: LIMITS.shotsPerRun })
  }

  if (shotTimesMs.length === 0) {
    if (firstShotMs !== null && totalMs !== null && totalMs < firstShotMs) throw new CsvError('totalBeforeFirstShot')
    return { firstShotMs, totalMs, shotTimesMs }
  }
  const lastShotMs = shotTimesMs.at(-1)
  if (shotTimesMs.some((timeMs, index) => index > 0 && timeMs < shotTimesMs[index - 1])) {
    throw new CsvError('shotsOutOfOrder')
  }
  if (firstShotMs !== null && !isSameTime(firstShotMs, shotTimesMs[0])) throw new CsvError('firstShotMismatch')
  // A later total is the time at which the timer was stopped.
  if (totalMs !== null && totalMs < lastShotMs && !isSameTime(totalMs, lastShotMs)) throw new CsvError('totalMismatch')
  return { firstShotMs: shotTimesMs[0], totalMs: lastShotMs, shotTimesMs }
}
