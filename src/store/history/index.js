export * from './dayTotals.js'
export * from './historyQueries.js'
export * from './sessionChange.js'
