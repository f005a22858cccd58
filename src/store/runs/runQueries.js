import { toByteArray } from 'base64-js'

import { isMinorOnlyDivision } from '../../domain/firearms.js'
import { annotateRuns, getAttemptRuns } from '../../domain/runResult.js'
import { defineQuery } from '../db/index.js'
import { getSession } from '../sessions/index.js'

/** A session's runs, oldest first, each with its 1-based `number` and its `result`. */
export async function getSessionRuns (database, sessionId) {
  return annotateRuns(await database.findRecords('run', 'sessionId = ? ORDER BY beepAt, id', [sessionId]))
}

/** The run as in getSessionRuns, with the `attemptRuns` of getAttemptRuns; null if it is missing or deleted. */
async function getRun (database, runId) {
  const record = await database.getRecord('run', runId)
  const sessionRuns = record ? await getSessionRuns(database, record.sessionId) : []
  const run = sessionRuns.find(({ id }) => id === runId)
  return run ? { ...run, attemptRuns: getAttemptRuns(run, sessionRuns) } : null
}

/** `{ binMs, levels, candidates }`, or null for a run that this device did not record. */
export async function getRunEnvelope (database, runId) {
  const [row] = await database.query('SELECT binMs, levels, candidates FROM runEnvelopes WHERE runId = ?', [runId])
  return row
    ? { binMs: row.binMs, levels: Array.from(toByteArray(row.levels)), candidates: JSON.parse(row.candidates) }
    : null
}

/**
 * The power factor of the latest scored run with this run's firearm; 'minor' without one, and in minor-only
 * divisions.
 */
export async function getDefaultPowerFactor (database, runId) {
  const run = await database.getRecord('run', runId)
  const firearm = (await getSession(database, run?.sessionId))?.firearm
  if (!firearm || isMinorOnlyDivision(firearm.division)) return 'minor'
  const [row] = await database.query(`
    SELECT score FROM sessions JOIN runs ON sessionId = sessions.id
    WHERE firearmId = ? AND sessions.deleted = 0 AND runs.deleted = 0 AND score IS NOT NULL
    ORDER BY day DESC, date DESC, sessions.id DESC, beepAt DESC LIMIT 1`, [firearm.id])
  return row ? JSON.parse(row.score).powerFactor : 'minor'
}

export const useSessionRunsQuery = defineQuery('sessionRuns', getSessionRuns)
export const useRunQuery = defineQuery('run', getRun)
export const useDefaultPowerFactorQuery = defineQuery('defaultPowerFactor', getDefaultPowerFactor)
export const useRunEnvelopeQuery = defineQuery('runEnvelope', getRunEnvelope)
