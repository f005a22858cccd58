/** Resolves after all pending microtasks have run. */
export const flushPromises = () => new Promise(resolve => setImmediate(resolve))

/** A clock and timers that move only when the test calls `advanceTime`. */
export function createFakeClock () {
  const pendingTimers = new Map()
  let elapsedMs = 0
  let epochOffsetMs = Date.UTC(2027, 0, 7, 12)
  let nextTimerId = 1

  function findNextTimer (endMs) {
    return [...pendingTimers.values()].filter(timer => timer.dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0]
  }

  return {
    clock: {
      getTime: () => Math.round(epochOffsetMs + elapsedMs),
      getMonotonicTime: () => elapsedMs,
      /** Steps the wall clock without moving the monotonic clock or firing timers. */
      setTime (timeMs) {
        epochOffsetMs = timeMs - elapsedMs
      },
      async advanceTime (durationMs) {
        const endMs = elapsedMs + durationMs
        await flushPromises()
        for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
          pendingTimers.delete(timer.id)
          elapsedMs = Math.max(elapsedMs, timer.dueMs)
          timer.callback()
          await flushPromises()
        }
        elapsedMs = endMs
      }
    },
    timers: {
      setTimeout (callback, delayMs) {
        const id = nextTimerId++
        pendingTimers.set(id, { id, callback, dueMs: elapsedMs + delayMs })
        return id
      },
      clearTimeout (id) {
        pendingTimers.delete(id)
      }
    }
  }
}
