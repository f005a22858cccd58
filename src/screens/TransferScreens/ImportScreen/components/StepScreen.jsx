import { useTranslation } from 'react-i18next'

import { Notice, Screen } from '../../../../ui/index.js'
import { TaskProgress } from '../../components/TaskProgress.jsx'

/** The frame of an import step. The footer shows the running task, or else `error` and `actions`. */
export function StepScreen ({ flow, error = flow.error, actions, ...screenProps }) {
  const { t } = useTranslation()

  const footer = flow.task ? <TaskProgress task={flow.task} onCancel={flow.cancelTask} /> : (
    <>
      {Boolean(error) && <Notice tone="error" message={t(`transfer.errors.${error.code}`, error.details)} />}
      {actions}
    </>
  )
  return <Screen title={t('transfer.import.title')} footer={footer} {...screenProps} />
}
