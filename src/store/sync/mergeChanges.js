import { ENTITIES } from '@beepmark/protocol'
import { group } from 'd3-array'

import { findOutboxItems, incrementTimestamp, savePhotoFile } from '../db/index.js'
import { relabelRuns } from '../sessions/index.js'
import { hasDrillConflict, rebaseItem } from './mergeFields.js'
import { trackUnreadableRecords } from './serverRecords.js'
import { storeTombstones } from './tombstones.js'

/**
 * What to do with the server's record or tombstone, given the record's outbox `item`: 'adopt' it and drop the item,
 * 'ignore' it, or 'rebase' the item on it.
 */
function getResolution ({ record, outboxId, status }, item) {
  if (!item) return 'adopt'
  const isResultOfItem = item.id === outboxId
  if (isResultOfItem && status === 'applied') return 'adopt'
  const isItemNewer = item.updatedAt > record.updatedAt
  if (record.deleted && !isItemNewer) return 'adopt'
  if (item.op === 'upsert') return 'rebase'

  // A delete from a slow clock ties with an indirect write.
  if (item.updatedAt === record.updatedAt) return 'rebase'
  // The server refuses a newer delete only for a session that has children.
  return isItemNewer && !isResultOfItem ? 'ignore' : 'adopt'
}

async function rebaseItems (transaction, entity, changes, itemsById) {
  const remotesById = new Map(changes.map(change => [change.entityId, change.record]))
  const idsByOp = group(remotesById.keys(), id => itemsById.get(id).op)
  transaction.writeDeletes(entity, (idsByOp.get('delete') ?? []).map(id => {
    const remote = remotesById.get(id)
    return { ...itemsById.get(id), record: { ...remote, updatedAt: incrementTimestamp(remote.updatedAt) } }
  }))

  const rebasedItems = []
  const adoptedChanges = []
  for (const item of await transaction.loadItems(entity, idsByOp.get('upsert') ?? [])) {
    const remote = remotesById.get(item.record.id)
    if (remote.deleted) {
      rebasedItems.push({ ...item, baseUpdatedAt: remote.updatedAt, isComplete: true })
      continue
    }
    const rebasedItem = rebaseItem(entity, item, remote)
    if (rebasedItem) rebasedItems.push(rebasedItem)
    else adoptedChanges.push({ record: remote })
    if (hasDrillConflict(item, remote)) await relabelRuns(transaction, rebasedItem?.record ?? remote)
  }
  transaction.writeUpserts(entity, rebasedItems)
  await adoptChanges(transaction, entity, adoptedChanges, itemsById)
}

/** Queues the upload of each file that this device holds and the server does not. */
async function queueMissingUploads (transaction, photos) {
  const photoIds = photos.filter(photo => photo.remoteKey === null).map(photo => photo.id)
  const sql = "SELECT photoId FROM photoFiles WHERE uploadState <> 'local' AND photoId"
  for (const { photoId } of await transaction.queryByIds(sql, photoIds)) savePhotoFile(transaction, photoId)
}

async function adoptChanges (transaction, entity, changes, itemsById) {
  const records = changes.map(change => change.record)
  const outboxIds = records.filter(record => itemsById.has(record.id)).map(record => itemsById.get(record.id).id)
  transaction.executeByIds('DELETE FROM outbox WHERE id', outboxIds)

  const changedRecords = changes.filter(change => !change.isUnchanged).map(change => change.record)
  transaction.storeRecords(entity, changedRecords.filter(record => !record.deleted))
  if (entity === 'photo') await queueMissingUploads(transaction, records)
  await storeTombstones(transaction, entity, records)
}

/**
 * Applies the server's copies from one pull page or push response. Each change is `{ entity, entityId, record }`. A
 * push result adds its `status`, the `outboxId` of its item, and `isUnchanged`, which skips the row write.
 */
export async function mergeChanges (transaction, changes) {
  trackUnreadableRecords(transaction, changes)
  const changesByEntity = group(changes.filter(change => change.record), change => change.entity)

  // Children come first, since those that remain keep a deleted parent from being purged.
  for (const entity of ENTITIES.filter(name => changesByEntity.has(name)).reverse()) {
    const entityChanges = changesByEntity.get(entity)
    const itemsById = await findOutboxItems(transaction, entity, entityChanges.map(change => change.entityId))
    const changesByResolution = group(entityChanges, change => getResolution(change, itemsById.get(change.entityId)))
    await rebaseItems(transaction, entity, changesByResolution.get('rebase') ?? [], itemsById)
    await adoptChanges(transaction, entity, changesByResolution.get('adopt') ?? [], itemsById)
  }
}
