import { createSlice } from '@reduxjs/toolkit'

import { setSignedOut } from '../account/index.js'

const IDLE_STATE = {
  isSyncing: false,
  // `{ phase, completedCount, totalCount }` during a first or long sync. A pull's totalCount is unknown, and null.
  progress: null,
  // `{ errorCode, errorMessage }` if the last cycle failed.
  failure: null,
  lastPulledAt: null,
  // The end of the last cycle that left no failed outbox item.
  lastSyncedAt: null
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOnline: true, ...IDLE_STATE },
  reducers: {
    updateSyncState: (state, { payload }) => ({ ...state, ...payload })
  },
  extraReducers: builder => builder.addCase(setSignedOut, state => ({ ...state, ...IDLE_STATE })),
  selectors: {
    selectSyncState: sync => sync,
    selectIsOnline: sync => sync.isOnline,
    selectLastPulledAt: sync => sync.lastPulledAt
  }
})

export const { updateSyncState } = syncSlice.actions
export const { selectSyncState, selectIsOnline, selectLastPulledAt } = syncSlice.selectors
