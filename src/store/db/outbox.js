import { ENTITIES } from '@beepmark/protocol'

/** Upserts are pushed parents first, then deletes children first. */
function getPushOrder (entity, op) {
  const entityIndex = ENTITIES.indexOf(entity)
  return op === 'upsert' ? entityIndex : 2 * ENTITIES.length - entityIndex
}

/** The outbox row for one change. Its new id replaces the record's earlier item, so a push in flight cannot acknowledge it. */
export function createOutboxRow ({ id, entity, op, record, hasPayload }) {
  return {
    id,
    entity,
    entityId: record.id,
    sessionId: entity === 'session' ? record.id : record.sessionId ?? null,
    op,
    pushOrder: getPushOrder(entity, op),
    updatedAt: record.updatedAt,
    payload: hasPayload ? JSON.stringify(op === 'delete' ? { id: record.id, sessionId: record.sessionId } : record) : null
  }
}
