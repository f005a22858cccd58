import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  status: 'loading',
  user: null,
  // 'sign_in_expired' or 'account_deleted' when the server ended the last sign-in.
  signOutReason: null,
  // `{ email, challengeIds, expiresAtMs }`, newest challenge first, once a code has been requested.
  pendingSignIn: null
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setSignedIn: (state, { payload: user }) => ({ ...initialState, status: 'signedIn', user }),
    setSignedOut: (state, { payload = null }) => ({ ...initialState, status: 'signedOut', signOutReason: payload }),
    setPendingSignIn: (state, { payload: pendingSignIn }) => ({ ...state, status: 'signedOut', pendingSignIn })
  },
  selectors: {
    selectAccountStatus: account => account.status,
    selectUser: account => account.user,
    selectSignOutReason: account => account.signOutReason,
    selectPendingSignIn: account => account.pendingSignIn
  }
})

export const { setSignedIn, setSignedOut, setPendingSignIn } = accountSlice.actions
export const { selectAccountStatus, selectUser, selectSignOutReason, selectPendingSignIn } = accountSlice.selectors
