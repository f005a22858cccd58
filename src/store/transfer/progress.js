import { createCodedError } from '../../tools/errors.js'

const YIELD_INTERVAL_MS = 100

/**
 * Returns the progress callback for a long task. At intervals it calls `onProgress({ progress })` and yields to the
 * event loop, so that the screen renders and takes input. It throws an error with code 'cancelled' once `signal` is
 * aborted.
 */
export function createProgressReporter ({ clock }, { onProgress, signal } = {}) {
  let lastYieldMs = -Infinity

  return async function reportProgress (fraction) {
    if (clock.getMonotonicTime() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.({ progress: fraction })
      await new Promise(resolve => setTimeout(resolve))
      lastYieldMs = clock.getMonotonicTime()
    }
    if (signal?.aborted) throw createCodedError('cancelled', 'The transfer was cancelled')
  }
}
