import { createRandomGenerator } from '../../signals/random.js'

/** Seeded choices and ids. */
export function createRandomSource (seed) {
  const getNextRandom = createRandomGenerator(seed)
  const getFraction = () => (getNextRandom() + 1) / 2
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1))
  const pickItem = items => items[getInteger(0, items.length - 1)]

  return {
    getInteger,
    pickItem,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    /** A key of `weights`, with a probability proportional to its integer value. */
    pickKey: weights => pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
    createId: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16))
  }
}
