import { getStepRunCount } from '../../domain/routines.js'
import { applyShots } from '../../domain/shots.js'

/** Returns `savedRuns` followed by the runs of `sessionId` that are only in `pendingSaves`. */
export function appendPendingRuns (savedRuns, pendingSaves, sessionId) {
  const pendingRuns = pendingSaves
    .filter(({ fields }) => fields.sessionId === sessionId && savedRuns.every(run => run.id !== fields.id))
    .map(({ fields }) => applyShots(fields, fields.shots))
  return pendingRuns.length === 0 ? savedRuns : [...savedRuns, ...pendingRuns]
}

/** Returns the progress of the set that consists of `runIds`. An aborted, discarded or deleted run is repeated. */
export function getSetProgress (session, sessionRuns, runIds) {
  const { repetitionCount } = session.setup
  const finishedRunCount = sessionRuns.filter(run => run.status !== 'aborted' && runIds.includes(run.id)).length
  const finishedCount = Math.floor(finishedRunCount * repetitionCount / getStepRunCount(session))
  return { finishedCount, isFinished: finishedCount >= repetitionCount }
}
