import { defineQuery } from '../db/index.js'

export function getSessionPhotos (database, sessionId) {
  return database.findRecords('photo', 'sessionId = ? ORDER BY createdAt, id', [sessionId])
}

export const useSessionPhotosQuery = defineQuery('sessionPhotos', getSessionPhotos)
