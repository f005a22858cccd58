import { getErrorCode } from '../account/index.js'
import { selectIsRunActive } from '../timer/index.js'
import { createPhotoDownloader } from './photos/photoDownloader.js'
import { createOrphanFileRemover } from './photos/removePhotoFiles.js'
import { resetInterruptedUploads } from './photos/uploadPhotos.js'
import { RETRY_SCOPES, getBackoffDelayMs, getNextTryTimeMs, hasFailedItems, releaseQueueRows } from './retries.js'
import { createConnectionState, runSyncCycle } from './syncCycle.js'
import { selectIsOnline, updateSyncState } from './syncSlice.js'

export const selectCanSync = state => selectIsOnline(state) && !selectIsRunActive(state)

/** Runs the sync cycles of one sign-in, one at a time. */
export function createSyncWorker ({ store, platform, client, database }) {
  const removeOrphanFiles = createOrphanFileRemover({ database, platform })
  const connectionState = createConnectionState(platform.clock)
  const listeners = new Set()
  // A failed reset is ignored, since a row in state 'uploading' is uploaded like any other.
  let lastCycle = resetInterruptedUploads(database).catch(() => {})
  let isCycleQueued = false
  let cycleController = null
  let retryScope = RETRY_SCOPES.elapsed
  let failureCount = 0

  function publishState (state) {
    if (!client.signal.aborted) store.dispatch(updateSyncState(state))
  }

  const reportProgress = progress => publishState({ progress })

  /** Returns the delay after which another cycle has work to retry, or Infinity. */
  async function runCycle (signals) {
    const cycleRetryScope = retryScope
    retryScope = RETRY_SCOPES.elapsed
    publishState({ isSyncing: true })
    try {
      await releaseQueueRows(database, cycleRetryScope, platform.clock.getTime())
      await runSyncCycle({ platform, client, database, signals, reportProgress }, connectionState)
      await removeOrphanFiles()
      failureCount = 0
      const lastPulledAt = new Date(platform.clock.getTime()).toISOString()
      // A cycle skips the items that are not due, so it can succeed while their pushes fail.
      const isSynced = !await hasFailedItems(database)
      publishState({ failure: null, lastPulledAt, ...isSynced && { lastSyncedAt: lastPulledAt } })
    } catch (error) {
      if (signals.some(signal => signal.aborted)) return Infinity
      failureCount++
      publishState({ failure: { errorCode: getErrorCode(error), errorMessage: error.message } })
    } finally {
      publishState({ isSyncing: false, progress: null })
    }
    return getRetryDelayMs()
  }

  async function getRetryDelayMs () {
    const itemDelayMs = await getNextTryTimeMs(database).catch(() => Infinity) - platform.clock.getTime()
    if (failureCount === 0) return Math.max(itemDelayMs, 0)
    // After a storage failure an item can stay overdue, and must not cause a busy loop.
    return Math.min(itemDelayMs > 0 ? itemDelayMs : Infinity, getBackoffDelayMs(failureCount))
  }

  async function runQueuedCycle () {
    isCycleQueued = false
    if (client.signal.aborted || !selectCanSync(store.getState())) return
    cycleController = new AbortController()
    const startMs = platform.clock.getMonotonicTime()
    const retryDelayMs = await runCycle([client.signal, cycleController.signal])
    const durationMs = platform.clock.getMonotonicTime() - startMs
    listeners.forEach(listener => listener({ retryDelayMs, durationMs }))
  }

  return {
    /**
     * Runs a cycle after the current one, and resolves when it has ended; failures go to the sync state. Offline or
     * during a timed run it does nothing, and `requestedRetryScope` applies to the next cycle.
     */
    requestCycle (requestedRetryScope = RETRY_SCOPES.elapsed) {
      retryScope = Math.max(retryScope, requestedRetryScope)
      if (!isCycleQueued) lastCycle = lastCycle.then(runQueuedCycle)
      isCycleQueued = true
      return lastCycle
    },
    /** Cancels the current cycle without incrementing any attemptCount. */
    cancelCycle: () => cycleController?.abort(),
    /** Calls `listener({ retryDelayMs, durationMs })` after each cycle. */
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    downloadPhoto: createPhotoDownloader({ platform, client, database })
  }
}
