import { sum } from 'd3-array'

const ONLY_STRING = { attemptId: null, stringIndex: null }

export const getStringCount = ({ course }) => course?.stringShotCounts.length || 1

/** isParOnly applies only while the set-up has a parMs. */
export const isParOnlySetup = ({ isParOnly, parMs }) => isParOnly && parMs !== null

const isStringFinished = run => run.status === 'complete' || (run.status === 'noShots' && run.isParOnly)

/**
 * The indexes of the strings that the latest attempt in `sessionRuns` (oldest first) lacks; all of them if it lacks
 * none, and `[]` in a drill of one string. A string with status 'aborted' or 'noShots' counts as missing.
 */
export function getMissingStringIndexes (session, sessionRuns) {
  const indexes = getStringCount(session) > 1 ? [...session.course.stringShotCounts.keys()] : []
  const finishedRuns = sessionRuns.filter(isStringFinished)
  const attemptRuns = finishedRuns.filter(run => run.attemptId && run.attemptId === finishedRuns.at(-1).attemptId)
  const missingIndexes = indexes.filter(index => attemptRuns.every(run => run.stringIndex !== index))
  return missingIndexes.length > 0 ? missingIndexes : indexes
}

/** The `{ attemptId, stringIndex }` of the run that follows `sessionRuns`. Both are null in a drill of one string. */
export function getNextString (session, sessionRuns, createId) {
  const indexes = getMissingStringIndexes(session, sessionRuns)
  if (indexes.length === 0) return ONLY_STRING
  const isNewAttempt = indexes.length === getStringCount(session)
  const attemptId = isNewAttempt ? createId() : sessionRuns.findLast(isStringFinished).attemptId
  return { attemptId, stringIndex: indexes[0] }
}

/** Converts the shot numbers of `setup`, which span all strings, to those of one string. */
function getStringStructure ({ setup, course }, stringIndex) {
  const { expectedShotCount, reloadShots, transitionShots } = setup
  const shotCount = course?.stringShotCounts[stringIndex]
  if (!shotCount) return { expectedShotCount, reloadShots, transitionShots }

  const earlierShotCount = sum(course.stringShotCounts.slice(0, stringIndex))
  const convertShotNumbers = shotNumbers =>
    shotNumbers.map(number => number - earlierShotCount).filter(number => number > 1 && number <= shotCount)
  return {
    expectedShotCount: shotCount,
    reloadShots: convertShotNumbers(reloadShots),
    transitionShots: convertShotNumbers(transitionShots)
  }
}

/** The fields that a new run copies from `session`, so that no later edit of the session or its drill changes it. */
export function createRunFields (session, { attemptId, stringIndex } = ONLY_STRING) {
  const { shotMode, parMs, distance, distanceUnit } = session.setup
  return {
    sessionId: session.id,
    shotMode,
    ...getStringStructure(session, stringIndex),
    parMs,
    isParOnly: isParOnlySetup(session.setup),
    distance,
    distanceUnit,
    course: session.course ?? null,
    attemptId,
    stringIndex
  }
}
