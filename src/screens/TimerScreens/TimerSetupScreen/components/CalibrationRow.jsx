import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useCalibrationStatusQuery } from '../../../../store/calibrations/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { ListRow } from '../../../../ui/index.js'

export function CalibrationRow ({ sessionId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sensitivity, hasProfile } = useCalibrationStatusQuery(sessionId).data ?? {}
  const phrases = [hasProfile && t('setup.soundLearned'), sensitivity && t('setup.calibrated', { sensitivity })]
  return (
    <ListRow
      title={t('setup.calibrate')}
      subtitle={joinDetails(phrases) || t('setup.calibrateHint')}
      onPress={() => navigation.replace('Calibration', { sessionId })}
    />
  )
}
