export * from './accountSlice.js'
export * from './actions/restoreAccount.js'
