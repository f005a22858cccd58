import { CsvError, assignColumns, buildRuns, createRunRecord, findLayout, readTable } from '../../src/csv/index.js'
import { getRunResult } from '../../src/domain/runResult.js'
import { formatHitFactor } from '../../src/domain/scoring.js'

/** The result of `buildRuns` for `text`, in which `⏎` separates rows. Rejects where the app would ask. */
export async function parseText (text, options) {
  const table = await readTable(Buffer.from(text.replaceAll('⏎', '\n')))
  const layout = findLayout(table)
  const { columnKeys, question } = assignColumns(table, layout)
  if (question && !options?.columnKeys) throw new CsvError(question.code, question.details)
  return buildRuns(table, { layout, columnKeys, ...options })
}

/** As `parseText`, flattened for assertions. `@` stands for the date 2026-03-14. */
export async function parseRuns (text, options) {
  const { sessions, errors, skippedColumns } = await parseText(text.replaceAll('@', '2026-03-14'), options)
  const runs = sessions.flatMap(({ firearmName, drillType, mode, runs }) => runs.map(run => {
    const record = createRunRecord(run)
    const { score } = getRunResult(record)
    const hitFactor = score && formatHitFactor(score.hitFactor)
    return { ...record, firearmName, drillType, mode, shotTimesMs: [...run.shotTimesMs], hitFactor }
  }))
  return { runs, errors, sessionCount: sessions.length, skippedHeaders: skippedColumns.map(column => column.header) }
}
