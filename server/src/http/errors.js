import { ERROR_STATUSES } from '@beepmark/protocol'

/** An error whose `code` (a key of ERROR_STATUSES) and `message` are sent to the client. */
export class ApiError extends Error {
  constructor (code, message, { cause, retryAfterSeconds } = {}) {
    super(message, { cause })
    this.name = 'ApiError'
    this.code = code
    this.statusCode = ERROR_STATUSES[code]
    this.retryAfterSeconds = retryAfterSeconds
  }
}

export function createAccountDeletedError () {
  return new ApiError('account_deleted', 'The account has been deleted.')
}

/** Fastify's error handler: sends any error as `{ code, message }`. */
export function sendError (error, request, reply) {
  const { code, message, statusCode, retryAfterSeconds } = convertError(error, request)
  // The response stream reports this code when the client disconnects before the headers are sent.
  const isDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE'
  if (statusCode >= 500 && !isDisconnect) request.log.error({ err: error }, 'request failed')
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer')
  // Fastify would close the connection, and a client that is still sending would see a reset instead of the 413.
  if (statusCode === 413) reply.removeHeader('connection')
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds)
  return reply.code(statusCode).type('application/json').send({ code, message })
}

function convertError (error, request) {
  if (error instanceof ApiError) return error
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${request.routeOptions.bodyLimit} bytes.`)
  }
  if (error.statusCode === 415) {
    return new ApiError('unsupported_media_type', "This route does not accept the request's Content-Type.")
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return new ApiError('invalid_request', error.message)
  return new ApiError('internal_error', `Internal server error in request ${request.id}.`)
}
