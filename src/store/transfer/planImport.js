import { LIMITS } from '@beepmark/protocol'
import { group } from 'd3-array'

import { getGroupKey } from '../../csv/index.js'
import { getCountedShots } from '../../domain/shots.js'
import { deriveId, getRunSignature } from './importIds.js'
import { resolveFirearms } from './resolveFirearms.js'

const CLOCK_TOLERANCE_MS = 60_000

const getRunIds = sessions => new Set(sessions.flatMap(session => session.runs.map(run => run.id)))

async function loadLogIndex (database) {
  const [sessionRows, runRows] = await Promise.all([
    database.query(`
      SELECT sessions.id, date, drillType, mode, firearms.name AS firearmName
      FROM sessions LEFT JOIN firearms ON firearms.id = sessions.firearmId WHERE sessions.deleted = 0`),
    database.query('SELECT id, sessionId, source FROM runs WHERE deleted = 0')
  ])
  const groupKeysBySessionId = new Map(
    sessionRows.map(row => [row.id, getGroupKey({ ...row, timeMs: Date.parse(row.date) })])
  )
  const sessionIdsByGroupKey = group(groupKeysBySessionId.keys(), id => groupKeysBySessionId.get(id))
  const sessionIdsByRunId = new Map(
    runRows.filter(row => groupKeysBySessionId.has(row.sessionId)).map(row => [row.id, row.sessionId])
  )
  const datesBySessionId = new Map(sessionRows.map(row => [row.id, row.date]))
  return { runRows, datesBySessionId, groupKeysBySessionId, sessionIdsByGroupKey, sessionIdsByRunId }
}

/**
 * Run ids ignore the default mode and drill, so a file is recognized whichever defaults the user picks. An id that is
 * stored in another group is the same run only if the file is mostly known and holds that whole session. Otherwise a
 * row of another sheet happens to be equal, and gets an id of its own.
 */
function resolveIdCollisions (sessions, { runRows, groupKeysBySessionId, sessionIdsByRunId }) {
  const fileRunIds = getRunIds(sessions)
  const knownRunCount = runRows.filter(row => fileRunIds.has(row.id)).length
  const partialSessionIds = new Set(
    runRows.filter(row => row.source === 'import' && !fileRunIds.has(row.id)).map(row => row.sessionId)
  )

  function isCollision (run, groupKey) {
    const sessionId = sessionIdsByRunId.get(run.id)
    if (!sessionId || run.hasExportedId || run.rowKey === groupKey || groupKeysBySessionId.get(sessionId) === groupKey)
      return false
    return knownRunCount <= fileRunIds.size / 2 || partialSessionIds.has(sessionId)
  }

  return sessions.map(session => ({
    ...session,
    runs: session.runs.map(run =>
      isCollision(run, session.groupKey) ? { ...run, id: deriveId(run.id, session.groupKey) } : run
    )
  }))
}

/**
 * Returns a function that pairs a row with an equal stored run of its group. Each run outside `fileRunIds` is paired
 * once.
 */
function createContentMatcher (database, { datesBySessionId, sessionIdsByGroupKey }, fileRunIds) {
  const runsByContent = new Map()
  const loadedGroupKeys = new Set()

  async function loadGroup (groupKey) {
    loadedGroupKeys.add(groupKey)
    for (const sessionId of sessionIdsByGroupKey.get(groupKey)) {
      for (const run of await database.findRecords('run', 'sessionId = ?', [sessionId])) {
        const content =
          groupKey + getRunSignature({ ...run, shotTimesMs: getCountedShots(run).map(shot => shot.timeMs) })
        if (!runsByContent.has(content)) runsByContent.set(content, [])
        if (!fileRunIds.has(run.id)) runsByContent.get(content).push({ sessionId, beepAt: run.beepAt })
      }
    }
  }

  return async function findEqualRun (groupKey, run) {
    if (!loadedGroupKeys.has(groupKey)) await loadGroup(groupKey)
    const candidates = runsByContent.get(groupKey + getRunSignature(run)) ?? []
    const isRowTime = timestamp =>
      run.rowTimeMs === null || Math.abs(Date.parse(timestamp) - run.rowTimeMs) < CLOCK_TOLERANCE_MS
    const index = candidates.findLastIndex(
      ({ sessionId, beepAt }) => isRowTime(beepAt) || isRowTime(datesBySessionId.get(sessionId))
    )
    return index < 0 ? null : candidates.splice(index, 1)[0]
  }
}

