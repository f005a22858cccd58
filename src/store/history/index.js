export * from './historyQueries.js'
