import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useCalibratedSensitivityQuery } from '../../../../store/calibrations/index.js'
import { ListRow } from '../../../../ui/index.js'

export function CalibrationRow ({ sessionId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: sensitivity } = useCalibratedSensitivityQuery(sessionId)
  return (
    <ListRow
      title={t('setup.calibrate')}
      subtitle={sensitivity ? t('setup.calibrated', { sensitivity }) : t('setup.calibrateHint')}
      onPress={() => navigation.navigate('Calibration', { sessionId })}
    />
  )
}
