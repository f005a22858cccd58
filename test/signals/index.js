// Seeded synthetic audio for tests. Every generator returns a Float32Array.
export { getSampleCount, normalizePeak } from './levels.js'
export { mixSignal, splitIntoBuffers } from './mix.js'
export { createRandomGenerator } from './random.js'
export {
  createDampedSine,
  createImpulse,
  createNoise,
  createReverberantShot,
  createTone,
  createVowel,
  createWind
} from './sounds.js'
