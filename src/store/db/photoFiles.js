export const getPhotoDirectory = userId => `photos/${userId}`

/** The path of a photo's file, relative to the document directory. */
export const getPhotoPath = (userId, photoId) => `${getPhotoDirectory(userId)}/${photoId}.jpg`

/** Records that this device holds a photo's file. Sync uploads each file whose `uploadState` is 'local'. */
export function savePhotoFile (transaction, photoId, uploadState = 'local') {
  transaction.replaceRows('photoFiles', [{
    photoId,
    localUri: getPhotoPath(transaction.userId, photoId),
    uploadState,
    state: uploadState === 'uploaded' ? 'synced' : 'pending'
  }])
}
