import { configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'

import { accountSlice } from './account/index.js'
import { createDatabaseManager, databaseApi } from './db/index.js'
import { settingsSlice } from './settings/index.js'

export function createStore (platform) {
  const databaseManager = createDatabaseManager(platform)

  const store = configureStore({
    reducer: {
      account: accountSlice.reducer,
      // With a timeout, a slow read would replace the stored settings with the defaults.
      settings: persistReducer({ key: 'settings', storage: platform.settingsStorage, timeout: 0 }, settingsSlice.reducer),
      [databaseApi.reducerPath]: databaseApi.reducer
    },
    middleware: getDefaultMiddleware => getDefaultMiddleware({
      thunk: { extraArgument: { platform, databaseManager } },
      // Both checks walk the whole state on every action, which delays shots in development builds.
      immutableCheck: false,
      serializableCheck: false
    }).concat(databaseApi.middleware)
  })

  persistStore(store)
  databaseManager.subscribe(({ tableNames }) => store.dispatch(databaseApi.util.invalidateTags(tableNames)))
  return store
}
