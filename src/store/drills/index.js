export * from './actions/editDrill.js'
export * from './drillsSlice.js'
