import { group } from 'd3-array'

import { getDrillKey } from '../../domain/drillNames.js'
import { getRunResult } from '../../domain/runResult.js'
import { getSessionDay, getUtcOffsetMinutes } from '../../domain/sessionDay.js'
import { REFRESH_TOTALS_STATEMENTS } from './derivedDataSql.js'
import { MAX_VARIABLE_COUNT, createPlaceholders, splitIntoChunks } from './sql.js'

/** split* covers every interval after the first shot, and sameTarget* the intervals of type 'split'. */
function getResultColumns ({ kind, shotCount, intervals, par, metrics, isBestEligible, comparison }) {
  const counts = { draw: 0, split: 0, transition: 0, reload: 0, makeUp: 0, unlabeled: 0 }
  const sumsMs = { draw: 0, split: 0, transition: 0, reload: 0, makeUp: 0, unlabeled: 0 }
  let splitSumMs = 0
  let bestSplitMs = null
  for (const { type, durationMs } of intervals) {
    counts[type]++
    sumsMs[type] += durationMs
    if (type === 'draw') continue
    splitSumMs += durationMs
    bestSplitMs = Math.min(bestSplitMs ?? durationMs, durationMs)
  }
  return {
    resultKind: kind,
    shotCount,
    validFirstShotMs: metrics.firstShot,
    validTotalMs: metrics.total,
    hitFactor: metrics.hitFactor,
    isParMade: par && Number(par.isMade),
    isBestEligible: Number(isBestEligible),
    comparedShotCount: comparison.shotCount,
    comparedDistance: comparison.distance,
    splitCount: intervals.length - counts.draw,
    splitSumMs,
    bestSplitMs,
    sameTargetCount: counts.split,
    sameTargetSumMs: sumsMs.split,
    transitionCount: counts.transition,
    transitionSumMs: sumsMs.transition,
    reloadCount: counts.reload,
    reloadSumMs: sumsMs.reload
  }
}

const DERIVED_COLUMN_GETTERS = {
  session: session => ({
    drillKey: getDrillKey(session.drillType),
    day: getSessionDay(session),
    // The offset that `day` was computed with, which the device's time zone no longer gives after a change.
    dayOffsetMinutes: session.utcOffsetMinutes ?? getUtcOffsetMinutes(session.date)
  }),
  run: (run, sessionRuns) => getResultColumns(getRunResult(run, sessionRuns))
}

/** The columns of a record's row that are computed from its fields. `sessionRuns` is as for getRunResult. */
export function getDerivedColumns (entity, record, sessionRuns) {
  return DERIVED_COLUMN_GETTERS[entity]?.(record, sessionRuns) ?? {}
}

export function updateDerivedColumns ({ executeSql }, entity, record, sessionRuns) {
  const columns = getDerivedColumns(entity, record, sessionRuns)
  const assignments = Object.keys(columns).map(name => `${name} = ?`).join(', ')
  executeSql(`UPDATE ${entity}s SET ${assignments} WHERE id = ?`, [...Object.values(columns), record.id])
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
  for (const sessionId of new Set(runs.map(run => run.sessionId))) {
    if (sessionId) executeSql('INSERT OR IGNORE INTO staleSessions VALUES (?)', [sessionId])
  }
}

/** A row is written with the result of its run alone, but that of a string also depends on the other strings. */
async function refreshAttempts (transaction) {
  const clause = 'sessionId IN staleSessions AND attemptId IS NOT NULL ORDER BY beepAt, id'
  for (const runs of group(await transaction.findRecords('run', clause), run => run.sessionId).values()) {
    for (const run of runs) updateDerivedColumns(transaction, 'run', run, runs)
  }
}

/** Recomputes the derived data of the sessions that markRunsChanged listed. It runs before each commit. */
export async function refreshDerivedTables (transaction, changes) {
  if (!changes.tableNames.has('staleSessions')) return
  await refreshAttempts(transaction)
  for (const sql of REFRESH_TOTALS_STATEMENTS) transaction.executeSql(sql)
}
