import { LIMITS } from '@beepmark/protocol'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateSession } from '../../../../store/sessions/index.js'
import { dismissSetSummary } from '../../../../store/timer/index.js'
import { useIsShortScreen } from '../../../../styles/index.js'
import { Button, ButtonRow } from '../../../../ui/index.js'
import { useAction } from '../../../hooks/useAction.js'
import { EndRoutineButton, MainButton, NextStepButton } from './TimerButtons.jsx'

const PAR_DECREMENT_MS = 100

function ExitButton ({ set, routineProgress, isBreak, controls }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  if (set.isRoutineEnd) return null
  if (isBreak) return <Button label={t('timer.pause')} onPress={() => controls.pauseTimer()} />
  if (routineProgress?.nextStep) return <EndRoutineButton />
  return <Button label={t('common.close')} onPress={() => dispatch(dismissSetSummary())} />
}

function NextButton ({ session: { firearmId, location, mode, isGuest }, set, routineProgress, controls }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (set.isRoutineEnd) return <MainButton label={t('common.done')} onPress={() => navigation.popTo('Home')} />
  if (routineProgress) return <NextStepButton routineProgress={routineProgress} controls={controls} />
  return (
    <MainButton
      label={t('timer.summary.next')}
      caption={t('timer.summary.nextCaption')}
      onPress={() => navigation.navigate('NewSession', { initialValues: { firearmId, location, mode, isGuest } })}
    />
  )
}

/** The actions after a set. */
export function SummaryActions (props) {
  const { session, controls } = props
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isShortScreen = useIsShortScreen()
  const lowerParMs = session.setup.parMs - PAR_DECREMENT_MS
  const [handleLowerPar] = useAction(async () => {
    // A break that elapsed during the write would start the next step instead.
    controls.pauseTimer()
    await dispatch(updateSession(session.id, { setup: { parMs: lowerParMs } }))
    await controls.startTimer()
  })

  return (
    <>
      <ButtonRow>
        <Button
          icon={isShortScreen ? undefined : 'repeat'}
          label={t('timer.summary.again')}
          disabled={!controls.isReady}
          onPress={() => controls.startTimer()}
        />
        {lowerParMs >= LIMITS.minParMs && (
          <Button label={t('timer.summary.againFaster')} disabled={!controls.isReady} onPress={handleLowerPar} />
        )}
        {isShortScreen && <ExitButton {...props} />}
      </ButtonRow>
      {!isShortScreen && <ExitButton {...props} />}
      <NextButton {...props} />
    </>
  )
}
