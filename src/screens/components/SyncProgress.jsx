import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSyncProgress } from '../../store/sync/index.js'
import { Card, IconText, ProgressBar, Text } from '../../ui/index.js'

/** A banner for a first or long sync. It renders nothing at other times. */
export function SyncProgress () {
  const { t } = useTranslation()
  const progress = useSelector(selectSyncProgress)
  if (!progress) return null

  const { phase, completedCount, totalCount } = progress
  const title = t(`sync.progress.${phase}`)
  return (
    <Card>
      <IconText icon={phase === 'pull' ? 'cloud-download-outline' : 'cloud-upload-outline'} variant="label" role="status">{title}</IconText>
      {totalCount !== null && <ProgressBar label={title} progress={completedCount / totalCount} />}
      {(totalCount ?? completedCount) > 0 && (
        <Text color="secondary">{t(totalCount === null ? 'sync.progress.count' : 'sync.progress.fraction', progress)}</Text>
      )}
    </Card>
  )
}
