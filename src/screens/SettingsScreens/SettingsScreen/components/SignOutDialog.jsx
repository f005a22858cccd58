import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { signOut, useUnsentPhotoCountQuery } from '../../../../store/account/index.js'
import { selectFailedSaveCount } from '../../../../store/timer/index.js'
import { Button, Dialog, Notice, Text } from '../../../../ui/index.js'
import { useAccountAction } from '../../../hooks/useAccountAction.js'
import { useSyncStatus } from '../../../hooks/useSyncStatus.js'
import { SyncDetails } from './SyncDetails.jsx'
import { SyncNowButton } from './SyncNowButton.jsx'

export function SignOutDialog ({ onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { summary } = useSyncStatus()
  const signOutAction = useAccountAction(() => dispatch(signOut()))
  const unsyncedCount = useSelector(selectFailedSaveCount) + (summary ? summary.pendingCount + summary.errorCount : 0)
  const hasUnsyncedItems = unsyncedCount > 0
  const { data: unsentPhotoCount } = useUnsentPhotoCountQuery()
  const unsyncedMessage = [
    t('account.signOut.unsyncedMessage', { count: unsyncedCount }),
    unsentPhotoCount && t('account.signOut.unsentPhotos', { count: unsentPhotoCount })
  ].filter(Boolean).join(' ')
  const defaultMessage = t(summary ? 'account.signOut.message' : 'account.signOut.unknownMessage')

  const actions = (
    <>
      <Button
        variant="danger"
        label={t(hasUnsyncedItems ? 'account.signOut.confirmUnsynced' : 'account.signOut.button')}
        isLoading={signOutAction.isPending}
        onPress={signOutAction.runAction}
      />
      {hasUnsyncedItems && <SyncNowButton variant="primary" />}
      <Button label={t('common.cancel')} onPress={onDismiss} />
    </>
  )

  return (
    <Dialog
      title={t(hasUnsyncedItems ? 'account.signOut.unsyncedTitle' : 'account.signOut.title')}
      message={hasUnsyncedItems ? unsyncedMessage : defaultMessage}
      actions={actions}
      onDismiss={onDismiss}
    >
      <Text color="secondary">{t('account.signOut.deviceOnlyMessage')}</Text>
      {hasUnsyncedItems && <SyncDetails areCountsHidden />}
      {signOutAction.errorMessage && <Notice tone="error" message={t('account.signOut.failed')} />}
    </Dialog>
  )
}
