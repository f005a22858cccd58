import { getDrillKey } from '../../../tools/drillNames.js'
import { getDrillStructure } from '../../../tools/drills.js'
import { runTransaction } from '../../db/index.js'
import { findDrill } from '../../drills/index.js'

/** Saves the caller's copy of `session` if a pull has deleted it meanwhile, so that a new run or photo stays visible. */
export async function restoreSessionIfDeleted (transaction, session) {
  if (!await transaction.getRecord('session', session.id)) await transaction.saveRecord('session', session)
}

/** Gives a session's runs the structure of the drill named `drillType`, and returns that structure. */
async function relabelRuns (transaction, sessionId, drillType) {
  const structure = getDrillStructure(await findDrill(transaction, drillType))
  for (const run of await transaction.findRecords('run', 'sessionId = ?', [sessionId])) {
    if (JSON.stringify(getDrillStructure(run)) !== JSON.stringify(structure)) await transaction.saveRecord('run', { id: run.id, ...structure })
  }
  return structure
}

/**
 * Merges `changes`, and `changes.setup` within the set-up. Another drill name relabels the runs, whose reloads and
 * transitions would otherwise be those of the previous drill. Returns null without writing if the session is deleted.
 */
export const updateSession = (sessionId, changes) => runTransaction(async transaction => {
  const session = await transaction.getRecord('session', sessionId)
  if (!session) return null
  const isDrillChanged = getDrillKey(changes.drillType ?? session.drillType) !== getDrillKey(session.drillType)
  const structure = isDrillChanged ? await relabelRuns(transaction, sessionId, changes.drillType) : {}
  return transaction.saveRecord('session', { ...changes, id: sessionId, setup: { ...session.setup, ...structure, ...changes.setup } })
})

/** Deletes the runs and photos that this device holds, then the session; the server does not cascade. */
export const deleteSession = sessionId => runTransaction(async transaction => {
  for (const entity of ['run', 'photo']) {
    for (const record of await transaction.findRecords(entity, 'sessionId = ?', [sessionId])) transaction.deleteRecord(entity, record)
  }
  await transaction.deleteRecordById('session', sessionId)
})
