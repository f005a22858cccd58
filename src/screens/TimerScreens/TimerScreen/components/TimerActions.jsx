import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsRunActive } from '../../../../store/timer/index.js'
import { useIsShortScreen } from '../../../../styles/index.js'
import { Button, Text, useTapTarget } from '../../../../ui/index.js'
import { IdleActions } from './IdleActions.jsx'
import { SummaryActions } from './SummaryActions.jsx'
import { MainButton, createPressInProps } from './TimerButtons.jsx'

function SetActions ({ routineProgress, isPaused, controls }) {
  const { t } = useTranslation()
  const nextStep = useIsShortScreen() ? null : routineProgress?.nextStep
  // The keys unmount Pause while it is pressed, so that its release does not press Resume.
  return (
    <>
      {nextStep && (
        <Text color="secondary" align="center" numberOfLines={1}>
          {t('timer.routine.nextStep', { drill: nextStep.drillType })}
        </Text>
      )}
      <Button variant="danger" icon="stop" label={t('timer.stop')} {...createPressInProps(controls.stopTimer)} />
      {isPaused ? (
        <MainButton
          key="resume"
          label={t('timer.resume')}
          disabled={!controls.isReady}
          onPress={() => controls.startTimer()}
        />
      ) : <MainButton key="pause" label={t('timer.pause')} {...createPressInProps(controls.pauseTimer)} />}
    </>
  )
}

export function TimerActions (props) {
  const { t } = useTranslation()
  const { session, runs, set, controls } = props
  const isRunActive = useSelector(selectIsRunActive)
  // A second tap would cancel the run that the first one started, start another, or delete an earlier run.
  useTapTarget([session.id, set?.hasEnded, isRunActive || runs.at(-1)?.id].join())

  if (set?.hasEnded) return <SummaryActions {...props} isBreak={isRunActive} />
  if (set) return <SetActions {...props} isPaused={!isRunActive} />
  if (!isRunActive) return <IdleActions {...props} />
  return <MainButton variant="danger" label={t('timer.stop')} {...createPressInProps(controls.stopTimer)} />
}
