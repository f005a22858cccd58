import { createQueryHook, createSqlQuery, databaseApi } from '../db/index.js'

export function getSessionPhotos (database, sessionId) {
  return database.findRecords('photo', 'sessionId = ? ORDER BY createdAt, id', [sessionId])
}

const photosSlice = databaseApi.injectEndpoints({
  endpoints: build => ({
    sessionPhotos: build.query(createSqlQuery(['photos'], getSessionPhotos))
  })
})

export const useSessionPhotosQuery = createQueryHook(photosSlice.endpoints.sessionPhotos)
