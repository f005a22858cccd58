// Seeded synthetic audio for tests. Every generator returns a Float32Array.
export { getSampleCount, normalizePeak } from './levels.js'
export { mixSignal, splitIntoBuffers } from './mix.js'
export { createRandomGenerator } from './random.js'
export {
  CLICK_RESONANCES_HZ,
  IMPULSE_GENERATORS,
  createClick,
  createDampedSine,
  createImpulse,
  createNoise,
  createReverberantShot,
  createTone,
  createVowel,
  createWind
} from './sounds.js'
