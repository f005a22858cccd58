import { LIMITS, routineSchema } from '@beepmark/protocol'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { z } from 'zod'

import { DEFAULT_BREAK_MS } from '../../../domain/routines.js'
import { usePlatform } from '../../../platformContext.js'
import { deleteRoutine, saveRoutine, useRoutinesQuery } from '../../../store/routines/index.js'
import { Button, DeleteButton, Notice, Screen } from '../../../ui/index.js'
import { FormTextField } from '../../components/FormTextField.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { SecondsRow } from '../../components/SecondsRow.jsx'
import { ModeField } from '../../components/SessionFields.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useRecordForm } from '../../hooks/useRecordForm.js'
import { describeRoutine } from '../describeRoutine.js'
import { StepsField } from './components/StepsField.jsx'

const createFormSchema = t => routineSchema
  .pick({ name: true, mode: true, breakMs: true })
  .extend({ steps: z.array(routineSchema.shape.steps.element).min(1, t('routines.noSteps')) })

function getFormValues ({ name = '', mode = 'dry', breakMs = DEFAULT_BREAK_MS, steps = [] }, createId) {
  return { name, mode, breakMs, steps: steps.map(step => ({ id: createId(), ...step })) }
}

/**
 * The parameter `routineId` is the id of an own routine or the key of a built-in one to copy. Without it, the routine
 * is new and starts from the optional parameter `initialValues`.
 */
export function RoutineFormScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { routineId, initialValues = {} } = route.params ?? {}
  const title = t(routineId ? 'routines.editTitle' : 'routines.add')
  const findRoutine = routines => routines.find(({ id, builtInKey }) => (id ?? builtInKey) === routineId)
  return (
    <QueryBoundary queries={[useRoutinesQuery()]} screenTitle={title}>
      {routines => (
        <RoutineForm title={title} routine={findRoutine(routines) ?? initialValues} onClose={navigation.goBack} />
      )}
    </QueryBoundary>
  )
}

function RoutineForm ({ title, routine, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { createId } = usePlatform()
  const [defaultValues] = useState(() => getFormValues(routine, createId))
  const { form: { control, setValue }, submitForm, leaveScreen, discardDialog } = useRecordForm({
    schema: createFormSchema(t),
    defaultValues,
    async onSubmit (fields, changedFields) {
      await dispatch(saveRoutine(routine.id ? { ...changedFields, id: routine.id } : fields))
      leaveScreen(onClose)
    }
  })
  const values = useWatch({ control })

  const [handleDelete] = useAction(async () => {
    await dispatch(deleteRoutine(routine.id))
    leaveScreen(onClose)
  })

  const caption = values.steps.length > 0 && describeRoutine(values, t)
  const footer = <Button variant="primary" label={t('common.save')} caption={caption} onPress={submitForm} />

  return (
    <Screen title={title} footer={footer}>
      <FormTextField control={control} name="name" label={t('routines.name')} autoCapitalize="sentences" />
      <ModeField control={control} />
      <StepsField control={control} mode={values.mode} />
      {values.mode === 'dry' && (
        <SecondsRow
          label={t('routines.break')}
          hint={t('routines.breakHint')}
          valueMs={values.breakMs}
          minMs={LIMITS.minBreakMs}
          maxMs={LIMITS.maxBreakMs}
          onChange={breakMs => setValue('breakMs', breakMs, { shouldDirty: true })}
        />
      )}
      {routine.builtInKey && <Notice message={t('routines.copyNotice')} />}
      {routine.id && (
        <DeleteButton
          label={t('routines.delete.action')}
          title={t('routines.delete.title')}
          message={t('drills.delete.message')}
          onConfirm={handleDelete}
        />
      )}
      {discardDialog}
    </Screen>
  )
}
