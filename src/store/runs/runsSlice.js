import { toByteArray } from 'base64-js'

import { createSqlQuery, databaseApi } from '../db/index.js'

/** A session's runs, oldest first, each with its 1-based `number`. */
export async function getSessionRuns (database, sessionId) {
  const runs = await database.findRecords('run', 'sessionId = ? ORDER BY beepAt, id', [sessionId])
  return runs.map((run, index) => ({ ...run, number: index + 1 }))
}

/** The run with its `number` in the session, or null if it is missing or deleted. */
export async function getRun (database, runId) {
  const run = await database.getRecord('run', runId)
  if (!run) return null
  const rows = await database.query('SELECT id FROM runs WHERE sessionId = ? AND deleted = 0 ORDER BY beepAt, id', [run.sessionId])
  return { ...run, number: rows.findIndex(row => row.id === runId) + 1 }
}

/** `{ binMs, levels, candidates }`, or null for a run that this device did not record. */
export async function getRunEnvelope (database, runId) {
  const [row] = await database.query('SELECT binMs, levels, candidates FROM runEnvelopes WHERE runId = ?', [runId])
  return row ? { binMs: row.binMs, levels: Array.from(toByteArray(row.levels)), candidates: JSON.parse(row.candidates) } : null
}

export const runsSlice = databaseApi.injectEndpoints({
  endpoints: build => ({
    sessionRuns: build.query(createSqlQuery(['runs'], getSessionRuns)),
    run: build.query(createSqlQuery(['runs'], getRun)),
    runEnvelope: build.query(createSqlQuery(['runEnvelopes'], getRunEnvelope))
  })
})

export const { useSessionRunsQuery, useRunQuery, useRunEnvelopeQuery } = runsSlice
