import legacySqlite from './legacySqlite.cjs'

const checkedStatements = new Set()
let database = new legacySqlite.Database()
let appliedSchemaSql = []

/** Brings the legacy database to `schemaSql`, starting over only if that does not extend its current schema. */
function updateSchema (schemaSql) {
  if (appliedSchemaSql.some((sql, index) => sql !== schemaSql[index])) {
    database.close()
    database = new legacySqlite.Database()
    appliedSchemaSql = []
  }
  for (const sql of schemaSql.slice(appliedSchemaSql.length)) {
    database.run(sql)
    appliedSchemaSql.push(sql)
  }
}

/**
 * Compiles `sql` on SQLite 3.8.7 and throws if that fails. This rejects the syntax, functions and variable counts
 * that Android's SQLite 3.9 lacks. `getSchemaSql()` returns the CREATE statements of the current schema.
 */
export function assertSqlCompatibility (sql, getSchemaSql) {
  if (checkedStatements.has(sql)) return
  try {
    updateSchema(getSchemaSql())
    database.prepare(sql).free()
    checkedStatements.add(sql)
  } catch (error) {
    throw new Error(`SQLite 3.8 rejects the statement (${error.message ?? error}): ${sql.slice(0, 400)}`)
  }
}
