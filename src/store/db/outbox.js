import { ENTITY_DEFINITIONS, PUSH_PHASES } from '@beepmark/protocol'

// An outbox item describes how a local record differs from the server's:
// - baseUpdatedAt: updatedAt of the server's version that the record derives from, or null if there is none.
// - edits: by changed field, `{ editedAt, knownValues }`. editedAt is null after indirect writes only. knownValues
//   holds the confirmed value, then each value of an unacknowledged push; any other value comes from another device.
// - isComplete: the payload holds every field instead of those in `edits`.

const UNEDITABLE_FIELDS = ['id', 'createdAt', 'updatedAt', 'remoteKey']

export const isEqualValue = (a, b) => JSON.stringify(a) === JSON.stringify(b)

export function findChangedFields (entity, record, otherRecord) {
  return ENTITY_DEFINITIONS[entity].fields
    .map(field => field.name)
    .filter(name => !UNEDITABLE_FIELDS.includes(name) && !isEqualValue(record[name], otherRecord[name]))
}

function createPayload (op, { record, edits, isComplete }) {
  if (op === 'delete') return {}
  return isComplete ? record : Object.fromEntries(Object.keys(edits).map(field => [field, record[field]]))
}

/**
 * The outbox rows for `items` (`[{ record, baseUpdatedAt, edits, isComplete }]`). Each replaces its record's earlier
 * row under a new id, so a push in flight cannot acknowledge it.
 */
export function createOutboxRows (entity, op, items, createId) {
  const pushOrder = PUSH_PHASES.findIndex(phase => phase.entity === entity && phase.op === op)
  return items.map(item => ({
    id: createId(),
    entity,
    entityId: item.record.id,
    sessionId: entity === 'session' ? item.record.id : item.record.sessionId ?? null,
    op,
    pushOrder,
    updatedAt: item.record.updatedAt,
    baseUpdatedAt: item.baseUpdatedAt,
    isComplete: item.isComplete,
    edits: JSON.stringify(item.edits),
    payload: JSON.stringify(createPayload(op, item))
  }))
}

/** The item of a record that the server lacks, or of which it holds the tombstone `baseUpdatedAt`. */
export function createCompleteItem (record, baseUpdatedAt = null) {
  return { record, baseUpdatedAt, edits: {}, isComplete: true }
}

/** The item that follows `item` when its record becomes `record`. `editedAt` is null for an indirect write. */
export function extendItem (entity, item, record, editedAt) {
  const edits = { ...item.edits }
  for (const field of findChangedFields(entity, record, item.record)) {
    edits[field] = {
      editedAt: editedAt ?? edits[field]?.editedAt ?? null,
      knownValues: edits[field]?.knownValues ?? [item.record[field]]
    }
  }
  return { record, baseUpdatedAt: item.baseUpdatedAt, edits, isComplete: item.isComplete || item.op === 'delete' }
}

function decodeItem ({ sentPayload, ...row }) {
  const edits = JSON.parse(row.edits)
  for (const [field, value] of Object.entries(JSON.parse(sentPayload))) {
    const knownValues = edits[field]?.knownValues
    if (knownValues?.every(knownValue => !isEqualValue(knownValue, value))) knownValues.push(value)
  }
  return { ...row, edits, isComplete: Boolean(row.isComplete) }
}

/** Maps each of `ids` that has an outbox item to `{ id, op, updatedAt, baseUpdatedAt, edits, isComplete }`. */
export async function findOutboxItems (reader, entity, ids) {
  const rows = await reader.queryByIds(`
    SELECT id, entityId, op, updatedAt, baseUpdatedAt, edits, isComplete,
      CASE WHEN isSent THEN payload ELSE '{}' END AS sentPayload
    FROM outbox WHERE entity = '${entity}' AND entityId`, ids)
  return new Map(rows.map(row => [row.entityId, decodeItem(row)]))
}
