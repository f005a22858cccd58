export * from './actions/saveRun.js'
export * from './runsSlice.js'
