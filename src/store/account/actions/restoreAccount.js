import { createCodedError } from '../../../tools/errors.js'
import { setPendingSignIn, setSignedOut } from '../accountSlice.js'
import { getPendingSignInItem } from '../accountStorage.js'
import { activateAccount } from './accountLifecycle.js'

const restorePendingSignIn = () => async (dispatch, getState, { platform }) => {
  const storageItem = getPendingSignInItem(platform)
  const pendingSignIn = await storageItem.load()
  if (pendingSignIn?.expiresAtMs > platform.clock.getTime()) {
    dispatch(setPendingSignIn(pendingSignIn))
  } else {
    await storageItem.clear()
    dispatch(setSignedOut())
  }
}

/**
 * Opens the account whose credentials are in the keystore. It needs no network. If the keystore or the database
 * fails, it rejects and changes nothing, so that it can be dispatched again.
 */
export const restoreAccount = () => async (dispatch, getState, { platform }) => {
  const credentials = await platform.secureTokenStore.load().catch(error => {
    throw createCodedError('keystore_unavailable', `Reading the keystore failed: ${error.message}`)
  })
  await dispatch(credentials ? activateAccount(credentials) : restorePendingSignIn())
}
