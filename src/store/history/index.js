export * from './historySlice.js'
