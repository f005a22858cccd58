import { retryFailedSaves } from '../../timer/index.js'
import { RETRY_SCOPES } from '../retries.js'

/** Starts automatic sync, and returns the function that stops it. */
export const startSync = () => (dispatch, getState, { syncManager }) => syncManager.startTriggers()

/**
 * Runs a cycle that also retries every failed save and item in `error`. It resolves when the cycle has ended, whatever
 * its outcome.
 */
export const syncNow = () => async (dispatch, getState, { syncManager }) => {
  await dispatch(retryFailedSaves())
  await syncManager.getWorker()?.requestCycle(RETRY_SCOPES.refused)
}
