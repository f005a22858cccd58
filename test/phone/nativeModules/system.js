import { AppState, DeviceEventEmitter } from 'react-native'

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 }
}

// React Native's Jest preset replaces AppState with a stub that emits nothing.
AppState.addEventListener = (eventName, listener) => DeviceEventEmitter.addListener(`appState.${eventName}`, listener)

export function setAppState (state) {
  AppState.currentState = state
  DeviceEventEmitter.emit('appState.change', state)
}

beforeEach(() => {
  AppState.currentState = 'active'
})

export const ExpoKeepAwake = { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) }

export const systemModules = {
  RNBackgroundTimer: {
    addListener () {},
    removeListeners () {},
    // The native module cannot cancel a timeout.
    setTimeout: (timeoutId, delayMs) =>
      setTimeout(() => DeviceEventEmitter.emit('backgroundTimer.timeout', timeoutId), delayMs)
  },
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://api.beepmark.test' } }) },
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) },
  RNLocalize: {
    getCountry: jest.fn(() => 'US'),
    getLocales: jest.fn(() => [{ languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false }]),
    getNumberFormatSettings: jest.fn(() => ({ decimalSeparator: '.', groupingSeparator: ',' })),
    uses24HourClock: jest.fn(() => false)
  },
  PermissionsAndroid: { requestPermission: jest.fn() }
}
