import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteCalibration } from '../../../../store/calibrations/index.js'
import { Button, ConfirmDialog, useTapTarget } from '../../../../ui/index.js'
import { useAction } from '../../../hooks/useAction.js'
import { MainButton } from '../../TimerScreen/components/TimerButtons.jsx'

function DeleteCalibrationButton ({ session }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const [handleDelete] = useAction(() => dispatch(deleteCalibration(session)))
  return (
    <>
      <Button label={t('calibration.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('calibration.deleteTitle')}
          message={t('calibration.deleteMessage')}
          confirmLabel={t('calibration.delete')}
          onConfirm={handleDelete}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export function CalibrationActions ({ session, progress, hasCalibration, controllerRef, isReady }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { phase, reason } = progress ?? {}
  const isRunning = progress !== null && phase !== 'saved' && phase !== 'failed'
  // A second tap would stop the calibration that the first one started.
  useTapTarget(isRunning)

  if (isRunning) {
    const handleStop = () => controllerRef.current.cancelCalibration()
    return <MainButton variant="danger" label={t('timer.stop')} onPress={handleStop} />
  }
  if (phase === 'saved') return <MainButton label={t('common.done')} onPress={() => navigation.goBack()} />
  if (reason === 'saveFailed') {
    return <MainButton label={t('timer.saveAgain')} onPress={() => controllerRef.current.saveResults()} />
  }
  return (
    <>
      {!progress && hasCalibration && <DeleteCalibrationButton session={session} />}
      <MainButton
        label={t(progress ? 'common.retry' : 'calibration.start')}
        caption={t('calibration.duration')}
        disabled={!isReady}
        onPress={() => controllerRef.current.startCalibration(session)}
      />
    </>
  )
}
