import { getDrillKey } from '../../../domain/drillNames.js'
import { getDrillStructure } from '../../../domain/drills.js'
import { runTransaction } from '../../db/index.js'
import { findDrill } from '../../drills/index.js'
import { clearProvisionalMark } from './provisionalSession.js'

/**
 * Saves the caller's copy of `session` if a pull has deleted it meanwhile, so that a new run or photo stays visible.
 */
export async function restoreSessionIfDeleted (transaction, session) {
  if (!await transaction.getRecord('session', session.id)) await transaction.saveRecord('session', session)
}

/** Gives a session's runs the structure of the drill named `drillType`, and returns the changes to its set-up. */
async function applyDrill (transaction, session, drillType) {
  const [previousDrill, drill] = await Promise.all(
    [session.drillType, drillType].map(name => findDrill(transaction, name))
  )
  const structure = getDrillStructure(drill)
  for (const run of await transaction.findRecords('run', 'sessionId = ?', [session.id])) {
    if (JSON.stringify(getDrillStructure(run)) !== JSON.stringify(structure))
      await transaction.saveRecord('run', { id: run.id, ...structure })
  }
  // A par that the shooter set stays, and the previous drill's par does not.
  const hasDrillPar = session.setup.parMs !== null && session.setup.parMs === previousDrill?.parMs
  return drill && hasDrillPar ? { ...structure, parMs: drill.parMs } : structure
}

/**
 * Merges `changes`, and `changes.setup` within the set-up. Another drill name relabels the runs, whose reloads and
 * transitions would otherwise be those of the previous drill. Returns null without writing if the session is deleted.
 */
export const updateSession = (sessionId, changes) => runTransaction(async transaction => {
  const session = await transaction.getRecord('session', sessionId)
  if (!session) return null
  clearProvisionalMark(transaction, sessionId)
  const isDrillChanged = getDrillKey(changes.drillType ?? session.drillType) !== getDrillKey(session.drillType)
  const drillSetup = isDrillChanged ? await applyDrill(transaction, session, changes.drillType) : {}
  return transaction.saveRecord('session', {
    ...changes,
    id: sessionId,
    setup: { ...session.setup, ...drillSetup, ...changes.setup }
  })
})

/** Deletes the runs and photos that this device holds, then the session; the server does not cascade. */
export const deleteSession = sessionId => runTransaction(async transaction => {
  for (const entity of ['run', 'photo']) {
    for (const record of await transaction.findRecords(entity, 'sessionId = ?', [sessionId]))
      transaction.deleteRecord(entity, record)
  }
  await transaction.deleteRecordById('session', sessionId)
})
