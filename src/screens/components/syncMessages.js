/** The icon and color of each sync status. */
export const SYNC_STATUS_APPEARANCES = {
  synced: { icon: 'cloud-check-outline', color: 'success' },
  syncing: { icon: 'cloud-sync-outline', color: 'text' },
  pending: { icon: 'cloud-upload-outline', color: 'highlight' },
  offline: { icon: 'cloud-off-outline', color: 'secondary' },
  failed: { icon: 'cloud-refresh-outline', color: 'highlight' },
  error: { icon: 'cloud-alert-outline', color: 'danger' }
}

/** Returns the user-facing message for a failed request or sync item. */
export function describeSyncError (errorCode, t) {
  return t([`account.errors.${errorCode}`, `sync.reasons.${errorCode}`, 'sync.reasons.unknown'])
}

/** Returns the user-facing reason that sync is not running, or null. */
export function describeInterruption ({ isOnline, failure }, t) {
  return isOnline ? failure && describeSyncError(failure.errorCode, t) : t('sync.offlineHint')
}
