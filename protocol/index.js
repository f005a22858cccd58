export * from './api.js'
export * from './fields.js'
export * from './limits.js'
export * from './records.js'
