import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { playTestBeep, updateSettings } from '../../../../store/settings/index.js'
import { Button, Notice, SectionTitle, Slider } from '../../../../ui/index.js'
import { StartDelaySliders } from '../../../components/StartDelaySliders.jsx'
import { useAction } from '../../../hooks/useAction.js'

const VOLUME_STEP_PERCENT = 10

export function StartSignalSection ({ settings }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [handleTestBeep] = useAction(() => dispatch(playTestBeep()), () => t('settings.testBeepFailed'))

  return (
    <>
      <SectionTitle>{t('settings.startSignal')}</SectionTitle>
      <StartDelaySliders />
      <Slider
        label={t('settings.beepVolume')}
        value={Math.round(settings.beepVolume * 100)}
        min={0}
        max={100}
        step={VOLUME_STEP_PERCENT}
        formatValue={value => t('settings.percentage', { value })}
        onChange={percentage => dispatch(updateSettings({ beepVolume: percentage / 100 }))}
      />
      {settings.beepVolume === 0 && <Notice message={t('settings.mutedBeep')} />}
      <Button icon="volume-high" label={t('settings.testBeep')} onPress={handleTestBeep} />
    </>
  )
}
