import { getPeakAmplitude } from '../levels.js'
import {
  ATTACK_MS,
  BACKGROUND_MS,
  ONSET_SEARCH_AFTER_MS,
  getPeakRise,
  getRise,
  getSlopeRise,
  locateOnset
} from './onsetFinder.js'
import { convertAmplitudeToDb, convertPowerToDb } from './units.js'
import { applyHighPass, measurePeriodicity, measureTimbre } from './waveform.js'

// From the onset: the direct sound, the same with its first reflections, and all that is measured.
const DIRECT_MS = 12
const TIMBRE_MS = 15
const SOUND_MS = 40
const GAP_MS = 10
// From this peak on, a sound may have reached the microphone's limit.
const OVERLOAD_DB = -6
// Clipping or a limiter holds the peaks of the direct sound's frames at more than this share of the highest, in power.
const MIN_SATURATED_SHARE = 0.4
// A rise of this size within SOUND_MS starts another sound.
const NEXT_SOUND_RISE_DB = 10
// Above this share of a sound's peak, the background has to be separated from it.
const MAX_BACKGROUND_PEAK_SHARE = 0.3

/** The audio after `riseFrame` that `measureSound` reads. */
export const LOOKAHEAD_MS = ONSET_SEARCH_AFTER_MS + SOUND_MS

const getLevelDb = (history, startFrame, durationMs) =>
  convertPowerToDb(history.getSlopePower(startFrame, startFrame + durationMs))

function findNextRise (history, onsetFrame) {
  let maxRise = 0
  let maxRiseFrame = null
  for (let frame = onsetFrame + DIRECT_MS - ATTACK_MS; frame <= onsetFrame + SOUND_MS - ATTACK_MS; frame++) {
    const rise = getRise(history, frame)
    if (rise <= maxRise) continue
    maxRise = rise
    maxRiseFrame = frame
  }
  const riseDb = convertPowerToDb(maxRise)
  const isSeparate = riseDb > NEXT_SOUND_RISE_DB && maxRiseFrame >= onsetFrame + DIRECT_MS
  return { frame: maxRiseFrame, riseDb, attackDb: getLevelDb(history, maxRiseFrame, ATTACK_MS), isSeparate }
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
 * Describes the sound that starts near `riseFrame`. Levels are slope powers.
 *
 * - `attackDb`, `levelDb`: its level over ATTACK_MS and over SOUND_MS.
 * - `riseDb`: how far it stands out from the audio before it. `nextRise`: the largest rise after its direct sound.
 * - `decayDb`: how far it has fallen after its direct sound.
 * - `isSaturated`: whether its direct sound is flat-topped, so that its level understates it.
 * - `rumbleDb`: how much of its peak a high-pass filter removes.
 * - `parToneDb`: the level of the par tone just before and just after its direct sound, or -Infinity.
 * - `getPeriodicity`, `getTimbre`: costly, so measured on demand. Call them before the history moves on.
 */
export function measureSound (history, riseFrame) {
  const slopeRise = getSlopeRise(history, riseFrame)
  const peakRise = getPeakRise(history, riseFrame)
  const getPower = slopeRise >= peakRise ? history.getSlopePower : history.getPeakPower
  const onset = locateOnset(history, getPower, riseFrame)
  const { onsetFrame } = onset
  const directEndFrame = onsetFrame + DIRECT_MS
  const endFrame = onsetFrame + SOUND_MS
  const nextRise = findNextRise(history, onsetFrame)
  const ownEndFrame = nextRise.isSeparate ? nextRise.frame : endFrame
  const { peakDb, rumbleDb } = measurePeak(history, onset, ownEndFrame)
  const directPower = Math.max(getPower(onsetFrame, onsetFrame + ATTACK_MS), getPower(onsetFrame, directEndFrame))
  const tailPower = getPower(Math.round((onsetFrame + ownEndFrame) / 2), ownEndFrame)
  // A click in two parts, as when a hammer bounces, shows its decay between them.
  const gapPower =
    nextRise.frame >= directEndFrame + GAP_MS ? getPower(nextRise.frame - GAP_MS, nextRise.frame) : Infinity

  return {
    ...onset,
    peakDb,
    isOverloaded: peakDb > OVERLOAD_DB,
    isSaturated:
      history.getPeakPower(onsetFrame, directEndFrame) >
      MIN_SATURATED_SHARE * history.getPeak(onsetFrame, directEndFrame) ** 2,
    attackDb: getLevelDb(history, onsetFrame, ATTACK_MS),
    levelDb: getLevelDb(history, onsetFrame, SOUND_MS),
    riseDb: convertPowerToDb(Math.max(slopeRise, peakRise)),
    nextRise,
    decayDb: convertPowerToDb(directPower / Math.min(tailPower, gapPower)),
    rumbleDb,
    parToneDb: {
      before: convertPowerToDb(history.getTonePower(onsetFrame - DIRECT_MS, onsetFrame - ATTACK_MS)),
      after: convertPowerToDb(history.getTonePower(directEndFrame, directEndFrame + ATTACK_MS))
    },
    getPeriodicity: () => measurePeriodicity(history.getSamples(directEndFrame, endFrame), history.sampleRate),
    getTimbre: () => measureTimbre(history.getSamples(onsetFrame - 1, onsetFrame + TIMBRE_MS), history.sampleRate)
  }
}
