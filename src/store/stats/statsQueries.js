import { createQueryHook, createSqlQuery, databaseApi } from '../db/index.js'
import { getPreviousAverageFirstShotMs } from './comparableSessions.js'
import { getMetricStats } from './metricStats.js'
import { getPersonalBests, getPersonalBestsForRun } from './personalBests.js'
import { getPracticeVolume } from './practiceVolume.js'
import { getDefaultMode, getSessionStats, getStats } from './summaryStats.js'

const createStatsQuery = readData => createSqlQuery(['sessions', 'runs'], readData)

const statsSlice = databaseApi.injectEndpoints({
  endpoints: build => ({
    sessionStats: build.query(createStatsQuery(getSessionStats)),
    previousAverageFirstShot: build.query(createStatsQuery(getPreviousAverageFirstShotMs)),
    personalBestsForRun: build.query(createStatsQuery(getPersonalBestsForRun)),
    defaultStatsMode: build.query(createStatsQuery(getDefaultMode)),
    stats: build.query(createStatsQuery(getStats)),
    metricStats: build.query(createStatsQuery(getMetricStats)),
    personalBests: build.query(createStatsQuery(getPersonalBests)),
    practiceVolume: build.query(createStatsQuery(getPracticeVolume))
  })
})

export const useSessionStatsQuery = createQueryHook(statsSlice.endpoints.sessionStats)
export const usePreviousAverageFirstShotQuery = createQueryHook(statsSlice.endpoints.previousAverageFirstShot)
export const usePersonalBestsForRunQuery = createQueryHook(statsSlice.endpoints.personalBestsForRun)
export const useDefaultStatsModeQuery = createQueryHook(statsSlice.endpoints.defaultStatsMode)
export const useStatsQuery = createQueryHook(statsSlice.endpoints.stats)
export const useMetricStatsQuery = createQueryHook(statsSlice.endpoints.metricStats)
export const usePersonalBestsQuery = createQueryHook(statsSlice.endpoints.personalBests)
export const usePracticeVolumeQuery = createQueryHook(statsSlice.endpoints.practiceVolume)
