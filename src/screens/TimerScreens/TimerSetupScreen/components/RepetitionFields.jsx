import { LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { formatSeconds } from '../../../../tools/time.js'
import { Field, SectionTitle, SegmentedControl, Stepper } from '../../../../ui/index.js'
import { SecondsRow } from '../../../components/SecondsRow.jsx'

const PRESET_OPTIONS = [1, 5, 10, 20].map(value => ({ value, label: String(value) }))
const PAR_STEP_INCREMENT_MS = 10

export function RepetitionFields ({ setup, onChange }) {
  const { t } = useTranslation()
  const countProps = { value: setup.repetitionCount, onChange: repetitionCount => onChange({ repetitionCount }) }
  const formatParStep = stepMs =>
    stepMs === 0 ? t('common.off') : `${stepMs > 0 ? '+' : '−'}${formatSeconds(Math.abs(stepMs))}`

  return (
    <>
      <SectionTitle>{t('setup.handsFree')}</SectionTitle>
      <Stepper label={t('setup.repetitions')} min={1} max={LIMITS.maxRepetitionCount} {...countProps} />
      <SegmentedControl isLabelHidden label={t('setup.repetitionPresets')} options={PRESET_OPTIONS} {...countProps} />
      {setup.repetitionCount > 1 && (
        <SecondsRow
          label={t('setup.rest')}
          hint={t('setup.restHint')}
          valueMs={setup.restMs}
          minMs={LIMITS.minRestMs}
          maxMs={LIMITS.maxRestMs}
          onChange={restMs => onChange({ restMs })}
        />
      )}
      {setup.repetitionCount > 1 && setup.parMs !== null && (
        <Field hint={t('setup.parStepHint')}>
          <Stepper
            label={t('setup.parStep')}
            value={setup.parStepMs}
            min={-LIMITS.maxParStepMs}
            max={LIMITS.maxParStepMs}
            step={PAR_STEP_INCREMENT_MS}
            formatValue={formatParStep}
            onChange={parStepMs => onChange({ parStepMs })}
          />
        </Field>
      )}
    </>
  )
}
