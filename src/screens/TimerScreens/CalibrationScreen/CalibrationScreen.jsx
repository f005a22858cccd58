import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCalibrationStatusQuery } from '../../../store/calibrations/index.js'
import { useSessionQuery } from '../../../store/sessions/index.js'
import { openCalibration } from '../../../store/timer/index.js'
import { useStyles } from '../../../styles/index.js'
import { Icon, Screen, Text } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useMicrophoneController } from '../../hooks/useMicrophoneController.js'
import { LevelMeter } from '../components/LevelMeter.jsx'
import { MicrophoneNotice } from '../components/MicrophoneNotice.jsx'
import { CalibrationActions } from './components/CalibrationActions.jsx'
import { CalibrationContent } from './components/CalibrationContent.jsx'

export function CalibrationScreen ({ route: { params: { sessionId } } }) {
  const { t } = useTranslation()
  const queries = [useSessionQuery(sessionId), useCalibrationStatusQuery(sessionId)]
  return (
    <RecordBoundary queries={queries} screenTitle={t('calibration.title')}>
      {(session, status) => <SessionCalibration session={session} hasCalibration={status?.isDeletable} />}
    </RecordBoundary>
  )
}

function SessionCalibration ({ session, hasCalibration }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [progress, setProgress] = useState(null)
  const { controllerRef, level, isOpen, fault } =
    useMicrophoneController(openCalibration, useMemo(() => ({ onProgress: setProgress }), []))
  const stateProps = { session, progress, hasCalibration }

  return (
    <Screen
      title={t('calibration.title')}
      footer={<CalibrationActions {...stateProps} controllerRef={controllerRef} isReady={isOpen} />}
    >
      <Text color="secondary" align="center" numberOfLines={1}>
        {`${t(`common.modeLong.${session.mode}`)} · ${session.firearm?.name ?? t('common.noFirearm')}`}
      </Text>
      <View style={styles.meterRow}>
        <Icon name="microphone" color="secondary" />
        <View style={styles.meter}><LevelMeter level={level} sensitivity={progress?.sensitivity ?? null} /></View>
      </View>
      <MicrophoneNotice fault={fault} />
      <CalibrationContent {...stateProps} />
    </Screen>
  )
}

function createStyles ({ unit }) {
  return { meterRow: { flexDirection: 'row', alignItems: 'center', gap: unit }, meter: { flex: 1 } }
}
