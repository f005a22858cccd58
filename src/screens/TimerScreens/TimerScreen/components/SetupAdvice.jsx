import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useCalibrationStatusQuery } from '../../../../store/calibrations/index.js'
import { updateSession } from '../../../../store/sessions/index.js'
import { getSetupAdvice } from '../../../../timer/index.js'
import { DoubleTapGuard } from '../../../../ui/DoubleTapGuard.jsx'
import { showToast } from '../../../../ui/index.js'
import { PromptCard } from '../../../components/PromptCard.jsx'
import { useAction } from '../../../hooks/useAction.js'

const ICONS = { calibrate: 'waveform', parOnly: 'timer-play-outline' }

/** Offers the change that getSetupAdvice returns for `runs`. `onOpen` is called when the offer is pressed. */
export function SetupAdvice ({ session, runs, onOpen }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const sessionId = session.id
  const advice = getSetupAdvice(session, runs, useCalibrationStatusQuery(sessionId).data?.hasProfile)

  const [handlePress] = useAction(async () => {
    onOpen?.()
    if (advice === 'calibrate') return navigation.navigate('Calibration', { sessionId })
    if (session.setup.parMs === null) return navigation.navigate('TimerSetup', { sessionId })
    await dispatch(updateSession(sessionId, { setup: { isParOnly: true } }))
    showToast(t('timer.advice.parOnly.applied'))
  })

  return advice && (
    <DoubleTapGuard>
      <PromptCard
        isHighlighted
        icon={ICONS[advice]}
        title={t(`timer.advice.${advice}.title`)}
        detail={t(`timer.advice.${advice}.detail`)}
        onPress={handlePress}
      />
    </DoubleTapGuard>
  )
}
