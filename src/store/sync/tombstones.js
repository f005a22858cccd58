import { TABLE_NAMES, createCompleteItem, decodeRecord, incrementTimestamp } from '../db/index.js'

// Device-only rows that are purged with their record. A photoFiles row stays until its file has been removed.
const DEVICE_DATA_DELETE_SQL = {
  run: ['DELETE FROM runEnvelopes WHERE runId', 'DELETE FROM runSounds WHERE runId'],
  firearm: ['DELETE FROM calibrations WHERE firearmId']
}

// By parent entity, children first: the query for the parents that local records require, and the fields that a
// restored parent gets.
const PARENT_RESTORE_RULES = {
  session: {
    requiredIdsSql:
      "SELECT DISTINCT sessionId AS id FROM outbox WHERE op = 'upsert' AND entity <> 'session' AND sessionId",
    fields: {}
  },
  firearm: {
    requiredIdsSql: 'SELECT DISTINCT firearmId AS id FROM sessions WHERE deleted = 0 AND firearmId',
    fields: { archived: true }
  }
}

/** Purges the records `ids`, except parents that local records require. Returns the Set of those parents' ids. */
async function purgeUnrequiredRecords (transaction, entity, ids) {
  const rule = PARENT_RESTORE_RULES[entity]
  const requiredIds = new Set(rule && (await transaction.queryByIds(rule.requiredIdsSql, ids)).map(row => row.id))
  const purgedIds = ids.filter(id => !requiredIds.has(id))
  transaction.purgeRecords(entity, purgedIds)
  for (const sql of DEVICE_DATA_DELETE_SQL[entity] ?? []) transaction.executeByIds(sql, purgedIds)
  return requiredIds
}

/** Stores the tombstones among the server's `records` and purges their content. Removes the tombstones of the rest. */
export async function storeTombstones (transaction, entity, records) {
  const condition = `FROM tombstones WHERE entity = '${entity}' AND id`
  const liveIds = records.filter(record => !record.deleted).map(record => record.id)
  const restoredRows = await transaction.queryByIds(`SELECT id ${condition}`, liveIds)
  transaction.executeByIds(`DELETE ${condition}`, restoredRows.map(row => row.id))

  const rows = records
    .filter(record => record.deleted)
    .map(({ id, sessionId = null, updatedAt }) => ({ entity, id, sessionId, updatedAt }))
  transaction.replaceRows('tombstones', rows)
  await purgeUnrequiredRecords(transaction, entity, rows.map(row => row.id))
}

/**
 * Restores each parent that storeTombstones kept, or purges it if it is no longer required. Call it after a pull's
 * last page, because until then a tombstone can still arrive for the children that require it.
 */
export async function resolveDeletedParents (transaction) {
  for (const [entity, { fields }] of Object.entries(PARENT_RESTORE_RULES)) {
    const rows = await transaction.query(`
      SELECT parent.*, tombstones.updatedAt AS deletedAt
      FROM tombstones CROSS JOIN ${TABLE_NAMES[entity]} AS parent ON parent.id = tombstones.id
      WHERE tombstones.entity = ?1 AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity = ?1 AND entityId = parent.id)
    `, [entity])
    const requiredIds = await purgeUnrequiredRecords(transaction, entity, rows.map(row => row.id))
    transaction.writeUpserts(entity, rows.filter(row => requiredIds.has(row.id)).map(row => {
      const record = { ...decodeRecord(entity, row), ...fields, updatedAt: incrementTimestamp(row.deletedAt) }
      return createCompleteItem(record, row.deletedAt)
    }))
  }
}
