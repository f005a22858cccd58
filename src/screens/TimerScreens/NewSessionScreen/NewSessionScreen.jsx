import { SHOT_MODES, sessionSchema } from '@beepmark/protocol'
import { useEffect, useEffectEvent } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { usePlatform } from '../../../platformContext.js'
import { useDrillsQuery } from '../../../store/drills/index.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { startSession, useQuickStartTemplateQuery } from '../../../store/sessions/index.js'
import { createDrillSetup, createPlainSetup, findDrillByName } from '../../../domain/drills.js'
import { Button, IconButton, Screen, SegmentedControl } from '../../../ui/index.js'
import { describeSetup } from '../../components/describeSetup.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import {
  DrillField,
  FirearmField,
  LocationField,
  ModeField,
  SessionDateField
} from '../../components/SessionFields.jsx'
import { useRecordForm } from '../../hooks/useRecordForm.js'

const formSchema = sessionSchema.pick({
  firearmId: true,
  drillType: true,
  location: true,
  date: true,
  mode: true,
  setup: true
})

export function NewSessionScreen (screenProps) {
  const { t } = useTranslation()
  return (
    <QueryBoundary
      queries={[useQuickStartTemplateQuery(), useDrillsQuery(), useFirearmsQuery()]}
      screenTitle={t('session.newTitle')}
    >
      {(template, drills) => <NewSessionForm template={template} drills={drills} {...screenProps} />}
    </QueryBoundary>
  )
}

/** "Next drill" passes the parameter `initialValues`, and the Drills screen returns with `pickedDrill`. */
function NewSessionForm ({ template, drills, navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock } = usePlatform()
  const { initialValues, pickedDrill } = route.params ?? {}
  const { firearmId, drillType, mode } = template
  const nextDrillValues = initialValues && { drillType: '', setup: createPlainSetup(template.setup), ...initialValues }
  const pickedDrillValues = pickedDrill && {
    drillType: pickedDrill.name,
    setup: createDrillSetup(pickedDrill)
  }
  const date = new Date(clock.getTime()).toISOString()

  const { form, submitForm, leaveScreen, discardDialog } = useRecordForm({
    schema: formSchema,
    defaultValues: {
      firearmId,
      drillType,
      mode,
      setup: template.setup,
      location: '',
      date,
      ...nextDrillValues,
      ...pickedDrillValues
    },
    async onSubmit (values) {
      const session = await dispatch(startSession(values))
      leaveScreen(() =>
        navigation.reset({ routes: [{ name: 'Home' }, { name: 'Timer', params: { sessionId: session.id } }] })
      )
    }
  })
  const { control } = form
  const { field: { value: setup, onChange: setSetup } } = useController({ control, name: 'setup' })

  function applyDrill (drill) {
    form.setValue('drillType', drill.name, { shouldDirty: true, shouldValidate: true })
    setSetup(createDrillSetup(drill))
  }

  const applyPickedDrill = useEffectEvent(applyDrill)
  useEffect(() => {
    if (pickedDrill) applyPickedDrill(pickedDrill)
  }, [pickedDrill])

  // A typed name only labels the shots; picking a drill also sets its par and repetitions.
  function handleDrillChange (name, { isSuggestion }) {
    const drill = findDrillByName(drills, name)
    if (drill && isSuggestion) applyDrill(drill)
    else setSetup(createPlainSetup(setup, drill))
  }

  return (
    <Screen
      title={t('session.newTitle')}
      footer={<Button isLarge variant="primary" label={t('session.start')} onPress={submitForm} />}
    >
      <FirearmField control={control} />
      <DrillField
        control={control}
        hint={describeSetup(setup, t)}
        onValueChange={handleDrillChange}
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
      <SegmentedControl
        label={t('session.shotMode')}
        options={SHOT_MODES.map(shotMode => ({ value: shotMode, label: t(`common.shotMode.${shotMode}`) }))}
        value={setup.shotMode}
        onChange={shotMode => setSetup({ ...setup, shotMode })}
      />
      <LocationField control={control} />
      <SessionDateField control={control} />
      {discardDialog}
    </Screen>
  )
}
