import { extent, sum } from 'd3-array'

import { CATALOG_SCHEMAS, getFirearmKey, getGroupKey } from '../../csv/index.js'
import { formatRunId } from './fingerprints.js'
import { deriveId, getCurrentId, getParentId, loadIdStates } from './importIds.js'
import { matchRuns } from './matchRuns.js'
import { resolveFirearms } from './resolveFirearms.js'

async function loadLog (database, options) {
  const sessions = await database.query(`
    SELECT sessions.id, date, utcOffsetMinutes, drillType, mode, firearmId, firearms.name AS firearmName
    FROM sessions LEFT JOIN firearms ON firearms.id = sessions.firearmId WHERE sessions.deleted = 0`)
  return {
    idStates: await loadIdStates(database, options),
    sessionsById: new Map(sessions.map(session => [session.id, { ...session, groupKey: getGroupKey(session) }]))
  }
}

/** Returns a function that gives a new run the first unused id derived from its exported id or fingerprint. */
function createRunIdGenerator (states) {
  const occurrencesByPrefix = new Map()
  return function createRunId ({ exportedId, idPrefix }) {
    if (exportedId) return getCurrentId(states, exportedId)
    let occurrence = occurrencesByPrefix.get(idPrefix) ?? 0
    while (states.has(formatRunId(idPrefix, occurrence))) occurrence++
    occurrencesByPrefix.set(idPrefix, occurrence + 1)
    return formatRunId(idPrefix, occurrence)
  }
}

/** The notes of `newRuns` that neither the stored session nor a row that was imported earlier has. */
async function findNewNotes (database, sessionId, draft, newRuns) {
  const newNotes = new Set(newRuns.map(run => run.values.notes).filter(Boolean))
  if (newNotes.size === 0 || draft.exportedId) return []
  const newRunSet = new Set(newRuns)
  for (const run of draft.runs) if (!newRunSet.has(run)) newNotes.delete(run.values.notes)
  const notes = (await database.getRecord('session', sessionId))?.notes ?? ''
  return [...newNotes].filter(text => !`\n${notes}\n`.includes(`\n${text}\n`))
}

/**
 * Returns `draft` with the `id` of its session, only the `runs` that the log lacks, and `storedSession` if they join
 * one. Returns null if it adds nothing.
 */
async function planSession (database, draft, { idStates, sessionsById }, { knownRunsByRow, exactRows }) {
  const runs = draft.runs.filter(run => !knownRunsByRow.has(run))
  if (runs.length === 0 && draft.runs.length > 0) return null
  const ownId = getCurrentId(idStates.session, draft.exportedId ?? deriveId('session', draft.key))
  if (runs.length === 0 && idStates.session.has(ownId)) return null

  const siblingRow = draft.runs.findLast(run => exactRows.has(run) && knownRunsByRow.get(run).session)
  const id = siblingRow ? knownRunsByRow.get(siblingRow).sessionId : getParentId(idStates.session, ownId)
  const storedSession = sessionsById.get(id)
  if (!storedSession && (draft.exportedId || runs.length === draft.runs.length)) return { ...draft, id, runs }
  const newNotes = await findNewNotes(database, id, draft, runs)
  if (!storedSession) return { ...draft, id, runs, notes: newNotes.join('\n') }

  // An import changes no stored record, so rows that the stored session does not describe start another.
  const isSameSession = siblingRow || draft.exportedId || storedSession.groupKey === draft.groupKey
  if (isSameSession && newNotes.length === 0) return { ...draft, id, runs, storedSession }
  const otherId = getParentId(idStates.session, deriveId('session', draft.key, runs[0].idPrefix, ...newNotes))
  return { ...draft, id: otherId, runs, notes: newNotes.join('\n'), storedSession: sessionsById.get(otherId) }
}

/** By entity, the file's drills, routines and unused firearms whose id and name the log does not know. */
async function planCatalog (database, catalogRecords, { idStates }) {
  const catalog = {}
  for (const entity of Object.keys(CATALOG_SCHEMAS)) {
    const storedNames = new Set((await database.findRecords(entity)).map(record => getFirearmKey(record.name)))
    const records = catalogRecords
      .filter(record => record.entity === entity)
      .map(record => ({ ...record, id: getCurrentId(idStates[entity], record.id) }))
      .filter(({ id, name }) => !idStates[entity].has(id) && !storedNames.has(getFirearmKey(name)))
    catalog[entity] = [...new Map(records.map(record => [record.id, record])).values()]
  }
  return catalog
}

/** Maps the key of each firearm name in the file to the firearm that its known rows have, which may be renamed. */
function findFirearmAliases ({ knownRunsByRow }) {
  const idsByName = new Map()
  knownRunsByRow.forEach(({ session }, { context: { labels } }) => {
    if (session?.firearmId && labels.firearmName) idsByName.set(labels.firearmName, session.firearmId)
  })
  return new Map(Array.from(idsByName, ([name, id]) => [getFirearmKey(name), id]))
}

/**
 * Compares the result of `loadDrafts` with the log. Returns what to add as `{ catalog,
 * sessions, createRunId }` (see planCatalog and planSession), with the `summary` that the screens show.
 */
export async function planImport (database, { sessions: drafts, catalogRecords }, options, onProgress) {
  const log = await loadLog(database, options)
  const matches = await matchRuns(database, log, drafts.flatMap(draft => draft.runs), () => onProgress?.(0))
  const sessions = []
  for (const [index, draft] of drafts.entries()) {
    const session = await planSession(database, draft, log, matches)
    if (session) sessions.push(session)
    await onProgress?.((index + 1) / drafts.length)
  }

  const catalog = await planCatalog(database, catalogRecords, log)
  catalog.firearm = resolveFirearms(sessions.filter(session => !session.storedSession), {
    storedFirearms: await database.findRecords('firearm', '1 ORDER BY archived, id'),
    newFirearms: catalog.firearm,
    aliases: findFirearmAliases(matches),
    states: log.idStates.firearm
  })

  const [firstDate, lastDate] = extent(sessions, session => session.timeMs)
  const deletedRunCount = sum(matches.knownRunsByRow.values(), run => run.isDeleted)
  const summary = {
    runCount: sum(sessions, session => session.runs.length),
    sessionCount: new Set(sessions.map(session => session.id)).size,
    existingRunCount: matches.knownRunsByRow.size - deletedRunCount,
    deletedRunCount,
    newFirearmNames: catalog.firearm.map(firearm => firearm.name),
    drillCount: catalog.drill.length,
    routineCount: catalog.routine.length,
    isEmpty: [sessions, ...Object.values(catalog)].every(records => records.length === 0),
    firstDate,
    lastDate
  }
  return { catalog, sessions, createRunId: createRunIdGenerator(log.idStates.run), summary }
}
