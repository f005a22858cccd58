import { getDrillKey } from '../../../domain/drillNames.js'
import { createDrillFields, createDrillSetup } from '../../../domain/drills.js'
import { createRunFields, getNextString } from '../../../domain/runFields.js'
import { getRunResult } from '../../../domain/runResult.js'
import { runTransaction } from '../../db/index.js'
import { findDrill } from '../../drills/index.js'
import { resolveUtcOffset } from '../sessionQueries.js'
import { clearProvisionalMark } from './provisionalSession.js'

/** Saves the caller's copy of `session` if it has been deleted meanwhile, so that a new run or photo has a parent. */
export async function restoreSessionIfDeleted (transaction, session) {
  if (!await transaction.getRecord('session', session.id)) await transaction.saveRecord('session', session)
}

/**
 * Gives the runs of `session` its shot structure, course, distance and par, and assigns their strings in order.
 * A par-only run keeps its parMs, which is its only time.
 */
export async function relabelRuns (transaction, session) {
  const relabeledRuns = []
  const fieldSets = []
  for (const run of await transaction.findRecords('run', 'sessionId = ? ORDER BY beepAt, id', [session.id])) {
    const isParOnly = getRunResult(run).kind === 'parOnly'
    const fields = {
      ...createRunFields(session, getNextString(session, relabeledRuns, () => run.id)),
      ...(isParOnly && { parMs: run.parMs }),
      id: run.id,
      shotMode: run.shotMode,
      isParOnly
    }
    fieldSets.push(fields)
    relabeledRuns.push({ ...run, ...fields })
  }
  await transaction.updateRecordsIndirectly('run', fieldSets)
}

/** The further fields that change when `session` is renamed to `drillType`. */
async function getDrillChanges (transaction, session, { drillType = session.drillType, shouldApplyDrill }) {
  if (getDrillKey(drillType) === getDrillKey(session.drillType)) return {}
  const drill = await findDrill(transaction, drillType)
  const { shotMode, parMs, distance, distanceUnit } = createDrillSetup(drill)
  const fields = createDrillFields(drill, { ...session.setup, shotMode, parMs, distance, distanceUnit })
  return drill && shouldApplyDrill ? fields : { drillSnapshot: fields.drillSnapshot }
}

/**
 * Merges `changes`, and `changes.setup` within the set-up. A new `drillType` changes only the name; with
 * `shouldApplyDrill`, the session and its runs also take the shots, distance and par of the drill of that name.
 * Resolves with null, without writing, if the session is deleted.
 */
export const updateSession = (sessionId, changes, { shouldApplyDrill } = {}) => runTransaction(async transaction => {
  const session = await transaction.getRecord('session', sessionId)
  if (!session) return null
  clearProvisionalMark(transaction, sessionId)
  const drillChanges = await getDrillChanges(transaction, session, { drillType: changes.drillType, shouldApplyDrill })
  const savedSession = await transaction.saveRecord('session', {
    utcOffsetMinutes: await resolveUtcOffset(transaction, session),
    ...drillChanges,
    ...changes,
    id: sessionId,
    setup: { ...session.setup, ...drillChanges.setup, ...changes.setup }
  })
  if (drillChanges.setup) await relabelRuns(transaction, savedSession)
  return savedSession
})

/** Deletes the runs and photos that this device holds, then the session; the server does not cascade. */
export const deleteSession = sessionId => runTransaction(async transaction => {
  for (const entity of ['run', 'photo']) {
    const records = await transaction.findRecords(entity, 'sessionId = ?', [sessionId])
    await transaction.deleteRecords(entity, records.map(record => record.id))
  }
  await transaction.deleteRecordById('session', sessionId)
})
