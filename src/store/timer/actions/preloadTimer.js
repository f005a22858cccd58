import { databaseApi } from '../../db/index.js'
// Defines the endpoint 'calibrationStatus'.
import '../../calibrations/index.js'

const ENDPOINT_NAMES = ['session', 'sessionRuns', 'calibrationStatus']

// A result without a subscriber is discarded, so these subscriptions last until the screen has its own.
const SUBSCRIPTION_DURATION_MS = 5000

/** Reads what the Timer shows for a session, so that it renders once, without a loading state. */
export const preloadTimer = sessionId => async (dispatch, getState, { platform }) => {
  const subscribeToQuery = (name, argument) => dispatch(databaseApi.endpoints[name].initiate(argument))
  const subscriptions = [
    subscribeToQuery('routineProgress'),
    ...ENDPOINT_NAMES.map(name => subscribeToQuery(name, sessionId))
  ]
  platform.timers.setTimeout(
    () => subscriptions.forEach(subscription => subscription.unsubscribe()),
    SUBSCRIPTION_DURATION_MS
  )
  await Promise.all(subscriptions)
}
