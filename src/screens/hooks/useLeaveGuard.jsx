import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../../ui/index.js'

/**
 * While `hasUnsavedChanges`, leaving the screen first awaits the optional `saveChanges()`, and asks with
 * `discardDialog` unless that resolves with true. A navigation inside `leaveScreen(() => …)` is not guarded.
 */
export function useLeaveGuard (hasUnsavedChanges, saveChanges) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const isLeavingRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (isLeavingRef.current || await saveChanges?.()) navigation.dispatch(action)
    else setBlockedAction(action)
  })

  function leaveScreen (navigateAway) {
    isLeavingRef.current = true
    navigateAway()
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  )

  return { leaveScreen, discardDialog }
}
