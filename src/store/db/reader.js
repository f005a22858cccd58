import { TABLE_NAMES, decodeRecord } from './recordTables.js'
import { MAX_VARIABLE_COUNT, createPlaceholders, splitIntoChunks } from './sql.js'
import { isUneditedImport } from './timestamps.js'

/** 'stored', 'deleted', or 'reverted' if only the undo of its import deleted the record. */
export function getIdState (version) {
  if (!version.deleted) return 'stored'
  return isUneditedImport(version) ? 'reverted' : 'deleted'
}

/** The reading methods of a database, a transaction and a cached query, built on their `query` and `getProperty`. */
export function createReader ({ userId, query, getProperty }) {
  /** Runs `sql`, which ends in a column name, with `IN (ids)` appended, for any number of `ids`. */
  async function queryByIds (sql, ids) {
    const rows = []
    for (const chunk of splitIntoChunks(ids, MAX_VARIABLE_COUNT)) {
      rows.push(await query(`${sql} IN (${createPlaceholders(chunk)})`, chunk))
    }
    return rows.flat()
  }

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

  /** Maps each id that has a row or a tombstone to `{ id, deleted, updatedAt }`. Without `ids` it reads all. */
  async function findVersions (entity, ids) {
    // The cast gives both branches one affinity, without which SQLite does not flatten the subquery.
    const sql = `SELECT * FROM (
      SELECT id, CAST(1 AS INTEGER) AS deleted, updatedAt FROM tombstones WHERE entity = '${entity}'
      UNION ALL SELECT id, deleted, updatedAt FROM ${TABLE_NAMES[entity]}
    )`
    const versions = await (ids ? queryByIds(`${sql} WHERE id`, ids) : query(sql))
    return new Map(versions.map(version => [version.id, version]))
  }

  /** As findVersions, with the result of getIdState as each value. */
  async function findIdStates (entity, ids) {
    return new Map(Array.from(await findVersions(entity, ids), ([id, version]) => [id, getIdState(version)]))
  }

  return { userId, query, queryByIds, getProperty, findRecords, getRecord, findVersions, findIdStates }
}
