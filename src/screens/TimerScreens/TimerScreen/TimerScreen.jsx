import { useTranslation } from 'react-i18next'

import { useSessionRunsQuery } from '../../../store/runs/index.js'
import { useSessionQuery } from '../../../store/sessions/index.js'
import { useCalibratedSensitivityQuery } from '../../../store/calibrations/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { SessionTimer } from './components/SessionTimer.jsx'

export function TimerScreen ({ route: { params: { sessionId } } }) {
  const { t } = useTranslation()
  // The calibration loads with the session, so that the slider opens on its value.
  const queries = [useSessionQuery(sessionId), useSessionRunsQuery(sessionId), useCalibratedSensitivityQuery(sessionId)]
  return (
    <RecordBoundary queries={queries} screenTitle={t('timer.title')}>
      {(session, runs) => <SessionTimer session={session} runs={runs} />}
    </RecordBoundary>
  )
}
