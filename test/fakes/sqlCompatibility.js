import legacySqlite from './legacySqlite.cjs'

const checkedStatements = new Set()

/**
 * Compiles `sql` on SQLite 3.8.7 and throws if that fails. This rejects the syntax, functions and variable counts
 * that Android's SQLite 3.9 lacks. `getSchemaSql()` returns the CREATE statements of the current schema.
 */
export function assertSqlCompatibility (sql, getSchemaSql) {
  if (checkedStatements.has(sql)) return
  const database = new legacySqlite.Database()
  try {
    getSchemaSql().forEach(schemaSql => database.run(schemaSql))
    database.prepare(sql).free()
    checkedStatements.add(sql)
  } catch (error) {
    throw new Error(`SQLite 3.8 rejects the statement (${error.message ?? error}): ${sql.slice(0, 400)}`)
  } finally {
    database.close()
  }
}
