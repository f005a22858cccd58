import { JPEG_SIGNATURE, LIMITS } from '@beepmark/protocol'

import { ApiError } from '../http/errors.js'

/** Yields the body of the IncomingMessage `message`, and throws as soon as it is oversized or not a JPEG. */
export async function* readJpegChunks (message) {
  assertByteCount(Number(message.headers['content-length']))

  let prefix = Buffer.alloc(0)
  let byteCount = 0
  for await (const chunk of readChunks(message)) {
    byteCount += chunk.length
    assertByteCount(byteCount)
    if (prefix.length < JPEG_SIGNATURE.length) {
      prefix = Buffer.concat([prefix, chunk], Math.min(byteCount, JPEG_SIGNATURE.length))
      if (prefix.length === JPEG_SIGNATURE.length) assertSignature(prefix)
    }
    yield chunk
  }
  assertSignature(prefix)
}

async function* readChunks (message) {
  try {
    // Destroying the message would close the socket before the error response is sent.
    yield* message.iterator({ destroyOnReturn: false })
  } catch (cause) {
    throw new ApiError('invalid_request', 'The request body ended prematurely.', { cause })
  } finally {
    // Discards the rest of a refused body, since most clients read the response only after sending it.
    message.resume()
  }
}

function assertByteCount (byteCount) {
  if (byteCount > LIMITS.photoByteCount) {
    throw new ApiError('payload_too_large', `The photo exceeds ${LIMITS.photoByteCount} bytes.`)
  }
}

function assertSignature (prefix) {
  if (!prefix.equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_photo', 'The body does not start with the JPEG signature.')
  }
}
