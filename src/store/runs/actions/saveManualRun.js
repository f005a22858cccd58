import { createRunFields, getNextString } from '../../../domain/runFields.js'
import { applyShots } from '../../../domain/shots.js'
import { isSameDisplayedTime } from '../../../tools/time.js'
import { runTransaction } from '../../db/index.js'
import { restoreSessionIfDeleted } from '../../sessions/index.js'
import { getSessionRuns } from '../runQueries.js'

/**
 * Saves typed times as the next run, or next string, of `session`. `times` is `{ shotTimesMs }`, or
 * `{ firstShotMs, totalMs }`, either of which may be null.
 */
export const saveManualRun = ({ session, times }) => runTransaction(async (transaction, { platform }) => {
  await restoreSessionIfDeleted(transaction, session)
  const string = getNextString(session, await getSessionRuns(transaction, session.id), platform.createId)
  const run = {
    ...createRunFields(session, string),
    source: 'manual',
    status: 'complete',
    isParOnly: false,
    beepAt: new Date(platform.clock.getTime()).toISOString()
  }
  const shots = times.shotTimesMs?.map(timeMs => ({ id: platform.createId(), timeMs }))
  return transaction.saveRecord('run', shots ? applyShots(run, shots) : { ...run, ...times })
})

/** Saves those of `times` (`{ firstShotMs, totalMs }`) that differ from what `run` displays. */
export const updateManualTimes = (run, times) => runTransaction(transaction => {
  const changes = Object.entries(times).filter(([name, timeMs]) => !isSameDisplayedTime(timeMs, run[name]))
  return changes.length === 0 ? run : transaction.saveRecord('run', { id: run.id, ...Object.fromEntries(changes) })
})
