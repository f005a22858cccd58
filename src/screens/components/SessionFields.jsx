import { MODES } from '@beepmark/protocol'
import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDrillsQuery } from '../../store/drills/index.js'
import { useFirearmsQuery } from '../../store/firearms/index.js'
import { useDrillNamesQuery, useRecentLocationsQuery } from '../../store/sessions/index.js'
import { getDrillKey } from '../../domain/drillNames.js'
import { DateField, IconButton, SegmentedControl, Select } from '../../ui/index.js'
import { FormTextField } from './FormTextField.jsx'

// The fields that New Session and Edit session share. Each takes the form's `control`.

/** The firearm form returns to this route with the parameter `addedFirearmId`, which becomes the selection. */
export function FirearmField ({ control }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const route = useRoute()
  const { field: { value, onChange }, formState } = useController({ control, name: 'firearmId' })
  const { data: firearms = [] } = useFirearmsQuery()
  const addedFirearmId = route.params?.addedFirearmId

  useEffect(() => {
    if (addedFirearmId) onChange(addedFirearmId)
  }, [addedFirearmId, onChange])

  const options = firearms
    .filter(firearm => !firearm.archived || firearm.id === formState.defaultValues.firearmId)
    .map(firearm => ({ value: firearm.id, label: firearm.name }))
  const handleAdd = () => navigation.navigate('FirearmForm', { returnRouteName: route.name })

  return (
    <Select
      label={t('session.firearm')}
      options={[{ value: null, label: t('common.noFirearm') }, ...options]}
      value={value}
      onChange={onChange}
      action={<IconButton isFilled icon="plus" label={t('session.addFirearm')} onPress={handleAdd} />}
    />
  )
}

/** Free text, with recent names and then the known drills as suggestions. */
export function DrillField (props) {
  const { t } = useTranslation()
  const { data: recentDrills = [] } = useDrillNamesQuery()
  const { data: drills = [] } = useDrillsQuery()
  const recentKeys = new Set(recentDrills.map(drill => drill.drillKey))
  const suggestions = [
    ...recentDrills.map(drill => drill.drillType),
    ...new Set(drills.map(drill => drill.name).filter(name => !recentKeys.has(getDrillKey(name))))
  ]
  return (
    <FormTextField
      name="drillType"
      label={t('session.drill')}
      autoCapitalize="words"
      selectTextOnFocus
      suggestions={suggestions}
      {...props}
    />
  )
}

export function ModeField ({ control }) {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'mode' })
  const options = MODES.map(mode => ({ value: mode, label: t(`common.mode.${mode}`) }))
  return <SegmentedControl label={t('session.mode')} options={options} value={field.value} onChange={field.onChange} />
}

export function LocationField ({ control }) {
  const { t } = useTranslation()
  const { data: locations } = useRecentLocationsQuery()
  return (
    <FormTextField
      control={control}
      name="location"
      label={t('session.location')}
      autoCapitalize="words"
      suggestions={locations}
    />
  )
}

export function SessionDateField ({ control }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'date' })
  return (
    <DateField
      label={t('session.date')}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  )
}
