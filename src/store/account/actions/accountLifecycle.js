import { databaseApi, getPhotoDirectory } from '../../db/index.js'
import { setSignedIn, setSignedOut } from '../accountSlice.js'
import { getLogId, getRetainedLogIdItem } from '../accountStorage.js'

/** Returns to Sign-in and keeps the log. The database stays open, so that closing screens can still save typed text. */
const expireSignIn = credentials => async (dispatch, getState, { platform, apiClientManager }) => {
  await apiClientManager.closeClient()
  try {
    await getRetainedLogIdItem(platform, credentials.user.email).save(getLogId(credentials))
    await platform.secureTokenStore.clear()
  } finally {
    dispatch(setSignedOut('sign_in_expired'))
  }
}

/**
 * After a failure the credentials remain, so the next launch repeats the erasure. Staying signed in would cause a retry
 * loop.
 */
const eraseDeletedAccount = () => async (dispatch, getState, { apiClientManager }) => {
  try {
    await dispatch(eraseAccount('account_deleted'))
  } catch {
    await apiClientManager.closeClient()
    dispatch(setSignedOut('account_deleted'))
  }
}

/** Opens the database and the API client of `credentials.user`. */
export const activateAccount = credentials => async (dispatch, getState, { databaseManager, apiClientManager }) => {
  await databaseManager.openDatabase(getLogId(credentials))
  await apiClientManager.openClient(credentials, code =>
    dispatch(code === 'account_deleted' ? eraseDeletedAccount() : expireSignIn(credentials))
  )
  dispatch(databaseApi.util.resetApiState())
  dispatch(setSignedIn(credentials.user))
}

/**
 * Removes the signed-in user's database, photos, temporary files and credentials from this device, and returns those
 * credentials. They are removed last: after a failure or a crash the user is still signed in, and no data is left
 * without an owner.
 */
export const eraseAccount = reason => async (dispatch, getState, { platform, databaseManager, apiClientManager }) => {
  const client = apiClientManager.getClient()
  if (!client) return null
  await apiClientManager.closeClient()
  const credentials = client.getCredentials()
  try {
    await databaseManager.removeDatabase(getLogId(credentials))
    await platform.files.remove(getPhotoDirectory(getLogId(credentials)))
    await platform.files.removeTemporaryFiles()
    await platform.secureTokenStore.clear()
  } catch (error) {
    await dispatch(activateAccount(credentials))
    throw error
  }
  dispatch(setSignedOut(reason))
  return credentials
}
