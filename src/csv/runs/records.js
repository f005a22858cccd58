// Converts drafts to record fields. A sheet's row takes the shot count, reloads, transitions, distance and course of
// the drill that it names, as a session started in the app does. An exported row has its own values.

import { LIMITS } from '@beepmark/protocol'
import { range } from 'd3-array'

import { getDrillStructure } from '../../domain/drills.js'
import { applyShots } from '../../domain/shots.js'

function getDistance (run, drill) {
  const { distance = null, distanceUnit } = run?.distance || run?.exportedId ? run : drill ?? {}
  return { distance, distanceUnit }
}

/** `session` is a draft with its `id`, `firearmId` and the `runs` to add. */
export function createSessionRecord (session) {
  const { id, firearmId, drillType, mode, timeMs, utcOffsetMinutes, location, notes, isGuest, drill, runs } = session
  const drillFields = session.exportedId
    ? { setup: session.setup, course: session.sessionCourse }
    : { setup: session.setup ?? { ...getDrillStructure(drill), ...getDistance(runs[0], drill) }, course: drill?.course }
  const date = new Date(timeMs).toISOString()
  return { id, firearmId, drillType, mode, date, utcOffsetMinutes, location, notes, isGuest, ...drillFields }
}

// A shot's id has to be unique within its run only.
const SHOT_IDS = range(LIMITS.shotsPerRun).map(index => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`)

/** Returns complete shots. They are valid because getRunTimes and the cell types check count, order and range. */
function createShots ({ shotTimesMs, values: { removedShotTimesMs = [] } }) {
  const shots = Array.from(shotTimesMs).concat(removedShotTimesMs).map((timeMs, index) => ({
    id: SHOT_IDS[index],
    index,
    timeMs,
    splitMs: index > 0 ? timeMs - shotTimesMs[index - 1] : 0,
    peakDb: null,
    removed: index >= shotTimesMs.length
  }))
  return removedShotTimesMs.length > 0 ? applyShots({}, shots).shots : shots
}

export function createRunRecord (run, { id, sessionId, drill = run.context.drill } = {}) {
  const { values, firstShotMs, totalMs } = run
  const hasOwnStructure = Boolean(
    run.exportedId ?? values.expectedShotCount ?? values.reloadShots ?? values.transitionShots
  )
  const structure = hasOwnStructure ? values : drill
  const { expectedShotCount, reloadShots, transitionShots } = getDrillStructure(structure)
  const { distance, distanceUnit } = getDistance(run, drill)
  const isSingleShot = run.shotTimesMs.length <= 1 && firstShotMs !== null && (totalMs ?? firstShotMs) === firstShotMs
  // Spreading the draft would be several times slower than this literal.
  return {
    id,
    sessionId,
    shotMode: values.shotMode ?? (isSingleShot ? 'single' : 'multi'),
    sensitivity: values.sensitivity,
    startDelayMs: values.startDelayMs,
    // The offset keeps the file's order among runs that have no time of their own.
    beepAt: new Date(values.beepAt?.timeMs ?? run.timeMs + run.index).toISOString(),
    firstShotMs,
    totalMs,
    status: run.status,
    source: values.source ?? 'import',
    isStartEstimated: values.isStartEstimated,
    expectedShotCount,
    reloadShots,
    transitionShots,
    parMs: values.parMs,
    distance,
    distanceUnit,
    isParOnly: values.isParOnly,
    reportedParResult: values.reportedParResult,
    course: structure?.course,
    attemptId: values.attemptId,
    stringIndex: values.stringNumber && values.stringNumber - 1,
    score: run.score,
    reportedPoints: run.reportedPoints,
    shots: createShots(run),
    shotLabels: values.labelsByShotNumber && Object.fromEntries(
      Object.entries(values.labelsByShotNumber).map(([number, label]) => [SHOT_IDS[number - 1], label])
    ),
    ignoredSounds: values.ignoredSoundTimesMs?.map(timeMs => ({ timeMs })),
    needsShotConfirmation: values.needsShotConfirmation,
    hasUndetectedShots: values.hasUndetectedShots
  }
}
