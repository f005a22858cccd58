import { DUE_CONDITION } from './retries.js'

export const MAX_BATCH_ITEM_COUNT = 500
const MAX_BATCH_BYTE_COUNT = 256 * 1024

// The server keeps a deleted parent that still has children, so a parent's delete must not overtake their items.
const BLOCKED_DELETE_CONDITION = `op = 'delete' AND CASE entity
  WHEN 'session' THEN EXISTS (SELECT 1 FROM outbox AS child WHERE child.sessionId = outbox.entityId AND NOT (${DUE_CONDITION}))
  WHEN 'firearm' THEN EXISTS (SELECT 1 FROM outbox AS other WHERE state = 'pending' AND nextTryAt IS NOT NULL AND sessionId IS NOT NULL)
  ELSE 0 END`

/** The next due outbox items in push order, as many as fit one request, and that request's `body`. */
export async function readPushBatch (database) {
  const rows = await database.query(`
    SELECT id, entity, entityId, op, updatedAt, payload FROM outbox
    WHERE ${DUE_CONDITION} AND NOT (${BLOCKED_DELETE_CONDITION})
    ORDER BY pushOrder LIMIT ${MAX_BATCH_ITEM_COUNT}`)

  const encoder = new TextEncoder()
  const itemTexts = []
  let byteCount = 1
  for (const { entity, entityId, op, updatedAt, payload } of rows) {
    const itemText = JSON.stringify({ entity, entityId, op, payload: JSON.parse(payload), updatedAt })
    byteCount += encoder.encode(itemText).length + 1
    if (byteCount > MAX_BATCH_BYTE_COUNT && itemTexts.length > 0) break
    itemTexts.push(itemText)
  }
  return { items: rows.slice(0, itemTexts.length), body: `[${itemTexts.join()}]` }
}
