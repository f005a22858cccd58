import { buildRun, buildSession } from '../fakes/recordBuilders.js'

const DAY_MS = 86_400_000
// Constant, so that a test that crosses midnight keeps its dates.
const NOW_MS = Date.now()

export const getPastDate = ageInDays => new Date(NOW_MS - ageInDays * DAY_MS).toISOString()

/**
 * Builds `{ sessions, runs }` from descriptions `{ ageInDays, runs, ...sessionFields }`, where a run is its shot times
 * or its fields.
 */
export function buildSessions (descriptions) {
  const sessions = descriptions.map(({ ageInDays = 0, runs, ...fields }) =>
    buildSession({ date: getPastDate(ageInDays), ...fields })
  )
  const runs = sessions.flatMap((session, sessionIndex) => descriptions[sessionIndex].runs.map((run, runIndex) => {
    const { timesMs = [], ...fields } = Array.isArray(run) ? { timesMs: run } : run
    return {
      ...buildRun({
        sessionId: session.id,
        beepAt: new Date(Date.parse(session.date) + runIndex).toISOString(),
        timesMs
      }),
      ...fields
    }
  }))
  return { sessions, runs }
}

/** The fields of a typed-in run that has `times` (`{ firstShotMs, totalMs }`) but no shots. */
export const describeTypedRun = times => ({ source: 'manual', status: 'complete', ...times })

/** Saves the result of `buildSessions` in a test store's database, and returns it. */
export function saveSessions (database, descriptions) {
  const { sessions, runs } = buildSessions(descriptions)
  return database.runTransaction(transaction =>
    ({ sessions: transaction.insertRecords('session', sessions), runs: transaction.insertRecords('run', runs) }))
}
