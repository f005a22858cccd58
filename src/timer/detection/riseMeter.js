import { range, sort } from 'd3-array'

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
import { convertAmplitudeToDb, convertDbToPower, convertPowerToDb } from './units.js'
import { applyHighPass, measurePeriodicity, measureTreblePower } from './waveform.js'

/** The audio after `riseFrame` that `measureRise` reads. */
export const LOOKAHEAD_MS = ONSET_SEARCH_AFTER_MS + SOUND_MS

const DIRECT_MS = 12
// From the onset. The impulse network compares the power in each with that of the attack.
const WINDOWS_MS = [[-100, -40], [-40, -15], [-15, -2], [0, 2], [ATTACK_MS, DIRECT_MS], [DIRECT_MS, 24], [24, SOUND_MS]]
const RECENT_ATTACK_SPANS_MS = [50, 190]
// Ratios are clamped, so that a room quieter than any in the training data is no new input.
const MAX_RATIO_DB = 30
// Wind does not start this abruptly.
const ABRUPT_RISE_DB = 20
// A rise of this size within SOUND_MS starts another sound.
const NEXT_SOUND_RISE_DB = 10
// Above this share of a sound's peak, the background has to be separated from it.
const MAX_BACKGROUND_PEAK_SHARE = 0.3
// Where a high-pass filter removes more than this of the peak, the background is wind and needs a steeper filter.
const MAX_RUMBLE_DB = 9

const MAX_TONE_DECAY_DB = 5
const MIN_TONE_PERIODICITY = 0.7
// What the par tone's filter leaves, relative to the tone's level: while the tone is steady, and at its start or end.
const STEADY_TONE_RESIDUAL_DB = -28
const TONE_EDGE_RESIDUAL_DB = -10
const TONE_EDGE_STEP_DB = 5
// In the treble, an edge leaves this level plus a multiple of the loudspeaker's distortion.
const TREBLE_RESIDUAL_DB = -18
const TREBLE_DISTORTION_GAIN = 3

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
  const highPassed = applyHighPass(applyHighPass(samples, history.sampleRate), history.sampleRate)
  const rumbleDb = convertAmplitudeToDb(mixedPeak / getPeakAmplitude(highPassed, onsetOffset))
  const filtered = rumbleDb > MAX_RUMBLE_DB ? applyHighPass(highPassed, history.sampleRate) : highPassed
  const directExcess = history.getPeak(onsetFrame, onsetFrame + DIRECT_MS) - backgroundPeak
  const peak = Math.min(mixedPeak, Math.max(getPeakAmplitude(filtered, onsetOffset), directExcess))
  return { peakDb: convertAmplitudeToDb(peak), rumbleDb }
}

/**
 * Returns `{ onsetFrame, onsetIndex, peakDb, isAbrupt, inputs }` of the sound that starts near `riseFrame`. `inputs`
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
  const isAbrupt = convertPowerToDb(Math.max(slopeRise, peakRise)) > ABRUPT_RISE_DB
  return { ...onset, peakDb, isAbrupt, inputs }
}

function isParToneResidual ({ getSlopePower, getTone, getUnclippedShare, getSamples }, onsetFrame) {
  const attackEndFrame = onsetFrame + ATTACK_MS
  const before = getTone(onsetFrame - DIRECT_MS, onsetFrame - ATTACK_MS)
  const after = getTone(onsetFrame + DIRECT_MS, attackEndFrame + DIRECT_MS)
  const tone = before.power > after.power ? before : after
  const attackDb = convertPowerToDb(getSlopePower(onsetFrame, attackEndFrame) / tone.power)
  if (attackDb < STEADY_TONE_RESIDUAL_DB) return true
  const isEdge = Math.abs(convertPowerToDb(before.power / after.power)) > TONE_EDGE_STEP_DB
  if (!isEdge || attackDb >= TONE_EDGE_RESIDUAL_DB) return false
  if (getUnclippedShare(onsetFrame - DIRECT_MS, onsetFrame + DIRECT_MS) < 1) return true
  // Unless the tone clips, a faint click stands out in the treble. So does an abrupt edge, but only in one frame.
  const treblePowers = range(onsetFrame, attackEndFrame).map(frame => measureTreblePower(getSamples(frame, frame + 1)))
  const treblePower = sort(treblePowers).at(-2) - TREBLE_DISTORTION_GAIN * tone.treblePower
  return treblePower < tone.power * convertDbToPower(TREBLE_RESIDUAL_DB)
}

/** Returns whether the sound at `onsetFrame` is a tone, a vowel, or noise that precedes the stream's first sample. */
export function isSustainedSound (history, onsetFrame) {
  if (isParToneResidual(history, onsetFrame)) return true
  const endFrame = onsetFrame + SOUND_MS
  const getDecayDb = getPower =>
    convertPowerToDb(getPower(onsetFrame, onsetFrame + DIRECT_MS) / getPower(endFrame - SOUND_MS / 2, endFrame))
  if (Math.max(getDecayDb(history.getSlopePower), getDecayDb(history.getPeakPower)) >= MAX_TONE_DECAY_DB) return false
  const samples = history.getSamples(onsetFrame + DIRECT_MS, endFrame)
  return onsetFrame <= 0 || measurePeriodicity(samples, history.sampleRate) > MIN_TONE_PERIODICITY
}
