import { getDrillStructure } from '../../../domain/drills.js'
import { applyShots } from '../../../domain/shots.js'
import { runTransaction } from '../../db/index.js'
import { restoreSessionIfDeleted } from '../../sessions/index.js'

function createManualRun (session, nowMs) {
  const { shotMode, parMs } = session.setup
  return {
    sessionId: session.id,
    source: 'manual',
    beepAt: new Date(nowMs).toISOString(),
    shotMode,
    parMs,
    ...getDrillStructure(session.setup)
  }
}

/**
 * Saves typed times as a new run of `session`, or over the times of the run `runId`. `times` is `{ shotTimesMs }`, or
 * `{ firstShotMs, totalMs }`, either of which may be null; no other time is inferred from them.
 */
export const saveManualRun = ({ session, runId, times }) => runTransaction(async (transaction, { platform }) => {
  await restoreSessionIfDeleted(transaction, session)
  const run = { ...(runId ? { id: runId } : createManualRun(session, platform.clock.getTime())), status: 'complete' }
  const shots = times.shotTimesMs?.map(timeMs => ({ id: platform.createId(), timeMs }))
  return transaction.saveRecord('run', shots ? applyShots(run, shots) : { ...run, ...times })
})
