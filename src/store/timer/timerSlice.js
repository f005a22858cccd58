import { createSlice } from '@reduxjs/toolkit'

import { setSignedIn, setSignedOut } from '../account/accountSlice.js'
import { SENSITIVITY_SETTING_NAMES, updateSettings } from '../settings/settingsSlice.js'

const IDLE_STATE = {
  // 'idle', 'standby' (before the beep), 'running', 'finishing' (draining the stream) or 'resting' (between
  // repetitions)
  phase: 'idle',
  repetitionIndex: 0,
  parMs: null,
  shots: [],
  // Both are times on the platform's monotonic clock.
  zeroTimeMs: null,
  restEndTimeMs: null
}

const initialState = {
  ...IDLE_STATE,
  // The owner of `pendingSaves`.
  userId: null,
  // `{ fields, envelope, session, isSaving, hasFailed }` for each ended run until it is in the database.
  pendingSaves: [],
  // Values set with the slider, by mode and firearm id. They carry over to the next drill.
  sensitivityOverrides: { live: {}, dry: {} }
}

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    enterStandby: (state, { payload: { repetitionIndex, parMs } }) => ({
      ...state,
      ...IDLE_STATE,
      phase: 'standby',
      repetitionIndex,
      parMs
    }),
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
    },
    /** A null `sensitivity` removes the override. */
    overrideSensitivity (state, { payload: { firearmId, mode, sensitivity } }) {
      state.sensitivityOverrides[mode][firearmId] = sensitivity
    }
  },
  extraReducers: builder =>
    builder
      // An expired sign-in keeps the log on the device, so it also keeps the runs that are not saved yet.
      .addCase(setSignedOut, (state, { payload: reason }) => (reason === 'sign_in_expired' ? state : initialState))
      .addCase(setSignedIn, (state, { payload: user }) =>
        user.id === state.userId ? state : { ...initialState, userId: user.id }
      )
      .addCase(updateSettings, (state, { payload: changes }) => {
        for (const [mode, settingName] of Object.entries(SENSITIVITY_SETTING_NAMES)) {
          if (settingName in changes) state.sensitivityOverrides[mode] = {}
        }
      }),
  selectors: {
    selectTimer: timer => timer,
    selectTimerPhase: timer => timer.phase,
    /** True from Start until the run, or the series of repetitions, has ended. */
    selectIsRunActive: timer => timer.phase !== 'idle',
    selectPendingSaves: timer => timer.pendingSaves,
    selectFailedSaveCount: timer => timer.pendingSaves.filter(save => save.hasFailed).length,
    selectSensitivityOverride: (timer, { firearmId, mode }) => timer.sensitivityOverrides[mode][firearmId] ?? null
  }
})

export const { overrideSensitivity } = timerSlice.actions
export const {
  selectTimer, selectTimerPhase, selectIsRunActive, selectPendingSaves, selectFailedSaveCount, selectSensitivityOverride
} = timerSlice.selectors
