import { createSlice } from '@reduxjs/toolkit'

import { setSignedIn, setSignedOut } from '../account/accountSlice.js'
import { SENSITIVITY_SETTING_NAMES, updateSettings } from '../settings/settingsSlice.js'

const IDLE_STATE = {
  // 'idle', 'standby' (before the beep), 'running', 'finishing' (draining the stream), or a countdown: 'leadIn',
  // 'resting' (between repetitions) or 'break' (between the steps of a routine)
  phase: 'idle',
  // The fields of the run in progress that are known before its beep.
  runFields: null,
  shots: [],
  isResultShown: false,
  // Both are times on the platform's monotonic clock.
  zeroTimeMs: null,
  countdownEndTimeMs: null,
  // `{ fields, detection, session }`: the run in progress, which the next launch saves if the process is killed.
  checkpoint: null
}

const initialState = {
  ...IDLE_STATE,
  // `{ sessionId, runIds, hasEnded, isRoutineEnd }` of the last set. In phase 'idle' it is paused, unless `hasEnded`.
  set: null,
  // The owner of `pendingSaves`, `checkpoint` and `set`.
  userId: null,
  // `{ fields, detection, envelope, session, isSaving, hasFailed }` for each ended run until it is in the database.
  pendingSaves: [],
  // Values set with the slider, by mode and firearm id. They carry over to the next drill.
  sensitivityOverrides: { live: {}, dry: {} }
}

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    enterStandby (state, { payload: runFields }) {
      Object.assign(state, IDLE_STATE, { phase: 'standby', runFields })
      state.set?.runIds.push(runFields.id)
    },
    updateRunProgress: (state, { payload: { isFinishing, ...progress } }) =>
      ({ ...state, ...progress, phase: isFinishing ? 'finishing' : 'running' }),
    enterCountdown: (state, { payload: { phase, endTimeMs } }) =>
      ({ ...state, ...IDLE_STATE, phase, countdownEndTimeMs: endTimeMs }),
    enterIdle: state => ({ ...state, ...IDLE_STATE }),
    beginSet (state, { payload: { sessionId, runIds } }) {
      state.set = { sessionId, runIds, hasEnded: false, isRoutineEnd: false }
    },
    endSet (state, { payload }) {
      if (state.set) Object.assign(state.set, { hasEnded: true }, payload)
    },
    clearSet (state) {
      state.set = null
    },
    dismissSetSummary (state) {
      if (state.set?.hasEnded) state.set = null
    },
    addPendingSave (state, { payload }) {
      state.checkpoint = null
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
    /** True from Start until the run, set or routine has ended or is paused. */
    selectIsRunActive: timer => timer.phase !== 'idle',
    selectSessionSet: (timer, sessionId) => timer.set?.sessionId === sessionId ? timer.set : null,
    selectPendingSaves: timer => timer.pendingSaves,
    selectFailedSaveCount: timer => timer.pendingSaves.filter(save => save.hasFailed).length,
    selectSensitivityOverride: (timer, { firearmId, mode }) => timer.sensitivityOverrides[mode][firearmId] ?? null
  }
})

export const { dismissSetSummary, overrideSensitivity } = timerSlice.actions
export const {
  selectTimer, selectTimerPhase, selectIsRunActive, selectSessionSet, selectPendingSaves, selectFailedSaveCount,
  selectSensitivityOverride
} = timerSlice.selectors
