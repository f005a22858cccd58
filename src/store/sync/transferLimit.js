// After a response within FAST_RESPONSE_MS, a request of twice the size still completes within the 15 s timeout.
const FAST_RESPONSE_MS = 4000

/** The size of the next push batch or pull page. A timeout halves it; a fast response doubles it up to `maxSize`. */
export function createTransferLimit (clock, maxSize) {
  let limit = maxSize

  return {
    getSize: () => limit,
    /** Returns the result of `sendRequest()`, which transfers `size` units. */
    async measureRequest (size, sendRequest) {
      const startMs = clock.getMonotonicTime()
      try {
        const response = await sendRequest()
        if (clock.getMonotonicTime() - startMs < FAST_RESPONSE_MS) limit = Math.min(2 * limit, maxSize)
        return response
      } catch (error) {
        if (error.code === 'timeout') limit = Math.ceil(size / 2)
        throw error
      }
    }
  }
}
