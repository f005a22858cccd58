import { ITEM_ERROR_STATUSES, PUSH_PHASES, mapEntities } from '@beepmark/protocol'

import { getPhotoKey } from '../photos/photoKeys.js'
import { queueRemovals } from '../photos/removalQueue.js'
import { resolveDelete, resolveUpsert } from './conflictRules.js'
import { findRequiredFirearmIds, flagRequiredFirearms } from './firearmTombstones.js'
import { parseId, parseItem } from './itemValidation.js'
import { findReferencedIds, loadRecords } from './recordQueries.js'
import { createQuotaTracker } from './recordQuota.js'
import { TABLES } from './tables.js'
import { runUserTransaction } from './userTransaction.js'

/** Applies the push items `inputs` in one transaction and returns the response body. */
export function pushChanges ({ database, quota }, userId, inputs) {
  const items = inputs.map(parseItem)
  const parentKeys = listParentKeys(items)

  return runUserTransaction(database, userId, async transaction => {
    const push = {
      quotaTracker: await createQuotaTracker(transaction, quota, items),
      errors: new Map(),
      // By entity, then id: the current `record` and, if this request wrote it, the `appliedItem`.
      versions: mapEntities(() => new Map())
    }
    for (const { entity, record } of await loadRecords(transaction, [...items, ...parentKeys])) {
      push.versions[entity].set(record.id, { record })
    }
    const firearmIds = parentKeys.filter(key => key.entity === 'firearm').map(key => key.entityId)
    await flagRequiredFirearms(transaction, firearmIds.filter(id => push.versions.firearm.get(id)?.record.deleted))
    for (const phase of PUSH_PHASES) {
      const phaseItems = selectItems(items, phase)
      if (phaseItems.length > 0) await applyItems(transaction, push, phase, phaseItems)
    }
    await push.quotaTracker.saveRecordCount()
    return { results: items.map(item => buildResult(item, push)), serverTime: transaction.serverTime }
  })
}

async function applyItems (transaction, push, { entity, op }, items) {
  const versions = push.versions[entity]
  const createResolver = op === 'upsert' ? createUpsertResolver : createDeleteResolver
  const resolveItem = await createResolver(transaction, entity, items, push)
  const changedRecords = new Map()
  for (const item of items) {
    const { record: stored, appliedItem } = versions.get(item.entityId) ?? {}
    // Duplicates of one id are also compared with each other, since the stored updatedAt may be capped.
    const isNewer = [stored, appliedItem].every(other => !other || item.updatedAt > other.updatedAt)
    const { record, error: resolutionError } = resolveItem(item, { stored, isNewer })
    const error = record ? push.quotaTracker.reserveRecord(entity, record, stored) : resolutionError
    if (error) {
      push.errors.set(item, error)
    } else if (record) {
      versions.set(record.id, { record, appliedItem: item })
      changedRecords.set(record.id, record)
    }
  }

  await transaction.saveRecords(entity, [...changedRecords.values()])
  if (entity === 'photo' && op === 'delete') {
    await queueRemovals(transaction, [...changedRecords.keys()].map(id => getPhotoKey(transaction.userId, id)))
  }
}

async function createUpsertResolver (transaction, entity, items, { versions }) {
  const requiredFirearmIds = entity === 'firearm' ? await findRequiredFirearmIds(transaction) : new Set()
  const context = { serverTime: transaction.serverTime, versions, requiredFirearmIds }
  return (item, version) => resolveUpsert(item, version, context)
}

async function createDeleteResolver (transaction, entity, items) {
  const referencedIds = await findReferencedIds(transaction, entity, items.map(item => item.entityId))
  return (item, version) => resolveDelete(item, version, { serverTime: transaction.serverTime, referencedIds })
}

function selectItems (items, { entity, op }) {
  return items.filter(item => item.entity === entity && item.op === op)
}

function listParentKeys (items) {
  return Object.values(TABLES).filter(table => table.parent).flatMap(({ entity, parent }) => {
    const references = new Set(selectItems(items, { entity, op: 'upsert' }).map(item => item.payload[parent.field]))
    return [...references].map(parseId).filter(Boolean).map(entityId => ({ entity: parent.entity, entityId }))
  })
}

function buildResult (item, { errors, versions }) {
  const { entity, entityId } = item
  const error = item.error ?? errors.get(item)
  if (error) return { entityId, status: ITEM_ERROR_STATUSES[error.code], error }
  const { record, appliedItem } = versions[entity].get(entityId)
  return { entityId, status: appliedItem === item ? 'applied' : 'stale', record }
}
