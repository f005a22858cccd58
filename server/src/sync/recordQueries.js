import { buildRecordSql } from './recordSql.js'
import { getColumnName, TABLES } from './tables.js'

// A subquery per id is always a primary key lookup; `id = ANY(...)` may be planned as a scan of the user's rows.
const LOAD_SQL = Object.values(TABLES).map((table, index) => `
  SELECT '${table.entity}' AS entity, record FROM unnest($${index + 2}::uuid[]) AS record_id, LATERAL (
    SELECT ${buildRecordSql(table)} AS record FROM ${table.name} WHERE user_id = $1 AND id = record_id LIMIT 1
  ) stored_row
`).join('UNION ALL')

/** Returns `{ entity, record }` for each of `keys` (`{ entity, entityId }`) that has a stored record or tombstone. */
export async function loadRecords ({ query, userId }, keys) {
  const idLists = Object.keys(TABLES).map(entity => [
    ...new Set(keys.filter(key => key.entity === entity).map(key => key.entityId))
  ])
  return (await query(LOAD_SQL, [userId, ...idLists])).rows
}

/** Returns the Set of those `ids` that a non-deleted child references. */
export async function findReferencedIds ({ query, userId }, entity, ids) {
  const conditions = Object.values(TABLES)
    .filter(table => table.parent?.entity === entity)
    .map(
      ({ name, parent }) =>
        `EXISTS (SELECT FROM ${name} WHERE user_id = $1 AND ${getColumnName(parent.field)} = parent_id AND NOT deleted)`
    )
  if (conditions.length === 0) return new Set()

  const { rows } = await query(`SELECT parent_id FROM unnest($2::uuid[]) parent_id WHERE ${conditions.join(' OR ')}`, [
    userId,
    ids
  ])
  return new Set(rows.map(row => row.parent_id))
}
