import { assertNotCancelled } from '../account/index.js'
import { updateServerOffset } from './clockSkew.js'
import { removePurgedPhotoFiles } from './photos/removePhotoFiles.js'
import { uploadPhotos } from './photos/uploadPhotos.js'
import { pullChanges } from './pullChanges.js'
import { pushChanges } from './pushChanges.js'
import { DUE_CONDITION, QUEUE_TABLES, recordFailedAttempt } from './retries.js'

/** The context of one cycle. It is bound to one user's client and database, and ends when one of `signals` aborts. */
function createCycle ({ platform, client, database, signals, reportProgress }) {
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

  return { platform, client, database, signals, reportProgress, assertActive, sendSyncRequest }
}

async function syncRecords (cycle) {
  const { database, platform } = cycle
  try {
    await pullChanges(cycle)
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
export async function runSyncCycle (options) {
  const cycle = createCycle(options)
  await syncRecords(cycle)
  await uploadPhotos(cycle)
  await removePurgedPhotoFiles(cycle)
}
