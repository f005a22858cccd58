import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { selectIsRunActive } from '../../../../store/timer/index.js'
import { IconButton } from '../../../../ui/index.js'
import { useDeferredSelector } from '../useDeferredSelector.js'

/** Calls `onPause` from onPressIn, so that the sound of the tap is cut from the run. */
export const BackButton = memo(function BackButton ({ onPause }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      delayPressIn={0}
      onPressIn={onPause}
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
