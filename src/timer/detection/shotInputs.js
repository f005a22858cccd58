// The inputs of the shot network. They exclude a sound's timeMs and its index in the run.
import { least, mean, min, pairs, sort } from 'd3-array'

import { clampNumber } from '../../tools/numbers.js'
import { MAX_IMPULSE_SCORE, compareSounds, getStrengthDb } from './soundFeatures.js'

const LEVEL_NAMES = ['peakDb', 'energyDb', 'slopeDb', 'attackDb']
const SHAPE_NAMES = ['bandDeviationDb', 'bandTiltDb', 'envelopeDeviationDb', 'envelopeTiltDb', 'correlation']
// A profile can hold shots from several rooms, so only the MATCH_COUNT with the lowest distance are compared.
const MATCH_COUNT = 3
const MAX_DISTANCE_MARGIN = 3
const MAX_DIFFERENCE_DB = 30
// Negative spans precede the sound. 75 ms covers a trigger take-up, 250 ms an echo and 2000 ms the adjacent shots.
const NEIGHBOR_SPANS_MS = [-2000, -250, -75, 75, 2000]
const MIN_NEIGHBOR_EXCESS_DB = -10
// Only a reflection with a delay in this range can equal its shot's strengthDb.
const MIN_ECHO_DELAY_MS = 75
const MAX_ECHO_DELAY_MS = 200

const clampDifference = differenceDb => clampNumber(differenceDb, -MAX_DIFFERENCE_DB, MAX_DIFFERENCE_DB)

function averageComparisons (comparisons) {
  return [...LEVEL_NAMES, ...SHAPE_NAMES].map(name => clampDifference(mean(comparisons, values => values[name]) ?? 0))
}

/** Returns the inputs that describe `sound` itself and its match with `profile`, which may be null. */
export function getProfileInputs (sound, profile) {
  const { impulseScore, clippedPercent, isInParTone } = sound.features
  const compareAll = (examples = []) => examples.map(example => ({ ...compareSounds(sound, example), example }))
  const shotMatches = sort(compareAll(profile?.shots), match => match.distance).slice(0, MATCH_COUNT)
  const otherMatch = least(compareAll(profile?.otherSounds), match => match.distance)
  const margin = otherMatch ? otherMatch.distance - shotMatches[0].distance : 0
  // The correlation between the profile's shots, which is the correlation to expect of a match.
  const shotCorrelations = pairs(shotMatches, (a, b) => compareSounds(a.example, b.example).correlation)
  return [
    Math.min(impulseScore, MAX_IMPULSE_SCORE),
    Math.min(impulseScore, 0),
    Math.sqrt(clippedPercent),
    Number(isInParTone),
    Number(profile !== null),
    ...averageComparisons(shotMatches),
    min(shotCorrelations) ?? 0,
    Number(otherMatch !== undefined),
    clampNumber(margin, -MAX_DISTANCE_MARGIN, MAX_DISTANCE_MARGIN)
  ]
}

/** Returns the inputs that compare `sound` with the strongest sound of its run. */
export function getStrongestInputs (sound, strongestSound) {
  const comparison = compareSounds(sound, strongestSound)
  return [Math.sqrt(strongestSound.features.clippedPercent), ...averageComparisons([comparison]).slice(0, -1)]
}

/** Returns the maximum strengthDb within `spanMs` of `sounds[index]`, minus the strengthDb of that sound. */
function getNeighborExcessDb (sounds, strengthsDb, index, spanMs) {
  const step = Math.sign(spanMs)
  const endMs = sounds[index].timeMs + spanMs
  let excessDb = MIN_NEIGHBOR_EXCESS_DB
  for (let other = index + step; sounds[other] && step * (endMs - sounds[other].timeMs) >= 0; other += step) {
    excessDb = Math.max(excessDb, strengthsDb[other] - strengthsDb[index])
  }
  return clampDifference(excessDb)
}

/**
 * Returns the time since the last impulse with impulseScore > 0 and a similar strengthDb, at most MAX_ECHO_DELAY_MS.
 */
function getSplitMs (sounds, strengthsDb, index) {
  for (let other = index - 1; other >= 0; other--) {
    const splitMs = sounds[index].timeMs - sounds[other].timeMs
    if (splitMs > MAX_ECHO_DELAY_MS) break
    if (sounds[other].features.impulseScore > 0 && strengthsDb[other] > strengthsDb[index] + MIN_NEIGHBOR_EXCESS_DB) {
      return splitMs
    }
  }
  return MAX_ECHO_DELAY_MS
}

/**
 * A reflection has the same delayMs (±1 ms) after every shot, whereas splits vary. Returns two fractions for each
 * sound: how often its delay from an earlier sound recurs in `sounds`, and how often its delay to a later one does.
 */
function getDelayRepetitions (sounds) {
  const echoes = []
  const countsByDelay = new Uint16Array(MAX_ECHO_DELAY_MS + 2)
  sounds.forEach(({ timeMs }, source) => {
    for (let echo = source + 1; sounds[echo]?.timeMs <= timeMs + MAX_ECHO_DELAY_MS; echo++) {
      const delayMs = sounds[echo].timeMs - timeMs
      if (delayMs < MIN_ECHO_DELAY_MS) continue
      echoes.push({ source, echo, delayMs })
      countsByDelay[delayMs]++
    }
  })
  const repetitions = sounds.map(() => [0, 0])
  for (const { source, echo, delayMs } of echoes) {
    const ratio = (countsByDelay[delayMs - 1] + countsByDelay[delayMs] + countsByDelay[delayMs + 1] - 1) / sounds.length
    repetitions[echo][0] = Math.max(repetitions[echo][0], ratio)
    repetitions[source][1] = Math.max(repetitions[source][1], ratio)
  }
  return repetitions
}

/**
 * Returns each sound's inputs from the adjacent sounds. The last input is the largest gap in the sorted strengthsDb
 * between the sound and `strongestSound`: a moving shooter gives small gaps, and another source one large gap.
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
  const delayRepetitions = getDelayRepetitions(sounds)
  return strengthsDb.map((strengthDb, index) => [
    ...NEIGHBOR_SPANS_MS.map(spanMs => getNeighborExcessDb(sounds, strengthsDb, index, spanMs)),
    getSplitMs(sounds, strengthsDb, index),
    ...delayRepetitions[index],
    clampDifference(gapsByStrength.get(strengthDb))
  ])
}
