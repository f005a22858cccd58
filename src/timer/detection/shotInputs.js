// The inputs of the shot network. None is a sound's time from the beep or its position in the run.
import { least, mean, sort } from 'd3-array'

import { clampNumber } from '../../tools/numbers.js'
import { compareSounds, getStrengthDb } from './soundFeatures.js'

const LEVEL_NAMES = ['peakDb', 'energyDb', 'slopeDb']
const SHAPE_NAMES = ['bandDeviationDb', 'bandTiltDb', 'envelopeDeviationDb', 'envelopeTiltDb', 'correlation']
// A profile can hold shots from several rooms, so only its closest ones are compared.
const MATCH_COUNT = 3
const MAX_DISTANCE_MARGIN = 3
const MAX_IMPULSE_SCORE = 5
const MAX_DIFFERENCE_DB = 30
// Negative spans look back. The shortest hold a take-up, the middle ones an echo, and the longest the adjacent shots.
const NEIGHBOR_SPANS_MS = [-2000, -250, -75, 75, 2000]
const MIN_NEIGHBOR_EXCESS_DB = -10

const clampDifference = differenceDb => clampNumber(differenceDb, -MAX_DIFFERENCE_DB, MAX_DIFFERENCE_DB)

function averageComparisons (comparisons) {
  return [...LEVEL_NAMES, ...SHAPE_NAMES].map(name => clampDifference(mean(comparisons, values => values[name]) ?? 0))
}

/** Returns the inputs that describe `sound` itself and its match with `profile`, which may be null. */
export function getProfileInputs (sound, profile) {
  const { impulseScore, clippedPercent, isInParTone } = sound.features
  const compareAll = (references = []) => references.map(reference => compareSounds(sound, reference))
  const shotMatches = sort(compareAll(profile?.shots), match => match.distance).slice(0, MATCH_COUNT)
  const otherMatch = least(compareAll(profile?.otherSounds), match => match.distance)
  const margin = otherMatch ? otherMatch.distance - shotMatches[0].distance : 0
  return [
    Math.min(impulseScore, MAX_IMPULSE_SCORE),
    Math.sqrt(clippedPercent),
    Number(isInParTone),
    Number(profile !== null),
    ...averageComparisons(shotMatches),
    Number(otherMatch !== undefined),
    clampNumber(margin, -MAX_DISTANCE_MARGIN, MAX_DISTANCE_MARGIN)
  ]
}

/** Returns the inputs that compare `sound` with the strongest sound of its run. */
export function getStrongestInputs (sound, strongestSound) {
  const comparison = compareSounds(sound, strongestSound)
  return [Math.sqrt(strongestSound.features.clippedPercent), ...averageComparisons([comparison]).slice(0, -1)]
}

/** Returns by how much the strongest other sound within `spanMs` of `sounds[index]` exceeds it. */
function getNeighborExcessDb (sounds, strengthsDb, index, spanMs) {
  const step = Math.sign(spanMs)
  const endMs = sounds[index].timeMs + spanMs
  let excessDb = MIN_NEIGHBOR_EXCESS_DB
  for (let other = index + step; sounds[other] && step * (endMs - sounds[other].timeMs) >= 0; other += step)
    excessDb = Math.max(excessDb, strengthsDb[other] - strengthsDb[index])
  return clampDifference(excessDb)
}

/**
 * Returns each sound's inputs from the sounds around it. The last is the largest gap in strength between it and the
 * strongest: a shooter who walks away gets weaker in small steps, while another source is one large step weaker.
 */
export function getNeighborInputs (sounds, strongestSound) {
  const strengthsDb = sounds.map(getStrengthDb)
  const gapsByStrength = new Map()
  let previousDb = getStrengthDb(strongestSound)
  let maxGapDb = 0
  for (const strengthDb of Float64Array.from(strengthsDb).sort().reverse()) {
    maxGapDb = Math.max(maxGapDb, previousDb - strengthDb)
    gapsByStrength.set(strengthDb, maxGapDb)
    previousDb = strengthDb
  }
  return strengthsDb.map((strengthDb, index) => [
    ...NEIGHBOR_SPANS_MS.map(spanMs => getNeighborExcessDb(sounds, strengthsDb, index, spanMs)),
    clampDifference(gapsByStrength.get(strengthDb))
  ])
}
