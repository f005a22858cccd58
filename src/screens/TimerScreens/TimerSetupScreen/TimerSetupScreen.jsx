import { useTranslation } from 'react-i18next'

import { useSessionQuery } from '../../../store/sessions/index.js'
import { Button, ButtonRow, ListRow, Screen } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { CalibrationRow } from './components/CalibrationRow.jsx'
import { SetupFields } from './components/SetupFields.jsx'

export function TimerSetupScreen ({ navigation, route: { params: { sessionId } } }) {
  const { t } = useTranslation()

  const renderFooter = ({ firearmId, location, mode }) => (
    <ButtonRow>
      <Button
        label={t('setup.nextDrill')}
        onPress={() => navigation.replace('NewSession', { initialValues: { firearmId, location, mode } })}
      />
      <Button variant="primary" label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  )

  return (
    <RecordBoundary queries={[useSessionQuery(sessionId)]} screenTitle={t('setup.title')}>
      {session => (
        <Screen title={t('setup.title')} footer={renderFooter(session)}>
          <SetupFields session={session}>
            <CalibrationRow sessionId={sessionId} />
            <ListRow
              title={t('setup.manualRun')}
              subtitle={t('setup.manualRunHint')}
              onPress={() => navigation.navigate('ManualRun', { sessionId })}
            />
          </SetupFields>
        </Screen>
      )}
    </RecordBoundary>
  )
}
