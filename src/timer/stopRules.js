import { LIMITS } from '@beepmark/protocol'

import { PAR_TONE } from './tones.js'

const SILENCE_TIMEOUT_MS = 10_000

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
  return Math.max((options.parMs ?? 0) + afterParMs, lastShotMs + silenceMs)
}

function getUnboundedDeadlineMs (options, shots) {
  const lastShotMs = shots.at(-1)?.timeMs ?? 0
  if (options.isParOnly) return options.parMs + PAR_TONE.durationMs
  if (options.isRepetition) return getRepetitionDeadlineMs(options, shots.length, lastShotMs)
  return shots.length > 0 ? lastShotMs + SILENCE_TIMEOUT_MS : Infinity
}

/** Returns the time from the beep at which a run below its shot limit ends, unless a shot or Stop comes first. */
export function getDeadlineMs (options, shots) {
  return Math.min(getUnboundedDeadlineMs(options, shots), LIMITS.maxRunMs)
}
