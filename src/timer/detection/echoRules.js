// Tells the next shot from an echo of the previous one, mainly by its drop in level from that shot.
import { convertAmplitudeToDb } from './units.js'
import { getTimbreDistance } from './waveform.js'

/** How long after a shot its echoes can arrive: from across a range, or in a room at home. */
export const MAX_ECHO_DELAY_MS = Object.freeze({ live: 1500, dry: 400 })

// Few trigger fingers are faster than this, but a near wall is, and its echo can be as loud as the shot.
const FAST_SPLIT_MS = 125
const MAX_FAST_DROP_DB = 3
const MIN_FAST_RISE_DB = 8
// Up to this split, just outside the refractory window, equal loudness alone is enough.
const GUARANTEED_SPLIT_MS = 100
const EQUAL_PEAK_TOLERANCE_DB = 1
// Consecutive shots of a recorded string differ by up to 0.10.
const MAX_TIMBRE_DISTANCE = 0.12
// Muzzle blast is directional, so behind the shooter an echo can be the louder one. Walls that return so much also leave a tail.
const MAX_ECHO_GAIN_DB = 5
const MAX_LOUD_ECHO_RISE_DB = 30

// An echo arrives within the shot's tail. The higher an impulse rises above that tail, and the later, the quieter it may be.
const DROP_PER_RISE_DB = 0.42
const DROP_DB_PER_MS = 0.045
const OVERLOADED_DROP_DB_PER_MS = 0.005
const MAX_DELAY_DROP_DB = 6

// A lone reflection rises as cleanly as a shot, but it loses 6 dB with each doubling of its path, counted from this delay.
const LOSSLESS_ECHO_DELAY_MS = 55

function hasSameTimbre (impulse, shot) {
  return getTimbreDistance(impulse.getTimbre(), shot.timbre) <= MAX_TIMBRE_DISTANCE
}

function isFastShot (impulse, shot, splitMs, dropDb) {
  if (impulse.riseDb < MIN_FAST_RISE_DB) return false
  if (!shot.isOverloaded && impulse.peakDb > shot.peakDb - EQUAL_PEAK_TOLERANCE_DB) return true
  if (dropDb > MAX_FAST_DROP_DB) return false
  if (splitMs <= GUARANTEED_SPLIT_MS || dropDb < -MAX_ECHO_GAIN_DB || impulse.riseDb > MAX_LOUD_ECHO_RISE_DB) return true
  // The firearm cannot have moved between two such shots, so they sound alike. A reflection is colored by its path.
  return hasSameTimbre(impulse, shot)
}

function getMaxDropDb (impulse, shot, splitMs) {
  const delayMs = splitMs - FAST_SPLIT_MS
  // Overload hides a part of the shot's level, so its echoes seem closer to it than they are.
  const dropDbPerMs = shot.isOverloaded && !hasSameTimbre(impulse, shot) ? OVERLOADED_DROP_DB_PER_MS : DROP_DB_PER_MS
  return Math.min(
    DROP_PER_RISE_DB * impulse.riseDb + Math.min(MAX_DELAY_DROP_DB, dropDbPerMs * delayMs),
    convertAmplitudeToDb(splitMs / LOSSLESS_ECHO_DELAY_MS)
  )
}

/** Returns whether `impulse` is an echo of the preceding `shot`. Both are results of `measureSound`; `shot` also has its `timbre`. */
export function isEcho (impulse, shot) {
  const splitMs = impulse.onsetFrame - shot.onsetFrame
  const dropDb = shot.levelDb - impulse.levelDb
  return splitMs < FAST_SPLIT_MS ? !isFastShot(impulse, shot, splitMs, dropDb) : dropDb > getMaxDropDb(impulse, shot, splitMs)
}
