import { LIMITS, SCORING_METHODS } from '@beepmark/protocol'
import { sum } from 'd3-array'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Field, SectionTitle, SegmentedControl, Stepper } from '../../../../ui/index.js'
import { FormTextField } from '../../../components/FormTextField.jsx'
import { ParField } from '../../../components/ParField.jsx'
import { DistanceUnitField } from '../../../components/SetupFields.jsx'
import { ShotNumberFields } from './ShotNumberFields.jsx'
import { StringFields } from './StringFields.jsx'

export function DrillFields ({ form: { control, formState, setValue } }) {
  const { t } = useTranslation()
  const values = useWatch({ control })
  const shotCount = Math.min(sum(values.shotCounts), LIMITS.shotsPerRun)
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted }

  function changeValues (changes) {
    for (const [name, value] of Object.entries(changes)) setValue(name, value, changeOptions)
  }

  const bindField = name => ({ value: values[name], onChange: value => changeValues({ [name]: value }) })
  const bindTextField = name => ({ control, name, label: t(`drills.${name}`) })

  return (
    <>
      <FormTextField autoCapitalize="words" {...bindTextField('name')} />
      <StringFields control={control} shotCounts={values.shotCounts} onChange={changeValues} />
      <ShotNumberFields shotCount={shotCount} values={values} onChange={changeValues} />
      <FormTextField inputMode="numeric" {...bindTextField('distance')} />
      <DistanceUnitField setup={values} onChange={changeValues} />
      <ParField {...bindField('parMs')} />
      <Stepper
        canType
        label={t('setup.repetitions')}
        min={1}
        max={LIMITS.maxRepetitionCount}
        {...bindField('repetitionCount')}
      />
      <FormTextField multiline {...bindTextField('description')} />

      <SectionTitle>{t('drills.scoring')}</SectionTitle>
      <Field hint={t(`drills.scoringHint.${values.scoringMethod}`)}>
        <SegmentedControl
          isLabelHidden
          label={t('drills.scoring')}
          options={SCORING_METHODS.map(value => ({ value, label: t(`drills.scoringMethod.${value}`) }))}
          {...bindField('scoringMethod')}
        />
      </Field>
      <FormTextField inputMode="numeric" {...bindTextField('steelCount')} />
      <FormTextField inputMode="decimal" hint={t('drills.highHitFactorHint')} {...bindTextField('highHitFactor')} />
    </>
  )
}
