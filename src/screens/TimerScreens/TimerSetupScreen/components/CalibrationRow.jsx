import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useCalibratedSensitivityQuery } from '../../../../store/timer/index.js'
import { ListRow } from '../../../../ui/index.js'

export function CalibrationRow ({ sessionId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: sensitivity } = useCalibratedSensitivityQuery(sessionId)
  return (
    <ListRow
      title={t('timer.setup.calibrate')}
      subtitle={sensitivity ? t('timer.setup.calibrated', { sensitivity }) : t('timer.setup.calibrateHint')}
      onPress={() => navigation.navigate('Calibration', { sessionId })}
    />
  )
}
