// The fields that Timer setup and a routine's step share. Each takes a timer `setup`, and calls `onChange(changes)`.
import { DISTANCE_UNITS, LIMITS, SHOT_MODES } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatSeconds } from '../../tools/time.js'
import { Field, SegmentedControl, Stepper, SwitchRow } from '../../ui/index.js'
import { ParField } from './ParField.jsx'
import { SecondsRow } from './SecondsRow.jsx'

const REPETITION_OPTIONS = [1, 5, 10, 20].map(value => ({ value, label: String(value) }))
const PAR_STEP_INCREMENT_MS = 10
const DEFAULT_MIN_FIRST_SHOT_MS = 600

const bindField = ({ setup, onChange }, name) =>
  ({ value: setup[name], onChange: value => onChange({ [name]: value }) })

export function ShotModeField (props) {
  const { t } = useTranslation()
  const options = SHOT_MODES.map(value => ({ value, label: t(`common.shotMode.${value}`) }))
  return (
    <SegmentedControl
      isLabelHidden={props.isLabelHidden}
      label={t('session.shotMode')}
      options={options}
      {...bindField(props, 'shotMode')}
    />
  )
}

export function ParFields (props) {
  const { t } = useTranslation()
  const { setup, onChange } = props
  return (
    <View>
      <ParField value={setup.parMs} onChange={parMs => onChange({ parMs, ...(!parMs && { isParOnly: false }) })} />
      {setup.parMs !== null && (
        <SwitchRow label={t('setup.parOnly')} description={t('setup.parOnlyHint')} {...bindField(props, 'isParOnly')} />
      )}
    </View>
  )
}

export function RepetitionCountFields (props) {
  const { t } = useTranslation()
  const fieldProps = bindField(props, 'repetitionCount')
  const presetsLabel = t('setup.repetitionPresets')
  return (
    <>
      <Stepper canType label={t('setup.repetitions')} min={1} max={LIMITS.maxRepetitionCount} {...fieldProps} />
      <SegmentedControl isLabelHidden label={presetsLabel} options={REPETITION_OPTIONS} {...fieldProps} />
    </>
  )
}

/** The options that apply between two automatic repetitions. */
export function RestFields (props) {
  const { t } = useTranslation()
  const { setup, onChange } = props
  const formatParStep = stepMs =>
    stepMs === 0 ? t('common.off') : `${stepMs > 0 ? '+' : '−'}${formatSeconds(Math.abs(stepMs))}`
  if (setup.repetitionCount === 1) return null

  return (
    <>
      <SecondsRow
        label={t('setup.rest')}
        hint={t('setup.restHint')}
        valueMs={setup.restMs}
        minMs={LIMITS.minRestMs}
        maxMs={LIMITS.maxRestMs}
        onChange={restMs => onChange({ restMs })}
      />
      {setup.parMs !== null && (
        <Field hint={t('setup.parStepHint')}>
          <Stepper
            label={t('setup.parStep')}
            min={-LIMITS.maxParStepMs}
            max={LIMITS.maxParStepMs}
            step={PAR_STEP_INCREMENT_MS}
            formatValue={formatParStep}
            {...bindField(props, 'parStepMs')}
          />
        </Field>
      )}
    </>
  )
}

/** A Stepper for a count that can be null, which it shows as `nullText`. */
export function OptionalCountField ({ value, nullText, onChange, ...stepperProps }) {
  return (
    <Stepper
      canType
      value={value ?? 0}
      min={0}
      formatValue={count => count === 0 ? nullText : String(count)}
      onChange={count => onChange(count === 0 ? null : count)}
      {...stepperProps}
    />
  )
}

export function DistanceUnitField (props) {
  const { t } = useTranslation()
  const options = DISTANCE_UNITS.map(unit => ({ value: unit, label: t(`drills.unit.${unit}`) }))
  const label = t('drills.distanceUnit')
  return <SegmentedControl isLabelHidden label={label} options={options} {...bindField(props, 'distanceUnit')} />
}

export function DistanceFields (props) {
  const { t } = useTranslation()
  return (
    <>
      <OptionalCountField
        label={t('drills.distance')}
        nullText={t('setup.anyCount')}
        max={LIMITS.maxDistance}
        {...bindField(props, 'distance')}
      />
      {props.setup.distance !== null && <DistanceUnitField {...props} />}
    </>
  )
}

/** The options that leave shots uncounted. */
export function ShotLimitFields (props) {
  const { t } = useTranslation()
  const { setup, onChange } = props
  return (
    <>
      {setup.shotMode === 'multi' && setup.expectedShotCount !== null && (
        <SwitchRow label={t('setup.autoStop')} {...bindField(props, 'isAutoStopEnabled')} />
      )}
      <SecondsRow
        label={t('setup.minFirstShot')}
        hint={t('setup.minFirstShotHint')}
        valueMs={setup.minFirstShotMs}
        defaultMs={DEFAULT_MIN_FIRST_SHOT_MS}
        minMs={0}
        maxMs={LIMITS.maxMinFirstShotMs}
        onChange={minFirstShotMs => onChange({ minFirstShotMs })}
      />
    </>
  )
}
