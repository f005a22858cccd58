import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsRunActive, selectPendingSaves } from '../../../store/timer/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, ButtonRow } from '../../../ui/index.js'
import { describeSetup } from '../../components/describeSetup.js'
import { useRunDeletion } from '../../components/useRunDeletion.js'
import { useDoubleTapGuard } from './useDoubleTapGuard.js'

export function TimerActions ({ session, lastRun, isReady, onStart, onStop }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const handleDelete = useRunDeletion()
  const isRunActive = useSelector(selectIsRunActive)
  // While the run on display is not in the list, `lastRun` is an earlier one.
  const hasPendingSave = useSelector(state => selectPendingSaves(state).some(save => save.session.id === session.id))
  // A second tap would cancel the run that the first one started, start another, or delete an earlier run.
  const isGuarded = useDoubleTapGuard(isRunActive ? 'activeRun' : lastRun?.id)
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
      {!isRunActive && (
        <ButtonRow>
          <Button label={t('timer.deleteLastRun')} disabled={!lastRun || hasPendingSave} onPress={() => handleDelete(lastRun)} />
          <Button label={t('timer.endSession')} onPress={() => navigation.popTo('SessionDetail', { sessionId: session.id })} />
        </ButtonRow>
      )}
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
    // The height is the same with and without a caption, and leaves room for the slider on a 640 pt screen.
    mainRow: { flexDirection: 'row', minHeight: unit * 11 },
    mainButton: { paddingVertical: 0 },
    stopButton: { borderWidth: unit / 2, borderColor: colors.danger }
  }
}
