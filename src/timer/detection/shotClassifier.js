import { greatest } from 'd3-array'

import { evaluateNetwork } from './network.js'
import { getNeighborInputs, getProfileInputs, getStrongestInputs } from './shotInputs.js'
import { getSalience, getStrengthDb } from './soundFeatures.js'
import { REFRACTORY_MS } from './thresholds.js'

// Bounds the work per sound. Older sounds are scored again only when the run has a new strongest sound.
const RESCORED_SOUND_COUNT = 40
// In log-odds. A non-shot sound with a lower impulseScore is probably a fluctuation of reverberation or noise.
const MIN_DISTINCT_IMPULSE_SCORE = -1
// Within a shot's refractory window, a later sound can replace the shot only if its gainDb exceeds this.
const MIN_MAIN_PART_GAIN_DB = 3

function exceedsMinGain (sound, reference) {
  const gainDb = Math.max(sound.peakDb - reference.peakDb, getStrengthDb(sound) - getStrengthDb(reference))
  return gainDb > MIN_MAIN_PART_GAIN_DB
}

/** Keeps one sound per refractory window: the first, unless `shouldReplace(kept, next)`. */
function applyRefractoryWindow (sounds, mode, shouldReplace) {
  const selectedSounds = []
  for (const sound of sounds) {
    const lastSound = selectedSounds.at(-1)
    if (!lastSound || sound.timeMs - lastSound.timeMs >= REFRACTORY_MS[mode]) selectedSounds.push(sound)
    else if (shouldReplace(lastSound, sound)) selectedSounds[selectedSounds.length - 1] = sound
  }
  return selectedSounds
}

/** Returns the strongest impulse of each refractory window, without those that are a part of one of `shots`. */
export function selectDistinctSounds (sounds, mode, shots = []) {
  const isDistinct = sound =>
    sound.features.impulseScore >= MIN_DISTINCT_IMPULSE_SCORE &&
    !shots.some(shot => Math.abs(sound.timeMs - shot.timeMs) < REFRACTORY_MS[mode])
  return applyRefractoryWindow(sounds.filter(isDistinct), mode, (last, next) => getSalience(next) > getSalience(last))
}

/**
 * Returns a function that takes a run's sounds above the threshold, in time order, and returns those that are the
 * shooter's shots. Call it after each new sound. `profile` may be null.
 */
export function createShotClassifier ({ mode, profile, network }) {
  const states = new WeakMap()
  let strongestSound = null

  function updateScore (sound, neighborInputs) {
    if (!states.has(sound)) states.set(sound, { profileInputs: getProfileInputs(sound, profile) })
    const state = states.get(sound)
    if (state.strongestSound !== strongestSound) {
      state.strongestSound = strongestSound
      state.inputs = state.profileInputs.concat(getStrongestInputs(sound, strongestSound))
    } else if (neighborInputs.every((input, index) => input === state.neighborInputs[index])) {
      return
    }
    state.neighborInputs = neighborInputs
    state.score = evaluateNetwork(network, state.inputs.concat(neighborInputs))
  }

  const getScore = sound => states.get(sound).score
  // With profile null there is no reference for rejecting strongestSound, so it counts if its impulseScore >= 0.
  const isShot = sound =>
    getScore(sound) > 0 || (profile === null && sound === strongestSound && sound.features.impulseScore >= 0)

  return function selectShots (sounds) {
    if (sounds.length === 0) return []
    const previousStrongestSound = strongestSound
    strongestSound = greatest(sounds, getSalience)
    const count = strongestSound === previousStrongestSound ? RESCORED_SOUND_COUNT : sounds.length
    // The oldest of these sounds needs its earlier neighbors too.
    const neighborInputs = getNeighborInputs(sounds.slice(-2 * count), strongestSound).slice(-count)
    sounds.slice(-count).forEach((sound, index) => updateScore(sound, neighborInputs[index]))
    return applyRefractoryWindow(
      sounds.filter(isShot),
      mode,
      (shot, sound) => exceedsMinGain(sound, shot) && getScore(sound) > getScore(shot)
    )
  }
}
