export * from './actions/editFirearm.js'
export * from './firearmQueries.js'
