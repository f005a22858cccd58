import { createPlaceholders } from '../db/index.js'
import { BACKOFF_CONDITION, DUE_CONDITION } from './retries.js'

export const MAX_BATCH_ITEM_COUNT = 500
const MAX_BATCH_BYTE_COUNT = 256 * 1024
// An upper bound for the JSON around an item's payload.
const ITEM_OVERHEAD_BYTE_COUNT = 150
const ESTIMATED_RUN_BYTE_COUNT = '(SELECT 600 + 2 * LENGTH(shots) FROM runs WHERE runs.id = entityId)'

// The server keeps a deleted parent that still has children, so a parent's delete must not overtake their items.
const BLOCKED_DELETE_CONDITION = `op = 'delete' AND CASE entity
  WHEN 'session' THEN EXISTS (SELECT 1 FROM outbox AS child WHERE child.sessionId = outbox.entityId AND NOT (${DUE_CONDITION}))
  WHEN 'firearm' THEN EXISTS (SELECT 1 FROM outbox AS other WHERE ${BACKOFF_CONDITION} AND sessionId IS NOT NULL)
  ELSE 0 END`

/** The ids of the next due outbox items in push order, as many as fit one request. */
async function findBatchIds (database) {
  const rows = await database.query(`
    SELECT id, IFNULL(LENGTH(CAST(payload AS BLOB)), ${ESTIMATED_RUN_BYTE_COUNT}) AS payloadByteCount FROM outbox
    WHERE ${DUE_CONDITION} AND NOT (${BLOCKED_DELETE_CONDITION})
    ORDER BY pushOrder LIMIT ${MAX_BATCH_ITEM_COUNT}`)

  const ids = []
  let byteCount = 0
  for (const { id, payloadByteCount } of rows) {
    byteCount += payloadByteCount + ITEM_OVERHEAD_BYTE_COUNT
    if (byteCount > MAX_BATCH_BYTE_COUNT && ids.length > 0) break
    ids.push(id)
  }
  return ids
}

async function addStoredRunPayloads (database, items) {
  const runIds = items.filter(item => item.payload === null).map(item => item.entityId)
  if (runIds.length === 0) return items
  const runs = await database.findRecords('run', `id IN (${createPlaceholders(runIds)})`, runIds)
  const runsById = new Map(runs.map(run => [run.id, run]))
  return items.map(item => ({ ...item, payload: item.payload ?? JSON.stringify(runsById.get(item.entityId)) }))
}

// `payload` is JSON text already, and no other value can contain a character that needs escaping.
function formatItem ({ entity, entityId, op, payload, updatedAt }) {
  return `{"entity":"${entity}","entityId":"${entityId}","op":"${op}","payload":${payload},"updatedAt":"${updatedAt}"}`
}

/**
 * The outbox `items` of the next push request, and its `body`. The transaction keeps edits from coming between the two
 * queries.
 */
export const readPushBatch = database => database.runTransaction(async transaction => {
  const ids = await findBatchIds(transaction)
  const rows = await transaction.query(
    `SELECT id, entity, entityId, op, updatedAt, payload FROM outbox WHERE id IN (${createPlaceholders(ids)}) ORDER BY pushOrder, rowid`,
    ids
  )
  const items = await addStoredRunPayloads(transaction, rows)
  return { items, body: `[${items.map(formatItem).join()}]` }
})
