import { ENTITY_DEFINITIONS } from '@beepmark/protocol'

import { isUneditedImport, runTransaction } from '../../db/index.js'

/** The ids in the session `batches` that the account already held, as a pull showed after the import. */
async function findPreexistingSessionIds (transaction, batches) {
  const sessionIds = new Set()
  for (const { ids, createdAt } of batches) {
    for (const session of await transaction.queryByIds('SELECT id, createdAt FROM sessions WHERE id', ids))
      if (session.createdAt !== createdAt) sessionIds.add(session.id)
  }
  return sessionIds
}

/** Deletes the runs of one batch, and returns `{ deletedRuns, retainedCount }`. */
async function deleteRuns (transaction, { ids, hasExportedIds }, preexistingSessionIds) {
  const runs = await transaction.queryByIds('SELECT id, sessionId, updatedAt FROM runs WHERE NOT deleted AND id', ids)
  // A later version of such a run may be the account's original, which a pull brought after the import.
  const mayBeOriginal = run => hasExportedIds || preexistingSessionIds.has(run.sessionId)
  const deletedRuns = runs.filter(run => isUneditedImport(run) || !mayBeOriginal(run))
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
 * Removes the runs that an import added, and its other records that are then unused and unedited. Returns
 * `{ removedRunCount, retainedRunCount }`.
 */
export const undoImport = importId => runTransaction(async transaction => {
  const rows = await transaction.query("SELECT * FROM importBatches WHERE importId = ? OR entity <> 'run'", [importId])
  const batches = rows.map(row => ({ ...row, ids: JSON.parse(row.recordIds) }))
  const getOwnBatches = entity => batches.filter(batch => batch.importId === importId && batch.entity === entity)
  const otherImportIds = new Set(batches.filter(batch => batch.importId !== importId).flatMap(batch => batch.ids))

  // `parentIds` may include records that remain from an import which was undone earlier.
  const deleteUnused = (entity, parentIds = []) => deleteUnusedRecords(transaction, entity, [
    ...getOwnBatches(entity).flatMap(batch => batch.ids),
    ...parentIds.filter(id => !otherImportIds.has(id))
  ])

  const preexistingSessionIds = await findPreexistingSessionIds(transaction, getOwnBatches('session'))
  const sessionIds = []
  let retainedRunCount = 0
  for (const batch of getOwnBatches('run')) {
    const { deletedRuns, retainedCount } = await deleteRuns(transaction, batch, preexistingSessionIds)
    sessionIds.push(...deletedRuns.map(run => run.sessionId))
    retainedRunCount += retainedCount
  }
  await deleteUnused('firearm', await deleteUnused('session', sessionIds))
  await deleteUnused('drill')
  await deleteUnused('routine')

  transaction.executeSql('DELETE FROM importBatches WHERE importId = ?', [importId])
  transaction.executeSql('DELETE FROM imports WHERE id = ?', [importId])
  return { removedRunCount: sessionIds.length, retainedRunCount }
})
