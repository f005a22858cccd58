import { PUSH_PHASES } from '@beepmark/protocol'

/**
 * The outbox row for one change. Its new id replaces the record's earlier item, so a push in flight cannot acknowledge
 * it.
 */
export function createOutboxRow ({ id, entity, op, record, hasPayload }) {
  return {
    id,
    entity,
    entityId: record.id,
    sessionId: entity === 'session' ? record.id : record.sessionId ?? null,
    op,
    pushOrder: PUSH_PHASES.findIndex(phase => phase.entity === entity && phase.op === op),
    updatedAt: record.updatedAt,
    payload: hasPayload
      ? JSON.stringify(op === 'delete' ? { id: record.id, sessionId: record.sessionId } : record)
      : null
  }
}
