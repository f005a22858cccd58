import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../platformContext.js'
import { Button, Notice } from '../../../ui/index.js'

/** Shows the message for the microphone's `fault`; it renders nothing while `fault` is null. */
export function MicrophoneNotice ({ fault }) {
  const { t } = useTranslation()
  const { systemSettings } = usePlatform()
  if (fault === null) return null
  return (
    <Notice tone="error" message={t(`timer.microphone.${fault}`)}>
      {fault === 'denied' && (
        <Button icon="cog-outline" label={t('timer.microphone.openSettings')} onPress={() => systemSettings.open()} />
      )}
    </Notice>
  )
}
