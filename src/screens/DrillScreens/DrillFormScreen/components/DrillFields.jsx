import { DISTANCE_UNITS, LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { SegmentedControl, Stepper } from '../../../../ui/index.js'
import { FormTextField } from '../../../components/FormTextField.jsx'
import { ParField } from '../../../components/ParField.jsx'
import { ShotNumberField } from './ShotNumberField.jsx'

const SHOT_LIST_NAMES = ['reloadShots', 'transitionShots']

export function DrillFields ({ form }) {
  const { t } = useTranslation()
  const values = form.watch()
  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true })
  const bindField = name => ({ value: values[name], onChange: value => setValue(name, value) })

  // A shot has one label, so selecting it in one list removes it from the other.
  function toggleShotNumber (listName, shotNumber) {
    const isAdded = !values[listName].includes(shotNumber)
    for (const name of SHOT_LIST_NAMES) {
      const otherNumbers = values[name].filter(number => number !== shotNumber)
      setValue(name, name === listName && isAdded ? [...otherNumbers, shotNumber] : otherNumbers)
    }
  }

  return (
    <>
      <FormTextField control={form.control} name="name" label={t('drills.name')} autoCapitalize="words" />
      <FormTextField control={form.control} name="description" label={t('drills.description')} multiline />
      <Stepper label={t('drills.shotCount')} min={1} max={LIMITS.shotsPerRun} {...bindField('expectedShotCount')} />
      {SHOT_LIST_NAMES.map(name => (
        <ShotNumberField
          key={name}
          label={t(`drills.${name}`)}
          shotCount={values.expectedShotCount}
          value={values[name]}
          onToggle={shotNumber => toggleShotNumber(name, shotNumber)}
        />
      ))}
      <FormTextField control={form.control} name="distance" label={t('drills.distance')} inputMode="numeric" />
      <SegmentedControl
        isLabelHidden
        label={t('drills.distanceUnit')}
        options={DISTANCE_UNITS.map(unit => ({ value: unit, label: t(`drills.unit.${unit}`) }))}
        {...bindField('distanceUnit')}
      />
      <ParField {...bindField('parMs')} />
      <Stepper
        label={t('drills.repetitions')}
        min={1}
        max={LIMITS.maxRepetitionCount}
        {...bindField('repetitionCount')}
      />
    </>
  )
}
