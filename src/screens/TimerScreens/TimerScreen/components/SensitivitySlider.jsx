import { LIMITS } from '@beepmark/protocol'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { selectIsRunActive } from '../../../../store/timer/index.js'
import { Slider } from '../../../../ui/index.js'
import { LevelMeter } from '../../components/LevelMeter.jsx'
import { useDeferredSelector } from '../useDeferredSelector.js'
import { useSensitivity } from '../useSensitivity.js'

export const SensitivitySlider = memo(function SensitivitySlider ({ session, level }) {
  const { t } = useTranslation()
  const { sensitivity, setSensitivity } = useSensitivity(session)
  const isRunActive = useDeferredSelector(selectIsRunActive)
  return (
    <Slider
      label={t('timer.sensitivity')}
      value={sensitivity}
      min={LIMITS.minSensitivity}
      max={LIMITS.maxSensitivity}
      disabled={isRunActive}
      track={<LevelMeter level={level} sensitivity={sensitivity} />}
      onChange={setSensitivity}
    />
  )
})
