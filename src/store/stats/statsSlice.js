import { createSqlQuery, databaseApi } from '../db/index.js'
import { getPreviousAverageFirstShotMs } from './comparableSessions.js'
import { getPersonalBestsForRun } from './personalBests.js'
import { getSessionStats, getStats } from './summaryStats.js'

const STATS_TABLES = ['sessions', 'runs']

export const statsSlice = databaseApi.injectEndpoints({
  endpoints: build => ({
    stats: build.query(createSqlQuery(STATS_TABLES, getStats)),
    sessionStats: build.query(createSqlQuery(STATS_TABLES, getSessionStats)),
    previousAverageFirstShot: build.query(createSqlQuery(STATS_TABLES, getPreviousAverageFirstShotMs)),
    personalBestsForRun: build.query(createSqlQuery(STATS_TABLES, getPersonalBestsForRun))
  })
})

export const { useStatsQuery, useSessionStatsQuery, usePreviousAverageFirstShotQuery, usePersonalBestsForRunQuery } = statsSlice
