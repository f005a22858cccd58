import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../platformContext.js'
import { formatRecentDay, formatTimeOfDay } from '../../../tools/dates.js'
import { IconText, Text } from '../../../ui/index.js'
import { SYNC_STATUS_APPEARANCES, describeSyncError } from '../../components/syncMessages.js'
import { useSyncStatus } from '../../components/useSyncStatus.js'

function describeCounts ({ summary, lastSyncedAt }, { clock, locale }, t) {
  return [
    lastSyncedAt && t('sync.lastSynced', { day: formatRecentDay(lastSyncedAt, clock.getTime(), t), time: formatTimeOfDay(lastSyncedAt, locale) }),
    summary?.pendingCount > 0 && t('sync.pendingCount', { count: summary.pendingCount }),
    summary?.errorCount > 0 && t('sync.errorCount', { count: summary.errorCount })
  ]
}

function describeReasons ({ summary, isOnline, failure }, t) {
  return [
    ...summary?.itemFailures.map(({ errorCode }) => describeSyncError(errorCode, t)) ?? [],
    summary?.hasUnreadableRecords && t('sync.reasons.unreadable_record'),
    isOnline ? failure && describeSyncError(failure.errorCode, t) : t('sync.offlineHint')
  ]
}

/** The sync status in words, with the reason for everything that is not synced. */
export function SyncDetails ({ areCountsHidden }) {
  const { t } = useTranslation()
  const platform = usePlatform()
  const syncStatus = useSyncStatus()
  const { status } = syncStatus
  const lines = [...areCountsHidden ? [] : describeCounts(syncStatus, platform, t), ...describeReasons(syncStatus, t)]

  return (
    <>
      <IconText {...SYNC_STATUS_APPEARANCES[status]} variant="label" role="status">{t(`sync.status.${status}`)}</IconText>
      {[...new Set(lines.filter(Boolean))].map(line => <Text key={line} color="secondary">{line}</Text>)}
    </>
  )
}
