import { useTranslation } from 'react-i18next'

import { formatSeconds } from '../../../../tools/time.js'
import { IconButton, ListRow, TimeText } from '../../../../ui/index.js'

/** A counted shot with the interval that it ends, or a removed shot that can be restored. */
export function ShotRow ({ run, shot, onEdit, onToggleRemoved }) {
  const { t } = useTranslation()
  const seconds = formatSeconds(shot.timeMs)

  if (shot.removed) {
    const restoreButton = (
      <IconButton icon="restore" label={t('run.restoreShot', { seconds })} onPress={onToggleRemoved} />
    )
    return (
      <ListRow
        title={t('run.removedShot')}
        color="secondary"
        subtitle={t('run.at', { seconds })}
        action={restoreButton}
      />
    )
  }

  const number = shot.index + 1
  const isFirstShot = shot.index === 0
  const { type, durationMs } = run.result.intervals[shot.index]
  const subtitleParts = [type !== 'unlabeled' && t(`run.interval.${type}`), !isFirstShot && t('run.at', { seconds })]
  return (
    <ListRow
      title={t('run.shot', { number })}
      subtitle={subtitleParts.filter(Boolean).join(' ')}
      right={<TimeText timeMs={durationMs} isEstimated={isFirstShot && run.isStartEstimated} />}
      action={(
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          label={t('run.removeShot', { number })}
          onPress={onToggleRemoved}
        />
      )}
      onPress={onEdit}
    />
  )
}
