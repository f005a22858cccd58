// Array and jsonb values travel as text and are cast per row, because unnest flattens nested arrays.
// The array literals hold only validated numbers, booleans and UUIDs, and are bound as parameters.
const TEXT_ENCODERS = {
  jsonb: JSON.stringify,
  'smallint[]': numbers => `{${numbers.join()}}`,
  'shot[]': shots => `{${shots.map(encodeShot).join()}}`
}

// Values of the other types are never empty and never contain DELIMITER, so a column of them travels as one
// delimited string, with '' for null. That saves quoting each element here and unquoting it in PostgreSQL.
const FREE_TEXT_TYPES = ['text', 'jsonb']
const DELIMITER = '|'

function encodeShot ({ id, peakDb, timeMs, splitMs, index, removed }) {
  return `"(${id},${peakDb ?? ''},${timeMs},${splitMs},${index},${removed})"`
}

/** The SQL expression that formats the timestamptz `expression` as Date.prototype.toISOString does. */
export function buildTimestampSql (expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

/** The SQL expression for a row of `table` as the JSON of its record or tombstone. */
export function buildRecordSql (table) {
  const tombstoneColumns = table.columns.filter(({ field }) => ['id', 'sessionId', 'updatedAt', 'deleted'].includes(field))
  return `CASE WHEN deleted THEN json_strip_nulls(${buildObjectSql(tombstoneColumns)}) ELSE ${buildObjectSql(table.columns)} END`
}

function buildObjectSql (columns) {
  const selectList = columns.map(({ field, name, type }) => `${type === 'timestamptz' ? buildTimestampSql(name) : name} AS "${field}"`)
  return `(SELECT to_json(record) FROM (SELECT ${selectList.join()}) record)`
}

/** The query parameter for `column` of `record`. A tombstone lacks most fields, which clears their columns. */
export function encodeValue (record, { field, type }) {
  const value = record[field] ?? null
  return value !== null && TEXT_ENCODERS[type] ? TEXT_ENCODERS[type](value) : value
}

/** The parameter of buildInsertSql for `column` of all `records`. */
export function encodeColumn (records, column) {
  const values = records.map(record => encodeValue(record, column))
  return FREE_TEXT_TYPES.includes(column.type) ? values : values.join(DELIMITER)
}

/**
 * One statement that inserts a batch and advances users.last_changed_at. $1 is the user id, $2 is the changed_at
 * that precedes the batch, and one parameter per column follows. Each row's changed_at is 1 ms after the previous one.
 */
export function buildInsertSql ({ name: tableName, columns }) {
  const names = columns.map(column => column.name)
  // A lone null becomes an empty array, which unnest pads with null.
  const arrays = columns.map(({ type }, index) =>
    FREE_TEXT_TYPES.includes(type) ? `$${index + 3}::text[]` : `string_to_array($${index + 3}, '${DELIMITER}', '')`)
  return `
    WITH updated_user AS (UPDATE users SET last_changed_at = $2::timestamptz + cardinality(${arrays[0]}) * interval '1 ms' WHERE id = $1)
    INSERT INTO ${tableName} (user_id, changed_at, ${names.join()})
    SELECT $1, $2 + row_number * interval '1 ms', ${columns.map(({ name, type }) => `${name}::${type}`).join()}
    FROM unnest(${arrays.join()}) WITH ORDINALITY AS input (${names.join()}, row_number)
  `
}

/** As buildInsertSql, but existing rows are replaced. */
export function buildUpsertSql (table) {
  const names = ['changed_at', ...table.columns.map(column => column.name)]
  return `${buildInsertSql(table)} ON CONFLICT (user_id, id) DO UPDATE SET ${names.map(name => `${name} = excluded.${name}`).join()}`
}
