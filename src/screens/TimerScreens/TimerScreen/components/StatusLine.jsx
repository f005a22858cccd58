import { useEffect, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { usePlatform } from '../../../../platformContext.js'
import { selectTimer, selectTimerPhase } from '../../../../store/timer/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Text } from '../../../../ui/index.js'

const STYLES = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  name: { flexShrink: 1 },
  position: { flexShrink: 0 }
})
const PHASE_KEYS = { idle: 'paused', standby: 'standby', running: 'running', finishing: 'running' }

/** 'Live · Shadow 2' followed by `position`, or the routine and its step. Only the name is truncated. */
export function ContextLine ({ session: { mode, firearm }, routineProgress, position }) {
  const { t } = useTranslation()
  const { routine, stepIndex } = routineProgress ?? {}
  const name = routine?.name ?? joinDetails([t(`common.mode.${mode}`), firearm?.name])
  const suffix = routine ? t('timer.routine.step', { number: stepIndex + 1, total: routine.steps.length }) : position
  return (
    <View style={STYLES.row}>
      <Text color="secondary" numberOfLines={1} style={STYLES.name}>{name}</Text>
      {Boolean(suffix) && <Text color="secondary" style={STYLES.position}>{` · ${suffix}`}</Text>}
    </View>
  )
}

function Countdown ({ phase }) {
  const { t } = useTranslation()
  const { clock, timers } = usePlatform()
  const endTimeMs = useSelector(state => selectTimer(state).countdownEndTimeMs)
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0)
  const remainingMs = Math.max(1, endTimeMs - clock.getMonotonicTime())

  useEffect(() => {
    if (remainingMs <= 1000) return undefined
    const timerId = timers.setTimeout(forceRender, Math.ceil(remainingMs % 1000) || 1000)
    return () => timers.clearTimeout(timerId)
  })

  return t(`timer.countdown.${phase}`, { seconds: Math.ceil(remainingMs / 1000) })
}

/** Names the Timer's phase, followed by `detail`. The phase 'idle' is that of a paused set. */
export function PhaseTitle ({ variant = 'display', detail }) {
  const { t } = useTranslation()
  const phase = useSelector(selectTimerPhase)
  return (
    <Text variant={variant} color="highlight" align="center">
      {phase in PHASE_KEYS ? joinDetails([t(`timer.${PHASE_KEYS[phase]}`), detail]) : <Countdown phase={phase} />}
    </Text>
  )
}
