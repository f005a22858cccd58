import { getPeakAmplitude } from '../levels.js'
import { ATTACK_MS, BACKGROUND_MS, ONSET_SEARCH_AFTER_MS, getPeakRise, getRise, getSlopeRise, locateOnset } from './onsetFinder.js'
import { convertAmplitudeToDb, convertPowerToDb } from './units.js'
import { applyHighPass, measurePeriodicity, measureTimbre } from './waveform.js'

// From the onset: the direct sound, the same with its first reflections, and all that is measured.
const DIRECT_MS = 12
const TIMBRE_MS = 15
const SOUND_MS = 40
// From this peak on, clipping or a limiter is likely to have flattened the sound.
const OVERLOAD_DB = -3
// A rise of this size within SOUND_MS starts another sound.
const NEXT_SOUND_RISE_DB = 10
// Above this share of a sound's peak, the background has to be separated from it.
const MAX_BACKGROUND_PEAK_SHARE = 0.3

/** The audio after `riseFrame` that `measureSound` reads. */
export const LOOKAHEAD_MS = ONSET_SEARCH_AFTER_MS + SOUND_MS

const getLevelDb = (history, startFrame, durationMs) => convertPowerToDb(history.getSlopePower(startFrame, startFrame + durationMs))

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

// Wind must not lift a faint sound over the threshold, so on a loud background the peak is taken without low frequencies.
function measurePeak (history, { onsetFrame, onsetIndex }, endFrame) {
  const totalPeak = history.getPeak(onsetFrame, endFrame)
  const backgroundPeak = history.getPeak(onsetFrame - BACKGROUND_MS, onsetFrame - ATTACK_MS)
  if (backgroundPeak < MAX_BACKGROUND_PEAK_SHARE * totalPeak) return { peakDb: convertAmplitudeToDb(totalPeak), rumbleDb: 0 }

  const samples = history.getSamples(onsetFrame - ATTACK_MS, endFrame)
  const onsetOffset = onsetIndex - (onsetFrame - ATTACK_MS) * history.frameLength
  const mixedPeak = getPeakAmplitude(samples, onsetOffset)
  const highPassedPeak = getPeakAmplitude(applyHighPass(applyHighPass(samples, history.sampleRate), history.sampleRate), onsetOffset)
  return {
    peakDb: convertAmplitudeToDb(Math.min(mixedPeak, Math.max(highPassedPeak, mixedPeak - backgroundPeak))),
    rumbleDb: convertAmplitudeToDb(mixedPeak / highPassedPeak)
  }
}

/**
 * Describes the sound that starts near `riseFrame`. Levels are slope powers.
 *
 * - `attackDb`, `levelDb`: its level over ATTACK_MS and over SOUND_MS.
 * - `riseDb`: how far it stands out from the audio before it. `nextRise`: the largest rise after its direct sound.
 * - `decayDb`: how far it has fallen in its second half.
 * - `rumbleDb`: how much of its peak a high-pass filter removes.
 * - `parToneDb`: the level of the par tone just before it and at its end, or -Infinity.
 * - `getPeriodicity`, `getTimbre`: costly, so measured on demand. Call them before the history moves on.
 */
export function measureSound (history, riseFrame) {
  const slopeRise = getSlopeRise(history, riseFrame)
  const peakRise = getPeakRise(history, riseFrame)
  const getPower = slopeRise >= peakRise ? history.getSlopePower : history.getPeakPower
  const onset = locateOnset(history, getPower, riseFrame)
  const { onsetFrame } = onset
  const endFrame = onsetFrame + SOUND_MS
  const nextRise = findNextRise(history, onsetFrame)
  const ownEndFrame = nextRise.isSeparate ? nextRise.frame : endFrame
  const { peakDb, rumbleDb } = measurePeak(history, onset, ownEndFrame)
  const directPower = Math.max(getPower(onsetFrame, onsetFrame + ATTACK_MS), getPower(onsetFrame, onsetFrame + DIRECT_MS))

  return {
    ...onset,
    peakDb,
    isOverloaded: peakDb > OVERLOAD_DB,
    attackDb: getLevelDb(history, onsetFrame, ATTACK_MS),
    levelDb: getLevelDb(history, onsetFrame, SOUND_MS),
    riseDb: convertPowerToDb(Math.max(slopeRise, peakRise)),
    nextRise,
    decayDb: convertPowerToDb(directPower / getPower(Math.round((onsetFrame + ownEndFrame) / 2), ownEndFrame)),
    rumbleDb,
    parToneDb: {
      before: convertPowerToDb(history.getTonePower(onsetFrame - DIRECT_MS, onsetFrame - ATTACK_MS)),
      after: convertPowerToDb(history.getTonePower(endFrame - DIRECT_MS, endFrame))
    },
    getPeriodicity: () => measurePeriodicity(history.getSamples(onsetFrame + DIRECT_MS, endFrame), history.sampleRate),
    getTimbre: () => measureTimbre(history.getSamples(onsetFrame - 1, onsetFrame + TIMBRE_MS), history.sampleRate)
  }
}
