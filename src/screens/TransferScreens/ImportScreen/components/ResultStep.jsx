import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState, IconText } from '../../../../ui/index.js'
import { StepScreen } from './StepScreen.jsx'

export function ResultStep ({ flow }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { summary: { runCount, sessionCount }, errorCount } = flow

  const actions = (
    <>
      <Button icon="chart-line" label={t('transfer.result.stats')} onPress={() => navigation.replace('Stats')} />
      <Button variant="primary" label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  )

  return (
    <StepScreen flow={flow} actions={actions}>
      <EmptyState
        icon="check-circle-outline"
        title={t('transfer.result.title', { count: runCount })}
        message={t('transfer.result.message', { count: sessionCount })}
      >
        {errorCount > 0 && (
          <IconText icon="alert-circle-outline" color="danger">
            {t('transfer.result.errorCount', { count: errorCount })}
          </IconText>
        )}
      </EmptyState>
    </StepScreen>
  )
}
