import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { retryFailedSaves, selectFailedSaveCount } from '../../store/timer/index.js'
import { Button, Notice, showToast } from '../../ui/index.js'
import { useAction } from '../hooks/useAction.js'

/** Shows the count of timed runs whose save failed, with a retry button; it renders nothing if the count is 0. */
export function UnsavedRunsNotice () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const count = useSelector(selectFailedSaveCount)
  const [handleRetry, isRetrying] = useAction(async () => {
    if (!await dispatch(retryFailedSaves())) showToast(t('common.errors.actionFailed'))
  })

  if (count === 0) return null
  return (
    <Notice tone="error" message={t('timer.unsaved', { count })}>
      <Button icon="refresh" label={t('timer.saveAgain')} isLoading={isRetrying} onPress={handleRetry} />
    </Notice>
  )
}
