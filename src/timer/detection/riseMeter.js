import { clampNumber } from '../../tools/numbers.js'
import { getPeakAmplitude } from '../levels.js'
import {
  ATTACK_MS,
  BACKGROUND_MS,
  ONSET_SEARCH_AFTER_MS,
  getMaxAttackPower,
  getPeakRise,
  getRise,
  getSlopeRise,
  locateOnset
} from './onsetFinder.js'
import { SOUND_MS } from './soundFeatures.js'
import { convertAmplitudeToDb, convertPowerToDb } from './units.js'
import { applyHighPass, measurePeriodicity } from './waveform.js'

/** The audio after `riseFrame` that `measureRise` reads. */
export const LOOKAHEAD_MS = ONSET_SEARCH_AFTER_MS + SOUND_MS

const DIRECT_MS = 12
// From the onset. The impulse network compares the power in each with that of the attack.
const WINDOWS_MS = [[-100, -40], [-40, -15], [-15, -2], [0, 2], [ATTACK_MS, DIRECT_MS], [DIRECT_MS, 24], [24, SOUND_MS]]
const RECENT_ATTACK_SPANS_MS = [50, 190]
// Ratios are clamped, so that a room quieter than any in the training data is no new input.
const MAX_RATIO_DB = 30
// A rise of this size within SOUND_MS starts another sound.
const NEXT_SOUND_RISE_DB = 10
// Above this share of a sound's peak, the background has to be separated from it.
const MAX_BACKGROUND_PEAK_SHARE = 0.3

const MAX_TONE_DECAY_DB = 5
const MIN_TONE_PERIODICITY = 0.7
// What the par tone's filter leaves, relative to the tone's level: while the tone is steady, and at its start or end.
const STEADY_TONE_RESIDUAL_DB = -28
const TONE_EDGE_RESIDUAL_DB = -10
const TONE_EDGE_STEP_DB = 5

/** Returns the frame at which the next sound starts, or the end of SOUND_MS. */
function findEndFrame (history, onsetFrame) {
  let maxRise = 0
  let maxRiseFrame = null
  for (let frame = onsetFrame + DIRECT_MS - ATTACK_MS; frame <= onsetFrame + SOUND_MS - ATTACK_MS; frame++) {
    const rise = getRise(history, frame)
    if (rise <= maxRise) continue
    maxRise = rise
    maxRiseFrame = frame
  }
  const isSeparate = convertPowerToDb(maxRise) > NEXT_SOUND_RISE_DB && maxRiseFrame >= onsetFrame + DIRECT_MS
  return isSeparate ? maxRiseFrame : onsetFrame + SOUND_MS
}

// Wind must not lift a faint sound over the threshold, so on a loud background the peak is taken without low
// frequencies.
function measurePeak (history, { onsetFrame, onsetIndex }, endFrame) {
  const totalPeak = history.getPeak(onsetFrame, endFrame)
  const backgroundPeak = history.getPeak(onsetFrame - BACKGROUND_MS, onsetFrame - ATTACK_MS)
  if (backgroundPeak < MAX_BACKGROUND_PEAK_SHARE * totalPeak)
    return { peakDb: convertAmplitudeToDb(totalPeak), rumbleDb: 0 }

  const samples = history.getSamples(onsetFrame - ATTACK_MS, endFrame)
  const onsetOffset = onsetIndex - (onsetFrame - ATTACK_MS) * history.frameLength
  const mixedPeak = getPeakAmplitude(samples, onsetOffset)
  const highPassedPeak = getPeakAmplitude(
    applyHighPass(applyHighPass(samples, history.sampleRate), history.sampleRate),
    onsetOffset
  )
  const directExcess = history.getPeak(onsetFrame, onsetFrame + DIRECT_MS) - backgroundPeak
  return {
    peakDb: convertAmplitudeToDb(Math.min(mixedPeak, Math.max(highPassedPeak, directExcess))),
    rumbleDb: convertAmplitudeToDb(mixedPeak / highPassedPeak)
  }
}

