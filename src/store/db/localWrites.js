import { ENTITY_DEFINITIONS, RECORD_SCHEMAS } from '@beepmark/protocol'
import { z } from 'zod'

import { compileSchema } from '../../tools/compileSchema.js'
import { createCompleteItem, extendItem, findChangedFields, findOutboxItems } from './outbox.js'
import { getIdState } from './reader.js'
import { IMPORT_TIMESTAMP, SERVER_OFFSET_PROPERTY, getLaterTimestamp, incrementTimestamp } from './timestamps.js'

// The importer builds shots from times that it has validated. Parsing them again would double a run's validation.
const IMPORT_SCHEMAS = { ...RECORD_SCHEMAS, run: RECORD_SCHEMAS.run.extend({ shots: z.any() }) }

/**
 * The transaction methods for changes that originate on this device. Each validates its records, writes them with
 * their outbox items, and calls `onWrite`. An indirect write never overrides an edit or a delete; see timestamps.js.
 */
export function createLocalWriter (transaction, { clock, createId }, onWrite) {
  function getServerTimestamp () {
    return new Date(clock.getTime() + (transaction.getProperty(SERVER_OFFSET_PROPERTY) ?? 0)).toISOString()
  }

  /** The server's estimated time, and at least 1 ms after `previousTimestamp`, if given. */
  function createTimestamp (previousTimestamp, serverTimestamp = getServerTimestamp()) {
    if (!previousTimestamp) return serverTimestamp
    return getLaterTimestamp(serverTimestamp, incrementTimestamp(previousTimestamp))
  }

  function parseRecord (entity, fields, updatedAt, { createdAt = updatedAt, schemas = RECORD_SCHEMAS } = {}) {
    const id = fields.id ?? createId()
    return compileSchema(schemas[entity]).parse(Object.assign({ createdAt }, fields, { id, updatedAt }))
  }

  function writeUpserts (entity, items) {
    transaction.writeUpserts(entity, items)
    if (items.length > 0) onWrite()
    return items.map(item => item.record)
  }

  /** Creates records whose ids are new, and returns them. `id` and `createdAt` are optional. */
  function insertRecords (entity, fieldSets) {
    const updatedAt = getServerTimestamp()
    return writeUpserts(entity, fieldSets.map(fields => createCompleteItem(parseRecord(entity, fields, updatedAt))))
  }

  /**
   * Merges `fields` over the record with that id, or creates one. Only a field whose value differs counts as edited.
   * A deleted record is restored only from complete `fields`.
   */
  async function saveRecord (entity, fields) {
    if (!fields.id) return insertRecords(entity, [fields])[0]
    const [item] = await transaction.loadItems(entity, [fields.id])
    if (!item) {
      const tombstone = (await transaction.findVersions(entity, [fields.id])).get(fields.id)
      const record = parseRecord(entity, fields, createTimestamp((tombstone ?? fields).updatedAt))
      return writeUpserts(entity, [createCompleteItem(record, tombstone?.updatedAt)])[0]
    }

    const isDeleted = item.op === 'delete'
    const updatedAt = createTimestamp(item.record.updatedAt)
    const record = parseRecord(entity, isDeleted ? fields : { ...item.record, ...fields }, updatedAt)
    if (!isDeleted && findChangedFields(entity, record, item.record).length === 0) return item.record
    return writeUpserts(entity, [extendItem(entity, item, record, updatedAt)])[0]
  }

  /** Merges each of `fieldSets` over the record with its id, as an indirect write. It skips deleted records. */
  async function updateRecordsIndirectly (entity, fieldSets) {
    const fieldSetsById = new Map(fieldSets.map(fields => [fields.id, fields]))
    const items = await transaction.loadItems(entity, [...fieldSetsById.keys()])
    writeUpserts(entity, items.filter(item => item.op !== 'delete').flatMap(item => {
      const fields = { ...item.record, ...fieldSetsById.get(item.record.id) }
      const record = parseRecord(entity, fields, incrementTimestamp(item.record.updatedAt))
      return findChangedFields(entity, record, item.record).length > 0 ? [extendItem(entity, item, record, null)] : []
    }))
  }

  /**
   * Creates records as an indirect write, and returns them. It skips each id whose state is 'stored' or 'deleted'.
   * A run's `shots` must be complete and valid.
   */
  async function importRecords (entity, fieldSets) {
    const versions = await transaction.findVersions(entity, fieldSets.map(fields => fields.id))
    const parseOptions = { createdAt: getServerTimestamp(), schemas: IMPORT_SCHEMAS }
    const isWritable = ({ id }) => !versions.has(id) || getIdState(versions.get(id)) === 'reverted'
    return writeUpserts(entity, fieldSets.filter(isWritable).map(fields => {
      const baseUpdatedAt = versions.get(fields.id)?.updatedAt
      const updatedAt = baseUpdatedAt ? incrementTimestamp(baseUpdatedAt) : IMPORT_TIMESTAMP
      return createCompleteItem(parseRecord(entity, fields, updatedAt, parseOptions), baseUpdatedAt)
    }))
  }

  // The item keeps the record's unsent edits, which an Undo needs.
  async function writeDeletes (entity, ids, getTimestamp) {
    const { tableName, parent } = ENTITY_DEFINITIONS[entity]
    const columns = parent ? `id, updatedAt, ${parent.field}` : 'id, updatedAt'
    const rows = await transaction.queryByIds(`SELECT ${columns} FROM ${tableName} WHERE NOT deleted AND id`, ids)
    const itemsById = await findOutboxItems(transaction, entity, ids)
    transaction.writeDeletes(entity, rows.map(row => ({
      ...itemsById.get(row.id) ?? createCompleteItem(row, row.updatedAt),
      record: { ...row, updatedAt: getTimestamp(row.updatedAt) }
    })))
    if (rows.length > 0) onWrite()
  }

  function deleteRecords (entity, ids) {
    const serverTimestamp = getServerTimestamp()
    return writeDeletes(entity, ids, previousTimestamp => createTimestamp(previousTimestamp, serverTimestamp))
  }

  /** Deletes the record with `id` and returns it, or returns null if it is already deleted. */
  async function deleteRecordById (entity, id) {
    const record = await transaction.getRecord(entity, id)
    if (record) await deleteRecords(entity, [id])
    return record
  }

  return {
    insertRecords,
    saveRecord,
    deleteRecords,
    deleteRecordById,
    importRecords,
    updateRecordsIndirectly,
    deleteRecordsIndirectly: (entity, ids) => writeDeletes(entity, ids, incrementTimestamp)
  }
}
