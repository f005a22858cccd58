import { timerSlice } from '../timerSlice.js'

/** Enters the countdown `phase` and calls `onEnd` after `durationMs`. Returns the function that cancels the call. */
export const startCountdown = (phase, durationMs, onEnd) => (dispatch, getState, { platform: { clock, timers } }) => {
  const timerId = timers.setTimeout(onEnd, Math.round(durationMs))
  dispatch(timerSlice.actions.enterCountdown({ phase, endTimeMs: clock.getMonotonicTime() + durationMs }))
  return () => timers.clearTimeout(timerId)
}
