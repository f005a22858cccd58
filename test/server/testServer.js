import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { startDevServer } from '../../dev/server/index.js'
import { rotateSyncEpoch } from '../../server/src/index.js'
import { createApiClient, requestJson } from './apiClient.js'
import { startServerProcess, TEST_TOKEN_SECRET } from './serverProcess.js'
import { createTestDatabase } from './testDatabase.js'

/**
 * Starts the dev server in this process, on a free port, with a temporary database and photo directory that `close`
 * removes. `options` go to startDevServer.
 */
export async function startTestServer (options) {
  const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase()
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'beepmark-photos-'))
  const removeData = () => Promise.all([dropDatabase(), rm(photoDirectory, { recursive: true, force: true })])

  const defaultOptions = { databaseUrl, photoDirectory, port: 0, tokenSecret: TEST_TOKEN_SECRET, printLine: () => {} }
  const startInstance = overrides => startDevServer({ ...defaultOptions, ...options, ...overrides })
  const server = await startInstance().catch(async error => {
    await removeData()
    throw error
  })
  const { url, database } = server

  /** Returns `{ accessToken, refreshToken, user }` of a new device; of a new user too if `email` is omitted. */
  const signIn = (email = `${randomUUID()}@example.com`) =>
    requestJson('POST', `${url}/dev/test-login`, { json: { email } })

  return {
    url,
    database,
    databaseUrl,
    photoDirectory,
    signIn,
    createClient: async email => createApiClient(url, await signIn(email)),
    /** Starts a production server process that shares the database, the photos and the tokens. The caller stops it. */
    startReplica: variables =>
      startServerProcess({ DATABASE_URL: databaseUrl, PHOTO_DIRECTORY: photoDirectory, ...variables }),
    /** Likewise, but in this process, with `overrides` for startDevServer. The caller closes it. */
    startDevReplica: startInstance,
    readSignInCode: async email =>
      (await requestJson('GET', `${url}/dev/sign-in-code?${new URLSearchParams({ email })}`)).code,
    rotateSyncEpoch: () => rotateSyncEpoch(database),
    close: () => server.close().finally(removeData)
  }
}