/**
 * Adds new rows to a stored session, with the lines of notes that it lacks. If those do not fit, the rows start another
 * session.
 */
async function planExtension (database, { session, sessionId, runs }) {
  const { notes: storedNotes } = await database.getRecord('session', sessionId)
  const storedLines = storedNotes.split('\n')
  const notes = [storedNotes, ...session.notes.split('\n').filter(line => !storedLines.includes(line))]
    .filter(Boolean)
    .join('\n')
  if (notes.length <= LIMITS.notesLength)
    return { session, sessionId, runs, changedNotes: notes === storedNotes ? null : notes }
  const id = deriveId('session', runs[0].run.id)
  return { session: { ...session, id }, sessionId: id, runs, isNewSession: true }
}

/**
 * Compares session drafts with the log. Returns `{ newFirearms, newSessions, additions, existingRunCount }`. An
 * addition is `{ session, sessionId, runs, isNewSession, changedNotes }`, where `runs` holds `{ run, index }` for each
 * run that the log lacks.
 */
export async function planImport (database, sessionDrafts, onProgress) {
  const logIndex = await loadLogIndex(database)
  const sessions = resolveIdCollisions(sessionDrafts, logIndex)
  const findEqualRun = createContentMatcher(database, logIndex, getRunIds(sessions))
  const additions = []
  let existingRunCount = 0

  for (const [sessionIndex, session] of sessions.entries()) {
    const runs = []
    let sessionId = session.id
    for (const [index, run] of session.runs.entries()) {
      let storedSessionId = logIndex.sessionIdsByRunId.get(run.id)
      if (!storedSessionId && logIndex.sessionIdsByGroupKey.has(session.groupKey)) {
        storedSessionId = (await findEqualRun(session.groupKey, run))?.sessionId
      }
      if (storedSessionId) sessionId = storedSessionId
      else runs.push({ run, index })
    }
    existingRunCount += session.runs.length - runs.length
    if (!logIndex.groupKeysBySessionId.has(sessionId)) additions.push({ session, sessionId, runs, isNewSession: true })
    else if (runs.length > 0) additions.push(await planExtension(database, { session, sessionId, runs }))
    await onProgress?.((sessionIndex + 1) / sessions.length)
  }

  const newSessions = additions.filter(addition => addition.isNewSession).map(addition => addition.session)
  const { firearmIds, newFirearms } = resolveFirearms(
    newSessions,
    await database.findRecords('firearm', '1 ORDER BY archived, id')
  )
  return {
    newFirearms,
    newSessions: newSessions.map((session, index) => ({ ...session, firearmId: firearmIds[index] })),
    additions,
    existingRunCount
  }
}

/** The counts that the preview and the result show, and the dates of the first and last affected session. */
export function summarizePlan ({ newFirearms, additions, existingRunCount }) {
  const timesMs = additions.map(({ session }) => session.timeMs).sort((a, b) => a - b)
  return {
    runCount: additions.reduce((count, { runs }) => count + runs.length, 0),
    sessionCount: new Set(additions.map(({ sessionId }) => sessionId)).size,
    existingRunCount,
    newFirearmNames: newFirearms.map(firearm => firearm.name),
    firstDate: timesMs[0] ?? null,
    lastDate: timesMs.at(-1) ?? null
  }
}
