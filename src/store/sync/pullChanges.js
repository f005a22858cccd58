import { INITIAL_SINCE, pullResponseSchema } from '@beepmark/protocol'

import { SYNC_CURSOR_PROPERTY } from '../db/index.js'
import { resetFutureTimestamps } from './clockSkew.js'
import { mergeChanges } from './mergeChanges.js'
import { parseChange } from './serverRecords.js'
import { SYNC_EPOCH_PROPERTY, adoptSyncEpoch } from './syncEpoch.js'

const pageSchema = pullResponseSchema.transform(page => ({ ...page, changes: page.changes.map(parseChange) }))

function fetchPage (cycle, since) {
  return cycle.sendSyncRequest({
    method: 'GET',
    path: `/sync/pull?since=${encodeURIComponent(since)}`,
    responseSchema: pageSchema
  })
}

async function storePage (transaction, { changes, nextSince, syncEpoch }) {
  await mergeChanges(transaction, changes)
  if (transaction.getProperty(SYNC_CURSOR_PROPERTY) !== nextSince)
    transaction.setProperty(SYNC_CURSOR_PROPERTY, nextSince)
  if (transaction.getProperty(SYNC_EPOCH_PROPERTY) === null) transaction.setProperty(SYNC_EPOCH_PROPERTY, syncEpoch)
}

/**
 * Reads the server's changes since the cursor. Each page commits with its cursor while the next one downloads, so at
 * most two pages are in memory.
 */
export async function pullChanges (cycle) {
  const { database } = cycle
  let completedCount = 0
  let prefetchedPage = null

  for (let pageIndex = 0; ; pageIndex++) {
    const cursor = database.getProperty(SYNC_CURSOR_PROPERTY)
    if (cursor === null || pageIndex > 0) cycle.reportProgress({ phase: 'pull', completedCount, totalCount: null })
    const page = prefetchedPage ?? await fetchPage(cycle, cursor ?? INITIAL_SINCE)
    if (pageIndex === 0)
      await database.runTransaction(transaction => resetFutureTimestamps(transaction, page.serverTime))

    if ((database.getProperty(SYNC_EPOCH_PROPERTY) ?? page.syncEpoch) !== page.syncEpoch) {
      await adoptSyncEpoch(cycle, page.syncEpoch)
      prefetchedPage = null
    } else {
      const commit = database.runTransaction(transaction => storePage(transaction, page))
      if (!page.hasMore) return commit
      prefetchedPage = (await Promise.all([fetchPage(cycle, page.nextSince), commit]))[0]
      completedCount += page.changes.length
    }
  }
}
