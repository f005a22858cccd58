import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline, syncNow } from '../../../../store/sync/index.js'
import { Button } from '../../../../ui/index.js'
import { useAction } from '../../../hooks/useAction.js'

export function SyncNowButton ({ variant }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const [handleSync, isSyncing] = useAction(() => dispatch(syncNow()))
  return (
    <Button
      variant={variant}
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={isSyncing}
      disabled={!isOnline}
      onPress={handleSync}
    />
  )
}
