import { SHOT_MODES, sessionSchema } from '@beepmark/protocol'
import { useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { z } from 'zod'

import { getPreselectedFirearmId } from '../../../domain/firearms.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { startSession, useQuickStartTemplateQuery, useRememberedFieldsQuery } from '../../../store/sessions/index.js'
import { Button, IconButton, Screen } from '../../../ui/index.js'
import { describeDrill } from '../../components/describeSetup.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import {
  DrillField,
  FirearmField,
  GuestField,
  LocationField,
  ModeField,
  SessionDateField,
  useSessionDateSchema
} from '../../components/SessionFields.jsx'
import { ShotModeField } from '../../components/SetupFields.jsx'
import { useRecordForm } from '../../hooks/useRecordForm.js'

// A null shotMode is that of the drill's remembered set-up, and a null date is the time at which Start is pressed.
const formSchema = sessionSchema
  .pick({ firearmId: true, drillType: true, location: true, mode: true, isGuest: true })
  .extend({ shotMode: z.enum(SHOT_MODES).nullable() })

/** "Next drill" passes the parameter `initialValues`, and the Drills screen returns with `pickedDrill`. */
export function NewSessionScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { initialValues, pickedDrill } = route.params ?? {}

  function getDefaultValues (template, firearms) {
    const { firearmId, mode, location = '', isGuest = false } =
      initialValues ?? { ...template, firearmId: getPreselectedFirearmId(template, firearms) }
    return {
      firearmId: firearms.find(({ id, archived }) => id === firearmId && !archived)?.id ?? null,
      drillType: pickedDrill?.name ?? (initialValues ? '' : template.drillType),
      mode,
      shotMode: null,
      location,
      date: null,
      isGuest
    }
  }

  return (
    <QueryBoundary queries={[useQuickStartTemplateQuery(), useFirearmsQuery()]} screenTitle={t('session.newTitle')}>
      {(template, firearms) => (
        <NewSessionForm
          defaultValues={getDefaultValues(template, firearms)}
          pickedDrill={pickedDrill}
          navigation={navigation}
        />
      )}
    </QueryBoundary>
  )
}

function NewSessionForm ({ defaultValues, pickedDrill, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { form: { control, getFieldState, resetField, setValue }, submitForm, leaveScreen, discardDialog } =
    useRecordForm({
      schema: formSchema.extend({ date: useSessionDateSchema().nullable() }),
      defaultValues,
      async onSubmit ({ shotMode, ...fields }) {
        const session = await dispatch(startSession({ ...fields, setup: shotMode && { shotMode } }))
        leaveScreen(() =>
          navigation.reset({ routes: [{ name: 'Home' }, { name: 'Timer', params: { sessionId: session.id } }] })
        )
      }
    })
  const { drillType, mode, shotMode, isGuest } = useWatch({ control })
  const { data: rememberedFields } = useRememberedFieldsQuery({ drillType, mode })
  const setup = { ...rememberedFields?.setup, ...(shotMode && { shotMode }) }

  useEffect(() => {
    if (pickedDrill) setValue('drillType', pickedDrill.name, { shouldDirty: true, shouldValidate: true })
  }, [pickedDrill, setValue])

  // The preselected drill can be renamed or deleted on the Drills screen while this form is open.
  useEffect(() => {
    if (!getFieldState('drillType').isDirty) resetField('drillType', { defaultValue: defaultValues.drillType })
  }, [defaultValues.drillType, getFieldState, resetField])

  const footer = (
    <Button
      isLarge
      variant="primary"
      label={t('session.start')}
      caption={isGuest && t('session.guest')}
      onPress={submitForm}
    />
  )

  return (
    <Screen title={t('session.newTitle')} footer={footer}>
      <FirearmField control={control} />
      <DrillField
        control={control}
        hint={describeDrill({ ...rememberedFields, setup }, t)}
        action={(
          <IconButton
            isFilled
            icon="format-list-bulleted"
            label={t('session.browseDrills')}
            onPress={() => navigation.navigate('Drills')}
          />
        )}
      />
      <ModeField control={control} />
      <ShotModeField setup={setup} onChange={changes => setValue('shotMode', changes.shotMode)} />
      <LocationField control={control} />
      <SessionDateField control={control} />
      <GuestField control={control} />
      {discardDialog}
    </Screen>
  )
}
