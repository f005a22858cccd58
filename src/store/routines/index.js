export * from './actions/editRoutine.js'
export * from './actions/runRoutine.js'
export * from './routineQueries.js'
