import { sum } from 'd3-array'

const ONLY_STRING = { attemptId: null, stringIndex: null }

export const getStringCount = ({ course }) => course?.stringShotCounts.length || 1

/**
 * The `{ attemptId, stringIndex }` of the run that follows `sessionRuns` (oldest first). Both are null in a drill of
 * one string. A string that was aborted or unheard is repeated.
 */
export function getNextString (session, sessionRuns, createId) {
  const stringCount = getStringCount(session)
  if (stringCount === 1) return ONLY_STRING
  const finishedRuns = sessionRuns.filter(
    run => run.status === 'complete' || (run.status === 'noShots' && run.isParOnly)
  )
  const attemptId = finishedRuns.at(-1)?.attemptId
  const stringIndex = session.course.stringShotCounts.findIndex((shotCount, index) =>
    !finishedRuns.some(run => run.attemptId === attemptId && run.stringIndex === index))
  const isAttemptOpen = attemptId && stringIndex !== -1
  return isAttemptOpen ? { attemptId, stringIndex } : { attemptId: createId(), stringIndex: 0 }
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
  const { shotMode, parMs, isParOnly, distance, distanceUnit } = session.setup
  return {
    sessionId: session.id,
    shotMode,
    ...getStringStructure(session, stringIndex),
    parMs,
    isParOnly: isParOnly && parMs !== null,
    distance,
    distanceUnit,
    course: session.course ?? null,
    attemptId,
    stringIndex
  }
}
