import {
  createDampedSine,
  createImpulse,
  createReverberantShot,
  createTone,
  createVowel,
  createWind,
  mixSignal,
  splitIntoBuffers
} from '../../../test/signals/index.js'
import { START_TONE } from '../tones.js'
import { createBeepDetector } from './index.js'

const BEEP_MS = 403.6

describe.each([16_000, 44_100, 48_000])('at %i Hz', sampleRate => {
  const createBeep = options => createTone({ ...START_TONE, sampleRate, ...options })

  function findBeepMs (sounds, bufferLength = 4096) {
    const detector = createBeepDetector({ sampleRate })
    const signal = mixSignal({
      sampleRate,
      durationMs: 950,
      sounds: sounds.map(([startMs, samples]) => ({ startMs, samples }))
    })
    const onsetIndex = splitIntoBuffers(signal, bufferLength).map(detector.processSamples).at(-1)
    return onsetIndex === null ? null : onsetIndex * 1000 / sampleRate
  }

  test.each([-45, -12, 3, 30])('finds a beep of %i dBFS within 1 ms, whatever the buffer size', peakDb => {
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
    ["another timer's beep across its start", () => [250, createBeep({ frequencyHz: 2400 })]]
  ])('finds the beep within 2 ms despite %s', (_, createSound) => {
    expect(Math.abs(findBeepMs([createSound(), [BEEP_MS, createBeep()]]) - BEEP_MS)).toBeLessThan(2)
  })

  test.each([667, 1000, 1500, 1900, 2048, 2100, 2500, 4000])('ignores a clipped tone of %i Hz', frequencyHz => {
    expect(findBeepMs([[BEEP_MS, createBeep({ frequencyHz, peakDb: 3 })]])).toBeNull()
  })

  test.each([
    ['silence', () => new Float32Array()],
    ['a vowel with a harmonic at its pitch', () => createVowel({ sampleRate, pitchHz: 250, durationMs: 400 })],
    ['a shot', () => createReverberantShot({ sampleRate })],
    ['steel that rings at its pitch', () => createDampedSine({ sampleRate, frequencyHz: 2000, decayMs: 60 })],
    ['a short chirp at its pitch', () => createBeep({ durationMs: 40 })]
  ])('finds no beep in %s', (_, createSound) => {
    expect(findBeepMs([[100, createSound()]])).toBeNull()
  })
})
