import { LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettings, updateSettings } from '../../store/settings/index.js'
import { Slider } from '../../ui/index.js'

const DELAY_SETTING_NAMES = ['delayMinMs', 'delayMaxMs']
const DELAY_STEP_MS = 250

export function StartDelaySliders () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  return DELAY_SETTING_NAMES.map(name => (
    <Slider
      key={name}
      label={t(`settings.${name}`)}
      value={settings[name]}
      min={0}
      max={LIMITS.maxStartDelayMs}
      step={DELAY_STEP_MS}
      formatValue={delayMs => t('common.seconds', { seconds: delayMs / 1000 })}
      onChange={delayMs => dispatch(updateSettings({ [name]: delayMs }))}
    />
  ))
}
