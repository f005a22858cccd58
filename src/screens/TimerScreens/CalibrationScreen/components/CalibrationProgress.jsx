import { useTranslation } from 'react-i18next'

import { CALIBRATION_SHOT_COUNT } from '../../../../timer/index.js'
import { Card, Notice, Text } from '../../../../ui/index.js'
import { CountProgress } from '../../../components/CountProgress.jsx'

function getPromptKey ({ phase, shotCount }, mode) {
  if (phase !== 'paused') return `timer.calibration.prompt.${mode}`
  return shotCount === 0 ? 'timer.calibration.getReady' : 'timer.calibration.rack'
}

/** Prompts for the shots, then shows the proposed sensitivity or that there is none. */
export function CalibrationProgress ({ progress, mode }) {
  const { t } = useTranslation()
  if (progress.reason === 'noSeparation') return <Notice tone="error" message={t('timer.calibration.noSeparation')} />

  if (progress.sensitivity !== null) {
    return (
      <Card role="group" aria-label={t('timer.calibration.proposal')}>
        <Text color="secondary" align="center">{t('timer.calibration.proposal')}</Text>
        <Text variant="hero" color="highlight" align="center">{progress.sensitivity}</Text>
        <Text align="center">{t(`timer.calibration.proposalHint.${mode}`)}</Text>
      </Card>
    )
  }

  return (
    <>
      <Text variant="display" align="center">{t(getPromptKey(progress, mode))}</Text>
      <CountProgress label={t('timer.calibration.shotsHeard')} count={progress.shotCount} total={CALIBRATION_SHOT_COUNT} />
      <Text color="secondary" align="center">{t('timer.calibration.notCounting')}</Text>
    </>
  )
}
