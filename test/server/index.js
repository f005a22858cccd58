export * from './apiClient.js'
export * from './testDatabase.js'
export * from './testServer.js'