/**
 * Returns `{ onsetFrame, onsetIndex, peakDb, riseDb, inputs }` of the sound that starts near `riseFrame`. `inputs`
 * describes its envelope for the impulse network, and does not depend on its level unless it clips.
 */
export function measureRise (history, riseFrame, noisePower) {
  const { getSlopePower, getPeakPower, getUnclippedShare } = history
  const slopeRise = getSlopeRise(history, riseFrame)
  const peakRise = getPeakRise(history, riseFrame)
  const onset = locateOnset(history, slopeRise >= peakRise ? getSlopePower : getPeakPower, riseFrame)
  const { onsetFrame } = onset
  const { peakDb, rumbleDb } = measurePeak(history, onset, findEndFrame(history, onsetFrame))
  const attackSlopePower = getSlopePower(onsetFrame, onsetFrame + ATTACK_MS)
  const attackPeakPower = getPeakPower(onsetFrame, onsetFrame + ATTACK_MS)
  const powerRatios = [
    slopeRise,
    peakRise,
    attackSlopePower / attackPeakPower,
    noisePower / attackSlopePower,
    ...RECENT_ATTACK_SPANS_MS.map(ms => getMaxAttackPower(history, onsetFrame - ms, onsetFrame - 1) / attackSlopePower),
    ...WINDOWS_MS.map(([start, end]) => getSlopePower(onsetFrame + start, onsetFrame + end) / attackSlopePower),
    ...WINDOWS_MS.map(([start, end]) => getPeakPower(onsetFrame + start, onsetFrame + end) / attackPeakPower)
  ]
  const inputs = [
    ...powerRatios.map(ratio => clampNumber(convertPowerToDb(ratio), -MAX_RATIO_DB, MAX_RATIO_DB)),
    clampNumber(rumbleDb, 0, MAX_RATIO_DB),
    getUnclippedShare(onsetFrame - BACKGROUND_MS, onsetFrame),
    getUnclippedShare(onsetFrame, onsetFrame + ATTACK_MS),
    getUnclippedShare(onsetFrame, onsetFrame + SOUND_MS)
  ]
  return { ...onset, peakDb, riseDb: convertPowerToDb(slopeRise), inputs }
}

function isParToneResidual ({ getSlopePower, getTonePower }, onsetFrame) {
  const directEndFrame = onsetFrame + DIRECT_MS
  const beforeDb = convertPowerToDb(getTonePower(onsetFrame - DIRECT_MS, onsetFrame - ATTACK_MS))
  const afterDb = convertPowerToDb(getTonePower(directEndFrame, directEndFrame + ATTACK_MS))
  const residualDb = Math.abs(beforeDb - afterDb) > TONE_EDGE_STEP_DB ? TONE_EDGE_RESIDUAL_DB : STEADY_TONE_RESIDUAL_DB
  return convertPowerToDb(getSlopePower(onsetFrame, onsetFrame + ATTACK_MS)) < Math.max(beforeDb, afterDb) + residualDb
}

/** Returns whether the sound at `onsetFrame` is a residual of the par tone, or sustained and periodic like a vowel. */
export function isTone (history, onsetFrame) {
  if (isParToneResidual(history, onsetFrame)) return true
  const endFrame = onsetFrame + SOUND_MS
  const getDecayDb = getPower =>
    convertPowerToDb(getPower(onsetFrame, onsetFrame + DIRECT_MS) / getPower(endFrame - SOUND_MS / 2, endFrame))
  return (
    Math.max(getDecayDb(history.getSlopePower), getDecayDb(history.getPeakPower)) < MAX_TONE_DECAY_DB &&
    measurePeriodicity(history.getSamples(onsetFrame + DIRECT_MS, endFrame), history.sampleRate) > MIN_TONE_PERIODICITY
  )
}
