import { CATALOG_SCHEMAS } from '../../csv/index.js'
import { defineQuery } from '../db/index.js'
import { createSessionFilter } from '../sessions/index.js'

/** What an export with `filter` contains. `firearmName` and `drillType` name the filter's values. */
export async function getExportSummary (database, filter) {
  const { condition, parameters } = createSessionFilter(filter)
  const [summary] = await database.query(`
    SELECT COUNT(*) AS sessionCount, MIN(date) AS firstDate, MAX(date) AS lastDate, MIN(drillType) AS drillType,
      TOTAL((SELECT COUNT(*) FROM runs WHERE runs.sessionId = sessions.id AND runs.deleted = 0)) AS runCount
    FROM sessions WHERE ${condition}`, parameters)
  const firearm = await database.getRecord('firearm', filter?.firearmId)
  const catalogRecords = await Promise.all(
    Object.keys(filter ? {} : CATALOG_SCHEMAS).map(entity => database.findRecords(entity, '1 LIMIT 1'))
  )
  return {
    ...summary,
    isEmpty: summary.sessionCount === 0 && catalogRecords.flat().length === 0,
    firearmName: firearm?.name ?? null,
    drillType: filter?.drillKey ? summary.drillType : null
  }
}

export const useExportSummaryQuery = defineQuery('exportSummary', getExportSummary)

/** The imports made on this device that have not been undone, newest first. */
export const useImportsQuery = defineQuery(
  'imports',
  database => database.query('SELECT * FROM imports ORDER BY importedAt DESC')
)
