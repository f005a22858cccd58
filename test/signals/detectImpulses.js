import { createShotDetector } from '../../src/timer/detection/index.js'
import { mixSignal, splitIntoBuffers } from './mix.js'

/**
 * Mixes `sounds` (`[[startMs, samples]]`) and runs the shot detector on them from the first sample. Returns `impulses`,
 * each with its `timeMs` and `latencyMs`, and `shotTimesMs`, rounded to 10 ms as the app shows them. `start` overrides
 * the options of `setStart`.
 */
export function detectImpulses (
  sounds,
  { sampleRate, mode = 'live', sensitivity = 5, bufferLength = 4096, start, ...mixOptions }
) {
  const getTimeMs = index => (index * 1000) / sampleRate
  const durationMs = Math.max(0, ...sounds.map(([startMs, samples]) => startMs + getTimeMs(samples.length))) + 100
  const signal = mixSignal({
    sampleRate,
    durationMs,
    sounds: sounds.map(([startMs, samples]) => ({ startMs, samples })),
    ...mixOptions
  })
  const detector = createShotDetector({ sampleRate, mode, sensitivity })
  detector.setStart({ countFromIndex: 0, ...start })

  const impulses = splitIntoBuffers(signal, bufferLength).flatMap((buffer, bufferIndex) =>
    detector.processSamples(buffer).map(impulse => ({
      ...impulse,
      timeMs: getTimeMs(impulse.onsetIndex),
      latencyMs: getTimeMs(bufferIndex * bufferLength + buffer.length - impulse.onsetIndex)
    }))
  )
  return {
    impulses,
    shotTimesMs: impulses.filter(impulse => impulse.isShot).map(({ timeMs }) => 10 * Math.round(timeMs / 10))
  }
}
