import { createPlaceholders, isUneditedImport } from '../db/index.js'
import { BACKOFF_CONDITION, DUE_CONDITION } from './retries.js'

export const MAX_BATCH_ITEM_COUNT = 500
export const MAX_BATCH_BYTE_COUNT = 256 * 1024
// An upper bound for the JSON around an item's payload.
const ITEM_OVERHEAD_BYTE_COUNT = 200

// The server keeps a deleted parent that still has children, so a parent's delete must not precede their items.
const BLOCKED_DELETE_CONDITION = `op = 'delete' AND CASE entity
  WHEN 'session' THEN EXISTS (
    SELECT 1 FROM outbox AS child WHERE child.sessionId = outbox.entityId AND NOT (${DUE_CONDITION})
  )
  WHEN 'firearm' THEN EXISTS (SELECT 1 FROM outbox AS other WHERE ${BACKOFF_CONDITION} AND sessionId IS NOT NULL)
  ELSE 0 END`

/** The `ids` of the next due outbox items in push order, at least one, and their `byteCount`. */
async function selectBatch (transaction, maxByteCount) {
  const rows = await transaction.query(`
    SELECT id, LENGTH(CAST(payload AS BLOB)) + ${ITEM_OVERHEAD_BYTE_COUNT} AS itemByteCount FROM outbox
    WHERE ${DUE_CONDITION} AND NOT (${BLOCKED_DELETE_CONDITION})
    ORDER BY pushOrder LIMIT ${MAX_BATCH_ITEM_COUNT}`)

  const ids = []
  let byteCount = 0
  for (const { id, itemByteCount } of rows) {
    if (byteCount + itemByteCount > maxByteCount && ids.length > 0) break
    byteCount += itemByteCount
    ids.push(id)
  }
  return { ids, byteCount }
}

// With baseUpdatedAt the server answers `stale` if another device has changed the record since the pull.
function formatItem ({ entity, entityId, op, updatedAt, baseUpdatedAt, payload }) {
  const envelope = JSON.stringify({ entity, entityId, op, updatedAt, ...op === 'upsert' && { baseUpdatedAt } })
  // `payload` is JSON text already.
  return `${envelope.slice(0, -1)},"payload":${payload}}`
}

/** Returns the outbox `items` of the next push request, its `body` and its `byteCount`, and marks the items as sent. */
export const preparePushBatch = (database, maxByteCount) => database.runTransaction(async transaction => {
  const { ids, byteCount } = await selectBatch(transaction, maxByteCount)
  const items = await transaction.query(`
    SELECT id, entity, entityId, op, updatedAt, baseUpdatedAt, isComplete, payload, edits <> '{}' AS hasEdits
    FROM outbox WHERE id IN (${createPlaceholders(ids)}) ORDER BY pushOrder, rowid`, ids)
  // isSent only extends the knownValues of edits.
  const editedIds = items.filter(item => item.hasEdits).map(item => item.id)
  transaction.executeByIds('UPDATE outbox SET isSent = 1 WHERE id', editedIds)
  if (items.some(isUneditedImport)) transaction.executeSql('UPDATE imports SET isSent = 1 WHERE NOT isSent')
  return { items, byteCount, body: `[${items.map(formatItem).join()}]` }
})
