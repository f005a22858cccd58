// SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32.
export const MAX_VARIABLE_COUNT = 999

export function createPlaceholders (values) {
  return values.map(() => '?').join(', ')
}

export function splitIntoChunks (items, chunkLength) {
  const chunkCount = Math.ceil(items.length / chunkLength)
  return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkLength, (index + 1) * chunkLength))
}

/** Builds multi-row INSERT OR REPLACE statements. Every row has the same keys. */
export function createReplaceStatements (tableName, rows) {
  if (rows.length === 0) return []
  const columnNames = Object.keys(rows[0])
  const tuple = `(${createPlaceholders(columnNames)})`
  return splitIntoChunks(rows, Math.floor(MAX_VARIABLE_COUNT / columnNames.length)).map(chunk => [
    `INSERT OR REPLACE INTO ${tableName} (${columnNames.join(', ')}) VALUES ${chunk.map(() => tuple).join(', ')}`,
    chunk.flatMap(row => columnNames.map(name => typeof row[name] === 'boolean' ? Number(row[name]) : row[name]))
  ])
}
