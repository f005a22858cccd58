import { sessionSchema } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { findDrillByName } from '../../../domain/drills.js'
import { useDrillsQuery } from '../../../store/drills/index.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { useSessionRunsQuery } from '../../../store/runs/index.js'
import { updateSession, useSessionQuery } from '../../../store/sessions/index.js'
import { Button, Screen } from '../../../ui/index.js'
import { ChoiceDialog } from '../../components/ChoiceDialog.jsx'
import { describeDrill } from '../../components/describeSetup.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import {
  DrillField,
  FirearmField,
  GuestField,
  LocationField,
  ModeField,
  SessionDateField,
  useSessionDateSchema
} from '../../components/SessionFields.jsx'
import { useRecordForm } from '../../hooks/useRecordForm.js'

const formSchema =
  sessionSchema.pick({ firearmId: true, drillType: true, location: true, date: true, mode: true, isGuest: true })

export function EditSessionScreen ({ navigation, route: { params: { sessionId } } }) {
  const { t } = useTranslation()
  const queries = [useSessionQuery(sessionId), useSessionRunsQuery(sessionId), useDrillsQuery(), useFirearmsQuery()]
  return (
    <RecordBoundary queries={queries} screenTitle={t('session.editTitle')}>
      {(session, runs, drills) => (
        <EditSessionForm session={session} hasRuns={runs.length > 0} drills={drills} onClose={navigation.goBack} />
      )}
    </RecordBoundary>
  )
}

function EditSessionForm ({ session, hasRuns, drills, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [offeredDrill, setOfferedDrill] = useState(null)
  const { form: { control }, submitForm, submitWithOptions, leaveScreen, discardDialog } = useRecordForm({
    schema: formSchema.extend({ date: useSessionDateSchema() }),
    defaultValues: formSchema.parse(session),
    async onSubmit (values, changedValues, options) {
      const drill = findDrillByName(drills, changedValues.drillType ?? '')
      const isOtherDrill = drill && drill !== findDrillByName(drills, session.drillType)
      if (isOtherDrill && hasRuns && !options) return setOfferedDrill(drill)
      await dispatch(updateSession(session.id, changedValues, options ?? { shouldApplyDrill: !hasRuns }))
      leaveScreen(onClose)
    }
  })

  return (
    <Screen
      title={t('session.editTitle')}
      footer={<Button variant="primary" label={t('common.save')} onPress={submitForm} />}
    >
      <FirearmField control={control} />
      <DrillField control={control} />
      <ModeField control={control} />
      <LocationField control={control} />
      <SessionDateField control={control} utcOffsetMinutes={session.utcOffsetMinutes} />
      <GuestField control={control} />
      {offeredDrill && (
        <ChoiceDialog
          textKey="session.applyDrill"
          textValues={{
            name: offeredDrill.name,
            setup: describeDrill({ setup: { ...offeredDrill, repetitionCount: 1 }, course: offeredDrill.course }, t)
          }}
          onAnswer={shouldApplyDrill => submitWithOptions({ shouldApplyDrill })}
          onDismiss={() => setOfferedDrill(null)}
        />
      )}
      {discardDialog}
    </Screen>
  )
}
