import { createSqlQuery, databaseApi } from '../db/index.js'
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

export const { useSessionQuery, useLastSessionQuery, useQuickStartTemplateQuery, useRecentLocationsQuery, useDrillNamesQuery } = sessionsSlice
