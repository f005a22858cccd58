import { ApiError } from '../http/errors.js'
import { loadRecords } from '../sync/recordQueries.js'
import { runUserTransaction } from '../sync/userTransaction.js'
import { getPhotoKey } from './photoKeys.js'
import { cancelRemoval } from './removalQueue.js'

/** Returns the user's photo record. An unknown, a deleted and another user's photo give the same `not_found`. */
export async function loadPhoto ({ query }, { userId, photoId }) {
  const photo = (await loadRecords({ query, userId }, [{ entity: 'photo', entityId: photoId }]))[0]?.record
  if (!photo || photo.deleted) throw new ApiError('not_found', 'The photo record does not exist.')
  return photo
}

/** Stores `chunks` as the photo's file and sets the record's remoteKey. */
export async function savePhotoFile ({ database, photoStore, quota }, { userId, photoId }, chunks) {
  await loadPhoto(database, { userId, photoId })
  // The transfer can take minutes, so it holds neither a connection nor the user lock.
  const stagedFile = await photoStore.stageFile(chunks).catch(throwStorageError)
  try {
    // Under the user lock, a concurrent deletion either precedes the second check or finds the file.
    await runUserTransaction(database, userId, async transaction => {
      const photo = await loadPhoto(transaction, { userId, photoId })
      await reserveBytes(transaction, photoId, stagedFile.byteCount, quota)

      const remoteKey = getPhotoKey(userId, photoId)
      await cancelRemoval(transaction, remoteKey)
      await stagedFile.commit(remoteKey).catch(throwStorageError)
      // updatedAt is unchanged, so that an upload never wins a conflict against a delete.
      await transaction.saveRecords('photo', [{ ...photo, remoteKey }])
    })
  } finally {
    await stagedFile.discard().catch(throwStorageError)
  }
}

export async function openPhotoFile ({ database, photoStore, log }, { userId, photoId }) {
  const { remoteKey } = await loadPhoto(database, { userId, photoId })
  if (!remoteKey) throw new ApiError('not_found', 'The photo\'s file has not been uploaded.')

  const file = await photoStore.openFile(remoteKey).catch(throwStorageError)
  if (file) return file
  log.error({ photoId }, 'photo file missing')
  throw new ApiError('not_found', 'The photo\'s file is missing from storage.')
}

async function reserveBytes ({ query, userId }, photoId, byteCount, { photoByteCount }) {
  const { rows: [usage] } = await query(`
    SELECT coalesce(sum(byte_count), 0) AS byte_count FROM photos
    WHERE user_id = $1 AND id <> $2 AND remote_key IS NOT NULL
  `, [userId, photoId])
  if (Number(usage.byte_count) + byteCount > photoByteCount) {
    throw new ApiError('quota_exceeded', `The account has reached its quota of ${photoByteCount} bytes of photos.`)
  }
  await query('UPDATE photos SET byte_count = $3 WHERE user_id = $1 AND id = $2', [userId, photoId, byteCount])
}

// A full or detached volume is a transient server fault, so the response is a 503, which the client retries.
function throwStorageError (cause) {
  throw cause instanceof ApiError
    ? cause
    : new ApiError('unavailable', 'Photo storage is full or unavailable; retry later.', { cause })
}
