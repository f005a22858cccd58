import { createSlice } from '@reduxjs/toolkit'

import { setSignedOut } from '../account/accountSlice.js'

const IDLE_STATE = {
  // 'idle', 'standby' (before the beep), 'running', 'finishing' (draining the stream) or 'resting' (between repetitions)
  phase: 'idle',
  repetitionIndex: 0,
  parMs: null,
  shots: [],
  // Both are times on the platform's monotonic clock.
  zeroTimeMs: null,
  restEndTimeMs: null
}

// `pendingSaves` holds `{ fields, envelope, session, isSaving, hasFailed }` for each ended run until it is in the database.
const initialState = { ...IDLE_STATE, pendingSaves: [] }

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    enterStandby: (state, { payload: { repetitionIndex, parMs } }) => ({ ...state, ...IDLE_STATE, phase: 'standby', repetitionIndex, parMs }),
    updateRunProgress: (state, { payload: { zeroTimeMs, shots, isFinishing } }) =>
      ({ ...state, phase: isFinishing ? 'finishing' : 'running', zeroTimeMs, shots }),
    enterRest: (state, { payload: restEndTimeMs }) => ({ ...state, phase: 'resting', restEndTimeMs }),
    enterIdle: state => ({ ...state, ...IDLE_STATE }),
    addPendingSave (state, { payload }) {
      state.pendingSaves.push({ ...payload, isSaving: true, hasFailed: false })
    },
    updatePendingSave (state, { payload: { runId, ...changes } }) {
      const pendingSave = state.pendingSaves.find(save => save.fields.id === runId)
      if (pendingSave) Object.assign(pendingSave, changes)
    },
    removePendingSave (state, { payload: runId }) {
      state.pendingSaves = state.pendingSaves.filter(save => save.fields.id !== runId)
    }
  },
  extraReducers: builder => builder.addCase(setSignedOut, () => initialState),
  selectors: {
    selectTimer: timer => timer,
    selectTimerPhase: timer => timer.phase,
    /** True from Start until the run, or the series of repetitions, has ended. */
    selectIsRunActive: timer => timer.phase !== 'idle',
    selectPendingSaves: timer => timer.pendingSaves,
    selectFailedSaveCount: timer => timer.pendingSaves.filter(save => save.hasFailed).length
  }
})

export const { selectTimer, selectTimerPhase, selectIsRunActive, selectPendingSaves, selectFailedSaveCount } = timerSlice.selectors
