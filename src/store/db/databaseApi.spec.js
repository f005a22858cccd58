import { buildFirearm, buildSession, createTestStore } from '../../../test/fakes/index.js'
import { databaseApi, defineQuery } from './databaseApi.js'

const readCounts = jest.fn(async database => {
  const [counts] = await database.query('SELECT COUNT(*) AS pairCount FROM sessions, firearms')
  return { ...counts, label: database.getProperty('label') }
})
defineQuery('counts', readCounts)

it('refetches a query after a commit to a table or property that it read, and after no other', async () => {
  const { store, dispatch, database, saveRecord } = await createTestStore()
  const endpoint = databaseApi.endpoints.counts
  async function getDataAfter (write) {
    await write
    await Promise.all(dispatch(databaseApi.util.getRunningQueriesThunk()))
    return endpoint.select()(store.getState()).data
  }
  const setProperty = (name, value) => database.runTransaction(transaction => transaction.setProperty(name, value))
  await saveRecord('session', buildSession())
  await dispatch(endpoint.initiate())

  expect(await getDataAfter(saveRecord('firearm', buildFirearm()))).toEqual({ pairCount: 1, label: null })
  expect(await getDataAfter(setProperty('label', 'A'))).toEqual({ pairCount: 1, label: 'A' })
  await getDataAfter(setProperty('unread', 'B'))
  expect(readCounts).toHaveBeenCalledTimes(3)
})
