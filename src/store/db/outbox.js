/** The outbox row for one change. Its new id replaces the record's earlier item, so a push in flight cannot acknowledge it. */
export function createOutboxRow ({ id, entity, op, record }) {
  return {
    id,
    entity,
    entityId: record.id,
    sessionId: entity === 'session' ? record.id : record.sessionId ?? null,
    op,
    updatedAt: record.updatedAt,
    payload: JSON.stringify(op === 'delete' ? { id: record.id, sessionId: record.sessionId } : record)
  }
}
