import initSqlJs from 'sql.js'

import { assertSqlCompatibility } from './sqlCompatibility.js'

let sqlJsPromise

function selectRows (database, sql, parameters) {
  const statement = database.prepare(sql, parameters)
  try {
    const rows = []
    const columnNames = statement.getColumnNames()
    while (statement.step()) rows.push(Object.fromEntries(statement.get().map((value, index) => [columnNames[index], value])))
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

  const sqlite = {
    databases,
    onStatement: null,
    async open (name) {
      const { Database } = await (sqlJsPromise ??= initSqlJs())
      if (!databases.has(name)) databases.set(name, new Database())
      return createConnection(databases.get(name))
    },
    async remove (name) {
      databases.get(name)?.close()
      databases.delete(name)
    }
  }

  function createConnection (database) {
    const getSchemaSql = () =>
      selectRows(database, "SELECT sql FROM sqlite_master WHERE sql IS NOT NULL AND name NOT LIKE 'sqlite_%'").map(row => row.sql)

    return {
      async query (sql, parameters) {
        assertSqlCompatibility(sql, getSchemaSql)
        // Android binds every SELECT parameter as a string, and null as the empty string.
        return selectRows(database, sql, parameters.map(value => String(value ?? '')))
      },
      async executeBatch (statements) {
        database.run('BEGIN')
        try {
          for (const [sql, parameters] of statements) {
            sqlite.onStatement?.(sql)
            assertSqlCompatibility(sql, getSchemaSql)
            database.run(sql, parameters)
          }
          database.run('COMMIT')
        } catch (error) {
          database.run('ROLLBACK')
          throw error
        }
      },
      async close () {}
    }
  }

  return sqlite
}
