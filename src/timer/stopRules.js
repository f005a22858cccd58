import { LIMITS } from '@beepmark/protocol'

import { PAR_TONE } from './tones.js'

const SILENCE_TIMEOUT_MS = 10_000
// A run continues this long after its final shot, because a later sound can replace it: the hammer fall after a
// take-up and, without a profile, the shot after the holster.
const CALIBRATED_HOLD_MS = 200
const UNCALIBRATED_HOLD_MS = 1500
// Without a profile the first dry sound can be the holster, so a repetition lasts at least as long as a slow draw.
const MIN_UNCALIBRATED_REPETITION_MS = 2500

// A repetition ends once `afterParMs` has passed since the par and `silenceMs` since the last shot or the beep.
const REPETITION_TIMEOUTS = {
  // silenceMs must exceed a slow reload while incomplete, and the delay of a make-up shot once complete.
  live: {
    incomplete: { afterParMs: 2000, silenceMs: SILENCE_TIMEOUT_MS },
    complete: { afterParMs: 0, silenceMs: 3000 }
  },
  // A late click must be recorded as a missed par. Once complete, silenceMs must end before the slide is racked.
  dry: { incomplete: { afterParMs: 2000, silenceMs: 5000 }, complete: { afterParMs: 500, silenceMs: 1000 } }
}

/** Returns the shot count at which a run ends automatically. */
export function getShotLimit ({ mode, shotMode, expectedShotCount, isAutoStopEnabled, isRepetition }) {
  if (shotMode === 'single') return 1
  // Dry fire has no make-up shots: in a repetition, a sound after expectedShotCount shots is the slide rack.
  const shouldStopAtExpectedCount = isAutoStopEnabled || (isRepetition && mode === 'dry')
  return (shouldStopAtExpectedCount && expectedShotCount) || LIMITS.shotsPerRun
}

/**
 * Returns whether the string is over `elapsedMs` after the beep, although the run may still be listening: it has its
 * shot count, or no shot for `silenceMs`.
 */
export function isStringOver (options, shots, { elapsedMs, silenceMs }) {
  if (options.isParOnly) return elapsedMs >= options.parMs
  const shotCount = Math.min(options.expectedShotCount ?? Infinity, getShotLimit(options))
  return shots.length >= shotCount || elapsedMs - shots.at(-1)?.timeMs >= silenceMs
}

function isRepetitionComplete ({ mode, expectedShotCount }, shotCount) {
  return expectedShotCount ? shotCount >= expectedShotCount : mode === 'dry' && shotCount > 0
}

function getRepetitionDeadlineMs (options, shotCount, lastShotMs) {
  const { afterParMs, silenceMs } =
    REPETITION_TIMEOUTS[options.mode][isRepetitionComplete(options, shotCount) ? 'complete' : 'incomplete']
  const minDeadlineMs = options.profile ? 0 : MIN_UNCALIBRATED_REPETITION_MS
  return Math.max((options.parMs ?? 0) + afterParMs, lastShotMs + silenceMs, minDeadlineMs)
}

function getHoldDeadlineMs (options, finalShotMs) {
  if (options.profile) return finalShotMs + CALIBRATED_HOLD_MS
  // Every counted dry sound can be handling noise, so the run lasts at least as long as a repetition without a shot.
  const minDeadlineMs = options.mode === 'dry' ? getRepetitionDeadlineMs(options, 0, 0) : 0
  return Math.max(finalShotMs + UNCALIBRATED_HOLD_MS, minDeadlineMs)
}

function getUnboundedDeadlineMs (options, shots) {
  const lastShotMs = shots.at(-1)?.timeMs ?? 0
  if (options.isParOnly) return options.parMs + PAR_TONE.durationMs
  if (shots.length >= getShotLimit(options)) return getHoldDeadlineMs(options, lastShotMs)
  if (options.isRepetition) return getRepetitionDeadlineMs(options, shots.length, lastShotMs)
  return shots.length > 0 ? lastShotMs + SILENCE_TIMEOUT_MS : Infinity
}

/** Returns the time from the beep at which a run ends, unless a shot or Stop comes first. */
export function getDeadlineMs (options, shots) {
  return Math.min(getUnboundedDeadlineMs(options, shots), LIMITS.maxRunMs)
}
