import { LIMITS } from '@beepmark/protocol'

import { classifySounds } from './runSounds.js'

/**
 * Returns whether `options.profile` gives fewer shots than expected, while classifying `sounds` without a profile
 * unambiguously gives the expected count.
 */
export function hasRejectedShots ({ sounds, shots }, options) {
  const { profile, shotMode, expectedShotCount } = options
  if (!profile || shotMode === 'single' || shots.length >= (expectedShotCount ?? 0)) return false
  const uncalibrated = classifySounds(sounds, { ...options, profile: null, referenceShots: [] })
  return uncalibrated.shots.length === expectedShotCount && !uncalibrated.needsShotConfirmation
}

/**
 * Returns the engine's `result` with two more causes of `isCalibrationMismatch`: hasRejectedShots, and sounds only just
 * below the threshold, which then become the `ignoredSounds`.
 */
export function checkCalibrationFit (result, options) {
  if (hasRejectedShots(result, options)) return { ...result, isCalibrationMismatch: true }
  const { shots, ignoredSounds, envelope: { candidates } } = result
  const hasOnlyCandidates = shots.length + ignoredSounds.length === 0 && candidates.length > 0
  if (!hasOnlyCandidates || !options.profile || options.sensitivity === LIMITS.maxSensitivity) return result
  return { ...result, ignoredSounds: candidates.slice(0, LIMITS.ignoredSoundsPerRun), isCalibrationMismatch: true }
}
