import { LIMITS } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MIN_TYPED_TIME_MS, hasShotAtTime } from '../../../../domain/shots.js'
import { addShot, setShotLabel, setShotTime } from '../../../../store/runs/index.js'
import { formatSeconds } from '../../../../tools/time.js'
import { Button, ButtonRow, Dialog, SecondsDialog, SegmentedControl } from '../../../../ui/index.js'

const LABEL_ROWS = [['split', 'transition'], ['reload', 'makeUp']]

/** Edits the label of the interval that ends at `shot`, or its time. A new shot has no id, and the first no label. */
export function ShotDialog ({ run, shot, onCorrect, onDismiss }) {
  const { t } = useTranslation()
  const [isEditingTime, setIsEditingTime] = useState(!shot.index)
  const title = shot.id ? t('run.shot', { number: shot.index + 1 }) : t('run.addShot')

  if (isEditingTime) {
    return (
      <SecondsDialog
        title={title}
        message={t('run.shotTimeMessage')}
        initialMs={shot.timeMs}
        minMs={MIN_TYPED_TIME_MS}
        maxMs={LIMITS.maxRunMs}
        getError={timeMs => hasShotAtTime(run, { id: shot.id, timeMs }) && t('run.duplicateTime')}
        onSubmit={timeMs => onCorrect(shot.id ? setShotTime(run.id, shot.id, timeMs) : addShot(run.id, { timeMs }))}
        onDismiss={onDismiss}
      />
    )
  }

  const { type, durationMs = 0 } = run.result.intervals[shot.index] ?? {}
  const message = t('run.labelMessage', { seconds: formatSeconds(durationMs) })

  function handleLabelChange (label) {
    onDismiss()
    onCorrect(setShotLabel(run.id, shot.id, label))
  }

  const actions = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={onDismiss} />
      <Button icon="pencil-outline" label={t('run.editTime')} onPress={() => setIsEditingTime(true)} />
    </ButtonRow>
  )
  return (
    <Dialog title={title} message={message} actions={actions} onDismiss={onDismiss}>
      {LABEL_ROWS.map(labels => (
        <SegmentedControl
          key={labels[0]}
          isLabelHidden
          label={message}
          options={labels.map(label => ({ value: label, label: t(`run.interval.${label}`) }))}
          value={type}
          onChange={handleLabelChange}
        />
      ))}
    </Dialog>
  )
}
