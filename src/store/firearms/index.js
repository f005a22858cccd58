export * from './actions/editFirearm.js'
export * from './firearmsSlice.js'
