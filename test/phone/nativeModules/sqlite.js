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

function executeStatement (database, { sql, params }) {
  let statement
  try {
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
    // As patched: the statements after a failure are not executed.
    let failure = null
    onSuccess(executes.map(request => {
      const outcome = failure ?? executeStatement(sqliteDatabases.get(dbargs.dbname), request)
      if (outcome.type === 'error') failure = outcome
      return outcome
    }))
  }
}
