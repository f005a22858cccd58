import { RECORD_SCHEMAS } from '@beepmark/protocol'

import { createOutboxRow } from './outbox.js'
import { createReader } from './reader.js'
import { TABLE_NAMES, encodeRecord } from './recordTables.js'
import { createReplaceStatements } from './sql.js'

export const SERVER_OFFSET_PROPERTY = 'serverOffsetMs'

const WRITTEN_TABLE_PATTERN = /^(?:INSERT (?:OR \w+ )?INTO|UPDATE|DELETE FROM) (\w+)/

/** The record-level methods over `sqlTransaction`, and the `changes` that they make. Reads see earlier writes. */
export function createTransaction (sqlTransaction, { userId, getProperty }, { clock, createId }) {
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

  function replaceRows (tableName, rows) {
    for (const [sql, parameters] of createReplaceStatements(tableName, rows)) executeSql(sql, parameters)
  }

  function setProperty (name, value) {
    replaceRows('properties', [{ name, value: JSON.stringify(value) }])
    changes.properties[name] = value
  }

  /** Writes validated records without outbox items, as sync does when it adopts the server's copy. */
  function storeRecords (entity, records) {
    replaceRows(TABLE_NAMES[entity], records.map(record => encodeRecord(entity, record)))
  }

  function queueRecords (entity, op, records) {
    // A second copy of each run would more than double the size of an import's transaction.
    const hasPayload = entity !== 'run' || op !== 'upsert' || records.length === 1
    replaceRows('outbox', records.map(record => createOutboxRow({ id: createId(), entity, op, record, hasPayload })))
  }

  /** Writes validated records and queues their upserts, leaving their timestamps as they are. */
  function storeAndQueueRecords (entity, records) {
    storeRecords(entity, records)
    queueRecords(entity, 'upsert', records)
  }

  /** The server's estimated time, and at least 1 ms after `previousTimestamp`, if given. */
  function createTimestamp (previousTimestamp) {
    const serverTimeMs = clock.getTime() + (reader.getProperty(SERVER_OFFSET_PROPERTY) ?? 0)
    return new Date(
      previousTimestamp ? Math.max(serverTimeMs, Date.parse(previousTimestamp) + 1) : serverTimeMs
    ).toISOString()
  }

  function writeLocalEdits (entity, fieldSets, updatedAt) {
    const schema = RECORD_SCHEMAS[entity]
    const records = fieldSets.map(fields =>
      schema.parse(Object.assign({ createdAt: updatedAt }, fields, { id: fields.id ?? createId(), updatedAt })))
    storeAndQueueRecords(entity, records)
    changes.hasLocalEdit = true
    return records
  }

  /** Validates and writes new records with their outbox items. `id` and `createdAt` are optional. */
  function insertRecords (entity, fieldSets) {
    return writeLocalEdits(entity, fieldSets, createTimestamp())
  }

  /**
   * Merges `fields` over the record with that id, or creates one. A deleted record is restored only from complete
   * `fields`.
   */
  async function saveRecord (entity, fields) {
    if (!fields.id) return insertRecords(entity, [fields])[0]
    const storedRecord = await reader.getRecord(entity, fields.id)
    const [tombstone] = storedRecord
      ? []
      : await reader.query(`SELECT updatedAt FROM ${TABLE_NAMES[entity]} WHERE id = ?`, [fields.id])
    const updatedAt = createTimestamp((storedRecord ?? tombstone ?? fields).updatedAt)
    return writeLocalEdits(entity, [{ ...storedRecord, ...fields }], updatedAt)[0]
  }

  /** Marks a record as deleted; sync purges the row once the server has confirmed. */
  function deleteRecord (entity, record) {
    const updatedAt = createTimestamp(record.updatedAt)
    executeSql(`UPDATE ${TABLE_NAMES[entity]} SET deleted = 1, updatedAt = ? WHERE id = ?`, [updatedAt, record.id])
    queueRecords(entity, 'delete', [{ ...record, updatedAt }])
    changes.hasLocalEdit = true
  }

  /** Deletes the record with `id` and returns it, or returns null if it is already deleted. */
  async function deleteRecordById (entity, id) {
    const record = await reader.getRecord(entity, id)
    if (record) deleteRecord(entity, record)
    return record
  }

  const transaction = {
    ...reader,
    executeSql,
    replaceRows,
    setProperty,
    storeRecords,
    queueRecords,
    storeAndQueueRecords,
    createTimestamp,
    insertRecords,
    saveRecord,
    deleteRecord,
    deleteRecordById
  }
  return { transaction, changes }
}
