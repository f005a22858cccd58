import { LIMITS } from '@beepmark/protocol'

import { assertNotCancelled } from '../account/index.js'
import { updateServerOffset } from './clockSkew.js'
import { removePurgedPhotoFiles } from './photos/removePhotoFiles.js'
import { uploadPhotos } from './photos/uploadPhotos.js'
import { pullChanges } from './pullChanges.js'
import { MAX_BATCH_BYTE_COUNT } from './pushBatch.js'
import { pushChanges } from './pushChanges.js'
import { DUE_CONDITION, QUEUE_TABLES, recordFailedAttempt, releaseUnsentRows } from './retries.js'
import { createTransferLimit } from './transferLimit.js'

/** The connection measurements that persist between cycles. */
export function createConnectionState (clock) {
  return {
    pullLimit: createTransferLimit(clock, LIMITS.pullRecordCount),
    pushLimit: createTransferLimit(clock, MAX_BATCH_BYTE_COUNT),
    hasPullFailed: false
  }
}

/** The context of one cycle. It is bound to one user's client and database, and ends when one of `signals` aborts. */
function createCycle ({ platform, client, database, signals, reportProgress }, { pullLimit, pushLimit }) {
  const assertActive = () => assertNotCancelled(signals)

  /** Sends a pull or push request, and corrects the server offset from the response's serverTime. */
  async function sendSyncRequest (request) {
    const sentAtMs = platform.clock.getTime()
    const response = await client.sendRequest({ ...request, signals })
    const timing = { serverTime: response.serverTime, sentAtMs, receivedAtMs: platform.clock.getTime() }
    await database.runTransaction(transaction => updateServerOffset(transaction, timing))
    assertActive()
    return response
  }

  return { platform, client, database, signals, reportProgress, pullLimit, pushLimit, assertActive, sendSyncRequest }
}

/** Pulls. The first success after a failure ends the back-off that the outage caused. */
async function pullAndEndOutage (cycle, connectionState) {
  try {
    await pullChanges(cycle)
  } catch (error) {
    cycle.assertActive()
    connectionState.hasPullFailed = true
    throw error
  }
  if (!connectionState.hasPullFailed) return
  await cycle.database.runTransaction(transaction => releaseUnsentRows(transaction, QUEUE_TABLES))
  connectionState.hasPullFailed = false
}

async function syncRecords (cycle, connectionState) {
  const { database, platform } = cycle
  try {
    await pullAndEndOutage(cycle, connectionState)
    cycle.reportProgress(null)
    await pushChanges(cycle)
    cycle.reportProgress(null)
  } catch (error) {
    cycle.assertActive()
    // Every due row counts a failed attempt, so that they back off together and the push order holds.
    await database.runTransaction(transaction => QUEUE_TABLES.forEach(tableName =>
      recordFailedAttempt(transaction, { tableName, condition: DUE_CONDITION }, error, platform.clock.getTime())))
    throw error
  }
}

/** Pulls, pushes, then transfers photos. It rejects at the first failure that is not confined to single items. */
export async function runSyncCycle (options, connectionState) {
  const cycle = createCycle(options, connectionState)
  await syncRecords(cycle, connectionState)
  await uploadPhotos(cycle)
  await removePurgedPhotoFiles(cycle)
}
