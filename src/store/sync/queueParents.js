import { INITIAL_SINCE, sessionSchema } from '@beepmark/protocol'

import { DEFAULT_DRILL_TYPE } from '../../domain/drillNames.js'

/** A parent for a run or photo whose session this device no longer holds. Any real copy of that session is newer. */
function createReplacementSession (child) {
  const date = child.beepAt ?? child.createdAt
  return sessionSchema.parse({
    id: child.sessionId,
    drillType: DEFAULT_DRILL_TYPE,
    mode: 'live',
    date,
    createdAt: date,
    updatedAt: INITIAL_SINCE
  })
}

/**
 * Supplies the parent of each outbox item that the server answered with `retry`. A parent keeps its timestamp: if the
 * server holds a tombstone, the push result returns it, and mergeChanges restores the parent.
 */
export async function queueParents (transaction, items) {
  const visitedParentIds = new Set()
  for (const { entity, entityId } of items) {
    const child = await transaction.getRecord(entity, entityId)
    const [parentEntity, parentId] =
      entity === 'session' ? ['firearm', child?.firearmId] : ['session', child?.sessionId]
    if (!parentId || visitedParentIds.has(parentId)) continue

    const [parentItem] = await transaction.query('SELECT id FROM outbox WHERE entity = ? AND entityId = ?', [
      parentEntity,
      parentId
    ])
    const parent = await transaction.getRecord(parentEntity, parentId)
    if (!parentItem && !parent && entity === 'session') {
      transaction.storeAndQueueRecords('session', [{ ...child, firearmId: null }])
      continue
    }
    if (!parentItem) transaction.storeAndQueueRecords(parentEntity, [parent ?? createReplacementSession(child)])
    visitedParentIds.add(parentId)
  }
}
