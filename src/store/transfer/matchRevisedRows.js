// Matches a sheet that was imported with other labels, defaults or columns. Two sheets of one day can share single
// times by chance, so the earlier runs with equal labels are paired as a group, and only if the file contains
// MIN_FOUND_FRACTION of them.

import { group, sum } from 'd3-array'

import { matchDuration, processItems } from '../../csv/index.js'
import { DEFAULT_DRILL_TYPE } from '../../domain/drillNames.js'
import { getWallClockDate } from '../../domain/sessionDay.js'
import { createContextFingerprint, encodeTime, hasFingerprint, parseFingerprint } from './fingerprints.js'

const LABEL_FIELDS = ['day', 'firearm', 'drill', 'mode']
export const MIN_FOUND_FRACTION = 0.9
// If the file's labels differ from the imported ones, fewer matching runs than this are treated as a coincidence.
const MIN_RELABELED_RUN_COUNT = 2
// Bounds the search for an augmenting path.
const MAX_VISITED_ROW_COUNT = 100

/** Equal for a date and the one with day and month swapped. */
const getDateKey = ({ year, month, day }) => `${year} ${Math.min(month, day)} ${Math.max(month, day)}`
const getLabelKey = ({ firearm, drill, mode, defaults }) => `${firearm} ${drill} ${mode} ${defaults}`
const hasContradiction = (a, b, fields) => fields.some(name => a[name] !== 0 && b[name] !== 0 && a[name] !== b[name])

/** The fingerprint in the run's id or, for an imported run without one, that of its present values. */
function getFingerprint ({ id, source, session, firstShotMs, totalMs }) {
  if (hasFingerprint(id)) return parseFingerprint(id)
  if (source !== 'import' || !session) return null
  const date = getWallClockDate(session)
  const stated = {
    day: { year: date.getFullYear(), monthIndex: date.getMonth(), day: date.getDate() },
    firearmName: session.firearmName,
    drillType: session.drillType === DEFAULT_DRILL_TYPE ? null : session.drillType
  }
  const times = { firstShot: encodeTime(firstShotMs), total: encodeTime(totalMs) }
  return { ...createContextFingerprint({ stated, labels: session }), ...times }
}

/** Every time that some choice of columns could have read from the row. */
function getPossibleTimes ({ firstShotMs, totalMs, shotTimesMs, otherNumbers }) {
  const otherTimesMs = otherNumbers.split('\t').map(text => matchDuration(text.trim()))
  return new Set([firstShotMs, totalMs, ...shotTimesMs, ...otherTimesMs].filter(Boolean).map(encodeTime))
}

/**
 * Returns a function that lists those of one date's `rows` which hold the times of a fingerprint and contradict none of
 * its `fixedFields`.
 */
function createCandidateFinder (rows, fixedFields) {
  const entries = rows.flatMap(row => Array.from(getPossibleTimes(row), time => ({ time, row })))
  const entriesByTime = group(entries, entry => entry.time)
  const getRows = time => entriesByTime.get(time)?.map(entry => entry.row) ?? []
  const candidatesByKey = new Map()

  function findRows ({ firstShot, total }) {
    if (!firstShot || !total) return getRows(firstShot || total)
    const [firstShotRows, totalRows] = [firstShot, total].map(time => new Set(getRows(time)))
    return [...new Set([...totalRows, ...firstShotRows])].filter(row =>
      (firstShotRows.has(row) || row.firstShotMs === null) && (totalRows.has(row) || row.totalMs === null))
  }

  return function findCandidates (fingerprint) {
    const key = ['firstShot', 'total', ...fixedFields].map(name => fingerprint[name]).join()
    const isCompatible = row => !hasContradiction(row.fingerprint, fingerprint, fixedFields)
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, findRows(fingerprint).filter(isCompatible))
    return candidatesByKey.get(key)
  }
}

/**
 * Pairs as many of one date's `runs` as possible with its `rows` (maximum bipartite matching, by augmenting paths), and
 * writes new and moved pairs to `proposedRunsByRow`. Returns how many of `runs` the file holds.
 */
