import { parseRecord } from './itemValidation.js'
import { TABLES } from './tables.js'

// Each rule returns `{ record }` to store, `{ error }`, or STALE to leave the stored record as it is.
// `stored` is the current record or tombstone, if any, and `isNewer` is the outcome of the updatedAt comparison.
const STALE = {}

export function resolveUpsert (item, { stored, isNewer }, { serverTime, versions, requiredFirearmIds }) {
  if (stored && item.baseUpdatedAt !== undefined && item.baseUpdatedAt !== stored.updatedAt) return STALE
  // A pushed session references this firearm, whose tombstone has no text; the outdated copy supplies it.
  const isRestoredAsArchived = !isNewer && stored.deleted && requiredFirearmIds.has(item.entityId)
  if (!isNewer && !isRestoredAsArchived) return STALE

  const previous = stored?.deleted ? undefined : stored
  const fields = { ...previous, ...item.payload, id: item.entityId, updatedAt: capUpdatedAt(item, stored, serverTime) }
  // null clears a field: the schema then supplies its default, such as null, '' or [].
  for (const field in fields) fields[field] ??= undefined
  if (isRestoredAsArchived) fields.archived = true
  if (item.entity === 'photo') fields.remoteKey = previous?.remoteKey ?? null

  const { record, error } = parseRecord(item.entity, fields)
  if (error) return { error }
  const parentError = checkParent(TABLES[item.entity].parent, record, previous, versions)
  if (parentError) return { error: parentError }
  // Statistics compare runs by distance, so a new run that omits it takes its session's.
  if (item.entity === 'run' && !('distance' in fields)) {
    const { distance, distanceUnit } = versions.session.get(record.sessionId).record.setup
    Object.assign(record, { distance, distanceUnit })
  }
  return { record }
}

export function resolveDelete (item, { stored, isNewer }, { serverTime, referencedIds }) {
  if (!isNewer) return STALE
  const updatedAt = capUpdatedAt(item, stored, serverTime)
  if (!referencedIds.has(item.entityId)) {
    return { record: { id: item.entityId, sessionId: stored?.sessionId, updatedAt, deleted: true } }
  }
  return item.entity === 'firearm' ? { record: { ...stored, archived: true, updatedAt } } : STALE
}

// A timestamp in the future wins once, but does not block later edits. The stored value increases with every write,
// so that it identifies a version.
function capUpdatedAt (item, stored, serverTime) {
  const cappedUpdatedAt = item.updatedAt < serverTime ? item.updatedAt : serverTime
  if (!stored || cappedUpdatedAt > stored.updatedAt) return cappedUpdatedAt
  return new Date(Date.parse(stored.updatedAt) + 1).toISOString()
}

function checkParent (reference, record, previous, versions) {
  const parentId = reference && record[reference.field]
  // The parent of a stored, non-deleted record cannot have been deleted.
  if (!parentId || parentId === previous?.[reference.field]) return null

  const parent = versions[reference.entity].get(parentId)?.record
  if (!parent) {
    return {
      code: 'parent_unknown',
      message: `${reference.field} ${parentId} is unknown; push that ${reference.entity} first.`
    }
  }
  if (parent.deleted) {
    return {
      code: 'parent_deleted',
      message: `${reference.field} ${parentId} is deleted; restore that ${reference.entity} first.`
    }
  }
  return null
}
