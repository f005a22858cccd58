export * from './personalBests.js'
export * from './statsSlice.js'
export * from './summaryStats.js'
