import { groups, least, max, sort } from 'd3-array'

import { BEST_CANDIDATE_SQL } from '../db/derivedDataSql.js'
import { createComparableSessionFilter } from './comparableSessions.js'
import { COMPARISON_TOTALS, METRICS, createStatsFilter } from './metrics.js'

const PERSONAL_BEST_METRICS = Object.keys(BEST_CANDIDATE_SQL)

// Ranks by the displayed digits, lowest first, so that a smaller gain is a tie.
function createRankSql (metric, valueSql) {
  return METRICS[metric].isTime ? `(${valueSql} + 5) / 10` : `-ROUND(${valueSql} * 10000)`
}

// A first shot does not depend on the number of shots that follow it.
const getShotCountSql = metric => METRICS[metric].isWholeDrill ? 'comparedShotCount' : 'NULL'

async function findBestRunIds (database, session, metric) {
  const keySql = `IFNULL(${getShotCountSql(metric)}, '') || ' ' || comparedDistance AS comparisonKey`
  const candidates = await database.query(`
    SELECT id, ${keySql}, ${createRankSql(metric, BEST_CANDIDATE_SQL[metric])} AS rank FROM runs
    WHERE sessionId = ? AND deleted = 0 AND rank IS NOT NULL ORDER BY beepAt, id`, [session.id])

  const { condition, parameters } = createComparableSessionFilter(session)
  async function hasOtherSession (comparisonKey, maxRank) {
    const rows = await database.query(`
      SELECT ${keySql} FROM ${COMPARISON_TOTALS}
      WHERE ${condition} AND id <> ? AND ${createRankSql(metric, METRICS[metric].best)} <= CAST(? AS REAL)
        AND comparisonKey = ?
      ORDER BY day DESC LIMIT 1`, [...parameters, session.id, maxRank, comparisonKey])
    return rows.length > 0
  }

  const runIds = []
  for (const [comparisonKey, runs] of groups(candidates, run => run.comparisonKey)) {
    const bestRun = least(runs, run => run.rank)
    if (await hasOtherSession(comparisonKey, bestRun.rank)) continue
    if (bestRun !== runs[0] || await hasOtherSession(comparisonKey, Number.MAX_SAFE_INTEGER)) runIds.push(bestRun.id)
  }
  return runIds
}

/**
 * By run id, the metrics among 'firstShot', 'total' and 'hitFactor' in which a run of the session holds the personal
 * best. It must beat every other session whatever its date, since a clock that is behind reverses their order.
 */
export async function getPersonalBestsForSession (database, sessionId) {
  const session = await database.getRecord('session', sessionId)
  const metricsByRunId = {}
  for (const metric of session?.isGuest === false ? PERSONAL_BEST_METRICS : []) {
    for (const runId of await findBestRunIds(database, session, metric)) (metricsByRunId[runId] ??= []).push(metric)
  }
  return metricsByRunId
}

export async function getPersonalBestsForRun (database, runId) {
  const [run] = await database.query('SELECT sessionId FROM runs WHERE id = ?', [runId])
  return (await getPersonalBestsForSession(database, run?.sessionId))[runId] ?? []
}

async function limitToLatestDrill (database, filter) {
  const { condition, parameters } = createStatsFilter(filter)
  const [row] = await database.query(`
    SELECT drillKey FROM ${COMPARISON_TOTALS}
    WHERE ${condition} AND COALESCE(bestFirstShotMs, bestTotalMs) IS NOT NULL
    ORDER BY day DESC, date DESC LIMIT 1`, parameters)
  return { ...filter, ...row }
}

/**
 * The bests within `filter` as `[{ drillKey, drillType, firearmId, mode, distance, bests }]`, the most recently
 * improved first. `bests` is `[{ metric, shotCount, value, sessionId, day }]`; a first shot's shotCount is null.
 * `isLatestDrillOnly` keeps only the drill of the latest session that has a candidate.
 */
export async function getPersonalBests (database, { isLatestDrillOnly, ...filter } = {}) {
  const { condition, parameters } =
    createStatsFilter(isLatestDrillOnly ? await limitToLatestDrill(database, filter) : filter)
  const rowSets = await Promise.all(PERSONAL_BEST_METRICS.map(metric => {
    const { best } = METRICS[metric]
    // Beside a single MIN(), SQLite takes the other columns from the row that holds the minimum.
    // A Julian day is below 1e7, so it only gives a tie to the earlier session.
    return database.query(`
      SELECT '${metric}' AS metric, drillKey, drillType, firearmId, mode, comparedDistance AS distance,
        ${getShotCountSql(metric)} AS shotCount, sessionId, day, ${best} AS value,
        MIN(${createRankSql(metric, best)} * 1e7 + JULIANDAY(date))
      FROM ${COMPARISON_TOTALS} WHERE ${condition} AND ${best} IS NOT NULL
      GROUP BY drillKey, firearmId, mode, distance, shotCount`, parameters)
  }))

  const getEntryKey = row => `${row.mode} ${row.firearmId} ${row.distance}/${row.drillKey}`
  const entries = groups(rowSets.flat(), getEntryKey).map(([, rows]) => {
    const [{ drillKey, drillType, firearmId, mode, distance }] = rows
    const bests = rows.map(({ metric, shotCount, value, sessionId, day }) =>
      ({ metric, shotCount, value, sessionId, day }))
    return { drillKey, drillType, firearmId, mode, distance, bests }
  })
  return sort(entries, entry => max(entry.bests, best => best.day)).reverse()
}
