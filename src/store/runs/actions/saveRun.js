import { fromByteArray } from 'base64-js'

import { applyShots } from '../../../domain/shots.js'
import { storeDetection } from '../../calibrations/index.js'
import { runTransaction } from '../../db/index.js'
import { restoreSessionIfDeleted } from '../../sessions/index.js'

/**
 * Saves a new run from `fields.shots` (`[{ timeMs, peakDb }]`), deriving its splits, times and status.
 * `detection` and `envelope` are stored on this device only. `session` is the caller's copy of the parent.
 */
export const saveRun = (fields, context = {}) => runTransaction(async (transaction, { platform }) => {
  const { detection, envelope, session } = context
  if (session) await restoreSessionIfDeleted(transaction, session)

  const shots = fields.shots.map(shot => ({ id: platform.createId(), ...shot }))
  const run = await transaction.saveRecord('run', applyShots(fields, shots))
  if (detection) storeDetection(transaction, run, detection)
  if (envelope) {
    transaction.replaceRows('runEnvelopes', [
      {
        runId: run.id,
        binMs: envelope.binMs,
        levels: fromByteArray(envelope.levels),
        candidates: JSON.stringify(envelope.candidates)
      }
    ])
  }
  return run
})

/** Deletes a run and returns it for `restoreRun`, or null if it was already deleted. */
export const deleteRun = runId => runTransaction(transaction => transaction.deleteRecordById('run', runId))

/** Undoes `deleteRun`, unless the run's session has been deleted since. */
export const restoreRun = run => runTransaction(async transaction =>
  await transaction.getRecord('session', run.sessionId) && transaction.saveRecord('run', run))
