import { createCodedError } from '../../tools/errors.js'
import { getDatabaseName, openDatabase } from './database.js'

/** Holds the signed-in user's database, and reports its commits to subscribers. */
export function createDatabaseManager (platform) {
  const listeners = new Set()
  let database = null

  async function closeDatabase () {
    const previousDatabase = database
    database = null
    await previousDatabase?.close()
  }

  return {
    async openDatabase (userId) {
      if (database?.userId === userId) return
      await closeDatabase()
      database = await openDatabase({
        platform,
        userId,
        onCommit: commit => listeners.forEach(listener => listener(commit))
      })
    },
    async removeDatabase (userId) {
      if (database?.userId === userId) await closeDatabase()
      await platform.sqlite.remove(getDatabaseName(userId))
    },
    getDatabase () {
      if (!database) throw createCodedError('database_closed', 'No database is open')
      return database
    },
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

/** A thunk that runs `callback(transaction, { platform })` as one transaction on the user's database. */
export function runTransaction (callback) {
  return async (dispatch, getState, { databaseManager, platform }) =>
    databaseManager.getDatabase().runTransaction(transaction => callback(transaction, { platform }))
}
