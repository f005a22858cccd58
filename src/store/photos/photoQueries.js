import { defineQuery } from '../db/index.js'

// A photo whose file is only on another device may never be uploaded: that device can sign out or be lost.
const HAS_FILE_CONDITION = '(remoteKey IS NOT NULL OR id IN (SELECT photoId FROM photoFiles))'

export function getSessionPhotos (database, sessionId) {
  return database.findRecords('photo', `sessionId = ? AND ${HAS_FILE_CONDITION} ORDER BY createdAt, id`, [sessionId])
}

export const useSessionPhotosQuery = defineQuery('sessionPhotos', getSessionPhotos)
