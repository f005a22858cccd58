import { createSqlQuery, databaseApi } from '../db/index.js'
import { getDrillNames, getLatestSession, getQuickStartTemplate, getRecentLocations, getSession } from './sessionQueries.js'

export const sessionsSlice = databaseApi.injectEndpoints({
  endpoints: build => ({
    session: build.query(createSqlQuery(['sessions', 'firearms'], getSession)),
    latestSession: build.query(createSqlQuery(['sessions', 'firearms'], getLatestSession)),
    quickStartTemplate: build.query(createSqlQuery(['sessions', 'firearms'], getQuickStartTemplate)),
    recentLocations: build.query(createSqlQuery(['sessions'], getRecentLocations)),
    drillNames: build.query(createSqlQuery(['sessions'], getDrillNames))
  })
})

export const { useSessionQuery, useLatestSessionQuery, useQuickStartTemplateQuery, useRecentLocationsQuery, useDrillNamesQuery } = sessionsSlice
