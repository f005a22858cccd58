export * from './actions/playTestBeep.js'
export * from './settingsSlice.js'
