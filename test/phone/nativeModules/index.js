// Mocks of the native side of each library, written from its Swift, Objective-C, Kotlin and Java source.
// The libraries' own JavaScript runs unchanged on top of them.
export { audioDevice } from './audio.js'
export { fileSystem } from './fileSystem.js'
export { keychainItems, storageItems } from './keyValueStores.js'
export { httpServer, setNetworkState } from './network.js'
export { loadSqlJs, sqliteDatabases, waitForSqliteIdle } from './sqlite.js'
export { setAppState } from './system.js'
