import { miniSerializeError } from '@reduxjs/toolkit'
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'

import { createReader } from './reader.js'

/** The cache of what mounted screens have read from SQLite. A result's tags are the tables and properties it read. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery(),
  tagTypes: ['table', 'property'],
  keepUnusedDataFor: 0,
  endpoints: () => ({})
})

function createTags ({ tableNames, propertyNames }) {
  return [
    ...Array.from(tableNames, id => ({ type: 'table', id })),
    ...Array.from(propertyNames, id => ({ type: 'property', id }))
  ]
}

/** The action that refetches each query that read one of `commit.tableNames` or `commit.propertyNames`. */
export const invalidateQueries = commit => databaseApi.util.invalidateTags(createTags(commit))

/** A thunk that changes a cached result in place with `updateResult(draft)`, and keeps its tags. */
export const updateQueryResult = (name, argument, updateResult) =>
  databaseApi.util.updateQueryData(name, argument, updateResult, false)

/** A reader of `database` that adds each table and property that it reads to `dependencies`. */
function createTrackingReader (database, dependencies) {
  const tableNamePattern = new RegExp(`\\b(?:${database.tableNames.join('|')})\\b`, 'g')
  return createReader({
    userId: database.userId,
    query (sql, parameters) {
      sql.match(tableNamePattern)?.forEach(tableName => dependencies.tableNames.add(tableName))
      return database.query(sql, parameters)
    },
    getProperty (name) {
      dependencies.propertyNames.add(name)
      return database.getProperty(name)
    }
  })
}

function injectEndpoint (name, queryType, readData, options) {
  const definition = {
    ...options,
    providesTags: (result, error, argument, dependencies) => createTags(dependencies),
    async queryFn (argument, { extra: { databaseManager, platform } }) {
      const meta = { tableNames: new Set(), propertyNames: new Set() }
      try {
        const reader = createTrackingReader(databaseManager.getDatabase(), meta)
        return { data: await readData(reader, argument, { platform }), meta }
      } catch (error) {
        return { error: miniSerializeError(error), meta }
      }
    }
  }
  return databaseApi.injectEndpoints({ endpoints: build => ({ [name]: build[queryType](definition) }) }).endpoints[name]
}

// Without `isFetching`, a refetch whose result is equal renders nothing.
const QUERY_OPTIONS = { selectFromResult: ({ data, currentData, isError }) => ({ data, currentData, isError }) }

/**
 * Defines the endpoint `name`, which calls `readData(database, argument, { platform })`, and again after each commit
 * to what that call read. Returns its hook, whose result is `{ data, currentData, isError, refetch }`.
 */
export function defineQuery (name, readData) {
  const { useQuery } = injectEndpoint(name, 'query', readData)
  return function useSqlQuery (argument) {
    return useQuery(argument, QUERY_OPTIONS)
  }
}

/** As defineQuery, for `readPage(database, argument, pageParam)`. Returns RTK Query's infinite query hook. */
export function definePagedQuery (name, readPage, infiniteQueryOptions) {
  const readData = (database, { queryArg, pageParam }) => readPage(database, queryArg, pageParam)
  return injectEndpoint(name, 'infiniteQuery', readData, { infiniteQueryOptions }).useInfiniteQuery
}
