import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePlatform } from '../../../../platformContext.js'
import { useStyles } from '../../../../styles/index.js'
import { formatRecentDay, formatTimeOfDay } from '../../../../tools/dates.js'
import { IconText, Text } from '../../../../ui/index.js'
import { SYNC_STATUS_APPEARANCES, describeInterruption, describeSyncError } from '../../../components/syncMessages.js'
import { useSyncStatus } from '../../../hooks/useSyncStatus.js'

function describeCounts ({ status, summary, lastSyncedAt }, { clock, locale }, t) {
  return [
    status === 'failed' && t('sync.retryHint'),
    summary?.errorCount > 0 && t('sync.errorCount', { count: summary.errorCount }),
    summary?.pendingCount > 0 && t('sync.pendingCount', { count: summary.pendingCount }),
    lastSyncedAt &&
    t('sync.lastSynced', {
      day: formatRecentDay(lastSyncedAt, clock.getTime(), t),
      time: formatTimeOfDay(lastSyncedAt, locale)
    })
  ].filter(Boolean)
}

function describeReasons ({ summary, ...syncState }, t) {
  const reasons = new Set([
    ...summary?.itemFailures.map(({ errorCode }) => describeSyncError(errorCode, t)) ?? [],
    summary?.hasUnreadableRecords && t('sync.reasons.unreadable_record'),
    describeInterruption(syncState, t)
  ])
  return [...reasons].filter(Boolean)
}

/** The sync status text, with the failure reason of each unsynced item. */
export function SyncDetails ({ areCountsHidden }) {
  const { t } = useTranslation()
  const platform = usePlatform()
  const styles = useStyles(createStyles)
  const syncStatus = useSyncStatus()
  const { status } = syncStatus
  const countLines = areCountsHidden ? [] : describeCounts(syncStatus, platform, t)

  return (
    <View style={styles.details}>
      <IconText {...SYNC_STATUS_APPEARANCES[status]} variant="label" role="status">
        {t(`sync.status.${status}`)}
      </IconText>
      {describeReasons(syncStatus, t).map(reason => <Text key={reason}>{reason}</Text>)}
      {countLines.length > 0 && <View>{countLines.map(line => <Text key={line} color="secondary">{line}</Text>)}</View>}
    </View>
  )
}

function createStyles ({ unit }) {
  return { details: { gap: unit } }
}
