import { getDrillKey } from '../../domain/drillNames.js'
import { getRunMetrics } from '../../domain/runMetrics.js'

const DERIVED_COLUMN_GETTERS = {
  session: session => ({ drillKey: getDrillKey(session.drillType) }),
  run: getRunMetrics
}

/** The columns of a record's row that are computed from its fields. */
export function getDerivedColumns (entity, record) {
  return DERIVED_COLUMN_GETTERS[entity]?.(record) ?? {}
}

/** Recomputes the tables that derive from the rows in `changes`. It runs before each commit. */
export async function refreshDerivedTables (transaction, changes) {
  if (!changes.tableNames.has('runs')) return
  transaction.executeSql('DELETE FROM staleSessions')
  changes.tableNames.add('sessionTotals')
}
