import { memo, useEffect, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePlatform } from '../../../../platformContext.js'
import { useStyles } from '../../../../styles/index.js'
import { Text } from '../../../../ui/index.js'
import { describeSetup } from '../../../components/describeSetup.js'

function RestCountdown ({ endTimeMs }) {
  const { t } = useTranslation()
  const { clock, timers } = usePlatform()
  const [, renderAgain] = useReducer(renderCount => renderCount + 1, 0)
  const remainingMs = Math.max(1, endTimeMs - clock.getMonotonicTime())

  useEffect(() => {
    if (remainingMs <= 1000) return undefined
    const timerId = timers.setTimeout(renderAgain, Math.ceil(remainingMs % 1000) || 1000)
    return () => timers.clearTimeout(timerId)
  })

  return t('timer.rest', { seconds: Math.ceil(remainingMs / 1000) })
}

/** The line above the time: the session's set-up when idle, and otherwise what the Timer is doing. */
export const StatusLine = memo(function StatusLine ({
  session: { mode, setup, firearm },
  phase,
  parMs,
  restEndTimeMs
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const shotModeText = t(
    setup.isParOnly && setup.parMs !== null ? 'setup.parOnly' : `common.shotMode.${setup.shotMode}`
  )
  const description = [t(`common.mode.${mode}`), shotModeText, firearm?.name].filter(Boolean).join(' · ')
  const activity = [t(phase === 'standby' ? 'timer.standby' : 'timer.running'), describeSetup({ parMs }, t)]
    .filter(Boolean)
    .join(' · ')

  return (
    <View style={styles.line}>
      {phase === 'idle' ? (
        <Text color="secondary" align="center" numberOfLines={1}>
          {description}
        </Text>
      ) : (
        <Text variant="title" color="highlight" align="center">
          {phase === 'resting' ? <RestCountdown endTimeMs={restEndTimeMs} /> : activity}
        </Text>
      )}
    </View>
  )
})

function createStyles ({ type }) {
  return { line: { minHeight: type.title.lineHeight, justifyContent: 'center' } }
}
