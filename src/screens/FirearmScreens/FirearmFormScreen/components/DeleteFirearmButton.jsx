import { useTranslation } from 'react-i18next'

import { DeleteButton } from '../../../../ui/index.js'

/** Deletes an unused firearm. For one that sessions use, it explains why not and offers Archive. */
export function DeleteFirearmButton ({ firearm, onDelete, onArchive }) {
  const { t } = useTranslation()
  const dialogProps =
    firearm.sessionCount > 0
      ? {
          title: t('firearms.inUse.title'),
          message: t('firearms.inUse.message', { count: firearm.sessionCount }),
          confirmLabel: t('firearms.archive'),
          isDestructive: false,
          onConfirm: onArchive
        }
      : {
          title: t('firearms.delete.title'),
          message: t('firearms.delete.message', { name: firearm.name }),
          onConfirm: onDelete
        }

  return <DeleteButton label={t('common.delete')} {...dialogProps} />
}
