import { greatest, least, max, min, range } from 'd3-array'

import { LIMITS } from '@beepmark/protocol'

import { selectDistinctSounds } from './shotClassifier.js'
import { compareSounds, getSalience, getStrengthDb } from './soundFeatures.js'
import { getThresholdDb } from './thresholds.js'

export const CALIBRATION_RUN_COUNT = 3
/** The duration of a calibration run from its beep. It covers a slow first shot and the slide rack after it. */
export const CALIBRATION_RUN_MS = 5000

const MIN_SHOT_COUNT = 2
const MAX_PROFILE_SHOT_COUNT = 8
const MAX_PROFILE_OTHER_COUNT = 24

// In live fire, a sound more than this below the maximum strengthDb of all runs is not a shot.
const MAX_LIVE_SPREAD_DB = 12
// A sound is a trigger take-up if a later sound's salience exceeds its own by this many dB per ms of delay.
const TAKE_UP_DB_PER_MS = 0.04
// Upper limits of `compareSounds().distance`: for a sound that recurs across runs, and for `isSameSource`.
const MAX_RECURRING_DISTANCE = 1
const MAX_CLICK_DISTANCE = 2
// A sound within this distance of a profile shot is never stored in `otherSounds`.
const MAX_REAL_SHOT_DISTANCE = { live: 1.5, dry: -0.5 }
// A sound whose distance to the shots exceeds their mutual distance by less than this may be an extra shot.
const EXTRA_SHOT_MARGIN = 1

// The minimum margin of the threshold below shotDb, and the minimum shotDb - otherDb for using their midpoint.
const MIN_MARGIN_DB = 2
const MIN_SEPARATION_DB = 12
// Headroom for shots fired farther from the microphone.
const PREFERRED_MARGIN_DB = 21

const getDistance = (sound, reference) => compareSounds(sound, reference).distance

/** Returns whether two dry-fire sounds are within MAX_CLICK_DISTANCE of each other. */
export const isSameSource = (sound, reference) => getDistance(sound, reference) < MAX_CLICK_DISTANCE

function findLiveShots (runs) {
  const strongestSounds = runs.map(sounds => greatest(sounds, getSalience))
  const minStrengthDb = max(strongestSounds, getStrengthDb) - MAX_LIVE_SPREAD_DB
  return strongestSounds.filter(sound => getStrengthDb(sound) >= minStrengthDb)
}

// The slide rack also recurs and is louder, but it follows the click, so the earliest recurring sound is selected.
function findDryShots (runs) {
  const isTakeUp = (sound, index, sounds) => sounds.slice(index + 1).some(next =>
    getSalience(next) - getSalience(sound) > TAKE_UP_DB_PER_MS * (next.timeMs - sound.timeMs))
  const mainRuns = runs.map(sounds => sounds.filter((...args) => !isTakeUp(...args)))
  const candidates = mainRuns.flatMap(sounds => {
    const otherSounds = mainRuns.filter(run => run !== sounds).flat()
    const click = sounds.find(sound => otherSounds.some(other => getDistance(sound, other) < MAX_RECURRING_DISTANCE))
    if (!click) return []
    const matches = mainRuns.map(run => least(run, sound => getDistance(sound, click)))
    return [matches.filter(sound => isSameSource(sound, click))]
  })
  return least(candidates, shots => min(shots, shot => shot.timeMs)) ?? []
}

function findOtherSounds (runs, shots) {
  const getShotDistance = sound => min(shots, shot => shot === sound ? undefined : getDistance(sound, shot))
  const minDistance = max(shots, getShotDistance) + EXTRA_SHOT_MARGIN
  // REFRACTORY_MS.live is the shorter window, so it keeps more impulses of a slide rack as examples.
  return runs
    .flatMap(sounds => selectDistinctSounds(sounds.filter(sound => !shots.includes(sound)), 'live'))
    .filter(sound => getShotDistance(sound) > minDistance)
}

