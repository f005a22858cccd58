import { ENTITIES } from '@beepmark/protocol'

import { restoreAccount } from '../../src/store/account/index.js'
import { getPhotoPath, runTransaction, savePhotoFile } from '../../src/store/db/index.js'
import { createStore } from '../../src/store/index.js'
import { getSyncSummary, selectSyncState, startSync, syncNow } from '../../src/store/sync/index.js'
import { buildRun, buildSession, createFakePlatform, flushPromises } from '../fakes/index.js'
import { buildJpegBytes } from '../server/pushItems.js'
import { createAppProcess } from './appProcess.js'

export const DEFAULT_EMAIL = 'shooter@example.com'

/**
 * A phone that runs the app's real store against `server`, the mock or a real one. Its storage outlives `restartApp()`,
 * and its wall clock is the server's fake clock plus `clockSkewMs`. It syncs on `syncNow()` only, unless `hasTriggers`
 * is set.
 */
export async function createTestDevice (
  server,
  { email = DEFAULT_EMAIL, isSignedIn = true, hasTriggers = false, ...platformOverrides } = {}
) {
  const {
    clock = { getTime: Date.now, getMonotonicTime: () => performance.now() },
    timers = { setTimeout, clearTimeout }
  } = server
  const platform = createFakePlatform({
    apiUrl: server.url,
    fetch: server.fetch ?? fetch,
    clock: { ...clock, getTime: () => clock.getTime() + device.clockSkewMs },
    timers,
    ...platformOverrides
  })
  let stopSync = null

  const device = {
    platform,
    clockSkewMs: 0,
    appProcess: null,
    store: null,

    async restartApp () {
      device.appProcess?.killProcess()
      stopSync?.()
      device.appProcess = createAppProcess(platform)
      device.store = createStore(device.appProcess.platform)
      stopSync = hasTriggers ? device.dispatch(startSync()) : null
      await device.dispatch(restoreAccount())
      await flushPromises()
    },

    dispatch: action => device.store.dispatch(action),
    syncNow: () => device.dispatch(syncNow()),
    getDatabase: () => device.dispatch((dispatch, getState, { databaseManager }) => databaseManager.getDatabase()),
    getSyncState: () => selectSyncState(device.store.getState()),
    getSyncSummary: () => getSyncSummary(device.getDatabase()),
    getRecord: (entity, id) => device.getDatabase().getRecord(entity, id),
    readTable: tableName => device.getDatabase().query(`SELECT * FROM ${tableName}`),
    saveRecord: (entity, fields) =>
      device.dispatch(runTransaction(transaction => transaction.saveRecord(entity, fields))),
    deleteRecord: (entity, record) =>
      device.dispatch(runTransaction(transaction => transaction.deleteRecords(entity, [record.id]))),
    getPhotoPath: photoId => getPhotoPath(device.getDatabase().userId, photoId),

    /** Every non-deleted record, by entity and in order of id. */
    async readLog () {
      const recordLists = await Promise.all(
        ENTITIES.map(entity => device.getDatabase().findRecords(entity, '1 ORDER BY id'))
      )
      return Object.fromEntries(ENTITIES.map((entity, index) => [entity, recordLists[index]]))
    },

    /** Saves a session with `runCount` runs, and returns `{ session, runs }`. */
    addSession: ({ runCount = 1, ...fields } = {}) =>
      device.dispatch(
        runTransaction(transaction => {
          const [session] = transaction.insertRecords('session', [buildSession(fields)])
          const runs = transaction.insertRecords(
            'run',
            Array.from({ length: runCount }, () => buildRun({ sessionId: session.id }))
          )
          return { session, runs }
        })
      ),

    async addPhoto (sessionId, bytes = buildJpegBytes()) {
      const id = platform.createId()
      await platform.files.writeBytes(device.getPhotoPath(id), bytes)
      return device.dispatch(
        runTransaction(transaction => {
          savePhotoFile(transaction, id)
          return transaction.saveRecord('photo', { id, sessionId, width: 2048, height: 1536 })
        })
      )
    }
  }

  if (isSignedIn) await platform.secureTokenStore.save(await server.signIn(email))
  await device.restartApp()
  return device
}

/** Runs "Sync now" on each device in turn. */
export async function syncDevices (...devices) {
  for (const device of devices) await device.syncNow()
}
