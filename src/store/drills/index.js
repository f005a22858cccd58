export * from './actions/editDrill.js'
export * from './drillQueries.js'
