/**
 * Resolves with the URI of a photo's file, which is downloaded first if this device lacks it. Resolves with null if
 * there is nothing to download yet, and rejects if the transfer fails.
 */
export const downloadPhoto = photoId => async (dispatch, getState, { syncManager }) =>
  syncManager.getWorker()?.downloadPhoto(photoId) ?? null
