import { LIMITS } from '@beepmark/protocol'

import { createCodedError } from '../../../tools/errors.js'
import { getPhotoPath, runTransaction, savePhotoFile } from '../../db/index.js'
import { restoreSessionIfDeleted } from '../../sessions/index.js'
import { getSessionPhotos } from '../photoQueries.js'

const JPEG_QUALITY = 0.8

async function getRemainingPhotoCount (database, sessionId) {
  const remainingCount = LIMITS.photosPerSession - (await getSessionPhotos(database, sessionId)).length
  if (remainingCount > 0) return remainingCount
  throw createCodedError('photo_limit', `Session ${sessionId} already has ${LIMITS.photosPerSession} photos`)
}

async function attachImage ({ database, platform }, session, image) {
  const { uri, width, height } = await platform.imageResizer.resizeImage(image.uri, {
    maxEdgePx: LIMITS.photoEdgePx,
    quality: JPEG_QUALITY
  })
  await database.runTransaction(async transaction => {
    await getRemainingPhotoCount(transaction, session.id)
    await restoreSessionIfDeleted(transaction, session)
    const photo = await transaction.saveRecord('photo', { sessionId: session.id, width, height })
    await platform.files.importFile(uri, getPhotoPath(database.userId, photo.id))
    savePhotoFile(transaction, photo.id)
  })
}

/**
 * Opens the picker for `source` ('camera' or 'library') and attaches the photos to `session`. Each is saved separately,
 * so a failure affects only that photo. Rejects with the first failure: code 'photo_limit' at the limit.
 */
export const addPhotos = (session, source) => async (dispatch, getState, { platform, databaseManager }) => {
  const database = databaseManager.getDatabase()
  const images = await platform.imagePicker.pickImages({
    source,
    limit: await getRemainingPhotoCount(database, session.id)
  })

  const errors = []
  for (const image of images) {
    await attachImage({ database, platform }, session, image).catch(error => errors.push(error))
  }
  if (errors.length > 0) throw errors[0]
}

/** Sync removes the file when it purges the record. */
export const deletePhoto = photoId => runTransaction(transaction => transaction.deleteRecordById('photo', photoId))
