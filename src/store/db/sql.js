// SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32.
export const MAX_VARIABLE_COUNT = 999

export function createPlaceholders (values, placeholder = '?') {
  return `, ${placeholder}`.repeat(values.length).slice(2)
}

export function splitIntoChunks (items, chunkLength) {
  const chunkCount = Math.ceil(items.length / chunkLength)
  return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkLength, (index + 1) * chunkLength))
}

// Below this row count, binding constant columns once saves less than preparing a distinct statement costs.
const MIN_BULK_ROW_COUNT = 100

const encodeValue = value => typeof value === 'boolean' ? Number(value) : value

function isConstantColumn (rows, name) {
  const firstValue = rows[0][name]
  for (let index = 1; index < rows.length; index++) if (rows[index][name] !== firstValue) return false
  return true
}

/**
 * Builds multi-row INSERT OR REPLACE statements. Every row has the same keys. Binding is a large part of a bulk insert,
 * so there a column with one value in all rows is bound once per statement.
 */
export function createReplaceStatements (tableName, rows) {
  if (rows.length === 0) return []
  const columnNames = Object.keys(rows[0])
  const constantNames = rows.length < MIN_BULK_ROW_COUNT ? [] : columnNames.filter(name => isConstantColumn(rows, name))
  const variableNames = columnNames.filter(name => !constantNames.includes(name))
  const placeholders = [...constantNames.map((name, index) => `?${index + 1}`), ...variableNames.map(() => '?')]
  const tuple = `(${placeholders.join(', ')})`
  const prefix = `INSERT OR REPLACE INTO ${tableName} (${[...constantNames, ...variableNames].join(', ')}) VALUES `
  const chunkLength = Math.floor((MAX_VARIABLE_COUNT - constantNames.length) / (variableNames.length || 1))

  return splitIntoChunks(rows, chunkLength).map(chunk => {
    const parameters = constantNames.map(name => encodeValue(rows[0][name]))
    for (const row of chunk) {
      for (const name of variableNames) parameters.push(encodeValue(row[name]))
    }
    return [prefix + createPlaceholders(chunk, tuple), parameters]
  })
}
