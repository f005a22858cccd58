import { useTranslation } from 'react-i18next'

import { Button, Field, ProgressBar } from '../../../ui/index.js'

/** The footer of a screen while a `useTransferTask` task runs. */
export function TaskProgress ({ task, onCancel }) {
  const { t } = useTranslation()
  const label = t(`transfer.tasks.${task.name}`)

  return (
    <>
      <Field label={label} valueText={t('transfer.percentage', { percentage: Math.round(task.progress * 100) })}>
        <ProgressBar label={label} progress={task.progress} />
      </Field>
      <Button
        label={t(task.isCommitting ? 'transfer.saving' : 'common.cancel')}
        isLoading={task.isCommitting}
        onPress={onCancel}
      />
    </>
  )
}
