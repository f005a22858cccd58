import { isRefusal } from '../../account/index.js'
import { getPhotoPath, savePhotoFile } from '../../db/index.js'
import { DUE_CONDITION, recordFailedAttempt, recordRefusal } from '../retries.js'
import { sendPhotoBytes } from './photoTransfer.js'

const MIN_PHOTO_COUNT_FOR_PROGRESS = 5

/** A photo without an outbox item is on the server, which implies that its session is. */
function findDueUploads (database) {
  return database.query(`
    SELECT photoId, sessionId, remoteKey FROM photoFiles JOIN photos ON photos.id = photoId
    WHERE ${DUE_CONDITION} AND uploadState <> 'uploaded' AND deleted = 0
      AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity = 'photo' AND entityId = photoId)
    ORDER BY attempts, createdAt`)
}

const createUploadFilter = photoId => ({ tableName: 'photoFiles', condition: 'photoId = ?', parameters: [photoId] })

function setUploadState (transaction, photoId, uploadState) {
  transaction.executeSql('UPDATE photoFiles SET uploadState = ? WHERE photoId = ?', [uploadState, photoId])
}

function recordMissingFile (transaction, { photoId, remoteKey }) {
  if (remoteKey) {
    // The server's copy is downloaded when the photo is next shown.
    transaction.executeSql('DELETE FROM photoFiles WHERE photoId = ?', [photoId])
    return
  }
  setUploadState(transaction, photoId, 'failed')
  recordRefusal(transaction, createUploadFilter(photoId), {
    code: 'photo_file_missing',
    message: `The file of photo ${photoId} is missing`
  })
}

function recordUploadFailure (transaction, photoId, error, nowMs) {
  setUploadState(transaction, photoId, error.code === 'cancelled' ? 'local' : 'failed')
  if (isRefusal(error)) recordRefusal(transaction, createUploadFilter(photoId), error)
  else if (error.code !== 'cancelled') recordFailedAttempt(transaction, createUploadFilter(photoId), error, nowMs)
}

async function uploadPhoto (cycle, upload) {
  const { database, platform } = cycle
  const { photoId } = upload
  const path = getPhotoPath(database.userId, photoId)
  if (!(await platform.files.getUri(path))) {
    return database.runTransaction(transaction => recordMissingFile(transaction, upload))
  }

  await database.runTransaction(transaction => setUploadState(transaction, photoId, 'uploading'))
  try {
    const remoteKey = await sendPhotoBytes(cycle, upload, await platform.files.readBytes(path))
    await database.runTransaction(transaction => {
      transaction.executeSql('UPDATE photos SET remoteKey = ? WHERE id = ?', [remoteKey, photoId])
      savePhotoFile(transaction, photoId, 'uploaded')
    })
  } catch (error) {
    await database.runTransaction(transaction =>
      recordUploadFailure(transaction, photoId, error, platform.clock.getTime())
    )
    if (!isRefusal(error)) throw error
  }
}

/** Resets the uploads that were in flight when the app was killed. */
export function resetInterruptedUploads (database) {
  return database.runTransaction(async transaction => {
    for (const { photoId } of await transaction.query(
      "SELECT photoId FROM photoFiles WHERE state = 'pending' AND uploadState = 'uploading'"
    )) {
      setUploadState(transaction, photoId, 'local')
    }
  })
}

/**
 * Uploads the due photos one at a time. Those with the fewest attempts go first, so a failing photo blocks no other.
 */
export async function uploadPhotos (cycle) {
  const uploads = await findDueUploads(cycle.database)
  for (const [index, upload] of uploads.entries()) {
    cycle.assertActive()
    if (uploads.length >= MIN_PHOTO_COUNT_FOR_PROGRESS) {
      cycle.reportProgress({ phase: 'photos', completedCount: index, totalCount: uploads.length })
    }
    await uploadPhoto(cycle, upload)
  }
}
