import { JPEG_SIGNATURE, PHOTO_CONTENT_TYPE, uploadUrlResponseSchema } from '@beepmark/protocol'

import { createRequestError, sendRequest } from '../../account/index.js'

const TRANSFER_TIMEOUT_MS = 120_000

/** Uploads a photo's bytes and returns its remoteKey. */
export async function sendPhotoBytes ({ platform, client, signals }, { photoId, sessionId }, bytes) {
  const { remoteKey, uploadUrl } = await client.sendRequest({
    method: 'POST',
    path: '/photos/upload-url',
    body: JSON.stringify({ sessionId, photoId, contentType: PHOTO_CONTENT_TYPE }),
    responseSchema: uploadUrlResponseSchema,
    signals
  })
  // uploadUrl carries its own signature, so the access token is not sent there.
  await sendRequest(platform, {
    method: 'PUT', url: uploadUrl, body: bytes, contentType: PHOTO_CONTENT_TYPE, timeoutMs: TRANSFER_TIMEOUT_MS, signals
  })
  return remoteKey
}

export async function fetchPhotoBytes (client, photoId) {
  const bytes = await client.sendRequest({
    method: 'GET', path: `/photos/${photoId}/content`, isBinaryResponse: true, timeoutMs: TRANSFER_TIMEOUT_MS
  })
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw createRequestError('invalid_response', `The content of photo ${photoId} is not a JPEG`)
  }
  return bytes
}
