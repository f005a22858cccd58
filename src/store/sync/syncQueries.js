import { defineQuery, isLogIncomplete } from '../db/index.js'
import { hasUnreadableRecords } from './serverRecords.js'

// A photo counts once: by its outbox item while it has one, then by its file.
const UNSENT_FILES_SQL = `photoFiles JOIN photos ON photos.id = photoId
  WHERE state = ? AND uploadState <> 'uploaded'
    AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity = 'photo' AND entityId = photoId)`

async function countItems (database, state) {
  const [{ itemCount }] = await database.query(
    `SELECT (SELECT COUNT(*) FROM outbox WHERE state = ?) + (SELECT COUNT(*) FROM ${UNSENT_FILES_SQL}) AS itemCount`,
    [state, state]
  )
  return itemCount
}

/** What this device has not sent yet. `itemFailures` lists each distinct reason as `{ errorCode, errorMessage }`. */
export async function getSyncSummary (database) {
  const [pendingCount, errorCount, itemFailures] = await Promise.all([
    countItems(database, 'pending'),
    countItems(database, 'error'),
    database.query(`
      SELECT errorCode, MIN(errorMessage) AS errorMessage FROM (
        SELECT errorCode, errorMessage FROM outbox WHERE state = 'error'
        UNION ALL SELECT errorCode, errorMessage FROM ${UNSENT_FILES_SQL}
      ) GROUP BY errorCode`, ['error'])
  ])
  return { pendingCount, errorCount, itemFailures, hasUnreadableRecords: hasUnreadableRecords(database) }
}

export const useSyncSummaryQuery = defineQuery('syncSummary', getSyncSummary)

const useIsLogIncompleteQuery = defineQuery('isLogIncomplete', isLogIncomplete)

/** True while this device may lack records that the server has, so that an empty list does not mean an empty log. */
export function useIsLogIncomplete () {
  return useIsLogIncompleteQuery().data ?? false
}
