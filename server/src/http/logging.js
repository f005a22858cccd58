import { LogController } from 'fastify'

import { ApiError } from './errors.js'

// The messages of PostgreSQL, SMTP and socket errors quote values, email addresses and IP addresses.
const ERROR_TYPES_WITH_SAFE_MESSAGES = [ApiError, TypeError, RangeError, ReferenceError]

/** Logs one line per request. It names the route pattern, never the URL, which can hold an upload token. */
class RequestLogController extends LogController {
  incomingRequest () {}

  requestCompleted (error, request, reply) {
    reply.log.info(
      { req: request, res: reply, durationMs: Math.round(reply.elapsedTime), err: error ?? undefined },
      'request completed'
    )
  }

  // Fastify's default messages for the next two events quote the URL.
  replyAlreadySent (error, request, reply) {
    reply.log.warn({ req: request }, 'reply already sent')
  }

  headersAlreadySent (error, request, reply) {
    this.replyAlreadySent(error, request, reply)
  }
}

/** Fastify's logging options. `level` and `stream` are pino's. */
export function createLoggingOptions ({ level = 'info', stream } = {}) {
  return {
    logController: new RequestLogController(),
    logger: {
      level,
      stream,
      serializers: {
        req: request => ({ method: request.method, route: request.routeOptions.url }),
        err: serializeError
      }
    }
  }
}

function serializeError (error) {
  const { code, syscall, constraint, responseCode, stack, cause } = error
  return {
    type: error.constructor.name,
    message: ERROR_TYPES_WITH_SAFE_MESSAGES.some(type => error instanceof type) ? error.message : undefined,
    code,
    syscall,
    constraint,
    responseCode,
    stack: stack?.match(/(?<=^ {4}at ).*/gm),
    cause: cause instanceof Error ? serializeError(cause) : undefined
  }
}
