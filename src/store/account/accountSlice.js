import { createSlice } from '@reduxjs/toolkit'

export const accountSlice = createSlice({
  name: 'account',
  // signOutReason is 'sign_in_expired' or 'account_deleted' when the server ended the last sign-in.
  initialState: { status: 'loading', user: null, signOutReason: null },
  reducers: {
    setSignedIn: (state, { payload: user }) => ({ status: 'signedIn', user, signOutReason: null }),
    setSignedOut: (state, { payload: signOutReason = null }) => ({ status: 'signedOut', user: null, signOutReason })
  },
  selectors: {
    selectAccountStatus: account => account.status,
    selectUser: account => account.user,
    selectSignOutReason: account => account.signOutReason
  }
})

export const { setSignedIn, setSignedOut } = accountSlice.actions
export const { selectAccountStatus, selectUser, selectSignOutReason } = accountSlice.selectors
