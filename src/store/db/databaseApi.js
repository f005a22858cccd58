import { miniSerializeError } from '@reduxjs/toolkit'
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'

import { TABLE_NAMES } from './recordTables.js'

/** The cache of what mounted screens have read from SQLite. Its tags are table names; each domain injects its endpoints. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery(),
  tagTypes: [...Object.values(TABLE_NAMES), 'outbox', 'properties', 'photoFiles', 'runEnvelopes', 'calibrations'],
  keepUnusedDataFor: 0,
  endpoints: () => ({})
})

// Each commit refetches the queries of its tables. Without `isFetching`, a result that comes back equal renders nothing.
const QUERY_OPTIONS = { selectFromResult: ({ data, currentData, isError }) => ({ data, currentData, isError }) }

/** Returns the hook of `endpoint`, whose result is `{ data, currentData, isError, refetch }`. */
export function createQueryHook ({ useQuery }) {
  return function useSqlQuery (argument) {
    return useQuery(argument, QUERY_OPTIONS)
  }
}

/** Defines an endpoint that calls `readData(database, argument)`, and again after each commit to `tableNames`. */
export function createSqlQuery (tableNames, readData) {
  return {
    providesTags: tableNames,
    async queryFn (argument, { extra }) {
      try {
        return { data: await readData(extra.databaseManager.getDatabase(), argument) }
      } catch (error) {
        return { error: miniSerializeError(error) }
      }
    }
  }
}
