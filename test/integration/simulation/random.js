import { createRandomSource } from '../../../dev/demoData/randomSource.js'

/** A seeded random source with the weighted choices that the simulation needs. */
export function createChoiceSource (seed) {
  const random = createRandomSource(seed)

  return {
    ...random,
    getBoolean: (probability = 0.5) => random.getFraction() < probability,
    /** A key of `weights`, with a probability proportional to its integer value. */
    pickKey: weights => random.pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)))
  }
}
