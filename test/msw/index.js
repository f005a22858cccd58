export * from './faults.js'
export * from './mockServer.js'
