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
import { applyHighPass } from './waveform.js'

/** The duration after `riseFrame` that `measureRise` reads. */
export const LOOKAHEAD_MS = ONSET_SEARCH_AFTER_MS + SOUND_MS

export const DIRECT_MS = 12
// [start, end] offsets from onsetFrame. Each window's power / the attack power is an input of the impulse network.
const WINDOWS_MS = [[-100, -40], [-40, -15], [-15, -2], [0, 2], [ATTACK_MS, DIRECT_MS], [DIRECT_MS, 24], [24, SOUND_MS]]
const RECENT_ATTACK_SPANS_MS = [50, 190]
// Ratios are clamped, so that a noise floor below that of the training data gives no out-of-range input.
const MAX_RATIO_DB = 30
// Wind noise has a smaller rise than this.
const ABRUPT_RISE_DB = 20
// A rise of this size within SOUND_MS starts another sound.
const NEXT_SOUND_RISE_DB = 10
// If backgroundPeak exceeds this fraction of totalPeak, the peak is measured after a high-pass filter.
const MAX_BACKGROUND_PEAK_RATIO = 0.3
// If the high-pass filter attenuates the peak by more than this, the background is wind and a third stage is applied.
const MAX_RUMBLE_DB = 9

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

// Wind must not raise peakDb above the threshold, so with a high backgroundPeak the samples are high-pass filtered.
function measurePeak (history, { onsetFrame, onsetIndex }, endFrame) {
  const totalPeak = history.getPeak(onsetFrame, endFrame)
  const backgroundPeak = history.getPeak(onsetFrame - BACKGROUND_MS, onsetFrame - ATTACK_MS)
  if (backgroundPeak < MAX_BACKGROUND_PEAK_RATIO * totalPeak) {
    return { peakDb: convertAmplitudeToDb(totalPeak), rumbleDb: 0 }
  }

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
  const { getSlopePower, getPeakPower, getUnclippedRatio } = history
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
    getUnclippedRatio(onsetFrame - BACKGROUND_MS, onsetFrame),
    getUnclippedRatio(onsetFrame, onsetFrame + ATTACK_MS),
    getUnclippedRatio(onsetFrame, onsetFrame + SOUND_MS)
  ]
  const isAbrupt = convertPowerToDb(Math.max(slopeRise, peakRise)) > ABRUPT_RISE_DB
  return { ...onset, peakDb, isAbrupt, inputs }
}
