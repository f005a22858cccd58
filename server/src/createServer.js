import { randomUUID } from 'node:crypto'

import { healthResponseSchema } from '@beepmark/protocol'
import helmet from '@fastify/helmet'
import Fastify from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'

import { authenticateDevice } from './accounts/devices.js'
import { registerAccountRoutes } from './accounts/routes.js'
import { DEFAULT_THROTTLE_LIMITS } from './accounts/throttles.js'
import { ApiError, sendError } from './http/errors.js'
import { registerGracefulShutdown } from './http/gracefulShutdown.js'
import { createLoggingOptions } from './http/logging.js'
import { registerOpenApi } from './http/openApi.js'
import { startMaintenance } from './maintenance.js'
import { registerPhotoRoutes } from './photos/routes.js'
import { createSigner } from './signer.js'
import { registerSyncRoutes } from './sync/routes.js'

/** Per account. recordCount includes tombstones; ten years of training are about 42,000 records. */
const DEFAULT_QUOTA = { recordCount: 500_000, photoCount: 20_000, photoByteCount: 10 * 1024 ** 3 }

const HTTP_OPTIONS = {
  bodyLimit: 4096,
  // Longer than the app's 120 s timeout for a photo transfer.
  requestTimeout: 130_000,
  connectionTimeout: 130_000,
  // By default one such key fails the whole body, and so every other item of a push.
  onProtoPoisoning: 'remove',
  onConstructorPoisoning: 'remove',
  // During shutdown, a request on an open connection is still served.
  return503OnClosing: false,
  frameworkErrors: sendError,
  genReqId: () => randomUUID()
}

/**
 * Builds the API as a Fastify instance that is not yet listening. The caller closes `database` after the server.
 *
 * @param options.database from connectDatabase, already migrated
 * @param options.mailer `{ sendSignInCode({ email, code, lifetimeMinutes }) }`
 * @param options.photoStore from createFilePhotoStore
 * @param options.tokenSecret signs tokens and codes; equal on every replica
 * @param options.publicUrl the base of upload URLs, without a trailing slash; defaults to the listening address
 * @param options.trustedProxies IP addresses and CIDR ranges whose X-Forwarded-For header is trusted
 * @param options.logging pino's `{ level, stream }`
 */
export async function createServer ({
  database, mailer, photoStore, tokenSecret, publicUrl, trustedProxies = [], throttleLimits, quota, logging
}) {
  const server = Fastify({
    ...HTTP_OPTIONS,
    ...createLoggingOptions(logging),
    trustProxy: trustedProxies.length > 0 && trustedProxies
  })
  const services = {
    database,
    mailer,
    photoStore,
    publicUrl,
    log: server.log,
    signer: await createSigner(tokenSecret),
    throttleLimits: { ...DEFAULT_THROTTLE_LIMITS, ...throttleLimits },
    quota: { ...DEFAULT_QUOTA, ...quota }
  }

  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(serializerCompiler)
  server.removeContentTypeParser('text/plain')
  // Many clients send Content-Type: application/json with every request, and Fastify would refuse the empty body.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true })
  server.setErrorHandler(sendError)
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path.')
  })

  registerGracefulShutdown(server)
  await server.register(helmet)
  await registerOpenApi(server)
  await server.register(registerApiRoutes, { services })

  let stopMaintenance
  server.addHook('onListen', async () => {
    stopMaintenance = startMaintenance(services)
  })
  server.addHook('onClose', async () => stopMaintenance?.())
  return server
}

async function registerApiRoutes (server, { services }) {
  server.decorateRequest('device', null)
  // A route requires an access token unless it opts out, and the check precedes reading the body.
  server.addHook('preParsing', async (request, reply) => {
    reply.header('cache-control', 'no-store')
    if (!request.routeOptions.config.isPublic) {
      request.device = await authenticateDevice(services, request.headers.authorization)
    }
  })

  server.get('/health', {
    config: { isPublic: true },
    schema: { summary: 'Check that PostgreSQL answers', response: { 200: healthResponseSchema } }
  }, async () => {
    await services.database.query('SELECT 1')
    return { status: 'ok' }
  })

  await server.register(registerAccountRoutes, { services })
  await server.register(registerSyncRoutes, { services })
  await server.register(registerPhotoRoutes, { services })
}
