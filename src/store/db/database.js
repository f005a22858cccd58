import { createCodedError } from '../../tools/errors.js'
import { migrateDatabase } from './migrateDatabase.js'
import { TABLE_NAMES, decodeRecord } from './recordTables.js'
import { REFRESH_SESSION_TOTALS } from './migrations/version1Totals.js'
import { createTransaction } from './transaction.js'

export const getDatabaseName = userId => `beepmark-${userId}.db`

async function loadProperties (connection) {
  const rows = await connection.query('SELECT name, value FROM properties', [])
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]))
}

/** Opens and migrates one user's database. `onCommit({ tableNames, hasLocalEdit })` follows each write. */
export async function openDatabase ({ platform, userId, onCommit }) {
  const connection = await platform.sqlite.open(getDatabaseName(userId))
  let properties
  try {
    await migrateDatabase(connection)
    properties = await loadProperties(connection)
  } catch (error) {
    await connection.close()
    throw error
  }

  let isClosed = false
  let writeQueue = Promise.resolve()

  function assertOpen () {
    if (isClosed) throw createCodedError('database_closed', `The database of user ${userId} is closed`)
  }

  function enqueueWrite (task) {
    const result = writeQueue.then(task)
    writeQueue = result.catch(() => {})
    return result
  }

  const reader = {
    userId,
    async query (sql, parameters = []) {
      assertOpen()
      return connection.query(sql, parameters)
    },
    /** The non-deleted records that match `clause`: a condition, optionally followed by ORDER BY and LIMIT. */
    async findRecords (entity, clause = '1', parameters = []) {
      const rows = await reader.query(`SELECT * FROM ${TABLE_NAMES[entity]} WHERE deleted = 0 AND ${clause}`, parameters)
      return rows.map(row => decodeRecord(entity, row))
    },
    /** The record with `id`, or null if it is missing or deleted. */
    async getRecord (entity, id) {
      return id ? (await reader.findRecords(entity, 'id = ?', [id]))[0] ?? null : null
    },
    getProperty: name => properties[name] ?? null
  }

  return {
    ...reader,
    /** Runs `callback(transaction)` after all earlier transactions, commits its writes atomically, and returns its result. */
    runTransaction: callback => enqueueWrite(async () => {
      assertOpen()
      const { transaction, changes } = createTransaction(reader, platform)
      const result = await callback(transaction)
      if (changes.tableNames.has('runs')) changes.statements.push([REFRESH_SESSION_TOTALS, []])
      if (changes.statements.length > 0) {
        await connection.executeBatch(changes.statements)
        Object.assign(properties, changes.properties)
        onCommit({ tableNames: [...changes.tableNames], hasLocalEdit: changes.hasLocalEdit })
      }
      return result
    }),
    /** Closes after the queued transactions. Later calls reject with code 'database_closed'. */
    close: () => enqueueWrite(() => {
      isClosed = true
      return connection.close()
    })
  }
}
