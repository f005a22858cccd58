import { getAmplitude, getSampleCount, normalizePeak } from './levels.js'
import { createRandomGenerator } from './random.js'

// Global lookups are slow inside Jest's sandbox, and these run once per sample.
const { PI, exp, min, sin } = Math

function generateSamples (sampleRate, durationMs, getSample) {
  const samples = new Float32Array(getSampleCount(durationMs, sampleRate))
  for (let index = 0; index < samples.length; index++) samples[index] = getSample(index * 1000 / sampleRate)
  return samples
}

function applyLowPass (samples, sampleRate, cutoffHz) {
  const coefficient = 1 - exp(-2 * PI * cutoffHz / sampleRate)
  let output = 0
  return samples.map(sample => (output += coefficient * (sample - output)))
}

/** White noise whose magnitude never exceeds `peakDb`. */
export function createNoise ({ sampleRate, durationMs, peakDb = -60, seed = 1 }) {
  const getNextRandom = createRandomGenerator(seed)
  const amplitude = getAmplitude(peakDb)
  return generateSamples(sampleRate, durationMs, () => amplitude * getNextRandom())
}

/** A sine with linear fades. Spread START_TONE or PAR_TONE into the options for the app's tones. */
export function createTone ({ sampleRate, frequencyHz, durationMs, peakDb = -12, fadeMs = 2 }) {
  const amplitude = getAmplitude(peakDb)
  return generateSamples(sampleRate, durationMs, timeMs => {
    const fadeGain = min(1, timeMs / fadeMs, (durationMs - timeMs) / fadeMs)
    return amplitude * fadeGain * sin(2 * PI * frequencyHz * timeMs / 1000)
  })
}

/** A clap or trigger click: noise that starts at the first sample and decays with the time constant `decayMs`. */
export function createImpulse ({ sampleRate, peakDb = -6, decayMs = 6, seed = 1 }) {
  const getNextRandom = createRandomGenerator(seed)
  return normalizePeak(
    generateSamples(sampleRate, 10 * decayMs, timeMs => getNextRandom() * exp(-timeMs / decayMs)),
    peakDb
  )
}

/** One resonance that decays with the time constant `decayMs`. */
export function createDampedSine ({ sampleRate, peakDb = -6, frequencyHz = 1000, decayMs = 4 }) {
  const getSample = timeMs => sin(2 * PI * frequencyHz * timeMs / 1000) * exp(-timeMs / decayMs)
  return normalizePeak(generateSamples(sampleRate, 10 * decayMs, getSample), peakDb)
}

/** The resonances of three different parts, for `createClick`. */
export const CLICK_RESONANCES_HZ = {
  hammer: [1150, 2300, 3350, 4100, 5200, 6700],
  slide: [800, 1850, 2800, 3700, 4750, 7300],
  holster: [600, 1350, 2550, 3050, 5700, 6200]
}

/** A metallic click: a short impulse with resonances at `resonancesHz`. Each `seed` gives a variation. */
export function createClick ({ sampleRate, peakDb = -20, resonancesHz = CLICK_RESONANCES_HZ.hammer, seed = 1 }) {
  const getNextRandom = createRandomGenerator(seed)
  const modes = resonancesHz.map(frequencyHz => ({ frequencyHz, gain: 0.25 + 0.08 * getNextRandom() }))
  return normalizePeak(generateSamples(sampleRate, 80, timeMs => {
    const resonance = modes.reduce((sum, mode) => sum + mode.gain * sin(2 * PI * mode.frequencyHz * timeMs / 1000), 0)
    return getNextRandom() * exp(-timeMs / 2) + resonance * exp(-timeMs / 8)
  }), peakDb)
}

/** Generators of impulses with very different shapes. Each takes `sampleRate`, `peakDb`, `seed` and `size`, 1 to 25. */
export const IMPULSE_GENERATORS = {
  clap: ({ size, ...options }) => createImpulse({ ...options, decayMs: size }),
  dampedSine: ({ size, ...options }) => createDampedSine({ ...options, frequencyHz: 100 + 200 * size }),
  burst: ({ size, ...options }) => normalizePeak(createNoise({ ...options, durationMs: size }), options.peakDb),
  spike: ({ peakDb }) => normalizePeak(Float32Array.of(1), peakDb)
}

/**
 * An indoor shot: an impulse, then a low-pass tail that starts `tailDb` below it and decays by 60 dB in `rt60Ms`.
 * `mixSignal` clips it if `peakDb` is above 0.
 */
export function createReverberantShot ({ sampleRate, peakDb = 6, rt60Ms = 1000, tailDb = -10, seed = 1 }) {
  const getNextRandom = createRandomGenerator(seed + 1)
  const decay = generateSamples(
    sampleRate,
    rt60Ms,
    timeMs => getNextRandom() * min(1, timeMs / 10) * getAmplitude((-60 * timeMs) / rt60Ms)
  )
  const tail = normalizePeak(applyLowPass(decay, sampleRate, 3000), tailDb)
  const direct = createImpulse({ sampleRate, peakDb: 0, seed })
  return normalizePeak(tail.map((sample, index) => sample + (direct[index] ?? 0)), peakDb)
}

/** Wind noise: a signal below 100 Hz with a rising and falling envelope. */
export function createWind ({ sampleRate, durationMs, peakDb = -10, seed = 1 }) {
  const getNextRandom = createRandomGenerator(seed)
  const noise = generateSamples(sampleRate, durationMs, timeMs => getNextRandom() * sin(PI * timeMs / durationMs))
  return normalizePeak(applyLowPass(applyLowPass(noise, sampleRate, 100), sampleRate, 100), peakDb)
}

/** A spoken vowel: harmonics of `pitchHz` up to 3 kHz, with a 25 ms attack and a 60 ms release. */
export function createVowel ({ sampleRate, durationMs = 220, pitchHz = 140, peakDb = -12 }) {
  return normalizePeak(generateSamples(sampleRate, durationMs, timeMs => {
    let sum = 0
    for (let harmonic = 1; harmonic * pitchHz < 3000; harmonic++) {
      sum += sin((2 * PI * harmonic * pitchHz * timeMs) / 1000) / harmonic
    }
    return sum * min(1, timeMs / 25, (durationMs - timeMs) / 60)
  }), peakDb)
}
