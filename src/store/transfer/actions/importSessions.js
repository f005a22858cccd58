import { groups } from 'd3-array'

import { createRunRecord, createSessionRecord, processInBatches, scaleProgress } from '../../../csv/index.js'
import { findDrillByName } from '../../../domain/drills.js'
import { runTransaction } from '../../db/index.js'
import { getDrills } from '../../drills/index.js'
import { loadDrafts } from '../importDrafts.js'
import { planImport } from '../planImport.js'
import { createProgressReporter } from '../progress.js'

// The commit reports no progress, and accounts for the fraction from COMMIT_START_FRACTION to 1.
const COMMIT_START_FRACTION = 0.9

/**
 * Adds what the log lacks of a file from `readImportFile`, in one transaction. `options` are those of `previewImport`.
 * Returns the summary of what was added, with the `importId` that `undoImport` takes.
 */
export const importSessions = (file, options, taskOptions) => runTransaction(async (transaction, { platform }) => {
  const reportProgress = createProgressReporter(platform, taskOptions)
  const drafts =
    await loadDrafts({ database: transaction, platform }, file.table, options, scaleProgress(reportProgress, 0, 0))
  // A pull may have changed the log since the preview.
  const { catalog, sessions, createRunId, summary } =
    await planImport(transaction, drafts, options, scaleProgress(reportProgress, 0, 0.05))
  const importId = platform.createId()
  if (summary.isEmpty) return { ...summary, importId }

  function importInBatches (entity, items, createRecord, onProgress) {
    return processInBatches(items, async batch => {
      for (const [hasExportedIds, group] of groups(batch, item => Boolean(item.exportedId))) {
        const records = await transaction.importRecords(entity, group.map(createRecord))
        const recordIds = JSON.stringify(records.map(record => record.id))
        const createdAt = records[0]?.createdAt ?? null
        transaction.replaceRows('importBatches', [{ importId, entity, hasExportedIds, recordIds, createdAt }])
      }
      await transaction.flushWrites()
    }, onProgress)
  }

  for (const [entity, records] of Object.entries(catalog)) await importInBatches(entity, records, record => record)
  const newSessions = sessions.filter(session => !session.storedSession)
  await importInBatches('session', newSessions, createSessionRecord, scaleProgress(reportProgress, 0.05, 0.1))

  const drills = await getDrills(transaction)
  const newRuns = sessions.flatMap(({ id: sessionId, storedSession, drill: namedDrill, runs }) => {
    const drill = storedSession ? findDrillByName(drills, storedSession.drillType) : namedDrill
    return runs.map(run => ({ run, sessionId, drill, exportedId: run.exportedId }))
  })
  await importInBatches(
    'run',
    newRuns,
    ({ run, sessionId, drill }) => createRunRecord(run, { id: createRunId(run), sessionId, drill }),
    scaleProgress(reportProgress, 0.1, COMMIT_START_FRACTION)
  )

  const importedAt = new Date(platform.clock.getTime()).toISOString()
  transaction.replaceRows('imports', [{ id: importId, fileName: file.name, importedAt, runCount: summary.runCount }])
  taskOptions?.onProgress?.({ progress: COMMIT_START_FRACTION, isCommitting: true })
  return { ...summary, importId }
})
