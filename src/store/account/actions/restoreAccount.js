import { createCodedError } from '../../../tools/errors.js'
import { setSignedOut } from '../accountSlice.js'
import { activateAccount } from './accountLifecycle.js'

/**
 * Opens the account whose credentials are in the keystore. It needs no network. If the keystore or the database
 * fails, it rejects and changes nothing, so that it can be dispatched again.
 */
export const restoreAccount = () => async (dispatch, getState, { platform }) => {
  const credentials = await platform.secureTokenStore.load().catch(error => {
    throw createCodedError('keystore_unavailable', `Reading the keystore failed: ${error.message}`)
  })
  await dispatch(credentials ? activateAccount(credentials) : setSignedOut())
}
