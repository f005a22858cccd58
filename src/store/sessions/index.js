export * from './actions/editSession.js'
export * from './actions/startSession.js'
export * from './sessionFilter.js'
export * from './sessionQueries.js'
