import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsRunActive } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Button } from '../../../../ui/index.js'
import { describeSetup } from '../../../components/describeSetup.js'
import { SessionActions } from './SessionActions.jsx'
import { useIsRecentlyChanged } from '../useIsRecentlyChanged.js'

export function TimerActions ({ session, lastRun, isReady, onStart, onStop }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isRunActive = useSelector(selectIsRunActive)
  // A second tap would cancel the run that the first one started, start another, or delete an earlier run.
  const isGuarded = useIsRecentlyChanged(isRunActive ? 'activeRun' : lastRun?.id)
  const isStopPressRef = useRef(false)
  const { parMs, repetitionCount } = session.setup

  // Stop acts when the finger lands. The run can end before the finger lifts, which must not start the next one.
  function handlePressIn () {
    isStopPressRef.current = isRunActive
    if (isRunActive) onStop()
  }

  // A screen reader sends only this event.
  function handlePress () {
    if (isRunActive) onStop()
    else if (!isStopPressRef.current) onStart()
    isStopPressRef.current = false
  }

  return (
    <View style={[styles.root, isGuarded && styles.guarded]}>
      <View style={isRunActive && styles.hidden}>
        <SessionActions sessionId={session.id} lastRun={lastRun} />
      </View>
      <View style={styles.mainRow}>
        <Button
          isLarge
          testID="primary-action"
          variant={isRunActive ? 'danger' : 'primary'}
          label={t(isRunActive ? 'timer.stop' : 'timer.start')}
          caption={!isRunActive && describeSetup({ parMs, repetitionCount }, t)}
          disabled={!isRunActive && !isReady}
          delayPressIn={0}
          onPressIn={handlePressIn}
          onPress={handlePress}
          style={[styles.mainButton, isRunActive && styles.stopButton]}
        />
      </View>
    </View>
  )
}

function createStyles ({ colors, unit }) {
  return {
    root: { gap: unit },
    guarded: { pointerEvents: 'none' },
    hidden: { display: 'none' },
    // Stop is no taller than Start, so that a late tap on it cannot land on Delete last run.
    mainRow: { flexDirection: 'row', minHeight: unit * 11 },
    mainButton: { paddingVertical: 0 },
    stopButton: { borderWidth: unit / 2, borderColor: colors.danger }
  }
}
