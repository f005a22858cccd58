import { createPlaceholders } from './sql.js'

export const LOG_COMPLETE_PROPERTY = 'isLogComplete'

/** True before the first pull, and between the first and the last page of any pull. */
export const isLogIncomplete = database => !database.getProperty(LOG_COMPLETE_PROPERTY)

/** Maps each session id to `{ syncState, errorCode, errorMessage }`. A session's state covers its runs and photos. */
export async function getSyncStatesBySessionId (database, sessionIds) {
  const placeholders = createPlaceholders(sessionIds)
  const rows = await database.query(`
    SELECT sessionId, MIN(state) AS syncState, errorCode, errorMessage FROM (
      SELECT sessionId, state, errorCode, errorMessage FROM outbox WHERE sessionId IN (${placeholders})
      UNION ALL
      SELECT sessionId, state, errorCode, errorMessage FROM photos JOIN photoFiles ON photoId = photos.id
      WHERE sessionId IN (${placeholders}) AND deleted = 0 AND uploadState <> 'uploaded'
    ) GROUP BY sessionId`, [...sessionIds, ...sessionIds])
  return Object.fromEntries([
    ...sessionIds.map(sessionId => [sessionId, { syncState: 'synced', errorCode: null, errorMessage: null }]),
    ...rows.map(({ sessionId, ...status }) => [sessionId, status])
  ])
}
