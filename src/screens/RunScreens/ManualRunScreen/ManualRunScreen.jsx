import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { saveManualRun, useRunQuery } from '../../../store/runs/index.js'
import { useSessionQuery } from '../../../store/sessions/index.js'
import { Button, Screen, SegmentedControl, Text } from '../../../ui/index.js'
import { FormTextField } from '../../components/FormTextField.jsx'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useRecordForm } from '../../hooks/useRecordForm.js'
import { ENTRY_TYPES, createManualRunSchema, getManualRunValues } from './manualRunForm.js'

/** Types in a run from another timer. With the parameter `runId` it edits a run that has times but no shots. */
export function ManualRunScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { sessionId, runId } = route.params
  const title = t(runId ? 'run.editTimes' : 'run.manual.title')
  return (
    <RecordBoundary queries={[useSessionQuery(sessionId), useRunQuery(runId)]} screenTitle={title}>
      {(session, run) => <ManualRunForm title={title} session={session} run={run} onClose={navigation.goBack} />}
    </RecordBoundary>
  )
}

function ManualRunForm ({ title, session, run, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { form, submitForm, leaveScreen, discardDialog } = useRecordForm({
    schema: createManualRunSchema(t),
    defaultValues: getManualRunValues(run),
    async onSubmit (times) {
      await dispatch(saveManualRun({ session, runId: run?.id, times }))
      leaveScreen(onClose)
    }
  })
  const { entryType, shots } = form.watch()

  // One empty field always follows the last typed shot.
  const fields =
    entryType === 'shots'
      ? shots
          .slice(0, shots.findLastIndex(Boolean) + 2)
          .map((text, index) => ({ name: `shots.${index}`, label: t('run.shot', { number: index + 1 }) }))
      : [
          { name: 'firstShot', label: t('run.firstShot') },
          { name: 'total', label: t('run.total') }
        ]

  return (
    <Screen title={title} footer={<Button variant="primary" label={t('common.save')} onPress={submitForm} />}>
      {!run && (
        <SegmentedControl
          isLabelHidden
          label={t('run.manual.entryType')}
          options={ENTRY_TYPES.map(type => ({ value: type, label: t(`run.manual.${type}`) }))}
          value={entryType}
          onChange={type => form.setValue('entryType', type)}
        />
      )}
      <Text color="secondary">{t(`run.manual.${entryType}Hint`)}</Text>
      {fields.map(field => (
        <FormTextField key={field.name} control={form.control} variant="time" inputMode="decimal" {...field} />
      ))}
      {discardDialog}
    </Screen>
  )
}
