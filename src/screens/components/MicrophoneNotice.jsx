import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../platformContext.js'
import { Button, Notice } from '../../ui/index.js'

/** Says why the microphone cannot be used; it renders nothing for any other `status`. */
export function MicrophoneNotice ({ status }) {
  const { t } = useTranslation()
  const { systemSettings } = usePlatform()
  if (status !== 'denied' && status !== 'failed') return null
  return (
    <Notice tone="error" message={t(`timer.microphone.${status}`)}>
      {status === 'denied' && <Button icon="cog-outline" label={t('timer.microphone.openSettings')} onPress={() => systemSettings.open()} />}
    </Notice>
  )
}
