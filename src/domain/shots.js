import { isSameDisplayedTime } from '../tools/time.js'

export const MIN_TYPED_TIME_MS = 10

// A shot and an impulse within this tolerance are the same sound, even if the shot's timeMs was typed or adjusted.
const SAME_IMPULSE_TOLERANCE_MS = 40

export function getCountedShots (run) {
  return run.shots.filter(shot => !shot.removed)
}

/** The shot count that the run's set-up requires, or null. */
export const getExpectedShotCount = run => run.shotMode === 'single' ? 1 : run.expectedShotCount

/** True if the run has needsShotConfirmation and is not aborted. */
export const isUnconfirmed = run => Boolean(run.needsShotConfirmation) && run.status !== 'aborted'

/** Returns the part of one of the engine's sounds that a run record holds. */
export const omitFeatures = ({ timeMs, peakDb }) => ({ timeMs, peakDb })

/** The run's shots, counted or removed, and its ignored sounds: one per time, in time order. */
export function getRunSounds (run) {
  const soundsByTime = new Map([...run.ignoredSounds, ...run.shots].map(sound => [sound.timeMs, sound]))
  return [...soundsByTime.values()].sort((a, b) => a.timeMs - b.timeMs)
}

/**
 * Returns `run` with `shots` in time order and every field that derives from them: each shot's index and
 * splitMs, and the run's firstShotMs, totalMs and status. A removed shot has splitMs 0 and shares the next index.
 */
export function applyShots (run, shots) {
  const timesMs = []
  const orderedShots = [...shots].sort((a, b) => a.timeMs - b.timeMs).map(shot => {
    const index = timesMs.length
    if (shot.removed) return { ...shot, index, splitMs: 0 }
    timesMs.push(shot.timeMs)
    return { ...shot, index, splitMs: index === 0 ? 0 : shot.timeMs - timesMs[index - 1], removed: false }
  })
  const completedStatus = timesMs.length > 0 ? 'complete' : 'noShots'
  return {
    ...run,
    shots: orderedShots,
    firstShotMs: timesMs[0] ?? null,
    totalMs: timesMs.at(-1) ?? null,
    status: run.status === 'aborted' ? 'aborted' : completedStatus
  }
}

/** Returns `run`, confirmed, with exactly `shotSounds` as its counted shots. */
export function applyConfirmedShots (run, shotSounds, createId) {
  const includesTime = (sounds, { timeMs }) => sounds.some(sound => sound.timeMs === timeMs)
  const shots = [
    ...run.shots.map(shot => ({ ...shot, removed: !includesTime(shotSounds, shot) })),
    ...shotSounds
      .filter(sound => !includesTime(run.shots, sound))
      .map(sound => ({ id: createId(), ...omitFeatures(sound) }))
  ]
  const ignoredSounds = run.ignoredSounds.filter(sound => !includesTime(shotSounds, sound))
  return { ...applyShots(run, shots), ignoredSounds, needsShotConfirmation: false }
}

/** Names the interval of a drill that ends at `shotIndex`: 'draw', 'reload', 'transition' or 'split'. */
export function getDrillIntervalType ({ reloadShots = [], transitionShots = [] }, shotIndex) {
  if (shotIndex === 0) return 'draw'
  if (reloadShots.includes(shotIndex + 1)) return 'reload'
  return transitionShots.includes(shotIndex + 1) ? 'transition' : 'split'
}

/** True if a counted shot other than `id` is displayed at `timeMs`. */
export function hasShotAtTime (run, { id, timeMs }) {
  return getCountedShots(run).some(shot => shot.id !== id && isSameDisplayedTime(shot.timeMs, timeMs))
}

/**
 * In time order, the run's ignored sounds (with `isIgnored`), and those of the impulses just under the threshold
 * (`candidates`) that are neither among them nor among its shots, counted or removed.
 */
export function getUncountedSounds (run, candidates) {
  const knownSounds = [...run.shots, ...run.ignoredSounds]
  const unusedCandidates = candidates.filter(candidate =>
    knownSounds.every(sound => Math.abs(sound.timeMs - candidate.timeMs) > SAME_IMPULSE_TOLERANCE_MS))
  const ignoredSounds = run.ignoredSounds.map(sound => ({ ...sound, isIgnored: true }))
  return [...ignoredSounds, ...unusedCandidates].sort((a, b) => a.timeMs - b.timeMs)
}
