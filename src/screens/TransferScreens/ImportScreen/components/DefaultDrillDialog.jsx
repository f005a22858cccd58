import { sessionSchema } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { useDrillNamesQuery } from '../../../../store/sessions/index.js'
import { Button, ButtonRow, Dialog } from '../../../../ui/index.js'
import { FormTextField } from '../../../components/FormTextField.jsx'
import { useRecordForm } from '../../../hooks/useRecordForm.js'

const schema = sessionSchema.pick({ drillType: true })

export function DefaultDrillDialog ({ drillType, onSave, onDismiss }) {
  const { t } = useTranslation()
  const { data: drillNames = [] } = useDrillNamesQuery()
  const { form, submitForm } = useRecordForm({
    schema,
    defaultValues: { drillType },
    onSubmit (values) {
      onDismiss()
      onSave(values)
    }
  })

  const actions = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={onDismiss} />
      <Button variant="primary" label={t('common.done')} onPress={submitForm} />
    </ButtonRow>
  )

  return (
    <Dialog title={t('transfer.defaults.drillType')} actions={actions} onDismiss={onDismiss}>
      <FormTextField
        selectTextOnFocus
        control={form.control}
        name="drillType"
        label={t('transfer.fields.drillType')}
        suggestions={drillNames.map(drill => drill.drillType)}
        onSubmitEditing={submitForm}
      />
    </Dialog>
  )
}
