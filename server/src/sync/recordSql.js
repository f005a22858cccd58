/** The SQL expression that formats the timestamptz `expression` as Date.prototype.toISOString does. */
export function buildTimestampSql (expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

/** The SQL expression for a row of `table` as the JSON of its record or tombstone. */
export function buildRecordSql (table) {
  const tombstoneColumns = table.columns.filter(({ field }) =>
    ['id', 'sessionId', 'updatedAt', 'deleted'].includes(field)
  )
  return `CASE WHEN deleted THEN json_strip_nulls(${buildObjectSql(tombstoneColumns)})
    ELSE ${buildObjectSql(table.columns)} END`
}

function buildObjectSql (columns) {
  const selectList = columns.map(
    ({ field, name, type }) => `${type === 'timestamp' ? buildTimestampSql(name) : name} AS "${field}"`
  )
  return `(SELECT to_json(record) FROM (SELECT ${selectList.join()}) record)`
}

/** The JSON of `record` by column name. A tombstone lacks most fields, which clears their columns. */
export function encodeRow ({ columns }, record) {
  return JSON.stringify(Object.fromEntries(columns.map(({ field, name }) => [name, record[field]])))
}

/**
 * One statement that writes a batch. $1 is the user id, $2 the changed_at that precedes the batch, and $3 an array
 * of encodeRow results, which the table's row type converts. Each row's changed_at is 1 ms after the previous one.
 */
export function buildUpsertSql ({ name: tableName, columns }) {
  const names = columns.map(column => column.name)
  return `
    INSERT INTO ${tableName} (user_id, changed_at, ${names.join()})
    SELECT $1, $2::timestamptz + row_number * interval '1 ms', ${names.join()}
    FROM unnest($3::json[]) WITH ORDINALITY AS input (row_json, row_number),
      json_populate_record(NULL::${tableName}, row_json)
    ON CONFLICT (user_id, id) DO UPDATE SET ${['changed_at', ...names].map(name => `${name} = excluded.${name}`).join()}
  `
}
