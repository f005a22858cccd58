import { createQueryHook, createSqlQuery, databaseApi } from '../db/index.js'
import { getDrillNames, getLastPracticedSession, getQuickStartTemplate, getRecentLocations, getSession } from './sessionQueries.js'

export const sessionsSlice = databaseApi.injectEndpoints({
  endpoints: build => ({
    session: build.query(createSqlQuery(['sessions', 'firearms'], getSession)),
    lastSession: build.query(createSqlQuery(['sessions', 'firearms', 'runs'], getLastPracticedSession)),
    quickStartTemplate: build.query(createSqlQuery(['sessions', 'firearms'], getQuickStartTemplate)),
    recentLocations: build.query(createSqlQuery(['sessions'], getRecentLocations)),
    drillNames: build.query(createSqlQuery(['sessions'], getDrillNames))
  })
})

export const useSessionQuery = createQueryHook(sessionsSlice.endpoints.session)
export const useLastSessionQuery = createQueryHook(sessionsSlice.endpoints.lastSession)
export const useQuickStartTemplateQuery = createQueryHook(sessionsSlice.endpoints.quickStartTemplate)
export const useRecentLocationsQuery = createQueryHook(sessionsSlice.endpoints.recentLocations)
export const useDrillNamesQuery = createQueryHook(sessionsSlice.endpoints.drillNames)
