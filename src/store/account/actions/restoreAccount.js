import { databaseApi } from '../../db/index.js'
import { setSignedIn, setSignedOut } from '../accountSlice.js'

/** Opens the database of the user whose credentials are in the keystore. It needs no network. */
export const restoreAccount = () => async (dispatch, getState, { platform, databaseManager }) => {
  const credentials = await platform.secureTokenStore.load()
  if (!credentials) {
    dispatch(setSignedOut())
    return
  }
  await databaseManager.openDatabase(credentials.user.id)
  dispatch(databaseApi.util.resetApiState())
  dispatch(setSignedIn(credentials.user))
}
