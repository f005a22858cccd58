import { restoreAccount } from '../../src/store/account/index.js'
import { createStore } from '../../src/store/index.js'
import { createFakePlatform } from './fakePlatform.js'

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'shooter@example.com',
  displayName: 'shooter',
  createdAt: '2027-01-01T00:00:00.000Z'
}

/** A signed-in store. Passing the platform of an earlier store restarts the app on the same device. */
export async function createTestStore (platform = createFakePlatform()) {
  if (!await platform.secureTokenStore.load()) {
    await platform.secureTokenStore.save({
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
      user: TEST_USER
    })
  }
  const store = createStore(platform)
  await store.dispatch(restoreAccount())
  const database = store.dispatch((dispatch, getState, { databaseManager }) => databaseManager.getDatabase())

  return {
    store,
    dispatch: store.dispatch,
    platform,
    database,
    saveRecord: (entity, fields) => database.runTransaction(transaction => transaction.saveRecord(entity, fields))
  }
}
