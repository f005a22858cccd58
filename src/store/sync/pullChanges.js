import { INITIAL_SINCE, pullResponseSchema } from '@beepmark/protocol'

import { SYNC_CURSOR_PROPERTY } from '../db/index.js'
import { resetFutureTimestamps } from './clockSkew.js'
import { mergeChanges } from './mergeChanges.js'
import { parseChange } from './serverRecords.js'
import { SYNC_EPOCH_PROPERTY, adoptSyncEpoch } from './syncEpoch.js'

async function storePage (transaction, { changes, nextSince, syncEpoch }) {
  await mergeChanges(transaction, changes.map(parseChange))
  if (transaction.getProperty(SYNC_CURSOR_PROPERTY) !== nextSince) transaction.setProperty(SYNC_CURSOR_PROPERTY, nextSince)
  if (transaction.getProperty(SYNC_EPOCH_PROPERTY) === null) transaction.setProperty(SYNC_EPOCH_PROPERTY, syncEpoch)
}

/** Reads the server's changes since the cursor, one page in memory at a time. Each page commits with its cursor. */
export async function pullChanges (cycle) {
  const { database } = cycle
  let completedCount = 0

  for (let pageIndex = 0; ; pageIndex++) {
    const cursor = database.getProperty(SYNC_CURSOR_PROPERTY)
    if (cursor === null || pageIndex > 0) cycle.reportProgress({ phase: 'pull', completedCount, totalCount: null })
    const page = await cycle.sendSyncRequest({
      method: 'GET',
      path: `/sync/pull?since=${encodeURIComponent(cursor ?? INITIAL_SINCE)}`,
      responseSchema: pullResponseSchema
    })
    if (pageIndex === 0) await database.runTransaction(transaction => resetFutureTimestamps(transaction, page.serverTime))

    if ((database.getProperty(SYNC_EPOCH_PROPERTY) ?? page.syncEpoch) !== page.syncEpoch) {
      await adoptSyncEpoch(cycle, page.syncEpoch)
    } else {
      await database.runTransaction(transaction => storePage(transaction, page))
      completedCount += page.changes.length
      if (!page.hasMore) return
    }
  }
}
