import { configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'

import { accountSlice, createApiClientManager } from './account/index.js'
import { createDatabaseManager, databaseApi, invalidateQueries } from './db/index.js'
import { settingsSlice } from './settings/index.js'
import { createSyncManager, syncSlice } from './sync/index.js'
import { createJournaledTimerReducer, recoverRunsOnSignIn } from './timer/index.js'

export function createStore (platform) {
  const databaseManager = createDatabaseManager(platform)
  const services = { platform, databaseManager, apiClientManager: createApiClientManager(platform) }

  const store = configureStore({
    reducer: {
      account: accountSlice.reducer,
      // With a timeout, a slow read would replace the stored settings with the defaults.
      settings: persistReducer(
        { key: 'settings', storage: platform.settingsStorage, timeout: 0 },
        settingsSlice.reducer
      ),
      sync: syncSlice.reducer,
      timer: createJournaledTimerReducer(platform.settingsStorage),
      [databaseApi.reducerPath]: databaseApi.reducer
    },
    middleware: getDefaultMiddleware => getDefaultMiddleware({
      thunk: { extraArgument: services },
      // Both checks walk the whole state on every action, which delays shots in development builds.
      immutableCheck: false,
      serializableCheck: false
    }).concat(databaseApi.middleware)
  })

  services.syncManager = createSyncManager(store, services)
  recoverRunsOnSignIn(store)
  persistStore(store)
  databaseManager.subscribe(commit => store.dispatch(invalidateQueries(commit)))
  return store
}
