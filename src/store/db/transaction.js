import { group } from 'd3-array'

import { markRunsChanged } from './derivedData.js'
import { createLocalWriter } from './localWrites.js'
import { createOutboxRows, findOutboxItems } from './outbox.js'
import { createReader } from './reader.js'
import { TABLE_NAMES, decodeRecord, encodeRecord } from './recordTables.js'
import { MAX_VARIABLE_COUNT, createPlaceholders, createReplaceStatements, splitIntoChunks } from './sql.js'

const WRITTEN_TABLE_PATTERN = /^(?:INSERT (?:OR \w+ )?INTO|UPDATE|DELETE FROM) (\w+)/

/** The record-level methods over `sqlTransaction`, and the `changes` that they make. Reads see earlier writes. */
export function createTransaction (sqlTransaction, { userId, getProperty }, platform) {
  const changes = { tableNames: new Set(), properties: {}, hasLocalEdit: false }
  const reader = createReader({
    userId,
    query: sqlTransaction.query,
    getProperty: name => name in changes.properties ? changes.properties[name] : getProperty(name)
  })

  function executeSql (sql, parameters = []) {
    // Android binds typed parameters only if the statement's first character starts its keyword.
    const statement = sql.trim()
    changes.tableNames.add(WRITTEN_TABLE_PATTERN.exec(statement)[1])
    sqlTransaction.executeSql(statement, parameters)
  }

  /** Executes `sql`, which ends in a column name, with `IN (ids)` appended, for any number of `ids`. */
  function executeByIds (sql, ids, parameters = []) {
    for (const chunk of splitIntoChunks(ids, MAX_VARIABLE_COUNT - parameters.length)) {
      executeSql(`${sql} IN (${createPlaceholders(chunk)})`, [...parameters, ...chunk])
    }
  }

  function replaceRows (tableName, rows) {
    for (const [sql, parameters] of createReplaceStatements(tableName, rows)) executeSql(sql, parameters)
  }

  /** Writes nothing if `value` is the current value, so that no query reloads. */
  function setProperty (name, value) {
    if (value === reader.getProperty(name)) return
    replaceRows('properties', [{ name, value: JSON.stringify(value) }])
    changes.properties[name] = value
  }

  /** Writes validated records without outbox items, as sync does when it adopts the server's copy. */
  function storeRecords (entity, records) {
    if (entity === 'run') markRunsChanged({ executeSql }, records)
    replaceRows(TABLE_NAMES[entity], records.map(record => encodeRecord(entity, record)))
  }

  function purgeRecords (entity, ids) {
    if (entity === 'run') markRunsChanged({ executeSql }, ids.map(id => ({ id })))
    executeByIds(`DELETE FROM ${TABLE_NAMES[entity]} WHERE id`, ids)
  }

  /**
   * The outbox item, with its `record`, of each of `ids` that has a row, deleted or not. A record that equals the
   * server's gives an item without `op` and edits.
   */
  async function loadItems (entity, ids) {
    const rows = await reader.queryByIds(`SELECT * FROM ${TABLE_NAMES[entity]} WHERE id`, ids)
    const itemsById = await findOutboxItems(reader, entity, rows.map(row => row.id))
    return rows.map(row => ({
      ...itemsById.get(row.id) ?? { baseUpdatedAt: row.updatedAt, edits: {}, isComplete: false },
      ...row.deleted && { op: 'delete' },
      record: decodeRecord(entity, row)
    }))
  }

  /** Writes `items` (see outbox.js) to the outbox, and leaves their records' rows as they are. */
  function queueItems (entity, op, items) {
    replaceRows('outbox', createOutboxRows(entity, op, items, platform.createId))
  }

  function writeUpserts (entity, items) {
    storeRecords(entity, items.map(item => item.record))
    queueItems(entity, 'upsert', items)
  }

  /** Marks the records of `items` as deleted. Sync purges each row once the server has confirmed. */
  function writeDeletes (entity, items) {
    const records = items.map(item => item.record)
    if (entity === 'run') markRunsChanged({ executeSql }, records)
    const sql = `UPDATE ${TABLE_NAMES[entity]} SET deleted = 1, updatedAt = ? WHERE id`
    for (const [updatedAt, groupRecords] of group(records, record => record.updatedAt)) {
      executeByIds(sql, groupRecords.map(record => record.id), [updatedAt])
    }
    queueItems(entity, 'delete', items)
  }

  const rowWriter = {
    ...reader,
    executeSql,
    executeByIds,
    /** Sends the buffered statements to SQLite, which frees their memory. They stay uncommitted. */
    flushWrites: sqlTransaction.flushStatements,
    replaceRows,
    setProperty,
    storeRecords,
    purgeRecords,
    loadItems,
    queueItems,
    writeUpserts,
    writeDeletes
  }
  const localWriter = createLocalWriter(rowWriter, platform, () => {
    changes.hasLocalEdit = true
  })
  return { transaction: { ...rowWriter, ...localWriter }, changes }
}
