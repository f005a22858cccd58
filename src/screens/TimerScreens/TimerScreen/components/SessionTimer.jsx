import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSessionSet } from '../../../../store/timer/index.js'
import { Screen } from '../../../../ui/index.js'
import { useTimerControls } from '../useTimerControls.js'
import { useTimerRuns } from '../useTimerRuns.js'
import { BeepFlash } from './BeepFlash.jsx'
import { BackButton, SetupButton } from './HeaderButtons.jsx'
import { TimerActions } from './TimerActions.jsx'
import { TimerContent } from './TimerContent.jsx'

/** The Timer of a loaded session. Its children select the run state themselves, so a shot does not re-render it. */
export function SessionTimer ({ session, runs: savedRuns, routineProgress, shouldStart }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { controls, level, microphoneFault } = useTimerControls(session)
  const runs = useTimerRuns(session.id, savedRuns)
  const storedSet = useSelector(state => selectSessionSet(state, session.id))
  const isSetEmpty = storedSet?.hasEnded && !runs.some(run => storedSet.runIds.includes(run.id))
  const timerProps = {
    session,
    runs,
    routineProgress,
    set: isSetEmpty ? null : storedSet,
    savedRunCount: savedRuns.length
  }

  useEffect(() => {
    if (!shouldStart || !controls.isReady) return
    navigation.setParams({ shouldStart: false })
    controls.startTimer()
  }, [controls, navigation, shouldStart])

  return (
    <>
      <Screen
        title={session.isGuest ? t('timer.guestTitle', { drill: session.drillType }) : session.drillType}
        isScrollable={false}
        headerLeft={<BackButton onPause={controls.pauseTimer} />}
        headerRight={<SetupButton sessionId={session.id} />}
        footer={<TimerActions {...timerProps} controls={controls} />}
      >
        <TimerContent
          {...timerProps}
          savedRuns={savedRuns}
          level={level}
          microphoneFault={microphoneFault}
          onPause={controls.pauseTimer}
        />
      </Screen>
      {session.setup.isFlashEnabled && <BeepFlash />}
    </>
  )
}
