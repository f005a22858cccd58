export * from './actions/correctRun.js'
export * from './actions/saveManualRun.js'
export * from './actions/saveRun.js'
export * from './runQueries.js'
