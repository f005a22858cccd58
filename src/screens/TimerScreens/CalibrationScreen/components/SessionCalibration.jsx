import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import {
  deleteCalibration,
  saveCalibration,
  useCalibratedSensitivityQuery
} from '../../../../store/calibrations/index.js'
import { openCalibration } from '../../../../store/timer/index.js'
import { Button, EmptyState, Screen, Text, showToast } from '../../../../ui/index.js'
import { LevelMeter } from '../../components/LevelMeter.jsx'
import { MicrophoneNotice } from '../../components/MicrophoneNotice.jsx'
import { useAction } from '../../../hooks/useAction.js'
import { useMicrophoneController } from '../../../hooks/useMicrophoneController.js'
import { CalibrationProgress } from './CalibrationProgress.jsx'

export function SessionCalibration ({ session: { id: sessionId, firearm, firearmId, mode } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [progress, setProgress] = useState(null)
  const { controllerRef, level, isOpen, fault } = useMicrophoneController(
    openCalibration,
    useMemo(() => ({ onProgress: setProgress }), [])
  )
  const { data: savedSensitivity = null } = useCalibratedSensitivityQuery(sessionId)
  const sensitivity = progress?.sensitivity ?? null

  const [handleForget] = useAction(() => dispatch(deleteCalibration({ firearmId, mode })))
  const [handleAccept] = useAction(async () => {
    await dispatch(saveCalibration({ firearmId, mode, sensitivity }))
    navigation.popTo('Timer', { sessionId })
    showToast(t('calibration.saved', { sensitivity }))
  })

  const footer = (
    <>
      {!progress && savedSensitivity !== null && (
        <Button label={t('calibration.forget', { sensitivity: savedSensitivity })} onPress={handleForget} />
      )}
      <Button
        variant={!progress || progress.reason === 'noSeparation' ? 'primary' : 'secondary'}
        icon={progress ? 'refresh' : 'microphone'}
        label={t(progress ? 'calibration.restart' : 'calibration.listen')}
        disabled={!isOpen}
        onPress={() => controllerRef.current.startListening(mode)}
      />
      {sensitivity !== null && (
        <Button
          variant="primary"
          icon="check"
          label={t('calibration.accept', { sensitivity })}
          // Listening stops when the finger lands, so that the tap cannot change the proposal.
          delayPressIn={0}
          onPressIn={() => controllerRef.current.stopListening()}
          onPress={handleAccept}
        />
      )}
    </>
  )

  return (
    <Screen title={t('calibration.title')} footer={footer}>
      <Text
        color="secondary"
        align="center"
      >{`${t(`common.modeLong.${mode}`)} · ${firearm?.name ?? t('common.noFirearm')}`}
      </Text>
      <LevelMeter level={level} sensitivity={progress ? sensitivity : savedSensitivity} />
      <MicrophoneNotice fault={fault} />
      {progress ? (
        <CalibrationProgress progress={progress} mode={mode} />
      ) : (
        <EmptyState icon="waveform" title={t('calibration.heading')} message={t(`calibration.instructions.${mode}`)} />
      )}
    </Screen>
  )
}
