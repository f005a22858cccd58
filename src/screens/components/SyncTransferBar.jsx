import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSyncState, useIsLogIncomplete } from '../../store/sync/index.js'
import { Card, IconText, Notice, ProgressBar, Text } from '../../ui/index.js'
import { describeInterruption } from './syncMessages.js'

/** A progress banner for a first, long or interrupted sync, during which the local log is incomplete. */
export function SyncTransferBar () {
  const { t } = useTranslation()
  const { progress, ...syncState } = useSelector(selectSyncState)
  const isLogIncomplete = useIsLogIncomplete()
  const reason = isLogIncomplete && !progress?.completedCount && describeInterruption(syncState, t)
  if (reason) return <Notice message={t('sync.progress.interrupted', { reason })} />
  if (!progress) return null

  const { phase, completedCount, totalCount } = progress
  const title = t(`sync.progress.${phase}`)
  return (
    <Card>
      <IconText
        icon={phase === 'pull' ? 'cloud-download-outline' : 'cloud-upload-outline'}
        variant="label"
        role="status"
      >
        {title}
      </IconText>
      {totalCount !== null && <ProgressBar label={title} progress={completedCount / totalCount} />}
      {(totalCount ?? completedCount) > 0 && (
        <Text color="secondary">
          {t(totalCount === null ? 'sync.progress.count' : 'sync.progress.fraction', progress)}
        </Text>
      )}
    </Card>
  )
}
