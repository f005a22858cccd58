let sentinelPromise = null

export const isKeepAwakeActive = () => sentinelPromise !== null

export const keepAwake = {
  activate () {
    // The browser refuses a wake lock in a hidden tab or without a display.
    sentinelPromise ??= navigator.wakeLock.request().catch(() => null)
  },

  deactivate () {
    sentinelPromise?.then(sentinel => sentinel?.release())
    sentinelPromise = null
  }
}
