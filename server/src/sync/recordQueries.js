import { buildRecordSql } from './recordSql.js'
import { getColumnName, TABLES } from './tables.js'

/** Returns a Map from id to the user's stored record or tombstone. */
export async function loadRecords ({ query, userId }, entity, ids) {
  if (ids.length === 0) return new Map()
  const table = TABLES[entity]
  const { rows } = await query(
    `SELECT ${buildRecordSql(table)} AS record FROM ${table.name} WHERE user_id = $1 AND id = ANY($2)`,
    [userId, [...new Set(ids)]]
  )
  return new Map(rows.map(({ record }) => [record.id, record]))
}

/** Returns the Set of those `ids` that a non-deleted child references. */
export async function findReferencedIds ({ query, userId }, entity, ids) {
  const conditions = Object.values(TABLES)
    .filter(table => table.parent?.entity === entity)
    .map(({ name, parent }) => `EXISTS (SELECT FROM ${name} WHERE user_id = $1 AND ${getColumnName(parent.field)} = parent_id AND NOT deleted)`)
  if (conditions.length === 0) return new Set()

  const { rows } = await query(`SELECT parent_id FROM unnest($2::uuid[]) parent_id WHERE ${conditions.join(' OR ')}`, [userId, ids])
  return new Set(rows.map(row => row.parent_id))
}

export async function countRecords ({ query, userId }, entity) {
  const { rows } = await query(`SELECT count(*)::integer FROM ${TABLES[entity].name} WHERE user_id = $1 AND NOT deleted`, [userId])
  return rows[0].count
}
