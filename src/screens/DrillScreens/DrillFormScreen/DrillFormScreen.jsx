import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteDrill, saveDrill, useDrillSessionCountQuery, useDrillsQuery } from '../../../store/drills/index.js'
import { Button, DeleteButton, Notice, Screen } from '../../../ui/index.js'
import { ChoiceDialog } from '../../components/ChoiceDialog.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useRecordForm } from '../../hooks/useRecordForm.js'
import { DrillFields } from './components/DrillFields.jsx'
import { createDrillFormSchema, getDrillFormValues } from './drillForm.js'

/** The parameter `drillId` is the id of an own drill, the key of a built-in drill to copy, or absent. */
export function DrillFormScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const drillId = route.params?.drillId
  const title = t(drillId ? 'drills.editTitle' : 'drills.add')
  return (
    <QueryBoundary queries={[useDrillsQuery()]} screenTitle={title}>
      {drills => <DrillForm title={title} drills={drills} drillId={drillId} onClose={navigation.goBack} />}
    </QueryBoundary>
  )
}

function DrillForm ({ title, drills, drillId, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const drill = drills.find(({ id, builtInKey }) => (id ?? builtInKey) === drillId)
  const { data: sessionCount } = useDrillSessionCountQuery(drill?.name ?? '')
  const [isRenameOffered, setIsRenameOffered] = useState(false)

  const { form, submitForm, submitWithOptions, leaveScreen, discardDialog } = useRecordForm({
    schema: createDrillFormSchema({ drill, drills }, t),
    defaultValues: getDrillFormValues(drill, t),
    async onSubmit (values, changedValues, options) {
      if (drill?.id && changedValues.name && sessionCount > 0 && !options) return setIsRenameOffered(true)
      await dispatch(saveDrill(drill?.id ? { ...changedValues, id: drill.id } : values, options ?? {}))
      leaveScreen(onClose)
    }
  })

  const [handleDelete] = useAction(async () => {
    await dispatch(deleteDrill(drill.id))
    leaveScreen(onClose)
  })

  return (
    <Screen title={title} footer={<Button variant="primary" label={t('common.save')} onPress={submitForm} />}>
      {drill?.builtInKey && <Notice message={t('drills.copyNotice')} />}
      <DrillFields form={form} />
      {drill?.id && (
        <DeleteButton
          label={t('drills.delete.action')}
          title={t('drills.delete.title')}
          message={t('drills.delete.message')}
          onConfirm={handleDelete}
        />
      )}
      {isRenameOffered && (
        <ChoiceDialog
          textKey="drills.rename"
          textValues={{ count: sessionCount, name: drill?.name }}
          onAnswer={shouldRenameSessions => submitWithOptions({ shouldRenameSessions })}
          onDismiss={() => setIsRenameOffered(false)}
        />
      )}
      {discardDialog}
    </Screen>
  )
}
