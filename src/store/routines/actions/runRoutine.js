import { applyDrillsToRoutine, getStepRunCount, moveStartedStepsFirst } from '../../../domain/routines.js'
import { isEqualValue, runTransaction } from '../../db/index.js'
import { getDrills } from '../../drills/index.js'
import {
  ROUTINE_SESSION_PROPERTY,
  getRunActivity,
  inheritFlashOption,
  insertProvisionalSession
} from '../../sessions/index.js'
import { ROUTINE_PROGRESS_PROPERTY, getRoutineProgress, getRoutines } from '../routineQueries.js'

function storeProgress (transaction, { routine, stepIndex, firearmId }) {
  transaction.setProperty(ROUTINE_PROGRESS_PROPERTY, { routine, stepIndex, firearmId })
}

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
  storeProgress(transaction, { routine, stepIndex, firearmId })
  transaction.setProperty(ROUTINE_SESSION_PROPERTY, session.id)
  return session
}

async function startNextStep (transaction, progress, nowMs) {
  const { firearmId } = (await transaction.getRecord('session', progress.sessionId)) ?? progress
  return startStep(transaction, { routine: progress.routine, stepIndex: progress.stepIndex + 1, firearmId }, nowMs)
}

/** The stored version of `routine`, or `routine` if it is deleted or has another mode. */
async function getCurrentVersion (transaction, routine) {
  // A built-in routine has no id, and its edited copy replaces it by name.
  const key = routine.id ? 'id' : 'name'
  const routines = await getRoutines(transaction)
  return routines.find(other => other[key] === routine[key] && other.mode === routine.mode) ?? routine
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
 * current step whatever its run count, which also includes the step's earlier sets. Edits of the routine and its
 * drills apply, and an edited unfinished step restarts in a new session.
 */
export const resumeRoutine = ({ isSetPaused } = {}) => runTransaction(async (transaction, { platform }) => {
  const progress = getRoutineProgress(transaction)
  if (!progress) return null
  const { step, sessionId } = progress
  const session = await transaction.getRecord('session', sessionId)
  const { runCount } = await getRunActivity(transaction, sessionId)
  const isStepFinished = Boolean(session) && !isSetPaused && runCount >= getStepRunCount(step)
  const stepIndex = progress.stepIndex + Number(isStepFinished)
  const routine = moveStartedStepsFirst(await getCurrentVersion(transaction, progress.routine), {
    finishedSteps: progress.routine.steps.slice(0, stepIndex),
    currentStep: isStepFinished ? null : step
  })
  const nextProgress = { routine, stepIndex, firearmId: (session ?? progress).firearmId }
  const { drillType, setup } = routine.steps[stepIndex] ?? {}
  const isStepEdited = drillType !== step.drillType || !isEqualValue(setup, step.setup)
  if (!session || isStepFinished || isStepEdited) return startStep(transaction, nextProgress, platform.clock.getTime())
  storeProgress(transaction, nextProgress)
  return session
})

export const endRoutine = () => runTransaction(clearProgress)
