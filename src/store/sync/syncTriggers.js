import { RETRY_SCOPES } from './retries.js'
import { selectIsOnline, updateSyncState } from './syncSlice.js'
import { selectCanSync } from './syncWorker.js'

const SYNC_INTERVAL_MS = 60_000
const WRITE_DELAY_MS = 2000

/** Starts a cycle of `worker` now and on every later trigger. Returns the function that stops them. */
export function startSyncTriggers ({ store, platform, databaseManager, worker }) {
  const { appState, clock, connectivity, timers } = platform
  let timer = null
  let canSync = selectCanSync(store.getState())

  function clearTimer () {
    if (timer) timers.clearTimeout(timer.id)
    timer = null
  }

  function requestCycle (retryScope) {
    clearTimer()
    worker.requestCycle(retryScope)
  }

  /** Schedules a cycle within `delayMs`. A later deadline never replaces an earlier one. */
  function scheduleCycle (delayMs) {
    const dueMs = clock.getMonotonicTime() + delayMs
    if (timer && timer.dueMs <= dueMs) return
    clearTimer()
    timer = { dueMs, id: timers.setTimeout(() => requestCycle(), delayMs) }
  }

  /** SYNC_INTERVAL_MS counts from the start of a cycle, so that a request's timeout does not extend it. */
  function handleCycleEnd ({ retryDelayMs, durationMs }) {
    const intervalDelayMs = Math.max(SYNC_INTERVAL_MS - durationMs, WRITE_DELAY_MS)
    if (appState.isActive()) scheduleCycle(Math.min(retryDelayMs, intervalDelayMs))
  }

  function handleStateChange () {
    if (canSync === selectCanSync(store.getState())) return
    canSync = !canSync
    if (canSync) scheduleCycle(WRITE_DELAY_MS)
    else worker.cancelCycle()
  }

  function handleConnectivityChange (isOnline) {
    if (isOnline === selectIsOnline(store.getState())) return
    store.dispatch(updateSyncState({ isOnline }))
    if (isOnline) requestCycle(RETRY_SCOPES.exhausted)
  }

  const unsubscribeFunctions = [
    store.subscribe(handleStateChange),
    connectivity.subscribe(handleConnectivityChange),
    // Entering the foreground counts as a launch. Entering the background pushes before the OS suspends the app.
    appState.subscribe(isActive => requestCycle(isActive ? RETRY_SCOPES.exhausted : RETRY_SCOPES.elapsed)),
    databaseManager.subscribe(({ hasLocalEdit }) => hasLocalEdit && scheduleCycle(WRITE_DELAY_MS)),
    worker.subscribe(handleCycleEnd)
  ]
  requestCycle(RETRY_SCOPES.exhausted)

  return function stopSyncTriggers () {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
    clearTimer()
    worker.cancelCycle()
  }
}
