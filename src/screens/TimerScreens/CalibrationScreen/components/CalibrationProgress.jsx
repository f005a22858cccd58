import { useTranslation } from 'react-i18next'

import { CALIBRATION_SHOT_COUNT } from '../../../../timer/index.js'
import { Card, Notice, Text } from '../../../../ui/index.js'
import { CountProgress } from '../../../components/CountProgress.jsx'

function getPromptKey ({ phase, shotCount }, mode) {
  if (phase !== 'paused') return `calibration.prompt.${mode}`
  return shotCount === 0 ? 'calibration.getReady' : 'calibration.rack'
}

/** Prompts for the shots, then shows the proposed sensitivity or that there is none. */
export function CalibrationProgress ({ progress, mode }) {
  const { t } = useTranslation()
  if (progress.reason === 'noSeparation') return <Notice tone="error" message={t('calibration.noSeparation')} />

  if (progress.sensitivity !== null) {
    return (
      <Card role="group" aria-label={t('calibration.proposal')}>
        <Text color="secondary" align="center">{t('calibration.proposal')}</Text>
        <Text variant="hero" color="highlight" align="center">{progress.sensitivity}</Text>
        <Text align="center">{t(`calibration.proposalHint.${mode}`)}</Text>
      </Card>
    )
  }

  return (
    <>
      <Text variant="display" align="center">{t(getPromptKey(progress, mode))}</Text>
      <CountProgress label={t('calibration.shotsHeard')} count={progress.shotCount} total={CALIBRATION_SHOT_COUNT} />
      <Text color="secondary" align="center">{t('calibration.notCounting')}</Text>
    </>
  )
}
