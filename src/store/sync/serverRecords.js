import { ENTITIES, SERVER_RECORD_SCHEMAS } from '@beepmark/protocol'

import { compileSchema } from '../../tools/compileSchema.js'

const UNREADABLE_IDS_PROPERTY = 'unreadableRecordIds'
const MAX_UNREADABLE_ID_COUNT = 100

/** The validated record or tombstone, or null if this release cannot read it. */
export function parseServerRecord (entity, entityId, payload) {
  const { data: record } = compileSchema(SERVER_RECORD_SCHEMAS[entity]).safeParse(payload)
  return record?.id === entityId ? record : null
}

/**
 * Converts a pulled change to `{ entity, entityId, record }`, where `record` is null if it is unreadable. The payload
 * repeats the change's other fields, so it alone is validated.
 */
export function parseChange (change) {
  const { entity, entityId, payload } = change ?? {}
  const record = ENTITIES.includes(entity) ? parseServerRecord(entity, entityId, payload) : null
  return { entity, entityId: String(entityId), record }
}

const getUnreadableIds = database => database.getProperty(UNREADABLE_IDS_PROPERTY) ?? []

export const hasUnreadableRecords = database => getUnreadableIds(database).length > 0

/** Stores the ids of the unreadable records among `changes`, and removes those that have become readable. */
export function trackUnreadableRecords (transaction, changes) {
  const previousIds = getUnreadableIds(transaction)
  const ids = new Set(previousIds)
  for (const { entityId, record } of changes) {
    if (record) ids.delete(entityId)
    else ids.add(entityId)
  }
  const nextIds = [...ids].slice(0, MAX_UNREADABLE_ID_COUNT)
  if (nextIds.join() !== previousIds.join()) transaction.setProperty(UNREADABLE_IDS_PROPERTY, nextIds)
}
