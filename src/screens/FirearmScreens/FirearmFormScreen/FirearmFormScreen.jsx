import { firearmSchema } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteFirearm, saveFirearm, useFirearmsQuery } from '../../../store/firearms/index.js'
import { CALIBERS, DIVISIONS } from '../../../domain/firearms.js'
import { Button, ButtonRow, Notice, Screen } from '../../../ui/index.js'
import { FormTextField } from '../../components/FormTextField.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useRecordForm } from '../../hooks/useRecordForm.js'
import { DeleteFirearmButton } from './components/DeleteFirearmButton.jsx'

const formSchema = firearmSchema.pick({ name: true, caliber: true, division: true, archived: true })

export function FirearmFormScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { firearmId, returnRouteName } = route.params ?? {}
  const title = t(firearmId ? 'firearms.editTitle' : 'firearms.add')

  function closeScreen (savedFirearm) {
    if (returnRouteName) navigation.popTo(returnRouteName, { addedFirearmId: savedFirearm.id }, { merge: true })
    else navigation.goBack()
  }

  return (
    <QueryBoundary queries={[useFirearmsQuery()]} screenTitle={title}>
      {firearms => (
        <FirearmForm title={title} firearm={firearms.find(({ id }) => id === firearmId)} onClose={closeScreen} />
      )}
    </QueryBoundary>
  )
}

function FirearmForm ({ title, firearm, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { form, submitForm, leaveScreen, discardDialog } = useRecordForm({
    schema: formSchema,
    defaultValues: firearm ? formSchema.parse(firearm) : { name: '', caliber: '', division: '', archived: false },
    async onSubmit (values, changedValues) {
      const savedFirearm = await dispatch(saveFirearm(firearm ? { ...changedValues, id: firearm.id } : values))
      leaveScreen(() => onClose(savedFirearm))
    }
  })

  const [handleDelete] = useAction(async () => {
    await dispatch(deleteFirearm(firearm.id))
    leaveScreen(onClose)
  })

  function submitArchived (archived) {
    form.setValue('archived', archived, { shouldDirty: true })
    submitForm()
  }

  return (
    <Screen title={title} footer={<Button variant="primary" label={t('common.save')} onPress={submitForm} />}>
      {firearm?.archived && <Notice message={t('firearms.archivedNotice')} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('firearms.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="caliber"
        label={t('firearms.caliber')}
        autoCorrect={false}
        suggestions={CALIBERS}
      />
      <FormTextField
        control={form.control}
        name="division"
        label={t('firearms.division')}
        autoCapitalize="words"
        suggestions={DIVISIONS}
      />
      {firearm && (
        <ButtonRow>
          <Button
            icon={firearm.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
            label={t(firearm.archived ? 'firearms.unarchive' : 'firearms.archive')}
            onPress={() => submitArchived(!firearm.archived)}
          />
          <DeleteFirearmButton firearm={firearm} onDelete={handleDelete} onArchive={() => submitArchived(true)} />
        </ButtonRow>
      )}
      {discardDialog}
    </Screen>
  )
}
