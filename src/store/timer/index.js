export * from './timerSlice.js'
