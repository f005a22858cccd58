import initializeSqlite from '@sqlite.org/sqlite-wasm'
import { expose } from 'comlink'
import { acquireLifetimeLock } from '../locks.js'

const MAX_CACHED_STATEMENT_COUNT = 200
// A database needs a file for itself, its log and any temporary tables.
const FILES_PER_DATABASE = 4

// SQLite otherwise warns at each start that its other, unused VFS needs cross-origin isolation.
globalThis.sqlite3ApiConfig = { warn: console.debug }

// After a reload, the previous page's worker holds the pool's file handles until it has ended.
const poolPromise = acquireLifetimeLock('beepmark-sqlite')
  .then(() => initializeSqlite())
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({ directory: 'sqlite' }))

const connections = new Map()
let lastConnectionId = 0

function getConnection (connectionId) {
  if (!connections.has(connectionId)) throw new Error('The database is closed')
  return connections.get(connectionId)
}

/** Returns the prepared statement for `sql`. `statements` is ordered from least to most recently used. */
function getStatement ({ database, statements }, sql) {
  const statement = statements.get(sql) ?? database.prepare(sql)
  statements.delete(sql)
  statements.set(sql, statement)
  if (statements.size > MAX_CACHED_STATEMENT_COUNT) {
    const [[oldestSql, oldestStatement]] = statements
    statements.delete(oldestSql)
    oldestStatement.finalize()
  }
  return statement
}

function executeStatement (connection, sql, parameters = []) {
  const statement = getStatement(connection, sql)
  const rows = []
  try {
    if (parameters.length > 0) statement.bind(parameters)
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : []
    while (statement.step()) {
      rows.push(Object.fromEntries(statement.get([]).map((value, index) => [columnNames[index], value])))
    }
    statement.reset(true)
    return rows
  } catch (error) {
    // reset() would throw the failed step's error again.
    connection.statements.delete(sql)
    statement.finalize()
    throw error
  }
}

expose({
  async open (name) {
    const pool = await poolPromise
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE)
    const database = new pool.OpfsSAHPoolDb(`/${name}`)
    // This VFS always reports a reserved lock, so a rollback journal is never replayed after a reload mid-transaction.
    // Recovery from a write-ahead log does work, and without shared memory it requires exclusive locking.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL')
    connections.set(++lastConnectionId, { database, statements: new Map() })
    return lastConnectionId
  },

  query: (connectionId, sql, parameters) => executeStatement(getConnection(connectionId), sql, parameters),

  executeBatch (connectionId, batch) {
    const connection = getConnection(connectionId)
    for (const [sql, parameters] of batch) executeStatement(connection, sql, parameters)
  },

  close (connectionId) {
    getConnection(connectionId).database.close()
    connections.delete(connectionId)
  },

  async remove (name) {
    const pool = await poolPromise
    pool.unlink(`/${name}`)
    pool.unlink(`/${name}-wal`)
  }
})
