export * from './settingsSlice.js'
