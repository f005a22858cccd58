// Tells the next shot from an echo of the previous one, mainly by its drop in level from that shot.
import { convertAmplitudeToDb } from './units.js'
import { getTimbreDistance } from './waveform.js'

/** How long after a shot its echoes can arrive: from across a range, or in a room at home. */
export const MAX_ECHO_DELAY_MS = Object.freeze({ live: 1500, dry: 400 })

// Few trigger fingers are faster than this, but a near wall is, and its echo can be as loud as the shot.
const FAST_SPLIT_MS = 125
const MAX_FAST_DROP_DB = 3
const MIN_FAST_RISE_DB = 8
const SHORT_SHOT_DECAY_DB = 8
// Up to this split, just outside the refractory window, equal loudness alone is enough.
const GUARANTEED_SPLIT_MS = 100
const EQUAL_PEAK_TOLERANCE_DB = 1
const CLIPPED_PEAK_DB = -0.2
// Consecutive shots of a recorded string differ by up to 0.10.
const MAX_TIMBRE_DISTANCE = 0.12
// Muzzle blast is directional, so behind the shooter an echo can be the louder one. Walls that return so much also
// leave a tail.
const MAX_ECHO_GAIN_DB = 5
const MAX_LOUD_ECHO_RISE_DB = 30

// An echo arrives within the shot's tail. The higher an impulse rises above that tail, and the later, the quieter it
// may be.
const NORMAL_ALLOWANCE = { baseDb: 0, dbPerRiseDb: 0.42, dbPerMs: 0.045 }
// Saturation hides a part of a shot's level, so its echoes seem closer to it. This applies to impulses that sound
// unlike such a shot.
const STRICT_ALLOWANCE = { baseDb: 2.5, dbPerRiseDb: 0.23, dbPerMs: 0.005 }
const MAX_DELAY_ALLOWANCE_DB = 6

// A lone reflection rises as cleanly as a shot, but it loses 6 dB with each doubling of its path, counted from this
// delay.
const LOSSLESS_ECHO_DELAY_MS = 55

function hasSameTimbre (impulse, shot) {
  return getTimbreDistance(impulse.getTimbre(), shot.timbre) <= MAX_TIMBRE_DISTANCE
}

// A berm or a line of trees returns a short shot as a swell.
function isSmeared (impulse, shot) {
  return impulse.decayDb < 0 && shot.decayDb > SHORT_SHOT_DECAY_DB
}

// Clipping makes unequal peaks equal.
function hasEqualPeak (impulse, shot) {
  return !shot.isSaturated && shot.peakDb < CLIPPED_PEAK_DB && impulse.peakDb > shot.peakDb - EQUAL_PEAK_TOLERANCE_DB
}

function isFastShot (impulse, shot, splitMs, dropDb) {
  if (impulse.riseDb < MIN_FAST_RISE_DB || isSmeared(impulse, shot)) return false
  if (hasEqualPeak(impulse, shot)) return true
  if (dropDb > MAX_FAST_DROP_DB) return false
  if (splitMs <= GUARANTEED_SPLIT_MS || dropDb < -MAX_ECHO_GAIN_DB || impulse.riseDb > MAX_LOUD_ECHO_RISE_DB)
    return true
  // The firearm cannot have moved between two such shots, so they sound alike. A reflection is colored by its path.
  return hasSameTimbre(impulse, shot)
}

function getMaxDropDb (impulse, shot, splitMs) {
  const isStrict = shot.isSaturated && impulse.riseDb <= MAX_LOUD_ECHO_RISE_DB && !hasSameTimbre(impulse, shot)
  const { baseDb, dbPerRiseDb, dbPerMs } = isStrict ? STRICT_ALLOWANCE : NORMAL_ALLOWANCE
  const allowanceDb =
    baseDb + dbPerRiseDb * impulse.riseDb + Math.min(MAX_DELAY_ALLOWANCE_DB, dbPerMs * (splitMs - FAST_SPLIT_MS))
  return Math.min(allowanceDb, convertAmplitudeToDb(splitMs / LOSSLESS_ECHO_DELAY_MS))
}

/**
 * Returns whether `impulse` is an echo of the preceding `shot`. Both are results of `measureSound`; `shot` also has its
 * `timbre`.
 */
export function isEcho (impulse, shot) {
  const splitMs = impulse.onsetFrame - shot.onsetFrame
  const dropDb = shot.levelDb - impulse.levelDb
  return splitMs < FAST_SPLIT_MS
    ? !isFastShot(impulse, shot, splitMs, dropDb)
    : dropDb > getMaxDropDb(impulse, shot, splitMs)
}
