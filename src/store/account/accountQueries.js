import { defineQuery } from '../db/index.js'

/** The number of photos whose file is only on this device. */
async function countUnsentPhotos (database) {
  const condition = "id IN (SELECT photoId FROM photoFiles WHERE uploadState <> 'uploaded')"
  return (await database.findRecords('photo', condition)).length
}

export const useUnsentPhotoCountQuery = defineQuery('unsentPhotoCount', countUnsentPhotos)
