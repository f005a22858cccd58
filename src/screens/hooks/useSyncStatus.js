import { useSelector } from 'react-redux'

import { getSyncStatus, selectSyncState, useSyncSummaryQuery } from '../../store/sync/index.js'

/** The sync state with its overall `status` and its `summary`, which is undefined until it has loaded. */
export function useSyncStatus () {
  const syncState = useSelector(selectSyncState)
  const { data: summary, isError } = useSyncSummaryQuery()
  const unloadedStatus = isError ? 'failed' : 'syncing'
  return { ...syncState, summary, status: summary ? getSyncStatus(syncState, summary) : unloadedStatus }
}
