// Pairs the rows of a file with known runs: those that the log holds, and those that the shooter has deleted.

import { group } from 'd3-array'

import { processItems } from '../../csv/index.js'
import { createHashedIdGenerator, encodeTime, getIdPrefix, hasFingerprint, isHashedId } from './fingerprints.js'
import { getCurrentId } from './importIds.js'
import { matchOtherYears } from './matchOtherYears.js'
import { matchRevisedRows } from './matchRevisedRows.js'

const CLOCK_TOLERANCE_MS = 60_000

/** Stored runs first, each with its `session` if that has been pulled. A deleted run has only its id. */
async function loadKnownRuns (database, { idStates, sessionsById }) {
  const runs = await database.query(
    'SELECT id, sessionId, source, beepAt, firstShotMs, totalMs FROM runs WHERE NOT deleted'
  )
  for (const run of runs) run.session = sessionsById.get(run.sessionId)
  idStates.run.forEach((state, id) => state === 'deleted' && runs.push({ id, isDeleted: true }))
  return runs
}

function createIdMatcher (knownRuns, { idStates }) {
  const runsById = new Map(knownRuns.map(run => [run.id, run]))
  const getHashedId = knownRuns.some(run => isHashedId(run.id)) ? createHashedIdGenerator() : () => null
  return row => runsById.get(row.exportedId ? getCurrentId(idStates.run, row.exportedId) : getHashedId(row))
}

function createFingerprintMatcher (knownRuns) {
  const runsByPrefix = group(knownRuns.filter(run => hasFingerprint(run.id)).reverse(), run => getIdPrefix(run.id))
  return row => runsByPrefix.get(row.idPrefix)?.pop()
}

/** Finds a run that now has the row's session and times, as when an export has lost its id columns. */
function createContentMatcher (knownRuns) {
  const getContentKey = (groupKey, run) => `${groupKey} ${encodeTime(run.firstShotMs)} ${encodeTime(run.totalMs)}`
  const runsByContent = group(knownRuns.filter(run => run.session), run => getContentKey(run.session.groupKey, run))

  return function findEqualRun (row) {
    const { context: { groupKey }, minuteOfDay, timeMs } = row
    const isRowTime = timestamp =>
      minuteOfDay === null || Math.abs(Date.parse(timestamp) - timeMs) < CLOCK_TOLERANCE_MS
    const runs = runsByContent.get(getContentKey(groupKey, row)) ?? []
    // Two timed runs with different ids are different runs, however equal their times.
    const index = runs.findLastIndex(run =>
      (!row.exportedId || run.source === 'import') && (isRowTime(run.beepAt) || isRowTime(run.session.date)))
    return index < 0 ? undefined : runs.splice(index, 1)[0]
  }
}

/**
 * Returns `{ knownRunsByRow, exactRows }`. No known run is paired twice. `exactRows` holds the paired rows whose labels
 * and times are as they were when the run was added.
 */
export async function matchRuns (database, log, rows, onProgress) {
  const knownRuns = await loadKnownRuns(database, log)
  const unpairedRuns = new Set(knownRuns)
  const knownRunsByRow = new Map()
  const hasPairableRows = () => unpairedRuns.size > 0 && knownRunsByRow.size < rows.length

  for (const createMatcher of [createIdMatcher, createFingerprintMatcher, createContentMatcher]) {
    if (!hasPairableRows()) break
    const findKnownRun = createMatcher([...unpairedRuns], log)
    await processItems(rows.filter(row => !knownRunsByRow.has(row)), row => {
      const run = findKnownRun(row)
      if (unpairedRuns.delete(run)) knownRunsByRow.set(row, run)
    }, onProgress)
  }
  const exactRows = new Set(knownRunsByRow.keys())
  if (hasPairableRows()) await matchRevisedRows(rows, knownRuns, knownRunsByRow, onProgress)
  if (hasPairableRows()) await matchOtherYears(rows, knownRuns, knownRunsByRow, onProgress)
  return { knownRunsByRow, exactRows }
}
