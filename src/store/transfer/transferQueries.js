import { CATALOG_SCHEMAS } from '../../csv/index.js'
import { defineQuery } from '../db/index.js'
import { createSessionFilter } from '../sessions/index.js'

/** What an export with `filter` contains. */
export async function getExportSummary (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  const [summary] = await database.query(`
    SELECT COUNT(*) AS sessionCount, MIN(date) AS firstDate, MAX(date) AS lastDate,
      TOTAL((SELECT COUNT(*) FROM runs WHERE runs.sessionId = sessions.id AND runs.deleted = 0)) AS runCount
    FROM sessions WHERE ${condition}`, parameters)
  const catalogRecords = await Promise.all(
    Object.keys(filter ? {} : CATALOG_SCHEMAS).map(entity => database.findRecords(entity, '1 LIMIT 1'))
  )
  return { ...summary, isEmpty: summary.sessionCount === 0 && catalogRecords.flat().length === 0 }
}

export const useExportSummaryQuery = defineQuery('exportSummary', getExportSummary)

/** The imports made on this device that have not been undone, newest first. */
export const useImportsQuery = defineQuery(
  'imports',
  database => database.query('SELECT * FROM imports ORDER BY importedAt DESC')
)
