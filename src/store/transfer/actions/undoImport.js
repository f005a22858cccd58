import { ENTITY_DEFINITIONS } from '@beepmark/protocol'

import { findOutboxItems, isUneditedImport, runTransaction } from '../../db/index.js'

/** The ids in `batches` that the account already held: a pull after the import replaced their createdAt. */
async function findPreexistingIds (transaction, batches) {
  const preexistingIds = new Set()
  for (const { entity, ids, createdAt } of batches.filter(batch => batch.createdAt)) {
    const sql = `SELECT id, createdAt FROM ${ENTITY_DEFINITIONS[entity].tableName} WHERE id`
    for (const row of await transaction.queryByIds(sql, ids)) {
      if (row.createdAt !== createdAt) preexistingIds.add(row.id)
    }
  }
  return preexistingIds
}

/** Deletes the runs of one batch, and returns `{ deletedRuns, retainedCount }`. */
async function deleteRuns (transaction, { ids, hasExportedIds }, preexistingIds) {
  const runs = await transaction.queryByIds('SELECT id, sessionId, updatedAt FROM runs WHERE NOT deleted AND id', ids)
  // A later version of an exported run may be the account's original, which a pull brought after the import.
  const deletedRuns =
    runs.filter(run => !preexistingIds.has(run.sessionId) && (isUneditedImport(run) || !hasExportedIds))
  await transaction.deleteRecordsIndirectly('run', deletedRuns.map(run => run.id))
  transaction.replaceRows('undoneRuns', deletedRuns.filter(run => !isUneditedImport(run)).map(({ id }) => ({ id })))
  return { deletedRuns, retainedCount: runs.length - deletedRuns.length }
}

/** Deletes those of `ids` that are unedited and have no children. Returns the ids of their parents. */
async function deleteUnusedRecords (transaction, entity, ids) {
  const { tableName, parent } = ENTITY_DEFINITIONS[entity]
  const childConditions = Object.values(ENTITY_DEFINITIONS)
    .filter(child => child.parent?.entity === entity)
    .map(child => `NOT EXISTS (
      SELECT 1 FROM ${child.tableName} WHERE ${child.parent.field} = ${tableName}.id AND ${child.tableName}.deleted = 0
    ) AND`)
  const rows = await transaction.queryByIds(`
    SELECT id, updatedAt, ${parent?.field ?? 'NULL'} AS parentId FROM ${tableName}
    WHERE NOT deleted AND ${childConditions.join(' ')} id`, [...new Set(ids)])
  const unusedRows = rows.filter(isUneditedImport)
  await transaction.deleteRecordsIndirectly(entity, unusedRows.map(row => row.id))
  return unusedRows.map(row => row.parentId).filter(Boolean)
}

/**
 * Purges the deleted records of a batch that the server has never received. Pushing their deletes would remove the
 * records with the same ids that another device has imported.
 */
async function purgeUnsentRecords (transaction, { entity, ids }) {
  const items = [...(await findOutboxItems(transaction, entity, ids))]
    .filter(([, item]) => item.op === 'delete' && item.baseUpdatedAt === null)
  const purgedIds = items.map(([id]) => id)
  transaction.executeByIds('DELETE FROM outbox WHERE id', items.map(([, item]) => item.id))
  transaction.executeByIds('DELETE FROM undoneRuns WHERE id', purgedIds)
  transaction.purgeRecords(entity, purgedIds)
}

/**
 * Removes the runs that an import added, and its other records that are then unused and unedited. Returns
 * `{ removedRunCount, retainedRunCount }`.
 */
export const undoImport = importId => runTransaction(async transaction => {
  const rows = await transaction.query("SELECT * FROM importBatches WHERE importId = ? OR entity <> 'run'", [importId])
  const batches = rows.map(row => ({ ...row, ids: JSON.parse(row.recordIds) }))
  const getOwnBatches = entity => batches.filter(batch => batch.importId === importId && batch.entity === entity)
  const otherImportIds = new Set(batches.filter(batch => batch.importId !== importId).flatMap(batch => batch.ids))
  const preexistingIds = await findPreexistingIds(transaction, batches.filter(batch => batch.importId === importId))

  // `parentIds` may include records that remain from an import which was undone earlier.
  const deleteUnused = (entity, parentIds = []) => deleteUnusedRecords(transaction, entity, [
    ...getOwnBatches(entity).flatMap(batch => batch.ids),
    ...parentIds.filter(id => !otherImportIds.has(id))
  ].filter(id => !preexistingIds.has(id)))

  const sessionIds = []
  const undoneBatches = ['session', 'firearm', 'drill', 'routine'].flatMap(getOwnBatches)
  let retainedRunCount = 0
  for (const batch of getOwnBatches('run')) {
    const { deletedRuns, retainedCount } = await deleteRuns(transaction, batch, preexistingIds)
    sessionIds.push(...deletedRuns.map(run => run.sessionId))
    undoneBatches.unshift({ entity: 'run', ids: deletedRuns.map(run => run.id) })
    retainedRunCount += retainedCount
  }
  await deleteUnused('firearm', await deleteUnused('session', sessionIds))
  await deleteUnused('drill')
  await deleteUnused('routine')
  const unsentImports = await transaction.query('SELECT id FROM imports WHERE id = ? AND NOT isSent', [importId])
  for (const batch of unsentImports.length > 0 ? undoneBatches : []) await purgeUnsentRecords(transaction, batch)

  transaction.executeSql('DELETE FROM importBatches WHERE importId = ?', [importId])
  transaction.executeSql('DELETE FROM imports WHERE id = ?', [importId])
  return { removedRunCount: sessionIds.length, retainedRunCount }
})
