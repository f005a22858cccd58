// The inputs of the shot network. None is a sound's time from the beep or its position in the run.
import { least, mean, min, pairs, sort } from 'd3-array'

import { clampNumber } from '../../tools/numbers.js'
import { MAX_IMPULSE_SCORE, compareSounds, getStrengthDb } from './soundFeatures.js'

const LEVEL_NAMES = ['peakDb', 'energyDb', 'slopeDb', 'attackDb']
const SHAPE_NAMES = ['bandDeviationDb', 'bandTiltDb', 'envelopeDeviationDb', 'envelopeTiltDb', 'correlation']
// A profile can hold shots from several rooms, so only its closest ones are compared.
const MATCH_COUNT = 3
const MAX_DISTANCE_MARGIN = 3
const MAX_DIFFERENCE_DB = 30
// Negative spans look back. The shortest hold a take-up, the middle ones an echo, and the longest the adjacent shots.
const NEIGHBOR_SPANS_MS = [-2000, -250, -75, 75, 2000]
const MIN_NEIGHBOR_EXCESS_DB = -10
// Only a near wall returns an echo that is as strong as its shot.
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
  // How repeatable this firearm's sound is, and so how close a match to expect.
  const takeCorrelations = pairs(shotMatches, (a, b) => compareSounds(a.example, b.example).correlation)
  return [
    Math.min(impulseScore, MAX_IMPULSE_SCORE),
    Math.min(impulseScore, 0),
    Math.sqrt(clippedPercent),
    Number(isInParTone),
    Number(profile !== null),
    ...averageComparisons(shotMatches),
    min(takeCorrelations) ?? 0,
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

/** Returns the time since the last clear impulse that is about as strong as `sounds[index]`, up to a slow split. */
function getSplitMs (sounds, strengthsDb, index) {
  for (let other = index - 1; other >= 0; other--) {
    const splitMs = sounds[index].timeMs - sounds[other].timeMs
    if (splitMs > MAX_ECHO_DELAY_MS) break
    if (sounds[other].features.impulseScore > 0 && strengthsDb[other] > strengthsDb[index] + MIN_NEIGHBOR_EXCESS_DB)
      return splitMs
  }
  return MAX_ECHO_DELAY_MS
}

/**
 * A wall returns every shot after the same delay, to the millisecond, which no shooter's splits match. Returns for each
 * sound the share of the other sounds that repeat its delay from an earlier one, and its delay to a later one.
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
    const share = (countsByDelay[delayMs - 1] + countsByDelay[delayMs] + countsByDelay[delayMs + 1] - 1) / sounds.length
    repetitions[echo][0] = Math.max(repetitions[echo][0], share)
    repetitions[source][1] = Math.max(repetitions[source][1], share)
  }
  return repetitions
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
  const delayRepetitions = getDelayRepetitions(sounds)
  return strengthsDb.map((strengthDb, index) => [
    ...NEIGHBOR_SPANS_MS.map(spanMs => getNeighborExcessDb(sounds, strengthsDb, index, spanMs)),
    getSplitMs(sounds, strengthsDb, index),
    ...delayRepetitions[index],
    clampDifference(gapsByStrength.get(strengthDb))
  ])
}
