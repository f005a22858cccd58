import { v4 as createUuid } from 'uuid'

import { createRandomGenerator } from '../../test/signals/random.js'

/** A seeded source of random values. */
export function createRandomSource (seed) {
  const getSigned = createRandomGenerator(seed)
  const getFraction = () => (getSigned() + 1) / 2
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1))
  const pickItem = items => items[getInteger(0, items.length - 1)]

  return {
    getFraction,
    getFloat: (min, max) => min + (max - min) * getFraction(),
    getInteger,
    pickItem,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    /** A key of `weights`, with a probability proportional to its integer value. */
    pickKey: weights => pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
    /** A log-normal factor around 1, since the distribution of times is right-skewed. */
    getFactor: deviation => Math.exp(deviation * (getSigned() + getSigned() + getSigned())),
    createId: () => createUuid({ random: new Uint8Array(16).map(() => getInteger(0, 255)) })
  }
}
