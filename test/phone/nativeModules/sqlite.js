import { setImmediate as waitForImmediate } from 'node:timers/promises'
import { Platform } from 'react-native'
import initSqlJs from 'sql.js'

/** The sql.js database of each file name. */
export const sqliteDatabases = new Map()

// The library defers the next batch by fewer setImmediate calls than this.
const IDLE_TICK_COUNT = 8

let sqlJsPromise
let idleTickCount = 0

/** Resolves once the library's queue is empty. It holds the real setImmediate, which fake timers do not advance. */
export async function waitForSqliteIdle () {
  for (idleTickCount = 0; idleTickCount < IDLE_TICK_COUNT; idleTickCount++) await waitForImmediate()
}

/** Compiling it takes real time, so a test on fake timers awaits this first. */
export const loadSqlJs = () => sqlJsPromise ??= initSqlJs()

beforeEach(() => {
  sqliteDatabases.clear()
})

function bindParameters (sql, parameters) {
  if (Platform.OS === 'ios' || /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql)) return parameters.map(value => value ?? null)
  // Android's `rawQuery` binds only strings.
  return parameters.map(value => String(value ?? ''))
}

// Android maps these to beginTransaction and endTransaction, which nest. Only the outermost pair reaches SQLite.
const DEPTH_CHANGES = { BEGIN: 1, COMMIT: -1, ROLLBACK: -1 }
const transactionDepths = new WeakMap()

function updateTransactionDepth (database, sql) {
  const previousDepth = transactionDepths.get(database) ?? 0
  const depth = previousDepth + DEPTH_CHANGES[sql]
  if (depth < 0) throw new Error('Cannot perform this operation because there is no current transaction.')
  transactionDepths.set(database, depth)
  return { isNested: Math.max(previousDepth, depth) > 1 }
}

function executeStatement (database, { sql, params }) {
  let statement
  try {
    if (Platform.OS === 'android' && sql in DEPTH_CHANGES && updateTransactionDepth(database, sql).isNested) {
      return { type: 'success', result: {} }
    }
    statement = database.prepare(sql, bindParameters(sql, params))
    const rows = []
    while (statement.step()) rows.push(statement.getAsObject())
    return { type: 'success', result: rows.length === 0 && Platform.OS === 'android' ? {} : { rows } }
  } catch ({ message }) {
    return { type: 'error', result: { message } }
  } finally {
    statement?.free()
  }
}

export const SQLite = {
  open: jest.fn(async ({ name }, onSuccess) => {
    const { Database } = await loadSqlJs()
    if (!sqliteDatabases.has(name)) sqliteDatabases.set(name, new Database())
    onSuccess('Database opened')
  }),

  async close (options, onSuccess) {
    await Promise.resolve()
    onSuccess('DB closed')
  },

  async delete ({ path }, onSuccess, onFailure) {
    await Promise.resolve()
    if (sqliteDatabases.delete(path)) onSuccess('DB deleted')
    else onFailure(Platform.OS === 'ios' ? 'The database does not exist on that path' : "couldn't delete database")
  },

  async backgroundExecuteSqlBatch ({ dbargs, executes }, onSuccess) {
    await Promise.resolve()
    idleTickCount = 0
    onSuccess(executes.map(request => executeStatement(sqliteDatabases.get(dbargs.dbname), request)))
  }
}
