import { SERVER_OFFSET_PROPERTY, TABLE_NAMES } from '../db/index.js'

const MAX_LEAD_MS = 60_000

/**
 * The server read `serverTime` between `sentAtMs` and `receivedAtMs`, which bounds the offset of its clock. The stored
 * offset moves only as far as those bounds require, so a slow response or a suspended app cannot distort it.
 */
export function updateServerOffset (transaction, { serverTime, sentAtMs, receivedAtMs }) {
  const serverTimeMs = Date.parse(serverTime)
  const storedOffsetMs = transaction.getProperty(SERVER_OFFSET_PROPERTY) ?? 0
  const offsetMs = Math.max(serverTimeMs - receivedAtMs, Math.min(storedOffsetMs, serverTimeMs - sentAtMs))
  if (offsetMs !== storedOffsetMs) transaction.setProperty(SERVER_OFFSET_PROPERTY, offsetMs)
}

/**
 * Resets each queued timestamp that is more than MAX_LEAD_MS ahead of `serverTime`, in the outbox and in its record.
 */
export async function resetFutureTimestamps (transaction, serverTime) {
  const maxTimestamp = new Date(Date.parse(serverTime) + MAX_LEAD_MS).toISOString()
  for (const { entity } of await transaction.query('SELECT DISTINCT entity FROM outbox WHERE updatedAt > ?', [
    maxTimestamp
  ])) {
    const condition = 'entity = ? AND outbox.updatedAt > ?'
    const parameters = [serverTime, entity, maxTimestamp]
    transaction.executeSql(
      `UPDATE ${TABLE_NAMES[entity]} SET updatedAt = ? WHERE id IN (SELECT entityId FROM outbox WHERE ${condition})`,
      parameters
    )
    transaction.executeSql(`UPDATE outbox SET updatedAt = ? WHERE ${condition}`, parameters)
  }
}
