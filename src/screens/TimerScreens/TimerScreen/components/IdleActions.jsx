import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getNextString } from '../../../../domain/runFields.js'
import { getAttemptRuns } from '../../../../domain/runResult.js'
import { getSetProgress } from '../../../../store/timer/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Button, ButtonRow } from '../../../../ui/index.js'
import { describeSetup } from '../../../components/describeSetup.js'
import { useRunDeletion } from '../../../hooks/useRunDeletion.js'
import { describeString } from '../timerText.js'
import { EndRoutineButton, MainButton, NextStepButton } from './TimerButtons.jsx'

function LeaveButton ({ sessionId, routineProgress, controls }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!routineProgress) {
    return <Button label={t('timer.endSession')} onPress={() => navigation.popTo('SessionDetail', { sessionId })} />
  }
  if (!routineProgress.nextStep) return <EndRoutineButton />
  return <Button label={t('timer.routine.nextDrill')} disabled={!controls.isReady} onPress={controls.startNextStep} />
}

/** The actions between two runs. Once a routine's step has its planned runs, the main one is Next. */
export function IdleActions ({ session, runs, savedRunCount, routineProgress, controls }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const handleDelete = useRunDeletion()
  const handleStart = () => controls.startTimer()
  const { id: sessionId, course, setup: { parMs, repetitionCount } } = session
  const lastRun = runs.length === savedRunCount ? runs.at(-1) : undefined
  const attempt = lastRun?.status === 'complete' && lastRun.result.attempt

  const step = routineProgress?.step
  const stepProgress = step && getSetProgress(step, runs, runs.map(run => run.id))
  const stringText = describeString({ course, ...getNextString(session, runs, () => null) }, t)
  const plannedRunText = step?.setup.repetitionCount > repetitionCount &&
    t('timer.routine.run', { number: stepProgress.finishedCount + 1, total: step.setup.repetitionCount })

  return (
    <>
      <ButtonRow>
        {!session.setup.isParOnly && (
          <Button
            label={t('timer.score')}
            disabled={!attempt || attempt.totalMs === null}
            onPress={() => navigation.navigate('ScoreRun', { runId: getAttemptRuns(lastRun, runs).at(-1).id })}
          />
        )}
        <Button label={t('timer.deleteLastRun')} disabled={!lastRun} onPress={() => handleDelete(lastRun)} />
        {stepProgress?.isFinished
          ? <Button label={t('timer.summary.again')} disabled={!controls.isReady} onPress={handleStart} />
          : <LeaveButton sessionId={sessionId} routineProgress={routineProgress} controls={controls} />}
      </ButtonRow>
      {stepProgress?.isFinished ? <NextStepButton routineProgress={routineProgress} controls={controls} /> : (
        <MainButton
          label={t('timer.start')}
          caption={joinDetails([plannedRunText, stringText, describeSetup({ parMs, repetitionCount }, t)])}
          disabled={!controls.isReady}
          onPress={handleStart}
        />
      )}
    </>
  )
}
