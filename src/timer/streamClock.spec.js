import { createRandomGenerator } from '../../test/signals/index.js'
import { createStreamClock } from './streamClock.js'

const SAMPLE_RATE = 48_000
const BUFFER_LENGTH = 4800
const STREAM_START_MS = 5000

/** Delivers 100 ms buffers in order; `getDelayMs(index)` is how late each one is. */
function deliverBuffers (bufferCount, getDelayMs) {
  const streamClock = createStreamClock({ sampleRate: SAMPLE_RATE })
  let arrivalMs = 0
  for (let index = 0; index < bufferCount; index++) {
    arrivalMs = Math.max(arrivalMs, STREAM_START_MS + (index + 1) * 100 + getDelayMs(index))
    streamClock.addBuffer(BUFFER_LENGTH, arrivalMs)
  }
  return streamClock
}

function createJitter (seed, maxMs = 100) {
  const getNextRandom = createRandomGenerator(seed)
  return () => (getNextRandom() + 1) / 2 * maxMs
}

test('the least delayed buffer defines the mapping between time and index', () => {
  const streamClock = deliverBuffers(10, index => index === 4 ? 0 : 60)
  expect(streamClock.getSampleIndex(STREAM_START_MS + 1500)).toBe(72_000)
  expect(streamClock.getTime(72_000)).toBe(STREAM_START_MS + 1500)
})

test.each([1, 2, 3])('reports no gap for 1 h of jitter and drift (seed %i)', seed => {
  const getJitterMs = createJitter(seed)
  expect(deliverBuffers(36_000, index => getJitterMs() + index * 0.05).getGapIndex()).toBeNull()
})

test('reports no gap when buffers queue during a stall of the JavaScript thread', () => {
  const streamClock = deliverBuffers(200, index => index >= 50 && index < 120 ? (120 - index) * 100 - 10 : 0)
  expect(streamClock.getGapIndex()).toBeNull()
})

test('reports a persistent offset step as a gap at its first buffer, and updates the mapping', () => {
  const getJitterMs = createJitter(1, 30)
  const getDelayMs = index => getJitterMs() + (index >= 50 ? 100 : 0)
  expect(deliverBuffers(55, getDelayMs).isLastBufferOnTime()).toBe(false)

  const streamClock = deliverBuffers(100, getDelayMs)
  expect([streamClock.getGapIndex(), streamClock.isLastBufferOnTime()]).toEqual([50 * BUFFER_LENGTH, true])
  expect(streamClock.getTime(0)).toBeCloseTo(STREAM_START_MS + 100, -1)
})
