import initSqlJs from 'sql.js'

import { assertSqlCompatibility } from './sqlCompatibility.js'

let sqlJsPromise

function selectRows (database, sql, parameters) {
  const statement = database.prepare(sql, parameters)
  try {
    const rows = []
    const columnNames = statement.getColumnNames()
    while (statement.step()) {
      rows.push(Object.fromEntries(statement.get().map((value, index) => [columnNames[index], value])))
    }
    return rows
  } finally {
    statement.free()
  }
}

/**
 * Real SQLite in memory, with Android's restrictions. Databases outlive their connections, so a new store on the same
 * fake is an app restart. A test injects a fault by setting `onStatement` to a function that throws.
 */
export function createFakeSqlite () {
  const databases = new Map()
  const uncommittedDatabases = new Set()

  const sqlite = {
    databases,
    onStatement: null,
    async open (name) {
      const { Database } = await (sqlJsPromise ??= initSqlJs())
      if (!databases.has(name)) databases.set(name, new Database())
      const database = databases.get(name)
      // SQLite rolls back the open transaction of a killed process.
      if (uncommittedDatabases.delete(database)) database.run('ROLLBACK')
      return createConnection(database)
    },
    async remove (name) {
      databases.get(name)?.close()
      databases.delete(name)
    }
  }

  function createConnection (database) {
    const getSchemaSql = () =>
      selectRows(database, "SELECT sql FROM sqlite_master WHERE sql IS NOT NULL AND name NOT LIKE 'sqlite_%'").map(
        row => row.sql
      )

    return {
      async query (sql, parameters) {
        assertSqlCompatibility(sql, getSchemaSql)
        // Android binds every SELECT parameter as a string, and null as the empty string.
        return selectRows(database, sql, parameters.map(value => String(value ?? '')))
      },
      async executeBatch (statements) {
        for (const [sql, parameters] of statements) {
          if (sql !== 'ROLLBACK') sqlite.onStatement?.(sql)
          assertSqlCompatibility(sql, getSchemaSql)
          database.run(sql, parameters)
          if (sql === 'BEGIN') uncommittedDatabases.add(database)
          if (sql === 'COMMIT' || sql === 'ROLLBACK') uncommittedDatabases.delete(database)
        }
      },
      async close () {}
    }
  }

  return sqlite
}
