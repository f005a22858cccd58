import { LIMITS } from '@beepmark/protocol'

import { parseCursor } from './cursor.js'
import { buildRecordSql, buildTimestampSql } from './recordSql.js'
import { TABLES } from './tables.js'

// 500 of the largest records exceed 6 MB, which a slow link cannot transfer within the app's 15 s timeout.
const MAX_PAGE_BYTE_COUNT = 1024 * 1024

const buildBranchSql = table => `(
  SELECT changed_at, (SELECT to_json(change)::text FROM (SELECT
    '${table.entity}' AS entity,
    id AS "entityId",
    CASE WHEN deleted THEN 'delete' ELSE 'upsert' END AS op,
    ${buildRecordSql(table)} AS payload,
    ${buildTimestampSql('updated_at')} AS "updatedAt"
  ) change) AS change_json
  FROM ${table.name} WHERE user_id = $1 AND changed_at > $2 AND '${table.entity}' = ANY($3)
  ORDER BY changed_at LIMIT $4
)`

// One statement, so that every table is read from the same snapshot.
// An empty page is one row without a change.
const PAGE_SQL = `
  SELECT epoch, ${buildTimestampSql('now()')} AS server_time, ${buildTimestampSql('changed_at')} AS cursor, change_json
  FROM sync_state LEFT JOIN (
    ${Object.values(TABLES).map(buildBranchSql).join(' UNION ALL ')} ORDER BY changed_at LIMIT $4
  ) page ON true
  ORDER BY changed_at
`

/** Returns the response body as JSON text. PostgreSQL serializes the changes, which are never parsed here. */
export async function pullChanges ({ database }, userId, { since, limit, entities }) {
  const maxRowCount = Math.min(limit, LIMITS.pullRecordCount)
  // One row past the page determines hasMore.
  const { rows } = await database.query(PAGE_SQL, [userId, parseCursor(since), entities, maxRowCount + 1])
  const changeRows = rows.filter(row => row.change_json)
  const pageRows = truncateToByteLimit(changeRows.slice(0, maxRowCount))

  const metadataJson = JSON.stringify({
    nextSince: pageRows.at(-1)?.cursor ?? since,
    hasMore: pageRows.length < changeRows.length,
    serverTime: rows[0].server_time,
    syncEpoch: rows[0].epoch
  })
  return `{"changes":[${pageRows.map(row => row.change_json).join()}],${metadataJson.slice(1)}`
}

function truncateToByteLimit (rows) {
  const pageRows = []
  let byteCount = 0
  for (const row of rows) {
    byteCount += Buffer.byteLength(row.change_json)
    if (byteCount > MAX_PAGE_BYTE_COUNT) break
    pageRows.push(row)
  }
  return pageRows
}
