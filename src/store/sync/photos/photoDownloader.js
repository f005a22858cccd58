import { getPhotoPath, savePhotoFile } from '../../db/index.js'
import { fetchPhotoBytes } from './photoTransfer.js'

/** Returns `downloadPhoto(photoId)`. Concurrent calls for one photo share one transfer. */
export function createPhotoDownloader ({ platform: { files }, client, database }) {
  const downloadsByPhotoId = new Map()

  async function loadPhotoUri (photoId) {
    const path = getPhotoPath(database.userId, photoId)
    const storedUri = await files.getUri(path)
    if (storedUri || !(await database.getRecord('photo', photoId))?.remoteKey) return storedUri

    const bytes = await fetchPhotoBytes(client, photoId)
    // Inside the transaction the write cannot overlap a purge or a sign-out, either of which would orphan the file.
    await database.runTransaction(async transaction => {
      const photo = await transaction.getRecord('photo', photoId)
      if (!photo) return
      await files.writeBytes(path, bytes)
      savePhotoFile(transaction, photoId, photo.remoteKey ? 'uploaded' : 'local')
    })
    return files.getUri(path)
  }

  return function downloadPhoto (photoId) {
    if (!downloadsByPhotoId.has(photoId)) {
      downloadsByPhotoId.set(photoId, loadPhotoUri(photoId).finally(() => downloadsByPhotoId.delete(photoId)))
    }
    return downloadsByPhotoId.get(photoId)
  }
}
