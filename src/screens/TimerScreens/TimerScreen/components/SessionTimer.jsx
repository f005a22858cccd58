import { useCallback, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { openTimer } from '../../../../store/timer/index.js'
import { Screen, showToast } from '../../../../ui/index.js'
import { useMicrophoneController } from '../../../hooks/useMicrophoneController.js'
import { BeepFlash } from './BeepFlash.jsx'
import { BackButton, SetupButton } from './HeaderButtons.jsx'
import { SeriesSummaryDialog } from './SeriesSummaryDialog.jsx'
import { TimerActions } from './TimerActions.jsx'
import { TimerContent } from './TimerContent.jsx'
import { useSensitivity } from '../useSensitivity.js'

/**
 * The Timer of a loaded session. Its parts select the run's state themselves, so that Start and shots do not render the
 * screen.
 */
export function SessionTimer ({ session, runs }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const { sensitivity } = useSensitivity(session)
  const [endedSeries, setEndedSeries] = useState(null)

  const { controllerRef, level, isOpen, fault } = useMicrophoneController(openTimer, useMemo(() => ({
    onSeriesEnd ({ runIds, failure }) {
      if (runIds.length > 1 || failure === 'restInterrupted') setEndedSeries({ runIds, failure })
      else if (failure) showToast(t(`timer.failure.${failure}`))
    }
  }), [t]))

  function handleStart () {
    if (endedSeries) setEndedSeries(null)
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
    controllerRef.current.startSeries({ session, sensitivity })
  }

  const handleStop = useCallback(() => controllerRef.current.stopSeries(), [controllerRef])

  return (
    <>
      <Screen
        title={session.drillType}
        isScrollable={false}
        headerLeft={<BackButton onStop={handleStop} />}
        headerRight={<SetupButton sessionId={session.id} />}
        footer={(
          <TimerActions
            session={session}
            lastRun={runs.at(-1)}
            isReady={isOpen}
            onStart={handleStart}
            onStop={handleStop}
          />
        )}
      >
        <TimerContent listRef={listRef} session={session} runs={runs} level={level} microphoneFault={fault} />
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
