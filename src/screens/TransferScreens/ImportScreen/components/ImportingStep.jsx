import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../../ui/index.js'
import { StepScreen } from './StepScreen.jsx'

export function ImportingStep ({ flow }) {
  const { t } = useTranslation()
  return (
    <StepScreen flow={flow}>
      <EmptyState
        icon="tray-arrow-down"
        title={t('transfer.import.runningTitle')}
        message={t('transfer.import.runningMessage')}
      />
    </StepScreen>
  )
}
