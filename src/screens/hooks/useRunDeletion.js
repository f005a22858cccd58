import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteRun, restoreRun } from '../../store/runs/index.js'
import { showToast } from '../../ui/index.js'
import { useAction } from './useAction.js'

/** Returns a handler that deletes a run (`{ id, number }`), calls `onDeleted`, and offers Undo. */
export function useRunDeletion (onDeleted) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [undoDeletion] = useAction(run => dispatch(restoreRun(run)))

  const [handleDelete] = useAction(async ({ id, number }) => {
    const run = await dispatch(deleteRun(id))
    onDeleted?.()
    if (run) {
      showToast(t('common.run.deleted', { number }), {
        actionLabel: t('common.undo'),
        onAction: () => undoDeletion(run)
      })
    }
  })
  return handleDelete
}
