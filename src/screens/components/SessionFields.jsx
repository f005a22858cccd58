import { MODES, sessionSchema } from '@beepmark/protocol'
import { useNavigation, useRoute } from '@react-navigation/native'
import { startOfMinute } from 'date-fns/startOfMinute'
import { useEffect, useSyncExternalStore } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getDrillKey } from '../../domain/drillNames.js'
import { getMaxSessionDate, getTimestampAtOffset, getWallClockDate } from '../../domain/sessionDay.js'
import { usePlatform } from '../../platformContext.js'
import { useDrillsQuery } from '../../store/drills/index.js'
import { useFirearmsQuery } from '../../store/firearms/index.js'
import { useDrillNamesQuery, useRecentLocationsQuery } from '../../store/sessions/index.js'
import { DateField, IconButton, SegmentedControl, Select, SwitchRow } from '../../ui/index.js'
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
    .map(firearm => ({ value: firearm.id, label: firearm.label }))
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

export function ModeControl (props) {
  const { t } = useTranslation()
  const options = MODES.map(mode => ({ value: mode, label: t(`common.mode.${mode}`) }))
  return <SegmentedControl label={t('session.mode')} options={options} {...props} />
}

export function ModeField ({ control }) {
  const { field } = useController({ control, name: 'mode' })
  return <ModeControl value={field.value} onChange={field.onChange} />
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

/** The session's date schema, which also refuses a date in the future. */
export function useSessionDateSchema () {
  const { t } = useTranslation()
  const { clock } = usePlatform()
  return sessionSchema.shape.date.refine(date => date <= getMaxSessionDate(clock.getTime()), t('session.futureDate'))
}

/** Shows and edits the date as local time at `utcOffsetMinutes`. A null value is the current time. */
export function SessionDateField ({ control, utcOffsetMinutes }) {
  const { t } = useTranslation()
  const { appState, clock } = usePlatform()
  const { field, fieldState, formState } = useController({ control, name: 'date' })
  const nowMs = useSyncExternalStore(appState.subscribe, () => startOfMinute(clock.getTime()).getTime())
  return (
    <DateField
      label={t('session.date')}
      value={getWallClockDate({ date: field.value ?? nowMs, utcOffsetMinutes }).toISOString()}
      error={fieldState.error?.message}
      submitCount={formState.submitCount}
      onChange={date => field.onChange(getTimestampAtOffset(date, utcOffsetMinutes))}
    />
  )
}

export function GuestField ({ control }) {
  const { t } = useTranslation()
  const { field: { value, onChange } } = useController({ control, name: 'isGuest' })
  return <SwitchRow label={t('session.guest')} description={t('session.guestHint')} value={value} onChange={onChange} />
}
