import { createApiClient } from '../apiClient.js'
import { eraseAccount } from './accountLifecycle.js'

/**
 * Erases the account from this device, then revokes its tokens. It works offline, where the erased tokens expire
 * unused.
 */
export const signOut = () => async (dispatch, getState, { platform }) => {
  const credentials = await dispatch(eraseAccount())
  if (!credentials) return
  await createApiClient({ platform, credentials })
    .sendRequest({ method: 'DELETE', path: '/auth/session' })
    .catch(() => {})
}

/**
 * Deletes the account on the server, then on this device. A rejection means that the outcome is unknown: nothing is
 * erased, and the next sync cycle erases the log if the account is gone.
 */
export const deleteAccount = () => async (dispatch, getState, { apiClientManager }) => {
  const client = apiClientManager.getClient()
  const requestDeletion = () => client.sendRequest({ method: 'DELETE', path: '/account' })
  try {
    // The request is idempotent, so repeating it determines the outcome after a lost response.
    await requestDeletion().catch(error => error.status === null ? requestDeletion() : Promise.reject(error))
  } catch (error) {
    // An earlier request succeeded and its response was lost.
    if (error.code !== 'account_deleted') throw error
  }
  await dispatch(eraseAccount('account_deleted'))
}
