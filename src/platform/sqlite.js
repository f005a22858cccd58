import SQLite from 'react-native-sqlite-storage'

// On iOS this is Library/LocalDatabase, which is excluded from backups.
const LOCATION = 'default'

// What iOS and Android report when there is no file to delete.
const MISSING_DATABASE_MESSAGES = ['The database does not exist on that path', "couldn't delete database"]

// The library's promise mode resolves `openDatabase` even when opening fails, so its callbacks are wrapped here.
// It reports a failure as a string, a plain `{ message, code }` object or undefined.
function runOperation (operation) {
  return new Promise((resolve, reject) => {
    operation(resolve, failure => reject(new Error(failure?.message ?? failure ?? 'The SQLite operation failed')))
  })
}

function createConnection (database, name) {
  let isClosed = false

  // The library queues a statement on a closed database forever.
  function assertOpen () {
    if (isClosed) throw new Error(`The database ${name} is closed`)
  }

  async function executeStatement (sql, parameters) {
    assertOpen()
    const result = await runOperation((onSuccess, onFailure) =>
      database.executeSql(sql, parameters, onSuccess, onFailure)
    )
    return result.rows.raw()
  }

  return {
    query: executeStatement,

    // The library's own transactions commit at the first await, so the caller sends BEGIN and COMMIT as statements.
    async executeBatch (statements) {
      for (const [sql, parameters] of statements) await executeStatement(sql, parameters)
    },

    async close () {
      if (isClosed) return
      // The library refuses to close during a statement. Its queue is ordered, so a last query waits for all others.
      const lastQuery = executeStatement('SELECT 1', [])
      isClosed = true
      await Promise.allSettled([lastQuery])
      await runOperation((onSuccess, onFailure) => database.close(onSuccess, onFailure))
    }
  }
}

export const sqlite = {
  async open (name) {
    const database = await runOperation((onSuccess, onFailure) =>
      SQLite.openDatabase({ name, location: LOCATION }, onSuccess, onFailure)
    )
    const connection = createConnection(database, name)
    // Android's connection outlives a JavaScript reload. Inside a transaction left open, BEGIN would nest and COMMIT
    // would store nothing. ROLLBACK fails if there is none.
    await Promise.allSettled([connection.query('ROLLBACK', [])])
    return connection
  },

  async remove (name) {
    try {
      await runOperation((onSuccess, onFailure) =>
        SQLite.deleteDatabase({ name, location: LOCATION }, onSuccess, onFailure)
      )
    } catch (error) {
      if (!MISSING_DATABASE_MESSAGES.includes(error.message)) throw error
    }
  }
}
