import { applyDrillsToRoutine, getStepRunCount } from '../../../domain/routines.js'
import { runTransaction } from '../../db/index.js'
import { getDrills } from '../../drills/index.js'
import {
  ROUTINE_SESSION_PROPERTY,
  getRunActivity,
  inheritFlashOption,
  insertProvisionalSession
} from '../../sessions/index.js'
import { ROUTINE_PROGRESS_PROPERTY, getRoutineProgress } from '../routineQueries.js'

function clearProgress (transaction) {
  transaction.setProperty(ROUTINE_PROGRESS_PROPERTY, null)
  return null
}

/** Returns a new session for the step at `stepIndex`. Past the last step, it ends the routine and returns null. */
async function startStep (transaction, { routine, stepIndex, firearmId }, nowMs) {
  const { mode, steps: { [stepIndex]: step } } = routine
  if (!step) return clearProgress(transaction)
  // For safety, live fire has no automatic repetitions.
  const stepSetup = mode === 'live' ? { ...step.setup, repetitionCount: 1 } : step.setup
  const setup = await inheritFlashOption(transaction, { setup: stepSetup, mode }, nowMs)
  const firearm = await transaction.getRecord('firearm', firearmId)
  const session = await insertProvisionalSession(transaction, { ...step, setup, mode, firearmId: firearm?.id }, nowMs)
  transaction.setProperty(ROUTINE_PROGRESS_PROPERTY, { routine, stepIndex, firearmId })
  transaction.setProperty(ROUTINE_SESSION_PROPERTY, session.id)
  return session
}

async function startNextStep (transaction, progress, nowMs) {
  const { firearmId } = (await transaction.getRecord('session', progress.sessionId)) ?? progress
  return startStep(transaction, { routine: progress.routine, stepIndex: progress.stepIndex + 1, firearmId }, nowMs)
}

/** Replaces any routine in progress with `routine`, and resolves with the session of its first step. */
export const startRoutine = (routine, firearmId = null) => runTransaction(async (transaction, { platform }) => {
  const progress = { routine: applyDrillsToRoutine(routine, await getDrills(transaction)), stepIndex: 0, firearmId }
  return startStep(transaction, progress, platform.clock.getTime())
})

/** Resolves with the session of the next step, or with null once the routine has ended. */
export const advanceRoutine = () => runTransaction((transaction, { platform }) => {
  const progress = getRoutineProgress(transaction)
  return progress && startNextStep(transaction, progress, platform.clock.getTime())
})

/**
 * Resolves with the session in which the routine continues, or with null if no step is left. `isSetPaused` keeps the
 * current step whatever its run count, which also includes the step's earlier sets.
 */
export const resumeRoutine = ({ isSetPaused } = {}) => runTransaction(async (transaction, { platform }) => {
  const progress = getRoutineProgress(transaction)
  if (!progress) return null
  const session = await transaction.getRecord('session', progress.sessionId)
  if (!session) return startStep(transaction, progress, platform.clock.getTime())
  const { runCount } = await getRunActivity(transaction, session.id)
  const isStepFinished = !isSetPaused && runCount >= getStepRunCount(progress.step)
  return isStepFinished ? startNextStep(transaction, progress, platform.clock.getTime()) : session
})

export const endRoutine = () => runTransaction(clearProgress)
