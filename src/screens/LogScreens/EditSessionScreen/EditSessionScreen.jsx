import { sessionSchema } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { updateSession, useSessionQuery } from '../../../store/sessions/index.js'
import { Button, Screen } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import {
  DrillField,
  FirearmField,
  LocationField,
  ModeField,
  SessionDateField
} from '../../components/SessionFields.jsx'
import { useRecordForm } from '../../hooks/useRecordForm.js'

const formSchema = sessionSchema.pick({ firearmId: true, drillType: true, location: true, date: true, mode: true })

export function EditSessionScreen ({ navigation, route }) {
  const { t } = useTranslation()
  return (
    <RecordBoundary
      queries={[useSessionQuery(route.params.sessionId), useFirearmsQuery()]}
      screenTitle={t('session.editTitle')}
    >
      {session => <EditSessionForm session={session} navigation={navigation} />}
    </RecordBoundary>
  )
}

function EditSessionForm ({ session, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { form: { control }, submitForm, leaveScreen, discardDialog } = useRecordForm({
    schema: formSchema,
    defaultValues: formSchema.parse(session),
    async onSubmit (values, changedValues) {
      await dispatch(updateSession(session.id, changedValues))
      leaveScreen(navigation.goBack)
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
      <SessionDateField control={control} />
      {discardDialog}
    </Screen>
  )
}
