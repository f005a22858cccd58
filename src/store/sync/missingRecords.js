import { ENTITY_DEFINITIONS, sessionSchema } from '@beepmark/protocol'

import { DEFAULT_DRILL_TYPE } from '../../domain/drillNames.js'
import { IMPORT_TIMESTAMP, createCompleteItem } from '../db/index.js'

/** Queues every field of the non-deleted records among `ids`, which the server may lack. Their timestamps stay. */
export async function queueCompleteRecords (transaction, entity, ids) {
  const items = (await transaction.loadItems(entity, ids)).filter(item => item.op !== 'delete')
  transaction.queueItems(entity, 'upsert', items.map(item => ({ ...item, isComplete: true })))
}

/** A parent for a run or photo whose session this device no longer holds. Any real copy of that session is newer. */
function createReplacementSession (child) {
  const date = child.beepAt ?? child.createdAt
  return sessionSchema.parse({
    id: child.sessionId,
    drillType: DEFAULT_DRILL_TYPE,
    mode: 'live',
    date,
    createdAt: date,
    updatedAt: IMPORT_TIMESTAMP
  })
}

/**
 * Supplies the parent of each outbox item that the server answered with `retry`. If the server holds the parent's
 * tombstone, the push result returns it, and resolveDeletedParents restores the parent.
 */
export async function queueParents (transaction, items) {
  const visitedParentIds = new Set()
  for (const { entity, entityId } of items) {
    const { parent } = ENTITY_DEFINITIONS[entity]
    const child = await transaction.getRecord(entity, entityId)
    const parentId = parent && child?.[parent.field]
    if (!parentId || visitedParentIds.has(parentId)) continue

    const [parentItem] = await transaction.loadItems(parent.entity, [parentId])
    if (!parentItem && entity === 'session') {
      await transaction.updateRecordsIndirectly('session', [{ id: entityId, firearmId: null }])
      continue
    }
    if (!parentItem) transaction.writeUpserts('session', [createCompleteItem(createReplacementSession(child))])
    else if (!parentItem.op) await queueCompleteRecords(transaction, parent.entity, [parentId])
    visitedParentIds.add(parentId)
  }
}
