import { INITIAL_SINCE, buildPullPath, pullResponseSchema } from '@beepmark/protocol'

import { LOG_COMPLETE_PROPERTY, SYNC_CURSOR_PROPERTY, isLogIncomplete } from '../db/index.js'
import { resetFutureTimestamps } from './clockSkew.js'
import { mergeChanges } from './mergeChanges.js'
import { parseChange } from './serverRecords.js'
import { adoptSyncEpoch, isServerRestored, storeSyncEpoch } from './syncEpoch.js'
import { resolveDeletedParents } from './tombstones.js'

function fetchPage ({ pullLimit, sendSyncRequest }, since) {
  const limit = pullLimit.getSize()
  return pullLimit.measureRequest(limit, () =>
    sendSyncRequest({ method: 'GET', path: buildPullPath({ since, limit }), responseSchema: pullResponseSchema }))
}

const storePage = (cycle, page) => cycle.database.runTransaction(async transaction => {
  await mergeChanges(transaction, page.changes.map(parseChange))
  if (!page.hasMore) await resolveDeletedParents(transaction)
  transaction.setProperty(SYNC_CURSOR_PROPERTY, page.nextSince)
  transaction.setProperty(LOG_COMPLETE_PROPERTY, !page.hasMore)
  storeSyncEpoch(transaction, cycle.client, page.syncEpoch)
})

/**
 * Reads the server's changes since the cursor. Each page commits with its cursor while the next one downloads, so at
 * most two pages are in memory.
 */
export async function pullChanges (cycle) {
  const { database } = cycle
  let completedCount = 0
  let prefetchedPage = null

  for (let pageIndex = 0; ; pageIndex++) {
    if (isLogIncomplete(database)) cycle.reportProgress({ phase: 'pull', completedCount, totalCount: null })
    const page = prefetchedPage ?? await fetchPage(cycle, database.getProperty(SYNC_CURSOR_PROPERTY) ?? INITIAL_SINCE)
    if (pageIndex === 0) {
      await database.runTransaction(transaction => resetFutureTimestamps(transaction, page.serverTime))
    }

    if (isServerRestored(cycle, page.syncEpoch)) {
      await adoptSyncEpoch(cycle, page.syncEpoch)
      prefetchedPage = null
    } else if (page.hasMore) {
      prefetchedPage = (await Promise.all([fetchPage(cycle, page.nextSince), storePage(cycle, page)]))[0]
      completedCount += page.changes.length
    } else {
      return storePage(cycle, page)
    }
  }
}
