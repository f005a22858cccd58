import { useTranslation } from 'react-i18next'

import { useRoutineProgressQuery } from '../../../store/routines/index.js'
import { useSessionRunsQuery } from '../../../store/runs/index.js'
import { useSessionQuery } from '../../../store/sessions/index.js'
import { useCalibrationStatusQuery } from '../../../store/calibrations/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { SessionTimer } from './components/SessionTimer.jsx'

export function TimerScreen ({ route: { params: { sessionId, shouldStart } } }) {
  const { t } = useTranslation()
  // The calibration loads with the session, so that the slider opens on its value.
  const queries = [
    useSessionQuery(sessionId),
    useSessionRunsQuery(sessionId),
    useRoutineProgressQuery(),
    useCalibrationStatusQuery(sessionId)
  ]
  return (
    <RecordBoundary queries={queries} screenTitle={t('timer.title')}>
      {(session, runs, progress) => (
        <SessionTimer
          session={session}
          runs={runs}
          routineProgress={progress?.sessionId === session.id ? progress : null}
          shouldStart={shouldStart}
        />
      )}
    </RecordBoundary>
  )
}
