import { useTranslation } from 'react-i18next'

import { useSessionQuery } from '../../../store/sessions/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { SessionCalibration } from './components/SessionCalibration.jsx'

export function CalibrationScreen ({ route: { params: { sessionId } } }) {
  const { t } = useTranslation()
  return (
    <RecordBoundary queries={[useSessionQuery(sessionId)]} screenTitle={t('calibration.title')}>
      {session => <SessionCalibration session={session} />}
    </RecordBoundary>
  )
}
