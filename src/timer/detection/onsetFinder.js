import { convertDbToPower } from './units.js'

// A rise is the power in the ATTACK_MS after a frame divided by the power in the BACKGROUND_MS before it.
export const ATTACK_MS = 5
export const BACKGROUND_MS = 30

const MIN_REPORTED_RISE_DB = 3
// Compensates for one frame's peak having a higher variance than the slope power over ATTACK_MS.
const PEAK_RISE_DIVISOR = 4
/** A rise is reported if no larger rise follows within RISE_SEPARATION_MS. */
export const RISE_SEPARATION_MS = 10
const ONSET_SEARCH_BEFORE_MS = 3
export const ONSET_SEARCH_AFTER_MS = 12
// A frame more than this below maxPower is a precursor, such as the sear release, and is not the onset.
const PRECURSOR_DB = 18
// onsetFrame is the first frame this far above backgroundPower, or halfway to maxPower in dB if that is lower.
const ONSET_RISE_DB = 10
// onsetIndex is the first sample whose slope reaches this fraction of the frame's maximum slope.
const ONSET_SLOPE_RATIO = 0.25

/** Returns the ratio of the slope power just after `frame` to that of the background before it. */
export function getSlopeRise ({ getSlopePower }, frame) {
  return getSlopePower(frame, frame + ATTACK_MS) / getSlopePower(frame - BACKGROUND_MS, frame)
}

/**
 * As getSlopeRise, for the peak power. It detects low-frequency or short impulses whose slope power stays below
 * broadband noise.
 */
export function getPeakRise ({ getPeakPower }, frame) {
  return getPeakPower(frame, frame + 1) / getPeakPower(frame - BACKGROUND_MS, frame) / PEAK_RISE_DIVISOR
}

/** Returns the highest slope power of any ATTACK_MS block in a range of frames. */
export function getMaxAttackPower ({ getSlopePower }, startFrame, endFrame) {
  let maxPower = 0
  for (let frame = startFrame; frame + ATTACK_MS <= endFrame; frame += ATTACK_MS) {
    maxPower = Math.max(maxPower, getSlopePower(frame, frame + ATTACK_MS))
  }
  return maxPower
}

export function getRise (history, frame) {
  const slopeRise = getSlopeRise(history, frame)
  const peakRise = getPeakRise(history, frame)
  return slopeRise > peakRise ? slopeRise : peakRise
}

/**
 * Returns a function that takes each frame index in turn and returns the frame of a local maximum of the rise, or null.
 */
export function createRiseFinder (history) {
  const minRise = convertDbToPower(MIN_REPORTED_RISE_DB)
  let maxRise = minRise
  let maxRiseFrame = null

  return function findRise (frame) {
    const rise = getRise(history, frame)
    if (rise > maxRise) {
      maxRise = rise
      maxRiseFrame = frame
    }
    if (maxRiseFrame === null || frame < maxRiseFrame + RISE_SEPARATION_MS) return null
    // Rejects a maximum on the falling edge of an earlier rise.
    const riseFrame = maxRise > getRise(history, maxRiseFrame - RISE_SEPARATION_MS) ? maxRiseFrame : null
    maxRise = minRise
    maxRiseFrame = null
    return riseFrame
  }
}

function findOnsetFrame (getPower, riseFrame) {
  const backgroundPower = getPower(riseFrame - BACKGROUND_MS, riseFrame)
  const powers = []
  for (let frame = riseFrame - ONSET_SEARCH_BEFORE_MS; frame < riseFrame + ONSET_SEARCH_AFTER_MS; frame++) {
    powers.push(getPower(frame, frame + 1))
  }
  const maxPower = Math.max(...powers)
  const risenPower = Math.min(
    backgroundPower * convertDbToPower(ONSET_RISE_DB),
    Math.sqrt(backgroundPower * maxPower),
    maxPower
  )
  const onsetPower = Math.max(risenPower, maxPower / convertDbToPower(PRECURSOR_DB))
  return riseFrame - ONSET_SEARCH_BEFORE_MS + powers.findIndex(power => power >= onsetPower)
}

/** Returns `{ onsetFrame, onsetIndex }` of the sound whose power, as `getPower` reads it, rises at `riseFrame`. */
export function locateOnset (history, getPower, riseFrame) {
  const onsetFrame = findOnsetFrame(getPower, riseFrame)
  const samples = history.getSamples(onsetFrame - 1, onsetFrame + 1).subarray(history.frameLength - 1)
  const slopes = samples.subarray(1).map((sample, index) => Math.abs(sample - samples[index]))
  const minSlope = ONSET_SLOPE_RATIO * Math.max(...slopes)
  return { onsetFrame, onsetIndex: onsetFrame * history.frameLength + slopes.findIndex(slope => slope >= minSlope) }
}
