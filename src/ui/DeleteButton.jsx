import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button.jsx'
import { ConfirmDialog } from './Dialog.jsx'

/** A delete button that requires confirmation. Props other than `label` go to its ConfirmDialog. */
export function DeleteButton ({ label, ...dialogProps }) {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <Button variant="danger" icon="trash-can-outline" label={label} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          isDestructive
          confirmLabel={t('common.delete')}
          onDismiss={() => setIsDialogOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  )
}
