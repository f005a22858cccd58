import { isSameDisplayedTime } from '../tools/time.js'

export const MIN_TYPED_TIME_MS = 10

// A shot this close to an impulse is that impulse, even if its time was typed or adjusted.
const SAME_IMPULSE_TOLERANCE_MS = 40

export function getCountedShots (run) {
  return run.shots.filter(shot => !shot.removed)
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
