import {
  assertByteCount, assignColumns, buildRuns, createRunRecord, findLayout, readTable, scaleProgress
} from '../../../csv/index.js'
import { getRunResult } from '../../../domain/runResult.js'
import { getDrills } from '../../drills/index.js'
import { identifyDrafts, planImport } from '../planImport.js'
import { createProgressReporter } from '../progress.js'

/** Reads a picked document into `{ name, table, layout, columnKeys, question }`, or rejects with a CsvError. */
export const readImportFile = (document, taskOptions) => async (dispatch, getState, { platform }) => {
  assertByteCount(document.byteCount)
  const table = await readTable(await document.readBytes(), createProgressReporter(platform, taskOptions))
  const layout = findLayout(table)
  return { name: document.name, table, layout, ...assignColumns(table, layout) }
}

/** The first, the middle and the last run of `sessions`, as `{ rowNumber, session, result }`. */
function selectSamples (sessions) {
  const runs = sessions.flatMap(session => session.runs)
  return [...new Set([runs[0], runs[Math.floor(runs.length / 2)], runs.at(-1)])].filter(Boolean).map(run => {
    const session = sessions.find(candidate => candidate.runs.includes(run))
    const { attemptId } = run.values
    const attemptRuns = attemptId ? session.runs.filter(other => other.values.attemptId === attemptId) : []
    return {
      rowNumber: run.rowNumber,
      session: session.storedSession ?? { ...session, date: session.timeMs },
      result: getRunResult(createRunRecord(run), attemptRuns.map(other => createRunRecord(other)))
    }
  })
}

/**
 * Returns the result of `buildRuns` with the `summary` and `samples` of what importing it would add. Writes nothing.
 * `options` are those of `buildRuns`, and `addsDeleted`, which adds the rows of deleted runs as new runs.
 */
export const previewImport = (table, options, taskOptions) => async (dispatch, getState, dependencies) => {
  const { platform, databaseManager } = dependencies
  const database = databaseManager.getDatabase()
  const reportProgress = createProgressReporter(platform, taskOptions)
  const buildOptions = { ...options, nowMs: platform.clock.getTime(), drills: await getDrills(database) }
  const result = await buildRuns(table, buildOptions, scaleProgress(reportProgress, 0, 0.8))
  await identifyDrafts(result.sessions, scaleProgress(reportProgress, 0.8, 0.9))

  const preview = { ...result, addsDeleted: options.addsDeleted }
  const { summary, sessions } = await planImport(database, preview, scaleProgress(reportProgress, 0.9, 1))
  return { ...preview, summary, samples: selectSamples(sessions) }
}
