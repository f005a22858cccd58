import { assertByteCount, matchHeaders, parseTable, readTable, scaleProgress } from '../../../csv/index.js'
import { assignIds } from '../importIds.js'
import { planImport, summarizePlan } from '../planImport.js'
import { createProgressReporter } from '../progress.js'

/** Reads a picked document into `{ name, table, columnKeys, duplicateHeader }`, or rejects with a CsvError. */
export const readImportFile = (document, taskOptions) => async (dispatch, getState, { platform }) => {
  assertByteCount(document.byteCount)
  const table = await readTable(await document.readBytes(), createProgressReporter(platform, taskOptions))
  return { name: document.name, table, ...matchHeaders(table) }
}

/** Returns the result of `parseTable` with the `summary` of what importing its `sessions` would add. Writes nothing. */
export const previewImport =
  (table, options, taskOptions) =>
    async (dispatch, getState, { platform, databaseManager }) => {
      const database = databaseManager.getDatabase()
      const reportProgress = createProgressReporter(platform, taskOptions)
      const result = await parseTable(
        table,
        { ...options, nowMs: platform.clock.getTime() },
        scaleProgress(reportProgress, 0, 0.7)
      )
      await assignIds(result.sessions, scaleProgress(reportProgress, 0.7, 0.9))
      return {
        ...result,
        summary: summarizePlan(await planImport(database, result.sessions, scaleProgress(reportProgress, 0.9, 1)))
      }
    }
