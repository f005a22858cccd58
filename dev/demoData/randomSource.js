import { v4 as createUuid } from 'uuid'

import { createRandomGenerator } from '../../test/signals/random.js'

/** Seeded random values of the kinds that a training log needs. */
export function createRandomSource (seed) {
  const getSigned = createRandomGenerator(seed)
  const getFraction = () => (getSigned() + 1) / 2
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1))

  return {
    getFraction,
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
    /** A log-normal factor around 1, since the distribution of times is right-skewed. */
    getFactor: deviation => Math.exp(deviation * (getSigned() + getSigned() + getSigned())),
    createId: () => createUuid({ random: new Uint8Array(16).map(() => getInteger(0, 255)) })
  }
}