function pairRuns (runs, rows, { knownRunsByRow, proposedRunsByRow, fixedFields }) {
  const pairedRuns = new Set(rows.map(row => knownRunsByRow.get(row)))
  const unpairedRuns = runs.filter(run => !pairedRuns.has(run))
  const pairedCount = runs.length - unpairedRuns.length
  if (unpairedRuns.length === 0 || !pairedRuns.has(undefined)) return pairedCount

  const findCandidates = createCandidateFinder(rows, fixedFields)
  const getPairedRun = row => proposedRunsByRow.get(row) ?? knownRunsByRow.get(row)
  // A paired row stays paired, so each list of candidates is searched for a free row only once.
  const searchIndexes = new Map()

  function findFreeRow (candidates) {
    let index = searchIndexes.get(candidates) ?? 0
    while (index < candidates.length && getPairedRun(candidates[index])) index++
    searchIndexes.set(candidates, index)
    return candidates[index]
  }

  function pairRun (run, visitedRows) {
    const candidates = run.fingerprint ? findCandidates(run.fingerprint) : []
    const row = findFreeRow(candidates) ?? candidates.slice(0, MAX_VISITED_ROW_COUNT).find(candidate =>
      visitedRows.size < MAX_VISITED_ROW_COUNT &&
      !visitedRows.has(candidate) &&
      pairRun(getPairedRun(candidate), visitedRows.add(candidate)))
    if (row) proposedRunsByRow.set(row, run)
    return Boolean(row)
  }

  // Rows that are now the shots of one run may each have been imported as a run.
  const isShotOfRow = run => findCandidates(run.fingerprint).some(row => row.rowCount > 1)
  return pairedCount + unpairedRuns.filter(run => pairRun(run, new Set()) || isShotOfRow(run)).length
}

/** Whether the proposed pairs, which contradict stated labels or dates, reach the minimum count and fraction. */
function isRelabelingProven (relabeledRows, foundCount, dateRows, isPaired) {
  const labelKeys = new Set(relabeledRows.map(row => getLabelKey(row.fingerprint)))
  const labelRows = dateRows.filter(row => labelKeys.has(getLabelKey(row.fingerprint)))
  return foundCount >= MIN_RELABELED_RUN_COUNT && labelRows.filter(isPaired).length >= labelRows.length / 2
}

/** Adds to `knownRunsByRow` the rows that were imported before with other labels, defaults or columns. */
export async function matchRevisedRows (rows, knownRuns, knownRunsByRow, onProgress) {
  const rowsByDate = group(rows.filter(row => row.fingerprint), row => getDateKey(row.fingerprint))
  if (rowsByDate.size === 0) return
  await processItems(knownRuns, run => Object.assign(run, { fingerprint: getFingerprint(run) }), onProgress)
  const sameDateRuns = knownRuns.filter(run => run.fingerprint && rowsByDate.has(getDateKey(run.fingerprint)))
  const runGroups = group(sameDateRuns, run => getLabelKey(run.fingerprint), run => getDateKey(run.fingerprint))

  async function pairGroup (runsByDate, fixedFields) {
    const proposedRunsByRow = new Map()
    let foundCount = 0
    for (const [dateKey, runs] of runsByDate) {
      foundCount += pairRuns(runs, rowsByDate.get(dateKey), { knownRunsByRow, proposedRunsByRow, fixedFields })
      await onProgress?.(1)
    }
    if (foundCount < MIN_FOUND_FRACTION * sum(runsByDate.values(), runs => runs.length)) return

    const relabeledRows = [...proposedRunsByRow]
      .filter(([row, run]) => !run.isDeleted && hasContradiction(run.fingerprint, row.fingerprint, LABEL_FIELDS))
      .map(([row]) => row)
    const dateRows = [...runsByDate.keys()].flatMap(dateKey => rowsByDate.get(dateKey))
    const isPaired = row => proposedRunsByRow.has(row) || knownRunsByRow.has(row)
    if (relabeledRows.length === 0 || isRelabelingProven(relabeledRows, foundCount, dateRows, isPaired)) {
      proposedRunsByRow.forEach((run, row) => knownRunsByRow.set(row, run))
    }
  }

  for (const fixedFields of [['minute', ...LABEL_FIELDS], ['minute']]) {
    for (const runsByDate of runGroups.values()) await pairGroup(runsByDate, fixedFields)
  }
}
