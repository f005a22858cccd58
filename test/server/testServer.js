import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { startDevServer } from '../../dev/server/index.js'
import { rotateSyncEpoch } from '../../server/src/index.js'
import { requestJson } from './apiClient.js'
import { createTestDatabase } from './testDatabase.js'

/**
 * Starts the dev server in this process, on a free port, with a throwaway database and photo directory
 * that `close` removes. `options` go to startDevServer.
 */
export async function startTestServer (options) {
  const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase()
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'beepmark-photos-'))
  const removeData = () => Promise.all([dropDatabase(), rm(photoDirectory, { recursive: true, force: true })])

  const server = await startDevServer({ databaseUrl, photoDirectory, port: 0, printLine: () => {}, ...options }).catch(async error => {
    await removeData()
    throw error
  })
  const { url, database } = server

  return {
    url,
    database,
    databaseUrl,
    photoDirectory,
    /** Returns `{ accessToken, refreshToken, user }` of a new device; of a new user too if `email` is omitted. */
    signIn: (email = `${randomUUID()}@example.com`) => requestJson('POST', `${url}/dev/test-login`, { json: { email } }),
    readSignInCode: async email => (await requestJson('GET', `${url}/dev/sign-in-code?${new URLSearchParams({ email })}`)).code,
    rotateSyncEpoch: () => rotateSyncEpoch(database),
    close: () => server.close().finally(removeData)
  }
}
