import { createSlice } from '@reduxjs/toolkit'

export const THEME_NAMES = ['dark', 'light']
export const MAX_LEAD_IN_MS = 30_000
export const SENSITIVITY_SETTING_NAMES = { live: 'liveSensitivity', dry: 'drySensitivity' }

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    guideSeen: false,
    liveSensitivity: 5,
    drySensitivity: 10,
    delayMinMs: 1500,
    delayMaxMs: 3000,
    // Time from Start or Resume to the first start delay of a set.
    leadInMs: 5000,
    beepVolume: 1,
    theme: 'dark',
    // Time from the beep request to its onset in the microphone stream, as last measured; null before any run.
    beepLatencyMs: null,
    // Whether the microphone delivers exact zeros in a quiet room, as last detected.
    hasNoiseGate: false
  },
  reducers: {
    /** Merges `payload`. Moving one end of the delay range past the other moves both. */
    updateSettings (state, { payload }) {
      Object.assign(state, payload)
      if ('delayMinMs' in payload) state.delayMaxMs = Math.max(state.delayMinMs, state.delayMaxMs)
      else state.delayMinMs = Math.min(state.delayMinMs, state.delayMaxMs)
    }
  },
  selectors: {
    selectSettings: settings => settings,
    selectThemeName: settings => settings.theme,
    selectIsGuideSeen: settings => settings.guideSeen,
    selectDefaultSensitivity: (settings, mode) => settings[SENSITIVITY_SETTING_NAMES[mode]],
    selectAreSettingsLoaded: settings => settings._persist.rehydrated
  }
})

export const { updateSettings } = settingsSlice.actions
export const {
  selectSettings, selectThemeName, selectIsGuideSeen, selectDefaultSensitivity, selectAreSettingsLoaded
} = settingsSlice.selectors
