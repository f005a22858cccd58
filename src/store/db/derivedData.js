import { getDrillKey } from '../../domain/drillNames.js'
import { getRunMetrics } from '../../domain/runMetrics.js'
import { MAX_VARIABLE_COUNT, createPlaceholders, createReplaceStatements, splitIntoChunks } from './sql.js'

const DERIVED_COLUMN_GETTERS = {
  session: session => ({ drillKey: getDrillKey(session.drillType) }),
  run: getRunMetrics
}

/** The columns of a record's row that are computed from its fields. */
export function getDerivedColumns (entity, record) {
  return DERIVED_COLUMN_GETTERS[entity]?.(record) ?? {}
}

/**
 * Schedules the refresh of the sessions that hold or will hold `runs` (`[{ id, sessionId }]`; a removal needs only
 * `id`). Call it before each statement that inserts, replaces, soft-deletes or purges rows of `runs`.
 */
export function markRunsChanged ({ executeSql }, runs) {
  for (const runIds of splitIntoChunks(runs.map(run => run.id), MAX_VARIABLE_COUNT)) {
    const condition = `id IN (${createPlaceholders(runIds)})`
    executeSql(`INSERT OR IGNORE INTO staleSessions SELECT sessionId FROM runs WHERE ${condition}`, runIds)
  }
  const sessionIds = new Set(runs.map(run => run.sessionId).filter(Boolean))
  const rows = Array.from(sessionIds, sessionId => ({ sessionId }))
  for (const [sql, parameters] of createReplaceStatements('staleSessions', rows)) executeSql(sql, parameters)
}

/** Recomputes the tables that derive from the rows in `changes`. It runs before each commit. */
export async function refreshDerivedTables (transaction, changes) {
  if (!changes.tableNames.has('runs')) return
  transaction.executeSql('DELETE FROM staleSessions')
  changes.tableNames.add('sessionTotals')
}
