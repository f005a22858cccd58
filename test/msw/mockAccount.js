import { randomUUID } from 'node:crypto'

import { ITEM_ERROR_STATUSES, LIMITS, RECORD_SCHEMAS, changeSchema } from '@beepmark/protocol'

const getParentId = record => record.sessionId ?? record.firearmId ?? null

function createErrorResult (entityId, code) {
  return { entityId, status: ITEM_ERROR_STATUSES[code], error: { code, message: `The mock server answered ${code}` } }
}

/** One user's records in memory, under the conflict rules of docs/sync.md. Items are applied in request order. */
export function createMockAccount (email, clock) {
  const getServerTime = () => new Date(clock.getTime()).toISOString()
  // In order of changedAt.
  let entriesById = new Map()
  let lastChangedAtMs = 0

  const getRecord = id => entriesById.get(id)?.record
  const hasChildren = id =>
    [...entriesById.values()].some(({ record }) => !record.deleted && getParentId(record) === id)

  function storeRecord (entity, record) {
    lastChangedAtMs = Math.max(clock.getTime(), lastChangedAtMs + 1)
    entriesById.delete(record.id)
    entriesById.set(record.id, { entity, record, changedAt: new Date(lastChangedAtMs).toISOString() })
    return { entityId: record.id, status: 'applied', record }
  }

  function applyUpsert (entity, fields) {
    const { data: record, error } = RECORD_SCHEMAS[entity].safeParse(fields)
    if (error) {
      const isIncomplete = error.issues.some(issue => fields[issue.path[0]] === undefined)
      return createErrorResult(fields.id, isIncomplete ? 'incomplete_record' : 'invalid_item')
    }
    const parentId = getParentId(record)
    if (parentId && !getRecord(parentId)) return createErrorResult(record.id, 'parent_unknown')
    if (parentId && getRecord(parentId).deleted) return createErrorResult(record.id, 'parent_deleted')
    return storeRecord(entity, { ...record, deleted: false })
  }

  function applyItem (input) {
    const { data: item } = changeSchema.safeParse(input)
    if (!item) return createErrorResult(null, 'invalid_item')
    const { entity, entityId: id } = item
    const stored = getRecord(id)
    const staleResult = { entityId: id, status: 'stale', record: stored }
    if (stored && item.updatedAt <= stored.updatedAt) return staleResult

    const minUpdatedAt = stored ? new Date(Date.parse(stored.updatedAt) + 1).toISOString() : ''
    const updatedAt = [[item.updatedAt, getServerTime()].sort()[0], minUpdatedAt].sort()[1]
    if (item.op === 'upsert') {
      if (stored && item.baseUpdatedAt !== undefined && item.baseUpdatedAt !== stored.updatedAt) return staleResult
      return applyUpsert(entity, { ...stored, ...item.payload, id, updatedAt, remoteKey: stored?.remoteKey })
    }
    if (!hasChildren(id)) return storeRecord(entity, { id, sessionId: stored?.sessionId, updatedAt, deleted: true })
    return entity === 'firearm' ? storeRecord(entity, { ...stored, archived: true, updatedAt }) : staleResult
  }

  function readPage (since, limit) {
    const entries = [...entriesById.values()].filter(entry => entry.changedAt > since)
    const pageEntries = entries.slice(0, Math.min(limit, LIMITS.pullRecordCount))
    return {
      changes: pageEntries.map(({ entity, record }) => ({
        entity,
        entityId: record.id,
        op: record.deleted ? 'delete' : 'upsert',
        payload: record,
        updatedAt: record.updatedAt
      })),
      nextSince: pageEntries.at(-1)?.changedAt ?? since,
      hasMore: entries.length > pageEntries.length,
      serverTime: getServerTime()
    }
  }

  return {
    user: { id: randomUUID(), email, displayName: email.split('@')[0], createdAt: getServerTime() },
    isDeleted: false,
    getRecord,
    storeRecord,
    readPage,
    /** Returns the function that restores the current records. */
    createBackup () {
      const entries = [...entriesById]
      return () => {
        entriesById = new Map(entries)
      }
    },
    pushItems: inputs => ({ results: inputs.map(applyItem), serverTime: getServerTime() })
  }
}
