export * from './actions/exportLog.js'
export * from './actions/importSessions.js'
export * from './actions/previewImport.js'
export * from './transferQueries.js'
