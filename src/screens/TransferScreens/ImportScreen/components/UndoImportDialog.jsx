import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { undoImport } from '../../../../store/transfer/index.js'
import { Button, ButtonRow, Dialog, showToast } from '../../../../ui/index.js'
import { useAction } from '../../../hooks/useAction.js'

/** Confirms an Undo, and stays open while it runs, which takes seconds for a large import. */
export function UndoImportDialog ({ importId, fileName, onUndo, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  const [handleConfirm, isPending] = useAction(async () => {
    const { removedRunCount, retainedRunCount } = await dispatch(undoImport(importId)).finally(onDismiss)
    const removed = t('transfer.undo.done', { count: removedRunCount })
    showToast(retainedRunCount > 0 ? t('transfer.undo.kept', { removed, count: retainedRunCount }) : removed)
    onUndo?.()
  })

  const actions = (
    <ButtonRow>
      <Button label={t('common.cancel')} disabled={isPending} onPress={onDismiss} />
      <Button variant="danger" label={t('transfer.undo.confirm')} isLoading={isPending} onPress={handleConfirm} />
    </ButtonRow>
  )

  return (
    <Dialog
      title={t('transfer.undo.title')}
      message={t('transfer.undo.message', { fileName })}
      actions={actions}
      onDismiss={onDismiss}
    />
  )
}
