import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorCode } from '../../store/account/index.js'
import { describeSyncError } from '../components/syncMessages.js'
import { useAction } from './useAction.js'

/** Like useAction, but a failure stays in `errorMessage` until the next attempt or `clearError()`. */
export function useAccountAction (handler) {
  const { t } = useTranslation()
  const [errorCode, setErrorCode] = useState(null)
  const clearError = () => setErrorCode(null)

  const [runAction, isPending] = useAction(async () => {
    clearError()
    await handler().catch(error => setErrorCode(getErrorCode(error)))
  })
  return { runAction, isPending, clearError, errorMessage: errorCode && describeSyncError(errorCode, t) }
}
