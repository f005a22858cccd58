import { createSlice } from '@reduxjs/toolkit'

export const accountSlice = createSlice({
  name: 'account',
  initialState: { status: 'loading', user: null },
  reducers: {
    setSignedIn: (state, { payload: user }) => ({ status: 'signedIn', user }),
    setSignedOut: () => ({ status: 'signedOut', user: null })
  },
  selectors: {
    selectAccountStatus: account => account.status,
    selectUser: account => account.user
  }
})

export const { setSignedIn, setSignedOut } = accountSlice.actions
export const { selectAccountStatus, selectUser } = accountSlice.selectors
