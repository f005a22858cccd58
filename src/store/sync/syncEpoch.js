import { ENTITIES, LIMITS } from '@beepmark/protocol'

import { SYNC_CURSOR_PROPERTY, TABLE_NAMES } from '../db/index.js'

export const SYNC_EPOCH_PROPERTY = 'syncEpoch'

/**
 * Queues the next records after `afterId` that have no outbox item, with their timestamps unchanged. Returns the last
 * id.
 */
async function queueRecordPage (transaction, entity, afterId) {
  const records = await transaction.findRecords(entity, `id IN (
    SELECT id FROM ${TABLE_NAMES[entity]} AS candidate
    WHERE id > ? AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity = ? AND entityId = candidate.id)
    ORDER BY id LIMIT ${LIMITS.pullRecordCount}
  ) ORDER BY id`, [afterId, entity])
  transaction.queueRecords(entity, 'upsert', records)
  return records.at(-1)?.id ?? null
}

/**
 * Offers a server that was restored from a backup everything this device holds, and restarts the pull.
 * `syncEpoch` is stored last, so an interrupted call is repeated by the next cycle.
 */
export async function adoptSyncEpoch ({ database, assertActive }, syncEpoch) {
  for (const entity of ENTITIES) {
    for (let lastId = ''; lastId !== null;) {
      assertActive()
      lastId = await database.runTransaction(transaction => queueRecordPage(transaction, entity, lastId))
    }
  }
  await database.runTransaction(transaction => {
    transaction.executeSql(
      "UPDATE photoFiles SET uploadState = 'local', state = 'pending', attempts = 0, nextTryAt = NULL"
    )
    transaction.setProperty(SYNC_CURSOR_PROPERTY, null)
    transaction.setProperty(SYNC_EPOCH_PROPERTY, syncEpoch)
  })
}
