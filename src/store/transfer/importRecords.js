import { createPlainSetup, getDrillStructure } from '../../domain/drills.js'
import { applyShots } from '../../domain/shots.js'

// A spreadsheet's row takes the shot count, reloads and transitions of the drill that it names, as a session started
// in the app does. An exported record has its own.
export function createSessionRecord (session, drill) {
  const { id, firearmId, drillType, mode, timeMs, location, notes, hasExportedId } = session
  const setup = session.setup ?? createPlainSetup({}, hasExportedId ? null : drill)
  return { id, firearmId, drillType, mode, date: new Date(timeMs).toISOString(), location, notes, setup }
}

function createShots ({ id, shotTimesMs, removedShotTimesMs }) {
  // A shot's id has to be unique within its run only.
  const shots = [...shotTimesMs, ...removedShotTimesMs].map((timeMs, index) => ({
    id: String(index).padStart(8, '0') + id.slice(8),
    index,
    timeMs,
    splitMs: 0,
    removed: index >= shotTimesMs.length
  }))
  return applyShots({}, shots).shots
}

export function createRunRecord ({ run, index, session, sessionId }, drill) {
  const hasOwnStructure = run.hasExportedId || Boolean(run.expectedShotCount ?? run.reloadShots ?? run.transitionShots)
  const {
    id,
    shotMode,
    sensitivity,
    startDelayMs,
    firstShotMs,
    totalMs,
    status,
    source,
    isStartEstimated,
    parMs,
    score
  } = run
  const { expectedShotCount, reloadShots, transitionShots } = getDrillStructure(hasOwnStructure ? run : drill)
  // Spreading the draft would be several times slower than this literal.
  return {
    id,
    sessionId,
    shotMode,
    sensitivity,
    startDelayMs,
    // The offset keeps the file's order among runs that have no time of their own.
    beepAt: new Date(run.beepTimeMs ?? (run.rowTimeMs ?? session.timeMs) + index).toISOString(),
    firstShotMs,
    totalMs,
    status,
    source,
    isStartEstimated,
    expectedShotCount,
    reloadShots,
    transitionShots,
    parMs,
    score,
    shots: createShots(run)
  }
}
