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

/** Deletes the account on the server, then on this device. If the server does not confirm, nothing is erased. */
export const deleteAccount = () => async (dispatch, getState, { apiClientManager }) => {
  try {
    await apiClientManager.getClient().sendRequest({ method: 'DELETE', path: '/account' })
  } catch (error) {
    // An earlier request succeeded and its response was lost.
    if (error.code !== 'account_deleted') throw error
  }
  await dispatch(eraseAccount('account_deleted'))
}
