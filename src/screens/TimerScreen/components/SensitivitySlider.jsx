import { LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { Slider } from '../../../ui/index.js'
import { LevelMeter } from '../../components/LevelMeter.jsx'

export function SensitivitySlider ({ level, ...sliderProps }) {
  const { t } = useTranslation()
  return (
    <Slider label={t('timer.sensitivity')} min={LIMITS.minSensitivity} max={LIMITS.maxSensitivity} {...sliderProps}>
      <LevelMeter level={level} sensitivity={sliderProps.value} />
    </Slider>
  )
}
