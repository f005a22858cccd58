/** Time after a shot's onset in which no other impulse counts, by mode. */
export const REFRACTORY_MS = Object.freeze({ live: 80, dry: 150 })

/** Returns the peak level in dBFS that an impulse must exceed at `sensitivity` (1 to 10). */
export function getThresholdDb (sensitivity) {
  return -6 - (sensitivity - 1) * 4
}

/** An impulse up to this far below the threshold is a near miss. */
export const NEAR_MISS_DB = 6
