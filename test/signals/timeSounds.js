import { buildCalibration } from '../../src/timer/detection/index.js'
import { createRunEngine } from '../../src/timer/runEngine.js'
import { mixSignal, splitIntoBuffers } from './mix.js'

const getRoundedTimes = sounds => sounds.map(({ timeMs }) => 10 * Math.round(timeMs / 10))

/**
 * Mixes `sounds` (`[[startMs, samples]]`) and times them from the first sample, or with `isBeepMissing` from an
 * estimate of it. Returns the engine's result, `shotTimesMs` and `ignoredTimesMs` rounded to 10 ms as the app shows
 * them, and `firstReportMs`, the stream time at which a shot first appeared in the progress.
 */
export function timeSounds (sounds, { sampleRate, bufferLength = 4096, noiseDb, seed, isBeepMissing, ...options }) {
  const getTimeMs = index => index * 1000 / sampleRate
  const endMs = Math.max(0, ...sounds.map(([startMs, samples]) => startMs + getTimeMs(samples.length)))
  const signal = mixSignal({
    sampleRate,
    durationMs: options.durationMs ?? endMs + 100,
    sounds: sounds.map(([startMs, samples]) => ({ startMs, samples })),
    noiseDb,
    seed
  })
  const { mode = 'live', sensitivity = mode === 'live' ? 5 : 10 } = options
  const engine = createRunEngine({ sampleRate, shotMode: 'multi', latencyMs: 0, ...options, mode, sensitivity })
  if (isBeepMissing) engine.setBeepRequest(0)
  else engine.startWithoutBeep()

  let firstReportMs = null
  splitIntoBuffers(signal, bufferLength).forEach((buffer, index) => {
    engine.processSamples(buffer)
    if (engine.getProgress().shots.length > 0) firstReportMs ??= getTimeMs(index * bufferLength + buffer.length)
  })
  const hasEnded = engine.hasEnded()
  engine.endStream()
  const result = engine.getResult()
  const shotTimesMs = getRoundedTimes(result.shots)
  return { ...result, hasEnded, firstReportMs, shotTimesMs, ignoredTimesMs: getRoundedTimes(result.ignoredSounds) }
}

/** Returns the result of `buildCalibration` for `runs`, each a list of sounds for `timeSounds`. */
export function calibrateWithSounds (runs, { mode = 'live', ...options }) {
  const results = runs.map(sounds => timeSounds(sounds, { ...options, mode, isCalibration: true }))
  return buildCalibration({ mode, runs: results })
}
