import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useCalibrationStatusQuery } from '../../../../store/calibrations/index.js'
import { selectIsRunActive } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { DoubleTapGuard } from '../../../../ui/DoubleTapGuard.jsx'
import { Text } from '../../../../ui/index.js'
import { PromptCard } from '../../../components/PromptCard.jsx'
import { useDeferredSelector } from '../useDeferredSelector.js'

/** Below the slider while no run is active: the offer of a calibration, and the hint for a session without runs. */
export function TimerPrompt ({ session, runs, set }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const shouldOffer = useCalibrationStatusQuery(session.id).data?.shouldOffer
  const isRunActive = useDeferredSelector(selectIsRunActive)
  if (isRunActive || set || (!shouldOffer && runs.length > 0)) return null
  return (
    <DoubleTapGuard style={styles.root}>
      {shouldOffer && (
        <PromptCard
          icon="waveform"
          title={t('calibration.offer.title')}
          detail={t(`calibration.offer.${session.mode}`)}
          onPress={() => navigation.navigate('Calibration', { sessionId: session.id })}
        />
      )}
      {runs.length === 0 && <Text color="secondary" align="center">{t('timer.noRuns')}</Text>}
    </DoubleTapGuard>
  )
}

function createStyles ({ unit }) {
  return { root: { gap: unit * 3, paddingBottom: unit } }
}
