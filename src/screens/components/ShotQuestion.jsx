import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getExpectedShotCount, getRunSounds } from '../../domain/shots.js'
import { useDetectionStatusQuery } from '../../store/calibrations/index.js'
import { useStyles } from '../../styles/index.js'
import { formatSeconds } from '../../tools/time.js'
import { DoubleTapGuard } from '../../ui/DoubleTapGuard.jsx'
import { Button, ButtonRow, IconText } from '../../ui/index.js'
import { PromptCard } from './PromptCard.jsx'
import { ShotChoiceDialog } from './ShotChoiceDialog.jsx'

/**
 * The confirmation prompt of the unconfirmed `run`. With isCalibrationMismatch, it also offers a new calibration.
 * `onOpen` is called when its dialog opens.
 */
export function ShotQuestion ({ run, onOpen }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { currentData: status } = useDetectionStatusQuery(run.id)
  const [isOpen, setIsOpen] = useState(false)
  if (!status) return null

  const title = t(`calibration.question.${getExpectedShotCount(run) === 1 ? 'single' : 'multiple'}`)
  const times = getRunSounds(run).map(sound => formatSeconds(sound.timeMs)).join(' · ')
  const handleCalibrate = () => navigation.navigate('Calibration', { sessionId: run.sessionId })

  function handleOpen () {
    onOpen?.()
    setIsOpen(true)
  }

  return (
    <>
      <DoubleTapGuard style={styles.root}>
        {status.isCalibrationMismatch ? (
          <>
            <IconText role="alert" icon="alert-outline" color="highlight" variant="label">
              {t('calibration.mismatch.message')}
            </IconText>
            <ButtonRow>
              <Button label={t('calibration.mismatch.choose')} onPress={handleOpen} />
              <Button label={t('calibration.mismatch.calibrate')} onPress={handleCalibrate} />
            </ButtonRow>
          </>
        ) : (
          <PromptCard
            isHighlighted
            icon="gesture-tap"
            title={title}
            detail={t('calibration.question.times', { times })}
            onPress={handleOpen}
          />
        )}
      </DoubleTapGuard>
      {isOpen && (
        <ShotChoiceDialog run={run} title={title} canLearn={status.hasSounds} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  )
}

function createStyles ({ unit }) {
  return { root: { gap: unit / 2 } }
}
