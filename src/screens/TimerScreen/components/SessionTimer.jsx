import { useNavigation } from '@react-navigation/native'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { openTimer, selectIsRunActive } from '../../../store/timer/index.js'
import { IconButton, Screen, showToast } from '../../../ui/index.js'
import { MicrophoneNotice } from '../../components/MicrophoneNotice.jsx'
import { UnsavedRunsNotice } from '../../components/UnsavedRunsNotice.jsx'
import { useMicrophoneController } from '../../components/useMicrophoneController.js'
import { BeepFlash } from './BeepFlash.jsx'
import { RunList } from './RunList.jsx'
import { SensitivitySlider } from './SensitivitySlider.jsx'
import { SeriesSummaryDialog } from './SeriesSummaryDialog.jsx'
import { TimerActions } from './TimerActions.jsx'
import { TimerDisplay } from './TimerDisplay.jsx'
import { useSensitivity } from './useSensitivity.js'

/** The Timer of a loaded session. It renders when a run starts or ends; shots render only TimerDisplay. */
export function SessionTimer ({ session, runs }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const listRef = useRef(null)
  const isRunActive = useSelector(selectIsRunActive)
  const { sensitivity, setSensitivity, isLoading } = useSensitivity(session)
  const [endedSeries, setEndedSeries] = useState(null)

  const { controllerRef, level, status } = useMicrophoneController(openTimer, useMemo(() => ({
    onSeriesEnd ({ runIds, failure }) {
      if (runIds.length > 1 || failure === 'restInterrupted') setEndedSeries({ runIds, failure })
      else if (failure) showToast(t(`timer.failure.${failure}`))
    }
  }), [t]))

  function handleStart () {
    setEndedSeries(null)
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
    controllerRef.current.startSeries({ session, sensitivity })
  }

  const handleStop = () => controllerRef.current.stopSeries()
  const isReady = status === 'open' && !isLoading

  return (
    <>
      <Screen
        title={session.drillType}
        isScrollable={false}
        // Back stops a run when the finger lands, as Stop does, so that its tap is not a shot either.
        headerLeft={<IconButton icon="arrow-left" label={t('common.back')} delayPressIn={0} onPressIn={handleStop} onPress={navigation.goBack} />}
        headerRight={(
          <IconButton
            icon="tune-variant"
            label={t('timer.openSetup')}
            disabled={isRunActive}
            onPress={() => navigation.navigate('TimerSetup', { sessionId: session.id })}
          />
        )}
        footer={<TimerActions session={session} lastRun={runs.at(-1)} isReady={isReady} onStart={handleStart} onStop={handleStop} />}
      >
        <RunList ref={listRef} runs={runs} disabled={isRunActive}>
          <MicrophoneNotice status={status} />
          {!isRunActive && <UnsavedRunsNotice />}
          <TimerDisplay session={session} lastSavedRun={runs.at(-1)} />
          <SensitivitySlider level={level} value={sensitivity} disabled={isRunActive} onChange={setSensitivity} />
        </RunList>
      </Screen>
      {session.setup.isFlashEnabled && <BeepFlash />}
      {endedSeries && (
        <SeriesSummaryDialog
          runs={runs.filter(run => endedSeries.runIds.includes(run.id))}
          failure={endedSeries.failure}
          setup={session.setup}
          onDismiss={() => setEndedSeries(null)}
        />
      )}
    </>
  )
}
