import { useNavigation } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { dismissSetSummary, openTimer } from '../../../store/timer/index.js'
import { showToast } from '../../../ui/index.js'
import { useMicrophoneController } from '../../hooks/useMicrophoneController.js'
import { useSensitivity } from './useSensitivity.js'

// nativeEvent.timestamp has the time base of performance.now(): mach_absolute_time on iOS, CLOCK_MONOTONIC on Android.
// A screen reader's activation has none.
const getTouchTimeMs = event => event?.nativeEvent?.timestamp

/** Opens the Timer's controller while the screen is focused, and binds its commands to `session`. */
export function useTimerControls (session) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { sensitivity } = useSensitivity(session)
  const { controllerRef, level, isOpen, fault } = useMicrophoneController(openTimer, useMemo(() => ({
    onSessionChange: sessionId => navigation.setParams({ sessionId }),
    onFailure: failure => showToast(t(`timer.failure.${failure}`))
  }), [navigation, t]))

  useEffect(() => () => {
    dispatch(dismissSetSummary())
  }, [dispatch])

  const controls = useMemo(() => ({
    isReady: isOpen,
    startTimer: () => controllerRef.current.startTimer({ session, sensitivity }),
    startNextStep: () => controllerRef.current.startNextStep({ sensitivity }),
    stopTimer: event => controllerRef.current.stopTimer(getTouchTimeMs(event)),
    pauseTimer: event => controllerRef.current.pauseTimer(getTouchTimeMs(event))
  }), [controllerRef, isOpen, sensitivity, session])

  return { controls, level, microphoneFault: fault }
}
