import { useTranslation } from 'react-i18next'

import { useSessionRunsQuery } from '../../store/runs/index.js'
import { useSessionQuery } from '../../store/sessions/index.js'
import { RecordBoundary } from '../components/RecordBoundary.jsx'
import { SessionTimer } from './components/SessionTimer.jsx'

export function TimerScreen ({ route: { params: { sessionId } } }) {
  const { t } = useTranslation()
  return (
    <RecordBoundary queries={[useSessionQuery(sessionId), useSessionRunsQuery(sessionId)]} screenTitle={t('timer.title')}>
      {(session, runs) => <SessionTimer key={session.id} session={session} runs={runs} />}
    </RecordBoundary>
  )
}
