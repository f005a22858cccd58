// Buffer count; about two seconds.
const WINDOW_LENGTH = 20
// One lost buffer raises offsetMs by about 100 ms. Jitter does not exceed MIN_GAP_MS for WINDOW_LENGTH buffers.
const MIN_GAP_MS = 70

const getMinOffsetMs = deliveries => Math.min(...deliveries.map(delivery => delivery.offsetMs))

/**
 * Maps JavaScript time to the stream's sample index. A buffer's offset is its arrival time minus the
 * stream's duration so far. Delivery delay is never negative, so the lowest recent offset is the most accurate.
 */
export function createStreamClock ({ sampleRate }) {
  let deliveries = []
  let sampleCount = 0
  let offsetMs = 0
  let gapIndex = null

  const getDurationMs = frameCount => frameCount * 1000 / sampleRate

  function addBuffer (frameCount, arrivalMs) {
    // A stalled JavaScript thread receives its buffers in a burst, of which only the last one can be on time.
    if (arrivalMs - deliveries.at(-1)?.arrivalMs < getDurationMs(frameCount) / 4) deliveries.pop()
    deliveries.push({
      startIndex: sampleCount,
      arrivalMs,
      offsetMs: arrivalMs - getDurationMs(sampleCount + frameCount)
    })
    deliveries = deliveries.slice(-2 * WINDOW_LENGTH)
    sampleCount += frameCount

    const recentDeliveries = deliveries.slice(-WINDOW_LENGTH)
    offsetMs = getMinOffsetMs(recentDeliveries)
    if (offsetMs - getMinOffsetMs(deliveries.slice(0, -WINDOW_LENGTH)) >= MIN_GAP_MS) {
      gapIndex = recentDeliveries[0].startIndex
      deliveries = recentDeliveries
    }
  }

  return {
    addBuffer,
    getSampleCount: () => sampleCount,
    getSampleIndex: timeMs => Math.round((timeMs - offsetMs) * sampleRate / 1000),
    getTime: sampleIndex => offsetMs + getDurationMs(sampleIndex),
    /** A buffer that arrives on time proves that no unreported gap precedes it. */
    isLastBufferOnTime: () => deliveries.at(-1).offsetMs - getMinOffsetMs(deliveries) < MIN_GAP_MS,
    /** The index at which audio was last lost, or null. It is known one window after the loss. */
    getGapIndex: () => gapIndex
  }
}
