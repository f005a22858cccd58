import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getMissingStringIndexes } from '../../../domain/runFields.js'
import { saveManualRun, updateManualTimes, useSessionRunsQuery } from '../../../store/runs/index.js'
import { useSessionQuery } from '../../../store/sessions/index.js'
import { loadPersonalBestsForRun } from '../../../store/stats/index.js'
import { Button, Screen, SectionTitle, SegmentedControl, Text, showToast } from '../../../ui/index.js'
import { FormTextField } from '../../components/FormTextField.jsx'
import { describePersonalBests } from '../../components/PersonalBestMark.jsx'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useRecordForm } from '../../hooks/useRecordForm.js'
import { ENTRY_TYPES, createManualRunSchema, getManualRunValues } from './manualRunForm.js'

/** The form for manually entered times. With the parameter `runId` it edits a run that has times but no shots. */
export function ManualRunScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { sessionId, runId } = route.params
  const title = t(runId ? 'run.editTimes' : 'run.manual.title')
  const queries = [useSessionQuery(sessionId), useSessionRunsQuery(sessionId)]
  return (
    <RecordBoundary queries={queries} screenTitle={title}>
      {(session, runs) => (
        <ManualRunForm
          title={title}
          session={session}
          run={runs.find(run => run.id === runId)}
          stringIndexes={runId ? [] : getMissingStringIndexes(session, runs)}
          onClose={navigation.goBack}
        />
      )}
    </RecordBoundary>
  )
}

/** In a multi-string course it saves each of `stringIndexes` in turn. */
function ManualRunForm ({ title, session, run, stringIndexes, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [stringIndex] = stringIndexes
  const hasNextString = stringIndexes.length > 1

  const { form, submitForm, leaveScreen, discardDialog } = useRecordForm({
    schema: createManualRunSchema(t),
    defaultValues: getManualRunValues(run),
    async onSubmit (times) {
      const savedRun = await dispatch(run ? updateManualTimes(run, times) : saveManualRun({ session, times }))
      const bestMetrics = savedRun === run ? [] : await dispatch(loadPersonalBestsForRun(savedRun.id))
      if (bestMetrics.length > 0) showToast(describePersonalBests(bestMetrics, t))
      if (!hasNextString) return leaveScreen(onClose)
      form.reset({ ...getManualRunValues(null), entryType: form.getValues('entryType') })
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

  const saveLabel = t(hasNextString ? 'run.manual.nextString' : 'common.save')
  return (
    <Screen title={title} footer={<Button variant="primary" label={saveLabel} onPress={submitForm} />}>
      {stringIndexes.length > 0 && (
        <SectionTitle>
          {t('run.manual.string', {
            number: stringIndex + 1,
            stringCount: session.course.stringShotCounts.length,
            shots: t('common.shotCount', { count: session.course.stringShotCounts[stringIndex] })
          })}
        </SectionTitle>
      )}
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
