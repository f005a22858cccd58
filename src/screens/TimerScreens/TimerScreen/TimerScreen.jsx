import { useTranslation } from 'react-i18next'

import { useSessionRunsQuery } from '../../../store/runs/index.js'
import { useSessionQuery } from '../../../store/sessions/index.js'
import { useCalibratedSensitivityQuery } from '../../../store/timer/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { SessionTimer } from './components/SessionTimer.jsx'

/** Home preloads this screen with `templateSession` instead of `sessionId`, so that Quick Start finds it rendered. */
export function TimerScreen ({ route: { params: { sessionId = null, templateSession } } }) {
  const { t } = useTranslation()
  const sessionQuery = useSessionQuery(sessionId)
  const data = templateSession ?? sessionQuery.currentData
  // The calibration loads with the session, so that the slider opens on its value.
  const queries = [{ ...sessionQuery, data }, useSessionRunsQuery(sessionId), useCalibratedSensitivityQuery(sessionId)]
  return (
    <RecordBoundary queries={queries} screenTitle={t('timer.title')}>
      {(session, runs) => <SessionTimer session={session} runs={runs} />}
    </RecordBoundary>
  )
}
