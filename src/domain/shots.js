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

/** Counted shots minus expectedShotCount; 0 when the run has no expected count or no shot times. */
export function getShotCountDifference (run) {
  const shotCount = getCountedShots(run).length
  return run.expectedShotCount === null || shotCount === 0 ? 0 : shotCount - run.expectedShotCount
}

/**
 * As getDrillIntervalType. With a missing or extra shot, the drill's shot numbers no longer identify the reload and the
 * transitions.
 */
export function getIntervalType (run, shotIndex) {
  return shotIndex > 0 && getShotCountDifference(run) !== 0 ? 'split' : getDrillIntervalType(run, shotIndex)
}

/** The near-miss impulses (`[{ timeMs }]`) that are not yet among the run's shots, counted or removed. */
export function getUnusedCandidates (run, candidates) {
  return candidates.filter(candidate =>
    run.shots.every(shot => Math.abs(shot.timeMs - candidate.timeMs) > SAME_IMPULSE_TOLERANCE_MS)
  )
}
