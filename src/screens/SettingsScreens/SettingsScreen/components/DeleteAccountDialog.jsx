import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteAccount } from '../../../../store/account/index.js'
import { Button, Dialog, IconText } from '../../../../ui/index.js'
import { useAccountAction } from '../../../hooks/useAccountAction.js'

export function DeleteAccountDialog ({ onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { runAction, isPending, errorMessage } = useAccountAction(() => dispatch(deleteAccount()))

  // A request in flight cannot be cancelled, so the dialog stays open until it settles.
  const actions = (
    <>
      <Button
        variant="danger"
        icon="delete-forever-outline"
        label={t('account.delete.confirm')}
        isLoading={isPending}
        onPress={runAction}
      />
      <Button label={t('common.cancel')} disabled={isPending} onPress={onDismiss} />
    </>
  )

  return (
    <Dialog
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      actions={actions}
      onDismiss={() => isPending || onDismiss()}
    >
      {errorMessage && (
        <IconText icon="alert-circle-outline" color="danger" role="alert">
          {t('account.delete.unconfirmed', { reason: errorMessage })}
        </IconText>
      )}
    </Dialog>
  )
}
