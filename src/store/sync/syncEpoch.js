import { ENTITIES, LIMITS } from '@beepmark/protocol'

import { SYNC_CURSOR_PROPERTY, TABLE_NAMES, createCompleteItem } from '../db/index.js'
import { queueCompleteRecords } from './missingRecords.js'

const SYNC_EPOCH_PROPERTY = 'syncEpoch'
// A restore from a backup that predates the account gives the account a new user id.
const SYNC_USER_ID_PROPERTY = 'syncUserId'

const PAGE_CLAUSE = `id > ? ORDER BY id LIMIT ${LIMITS.pullRecordCount}`

export function isServerRestored ({ database, client }, syncEpoch) {
  return (database.getProperty(SYNC_EPOCH_PROPERTY) ?? syncEpoch) !== syncEpoch ||
    (database.getProperty(SYNC_USER_ID_PROPERTY) ?? database.userId) !== client.userId
}

export function storeSyncEpoch (transaction, client, syncEpoch) {
  transaction.setProperty(SYNC_EPOCH_PROPERTY, syncEpoch)
  transaction.setProperty(SYNC_USER_ID_PROPERTY, client.userId)
}

/** Queues the page of records that follows `afterId`, and returns its last id. */
async function queueRecordPage (transaction, entity, afterId) {
  const rows = await transaction.query(`SELECT id FROM ${TABLE_NAMES[entity]} WHERE ${PAGE_CLAUSE}`, [afterId])
  await queueCompleteRecords(transaction, entity, rows.map(row => row.id))
  return rows.at(-1)?.id
}

/** Queues a delete for the page of purged records that follows `afterId`, and returns its last id. */
async function queueTombstonePage (transaction, entity, afterId) {
  const tombstones = await transaction.query(`
    SELECT id, sessionId, updatedAt FROM tombstones
    WHERE entity = ? AND NOT EXISTS (SELECT 1 FROM ${TABLE_NAMES[entity]} WHERE id = tombstones.id) AND ${PAGE_CLAUSE}
  `, [entity, afterId])
  transaction.queueItems(entity, 'delete', tombstones.map(tombstone => createCompleteItem(tombstone)))
  return tombstones.at(-1)?.id
}

/**
 * Queues every record, tombstone and photo file of this device for a server that was restored from a backup, with
 * unchanged timestamps, and restarts the pull. `syncEpoch` is stored last, so the next cycle repeats an interrupted
 * call.
 */
export async function adoptSyncEpoch ({ database, client, assertActive }, syncEpoch) {
  for (const entity of ENTITIES) {
    for (const queuePage of [queueRecordPage, queueTombstonePage]) {
      for (let lastId = ''; lastId !== undefined;) {
        assertActive()
        lastId = await database.runTransaction(transaction => queuePage(transaction, entity, lastId))
      }
    }
  }
  await database.runTransaction(transaction => {
    transaction.executeSql(
      "UPDATE photoFiles SET uploadState = 'local', state = 'pending', attempts = 0, nextTryAt = NULL"
    )
    transaction.setProperty(SYNC_CURSOR_PROPERTY, null)
    storeSyncEpoch(transaction, client, syncEpoch)
  })
}
