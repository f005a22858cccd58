/** Returns a seeded generator of uniform numbers in [-1, 1), from a 32-bit linear congruential sequence. */
export function createRandomGenerator (seed) {
  let state = Math.imul(seed + 1, 0x9E3779B1)
  return function getNextRandom () {
    state = (Math.imul(state, 1664525) + 1013904223) | 0
    return Math.imul(state ^ (state >>> 15), 0x2C1B3C6D) / 2 ** 31
  }
}
