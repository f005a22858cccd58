import { createCodedError } from '../../tools/errors.js'
import { refreshDerivedTables } from './derivedData.js'
import { migrateDatabase } from './migrateDatabase.js'
import { createReader } from './reader.js'
import { runSqlTransaction } from './sqlTransaction.js'
import { createTransaction } from './transaction.js'

export const getDatabaseName = userId => `beepmark-${userId}.db`

async function loadProperties (connection) {
  const rows = await connection.query('SELECT name, value FROM properties', [])
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]))
}

async function loadTableNames (connection) {
  const rows = await connection.query("SELECT name FROM sqlite_master WHERE type = 'table'", [])
  return rows.map(row => row.name)
}

/** Opens and migrates one user's database. `onCommit({ tableNames, propertyNames, hasLocalEdit })` follows a write. */
export async function openDatabase ({ platform, userId, onCommit }) {
  const connection = await platform.sqlite.open(getDatabaseName(userId))
  let properties, tableNames
  try {
    await migrateDatabase(connection)
    properties = await loadProperties(connection)
    tableNames = await loadTableNames(connection)
  } catch (error) {
    await connection.close()
    throw error
  }

  let isClosed = false
  let writeQueue = Promise.resolve()
  // While a transaction has uncommitted writes, a promise that resolves when it ends.
  let transactionEnd = null

  function assertOpen () {
    if (isClosed) throw createCodedError('database_closed', `The database of user ${userId} is closed`)
  }

  function enqueueWrite (task) {
    const result = writeQueue.then(task)
    writeQueue = result.catch(() => {})
    return result
  }

  async function selectCommittedRows (sql, parameters = []) {
    while (transactionEnd) await transactionEnd
    assertOpen()
    return connection.query(sql, parameters)
  }

  const reader = createReader({ userId, query: selectCommittedRows, getProperty: name => properties[name] ?? null })

  async function executeTransaction (callback) {
    assertOpen()
    let releaseReaders
    const blockReaders = () => {
      transactionEnd = new Promise(resolve => {
        releaseReaders = resolve
      })
    }
    try {
      const { result, changes } = await runSqlTransaction(connection, async sqlTransaction => {
        const { transaction, changes } = createTransaction(sqlTransaction, reader, platform)
        const result = await callback(transaction)
        await refreshDerivedTables(transaction, changes)
        return { result, changes }
      }, { onBegin: blockReaders })

      Object.assign(properties, changes.properties)
      if (changes.tableNames.size > 0) {
        const propertyNames = Object.keys(changes.properties)
        onCommit({ tableNames: [...changes.tableNames], propertyNames, hasLocalEdit: changes.hasLocalEdit })
      }
      return result
    } finally {
      transactionEnd = null
      releaseReaders?.()
    }
  }

  return {
    ...reader,
    tableNames,
    /**
     * Runs `callback(transaction)` after all earlier transactions, commits its writes atomically, and returns its
     * result. `callback` must read through `transaction`: a read through the database waits for the commit.
     */
    runTransaction: callback => enqueueWrite(() => executeTransaction(callback)),
    /** Closes after the queued transactions. Later calls reject with code 'database_closed'. */
    close: () => enqueueWrite(() => {
      isClosed = true
      return connection.close()
    })
  }
}
