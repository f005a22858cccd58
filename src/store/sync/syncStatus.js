/** Reduces the sync state and the sync summary to 'error', 'offline', 'failed', 'syncing', 'pending' or 'synced'. */
export function getSyncStatus ({ isOnline, isSyncing, progress, failure, lastSyncedAt }, summary) {
  if (summary.errorCount > 0 || summary.hasUnreadableRecords) return 'error'
  if (!isOnline) return 'offline'
  // A routine cycle with nothing to transfer leaves the status as it is.
  if (progress) return 'syncing'
  if (failure) return 'failed'
  if (summary.pendingCount > 0) return isSyncing ? 'syncing' : 'pending'
  return lastSyncedAt ? 'synced' : 'syncing'
}
