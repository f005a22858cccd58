import {
  createDampedSine,
  createImpulse,
  createReverberantShot,
  createTone,
  createVowel,
  createWind,
  getSampleCount,
  mixSignal,
  splitIntoBuffers
} from '../../test/signals/index.js'
import { createTimeZeroFinder } from './timeZero.js'
import { START_TONE } from './tones.js'

const REQUEST_MS = 300
const BEEP_MS = 403.6
const REFLECTIONS = [[0, 1], [7.3, -0.4], [18.1, 0.35], [33.7, 0.3], [61.2, -0.2], [104.9, 0.15]]

describe.each([16_000, 44_100, 48_000])('at %i Hz', sampleRate => {
  const createBeep = options => createTone({ ...START_TONE, sampleRate, ...options })
  const createTruncatedBeep = droppedMs => createBeep().fill(0, 0, getSampleCount(droppedMs, sampleRate))
  const addReflections = (startMs, samples) =>
    REFLECTIONS.map(([delayMs, gain]) => [startMs + delayMs, samples.map(sample => sample * gain)])

  /** Returns time zero in milliseconds, or null if it is estimated. */
  function findBeepMs (sounds, bufferLength = 4096) {
    const onStart = jest.fn()
    const finder = createTimeZeroFinder({ sampleRate, onStart, onSamples () {} })
    const signal = mixSignal({
      sampleRate,
      durationMs: 1600,
      sounds: sounds.map(([startMs, samples]) => ({ startMs, samples }))
    })
    finder.setBeepRequest(getSampleCount(REQUEST_MS, sampleRate))
    splitIntoBuffers(signal, bufferLength).forEach(finder.processSamples)
    expect(onStart).toHaveBeenCalledTimes(1)
    return finder.isEstimated() ? null : onStart.mock.lastCall[0].zeroIndex * 1000 / sampleRate
  }

  test.each([-45, -12, 3, 30])('finds a beep of %i dBFS within 1 ms at any buffer size', peakDb => {
    const sounds = [[BEEP_MS, createBeep({ peakDb })]]
    expect(Math.abs(findBeepMs(sounds) - BEEP_MS)).toBeLessThan(1)
    expect(findBeepMs(sounds, 37)).toBe(findBeepMs(sounds))
  })

  test.each([
    ['speech before it', () => [100, createVowel({ sampleRate, pitchHz: 200, peakDb: -3 })]],
    ['speech across its start', () => [300, createVowel({ sampleRate, peakDb: -6 })]],
    ['wind', () => [0, createWind({ sampleRate, durationMs: 900, peakDb: -3 })]],
    ['a shot before it', () => [250, createReverberantShot({ sampleRate })]],
    ['a shot that covers its start', () => [390, createReverberantShot({ sampleRate, peakDb: 20, rt60Ms: 500 })]],
    ['a shot during it', () => [450, createImpulse({ sampleRate, peakDb: 18 })]],
    ['a shot that covers its end', () => [630, createReverberantShot({ sampleRate })]],
    ['a 2400 Hz tone across its start', () => [250, createBeep({ frequencyHz: 2400 })]]
  ])('finds the beep within 2 ms despite %s', (_, createSound) => {
    expect(Math.abs(findBeepMs([createSound(), [BEEP_MS, createBeep()]]) - BEEP_MS)).toBeLessThan(2)
  })

  test.each([20, 40])('ignores a tone of the same frequency that is %i dB weaker', attenuationDb => {
    for (const [otherDelayMs, latencyMs] of [[-100, 20], [-100, 140], [-100, 400], [10, 150], [10, 400], [500, 60]]) {
      const beepMs = findBeepMs([
        [REQUEST_MS + otherDelayMs, createBeep({ peakDb: -6 - attenuationDb })],
        [REQUEST_MS + latencyMs, createBeep({ peakDb: -6 })]
      ])
      expect(Math.abs(beepMs - REQUEST_MS - latencyMs)).toBeLessThan(2)
    }
  })

  test.each([0, 30, 75, 150])('finds the start of a beep whose first %i ms were dropped', droppedMs => {
    const beep = createTruncatedBeep(droppedMs)
    expect(Math.abs(findBeepMs([[BEEP_MS, beep]]) - BEEP_MS)).toBeLessThan(3)
    expect(Math.abs(findBeepMs(addReflections(BEEP_MS, beep)) - BEEP_MS)).toBeLessThan(3)
  })

  test.each([
    ['the only tone precedes the request', () => [[REQUEST_MS - 100, createBeep()]]],
    ['a second tone is about as loud', () => [[BEEP_MS, createBeep()], [1000, createBeep({ peakDb: -16 })]]],
    ['a late tone is louder', () => [[BEEP_MS, createBeep({ peakDb: -40 })], [1100, createBeep()]]],
    ['200 ms of the beep were dropped', () => [[BEEP_MS, createTruncatedBeep(200)]]]
  ])('marks the start as estimated when %s', (_, createSounds) => {
    expect(findBeepMs(createSounds())).toBeNull()
  })

  test.each([667, 1000, 1500, 1900, 2048, 2100, 2500, 4000])('ignores a clipped tone of %i Hz', frequencyHz => {
    expect(findBeepMs([[BEEP_MS, createBeep({ frequencyHz, peakDb: 3 })]])).toBeNull()
  })

  test.each([
    ['silence', () => new Float32Array()],
    ['a vowel with a 2 kHz harmonic', () => createVowel({ sampleRate, pitchHz: 250, durationMs: 400 })],
    ['a shot', () => createReverberantShot({ sampleRate })],
    ['a 2 kHz steel resonance', () => createDampedSine({ sampleRate, frequencyHz: 2000, decayMs: 60 })],
    ['a 40 ms tone', () => createBeep({ durationMs: 40 })]
  ])('finds no beep in %s', (_, createSound) => {
    expect(findBeepMs([[BEEP_MS, createSound()]])).toBeNull()
  })
})
