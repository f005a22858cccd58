import {
  assertByteCount, assignColumns, createRunRecord, findLayout, readTable, scaleProgress
} from '../../../csv/index.js'
import { getRunResult } from '../../../domain/runResult.js'
import { loadDrafts } from '../importDrafts.js'
import { planImport } from '../planImport.js'
import { createProgressReporter } from '../progress.js'

/** Reads a picked document into `{ name, table, layout, columnKeys, question }`, or rejects with a CsvError. */
export const readImportFile = (document, taskOptions) => async (dispatch, getState, { platform }) => {
  assertByteCount(document.byteCount)
  const table = await readTable(await document.readBytes(), createProgressReporter(platform, taskOptions))
  const layout = findLayout(table)
  return { name: document.name, table, layout, ...assignColumns(table, layout) }
}

/** The first, the middle and the last run of `sessions`, as `{ session, result }`. */
function selectSamples (sessions) {
  const runs = sessions.flatMap(session => session.runs)
  return [...new Set([runs[0], runs[Math.floor(runs.length / 2)], runs.at(-1)])].filter(Boolean).map(run => {
    const session = sessions.find(candidate => candidate.runs.includes(run))
    const { attemptId } = run.values
    const attemptRuns = attemptId ? session.runs.filter(other => other.values.attemptId === attemptId) : []
    return {
      session: session.storedSession ?? { ...session, date: session.timeMs },
      result: getRunResult(createRunRecord(run), attemptRuns.map(other => createRunRecord(other)))
    }
  })
}

/**
 * What importing `table` would add, as `summary` and `samples`, with the `errors`, `defaultedKeys` and `skippedColumns`
 * of `buildRuns`. `options` are those of `buildRuns`, and `addsDeleted`, which treats the rows of deleted runs as new.
 */
export const previewImport = (table, options, taskOptions) => async (dispatch, getState, dependencies) => {
  const { platform, databaseManager } = dependencies
  const database = databaseManager.getDatabase()
  const reportProgress = createProgressReporter(platform, taskOptions)
  const drafts = await loadDrafts({ database, platform }, table, options, scaleProgress(reportProgress, 0, 0.9))
  const { summary, sessions } = await planImport(database, drafts, options, scaleProgress(reportProgress, 0.9, 1))
  return {
    summary,
    samples: selectSamples(sessions),
    errors: drafts.errors,
    defaultedKeys: drafts.defaultedKeys,
    skippedColumns: drafts.skippedColumns,
    hasValidRow: drafts.sessions.length + drafts.catalogRecords.length > 0,
    isExport: drafts.sessions.every(session => session.exportedId)
  }
}
