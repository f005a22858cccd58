import { advanceRoutine, endRoutine, getRoutineProgress } from '../../routines/index.js'
import { timerSlice } from '../timerSlice.js'
import { startCountdown } from './countdown.js'

const { endSet, enterIdle } = timerSlice.actions

/** Moves the Timer between the steps of the routine in progress. `onBreakEnd` is called when a break has elapsed. */
export const createRoutineRunner = ({ onBreakEnd }) => (dispatch, getState, { databaseManager }) => {
  let cancelCountdown = null

  function getProgress (session) {
    const progress = getRoutineProgress(databaseManager.getDatabase())
    return progress?.sessionId === session.id ? progress : null
  }

  /** The session's mode can differ from the routine's, and nothing may start live fire automatically. */
  function isHandsFree (session) {
    return session.mode === 'dry' && getProgress(session)?.routine.mode === 'dry'
  }

  /** Starts the break after a finished set of `session`, or ends the routine. Returns whether the routine has ended. */
  function finishStep (session) {
    if (!isHandsFree(session)) return false
    const { routine, nextStep } = getProgress(session)
    if (nextStep) {
      cancelCountdown = dispatch(startCountdown('break', routine.breakMs, onBreakEnd))
    } else {
      dispatch(endSet({ isRoutineEnd: true }))
      // After a failed write, resumeRoutine finds the last step finished and clears the progress.
      dispatch(endRoutine()).catch(() => {})
    }
    return !nextStep
  }

  function cancelBreak () {
    if (!cancelCountdown) return
    cancelCountdown()
    cancelCountdown = null
    dispatch(enterIdle())
  }

  return { isHandsFree, finishStep, cancelBreak, createNextSession: () => dispatch(advanceRoutine()) }
}
