import { fileURLToPath } from 'node:url'

import cors from '@fastify/cors'

import {
  connectDatabase,
  createFilePhotoStore,
  createServer,
  DEFAULT_THROTTLE_LIMITS,
  migrateDatabase
} from '../../server/src/index.js'
import { ensureDatabase, getDevDatabaseUrl } from './devDatabase.js'
import { createDevMailer } from './devMailer.js'
import { LOOPBACK_ORIGIN_PATTERN, registerDevRoutes } from './devRoutes.js'

const DEFAULT_PHOTO_DIRECTORY = fileURLToPath(new URL('../../.dev-data/photos', import.meta.url))

const DEV_SERVER_OPTIONS = {
  tokenSecret: 'beepmark-development-token-secret',
  throttleLimits: Object.fromEntries(Object.keys(DEFAULT_THROTTLE_LIMITS).map(name => [name, Infinity])),
  logging: { level: 'warn' }
}

/**
 * Starts the real API with a mailer that prints each code, the /dev routes, CORS for loopback origins and
 * no throttles. Other options go to createServer. Returns `{ url, database, close }`.
 */
export async function startDevServer ({
  databaseUrl = getDevDatabaseUrl(),
  host = '127.0.0.1',
  port = 3000,
  photoDirectory = DEFAULT_PHOTO_DIRECTORY,
  printLine = console.log,
  ...serverOptions
} = {}) {
  await ensureDatabase(databaseUrl)
  await migrateDatabase(databaseUrl)

  const photoStore = await createFilePhotoStore(photoDirectory)
  const mailer = createDevMailer(printLine)
  const database = connectDatabase(databaseUrl)
  const server = await createServer({ ...DEV_SERVER_OPTIONS, database, mailer, photoStore, ...serverOptions })
  await server.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after']
  })
  await server.register(registerDevRoutes, { mailer })

  async function closeServer () {
    const closing = server.close()
    // Browsers open spare connections, which would delay the exit by the whole grace period.
    server.server.closeAllConnections()
    await closing
    await database.close()
  }

  try {
    await server.listen({ host, port })
  } catch (error) {
    await closeServer()
    throw error
  }
  return { url: server.listeningOrigin, database, close: closeServer }
}
