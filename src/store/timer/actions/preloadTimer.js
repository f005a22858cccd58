import { runsSlice } from '../../runs/index.js'
import { sessionsSlice } from '../../sessions/index.js'
import { calibrationsSlice } from '../../calibrations/calibrationQueries.js'

// A result without a subscriber is discarded, so these subscriptions last until the screen has its own.
const SUBSCRIPTION_DURATION_MS = 5000

/** Reads what the Timer shows for a session, so that it renders once, without a loading state. */
export const preloadTimer = sessionId => async (dispatch, getState, { platform }) => {
  const endpoints = [sessionsSlice.endpoints.session, runsSlice.endpoints.sessionRuns, calibrationsSlice.endpoints.calibratedSensitivity]
  const subscriptions = endpoints.map(endpoint => dispatch(endpoint.initiate(sessionId)))
  platform.timers.setTimeout(() => subscriptions.forEach(subscription => subscription.unsubscribe()), SUBSCRIPTION_DURATION_MS)
  await Promise.all(subscriptions)
}
