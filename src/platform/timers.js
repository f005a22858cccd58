import BackgroundTimer from 'react-native-background-timer'

import { clock } from './clock.js'

// On iOS the library calls dispatch_after, which may fire up to 10% late. A longer timeout is therefore a chain of
// native timeouts, each of which expires before the deadline even with that leeway.
const MAX_DIRECT_DELAY_MS = 50
const CHAINED_DELAY_FACTOR = 0.9

export const timers = {
  setTimeout (callback, delayMs) {
    const deadlineMs = clock.getMonotonicTime() + delayMs
    const timeout = { nativeId: null }

    function scheduleNativeTimeout () {
      const remainingMs = Math.max(0, deadlineMs - clock.getMonotonicTime())
      timeout.nativeId = remainingMs > MAX_DIRECT_DELAY_MS
        ? BackgroundTimer.setTimeout(scheduleNativeTimeout, Math.floor(remainingMs * CHAINED_DELAY_FACTOR))
        : BackgroundTimer.setTimeout(callback, Math.ceil(remainingMs))
    }

    scheduleNativeTimeout()
    return timeout
  },
  clearTimeout: timeout => BackgroundTimer.clearTimeout(timeout?.nativeId)
}
