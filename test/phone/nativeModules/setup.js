// Jest set-up of the `ios` and `android` projects: registers the mocks where the libraries look native modules up.
import './expoRuntime.js'

import { NativeModules } from 'react-native'

import { ExpoAudio } from './audio.js'
import { RNFSManager } from './fileSystem.js'
import { RNAsyncStorage, RNKeychainManager } from './keyValueStores.js'
import { mediaModules } from './media.js'
import { ExpoFetchModule, RNCNetInfo } from './network.js'
import { SQLite } from './sqlite.js'
import { ExpoKeepAwake, systemModules } from './system.js'

// As in a release build. In a debug build, importing `expo` connects to Metro.
globalThis.__DEV__ = false

Object.assign(NativeModules, {
  RNAsyncStorage,
  RNCNetInfo,
  RNFSManager,
  RNKeychainManager,
  SQLite,
  ...mediaModules,
  ...systemModules
})
Object.assign(globalThis.expo.modules, {
  ExpoAsset: {},
  ExpoAudio,
  ExpoFetchModule,
  ExpoKeepAwake,
  ExponentConstants: {}
})

beforeEach(() => {
  jest.clearAllMocks()
})