/**
 * Returns the sensitivity whose threshold is nearest to PREFERRED_MARGIN_DB below `shots`, or to the midpoint between
 * them and `neighborSounds` if that is higher. Returns null if no threshold leaves MIN_MARGIN_DB.
 */
function findSensitivity (shots, neighborSounds) {
  const shotDb = min(shots, shot => shot.peakDb)
  const otherDb = max(neighborSounds, sound => sound.peakDb) ?? -Infinity
  const midpointDb = shotDb - otherDb >= MIN_SEPARATION_DB ? (shotDb + otherDb) / 2 : -Infinity
  const targetDb = Math.max(shotDb - PREFERRED_MARGIN_DB, midpointDb)
  const sensitivities = range(LIMITS.minSensitivity, LIMITS.maxSensitivity + 1)
    .filter(sensitivity => getThresholdDb(sensitivity) <= shotDb - MIN_MARGIN_DB)
  return least(sensitivities, sensitivity => Math.abs(getThresholdDb(sensitivity) - targetDb)) ?? null
}

function addExamples (profile, countedSounds, removedSounds) {
  const getKey = ({ peakDb, features }) => [peakDb, features.energyDb, ...features.bandsDb].join()
  const newKeys = new Set([...countedSounds, ...removedSounds].map(getKey))
  const appendSounds = (examples = [], sounds) => [
    ...examples.filter(example => !newKeys.has(getKey(example))),
    ...sounds.map(({ peakDb, features }) => ({ peakDb, features }))
  ]
  const shots = appendSounds(profile?.shots, countedSounds).slice(-MAX_PROFILE_SHOT_COUNT)
  const otherSounds = appendSounds(profile?.otherSounds, removedSounds).slice(-MAX_PROFILE_OTHER_COUNT)
  return shots.length > 0 ? { shots, otherSounds } : null
}

/**
 * Returns `profile`, which may be null, with the sounds that the shooter counted or removed. The result keeps the
 * newest examples of each kind, and is null while it has no shot.
 */
export function updateProfile (profile, { countedSounds = [], removedSounds = [] }) {
  const nextProfile = addExamples(profile, countedSounds, removedSounds)
  if (!nextProfile) return null
  // removedSounds can include real shots, such as a make-up shot.
  const isRealShot = sound => nextProfile.shots.some(shot =>
    getDistance(sound, shot) < MAX_REAL_SHOT_DISTANCE[shot.features.resonancesDb.length > 0 ? 'dry' : 'live'])
  return { ...nextProfile, otherSounds: nextProfile.otherSounds.filter(sound => !isRealShot(sound)) }
}

/**
 * Takes the results of calibration runs, each with one shot, and returns `{ sensitivity, profile, reason }`. `reason`
 * is null, or else 'tooFewShots', 'inconsistent' or 'tooQuiet' with the other two null.
 */
export function buildCalibration ({ mode, runs: results }) {
  const createFailure = reason => ({ sensitivity: null, profile: null, reason })
  const runs = results.map(result => result.sounds).filter(sounds => sounds.length > 0)
  if (runs.length < MIN_SHOT_COUNT) return createFailure('tooFewShots')
  const shots = mode === 'live' ? findLiveShots(runs) : findDryShots(runs)
  if (shots.length < MIN_SHOT_COUNT) return createFailure('inconsistent')
  const otherSounds = findOtherSounds(runs, shots)
  const sensitivity = findSensitivity(shots, mode === 'live' ? otherSounds : [])
  if (sensitivity === null) return createFailure('tooQuiet')
  // addExamples keeps the last MAX_PROFILE_OTHER_COUNT sounds, so ascending order keeps the strongest.
  const removedSounds = otherSounds.sort((a, b) => getStrengthDb(a) - getStrengthDb(b))
  return { sensitivity, profile: addExamples(null, shots, removedSounds), reason: null }
}
