// A sound's features are levels and one magnitude spectrum, so no audio can be rebuilt from them.
import { pairs } from 'd3-array'

import { getBandsDb, getResonancesDb, measureSpectrum } from './spectrum.js'
import { convertPowerToDb, roundToTenth } from './units.js'

/** The duration after an onset over which the features are measured. */
export const SOUND_MS = 40

/** In log-odds. Scores are clamped to this value, which already indicates an impulse after silence. */
export const MAX_IMPULSE_SCORE = 10

// A muzzle blast is one transient. A click is several within about 15 ms, with variable spacing.
const SPECTRUM_MS = { live: 20, dry: SOUND_MS }
const ENVELOPE_EDGES_MS = { live: [0, 4, 10, 20, SOUND_MS], dry: [0, 16, 28, SOUND_MS] }
const ENERGY_BLOCK_MS = 5
// Bounds the overload correction of `energyDb` at 20 dB.
const MIN_UNCLIPPED_RATIO = 0.1
const REFERENCE_SAMPLE_RATE = 48_000

// Divisors of the terms of `distance`: each is the typical difference between two recordings of one source.
const STRENGTH_SCALE_DB = 6
const BAND_SCALE_DB = 3
const ENVELOPE_SCALE_DB = 3
const CORRELATION_SCALE = 0.12

// A signal that exceeds full scale n times is unclipped for about 1/n of the time.
function measureEnergy ({ getPeakPower, getUnclippedRatio }, onsetFrame) {
  let energy = 0
  for (let frame = onsetFrame; frame < onsetFrame + SOUND_MS; frame += ENERGY_BLOCK_MS) {
    const unclippedRatio = Math.max(MIN_UNCLIPPED_RATIO, getUnclippedRatio(frame, frame + ENERGY_BLOCK_MS))
    energy += getPeakPower(frame, frame + ENERGY_BLOCK_MS) / unclippedRatio ** 2
  }
  return energy * ENERGY_BLOCK_MS / SOUND_MS
}

/**
 * Returns the features of the sound at `onsetFrame`. `energyDb` measures its low frequencies and `slopeDb` its high
 * ones; both are corrected for clipping. `resonancesDb` is empty in live fire, since a muzzle blast has none.
 */
export function measureFeatures (history, onsetFrame, mode) {
  const { sampleRate, getSlopePower, getTone } = history
  const getRoundedDb = power => roundToTenth(convertPowerToDb(power))
  const slopePower = getSlopePower(onsetFrame, onsetFrame + SOUND_MS)
  const powers = measureSpectrum(history.getSamples(onsetFrame - 1, onsetFrame - 1 + SPECTRUM_MS[mode]), sampleRate)
  return {
    energyDb: getRoundedDb(measureEnergy(history, onsetFrame)),
    slopeDb: getRoundedDb(slopePower * (sampleRate / REFERENCE_SAMPLE_RATE) ** 2),
    clippedPercent: roundToTenth(100 - 100 * history.getUnclippedRatio(onsetFrame, onsetFrame + SOUND_MS)),
    isInParTone: [onsetFrame - 1, onsetFrame + SOUND_MS].some(frame => getTone(frame - 1, frame).power > slopePower),
    envelopeDb: pairs(ENVELOPE_EDGES_MS[mode], (start, end) =>
      getRoundedDb(getSlopePower(onsetFrame + start, onsetFrame + end) / slopePower)),
    bandsDb: getBandsDb(powers),
    resonancesDb: mode === 'dry' ? getResonancesDb(powers) : []
  }
}

export function getStrengthDb ({ features }) {
  return (features.energyDb + features.slopeDb) / 2
}

/** Ranks an impulse above its precursor, whose SOUND_MS include it, and above an equally strong echo. */
export function getSalience (sound) {
  return getStrengthDb(sound) + Math.min(sound.features.impulseScore, MAX_IMPULSE_SCORE) / 2
}

/**
 * Returns the mean absolute difference and the tilt between `firstDb` and `secondDb`, after removing their mean offset.
 */
function compareShapes (firstDb, secondDb) {
  const length = Math.min(firstDb.length, secondDb.length)
  let offsetDb = 0
  for (let index = 0; index < length; index++) offsetDb += (firstDb[index] - secondDb[index]) / length
  let deviationDb = 0
  let tiltDb = 0
  for (let index = 0; index < length; index++) {
    const differenceDb = (firstDb[index] - secondDb[index] - offsetDb) / length
    deviationDb += differenceDb < 0 ? -differenceDb : differenceDb
    tiltDb += differenceDb * (2 * index / (length - 1) - 1)
  }
  return { deviationDb, tiltDb }
}

function getCorrelation (first, second) {
  let product = 0
  let firstEnergy = 0
  let secondEnergy = 0
  for (let index = Math.min(first.length, second.length) - 1; index >= 0; index--) {
    const firstValue = first[index]
    const secondValue = second[index]
    product += firstValue * secondValue
    firstEnergy += firstValue * firstValue
    secondEnergy += secondValue * secondValue
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1)
}

/** Returns the feature differences of `sound` from `reference`. `distance` combines them; lower is more similar. */
export function compareSounds (sound, reference) {
  const { features } = sound
  const bands = compareShapes(features.bandsDb, reference.features.bandsDb)
  const envelope = compareShapes(features.envelopeDb, reference.features.envelopeDb)
  const correlation = getCorrelation(features.resonancesDb, reference.features.resonancesDb)
  return {
    peakDb: sound.peakDb - reference.peakDb,
    energyDb: features.energyDb - reference.features.energyDb,
    slopeDb: features.slopeDb - reference.features.slopeDb,
    attackDb: features.slopeDb + features.envelopeDb[0] - reference.features.slopeDb - reference.features.envelopeDb[0],
    bandDeviationDb: bands.deviationDb,
    bandTiltDb: bands.tiltDb,
    envelopeDeviationDb: envelope.deviationDb,
    envelopeTiltDb: envelope.tiltDb,
    correlation,
    distance:
      Math.abs(getStrengthDb(sound) - getStrengthDb(reference)) / STRENGTH_SCALE_DB +
      bands.deviationDb / BAND_SCALE_DB +
      envelope.deviationDb / ENVELOPE_SCALE_DB -
      correlation / CORRELATION_SCALE
  }
}
