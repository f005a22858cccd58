import { sort } from 'd3-array'

import { LIMITS } from '@beepmark/protocol'

import { getExpectedShotCount } from '../domain/shots.js'
import { isSameSource, updateProfile } from './detection/calibration.js'
import { NETWORKS } from './detection/fittedNetworks.js'
import { createShotClassifier, selectDistinctSounds } from './detection/shotClassifier.js'
import { getStrengthDb } from './detection/soundFeatures.js'
import { getShotLimit } from './stopRules.js'

// The reference is the strongest of the most recent shots, since referenceShots can include a false positive.
const RECENT_SHOT_COUNT = 6
const REFERENCE_SHOT_COUNT = 3

function createReferenceProfile (referenceShots) {
  const strongestShots = sort(referenceShots.slice(-RECENT_SHOT_COUNT), getStrengthDb).slice(-REFERENCE_SHOT_COUNT)
  return updateProfile(null, { countedSounds: strongestShots })
}

function reuseEqualArray (previous, next) {
  return previous.length === next.length && previous.every((item, index) => item === next[index]) ? previous : next
}

/** Holds one run's sounds above the threshold, divided into at most `shotLimit` shots and the ignored sounds. */
export function createRunSounds (
  { mode, shotMode, expectedShotCount, profile = null, referenceShots = [] },
  shotLimit
) {
  const selectShots = createShotClassifier({
    mode,
    // In dry fire without a profile, referenceShots can include handling noise, so they are not used.
    profile: profile ?? (mode === 'live' ? createReferenceProfile(referenceShots) : null),
    network: NETWORKS[mode]
  })
  // Without expectedShotCount any second sound is ambiguous, because handling noise can pass isSameSource.
  const expectedCount = getExpectedShotCount({ shotMode, expectedShotCount }) ?? 1
  let result = { shots: [], ignoredSounds: [] }

  function setSounds (sounds) {
    const shots = selectShots(sounds).slice(0, shotLimit)
    const ignoredSounds = selectDistinctSounds(sounds, mode, shots).slice(0, LIMITS.ignoredSoundsPerRun)
    const isEverySoundIgnored = shots.length === 0 && ignoredSounds.length > 0
    const isAmbiguous = () =>
      shots.length + ignoredSounds.length > expectedCount || shots.some(shot => !isSameSource(shot, shots[0]))
    result = {
      sounds,
      shots: reuseEqualArray(result.shots, shots),
      ignoredSounds: reuseEqualArray(result.ignoredSounds, ignoredSounds),
      needsShotConfirmation: profile === null && (isEverySoundIgnored || (mode === 'dry' && isAmbiguous())),
      isCalibrationMismatch: profile !== null && isEverySoundIgnored
    }
  }

  setSounds([])
  return {
    addSound: sound => setSounds([...result.sounds, sound]),
    removeSoundsAfter: timeMs => setSounds(result.sounds.filter(sound => sound.timeMs <= timeMs)),
    getResult: () => result
  }
}

/** Classifies the `sounds` of an ended run again, as an engine with `options` would have. */
export function classifySounds (sounds, options) {
  const runSounds = createRunSounds(options, getShotLimit(options))
  sounds.forEach(runSounds.addSound)
  return runSounds.getResult()
}
