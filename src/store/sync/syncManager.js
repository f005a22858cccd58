import { selectUser } from '../account/index.js'
import { startSyncTriggers } from './syncTriggers.js'
import { createSyncWorker } from './syncWorker.js'

/** Gives each sign-in its own sync worker, so that no cycle or download outlives its user. */
export function createSyncManager (store, { platform, databaseManager, apiClientManager }) {
  const workersByClient = new WeakMap()

  /** The signed-in user's worker, or null. */
  function getWorker () {
    const client = apiClientManager.getClient()
    if (!client || selectUser(store.getState())?.id !== client.userId) return null
    if (!workersByClient.has(client)) {
      workersByClient.set(
        client,
        createSyncWorker({ store, platform, client, database: databaseManager.getDatabase() })
      )
    }
    return workersByClient.get(client)
  }

  /** Keeps the triggers running for whoever is signed in. Returns the function that stops them. */
  function startTriggers () {
    let worker = null
    let stopWorkerTriggers = null

    function updateTriggers () {
      if (worker === getWorker()) return
      worker = getWorker()
      stopWorkerTriggers?.()
      stopWorkerTriggers = worker && startSyncTriggers({ store, platform, databaseManager, worker })
    }

    const unsubscribe = store.subscribe(updateTriggers)
    updateTriggers()
    return function stopTriggers () {
      unsubscribe()
      stopWorkerTriggers?.()
    }
  }

  return { getWorker, startTriggers }
}
