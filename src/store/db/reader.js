import { TABLE_NAMES, decodeRecord } from './recordTables.js'

/** The reading methods of a database, a transaction and a cached query, built on their `query` and `getProperty`. */
export function createReader ({ userId, query, getProperty }) {
  /** The non-deleted records that match `clause`: a condition, optionally followed by ORDER BY and LIMIT. */
  async function findRecords (entity, clause = '1', parameters = []) {
    const tableName = TABLE_NAMES[entity]
    // The subquery keeps an OR in `clause` from matching deleted rows. SQLite flattens it, so indexes apply.
    const sql = `SELECT * FROM (SELECT * FROM ${tableName} WHERE deleted = 0) AS ${tableName} WHERE ${clause}`
    return (await query(sql, parameters)).map(row => decodeRecord(entity, row))
  }

  /** The record with `id`, or null if it is missing or deleted. */
  async function getRecord (entity, id) {
    return id ? (await findRecords(entity, 'id = ?', [id]))[0] ?? null : null
  }

  return { userId, query, getProperty, findRecords, getRecord }
}
