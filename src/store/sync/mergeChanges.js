import { ENTITIES } from '@beepmark/protocol'

import { TABLE_NAMES, createPlaceholders, decodeRecord, savePhotoFile } from '../db/index.js'
import { trackUnreadableRecords } from './serverRecords.js'

// Device-only rows that are purged with their record. A photoFiles row stays until its file has been removed.
const DEVICE_DATA_COLUMNS = {
  run: { tableName: 'runEnvelopes', columnName: 'runId' },
  firearm: { tableName: 'calibrations', columnName: 'firearmId' }
}

// For each parent entity: the local records that make it outlive a tombstone, and the fields that it then gets.
const SURVIVAL_RULES = {
  session: {
    dependentsSql:
      "SELECT entityId AS id, sessionId AS parentId FROM outbox WHERE op = 'upsert' AND entity <> 'session' AND sessionId",
    fields: {}
  },
  firearm: {
    dependentsSql: 'SELECT id, firearmId AS parentId FROM sessions WHERE deleted = 0 AND firearmId',
    fields: { archived: true }
  }
}

/** Runs `sql`, which ends in a column name, with `IN (ids)` appended. */
async function queryByIds (transaction, sql, ids) {
  return ids.length === 0 ? [] : transaction.query(`${sql} IN (${createPlaceholders(ids)})`, ids)
}

/**
 * The server's records that replace the local ones: those without an outbox item, those whose item was just
 * acknowledged, and tombstones that the item has already lost against. Dropping such an item now keeps an outdated edit
 * of a deleted run from restoring its session.
 */
async function findWinningRecords (transaction, entity, changes) {
  const items = await queryByIds(
    transaction,
    `SELECT id, entityId, updatedAt FROM outbox WHERE entity = '${entity}' AND entityId`,
    changes.map(change => change.entityId)
  )
  const itemsByEntityId = new Map(items.map(item => [item.entityId, item]))
  const records = changes
    .filter(({ entityId, record, outboxId }) => {
      const item = itemsByEntityId.get(entityId)
      return !item || item.id === outboxId || (record.deleted && record.updatedAt > item.updatedAt)
    })
    .map(change => change.record)
  return { records, outboxIds: records.map(record => itemsByEntityId.get(record.id)?.id).filter(Boolean) }
}

/** Queues the local copy of each deleted parent that is still needed, newer than its tombstone. Returns their ids. */
async function restoreParents (transaction, entity, tombstones, replacedIds) {
  const rule = SURVIVAL_RULES[entity]
  if (!rule) return []
  const dependents = await queryByIds(transaction, rule.dependentsSql, tombstones.map(tombstone => tombstone.id))
  const parentIds = new Set(
    dependents.filter(dependent => !replacedIds.has(dependent.id)).map(dependent => dependent.parentId)
  )
  const rows = await queryByIds(transaction, `SELECT * FROM ${TABLE_NAMES[entity]} WHERE id`, [...parentIds])
  const parents = rows.map(row => ({
    ...decodeRecord(entity, row),
    ...rule.fields,
    updatedAt: transaction.createTimestamp(tombstones.find(tombstone => tombstone.id === row.id).updatedAt)
  }))
  transaction.storeAndQueueRecords(entity, parents)
  return parents.map(parent => parent.id)
}

function deleteRows (transaction, { tableName, columnName = 'id' }, ids) {
  if (ids.length > 0)
    transaction.executeSql(`DELETE FROM ${tableName} WHERE ${columnName} IN (${createPlaceholders(ids)})`, ids)
}

/** Queues the upload of each file that this device holds and the server does not. */
async function queueMissingUploads (transaction, photos) {
  const photoIds = photos.filter(photo => photo.remoteKey === null).map(photo => photo.id)
  const rows = await queryByIds(
    transaction,
    "SELECT photoId FROM photoFiles WHERE uploadState <> 'local' AND photoId",
    photoIds
  )
  rows.forEach(row => savePhotoFile(transaction, row.photoId))
}

/**
 * Applies the server's copies from one pull page or push response. Each change is `{ entity, entityId, record }`, and a
 * push result adds the `outboxId` that it acknowledges and `isUnchanged`, which spares rewriting the row.
 */
export async function mergeChanges (transaction, changes) {
  trackUnreadableRecords(transaction, changes)
  // A transaction does not read its own writes, so children are merged first and tracked here.
  const replacedIds = new Set()
  const unchangedRecords = new Set(changes.filter(change => change.isUnchanged).map(change => change.record))

  for (const entity of [...ENTITIES].reverse()) {
    const entityChanges = changes.filter(change => change.entity === entity && change.record)
    const { records, outboxIds } = await findWinningRecords(transaction, entity, entityChanges)
    deleteRows(transaction, { tableName: 'outbox' }, outboxIds)

    const liveRecords = records.filter(record => !record.deleted)
    transaction.storeRecords(entity, liveRecords.filter(record => !unchangedRecords.has(record)))
    if (entity === 'photo') await queueMissingUploads(transaction, liveRecords)

    const tombstones = records.filter(record => record.deleted)
    const restoredIds = await restoreParents(transaction, entity, tombstones, replacedIds)
    const purgedIds = tombstones.map(tombstone => tombstone.id).filter(id => !restoredIds.includes(id))
    deleteRows(transaction, { tableName: TABLE_NAMES[entity] }, purgedIds)
    if (entity in DEVICE_DATA_COLUMNS) deleteRows(transaction, DEVICE_DATA_COLUMNS[entity], purgedIds)

    records.filter(record => !restoredIds.includes(record.id)).forEach(record => replacedIds.add(record.id))
  }
}
