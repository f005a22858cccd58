// SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32.
export const MAX_VARIABLE_COUNT = 999

export function createPlaceholders (values) {
  return values.map(() => '?').join(', ')
}

export function splitIntoChunks (items, chunkLength) {
  const chunkCount = Math.ceil(items.length / chunkLength)
  return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkLength, (index + 1) * chunkLength))
}

// Below this row count, binding constant columns once saves less than preparing a distinct statement costs.
const MIN_BULK_ROW_COUNT = 100

const encodeValue = value => typeof value === 'boolean' ? Number(value) : value

/**
 * Builds multi-row INSERT OR REPLACE statements. Every row has the same keys. Binding is a large part of a bulk insert,
 * so there a column with one value in all rows is bound once per statement.
 */
export function createReplaceStatements (tableName, rows) {
  if (rows.length === 0) return []
  const columnNames = Object.keys(rows[0])
  const constantNames =
    rows.length < MIN_BULK_ROW_COUNT ? [] : columnNames.filter(name => rows.every(row => row[name] === rows[0][name]))
  const variableNames = columnNames.filter(name => !constantNames.includes(name))
  const placeholders = [...constantNames.map((name, index) => `?${index + 1}`), ...variableNames.map(() => '?')]
  const tuple = `(${placeholders.join(', ')})`
  const prefix = `INSERT OR REPLACE INTO ${tableName} (${[...constantNames, ...variableNames].join(', ')}) VALUES `

  return splitIntoChunks(
    rows,
    Math.floor((MAX_VARIABLE_COUNT - constantNames.length) / (variableNames.length || 1))
  ).map(chunk => {
    const parameters = constantNames.map(name => encodeValue(rows[0][name]))
    for (const row of chunk) {
      for (const name of variableNames) parameters.push(encodeValue(row[name]))
    }
    return [prefix + chunk.map(() => tuple).join(', '), parameters]
  })
}
