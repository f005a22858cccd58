import { sort } from 'd3-array'

import { LIMITS } from '@beepmark/protocol'

import { isSameSource, updateProfile } from './detection/calibration.js'
import { NETWORKS } from './detection/fittedNetworks.js'
import { createShotClassifier, selectDistinctSounds } from './detection/shotClassifier.js'
import { getStrengthDb } from './detection/soundFeatures.js'

// Only the strongest of the newest shots are the reference, since an earlier run may have counted a false one.
const RECENT_SHOT_COUNT = 6
const REFERENCE_SHOT_COUNT = 3

function createReferenceProfile (referenceShots) {
  const strongestShots = sort(referenceShots.slice(-RECENT_SHOT_COUNT), getStrengthDb).slice(-REFERENCE_SHOT_COUNT)
  return updateProfile(null, { countedSounds: strongestShots })
}

function keepIfEqual (previous, next) {
  return previous.length === next.length && previous.every((item, index) => item === next[index]) ? previous : next
}

/** Holds one run's sounds above the threshold, divided into at most `shotLimit` shots and the ignored sounds. */
export function createRunSounds (
  { mode, shotMode, expectedShotCount, profile = null, referenceShots = [] },
  shotLimit
) {
  const selectShots = createShotClassifier({
    mode,
    // The counted sounds of an uncalibrated dry run can be handling, so they are no reference.
    profile: profile ?? (mode === 'live' ? createReferenceProfile(referenceShots) : null),
    network: NETWORKS[mode]
  })
  let sounds = []
  let shots = []
  let ignoredSounds = []

  function setSounds (nextSounds) {
    sounds = nextSounds
    shots = keepIfEqual(shots, selectShots(sounds).slice(0, shotLimit))
    const otherSounds = selectDistinctSounds(sounds, mode, shots)
    ignoredSounds = keepIfEqual(ignoredSounds, otherSounds.slice(0, LIMITS.ignoredSoundsPerRun))
  }

  function isDryRunAmbiguous () {
    const expectedCount = (shotMode === 'single' ? 1 : expectedShotCount) ?? Infinity
    return shots.length + ignoredSounds.length > expectedCount || shots.some(shot => !isSameSource(shot, shots[0]))
  }

  function getResult () {
    const isEverySoundIgnored = shots.length === 0 && ignoredSounds.length > 0
    return {
      sounds,
      shots,
      ignoredSounds,
      needsShotConfirmation: profile === null && (isEverySoundIgnored || (mode === 'dry' && isDryRunAmbiguous())),
      isCalibrationMismatch: profile !== null && isEverySoundIgnored
    }
  }

  return {
    addSound: sound => setSounds([...sounds, sound]),
    removeSoundsAfter: timeMs => setSounds(sounds.filter(sound => sound.timeMs <= timeMs)),
    getShots: () => shots,
    getIgnoredSounds: () => ignoredSounds,
    getResult
  }
}
