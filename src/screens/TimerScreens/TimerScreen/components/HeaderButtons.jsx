import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { selectIsRunActive } from '../../../../store/timer/index.js'
import { IconButton } from '../../../../ui/index.js'
import { useDeferredSelector } from '../useDeferredSelector.js'

/** Stops a run when the finger lands, as Stop does, so that its tap is not a shot either. */
export const BackButton = memo(function BackButton ({ onStop }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      delayPressIn={0}
      onPressIn={onStop}
      onPress={navigation.goBack}
    />
  )
})

export const SetupButton = memo(function SetupButton ({ sessionId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isRunActive = useDeferredSelector(selectIsRunActive)
  const handlePress = () => navigation.navigate('TimerSetup', { sessionId })
  return <IconButton icon="tune-variant" label={t('timer.openSetup')} disabled={isRunActive} onPress={handlePress} />
})
