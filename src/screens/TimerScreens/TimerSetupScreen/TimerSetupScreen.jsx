import { CommonActions } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useRoutineProgressQuery } from '../../../store/routines/index.js'
import { continueSession, useSessionQuery } from '../../../store/sessions/index.js'
import { Button, ButtonRow, ListRow, Screen } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { CalibrationRow } from './components/CalibrationRow.jsx'
import { SessionModeField } from './components/SessionModeField.jsx'
import { SessionSetupFields } from './components/SessionSetupFields.jsx'

export function TimerSetupScreen ({ navigation, route: { params: { sessionId } } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  // Also updates the Timer route's sessionId, so that Back and Done return to the same session.
  function showSession (id) {
    const timerRoute = navigation.getState().routes.findLast(({ name }) => name === 'Timer')
    navigation.dispatch({ ...CommonActions.setParams({ sessionId: id }), source: timerRoute.key })
    navigation.setParams({ sessionId: id })
  }

  async function openManualRun (session) {
    const { id } = await dispatch(continueSession(session))
    showSession(id)
    navigation.navigate('ManualRun', { sessionId: id })
  }

  const renderFooter = ({ firearmId, location, mode, isGuest }) => (
    <ButtonRow>
      <Button
        label={t('setup.nextDrill')}
        onPress={() => navigation.replace('NewSession', { initialValues: { firearmId, location, mode, isGuest } })}
      />
      <Button variant="primary" label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  )

  return (
    <RecordBoundary queries={[useSessionQuery(sessionId), useRoutineProgressQuery()]} screenTitle={t('setup.title')}>
      {(session, routineProgress) => (
        <Screen title={t('setup.title')} footer={renderFooter(session)}>
          {routineProgress?.sessionId !== session.id && (
            <SessionModeField session={session} onSessionChange={showSession} />
          )}
          <SessionSetupFields key={session.mode} session={session}>
            <CalibrationRow sessionId={sessionId} />
            <ListRow
              title={t('setup.manualRun')}
              subtitle={t('setup.manualRunHint')}
              onPress={() => openManualRun(session)}
            />
          </SessionSetupFields>
        </Screen>
      )}
    </RecordBoundary>
  )
}
