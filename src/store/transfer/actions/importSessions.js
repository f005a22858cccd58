import { processInBatches, scaleProgress } from '../../../csv/index.js'
import { findDrillByName } from '../../../domain/drills.js'
import { runTransaction } from '../../db/index.js'
import { getDrills } from '../../drills/index.js'
import { createRunRecord, createSessionRecord } from '../importRecords.js'
import { planImport, summarizePlan } from '../planImport.js'
import { createProgressReporter } from '../progress.js'

// The commit reports no progress, and takes the rest of the bar.
const COMMIT_START_FRACTION = 0.6

/** Adds what the log lacks of a preview's `sessions`, in one transaction, and returns the summary of what was added. */
export const importSessions = (sessions, taskOptions) => runTransaction(async (transaction, { platform }) => {
  const reportProgress = createProgressReporter(platform, taskOptions)
  // A pull may have changed the log since the preview.
  const plan = await planImport(transaction, sessions, scaleProgress(reportProgress, 0, 0.05))
  const newRuns = plan.additions.flatMap(({ session, sessionId, runs }) =>
    runs.map(({ run, index }) => ({ run, index, session, sessionId }))
  )
  const drills = await getDrills(transaction)
  const drillsByType = new Map(sessions.map(({ drillType }) => [drillType, findDrillByName(drills, drillType)]))

  function insertInBatches (entity, items, createRecord, startFraction, endFraction) {
    const insertBatch = batch => transaction.insertRecords(entity, batch.map(createRecord))
    return processInBatches(items, insertBatch, scaleProgress(reportProgress, startFraction, endFraction))
  }

  await insertInBatches('firearm', plan.newFirearms, firearm => firearm, 0.05, 0.05)
  await insertInBatches(
    'session',
    plan.newSessions,
    session => createSessionRecord(session, drillsByType.get(session.drillType)),
    0.05,
    0.1
  )
  for (const { sessionId, changedNotes } of plan.additions) {
    if (changedNotes) await transaction.saveRecord('session', { id: sessionId, notes: changedNotes })
  }
  await insertInBatches(
    'run',
    newRuns,
    entry => createRunRecord(entry, drillsByType.get(entry.session.drillType)),
    0.1,
    COMMIT_START_FRACTION
  )
  taskOptions?.onProgress?.({ progress: COMMIT_START_FRACTION, isCommitting: true })
  return summarizePlan(plan)
})
